import {sql} from 'kysely';
import {otherParty} from '#domain/consultations/status.js';
import {emitToBoth} from './store.js';

export const presentMessage = (row) => ({
  id: row.id,
  consultationId: row.consultationId,
  patientId: row.patientId,
  seq: row.seq,
  sender: row.sender,
  kind: row.kind,
  body: row.body,
  callSeconds: row.callSeconds,
  sentAt: row.sentAt,
  readAt: row.readAt,
});

/**
 * Stores a message at the end of the patient's conversation and delivers it.
 * The caseload's lock keeps `seq` free of gaps. A taken id gives nothing.
 */
export async function appendMessage(ctx, parties, fields) {
  const {therapistId, patientId} = parties;
  const nextSeq = ctx.db
    .selectFrom('messages')
    .select(sql`coalesce(max(seq), 0) + 1`.as('seq'))
    .where('patientId', '=', patientId);
  const row = await ctx.db
    .insertInto('messages')
    .values({...fields, therapistId, patientId, seq: nextSeq, sentAt: ctx.now})
    .onConflict((clash) => clash.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) return undefined;

  const message = presentMessage(row);
  ctx.changed(therapistId, 'conversation', patientId);
  emitToBoth(ctx, parties, 'message', message);
  return message;
}

/** Marks what the other party sent, up to `seq`, as seen by `reader`. */
export async function markRead(ctx, parties, reader, seq) {
  const {therapistId, patientId} = parties;
  const {numUpdatedRows} = await ctx.db
    .updateTable('messages')
    .set({readAt: ctx.now})
    .where('patientId', '=', patientId)
    .where('sender', '=', otherParty(reader))
    .where('seq', '<=', seq)
    .where('readAt', 'is', null)
    .executeTakeFirst();
  const receipt = {patientId, reader, seq, readAt: ctx.now};
  if (numUpdatedRows > 0) {
    emitToBoth(ctx, parties, 'read', receipt);
    if (reader === 'therapist')
      ctx.changed(therapistId, 'conversation', patientId);
  }
  return receipt;
}
