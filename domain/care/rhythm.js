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

const weekdayBit = (plan, day) =>
  plan.first <= day && day <= plan.last ? 1 << daysSinceMonday(day) : 0;

const weekBit = (plan, day) => 1 << Math.floor((day - plan.first) / 7);

const isOn = (rhythm, weekday, week) =>
  (rhythm[1] & weekday) !== 0 &&
  (rhythm.length === 3 || (rhythm[3] & week) !== 0);

/** Whether the plan, as it was published, has the item on that day. */
export const isWritten = (plan, position, day) =>
  isOn(plan.items[position], weekdayBit(plan, day), weekBit(plan, day));

/** The bouts of each type on that day, as published. A list runs this for seven days of every patient. */
export function writtenBouts(plan, day) {
  const {items} = plan;
  const weekday = weekdayBit(plan, day);
  const week = weekBit(plan, day);
  const bouts = {exercise: 0, electro: 0};
  for (let position = 0; position < items.length; position++) {
    const rhythm = items[position];
    if (!isOn(rhythm, weekday, week)) continue;
    if (rhythm[0]) bouts.electro += rhythm[2];
    else bouts.exercise += rhythm[2];
  }
  return bouts;
}
