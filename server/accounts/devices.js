import keyBy from 'lodash/keyBy.js';
import {addMinutes} from '#domain/calendar.js';
import {hashSecret, newId, newSecret} from '../core/ids.js';
import {together} from '../db/together.js';
import {unauthorised} from '../http/errors.js';

const TOKEN_MINUTES = 30 * 24 * 60;
// Noting each use would make every read a write.
const NOTE_USE_AFTER_MS = 60_000;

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
    ]);

const accountOfToken = together(
  async (db, hashes) => {
    const accounts = await selectSignedIn(db)
      .leftJoin('patients', 'patients.linkedAppUserId', 'accounts.id')
      .select(['tokenHash', 'patients.therapistId'])
      .where('tokenHash', 'in', hashes)
      .execute();
    const byHash = keyBy(accounts, 'tokenHash');
    return hashes.map((hash) => byHash[hash]);
  },
  // Long enough for the other requests that have arrived to ask too.
  {wait: setImmediate},
);

const noteUse = together(async (db, uses) => {
  await db
    .updateTable('devices')
    .set({lastUsedAt: uses.at(-1).now})
    .where(
      'id',
      'in',
      uses.map(({deviceId}) => deviceId),
    )
    .execute();
});

export async function authenticate({db, clock}, token) {
  if (!token) throw unauthorised();
  const now = clock.now();
  const account = await accountOfToken(db, hashSecret(token));
  const idleMs = account && Date.parse(now) - Date.parse(account.lastUsedAt);
  if (!account || idleMs >= TOKEN_MINUTES * 60_000) throw unauthorised();
  if (Math.abs(idleMs) >= NOTE_USE_AFTER_MS) {
    await noteUse(db, {deviceId: account.deviceId, now});
  }
  return account;
}

export async function issueToken({db, now}, accountId, name = null) {
  const token = newSecret();
  await db
    .insertInto('devices')
    .values({
      id: newId(),
      accountId,
      tokenHash: hashSecret(token),
      name,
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
