import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import {isFlagged} from '../sessions/alerts.js';

const isRoutine = ({kind, data}) =>
  kind === 'session' &&
  data.event === 'done' &&
  !(isFlagged(data) || data.comment || data.feedback);

/**
 * Makes one entry of each date's uneventful sessions, in the place of the latest,
 * so that they do not bury the rest of a timeline.
 */
export function foldRoutineSessions(entries) {
  const byDate = groupBy(entries.filter(isRoutine), 'data.date');
  return entries.flatMap((entry) => {
    const alike = isRoutine(entry) ? byDate[entry.data.date] : [entry];
    if (alike.length === 1) return [entry];
    if (entry !== alike[0]) return [];
    const sessions = alike.map(({data}) => data).reverse();
    const data = {
      date: entry.data.date,
      late: entry.data.late,
      itemNames: sessions.map(({itemName}) => itemName),
      highestPain: max(sessions.map(({painAfter}) => painAfter)) ?? null,
    };
    return [{...entry, kind: 'routine', data}];
  });
}
