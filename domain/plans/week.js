import {EVERY_DAY} from './limits.js';

/** How many items of each type fall on each weekday. */
export const weekAtAGlance = (items) =>
  EVERY_DAY.map((day) => {
    const due = items.filter(({days}) => days.includes(day));
    const electro = due.filter(({type}) => type === 'electro').length;
    return {day, exercise: due.length - electro, electro};
  });
