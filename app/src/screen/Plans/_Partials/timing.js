import {daysBetween} from '#domain/calendar.js';
import {planStatus, publishedPlans} from '#domain/care/index.js';
import {formatDate, formatDay} from '../../../utils/format';
import {joined} from '../../../utils/planWords';
import {translatorFor} from '../../../utils/translator';

const t = translatorFor('plans');

export const datesText = (from, until) =>
  t('dates', {from: formatDate(from), until: formatDate(until)});

function timingText({startDate, endDate, runsUntil}, status, today) {
  const weekOf = (date) => Math.floor(daysBetween(startDate, date) / 7) + 1;
  if (runsUntil < startDate) return t('timing.neverRan');
  if (runsUntil < today) return datesText(startDate, runsUntil);
  if (status !== 'active') {
    return t('timing.runsUntil', {day: formatDay(runsUntil)});
  }
  return startDate > today
    ? joined([
        t('timing.starts', {day: formatDay(startDate)}),
        t('weeks', {count: weekOf(endDate)}),
      ])
    : joined([
        t('timing.week', {week: weekOf(today), weeks: weekOf(endDate)}),
        t('timing.ends', {day: formatDay(endDate)}),
      ]);
}

/** Every published plan, newest first, with its status and its timing in words. */
export const planHeadings = (care, today) =>
  publishedPlans(care)
    .map((plan) => {
      const status = planStatus(care, plan.id, today);
      return {...plan, status, timing: timingText(plan, status, today)};
    })
    .reverse();
