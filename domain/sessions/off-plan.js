// Device runs that the prescription did not ask for.
import {
  asOf,
  holdIdOf,
  isDischargedOn,
  isExtra,
  isHeldOn,
  isItemHeld,
  isPausedOn,
  isScheduled,
} from '../care/index.js';

const SPARE_SHARE = 5;
const SPARE_MINUTES = 2;

/** Past the prescription by more than a fifth, and by at least two minutes. */
export function isTooLong(minutes, item) {
  const beyond = Math.round((minutes - item.minutes) * 1000) / 1000;
  return (
    item.type === 'electro' &&
    beyond * SPARE_SHARE > item.minutes &&
    beyond >= SPARE_MINUTES
  );
}

/**
 * 'discharged', 'paused', 'held', 'unscheduled', 'too-long' or null. `careThen` is the
 * digest as it was when the run started, on `startedOn`. `minutes` are the session's.
 */
export function offPlanReason({
  care,
  careThen,
  item,
  session,
  startedOn,
  minutes,
}) {
  const then = asOf(careThen, startedOn);
  if (isDischargedOn(then, startedOn)) return 'discharged';
  if (isPausedOn(then, startedOn)) return 'paused';
  if (
    isHeldOn(then, startedOn) ||
    holdIdOf(then, item) ||
    isItemHeld(then, item, startedOn)
  ) {
    return 'held';
  }
  if (
    isExtra(care, item, session) &&
    !isScheduled(then, item, session.date, session.bout)
  ) {
    return 'unscheduled';
  }
  return isTooLong(minutes, item) ? 'too-long' : null;
}
