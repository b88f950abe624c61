import {addMinutes, dateIn, daysBetween} from '../calendar.js';

export const LONGEST_DAYS = 90;

/** Whatever ends after `instant` started no earlier, which bounds a search by start. */
export const earliestStartUnended = (instant) =>
  addMinutes(instant, -LONGEST_DAYS * 24 * 60);

export const closesAt = (activity) =>
  activity.signUpClosesAt ?? activity.startsAt;

export const hasEnded = (activity, now) => activity.endsAt <= now;

/** One of cancelled, ended, running, closed (to sign-ups) and open. */
export function phaseOf(activity, now) {
  if (activity.cancelledAt) return 'cancelled';
  if (hasEnded(activity, now)) return 'ended';
  if (activity.startsAt <= now) return 'running';
  return closesAt(activity) <= now ? 'closed' : 'open';
}

/** The days it touches in a zone. An end at midnight belongs to the day before. */
export function daysOf({startsAt, endsAt}, timeZone) {
  const first = dateIn(timeZone, startsAt);
  const last = dateIn(timeZone, Date.parse(endsAt) - 1);
  return {first, last, count: daysBetween(first, last) + 1};
}

export const overlaps = (one, other) =>
  one.startsAt < other.endsAt && other.startsAt < one.endsAt;

export const byStart = (one, other) =>
  Date.parse(one.startsAt) - Date.parse(other.startsAt) ||
  (one.id < other.id ? -1 : 1);

const REMINDER_LEADS = {day: 24 * 60, hour: 60};

/** Earliest first. */
const reminderTimes = ({startsAt}) =>
  Object.entries(REMINDER_LEADS).map(([lead, minutes]) => ({
    lead,
    at: addMinutes(startsAt, -minutes),
  }));

const remindersOf = (activity) =>
  activity.cancelledAt || activity.signUp?.state !== 'confirmed'
    ? []
    : reminderTimes(activity);

/** Someone who signs up in the last day needs no reminder of the day. */
export function reminderSeenOnArrival(activity, now) {
  const [{at}] = reminderTimes(activity);
  return at <= now ? at : null;
}

/** The reminders still ahead for a therapist who holds a seat. */
export const remindersFor = (activity, now) =>
  remindersOf(activity).filter(({at}) => at > now);

/**
 * The latest reminder that has rung, until it is seen or the activity ends.
 * `reminderSeen` is that reminder's own time, so a move makes it ring again.
 */
export function waitingReminder(activity, now) {
  const rung = remindersOf(activity).findLast(({at}) => at <= now);
  const isOver = hasEnded(activity, now) || rung?.at === activity.reminderSeen;
  return rung && !isOver ? rung : null;
}
