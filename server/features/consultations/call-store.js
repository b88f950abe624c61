import {callEnding, wasMissed} from '#domain/consultations/calls.js';
import {newId} from '../../base/core/ids.js';
import {appendMessage} from './message-store.js';
import {emitToBoth} from './store.js';

function statusOf({endedAt, answeredAt}) {
  if (endedAt) return 'ended';
  return answeredAt ? 'answered' : 'ringing';
}

export const presentCall = (call) => ({
  callId: call.id,
  consultationId: call.consultationId,
  patientId: call.patientId,
  caller: call.caller,
  status: statusOf(call),
  outcome: call.outcome,
  seconds: call.seconds,
});

const callsUnderWay = (db, therapistId) =>
  db
    .selectFrom('calls')
    .selectAll()
    .where('therapistId', '=', therapistId)
    .where('endedAt', 'is', null)
    .execute();

export async function updateCall(ctx, call, changes) {
  await ctx.db
    .updateTable('calls')
    .set(changes)
    .where('id', '=', call.id)
    .execute();
  return {...call, ...changes};
}

const addToConsultation = (ctx, call, seconds) =>
  ctx.db
    .updateTable('consultations')
    .set((eb) => ({callSeconds: eb('callSeconds', '+', seconds)}))
    .where('id', '=', call.consultationId)
    .execute();

/** Logs the duration to the consultation, and a line to the conversation. */
export async function endCall(ctx, call, reason, atMost) {
  const {outcome, seconds} = callEnding(call, reason, ctx.now, atMost);
  const ended = await updateCall(ctx, call, {
    endedAt: ctx.now,
    outcome,
    seconds,
  });
  await addToConsultation(ctx, call, seconds);
  await appendMessage(ctx, call, {
    id: newId(),
    consultationId: call.consultationId,
    sender: call.caller,
    kind: 'call',
    body: outcome,
    callSeconds: seconds,
    readAt: wasMissed(outcome) ? null : ctx.now,
  });
  emitToBoth(ctx, call, 'call-end', presentCall(ended));
  return ended;
}

/** For a hang-up that arrives after the other party has ended the call. */
export async function shortenCall(ctx, call, seconds) {
  await addToConsultation(ctx, call, seconds - call.seconds);
  await ctx.db
    .updateTable('messages')
    .set({callSeconds: seconds})
    .where('patientId', '=', call.patientId)
    .where('kind', '=', 'call')
    .where('sentAt', '=', call.endedAt)
    .where('callSeconds', '=', call.seconds)
    .execute();
  ctx.changed(call.therapistId, 'conversation', call.patientId);
  return updateCall(ctx, call, {seconds});
}

export async function endCallsWith(ctx, therapistId, patientId) {
  for (const call of await callsUnderWay(ctx.db, therapistId)) {
    if (call.patientId === patientId) {
      await endCall(ctx, call, 'hung-up');
    }
  }
}

/** Ends the calls that nobody ended, and returns those still going. */
export async function endOverdueCalls(ctx, therapistId) {
  const going = [];
  for (const call of await callsUnderWay(ctx.db, therapistId)) {
    if (call.deadline <= ctx.now) await endCall(ctx, call, 'dropped');
    else going.push(call);
  }
  return going;
}

export const endAbandonedCalls = {
  name: 'abandoned calls',
  async due(db, now) {
    const rows = await db
      .selectFrom('calls')
      .select('therapistId')
      .where('endedAt', 'is', null)
      .where('deadline', '<=', now)
      .execute();
    return rows.map((row) => row.therapistId);
  },
  run: endOverdueCalls,
};
