// A plan keeps its dates through a pause, so a patient can come back to a later phase than they left.
import uniq from 'lodash/uniq.js';
import {dateOfDayNumber, dayNumber} from '../calendar.js';
import {WEEKS} from '../plans/limits.js';
import {planById} from './schedule.js';
import {covers, spanOn} from './spans.js';
import {phaseOn} from './standing.js';

const CAN_GO_BACK_FOR_DAYS = 7;

// One pause may start on the day after another ends.
function firstPausedDay(pauses, day) {
  const pause = spanOn(pauses, day - 1);
  return pause ? firstPausedDay(pauses, pause[0]) : day;
}

/**
 * `{date, pausedDays, left, phase}` if the patient comes back to a later phase on that
 * date, or null. `phase.rises` has all that is higher than in the phase that was `left`.
 */
export function returnOn(care, date) {
  const day = dayNumber(date);
  if (covers(care.pauses, day) || !covers(care.pauses, day - 1)) return null;
  const phase = phaseOn(care, date);
  if (!phase) return null;
  const {first, phases} = planById(care, phase.planId);
  const pausedFrom = Math.max(first, firstPausedDay(care.pauses, day));
  const index = Math.max(
    0,
    phases.findLastIndex((each) => each.first < pausedFrom),
  );
  if (index === phase.index) return null;
  const passed = phases.slice(index + 1, phase.index + 1);
  return {
    date,
    pausedDays: day - pausedFrom,
    left: {index, number: index + 1, title: phases[index].title},
    phase: {...phase, rises: uniq(passed.flatMap(({rises = []}) => rises))},
  };
}

/** Such a return from the pause that includes `date`, unless it was over a week ago. */
export function returnFromPause(care, date, today) {
  const day = firstDayBack(care, dayNumber(date));
  const isInReach =
    day < Infinity && day > dayNumber(today) - CAN_GO_BACK_FOR_DAYS;
  return isInReach ? returnOn(care, dateOfDayNumber(day)) : null;
}

/** The next such return to the latest plan, or else the latest of the last week. */
export function returnToLaterPhase(care, today) {
  const returns = care.pauses
    .map(([first]) => returnFromPause(care, dateOfDayNumber(first), today))
    .filter((found) => found && found.phase.planId === care.plans.at(-1).id);
  return returns.find(({date}) => date >= today) ?? returns.at(-1) ?? null;
}

/** Why the phase that was left cannot be made to last until this return, or null. */
export function whyNotMadeUp(care, {date, left, phase}, today) {
  const plan = care.plans.at(-1);
  if (plan.id !== phase.planId) return 'laterPlan';
  const mostWeeks = WEEKS[1] - (phase.count - left.number);
  const backOn = Math.max(dayNumber(date), dayNumber(today));
  return backOn < plan.first + 7 * mostWeeks ? null : 'tooLong';
}

/** The first day from `day` on that is not paused. */
export function firstDayBack(care, day) {
  const pause = spanOn(care.pauses, day);
  if (!pause) return day;
  return pause[1] === null ? Infinity : firstDayBack(care, pause[1] + 1);
}
