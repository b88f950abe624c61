// An address may have been mistyped, so holding it opens no record until its account has confirmed it.
import * as schemas from '#domain/accounts/schemas.js';
import {conflict} from '../../base/core/errors.js';
import {
  issueCode,
  redeemCode,
  sendCode,
  sendsMail,
  throttleCodes,
  wrongCode,
} from './codes.js';
import {rememberDevice} from './known-devices.js';
import {replacePassword} from './passwords.js';
import {guestPost, hashNewPassword} from './sign-in-routes.js';
import {findAccount, updateAccount} from './store.js';

// A patient's account holds nothing but its link, so it can be handed over without that.
async function findResettable({db, body}) {
  const account = await findAccount(db, 'email', body.email);
  if (!account || account.suspendedAt) return null;
  const canBeHandedOver = account.role === 'patient' && !account.phone;
  return account.emailConfirmedAt || canBeHandedOver ? account : null;
}

// The answers are the same whether or not the address can reset anything.
async function mailResetCode(ctx) {
  const {email: recipient} = ctx.body;
  await ((await findResettable(ctx))
    ? sendCode(ctx, {channel: 'mail', recipient, purpose: 'password reset'})
    : issueCode(ctx, recipient));
  return {};
}

async function resetPassword(ctx) {
  const refusal = await redeemCode(ctx, ctx.body.email, ctx.body.code);
  if (refusal) return refusal;
  const account = await findResettable(ctx);
  if (!account) return wrongCode();
  await replacePassword(ctx, account, ctx.prepared);
  await rememberDevice(ctx, account.id);
  if (account.emailConfirmedAt) return {};
  await updateAccount(ctx, account, {emailConfirmedAt: ctx.now});
  await ctx.announce('account-handed-over', {accountId: account.id});
  return {needsInvite: true};
}

export const resetRoutes = [
  guestPost('/auth/reset-code', 'Mail a code for a new password', {
    body: schemas.resetRequest,
    prepare(ctx) {
      if (sendsMail(ctx.settings)) return throttleCodes(ctx, ctx.body.email);
      throw conflict(
        'not-offered',
        'This server sends no mail. Ask its operator to reset your password.',
      );
    },
    handle: mailResetCode,
  }),
  guestPost('/auth/reset', 'Set a new password with a mailed code', {
    body: schemas.passwordReset,
    prepare: hashNewPassword,
    handle: resetPassword,
  }),
];
