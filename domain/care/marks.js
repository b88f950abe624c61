// What became of each bout on one day: a character of these bits, in the plan's order.
import {boutsOf, typeOf} from './rhythm.js';
import {countAt, withCountAt} from './tally.js';

export const REPORTED = 1;
export const COUNTED = 2;
export const EXTRA = 4;
export const DEVICE_RAN = 8;
export const GIVEN = COUNTED | EXTRA | DEVICE_RAN;

function placeOf({items}, {position, bout}) {
  let place = bout - 1;
  for (let each = 0; each < position; each++) place += boutsOf(items[each]);
  return place;
}

export const markOf = (plan, slot) =>
  countAt(plan.marks[slot.day] ?? '', placeOf(plan, slot));

export const withMark = (plan, slot, mark) => ({
  ...plan,
  marks: {
    ...plan.marks,
    [slot.day]: withCountAt(
      plan.marks[slot.day] ?? '',
      placeOf(plan, slot),
      mark,
    ),
  },
});

/** `{day, position, bout, type, mark}` for each bout of the day that has any of `bits`. */
export function markedBouts(plan, day, bits) {
  const marks = plan.marks[day];
  const found = [];
  if (!marks) return found;
  let place = 0;
  plan.items.forEach((rhythm, position) => {
    for (let bout = 1; bout <= boutsOf(rhythm); bout++) {
      const mark = countAt(marks, place++);
      if (mark & bits) {
        found.push({day, position, bout, type: typeOf(rhythm), mark});
      }
    }
  });
  return found;
}

export const gaveElectrotherapy = (plan, day) =>
  markedBouts(plan, day, GIVEN).some(({type}) => type === 'electro');

export const countedBouts = (plan, position, day) =>
  markedBouts(plan, day, COUNTED).filter((slot) => slot.position === position)
    .length;
