import {sql} from 'kysely';
import {
  asFrame,
  messageSchema,
  readSchema,
} from '#domain/consultations/schemas.js';
import {namedIn, requireOwnFile} from '../files/store.js';
import {unverified} from '../../base/core/errors.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {requireOpen, startConsultation} from './lifecycle.js';
import {appendMessage, markRead, presentMessage} from './message-store.js';
import {PARTIES, findResent, idTaken, latestConsultation} from './store.js';

async function sendIn(ctx, consultation) {
  const {account} = ctx;
  const {id, kind, body} = ctx.body;
  if (consultation.status === 'open') {
    if (kind === 'image') await requireOwnFile(ctx, body, 'body');
    const message = await appendMessage(ctx, consultation, {
      id,
      consultationId: consultation.id,
      sender: account.role,
      kind,
      body,
    });
    if (message && account.role === 'therapist') {
      const {patientId} = consultation;
      await ctx.announce('patient-contacted', {patientId, kind: 'message'});
    }
    if (message) return message;
  }
  // A resend is acknowledged even if the consultation has closed meanwhile.
  const earlier = await findResent(ctx, 'messages', id);
  if (earlier?.sender === account.role) return presentMessage(earlier);
  requireOpen(consultation, ctx.now);
  throw idTaken();
}

const send = (ctx) => sendIn(ctx, ctx.record);

/** One request, so that a first message cannot be parted from the start of its consultation. */
async function sendToPatient(ctx) {
  const {record: patient, account, body} = ctx;
  const earlier = await ctx
    .own('messages')
    .selectAll()
    .where('id', '=', body.id)
    .executeTakeFirst();
  if (earlier?.patientId === patient.id && earlier.sender === account.role) {
    return presentMessage(earlier);
  }
  let consultation = await latestConsultation(ctx.db, patient.id);
  if (consultation?.status !== 'open') {
    if (account.status !== 'verified') throw unverified();
    await startConsultation(ctx, patient);
    consultation = await latestConsultation(ctx.db, patient.id);
  }
  return sendIn(ctx, consultation);
}

const read = (ctx) => markRead(ctx, ctx.record, ctx.account.role, ctx.body.seq);

async function listMessages(ctx, patient) {
  if (!patient) return {items: [], next: null};
  const {items, next} = await page(
    ctx.db
      .selectFrom('messages')
      .selectAll()
      .where('patientId', '=', patient.id),
    ctx.query,
    {by: ['seq'], direction: 'desc', integers: ['seq']},
  );
  return {items: items.map(presentMessage), next};
}

const asParty = {role: PARTIES, owns: 'consultations'};

export const chatEvents = {
  message: {
    ...asParty,
    idField: 'consultationId',
    data: asFrame(messageSchema),
    grouped: true,
    handle: send,
  },
  read: {
    ...asParty,
    idField: 'consultationId',
    data: asFrame(readSchema),
    grouped: true,
    handle: read,
  },
};

export const chatRoutes = [
  {
    method: 'POST',
    path: '/consultations/:id/messages',
    summary: 'Send a message without a socket',
    ...asParty,
    body: messageSchema,
    handle: send,
  },
  {
    method: 'POST',
    path: '/consultations/:id/read',
    summary: 'Mark the conversation as read without a socket',
    ...asParty,
    body: readSchema,
    handle: read,
  },
  {
    method: 'POST',
    path: '/patients/:id/messages',
    summary: 'Send a message, starting a free consultation if none is open',
    role: 'therapist',
    owns: 'patients',
    body: messageSchema,
    handle: sendToPatient,
  },
  {
    method: 'GET',
    path: '/patients/:id/messages',
    summary: 'The conversation with a patient, newest first',
    role: 'therapist',
    owns: 'patients',
    query: pageQuery,
    handle: (ctx) => listMessages(ctx, ctx.record),
  },
  {
    method: 'GET',
    path: '/companion/messages',
    summary: 'The conversation with the therapist, newest first',
    role: 'patient',
    query: pageQuery,
    handle: (ctx) => listMessages(ctx, ctx.patient),
  },
];

export const asChatImage = (select) =>
  namedIn(
    'messages',
    'body',
  )(select).where('messages.kind', '=', sql.lit('image'));

export async function isChatImageOfReader(ctx, file) {
  const message = await ctx
    .own('messages')
    .select('patientId')
    .where('kind', '=', sql.lit('image'))
    .where('body', '=', file.url)
    .executeTakeFirst();
  if (message) ctx.audit([message.patientId]);
  return Boolean(message);
}
