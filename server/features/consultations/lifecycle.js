import {sql} from 'kysely';
import {requestExpiry, statusAt} from '#domain/consultations/status.js';
import {newId} from '../../base/core/ids.js';
import {requireContact} from '../accounts/contact.js';
import {recordHistory} from '../history/record.js';
import {conflict} from '../../base/core/errors.js';
import {endCallsWith} from './call-store.js';
import {appendMessage, markRead} from './message-store.js';
import {emitToBoth, latestConsultation, presentConsultation} from './store.js';

const STATE_IN_WORDS = {
  requested: 'This request has not been accepted yet.',
  open: 'This consultation is already open.',
  closed: 'This consultation is closed.',
  declined: 'This request was declined.',
  expired: 'This request expired after 24 hours without a reply.',
};

const stateConflict = (status) =>
  conflict(`consultation-${status}`, STATE_IN_WORDS[status]);

export function requireOpen(consultation, now) {
  const status = statusAt(consultation, now);
  if (status !== 'open') throw stateConflict(status);
}

async function publish(ctx, row, event, at = ctx.now) {
  const consultation = presentConsultation(row, ctx.now);
  const {id, therapistId, patientId, callSeconds, reason} = row;
  await recordHistory(ctx, {
    id,
    therapistId,
    patientId,
    kind: 'consultation',
    at,
    data: {event, consultationId: id, callSeconds, reason},
    searchText: reason ?? '',
  });
  ctx.changed(therapistId, 'conversation', patientId);
  emitToBoth(ctx, row, 'request', {event, consultation});
  return consultation;
}

async function change(ctx, row, event, changes) {
  const stored = await ctx.db
    .updateTable('consultations')
    .set(changes)
    .where('id', '=', row.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return publish(ctx, stored, event, stored.closedAt ?? ctx.now);
}

const expire = (ctx, row) =>
  change(ctx, row, 'expired', {status: 'expired', closedAt: row.expiresAt});

/** The reason opens the conversation, so that it stays in view after accepting. */
async function announceRequest(ctx, row) {
  const {id: consultationId, therapistId, reason} = row;
  await ctx.announce('notify', {therapistId, topic: 'consultations'});
  if (!reason) return;
  await appendMessage(ctx, row, {
    id: newId(),
    consultationId,
    sender: 'patient',
    kind: 'text',
    body: reason,
  });
}

/** Asking again while one in the same state stands gives that one. */
async function begin(ctx, patient, event, fields) {
  if (!patient?.linkedAppUserId) {
    throw conflict(
      'not-linked',
      'A consultation needs a patient who is linked to the companion app.',
    );
  }
  await requireContact(ctx, patient.therapistId);
  const latest = await latestConsultation(ctx.db, patient.id);
  const status = latest && statusAt(latest, ctx.now);
  if (status === fields.status) return presentConsultation(latest, ctx.now);
  if (status === 'requested' || status === 'open') throw stateConflict(status);
  if (latest?.status === 'requested') await expire(ctx, latest);

  const row = await ctx.db
    .insertInto('consultations')
    .values({
      id: newId(),
      therapistId: patient.therapistId,
      patientId: patient.id,
      appUserId: patient.linkedAppUserId,
      position: (latest?.position ?? 0) + 1,
      startedBy: ctx.account.role,
      callSeconds: 0,
      requestedAt: ctx.now,
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (event === 'requested') await announceRequest(ctx, row);
  return publish(ctx, row, event);
}

export const requestConsultation = (ctx, patient, reason) =>
  begin(ctx, patient, 'requested', {
    status: 'requested',
    reason: reason ?? null,
    fee: ctx.db
      .selectFrom('accounts')
      .select('consultationFee')
      .where('id', '=', patient?.therapistId),
    expiresAt: requestExpiry(ctx.now),
  });

export const startConsultation = (ctx, patient) =>
  begin(ctx, patient, 'started', {status: 'open', fee: 0, openedAt: ctx.now});

/** Makes a step that can be repeated: once done, it answers with the record. */
const step = (from, to, perform) => async (ctx, row) => {
  const status = statusAt(row, ctx.now);
  if (status === to) return presentConsultation(row, ctx.now);
  if (status !== from) throw stateConflict(status);
  return perform(ctx, row, {status: to});
};

export const acceptRequest = step('requested', 'open', (ctx, row, next) =>
  change(ctx, row, 'accepted', {...next, openedAt: ctx.now}),
);

export const declineRequest = step(
  'requested',
  'declined',
  async (ctx, row, next) => {
    await markRead(ctx, row, 'therapist');
    return change(ctx, row, 'declined', {...next, closedAt: ctx.now});
  },
);

export const closeConsultation = step(
  'open',
  'closed',
  async (ctx, row, next) => {
    await endCallsWith(ctx, row.therapistId, row.patientId);
    const consultation = await change(ctx, row, 'closed', {
      ...next,
      closedAt: ctx.now,
    });
    await ctx.announce('consultation-closed', {consultation});
    return consultation;
  },
);

async function settle(ctx, row) {
  const status = row && statusAt(row, ctx.now);
  if (status === 'open') await closeConsultation(ctx, row);
  if (status === 'requested') await declineRequest(ctx, row);
}

export const settleWithPatient = async (ctx, {patient}) =>
  settle(ctx, await latestConsultation(ctx.db, patient.id));

export async function settleAll(ctx, {therapistId}) {
  const rows = await ctx.db
    .selectFrom('consultations')
    .selectAll()
    .where('therapistId', '=', therapistId)
    .where('status', 'in', ['requested', 'open'])
    .execute();
  for (const row of rows) await settle(ctx, row);
}

/** A patient who lost their account links a new one, and the old one hears no more. */
export async function followNewAccount(ctx, {patient}) {
  await endCallsWith(ctx, patient.therapistId, patient.id);
  await ctx.db
    .updateTable('consultations')
    .set({appUserId: patient.appUserId})
    .where('patientId', '=', patient.id)
    .execute();
}

// The literal lets both engines use the partial index.
export const isOverdue = (now) => (eb) =>
  eb('status', '=', sql.lit('requested')).and('expiresAt', '<=', now);

export const expireRequests = {
  name: 'expired consultation requests',
  async due(db, now) {
    const rows = await db
      .selectFrom('consultations')
      .select('therapistId')
      .where(isOverdue(now))
      .execute();
    return rows.map((row) => row.therapistId);
  },
  async run(ctx, therapistId) {
    const rows = await ctx.db
      .selectFrom('consultations')
      .selectAll()
      .where('therapistId', '=', therapistId)
      .where(isOverdue(ctx.now))
      .execute();
    for (const row of rows) await expire(ctx, row);
  },
};
