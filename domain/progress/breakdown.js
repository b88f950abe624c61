import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import {addDays, datesFrom} from '../calendar.js';
import {
  adherenceBetween,
  isDayFollowed,
  isExtra,
  isScheduled,
  percentOf,
} from '../care/index.js';
import {fold} from '../search.js';

/** Newest first, counted back from `to`, so that the first is "the last 7 days". */
export function adherenceByWeek(care, {from, to}) {
  const weeks = [];
  for (let last = to; last >= from; last = addDays(last, -7)) {
    const first = [from, addDays(last, -6)].sort().at(-1);
    weeks.push({from: first, to: last, ...adherenceBetween(care, first, last)});
  }
  return weeks;
}

// A progressed plan repeats an exercise under a new id.
const sameExercise = ({type, name, side}) =>
  [type, side ?? '', fold(name)].join('|');

function countsOf(care, item, dates, sessions = []) {
  const counted = groupBy(
    sessions.filter((session) => session.done && !isExtra(care, item, session)),
    'date',
  );
  const completedOn = (date) => counted[date]?.length ?? 0;
  const scheduledOn = (date) =>
    isScheduled(care, item, date) && isDayFollowed(care, date)
      ? (item.timesPerDay ?? 1)
      : completedOn(date);
  return {
    completed: sumBy(dates, completedOn),
    scheduled: sumBy(dates, scheduledOn),
  };
}

/** The most skipped first. An item with nothing scheduled is left out. */
export function adherenceByItem(care, {items, sessions}, {from, to}) {
  const dates = datesFrom(from, to);
  const sessionsByItem = groupBy(sessions, 'planItemId');
  return Object.values(groupBy(items, sameExercise))
    .map((versions) => {
      const counts = versions.map((item) =>
        countsOf(care, item, dates, sessionsByItem[item.id]),
      );
      const completed = sumBy(counts, 'completed');
      const scheduled = sumBy(counts, 'scheduled');
      const {id, type, name, side = null} = versions.at(-1);
      return {
        id,
        type,
        name,
        side,
        percent: percentOf(completed, scheduled),
        completed,
        scheduled,
      };
    })
    .filter(({scheduled}) => scheduled > 0)
    .sort((a, b) => a.percent - b.percent);
}
