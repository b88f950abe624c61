import {
  careSummary,
  comingPause,
  holdOn,
  isOnPaper,
  lastCompletedOn,
  openHolds,
  pausesOf,
  phaseOn,
} from '#domain/care/index.js';
import {needsReview} from '#domain/patients/contraindications.js';
import {PROFILE_FIELDS} from '#domain/patients/schemas.js';
import {todayOf} from './store.js';

const FACTS = [
  'id',
  'therapistId',
  ...PROFILE_FIELDS,
  'createdAt',
  'linkedAppUserId',
  'linkedAt',
  'timeZone',
  'nextFollowUp',
  'dischargedAt',
  'dischargeReason',
  'deceased',
];

const factsOf = (row) =>
  Object.assign(Object.fromEntries(FACTS.map((name) => [name, row[name]])), {
    onPaper: isOnPaper(row.care),
  });

function standingOf(row, today) {
  const hold = holdOn(row.care, today);
  return Object.assign(careSummary(row, today), {
    lastSessionOn: lastCompletedOn(row.care),
    pause: comingPause(row.care, today),
    pauses: pausesOf(row.care),
    heldItems: openHolds(row.care).filter(({name}) => name),
    phase: phaseOn(row.care, today),
    hold: hold && {...hold, receivedAt: row.holdReceivedAt},
    needsReview: needsReview(row, today),
  });
}

/** A patient as the API answers: the facts, and what follows from them today. */
export const patientView = (row, now) =>
  Object.assign(factsOf(row), standingOf(row, todayOf(row, now)));

/** A patient as the phone keeps it: facts only, so that it never goes stale. */
export const syncedPatient = (row, access) =>
  Object.assign(factsOf(row), access, {
    care: row.care,
    outreach: row.outreach,
    reviewedContraindications: row.reviewedContraindications,
    holdReceivedAt: row.holdReceivedAt,
  });
