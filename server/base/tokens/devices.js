import {addMinutes} from '#domain/calendar.js';
import {hashSecret, newId, newSecret} from '../core/ids.js';
import {readInstallation} from '../db/installation.js';
import {lookup} from '../db/rows.js';
import {unauthorised} from '../core/errors.js';

const TOKEN_MINUTES = 30 * 24 * 60;

export const oldestLiveUse = (now) => addMinutes(now, -TOKEN_MINUTES);

/** Selects what handlers know as `ctx.account`. */
export const selectSignedIn = (db) =>
  db
    .selectFrom('devices')
    .innerJoin('accounts', 'accounts.id', 'devices.accountId')
    .select([
      'accounts.id',
      'role',
      'status',
      'accounts.name',
      'title',
      'sites',
      'accounts.timeZone',
      'reminderTime',
      'consultationFee',
      'devices.id as deviceId',
      'lastUsedAt',
    ])
    // A sign-in that raced the closing of its account may have left a token.
    .where('accounts.suspendedAt', 'is', null)
    .where('accounts.deletedAt', 'is', null);

const accountsOfToken = lookup(
  (db, {tokenHash}) =>
    selectSignedIn(db)
      .leftJoin('patients', 'patients.linkedAppUserId', 'accounts.id')
      .select('patients.therapistId')
      .where('tokenHash', '=', tokenHash),
  // Long enough for the other requests that have arrived to ask too.
  {wait: setImmediate},
);

// A phone whose token ended with a restore keeps its copy, to list what was lost.
async function unknownToken(db) {
  const {restoredAt} = await readInstallation(db);
  return unauthorised(undefined, restoredAt && {restoredAt});
}

export async function authenticate({db, clock, deviceUses}, token) {
  if (!token) throw unauthorised();
  const now = clock.now();
  const [account] = await accountsOfToken(db, {tokenHash: hashSecret(token)});
  const idleMs = account && Date.parse(now) - Date.parse(account.lastUsedAt);
  if (!account) throw await unknownToken(db);
  if (idleMs >= TOKEN_MINUTES * 60_000) throw unauthorised();
  await deviceUses.note(account.deviceId, now, Math.abs(idleMs));
  return account;
}

export async function issueToken(
  {db, now},
  accountId,
  {name = null, keyHash = null} = {},
) {
  const token = newSecret();
  await db
    .insertInto('devices')
    .values({
      id: newId(),
      accountId,
      tokenHash: hashSecret(token),
      name,
      keyHash,
      createdAt: now,
      lastUsedAt: now,
    })
    .execute();
  return token;
}

/** Revokes the tokens that `condition` picks, and closes their sockets. */
export async function revokeDevices(ctx, condition) {
  const revoked = await ctx.db
    .deleteFrom('devices')
    .where(condition)
    .returning('id')
    .execute();
  for (const {id} of revoked) ctx.emit(id, 'revoked');
  return revoked.length;
}
