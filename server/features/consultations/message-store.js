import {sql} from 'kysely';
import maxBy from 'lodash/maxBy.js';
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

/** Marks what the other party sent as seen by `reader`: all, or up to `upTo`. */
export async function markRead(ctx, parties, reader, upTo) {
  const {therapistId, patientId} = parties;
  const seen = await ctx.db
    .updateTable('messages')
    .set({readAt: ctx.now})
    .where('patientId', '=', patientId)
    .where('sender', '=', otherParty(reader))
    .where('readAt', 'is', null)
    .$if(upTo !== undefined, (unread) => unread.where('seq', '<=', upTo))
    .returning('seq')
    .execute();
  if (seen.length === 0) return;
  const {seq} = maxBy(seen, 'seq');
  emitToBoth(ctx, parties, 'read', {patientId, reader, seq, readAt: ctx.now});
  if (reader === 'therapist')
    ctx.changed(therapistId, 'conversation', patientId);
}
