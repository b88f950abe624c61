/*
 * The care digest holds the facts from which a patient's schedule, status and
 * adherence follow for any date, so that a list needs no plans and no sessions.
 * Days are day numbers. Every function here returns a new digest.
 *
 *   plans           in order of publishing:
 *     first, last     the days that it was written for
 *     until           its last day, after later plans and discharge
 *     outcome         'superseded' or 'completed', once something has closed it
 *     due, done       by item type, a tally per weekday and per day of the plan
 *   pauses, holds, discharges   spans
 *   lastCompleted   the day of the latest completed session, extra or not
 */
import {dayNumber, weekdayOf} from '../calendar.js';
import {before, isOpen, spanOn, withSpan} from './spans.js';
import {addAt, tallyOf} from './tally.js';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const NO_CARE = Object.freeze({
  plans: [],
  pauses: [],
  holds: [],
  discharges: [],
  lastCompleted: null,
});

function dueByWeekday(items, type) {
  const ofType = items.filter((item) => item.type === type);
  if (ofType.length === 0) return '';
  return tallyOf(
    WEEKDAYS.map(
      (weekday) => ofType.filter(({days}) => days.includes(weekday)).length,
    ),
  );
}

const closePlans = (plans, {stopDay, today, outcome}) =>
  plans.map((plan) => ({
    ...plan,
    until: Math.min(plan.until, stopDay - 1),
    outcome: plan.outcome ?? (plan.last < today ? 'completed' : outcome),
  }));

/**
 * Earlier plans keep the days before the changeover. A hold ends there too, and
 * no sooner, so that the electrotherapy that was held never comes back.
 */
export function withPublishedPlan(care, plan, todayDate) {
  const today = dayNumber(todayDate);
  const first = dayNumber(plan.startDate);
  const last = first + plan.weeks * 7 - 1;
  const stopDay = Math.max(first, today);
  return {
    ...care,
    holds: before(care.holds, stopDay),
    plans: [
      ...closePlans(care.plans, {stopDay, today, outcome: 'superseded'}),
      {
        id: plan.id,
        title: plan.title,
        first,
        last,
        until: last,
        due: {
          exercise: dueByWeekday(plan.items, 'exercise'),
          electro: dueByWeekday(plan.items, 'electro'),
        },
        done: {exercise: '', electro: ''},
      },
    ],
  };
}

// Pauses, holds and later plans can still change, so they are applied on reading.
function tallySession(plans, {planId, type, days}, date, amount) {
  const day = dayNumber(date);
  if (!days.includes(weekdayOf(date))) return plans;
  return plans.map((plan) => {
    if (plan.id !== planId || day < plan.first || day > plan.last) return plan;
    const tally = addAt(plan.done[type], day - plan.first, amount);
    return {...plan, done: {...plan.done, [type]: tally}};
  });
}

/** For a session whose `done` has just become true, scheduled or extra. */
export const withCompletedSession = (care, item, date) => ({
  ...care,
  plans: tallySession(care.plans, item, date, 1),
  lastCompleted: Math.max(care.lastCompleted ?? -Infinity, dayNumber(date)),
});

/** `lastCompletedOn` is the latest date that still has a completed session, or null. */
export const withUndoneSession = (care, item, date, lastCompletedOn) => ({
  ...care,
  plans: tallySession(care.plans, item, date, -1),
  lastCompleted: lastCompletedOn ? dayNumber(lastCompletedOn) : null,
});

/** `replaces` is the first day of a pause whose dates are being corrected. */
export function withPause(care, {from, until, replaces}) {
  const kept = care.pauses.filter(
    ([first]) => !replaces || first !== dayNumber(replaces),
  );
  const added = [dayNumber(from), until ? dayNumber(until) : null];
  return {...care, pauses: withSpan(kept, added)};
}

/** Ends today's pause, or else calls off the next one. */
export function withResume(care, todayDate) {
  const today = dayNumber(todayDate);
  const ended =
    spanOn(care.pauses, today) ?? care.pauses.find(([first]) => first > today);
  return {
    ...care,
    pauses: care.pauses.flatMap((pause) =>
      pause === ended ? before([pause], today) : [pause],
    ),
  };
}

export const withHold = (care, today) => ({
  ...care,
  holds: withSpan(care.holds, [dayNumber(today), null]),
});

export const withHoldLifted = (care, today) => ({
  ...care,
  holds: before(care.holds, dayNumber(today)),
});

export function withDischarge(care, todayDate) {
  const today = dayNumber(todayDate);
  return {
    ...care,
    plans: closePlans(care.plans, {
      stopDay: today,
      today,
      outcome: 'completed',
    }),
    pauses: before(care.pauses, today),
    holds: before(care.holds, today),
    discharges: withSpan(care.discharges, [today, null]),
  };
}

export const withReadmission = (care, today) => ({
  ...care,
  discharges: before(care.discharges, dayNumber(today)),
});

/** A move westwards can take "today" back a day, and a hold must go with it. */
export const withTodayMoved = (care, today) =>
  isOpen(care.holds) ? withHold(care, today) : care;
