// A move is a change of time or place: what those who signed up must be told.
import pick from 'lodash/pick.js';

const TIME = ['startsAt', 'endsAt'];
const PLACE = ['online', 'location', 'address'];

export const timeAndPlace = (activity) =>
  pick(activity, [...TIME, ...PLACE, 'timeZone']);

export function whatMoved(before, after) {
  const differs = (key) => before[key] !== after[key];
  return {time: TIME.some(differs), place: PLACE.some(differs)};
}

export function hasMoved(before, after) {
  const {time, place} = whatMoved(before, after);
  return time || place;
}

/**
 * What a notice shows as "before": what the therapist last knew, which an
 * unseen notice still holds, unless the activity has moved back there.
 */
export const lastKnown = (unseen, before, after) =>
  unseen && hasMoved(unseen, after) ? unseen : timeAndPlace(before);
