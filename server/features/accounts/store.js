import pick from 'lodash/pick.js';
import {NOTIFICATION_TOPICS} from '#domain/accounts/schemas.js';
import {newId} from '../../base/core/ids.js';

export const EVERYONE = ['therapist', 'patient', 'reviewer'];

const SHOWN = [
  'id',
  'role',
  'status',
  'email',
  'phone',
  'timeZone',
  'createdAt',
];
export const CREDENTIALS = [
  'name',
  'title',
  'specialties',
  'sites',
  'licenceNo',
  'licencePhotoUrl',
  'rejectReason',
];

export const findAccount = (db, column, value) =>
  db
    .selectFrom('accounts')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();

export const ownAccount = ({db, account}) => findAccount(db, 'id', account.id);

/** Every topic is on until it is switched off. */
export const notificationsOf = ({notifications}) =>
  Object.fromEntries(
    NOTIFICATION_TOPICS.map((topic) => [topic, notifications[topic] ?? true]),
  );

export function presentAccount({settings}, account) {
  const shown = {
    ...pick(account, SHOWN),
    emailConfirmed: Boolean(account.emailConfirmedAt),
    hasPassword: Boolean(account.passwordHash),
  };
  if (account.role !== 'therapist') return shown;
  return {
    ...shown,
    ...pick(
      account,
      CREDENTIALS,
      'reminderTime',
      'consultationFee',
      'contactLine',
    ),
    contactEnded: Boolean(account.contactEndedAt),
    notifications: notificationsOf(account),
    currency: settings.currency,
  };
}

export async function createAccount(ctx, {role, timeZone, ...login}) {
  const account = await ctx.db
    .insertInto('accounts')
    .values({
      id: newId(),
      ...login,
      role: role ?? 'therapist',
      timeZone: timeZone ?? 'UTC',
      createdAt: ctx.now,
    })
    .returningAll()
    .executeTakeFirst();
  if (account.role === 'therapist') {
    const feed = {therapistId: account.id, sequence: 0};
    await ctx.db.insertInto('feeds').values(feed).execute();
    ctx.changed(account.id, 'me', account.id);
  }
  return account;
}

export async function updateAccount(ctx, {id}, changes) {
  await ctx.lock(id);
  const before = await findAccount(ctx.db, 'id', id);
  const values = Object.entries(changes).map(([column, value]) => [
    column,
    value && typeof value === 'object' ? JSON.stringify(value) : value,
  ]);
  if (!values.length) return before;
  const account = await ctx.db
    .updateTable('accounts')
    .set(Object.fromEntries(values))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (account.role === 'therapist') ctx.changed(id, 'me', id);
  await ctx.announce('account-changed', {account, before});
  return account;
}
