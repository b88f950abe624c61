// A plan keeps its dates through a pause, so a patient can come back to a later phase than they left.
import uniq from 'lodash/uniq.js';
import {dateOfDayNumber, dayNumber} from '../calendar.js';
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

/** The next such return to the latest plan, or one of the last week. */
export function returnToLaterPhase(care, today) {
  const since = dayNumber(today) - CAN_GO_BACK_FOR_DAYS;
  const latestId = care.plans.at(-1)?.id;
  return (
    care.pauses
      .filter(([, last]) => last !== null && last >= since)
      .map(([, last]) => returnOn(care, dateOfDayNumber(last + 1)))
      .find((found) => found && found.phase.planId === latestId) ?? null
  );
}

/** The first day from `day` on that is not paused. */
export function firstDayBack(care, day) {
  const pause = spanOn(care.pauses, day);
  if (!pause) return day;
  return pause[1] === null ? Infinity : firstDayBack(care, pause[1] + 1);
}
