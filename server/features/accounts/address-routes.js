// Confirming and changing the e-mail address and the phone number that an account signs in with.
import * as schemas from '#domain/accounts/schemas.js';
import {conflict} from '../../base/core/errors.js';
import {hashSecret} from '../../base/core/ids.js';
import {dispatch} from '../gateways/dispatch.js';
import {
  admitTextedCode,
  redeemCode,
  sendCode,
  sendsMail,
  throttleCodes,
} from './codes.js';
import {requireOwnPassword} from './passwords.js';
import {phoneOf} from './phone.js';
import {
  EVERYONE,
  findAccount,
  ownAccount,
  presentAccount,
  updateAccount,
} from './store.js';

const KINDS = {
  email: {noun: 'e-mail address', channel: 'mail', of: ({body}) => body.email},
  phone: {noun: 'phone number', channel: 'sms', of: phoneOf},
};

// Bound to the account, so that whoever holds the address can neither sign in nor reset with the code.
const codeAddress = ({account}, value) => hashSecret(`${account.id} ${value}`);

export async function refuseTaken(db, accountId, kind, value) {
  const holder = await findAccount(db, kind, value);
  if (!holder || holder.id === accountId) return;
  const message = `Another account has this ${KINDS[kind].noun}.`;
  throw conflict(`${kind}-taken`, message, {fields: {[kind]: message}});
}

/** An address that was never confirmed may be a stranger's, and hears nothing. */
async function tellFormer(ctx, before, kind) {
  const {noun, channel} = KINDS[kind];
  if (!before[kind] || (kind === 'email' && !before.emailConfirmedAt)) return;
  await dispatch(ctx, {
    channel,
    recipient: before[kind],
    subject: 'Your sign-in has changed',
    body: `Your Remote Rehab account no longer uses this ${noun}. If that was not you, tell whoever runs the server.`,
    minutes: 24 * 60,
  });
}

async function storeAddress(ctx, kind, value, columns) {
  const before = await ownAccount(ctx);
  if (value) await refuseTaken(ctx.db, before.id, kind, value);
  if (value !== before[kind]) await tellFormer(ctx, before, kind);
  const changes = {[kind]: value, ...columns};
  return presentAccount(ctx, await updateAccount(ctx, before, changes));
}

async function admitEmail(ctx) {
  const {email} = ctx.body;
  const account = await ownAccount(ctx);
  if (!account.passwordHash) {
    const message = 'Add a password first: signing in by e-mail needs one.';
    throw conflict('no-password', message);
  }
  if (email !== account.email) await requireOwnPassword(ctx);
  await throttleCodes(ctx, email);
}

async function admitPhone(ctx) {
  await requireOwnPassword(ctx);
  await admitTextedCode(ctx, phoneOf(ctx));
}

async function sendConfirmation(ctx, kind) {
  const {channel, of} = KINDS[kind];
  const recipient = of(ctx);
  await refuseTaken(ctx.db, ctx.account.id, kind, recipient);
  const address = codeAddress(ctx, recipient);
  await sendCode(ctx, {channel, recipient, address, purpose: 'confirmation'});
  return {[kind]: recipient, codeSent: true};
}

/** With no mail there is no reset either, so the address is only a name to sign in with. */
async function askForEmail(ctx) {
  if (sendsMail(ctx.settings)) return sendConfirmation(ctx, 'email');
  const {email} = ctx.body;
  if (email !== (await ownAccount(ctx)).email) {
    await storeAddress(ctx, 'email', email, {emailConfirmedAt: null});
  }
  return {email, codeSent: false};
}

async function confirm(ctx, kind, columns) {
  const value = KINDS[kind].of(ctx);
  const refusal = await redeemCode(ctx, codeAddress(ctx, value), ctx.body.code);
  return refusal ?? storeAddress(ctx, kind, value, columns);
}

async function removePhone(ctx) {
  if ((await ownAccount(ctx)).email) return storeAddress(ctx, 'phone', null);
  const message = 'Add an e-mail address first, or you could not sign in.';
  throw conflict('only-sign-in', message);
}

export const addressRoutes = [
  {
    path: '/me/email',
    summary: 'Mail a code to the present address, or to a new one',
    body: schemas.emailChange,
    prepare: admitEmail,
    handle: askForEmail,
  },
  {
    path: '/me/email/confirmation',
    summary:
      'Confirm the address with its code, and sign in with it from now on',
    body: schemas.emailConfirmation,
    handle: (ctx) => confirm(ctx, 'email', {emailConfirmedAt: ctx.now}),
  },
  {
    path: '/me/phone',
    summary: 'Send a code to a new phone number',
    body: schemas.phoneChange,
    prepare: admitPhone,
    handle: (ctx) => sendConfirmation(ctx, 'phone'),
  },
  {
    path: '/me/phone/confirmation',
    summary:
      'Confirm the number with its code, and sign in with it from now on',
    body: schemas.phoneConfirmation,
    handle: (ctx) => confirm(ctx, 'phone'),
  },
  {
    path: '/me/phone/removal',
    summary: 'Take the phone number off the account',
    body: schemas.withPassword,
    prepare: (ctx) => requireOwnPassword(ctx),
    handle: removePhone,
  },
].map((route) => ({method: 'POST', role: EVERYONE, ...route}));
