import {hasHighPain} from './chart.js';
import {box, diamond, polyline} from './shapes.js';

const IS_SHOWN_ON = {
  done: (day) => day.completed > 0,
  open: (day) => day.completed < day.scheduled,
  extra: (day) => day.extra > 0,
  flag: (day) => day.overCurrent || hasHighPain(day),
  pause: (day) => day.paused,
  planChange: (day) => day.planStarts,
};

/** The roles that the key to a chart of these days has to explain. */
export const keyedRoles = (days) =>
  Object.keys(IS_SHOWN_ON).filter((role) => days.some(IS_SHOWN_ON[role]));

/** A role's mark in the key, as a path in a square of `size`. */
export function keyMark(role, size) {
  const middle = size / 2;
  if (role === 'flag') return diamond([middle, middle], middle);
  if (role !== 'planChange') return box(0, 0, size, size);
  return polyline([
    [middle, 0],
    [middle, size],
  ]);
}
