// `confirmed` and `waiting` are an activity's counts of sign-ups in each state.
import {phaseOf} from './timing.js';

export const seatsLeft = ({capacity, confirmed}) => capacity - confirmed;

/** A seat stays free only while nobody in line may take it, so a newcomer passes no one. */
export const stateOnArrival = (activity) =>
  seatsLeft(activity) > 0 ? 'confirmed' : 'waiting';

/** Seats are handed on after the deadline too, but not from the start. */
export const isLineMoving = (activity, now) =>
  ['open', 'closed'].includes(phaseOf(activity, now));

/** How many in line get a seat now, if as many are verified. */
export const promotionsDue = (activity, now) =>
  isLineMoving(activity, now)
    ? Math.min(seatsLeft(activity), activity.waiting)
    : 0;

export const maySeeJoinUrl = (activity, state) =>
  state === 'confirmed' && activity.online && !activity.cancelledAt;
