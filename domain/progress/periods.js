import max from 'lodash/max.js';
import {z} from 'zod';
import {addDays, daysBetween, weekdayOf} from '../calendar.js';
import {
  isDischargedOn,
  patientStatus,
  plansThatRun,
  sessionsOn,
} from '../care/index.js';
import {calendarDate} from '../fields.js';

export const LONGEST_PERIOD_DAYS = 1100;
export const PERIOD_NAMES = ['week', 'month', 'plan'];

// A plan that starts within this many days of the last one continues it.
const LONGEST_BREAK_DAYS = 7;

export const periodSchema = (longestDays = LONGEST_PERIOD_DAYS) =>
  z
    .object({from: calendarDate, to: calendarDate})
    .refine(({from, to}) => !(from > to), {
      path: ['to'],
      error: 'End the period on or after its first day.',
    })
    .refine(({from, to}) => !(daysBetween(from, to) >= longestDays), {
      path: ['from'],
      error: `Choose a period of at most ${longestDays} days.`,
    });

/** Whether a period is so long that others would feel the server working on it. */
export const isLongPeriod = ({from, to}) => daysBetween(from, to) > 62;

export const daysEndingOn = (to, length) => ({
  from: addDays(to, 1 - length),
  to,
});

/** Monday to Sunday. */
export const weekAround = (date) =>
  daysEndingOn(addDays(date, 7 - weekdayOf(date)), 7);

const plansThatRan = (care, today) =>
  plansThatRun(care).filter(({runsFrom}) => runsFrom <= today);

// A discharge ends a plan the day before, but its own day has the last sessions and the review.
function lastDayOf(care, plans) {
  const last = max(plans.map(({runsUntil}) => runsUntil));
  const next = last && addDays(last, 1);
  return last && isDischargedOn(care, next) ? next : last;
}

/** Today, or for a discharged patient the last day of their last plan. */
function latestDayOfCare(care, today) {
  if (patientStatus(care, today) !== 'discharged') return today;
  return lastDayOf(care, plansThatRan(care, today)) ?? today;
}

/** The latest plan with those that it progressed from, or null before any. */
export function wholePlan(care, today) {
  const plans = plansThatRan(care, today);
  if (plans.length === 0) return null;
  const to = [lastDayOf(care, plans), today].sort()[0];
  let from = to;
  const latestFirst = plans.sort((a, b) =>
    daysBetween(a.runsUntil, b.runsUntil),
  );
  for (const {runsFrom, runsUntil} of latestFirst) {
    if (daysBetween(runsUntil, from) > LONGEST_BREAK_DAYS + 1) break;
    if (runsFrom < from) from = runsFrom;
  }
  return daysEndingOn(
    to,
    Math.min(daysBetween(from, to) + 1, LONGEST_PERIOD_DAYS),
  );
}

/** The dates of 'week' (7 days), 'month' (4 weeks) or 'plan'. */
export function periodNamed(name, care, today) {
  const ending = (days) => daysEndingOn(latestDayOfCare(care, today), days);
  if (name === 'week') return ending(7);
  return (name === 'plan' && wholePlan(care, today)) || ending(28);
}

/** A period's last day, unless that is a day of discharge on which nothing was done. */
export const lastDayOfTherapy = (care, {to}) =>
  isDischargedOn(care, to) && sessionsOn(care, to).completed === 0
    ? addDays(to, -1)
    : to;
