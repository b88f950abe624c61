import {callDeadline} from '#domain/consultations/calls.js';
import {
  callAnswerSchema,
  callEndingSchema,
  callEndSchema,
  callOfferSchema,
  callSchema,
  iceSchema,
} from '#domain/consultations/schemas.js';
import {otherParty} from '#domain/consultations/status.js';
import {conflict, notFound} from '../../base/core/errors.js';
import {
  endCall,
  endOverdueCalls,
  presentCall,
  shortenCall,
  updateCall,
} from './call-store.js';
import {requireOpen} from './lifecycle.js';
import {PARTIES, accountOf, findResent, idTaken} from './store.js';

const emitToOtherParty = (ctx, call, event, data) =>
  ctx.emit(accountOf(call, otherParty(ctx.account.role)), event, data);

const updateWithDeadline = (ctx, call, changes) =>
  updateCall(ctx, call, {
    ...changes,
    deadline: callDeadline({...call, ...changes}),
  });

async function offer(ctx) {
  const {callId, consultationId, sdp} = ctx.body;
  const {therapistId, patientId, appUserId} = ctx.record;
  const earlier = await findResent(ctx, 'calls', callId);
  if (earlier) return presentCall(earlier);
  requireOpen(ctx.record, ctx.now);

  // A patient has one therapist, so the therapist's line covers both parties.
  const going = await endOverdueCalls(ctx, therapistId);
  const call = await ctx.db
    .insertInto('calls')
    .values({
      id: callId,
      therapistId,
      patientId,
      consultationId,
      appUserId,
      caller: ctx.account.role,
      startedAt: ctx.now,
      deadline: callDeadline({startedAt: ctx.now}),
    })
    .onConflict((clash) => clash.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!call) throw idTaken();

  if (going.length > 0) return presentCall(await endCall(ctx, call, 'busy'));
  emitToOtherParty(ctx, call, 'call-offer', {...presentCall(call), sdp});
  return presentCall(call);
}

async function answer(ctx, call) {
  if (call.caller === ctx.account.role) {
    throw conflict('own-call', 'Only the person who was called can answer.');
  }
  if (call.answeredAt) {
    throw conflict('call-answered', 'This call has been answered already.');
  }
  const answered = await updateWithDeadline(ctx, call, {
    answeredAt: ctx.now,
    therapistHeardAt: ctx.now,
    patientHeardAt: ctx.now,
  });
  const data = presentCall(answered);
  emitToOtherParty(ctx, call, 'call-answer', {...data, sdp: ctx.body.sdp});
  // Stops the ringing on this account's other devices.
  ctx.emit(ctx.account.id, 'call-answer', data);
  return answered;
}

function relayCandidate(ctx, call) {
  emitToOtherParty(ctx, call, 'ice', ctx.body);
  return call;
}

function keepAlive(ctx, call) {
  if (!call.answeredAt) return call;
  return updateWithDeadline(ctx, call, {
    connectedAt: call.connectedAt ?? ctx.now,
    [`${ctx.account.role}HeardAt`]: ctx.now,
  });
}

function end(ctx, call) {
  const {reason, seconds} = ctx.body;
  if (call.endedAt) {
    return seconds < call.seconds ? shortenCall(ctx, call, seconds) : call;
  }
  if (call.deadline <= ctx.now) return endCall(ctx, call, 'dropped', seconds);
  if (reason !== 'declined') return endCall(ctx, call, reason, seconds);
  // A second device must not cut off the call that the first one took.
  const mayDecline = !call.answeredAt && call.caller !== ctx.account.role;
  return mayDecline ? endCall(ctx, call, reason) : call;
}

/** A frame about a call that is over changes nothing, and learns how it ended. */
const duringCall = (data, act) => ({
  role: PARTIES,
  owns: 'calls',
  idField: 'callId',
  data,
  async handle(ctx) {
    const call = ctx.record;
    if (call.endedAt) return presentCall(call);
    const isOverdue = call.deadline <= ctx.now;
    return presentCall(
      await (isOverdue ? endCall(ctx, call, 'dropped') : act(ctx, call)),
    );
  },
});

export const callRoutes = [
  {
    method: 'POST',
    path: '/consultations/:id/calls/:callId/end',
    summary: 'End a call without a socket',
    role: PARTIES,
    owns: 'consultations',
    body: callEndingSchema,
    async handle(ctx) {
      const call = await findResent(ctx, 'calls', ctx.params.callId);
      if (!call) throw notFound();
      return presentCall(await end(ctx, call));
    },
  },
];

export const callEvents = {
  'call-offer': {
    role: PARTIES,
    owns: 'consultations',
    idField: 'consultationId',
    data: callOfferSchema,
    handle: offer,
  },
  'call-answer': duringCall(callAnswerSchema, answer),
  ice: duringCall(iceSchema, relayCandidate),
  'call-alive': duringCall(callSchema, keepAlive),
  'call-end': {
    role: PARTIES,
    owns: 'calls',
    idField: 'callId',
    data: callEndSchema,
    handle: async (ctx) => presentCall(await end(ctx, ctx.record)),
  },
};
