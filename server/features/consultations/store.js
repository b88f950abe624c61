import {statusAt} from '#domain/consultations/status.js';
import {conflict} from '../../base/core/errors.js';

export const PARTIES = ['therapist', 'patient'];

export const presentConsultation = (row, now) => ({
  id: row.id,
  therapistId: row.therapistId,
  patientId: row.patientId,
  status: statusAt(row, now),
  startedBy: row.startedBy,
  reason: row.reason,
  fee: row.fee,
  callSeconds: row.callSeconds,
  requestedAt: row.requestedAt,
  expiresAt: row.expiresAt,
  openedAt: row.openedAt,
  closedAt: row.closedAt,
});

export const latestConsultation = (db, patientId) =>
  db
    .selectFrom('consultations')
    .selectAll()
    .where('patientId', '=', patientId)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();

/** The row that an earlier try stored in this consultation under the client's id. */
export const findResent = (ctx, table, id) =>
  ctx.db
    .selectFrom(table)
    .selectAll()
    .where('id', '=', id)
    .where('consultationId', '=', ctx.record.id)
    .executeTakeFirst();

export const idTaken = () =>
  conflict('id-taken', 'This id is in use. Choose a new UUID.');

export const accountOf = (row, role) =>
  role === 'therapist' ? row.therapistId : row.appUserId;

export function emitToBoth(ctx, row, event, data) {
  ctx.emit(row.therapistId, event, data);
  ctx.emit(row.appUserId, event, data);
}
