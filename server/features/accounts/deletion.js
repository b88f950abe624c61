// Deleting an account keeps only the records of people who were treated, until the operator erases those too.
import {deletion} from '#domain/accounts/schemas.js';
import {conflict, invalid} from '../../base/core/errors.js';
import {engineOf} from '../../base/db/index.js';
import {tablesOf} from '../../base/db/tables.js';
import {discardUploadsOf} from '../files/removal.js';
import {redeemCode} from './codes.js';
import {signOutEverywhere} from './known-devices.js';
import {requireOwnPassword} from './passwords.js';
import {EVERYONE, ownAccount, updateAccount} from './store.js';

// The records, their lock, and the ids of what changed in them.
const OF_THE_CASELOAD = ['patients', 'feeds', 'changes'];

const EMPTIED = {
  email: null,
  emailConfirmedAt: null,
  phone: null,
  passwordHash: null,
  status: null,
  rejectReason: null,
  specialties: [],
  sites: [],
  licencePhotoUrl: null,
  contactLine: null,
  consultationFee: 0,
  notifications: {},
};
const NO_AUTHOR = {name: null, title: null, licenceNo: null};

/** Found from the schema, so that a new feature's table cannot be forgotten. */
async function deleteOwnRows({db, settings}, therapistId) {
  const tables = await tablesOf(db, engineOf(settings));
  for (const {name, columns} of tables.reverse()) {
    const has = (wanted) => columns.some((column) => column.name === wanted);
    const isOwn = has('therapistId') && !has('patientId');
    if ((isOwn && !OF_THE_CASELOAD.includes(name)) || name === 'earnings') {
      await db
        .deleteFrom(name)
        .where('therapistId', '=', therapistId)
        .execute();
    }
  }
}

async function deleteTraces({db}, {id, email, phone}) {
  const addresses = [email, phone].filter(Boolean);
  await db.deleteFrom('codes').where('address', 'in', addresses).execute();
  await db
    .deleteFrom('dispatches')
    .where('recipient', 'in', addresses)
    .execute();
  await db.deleteFrom('idempotencyKeys').where('accountId', '=', id).execute();
}

/** A patient's record that was readmitted is in use again, and no longer merely kept. */
export const selectKept = (db, {id, role}) =>
  db
    .selectFrom('patients')
    .where(role === 'patient' ? 'appUserId' : 'therapistId', '=', id)
    .where('dischargedAt', 'is not', null);

export async function deleteAccount(ctx, account) {
  const {id: accountId} = account;
  await signOutEverywhere(ctx, accountId);
  await deleteTraces(ctx, account);
  await updateAccount(ctx, account, {...EMPTIED, deletedAt: ctx.now});
  await ctx.announce('account-deleting', {accountId});
  await deleteOwnRows(ctx, accountId);
  // A clinical record must still say who kept it.
  const isAuthor = await selectKept(ctx.db, account)
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!isAuthor) await updateAccount(ctx, account, NO_AUTHOR);
  await discardUploadsOf(ctx, accountId);
}

/** What stays is a row with an id, a role and dates, for the audit trail. */
export async function eraseKept(ctx, account) {
  await updateAccount(ctx, account, NO_AUTHOR);
  const records = await selectKept(ctx.db, account).selectAll().execute();
  await ctx.announce('account-erasing', {account, records});
  await discardUploadsOf(ctx, account.id);
}

async function deleteOwnAccount(ctx) {
  const account = await ownAccount(ctx);
  if (!account.passwordHash) {
    if (!account.phone)
      throw conflict('no-sign-in', 'This account is the server’s own.');
    if (!ctx.body.code) throw invalid({code: 'Enter the code sent by SMS.'});
    const refusal = await redeemCode(ctx, account.phone, ctx.body.code);
    if (refusal) return refusal;
  }
  await deleteAccount(ctx, account);
  return undefined;
}

export const deletionRoute = {
  method: 'POST',
  path: '/me/deletion',
  summary: 'Delete the account, with its password or else a sign-in code',
  role: EVERYONE,
  body: deletion,
  prepare: (ctx) => requireOwnPassword(ctx),
  handle: deleteOwnAccount,
};
