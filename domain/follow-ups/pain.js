import {painByDate} from '../progress/days.js';
import {stands} from './order.js';

const DAYS_COMPARED = 14;

/** The earliest and the latest of the last scored days, or null with no score. */
export function painTrend(sessions, followUps) {
  const asked = followUps
    .filter(stands)
    .map(({date, painScore}) => ({date, painAfter: painScore}));
  const days = [...painByDate([...sessions, ...asked])]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .slice(-DAYS_COMPARED)
    .map(([date, score]) => ({date, score}));
  return days.length > 0 ? {first: days[0], last: days.at(-1)} : null;
}
