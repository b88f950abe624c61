// A therapist who is rejected or suspended keeps the records, and reaches no patient.
import {sql} from 'kysely';
import {ApiError, conflict} from '../../base/core/errors.js';
import {updateAccount} from './store.js';

/** Ask under the caseload's lock, which a rejection takes too. */
export async function mayContact(db, therapistId) {
  const {contactEndedAt, suspendedAt} = await db
    .selectFrom('accounts')
    .select(['contactEndedAt', 'suspendedAt'])
    .where('id', '=', therapistId)
    .executeTakeFirstOrThrow();
  return !contactEndedAt && !suspendedAt;
}

export async function requireContact({db, account}, therapistId) {
  if (await mayContact(db, therapistId)) return;
  if (account.role === 'patient') {
    const message =
      'Your therapist cannot be reached through this app at present.';
    throw conflict('therapist-unavailable', message);
  }
  const message =
    'You can reach patients again once your credentials are verified.';
  throw new ApiError(403, 'unverified', message);
}

export async function endContact(ctx, therapistId) {
  await updateAccount(ctx, {id: therapistId}, {contactEndedAt: ctx.now});
  await ctx.announce('contact-ended', {therapistId});
}

/** Those with an app or a plan, who need someone else's care. */
export async function countInTherapy(db, therapistId) {
  const published = db
    .selectFrom('plans')
    .select('patientId')
    .where('therapistId', '=', therapistId)
    .where('publishedAt', 'is not', null);
  const {count} = await db
    .selectFrom('patients')
    .select(({fn}) => fn.countAll().as('count'))
    .where('therapistId', '=', therapistId)
    .where('dischargedAt', 'is', null)
    .where((where) =>
      where('linkedAppUserId', 'is not', null).or('id', 'in', published),
    )
    .executeTakeFirstOrThrow();
  return Number(count);
}

// The literal lets both engines use the partial index.
const rejectedInContact = (db) =>
  db
    .selectFrom('accounts')
    .select('id')
    .where('status', '=', sql.lit('rejected'))
    .where('contactEndedAt', 'is', null);

/** A database from before 0.3.0 holds rejections that ended nothing. */
export const endContactOfRejected = {
  name: 'contact of rejected therapists',
  due: async (db) => (await rejectedInContact(db).execute()).map(({id}) => id),
  async run(ctx, id) {
    const isStillDue = rejectedInContact(ctx.db).where('id', '=', id);
    if (await isStillDue.executeTakeFirst()) await endContact(ctx, id);
  },
};
