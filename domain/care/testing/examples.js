import {addDays} from '../../calendar.js';
import {NO_CARE, withPublishedPlan, withSession} from '../index.js';

export const TODAY = '2027-01-10';
export const day = (offset) => addDays(TODAY, offset);

export const dailyItem = (type = 'exercise', planId = 'A') => ({
  planId,
  position: 0,
  type,
  days: [1, 2, 3, 4, 5, 6, 7],
});

/** A digest with one more plan, published today. */
export const withPlan = (
  care,
  {id = 'A', startsOn, weeks = 4, items = [dailyItem()]},
) =>
  withPublishedPlan(
    care,
    {id, title: `Plan ${id}`, startDate: day(startsOn), weeks, items},
    TODAY,
  );

export const withDone = (care, item, date, bout) =>
  withSession(care, item, {date, bout, done: true}, date);

/** Plan A, with its first item completed on the days `doneOn`, counted from today. */
export const careWith = ({doneOn = [], ...plan}) =>
  doneOn.reduce(
    (care, offset) =>
      withDone(care, plan.items?.[0] ?? dailyItem(), day(offset)),
    withPlan(NO_CARE, plan),
  );
