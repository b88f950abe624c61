import {addDays, dateIn, instantAt} from '../calendar.js';
import {careSummary, MISSED_DAYS_FOR_FLAG, missedDays} from '../care/index.js';

// The missed flag comes on at midnight, which is no time to message a patient.
export const NUDGE_HOURS = {from: '09:00', until: '20:00'};

/** `now` if it is daytime for the patient, or else the next morning. */
export function nudgeTimeFrom(timeZone, now) {
  const today = dateIn(timeZone, now);
  const morning = instantAt(timeZone, today, NUDGE_HOURS.from);
  if (now < morning) return morning;
  return now < instantAt(timeZone, today, NUDGE_HOURS.until)
    ? now
    : nextMorning(timeZone, now);
}

export const nextMorning = (timeZone, now) =>
  instantAt(timeZone, addDays(dateIn(timeZone, now), 1), NUDGE_HOURS.from);

/**
 * One nudge for each lapse. The lapse of the last nudge is over once a session
 * has been completed that would have kept the flag off on that day.
 */
export const needsNudge = (patient, today, sentOn) =>
  careSummary(patient, today).missed &&
  (!sentOn ||
    missedDays(patient.care, sentOn, MISSED_DAYS_FOR_FLAG) <
      MISSED_DAYS_FOR_FLAG);
