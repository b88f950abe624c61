import groupBy from 'lodash/groupBy.js';
import {addDays, datesFrom} from '../calendar.js';
import {adherenceBetween, isScheduled, percentOf} from '../care/index.js';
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

/** The most skipped first. An item with nothing scheduled is left out. */
export function adherenceByItem(care, {items, sessions}, {from, to}) {
  const dates = datesFrom(from, to);
  const done = new Set(
    sessions
      .filter((session) => session.done)
      .map(({planItemId, date}) => `${planItemId} ${date}`),
  );
  return Object.values(groupBy(items, sameExercise))
    .map((versions) => {
      const slots = versions.flatMap((item) =>
        dates
          .filter((date) => isScheduled(care, item, date))
          .map((date) => `${item.id} ${date}`),
      );
      const completed = slots.filter((slot) => done.has(slot)).length;
      const {id, type, name, side = null} = versions.at(-1);
      return {
        id,
        type,
        name,
        side,
        percent: percentOf(completed, slots.length),
        completed,
        scheduled: slots.length,
      };
    })
    .filter(({scheduled}) => scheduled > 0)
    .sort((a, b) => a.percent - b.percent);
}
