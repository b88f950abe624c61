import {painByDate} from '../progress/days.js';

const DAYS_COMPARED = 14;

/** The earliest and the latest of the last scored days, or null with no score. */
export function painTrend(sessions, followUps) {
  const days = [...painByDate(sessions, followUps)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .slice(-DAYS_COMPARED)
    .map(([date, score]) => ({date, score}));
  return days.length > 0 ? {first: days[0], last: days.at(-1)} : null;
}
