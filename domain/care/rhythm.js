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

/** Whether the plan, as it was published, has the item on that day. */
export function isWritten(plan, position, day) {
  const rhythm = plan.items[position];
  const week = Math.floor((day - plan.first) / 7);
  return (
    plan.first <= day &&
    day <= plan.last &&
    (rhythm[1] & (1 << daysSinceMonday(day))) !== 0 &&
    (rhythm.length === 3 || (rhythm[3] & (1 << week)) !== 0)
  );
}
