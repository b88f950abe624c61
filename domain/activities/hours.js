// Lengths are added in minutes, and rounded only to be shown.
import sumBy from 'lodash/sumBy.js';
import {addDays, datesFrom, instantAt} from '../calendar.js';
import {daysOf} from './timing.js';

// Without this cap the nights of a several-day course would count as study.
const MINUTES_A_DAY = 8 * 60;

/** In hundredths. */
export const asHours = (minutes) => Math.round(minutes / 0.6) / 100;

export const asMinutes = (hours) => Math.round(hours * 6000) / 100;

function minutesOn(date, {startsAt, endsAt, timeZone}) {
  const midnight = (day) => Date.parse(instantAt(timeZone, day));
  const from = Math.max(Date.parse(startsAt), midnight(date));
  const until = Math.min(Date.parse(endsAt), midnight(addDays(date, 1)));
  return Math.min((until - from) / 60_000, MINUTES_A_DAY);
}

/** What attending counts for: as the reviewer set it, or else as the times imply. */
export function minutesOf(activity) {
  if (activity.hours != null) return asMinutes(activity.hours);
  const {first, last} = daysOf(activity, activity.timeZone);
  return sumBy(datesFrom(first, last), (date) => minutesOn(date, activity));
}
