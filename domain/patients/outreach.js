// Once the therapist has reached out about a lapse, it waits a few days for the answer.
import {dayNumber, daysBetween} from '../calendar.js';
import {
  adherenceBand,
  adherenceOnEndedDays,
  careSummary,
} from '../care/index.js';

export const WAITING_DAYS = 3;
const WORSE_BY_POINTS = 20;

/** How things stood at a reminder, message or follow-up. Null if there was no lapse. */
export function outreachOf(patient, kind, today) {
  const {adherence, missed} = careSummary(patient, today);
  const {percent} = adherenceOnEndedDays(patient.care, adherence, today);
  const isLapse = missed || adherenceBand(percent) === 'low';
  return isLapse ? {kind, on: today, missed, percent} : null;
}

const recent = ({outreach}, today) =>
  outreach && daysBetween(outreach.on, today) < WAITING_DAYS ? outreach : null;

/** The outreach that missed sessions wait on. A lapse that began since is a new one. */
export function answeringMissed(patient, today) {
  const outreach = recent(patient, today);
  const isSameLapse =
    outreach?.missed && patient.care.lastCompleted < dayNumber(outreach.on);
  return isSameLapse ? outreach : null;
}

/** The outreach that low adherence waits on, unless `percent` has fallen well below. */
export function answeringLow(patient, today, percent) {
  const outreach = recent(patient, today);
  return outreach && outreach.percent - percent < WORSE_BY_POINTS
    ? outreach
    : null;
}
