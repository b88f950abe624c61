// The reminder that a patient gets on the day before a booking.
import moment from 'moment-timezone';
import {addDays, dateIn, instantAt} from '../calendar.js';
import {NUDGE_HOURS, nudgeTimeFrom} from './nudges.js';

const BY = {phone: 'by phone', message: 'by message', video: 'by video'};

function timesOf({nextDate, time}, {therapistZone, patientZone}) {
  const startsAt = time && instantAt(therapistZone, nextDate, time);
  const day = startsAt ? dateIn(patientZone, startsAt) : nextDate;
  return {
    startsAt,
    day,
    dayBefore: instantAt(patientZone, addDays(day, -1), NUDGE_HOURS.from),
    tooLate: startsAt ?? instantAt(patientZone, addDays(day, 1)),
  };
}

/** Whether the patient may hold a reminder that a change of this booking would make wrong. */
export function mayBeReminded(booking, clock) {
  if (!booking.nextDate || !booking.remindPatient) return false;
  const {dayBefore, tooLate} = timesOf(booking, clock);
  return dayBefore <= clock.now && clock.now < tooLate;
}

/**
 * `{dueAt, text}`, or null when none is wanted or it would come too late. It is in the
 * patient's own time. The purpose stays out of it, since that is the therapist's note.
 */
export function bookingReminder(booking, clock) {
  const {nextDate, channel, site, remindPatient} = booking;
  if (!nextDate || !remindPatient) return null;
  const {patientZone, now} = clock;
  const {startsAt, day, dayBefore, tooLate} = timesOf(booking, clock);
  const dueAt = dayBefore > now ? dayBefore : nudgeTimeFrom(patientZone, now);
  if (dueAt >= tooLate) return null;

  const when = startsAt
    ? moment.tz(startsAt, patientZone).format('dddd D MMMM [at] HH:mm')
    : moment.utc(day).format('dddd D MMMM');
  const where = BY[channel] ?? (site && `at ${site}`);
  return {
    dueAt,
    text: `Your follow-up is on ${[when, where].filter(Boolean).join(', ')}.`,
  };
}
