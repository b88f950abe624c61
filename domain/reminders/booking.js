// The reminder that a patient gets on the day before a booking.
import moment from 'moment-timezone';
import {addDays, dateIn, instantAt} from '../calendar.js';
import {NUDGE_HOURS, nudgeTimeFrom} from './nudges.js';

const BY = {phone: 'by phone', message: 'by message', video: 'by video'};

/**
 * `{dueAt, text}`, or null when none is wanted or it would come too late. It is in the
 * patient's own time. The purpose stays out of it, since that is the therapist's note.
 */
export function bookingReminder(booking, {therapistZone, patientZone, now}) {
  const {nextDate, time, channel, site, remindPatient} = booking;
  if (!nextDate || !remindPatient) return null;
  const startsAt = time && instantAt(therapistZone, nextDate, time);
  const day = startsAt ? dateIn(patientZone, startsAt) : nextDate;
  const dayBefore = instantAt(patientZone, addDays(day, -1), NUDGE_HOURS.from);
  const dueAt = dayBefore > now ? dayBefore : nudgeTimeFrom(patientZone, now);
  if (dueAt >= (startsAt ?? instantAt(patientZone, addDays(day, 1))))
    return null;

  const when = startsAt
    ? moment.tz(startsAt, patientZone).format('dddd D MMMM [at] HH:mm')
    : moment.utc(day).format('dddd D MMMM');
  const where = BY[channel] ?? (site && `at ${site}`);
  return {
    dueAt,
    text: `Your follow-up is on ${[when, where].filter(Boolean).join(', ')}.`,
  };
}
