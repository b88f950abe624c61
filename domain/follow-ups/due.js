import {instantAt} from '../calendar.js';

export const DUE_STATES = ['overdue', 'today', 'upcoming', 'none'];

export function dueStateOf(nextDate, today) {
  if (!nextDate) return 'none';
  if (nextDate === today) return 'today';
  return nextDate < today ? 'overdue' : 'upcoming';
}

/** A discharged patient stays on the due list only for a booked check-in. */
export const isOnDueList = (patient, nextDate) =>
  !patient.dischargedAt || Boolean(nextDate);

/** When the therapist is reminded: on the day at their time, or after a snooze. */
export function remindAt({nextDate, snoozedUntil}, {timeZone, reminderTime}) {
  if (!nextDate) return null;
  const onTheDay = instantAt(timeZone, nextDate, reminderTime);
  return snoozedUntil > onTheDay ? snoozedUntil : onTheDay;
}
