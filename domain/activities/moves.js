// A move is a change of time or place: what those who signed up must be told.
import pick from 'lodash/pick.js';
import {fold} from '../search.js';

const TIME = ['startsAt', 'endsAt'];
const PLACE = ['online', 'location', 'address'];

export const timeAndPlace = (activity) =>
  pick(activity, [...TIME, ...PLACE, 'timeZone']);

/** What an online activity runs on, if the reviewer named it. */
export const platformOf = ({location}) =>
  fold(location) === 'online' ? '' : location;

/** The place on one line, for a calendar or a certificate. */
export const placeWords = (activity) =>
  (activity.online
    ? ['Online', platformOf(activity)]
    : [activity.location, activity.address]
  )
    .filter(Boolean)
    .join(', ');

export function whatMoved(before, after) {
  return {
    time: TIME.some((key) => before[key] !== after[key]),
    place:
      before.online !== after.online ||
      placeWords(before) !== placeWords(after),
  };
}

export function hasMoved(before, after) {
  const {time, place} = whatMoved(before, after);
  return time || place;
}

/**
 * What a notice shows as "before": what the therapist last knew, which an
 * unseen notice still holds. Null if the activity has moved back there.
 */
export function lastKnown(unseen, before, after) {
  const known = unseen ?? timeAndPlace(before);
  return hasMoved(known, after) ? known : null;
}

/** A deadline keeps its distance from the start, unless the edit gives one. */
export function withMovedDeadline(before, edit) {
  const {startsAt, signUpClosesAt} = before;
  if (!signUpClosesAt || !edit.startsAt || edit.signUpClosesAt !== undefined) {
    return edit;
  }
  const lead = Date.parse(startsAt) - Date.parse(signUpClosesAt);
  const moved = new Date(Date.parse(edit.startsAt) - lead);
  return {...edit, signUpClosesAt: moved.toISOString()};
}
