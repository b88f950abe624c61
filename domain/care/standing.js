// Where a patient, their plans and their phases stand on a date.
import {dateOfDayNumber, dayNumber} from '../calendar.js';
import {isWritten, typeOf} from './rhythm.js';
import {isStopped, planById, planOnDay} from './schedule.js';
import {asDates, covers, isOpen} from './spans.js';

export const PATIENT_STATUSES = ['active', 'paused', 'discharged'];

export const isPausedOn = (care, date) => covers(care.pauses, dayNumber(date));

export const isDischargedOn = (care, date) =>
  covers(care.discharges, dayNumber(date));

export const isOnPaper = (care) => isOpen(care.paper ?? []);

export function patientStatus(care, today) {
  if (isOpen(care.discharges)) return 'discharged';
  return isPausedOn(care, today) ? 'paused' : 'active';
}

const statusOfPlan = (plan, today) =>
  plan.outcome ?? (plan.last < dayNumber(today) ? 'completed' : 'active');

/** A plan that the digest does not know is a draft. */
export function planStatus(care, planId, today) {
  const plan = planById(care, planId);
  return plan ? statusOfPlan(plan, today) : 'draft';
}

/** The first day from `day` on that belongs to the plan and passes `isWanted`. */
function firstDayOf(care, plan, day, isWanted = () => true) {
  for (let each = Math.max(day, plan.first); each <= plan.until; each++) {
    if (isWanted(each) && planOnDay(care, each) === plan) return each;
  }
  return null;
}

/** The first date from `today` on that belongs to the plan, or null. */
export function nextDateOf(care, planId, today) {
  const day = firstDayOf(care, planById(care, planId), dayNumber(today));
  return day === null ? null : dateOfDayNumber(day);
}

/** What the patient is doing: 'running', 'next' or 'ended'. Null for a draft. */
export function planStanding(care, planId, today) {
  if (!planById(care, planId)) return null;
  const next = nextDateOf(care, planId, today);
  if (next === null) return 'ended';
  return next === today ? 'running' : 'next';
}

/** The latest plan while it is active, even before its start date. */
export function activePlan(care, today) {
  const plan = care.plans.at(-1);
  return plan && statusOfPlan(plan, today) === 'active'
    ? {id: plan.id, title: plan.title}
    : null;
}

const headingOf = ({id, title, first, last, until}) => ({
  id,
  title,
  startDate: dateOfDayNumber(first),
  endDate: dateOfDayNumber(last),
  runsUntil: dateOfDayNumber(until),
});

export const publishedPlans = (care) => care.plans.map(headingOf);

/**
 * Those that have any day, and `runsFrom` the first. A changed plan keeps its course's
 * `startDate`, which a move to the next phase can even put before the course began.
 */
export const plansThatRun = (care) =>
  care.plans.flatMap((plan) => {
    const day = firstDayOf(care, plan, plan.first);
    if (day === null) return [];
    return {...headingOf(plan), runsFrom: dateOfDayNumber(day)};
  });

/** The plans that were completed by their last day, and not by a discharge. */
export const finishedPlans = (care, today) =>
  publishedPlans(care).filter(
    ({id, endDate, runsUntil}) =>
      runsUntil === endDate && planStatus(care, id, today) === 'completed',
  );

/** The phase that a date belongs to, or null. `week` counts from the plan's start. */
export function phaseOn(care, date) {
  const day = dayNumber(date);
  const plan = planOnDay(care, day);
  if (!plan?.phases) return null;
  const index = plan.phases.findLastIndex(({first}) => first <= day);
  const {first, title, rises = []} = plan.phases[index];
  const next = plan.phases[index + 1];
  return {
    planId: plan.id,
    index,
    number: index + 1,
    count: plan.phases.length,
    title,
    rises,
    week: Math.floor((day - plan.first) / 7) + 1,
    weeks: (plan.last + 1 - plan.first) / 7,
    firstDay: dateOfDayNumber(first),
    lastDay: dateOfDayNumber(next ? next.first - 1 : plan.last),
  };
}

/** Whether an item has a day still to come, on hold or not. */
export function isItemAhead(care, {planId, position}, today) {
  const plan = planById(care, planId);
  const runs = (day) =>
    isWritten(plan, position, day) && !isStopped(plan, position, day);
  return (
    Boolean(plan) && firstDayOf(care, plan, dayNumber(today), runs) !== null
  );
}

/** `{planId, position}` of the electrotherapy that is still to run, on hold or not. */
export const electrotherapyAhead = (care, today) =>
  care.plans.flatMap(({id: planId, items}) =>
    items.flatMap((rhythm, position) =>
      typeOf(rhythm) === 'electro' &&
      isItemAhead(care, {planId, position}, today)
        ? [{planId, position}]
        : [],
    ),
  );

export const hasElectrotherapyAhead = (care, today) =>
  electrotherapyAhead(care, today).length > 0;

export const pausesOf = (care) => care.pauses.map(asDates);

/** Today's pause, or else the next one, as `{from, until}`. */
export const comingPause = (care, today) =>
  pausesOf(care).find(({until}) => until === null || until >= today) ?? null;

export const lastCompletedOn = ({lastCompleted}) =>
  lastCompleted === null ? null : dateOfDayNumber(lastCompleted);

/** Whether any session is known of, completed or entered from paper. */
export const hasSessions = ({plans, lastCompleted}) =>
  lastCompleted !== null || plans.some(({entered}) => entered);
