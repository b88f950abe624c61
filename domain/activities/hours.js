import {dateIn} from '../calendar.js';
import {daysOf} from './timing.js';

// Without this cap the nights of a several-day course would count as study.
const HOURS_A_DAY = 8;

const toHundredths = (hours) => Math.round(hours * 100) / 100;

/** The hours that the reviewer set, or else those that the times imply. */
export function hoursOf(activity) {
  if (activity.hours != null) return activity.hours;
  const {startsAt, endsAt, timeZone} = activity;
  const length = (Date.parse(endsAt) - Date.parse(startsAt)) / 3_600_000;
  const days = daysOf(activity, timeZone).count;
  return toHundredths(Math.min(length, days * HOURS_A_DAY));
}

/** Attended hours by the year of the start in `timeZone`, latest year first. */
export function hoursByYear(activities, timeZone) {
  const years = new Map();
  for (const activity of activities) {
    if (!activity.attended) continue;
    const year = Number(dateIn(timeZone, activity.startsAt).slice(0, 4));
    const {hours, count} = years.get(year) ?? {hours: 0, count: 0};
    years.set(year, {
      year,
      hours: toHundredths(hours + hoursOf(activity)),
      count: count + 1,
    });
  }
  return [...years.values()].sort((one, other) => other.year - one.year);
}
