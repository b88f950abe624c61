import {hash, verify} from '@node-rs/argon2';
import once from 'lodash/once.js';
import {invalid} from '../../base/core/errors.js';
import {newSecret} from '../../base/core/ids.js';
import {clientAddress} from '../../base/requests/client-address.js';
import {clearTries, throttle} from '../../base/requests/tries.js';
import {findKnownDevice, signOutEverywhere} from './known-devices.js';
import {ownAccount, updateAccount} from './store.js';

const LIMITS = {
  client: {name: 'sign-ins per client', most: 100, minutes: 15},
  pair: {name: 'passwords per client', most: 10, minutes: 15},
  account: {name: 'passwords per account', most: 50, minutes: 60},
  signedIn: {name: 'passwords while signed in', most: 10, minutes: 15},
};

// Keyboards differ in how they compose accented letters.
const normalised = (password) => password.normalize('NFKC');

/** Only tests give a `cost`: no option or variable sets one. */
export const hashPassword = (password, cost) =>
  hash(normalised(password), cost);

const decoyHash = once(() => hashPassword(newSecret()));

/** Takes as long for an unknown account as for a known one. */
export const isPasswordOf = async (account, password) =>
  verify(account?.passwordHash ?? (await decoyHash()), normalised(password));

export const throttleClient = (ctx) =>
  throttle(ctx, LIMITS.client, clientAddress(ctx.request));

const pairOf = (ctx, email) => `${email} ${clientAddress(ctx.request)}`;

/** Checks a sign-in's password. A known device has tries of its own, which no stranger can use up. */
export async function tryPassword(ctx, account) {
  const {email, password} = ctx.body;
  const knownDevice = await findKnownDevice(ctx, account);
  const trier = knownDevice ?? pairOf(ctx, email);
  if (!knownDevice) await throttleClient(ctx);
  await throttle(ctx, LIMITS.pair, trier);
  if (!knownDevice) await throttle(ctx, LIMITS.account, email);
  const isRight = await isPasswordOf(account, password);
  if (isRight) await clearTries(ctx, LIMITS.pair, trier);
  return isRight;
}

/** A token alone must not be enough to take an account over. `field` holds the password. */
export async function requireOwnPassword(ctx, field = 'password') {
  const account = await ownAccount(ctx);
  if (!account.passwordHash) return;
  if (!ctx.body[field]) throw invalid({[field]: 'Enter your password.'});
  await throttle(ctx, LIMITS.signedIn, account.id);
  if (!(await isPasswordOf(account, ctx.body[field]))) {
    throw invalid({[field]: 'This is not your current password.'});
  }
}

/** Sets the password, and signs out every device but the one that asked. */
export async function replacePassword(ctx, account, passwordHash) {
  const {email} = await updateAccount(ctx, account, {passwordHash});
  await signOutEverywhere(ctx, account.id, {except: ctx.account?.deviceId});
  // Those tries were at a password that no longer opens anything.
  await clearTries(ctx, LIMITS.account, email);
  if (ctx.request) await clearTries(ctx, LIMITS.pair, pairOf(ctx, email));
}
