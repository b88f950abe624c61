// Where one therapist stands with an activity, and what they can do about it.
import {isLineMoving} from './seats.js';
import {hasEnded, overlaps, phaseOf} from './timing.js';

/** The therapist's own status, or null if they have not signed up. */
export function standingOf(activity, now) {
  const {signUp, attended} = activity;
  if (activity.cancelledAt) return 'cancelled';
  if (!signUp) return null;
  if (signUp.state === 'waiting') {
    return isLineMoving(activity, now) ? 'waiting' : 'no-seat';
  }
  if (attended != null) return attended ? 'attended' : 'absent';
  return hasEnded(activity, now) ? 'unmarked' : 'confirmed';
}

function actionOf(activity, now) {
  if (!activity.signUp) return activity.seatsLeft > 0 ? 'sign-up' : 'wait';
  if (activity.cancelledAt) return 'remove';
  if (hasEnded(activity, now) || activity.attended != null) return null;
  return activity.signUp.state === 'waiting' ? 'leave-line' : 'withdraw';
}

function obstacleToSigningUp(activity, now, accountStatus) {
  const phase = phaseOf(activity, now);
  if (phase === 'cancelled') return 'cancelled';
  if (phase !== 'open') return 'closed';
  if (accountStatus === 'verified') return null;
  return accountStatus === 'pending' ? 'under-review' : 'unverified';
}

/** The one action on offer, and the most lasting reason why it cannot be used. */
export function offerFor(activity, {now, accountStatus, isOnline}) {
  const obstacle = activity.signUp
    ? null
    : obstacleToSigningUp(activity, now, accountStatus);
  return {
    action: actionOf(activity, now),
    obstacle: obstacle ?? (isOnline ? null : 'offline'),
  };
}

const mayTakePlace = (activity, now) =>
  ['confirmed', 'waiting'].includes(standingOf(activity, now));

/** A place in line counts too, since it can turn into a seat without asking. */
export const clashesWith = (activity, mine, now, appointments = []) =>
  activity.cancelledAt || hasEnded(activity, now)
    ? []
    : mine
        .filter((other) => other.id !== activity.id && mayTakePlace(other, now))
        .concat(appointments)
        .filter((other) => overlaps(activity, other));

/** Whether a note to the organiser can be given with a sign-up, or changed. */
export const takesNote = (activity, {now, accountStatus}) =>
  accountStatus === 'verified' &&
  (activity.signUp
    ? mayTakePlace(activity, now)
    : phaseOf(activity, now) === 'open');

/** A reflection need not wait for the organiser's mark. */
export const mayReflectOn = (activity, now) =>
  ['attended', 'unmarked'].includes(standingOf(activity, now));
