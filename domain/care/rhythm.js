// When an item is prescribed, as the digest keeps it: [isElectro, weekdays, bouts, weeks].
// Weekdays and weeks are sets of bits, and an item without weeks runs in all.
import {isInPhase} from '../plans/phases.js';

export const ITEM_TYPES = ['exercise', 'electro'];

const bitsOf = (places) => places.reduce((bits, at) => bits | (1 << at), 0);

const weeksOf = (item, phases) =>
  phases
    .flatMap(({weeks}, index) => Array(weeks).fill(isInPhase(item, index)))
    .flatMap((runs, week) => (runs ? [week] : []));

export const rhythmOf = (item, phases) => [
  ITEM_TYPES.indexOf(item.type),
  bitsOf(item.days.map((weekday) => weekday - 1)),
  item.timesPerDay ?? 1,
  ...(item.phases && phases.length > 0 ? [bitsOf(weeksOf(item, phases))] : []),
];

export const typeOf = (rhythm) => ITEM_TYPES[rhythm[0]];

export const boutsOf = (rhythm) => rhythm[2];

// Day 0 was a Thursday.
const daysSinceMonday = (day) => (((day + 3) % 7) + 7) % 7;

/** Whether a rhythm has a bout on that day. It is worked out once for a day's items. */
export function rhythmTestFor(plan, day) {
  const isWithin = plan.first <= day && day <= plan.last;
  const weekday = isWithin ? 1 << daysSinceMonday(day) : 0;
  const week = 1 << Math.floor((day - plan.first) / 7);
  return (rhythm) =>
    (rhythm[1] & weekday) !== 0 &&
    (rhythm.length === 3 || (rhythm[3] & week) !== 0);
}

/** Whether the plan, as it was published, has the item on that day. */
export const isWritten = (plan, position, day) =>
  rhythmTestFor(plan, day)(plan.items[position]);
