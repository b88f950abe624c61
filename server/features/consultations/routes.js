import {requestSchema} from '#domain/consultations/schemas.js';
import {CONSULTATION_STATUSES} from '#domain/consultations/status.js';
import {oneOf} from '#domain/fields.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {
  acceptRequest,
  closeConsultation,
  declineRequest,
  isOverdue,
  requestConsultation,
  requireOpen,
  startConsultation,
} from './lifecycle.js';
import {PARTIES, presentConsultation} from './store.js';
import {iceServersFor} from './turn.js';

const listQuery = pageQuery.extend({
  status: oneOf(CONSULTATION_STATUSES).optional(),
});

const hasStatus = (status, now) => (eb) => {
  const isStored = eb('status', '=', status);
  if (status === 'requested') return isStored.and('expiresAt', '>', now);
  return status === 'expired' ? isStored.or(isOverdue(now)(eb)) : isStored;
};

async function list(ctx) {
  const {status} = ctx.query;
  const all = ctx.own('consultations').selectAll();
  const {items, next} = await page(
    status ? all.where(hasStatus(status, ctx.now)) : all,
    ctx.query,
    {by: ['requestedAt', 'id'], direction: 'desc'},
  );
  ctx.audit(items.map(({patientId}) => patientId));
  return {items: items.map((row) => presentConsultation(row, ctx.now)), next};
}

const stepRoute = (name, summary, step) => ({
  method: 'POST',
  path: `/consultations/:id/${name}`,
  summary,
  role: 'therapist',
  owns: 'consultations',
  handle: (ctx) => step(ctx, ctx.record),
});

export const consultationRoutes = [
  {
    method: 'GET',
    path: '/consultations',
    summary: 'Consultations, newest first',
    role: 'therapist',
    query: listQuery,
    handle: list,
  },
  {
    method: 'GET',
    path: '/consultations/:id',
    summary: 'A consultation',
    role: PARTIES,
    owns: 'consultations',
    handle: ({record, now}) => presentConsultation(record, now),
  },
  {...stepRoute('accept', 'Accept a request', acceptRequest), verified: true},
  stepRoute('decline', 'Decline a request', declineRequest),
  stepRoute(
    'close',
    'Close a consultation and earn its fee',
    closeConsultation,
  ),
  {
    method: 'POST',
    path: '/patients/:id/consultations',
    summary: 'Start a free consultation, or get the one that is open',
    role: 'therapist',
    verified: true,
    owns: 'patients',
    handle: (ctx) => startConsultation(ctx, ctx.record),
  },
  {
    method: 'GET',
    path: '/consultations/:id/ice-servers',
    summary: 'Short-lived credentials for the call relay',
    role: PARTIES,
    owns: 'consultations',
    handle({record, now, settings}) {
      requireOpen(record, now);
      return {iceServers: iceServersFor(settings.turn, record.id)};
    },
  },
  {
    method: 'POST',
    path: '/companion/consultations',
    summary: 'Request a consultation',
    role: 'patient',
    body: requestSchema,
    handle: (ctx) => requestConsultation(ctx, ctx.patient, ctx.body.reason),
  },
  {
    method: 'GET',
    path: '/companion/consultations',
    summary: 'The patient’s consultations, newest first',
    role: 'patient',
    query: listQuery,
    handle: list,
  },
];
