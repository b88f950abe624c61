// A device sends the same secret `deviceKey` with each sign-in, and is then known to the account.
import {hashSecret} from '../../base/core/ids.js';
import {revokeDevices} from '../../base/tokens/devices.js';

const MOST_KNOWN = 20;

const keyHashOf = (accountId, deviceKey) =>
  deviceKey ? hashSecret(`${accountId} ${deviceKey}`) : null;

/** The key's hash if the caller's device is known to `account`. */
export async function findKnownDevice({db, body}, account) {
  const keyHash = account && keyHashOf(account.id, body.deviceKey);
  if (!keyHash) return undefined;
  const known = await db
    .selectFrom('knownDevices')
    .select('keyHash')
    .where((where) => where.and({accountId: account.id, keyHash}))
    .executeTakeFirst();
  return known?.keyHash;
}

/** Returns the key's hash, or null for a caller that sent none. */
export async function rememberDevice(ctx, accountId) {
  const {db, body, now} = ctx;
  const keyHash = keyHashOf(accountId, body.deviceKey);
  if (!keyHash) return null;
  // A device that signed out while offline could not revoke its token.
  await revokeDevices(ctx, (where) => where.and({accountId, keyHash}));
  const others = db
    .selectFrom('knownDevices')
    .select('keyHash')
    .where('accountId', '=', accountId)
    .where('keyHash', '!=', keyHash)
    .orderBy('lastSignInAt', 'desc')
    .limit(MOST_KNOWN - 1);
  await db
    .deleteFrom('knownDevices')
    .where('accountId', '=', accountId)
    .where('keyHash', '!=', keyHash)
    .where('keyHash', 'not in', others)
    .execute();
  await db
    .insertInto('knownDevices')
    .values({accountId, keyHash, firstSignInAt: now, lastSignInAt: now})
    .onConflict((clash) =>
      clash.columns(['accountId', 'keyHash']).doUpdateSet({lastSignInAt: now}),
    )
    .execute();
  return keyHash;
}

const keyOfDevice = (db, id) =>
  db
    .selectFrom('devices')
    .select('keyHash')
    .where('id', '=', id)
    .where('keyHash', 'is not', null);

/** Signs out a device that may be lost, so it is no longer known either. Says whether there was one. */
export async function disownDevice(ctx, accountId, id) {
  await ctx.db
    .deleteFrom('knownDevices')
    .where('accountId', '=', accountId)
    .where('keyHash', 'in', keyOfDevice(ctx.db, id))
    .execute();
  return revokeDevices(ctx, (where) => where.and({id, accountId}));
}

/** Ends every way in that needs no password, except the token of the device `except`. */
export async function signOutEverywhere(ctx, accountId, {except = ''} = {}) {
  await ctx.lock(accountId);
  await ctx.db
    .deleteFrom('knownDevices')
    .where('accountId', '=', accountId)
    .where('keyHash', 'not in', keyOfDevice(ctx.db, except))
    .execute();
  await revokeDevices(ctx, (where) =>
    where('accountId', '=', accountId).and('id', '!=', except),
  );
  await ctx.announce('signed-out-everywhere', {accountId});
}
