// What the digest says about status and schedule on a given date.
import {dateOfDayNumber, dayNumber, weekdayOf} from '../calendar.js';
import {asDates, covers, isOpen, spanOn} from './spans.js';
import {countAt} from './tally.js';

export const PATIENT_STATUSES = ['active', 'paused', 'discharged'];

const NOTHING = Object.freeze({scheduled: 0, completed: 0});

// Day 0 was a Thursday.
const daysSinceMonday = (day) => (((day + 3) % 7) + 7) % 7;

// The earliest published wins, which is why a backdated plan only fills gaps.
const planOnDay = (care, day) =>
  covers(care.discharges, day)
    ? undefined
    : care.plans.find((plan) => plan.first <= day && day <= plan.until);

const runningPlanOnDay = (care, day) =>
  covers(care.pauses, day) ? undefined : planOnDay(care, day);

const countOf = ({exercise, electro}, index, isHeld) =>
  countAt(exercise, index) + (isHeld ? 0 : countAt(electro, index));

export function sessionsOnDay(care, day) {
  const plan = runningPlanOnDay(care, day);
  if (!plan) return NOTHING;
  const isHeld = covers(care.holds, day);
  return {
    scheduled: countOf(plan.due, daysSinceMonday(day), isHeld),
    completed: countOf(plan.done, day - plan.first, isHeld),
  };
}

/** `{scheduled, completed}` on one date. Extra sessions are in neither. */
export const sessionsOn = (care, date) => sessionsOnDay(care, dayNumber(date));

/** The plan that a date belongs to, paused or not. */
export const planIdOn = (care, date) =>
  planOnDay(care, dayNumber(date))?.id ?? null;

export const isPausedOn = (care, date) => covers(care.pauses, dayNumber(date));

export const isHeldOn = (care, date) => covers(care.holds, dayNumber(date));

/** A session of an item that is not scheduled on its date is extra. */
export const isScheduled = (care, {planId, type, days}, date) =>
  runningPlanOnDay(care, dayNumber(date))?.id === planId &&
  days.includes(weekdayOf(date)) &&
  !(type === 'electro' && isHeldOn(care, date));

export function patientStatus(care, today) {
  if (isOpen(care.discharges)) return 'discharged';
  return isPausedOn(care, today) ? 'paused' : 'active';
}

const statusOfPlan = (plan, today) =>
  plan.outcome ?? (plan.last < dayNumber(today) ? 'completed' : 'active');

/** A plan that the digest does not know is a draft. */
export function planStatus(care, planId, today) {
  const plan = care.plans.find(({id}) => id === planId);
  return plan ? statusOfPlan(plan, today) : 'draft';
}

/** The latest plan while it is active, even before its start date. */
export function activePlan(care, today) {
  const plan = care.plans.at(-1);
  return plan && statusOfPlan(plan, today) === 'active'
    ? {id: plan.id, title: plan.title}
    : null;
}

/** `runsUntil` is before `startDate` for a plan that never got to run. */
export const publishedPlans = (care) =>
  care.plans.map(({id, title, first, last, until}) => ({
    id,
    title,
    startDate: dateOfDayNumber(first),
    endDate: dateOfDayNumber(last),
    runsUntil: dateOfDayNumber(until),
  }));

/** The plans that were completed by their last day, and not by a discharge. */
export const finishedPlans = (care, today) =>
  publishedPlans(care).filter(
    ({id, endDate, runsUntil}) =>
      runsUntil === endDate && planStatus(care, id, today) === 'completed',
  );

export const pausesOf = (care) => care.pauses.map(asDates);

export const holdsOf = (care) => care.holds.map(asDates);

/** Today's pause, or else the next one, as `{from, until}`. */
export const comingPause = (care, today) =>
  pausesOf(care).find(({until}) => until === null || until >= today) ?? null;

export function holdOn(care, date) {
  const hold = spanOn(care.holds, dayNumber(date));
  return hold ? asDates(hold) : null;
}

/** Whether a plan still has electrotherapy to run, on hold or not. */
export const hasElectrotherapyAhead = (care, today) =>
  care.plans.some(
    ({due, first, until}) =>
      due.electro !== '' && until >= Math.max(first, dayNumber(today)),
  );

export const lastCompletedOn = ({lastCompleted}) =>
  lastCompleted === null ? null : dateOfDayNumber(lastCompleted);
