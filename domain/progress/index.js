// A journal is what happened in a period: `sessions` with their device runs, and
// the `items` of the plans that were in force or that those sessions belong to.
import sumBy from 'lodash/sumBy.js';
import {adherenceBetween} from '../care/index.js';
import {adherenceByItem, adherenceByWeek} from './breakdown.js';
import {daySeries} from './days.js';

function painRange(days) {
  const scores = days.map(({pain}) => pain).filter((pain) => pain !== null);
  if (scores.length === 0) return null;
  return {first: scores[0], last: scores.at(-1), highest: Math.max(...scores)};
}

/** Everything that the progress screen and the printed summary show of a period. */
export function progressOf(care, journal, {from, to}) {
  const days = daySeries(care, journal, {from, to});
  return {
    from,
    to,
    adherence: adherenceBetween(care, from, to),
    pain: painRange(days),
    electroMinutes: Math.round(sumBy(days, 'electroMinutes')),
    days,
    weeks: adherenceByWeek(care, {from, to}),
    items: adherenceByItem(care, journal, {from, to}),
  };
}
