import * as schemas from '#domain/accounts/schemas.js';
import {clearTries, throttle} from '../../base/requests/tries.js';
import {dispatch} from '../gateways/dispatch.js';
import {requireTextable} from '../gateways/mobile-numbers.js';
import {ApiError, conflict, unauthorised} from '../../base/core/errors.js';
import {CODE_MINUTES, issueCode, redeemCode, throttleCodes} from './codes.js';
import {issueToken, revokeDevices} from '../../base/tokens/devices.js';
import {hashPassword, isPasswordOf, replacePassword} from './passwords.js';
import {internationalNumber} from './phone.js';
import {
  createAccount,
  findAccount,
  presentAccount,
  updateAccount,
} from './store.js';

const LIMITS = {
  client: {name: 'sign-ins per client', most: 100, minutes: 15},
  // Counted per client too, so that a stranger cannot lock the owner out so cheaply.
  pair: {name: 'passwords per client', most: 10, minutes: 15},
  account: {name: 'passwords per account', most: 50, minutes: 60},
};

const waysToSignIn = ({standIn, sms, mail}) => ({
  phone: Boolean(standIn || sms),
  passwordReset: Boolean(standIn || mail),
  standIn,
});

function requireWay({settings}, way, message) {
  if (!waysToSignIn(settings)[way]) throw conflict('not-offered', message);
}

const throttleClient = (ctx) => throttle(ctx, LIMITS.client, ctx.request.ip);

async function signInAs(ctx, found) {
  const {role, timeZone, deviceName} = ctx.body;
  if (role && role !== found.role) {
    const message = `This is a ${found.role}'s account, so it cannot sign in here.`;
    throw new ApiError(403, 'wrong-role', message);
  }
  const hasMoved = timeZone && timeZone !== found.timeZone;
  const account = hasMoved
    ? await updateAccount(ctx, found, {timeZone})
    : found;
  return {
    token: await issueToken(ctx, account.id, deviceName),
    account: presentAccount(ctx, account),
  };
}

async function register(ctx) {
  const {email, role, timeZone} = ctx.body;
  if (await findAccount(ctx.db, 'email', email)) {
    const message = 'This e-mail address has an account. Sign in instead.';
    throw conflict('email-taken', message, {fields: {email: message}});
  }
  const login = {email, passwordHash: ctx.prepared, role, timeZone};
  return signInAs(ctx, await createAccount(ctx, login));
}

async function checkPassword(ctx) {
  const {email, password} = ctx.body;
  const pair = `${email} ${ctx.request.ip}`;
  await throttleClient(ctx);
  await throttle(ctx, LIMITS.pair, pair);
  await throttle(ctx, LIMITS.account, email);
  const account = await findAccount(ctx.db, 'email', email);
  if (!(await isPasswordOf(account, password))) {
    throw unauthorised('The e-mail address or the password is wrong.');
  }
  await clearTries(ctx, LIMITS.pair, pair);
  return account;
}

const phoneOf = ({body, settings}) =>
  internationalNumber(body.phone, settings.phoneCountry);

const sendCode = async (ctx, channel, recipient, purpose) =>
  dispatch(ctx, {
    channel,
    recipient,
    subject: `Your ${purpose} code`,
    body: `${await issueCode(ctx, recipient)} is your Remote Rehab ${purpose} code. It lasts ${CODE_MINUTES} minutes. Share it with nobody.`,
    minutes: CODE_MINUTES,
  });

async function verifyPhone(ctx) {
  const {code, role, timeZone} = ctx.body;
  const phone = phoneOf(ctx);
  const refusal = await redeemCode(ctx, phone, code);
  if (refusal) return refusal;
  const account =
    (await findAccount(ctx.db, 'phone', phone)) ??
    (await createAccount(ctx, {phone, role, timeZone}));
  return signInAs(ctx, account);
}

// The answer is the same whether or not the address has an account.
async function mailResetCode(ctx) {
  const {email} = ctx.body;
  if (await findAccount(ctx.db, 'email', email)) {
    await sendCode(ctx, 'mail', email, 'password reset');
  } else {
    await issueCode(ctx, email);
  }
  return {};
}

async function resetPassword(ctx) {
  const {email, code} = ctx.body;
  const refusal = await redeemCode(ctx, email, code);
  if (refusal) return refusal;
  const account = await findAccount(ctx.db, 'email', email);
  if (account) await replacePassword(ctx, account.id, ctx.prepared);
  return {};
}

async function hashNewPassword(ctx) {
  await throttleClient(ctx);
  return hashPassword(ctx.body.password);
}

const guestPost = (path, summary, route) => ({
  method: 'POST',
  role: 'guest',
  path,
  summary,
  ...route,
});

export const signInRoutes = [
  {
    method: 'GET',
    path: '/auth/methods',
    summary: 'The ways of signing in that this server offers',
    role: 'guest',
    handle: ({settings}) => waysToSignIn(settings),
  },
  guestPost('/auth/register', 'Create an account', {
    body: schemas.registration,
    prepare: hashNewPassword,
    handle: register,
  }),
  guestPost('/auth/sign-in', 'Sign in with a password', {
    body: schemas.signIn,
    prepare: checkPassword,
    handle: (ctx) => signInAs(ctx, ctx.prepared),
  }),
  guestPost('/auth/code', 'Send a sign-in code by SMS', {
    body: schemas.codeRequest,
    async prepare(ctx) {
      requireWay(ctx, 'phone', 'This server sends no SMS. Sign in by e-mail.');
      await requireTextable(ctx.settings, phoneOf(ctx));
      return throttleCodes(ctx, phoneOf(ctx));
    },
    async handle(ctx) {
      const phone = phoneOf(ctx);
      await sendCode(ctx, 'sms', phone, 'sign-in');
      return {phone};
    },
  }),
  guestPost('/auth/verify', 'Sign in or register with a code', {
    body: schemas.codeSignIn,
    prepare: throttleClient,
    handle: verifyPhone,
  }),
  guestPost('/auth/reset-code', 'Mail a code for a new password', {
    body: schemas.resetRequest,
    prepare(ctx) {
      const message =
        'This server sends no mail. Ask its operator to reset your password.';
      requireWay(ctx, 'passwordReset', message);
      return throttleCodes(ctx, ctx.body.email);
    },
    handle: mailResetCode,
  }),
  guestPost('/auth/reset', 'Set a new password with a mailed code', {
    body: schemas.passwordReset,
    prepare: hashNewPassword,
    handle: resetPassword,
  }),
  {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this token',
    role: ['therapist', 'patient', 'reviewer'],
    lock: false,
    async handle(ctx) {
      await revokeDevices(ctx, (where) =>
        where('id', '=', ctx.account.deviceId),
      );
      return {};
    },
  },
];
