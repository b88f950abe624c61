// What the digest asks of the patient on a given day, and how much of it counts.
import {dayNumber} from '../calendar.js';
import {
  COUNTED,
  EXTRA,
  REPORTED,
  countedBouts,
  gaveElectrotherapy,
  markOf,
  markedBouts,
} from './marks.js';
import {
  ITEM_TYPES,
  boutsOf,
  isWritten,
  typeOf,
  writtenBouts,
} from './rhythm.js';
import {covers} from './spans.js';
import {countAt} from './tally.js';

export const planById = (care, planId) =>
  care.plans.find(({id}) => id === planId);

// The earliest published wins, which is why a backdated plan only fills gaps.
export const planOnDay = (care, day) =>
  covers(care.discharges, day)
    ? undefined
    : care.plans.find(
        (plan) => (plan.from ?? plan.first) <= day && day <= plan.until,
      );

const runningPlanOnDay = (care, day) =>
  covers(care.pauses, day) ? undefined : planOnDay(care, day);

export const holdsItem = (hold, planId, position) =>
  hold.items.some((item) => item[0] === planId && item[1] === position);

export const isStopped = (plan, position, day) => plan.stops?.[position] <= day;

/** Held or stopped on its own, rather than with all electrotherapy. */
export const isWithdrawn = (care, plan, position, day) =>
  isStopped(plan, position, day) ||
  (care.itemHolds?.some(
    (hold) => covers([hold.span], day) && holdsItem(hold, plan.id, position),
  ) ??
    false);

// One day never gets the electrotherapy of two plans.
const isTypeOff = (care, plan, type, day) =>
  type === 'electro' &&
  (covers(care.holds, day) ||
    care.plans.some(
      (other) => other !== plan && gaveElectrotherapy(other, day),
    ));

const isItemOn = (care, plan, position, day) =>
  isWritten(plan, position, day) && !isWithdrawn(care, plan, position, day);

/** Whether the patient is asked to do a bout, as things stand. */
export const isAsked = (care, plan, {day, position, bout}) =>
  runningPlanOnDay(care, day) === plan &&
  bout <= boutsOf(plan.items[position]) &&
  isItemOn(care, plan, position, day) &&
  !isTypeOff(care, plan, typeOf(plan.items[position]), day);

const doneOn = (plan, type, day) => countAt(plan.done[type], day - plan.first);

export const isWithoutApp = ({paper, unlinked}, day) =>
  (paper && covers(paper, day)) || (unlinked && covers(unlinked, day));

/** False for a day that the patient's app could not report, and that nobody has entered. */
function isFollowed(care, plan, day) {
  const needsEntry =
    plan.awaitsLink || day < plan.countsFrom || isWithoutApp(care, day);
  return (
    !needsEntry ||
    countAt(plan.entered ?? '', day - plan.first) > 0 ||
    ITEM_TYPES.some((type) => doneOn(plan, type, day) > 0)
  );
}

function undoneOn(care, plan, day) {
  const undone = writtenBouts(plan, day);
  undone.exercise -= doneOn(plan, 'exercise', day);
  undone.electro -= doneOn(plan, 'electro', day);
  if (plan.stops || care.itemHolds) {
    // Of a withdrawn item, only the bouts that have counted stay.
    plan.items.forEach((rhythm, position) => {
      if (!isWritten(plan, position, day)) return;
      if (!isWithdrawn(care, plan, position, day)) return;
      undone[typeOf(rhythm)] -=
        boutsOf(rhythm) - countedBouts(plan, position, day);
    });
  }
  const hasElectro =
    undone.electro > 0 && !isTypeOff(care, plan, 'electro', day);
  return Math.max(0, undone.exercise) + (hasElectro ? undone.electro : 0);
}

/** What has counted stays scheduled, whatever has left the schedule since. */
export function sessionsOnDay(care, day) {
  let completed = 0;
  for (const plan of care.plans) {
    if (day < plan.first) continue;
    completed += doneOn(plan, 'exercise', day) + doneOn(plan, 'electro', day);
  }
  const plan = runningPlanOnDay(care, day);
  const undone =
    plan && isFollowed(care, plan, day) ? undoneOn(care, plan, day) : 0;
  return {scheduled: completed + undone, completed};
}

/** `{scheduled, completed}` on one date. Extra sessions are in neither. */
export const sessionsOn = (care, date) => sessionsOnDay(care, dayNumber(date));

/** Today's bouts that are neither completed nor reported as not done. */
export function stillDue(care, day) {
  const {scheduled, completed} = sessionsOnDay(care, day);
  if (scheduled === completed) return 0;
  const plan = planOnDay(care, day);
  const declined = markedBouts(plan, day, REPORTED).filter(
    (slot) => !(slot.mark & COUNTED) && isAsked(care, plan, slot),
  );
  return scheduled - completed - declined.length;
}

/** The plan that a date belongs to, paused or not. */
export const planIdOn = (care, date) =>
  planOnDay(care, dayNumber(date))?.id ?? null;

// An `item` below is `{planId, position}`, its place in its plan.

export const slotOf = ({position}, date, bout = 1) => ({
  day: dayNumber(date),
  position,
  bout,
});

export function isScheduled(care, item, date, bout) {
  const plan = planById(care, item.planId);
  return Boolean(plan) && isAsked(care, plan, slotOf(item, date, bout));
}

export const isDayFollowed = (care, date) => {
  const day = dayNumber(date);
  const plan = planOnDay(care, day);
  return Boolean(plan) && isFollowed(care, plan, day);
};

/** Whether a completed session counts. Marks are kept for each one that could, and does not. */
export const hasCounted = (plan, slot) =>
  slot.bout <= boutsOf(plan.items[slot.position]) &&
  isWritten(plan, slot.position, slot.day) &&
  !(markOf(plan, slot) & EXTRA);

/** An extra session never counts toward adherence. */
export function isExtra(care, item, {date, bout, done}) {
  const plan = planById(care, item.planId);
  return done && plan
    ? !hasCounted(plan, slotOf(item, date, bout))
    : !isScheduled(care, item, date, bout);
}

/** Electrotherapy on another plan's day, which takes that plan's own off the day. */
export const isStray = (care, {planId, type}, date) =>
  type === 'electro' && ![planId, null].includes(planIdOn(care, date));

/** Whether the running plan has the item on that date, and something keeps it off. */
export function isHeldBack(care, item, date) {
  const slot = slotOf(item, date);
  const plan = runningPlanOnDay(care, slot.day);
  return (
    plan?.id === item.planId &&
    isWritten(plan, slot.position, slot.day) &&
    !isAsked(care, plan, slot)
  );
}

/** Whether a new course starts on that date. A plan that changes the running one does not. */
export function takesOverOn(care, date) {
  const day = dayNumber(date);
  const plan = planOnDay(care, day);
  return plan !== undefined && !plan.from && plan !== planOnDay(care, day - 1);
}
