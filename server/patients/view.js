import {
  careSummary,
  comingPause,
  holdOn,
  lastCompletedOn,
} from '#domain/care/index.js';
import {needsReview} from '#domain/patients/contraindications.js';
import {todayOf} from './store.js';

const factsOf = (row) => ({
  id: row.id,
  therapistId: row.therapistId,
  name: row.name,
  sex: row.sex,
  birthDate: row.birthDate,
  phone: row.phone,
  site: row.site,
  diagnosis: row.diagnosis,
  surgeryDate: row.surgeryDate,
  dischargeDate: row.dischargeDate,
  contraindications: row.contraindications,
  notes: row.notes,
  createdAt: row.createdAt,
  linkedAppUserId: row.linkedAppUserId,
  linkedAt: row.linkedAt,
  timeZone: row.timeZone,
  nextFollowUp: row.nextFollowUp,
  dischargedAt: row.dischargedAt,
  dischargeReason: row.dischargeReason,
});

/** A patient as the API answers: the facts, and what follows from them today. */
export function patientView(row, now) {
  const today = todayOf(row, now);
  const hold = holdOn(row.care, today);
  return Object.assign(factsOf(row), careSummary(row, today), {
    lastSessionOn: lastCompletedOn(row.care),
    pause: comingPause(row.care, today),
    hold: hold && {...hold, receivedAt: row.holdReceivedAt},
    needsReview: needsReview(row, today),
  });
}

/** A patient as the phone keeps it: facts only, so that it never goes stale. */
export const syncedPatient = (row, invite) =>
  Object.assign(factsOf(row), {
    care: row.care,
    reviewedContraindications: row.reviewedContraindications,
    holdReceivedAt: row.holdReceivedAt,
    invite: invite ? {code: invite.code, expiresAt: invite.expiresAt} : null,
  });
