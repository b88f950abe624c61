import {hash, verify} from '@node-rs/argon2';
import once from 'lodash/once.js';
import {newSecret} from '../../base/core/ids.js';
import {revokeDevices} from '../../base/tokens/devices.js';

// Keyboards differ in how they compose accented letters.
const normalised = (password) => password.normalize('NFKC');

export const hashPassword = (password) => hash(normalised(password));

const decoyHash = once(() => hashPassword(newSecret()));

/** Takes as long for an unknown account as for a known one. */
export const isPasswordOf = async (account, password) =>
  verify(account?.passwordHash ?? (await decoyHash()), normalised(password));

/** Sets the password, and signs out every device but the one that asked. */
export async function replacePassword(ctx, accountId, passwordHash) {
  await ctx.db
    .updateTable('accounts')
    .set({passwordHash})
    .where('id', '=', accountId)
    .execute();
  await revokeDevices(ctx, (where) =>
    where('accountId', '=', accountId).and(
      'id',
      '!=',
      ctx.account?.deviceId ?? '',
    ),
  );
  await ctx.announce('signed-out-everywhere', {accountId});
}
