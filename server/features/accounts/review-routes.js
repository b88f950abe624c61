import pick from 'lodash/pick.js';
import {review, THERAPIST_STATUSES} from '#domain/accounts/schemas.js';
import {oneOf, optional} from '#domain/fields.js';
import {conflict, notFound} from '../../base/core/errors.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {countInTherapy, endContact} from './contact.js';
import {CREDENTIALS, updateAccount} from './store.js';

const FOR_REVIEW = [
  'id',
  'email',
  'phone',
  'status',
  'createdAt',
  'suspendedAt',
  ...CREDENTIALS,
];

function listTherapists({db, query}) {
  const therapists = db
    .selectFrom('accounts')
    .select(FOR_REVIEW)
    .where('role', '=', 'therapist')
    .where('deletedAt', 'is', null)
    .$if(Boolean(query.status), (all) =>
      all.where('status', '=', query.status),
    );
  return page(therapists, query, {by: ['createdAt', 'id']});
}

async function setStatus(ctx) {
  const {record, body} = ctx;
  if (record.role !== 'therapist' || record.deletedAt) throw notFound();
  if (!record.status) {
    const message = 'This therapist has not submitted credentials yet.';
    throw conflict('no-credentials', message);
  }
  const account = await updateAccount(ctx, record, {
    status: body.status,
    rejectReason: body.status === 'rejected' ? (body.reason ?? null) : null,
    ...(body.status === 'verified' && {
      contactEndedAt: null,
      wasVerified: true,
    }),
  });
  if (body.status === 'rejected') await endContact(ctx, account.id);
  return {
    ...pick(account, FOR_REVIEW),
    patientsInTherapy: await countInTherapy(ctx.db, account.id),
  };
}

export const reviewRoutes = [
  {
    method: 'GET',
    path: '/review/therapists',
    summary: 'Therapists and their credentials',
    role: 'reviewer',
    query: pageQuery.extend({status: optional(oneOf(THERAPIST_STATUSES))}),
    handle: listTherapists,
  },
  {
    method: 'POST',
    path: '/review/therapists/:id/status',
    summary: 'Verify or reject a therapist',
    role: 'reviewer',
    finds: 'accounts',
    body: review,
    handle: setStatus,
  },
];
