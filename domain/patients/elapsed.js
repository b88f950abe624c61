import moment from 'moment-timezone';
import {daysBetween} from '../calendar.js';

const MONTHS_COUNTED_UNTIL = 24;
const DAYS_COUNTED_UNTIL = 14;
const WEEKS_COUNTED_UNTIL = 13;

/** `{unit, count}`: days for a fortnight, weeks to three months, and months under two years. */
export function ageOn(birthDate, today) {
  const days = Math.max(0, daysBetween(birthDate, today));
  if (days < DAYS_COUNTED_UNTIL) return {unit: 'days', count: days};
  const weeks = Math.floor(days / 7);
  if (weeks < WEEKS_COUNTED_UNTIL) return {unit: 'weeks', count: weeks};
  // The third month can end a day after the thirteenth week.
  const months = Math.max(
    3,
    moment.utc(new Date(today)).diff(moment.utc(new Date(birthDate)), 'months'),
  );
  return months < MONTHS_COUNTED_UNTIL
    ? {unit: 'months', count: months}
    : {unit: 'years', count: Math.floor(months / 12)};
}

/** Protocols count days for a fortnight and whole weeks after it. */
export function sinceSurgery(surgeryDate, today) {
  const days = daysBetween(surgeryDate, today);
  if (days < 0) return {unit: 'ahead', count: -days};
  return days < DAYS_COUNTED_UNTIL
    ? {unit: 'days', count: days}
    : {unit: 'weeks', count: Math.floor(days / 7)};
}
