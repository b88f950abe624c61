// How sessions and device runs enter the digest.
import pickBy from 'lodash/pickBy.js';
import {dayNumber} from '../calendar.js';
import {
  COUNTED,
  DEVICE_RAN,
  EXTRA,
  GIVEN,
  REPORTED,
  markOf,
  markedBouts,
  withMark,
} from './marks.js';
import {boutsOf, isWritten, typeOf} from './rhythm.js';
import {
  hasCounted,
  isAsked,
  isWithdrawn,
  isWithoutApp,
  planById,
  planOnDay,
  slotOf,
} from './schedule.js';
import {addAt, withCountAt} from './tally.js';

// A hold can still reach these days, should "today" go back.
export const DAYS_IN_REACH = 2;

const withPlan = (care, changed) => ({
  ...care,
  plans: care.plans.map((plan) => (plan.id === changed.id ? changed : plan)),
});

function tallied(plan, {day, position}, amount) {
  const type = typeOf(plan.items[position]);
  const tally = addAt(plan.done[type], day - plan.first, amount);
  return {...plan, done: {...plan.done, [type]: tally}};
}

const counted = (plan, slot) =>
  withMark(tallied(plan, slot, 1), slot, (slot.mark & ~EXTRA) | COUNTED);

/** An extra session counts once its bout is on the schedule, and from then on. */
export const recounted = (care) => ({
  ...care,
  plans: care.plans.map((plan) =>
    Object.keys(plan.marks)
      .flatMap((day) => markedBouts(plan, Number(day), EXTRA))
      .filter((slot) => isAsked(care, plan, slot))
      .reduce(counted, plan),
  ),
});

// The tallies say everything about the other days.
const needsMarks = (care, plan, day) =>
  markedBouts(plan, day, GIVEN).some(
    ({position, type, mark}) =>
      (mark & EXTRA && isWritten(plan, position, day)) ||
      (mark & COUNTED && isWithdrawn(care, plan, position, day)) ||
      (type === 'electro' && planOnDay(care, day) !== plan),
  );

const withOldMarksDropped = (care, today) => ({
  ...care,
  plans: care.plans.map((plan) => ({
    ...plan,
    marks: pickBy(
      plan.marks,
      (_marks, day) =>
        day >= dayNumber(today) - DAYS_IN_REACH ||
        needsMarks(care, plan, Number(day)),
    ),
  })),
});

/** A day that is filled in is followed: alone on paper or between links, and with the later ones before the first. */
function withDayFilledIn(care, plan, day) {
  if (day < plan.first || day > plan.last) return plan;
  if (isWithoutApp(care, day)) {
    const entered = withCountAt(plan.entered ?? '', day - plan.first, 1);
    return {...plan, entered};
  }
  return day < plan.countsFrom ? {...plan, countsFrom: day} : plan;
}

const hasBout = (plan, {position, bout}) =>
  bout <= boutsOf(plan.items[position]);

function withRun(plan, slot) {
  const first = {...slot, bout: 1};
  return withMark(plan, first, markOf(plan, first) | DEVICE_RAN);
}

function withReport(plan, slot, {done, wasDone}) {
  if (!hasBout(plan, slot)) return done ? withRun(plan, slot) : plan;
  const mark = markOf(plan, slot) | REPORTED;
  if (done === wasDone) return withMark(plan, slot, mark);
  if (done) return withMark(plan, slot, mark | EXTRA);
  const rest = hasCounted(plan, slot) ? tallied(plan, slot, -1) : plan;
  return withMark(rest, slot, mark & ~(COUNTED | EXTRA));
}

/**
 * A session that is new, or whose `done` has changed. One that is no longer done
 * needs `lastCompletedOn`: the latest date that still has a completed one, or null.
 */
export function withSession(care, item, session, today) {
  const {date, bout, done, wasDone = false, lastCompletedOn} = session;
  const slot = slotOf(item, date, bout);
  const plan = withDayFilledIn(care, planById(care, item.planId), slot.day);
  const after = withPlan(care, withReport(plan, slot, {done, wasDone}));
  if (done) {
    after.lastCompleted = Math.max(care.lastCompleted ?? -Infinity, slot.day);
  } else if (wasDone) {
    after.lastCompleted = lastCompletedOn ? dayNumber(lastCompletedOn) : null;
  }
  return withOldMarksDropped(recounted(after), today);
}

export const withDeviceRun = (care, item, date, today) =>
  withOldMarksDropped(
    withPlan(care, withRun(planById(care, item.planId), slotOf(item, date))),
    today,
  );

/** Whether the patient has completed a session, or run the device, on a recent day. */
export const hasBegun = (care, day) =>
  care.plans.some((plan) => markedBouts(plan, day, GIVEN).length > 0);
