import * as schemas from '#domain/accounts/schemas.js';
import {ApiError, conflict, unauthorised} from '../../base/core/errors.js';
import {parseOrRefuse} from '../../base/core/input.js';
import {issueToken, revokeDevices} from '../../base/tokens/devices.js';
import {
  admitTextedCode,
  dropCode,
  sendCode,
  sendsMail,
  sendsSms,
  tryCode,
} from './codes.js';
import {findKnownDevice, rememberDevice} from './known-devices.js';
import {
  hashPassword,
  isPasswordOf,
  throttleClient,
  tryPassword,
} from './passwords.js';
import {phoneOf} from './phone.js';
import {
  createAccount,
  EVERYONE,
  findAccount,
  presentAccount,
  updateAccount,
} from './store.js';

const wrongLogin = () =>
  unauthorised('The e-mail address or the password is wrong.');

async function signInAs(ctx, found) {
  const {role, timeZone, deviceName: name} = ctx.body;
  if (role && role !== found.role) {
    const message = `This is a ${found.role}'s account, so it cannot sign in here.`;
    throw new ApiError(403, 'wrong-role', message);
  }
  if (found.suspendedAt) {
    const message = 'This account is suspended. Ask whoever runs this server.';
    throw new ApiError(403, 'suspended', message);
  }
  const hasMoved = timeZone && timeZone !== found.timeZone;
  const account = hasMoved
    ? await updateAccount(ctx, found, {timeZone})
    : found;
  const keyHash = await rememberDevice(ctx, account.id);
  return {
    token: await issueToken(ctx, account.id, {name, keyHash}),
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
  const account = await findAccount(ctx.db, 'email', ctx.body.email);
  if (!(await tryPassword(ctx, account))) throw wrongLogin();
  return account;
}

/** The account as it stands once no change to its sign-in is under way. */
async function settledAccount(ctx, column, value) {
  const found = await findAccount(ctx.db, column, value);
  if (!found) return undefined;
  await ctx.lock(found.id);
  return findAccount(ctx.db, column, value);
}

async function signInByPassword(ctx) {
  const account = await settledAccount(ctx, 'email', ctx.body.email);
  if (account?.passwordHash !== ctx.prepared.passwordHash) throw wrongLogin();
  return signInAs(ctx, account);
}

/** The hash that the body's password matches or, for a new account, will have. */
async function hashGivenPassword(ctx) {
  await throttleClient(ctx);
  const {password} = ctx.body;
  if (!password) return null;
  const account = await findAccount(ctx.db, 'phone', phoneOf(ctx));
  if (!account) return hashPassword(password);
  return (await isPasswordOf(account, password)) ? account.passwordHash : null;
}

/** A number can pass to someone else, so on a new device its code is not enough. */
async function passwordRefusal(ctx, account) {
  const {passwordHash} = account;
  if (!passwordHash || passwordHash === ctx.prepared) return null;
  const refusal = (code, sentence) =>
    new ApiError(401, code, sentence, {fields: {password: sentence}});
  if (ctx.body.password) {
    return refusal('unauthorised', 'The password is wrong.');
  }
  if (await findKnownDevice(ctx, account)) return null;
  return refusal('password-needed', 'Enter your password too.');
}

function registerByPhone(ctx, phone) {
  const {password, role, timeZone} = ctx.body;
  if (password) parseOrRefuse(schemas.passwordChange, {password});
  const login = {phone, passwordHash: ctx.prepared, role, timeZone};
  return createAccount(ctx, login);
}

// Only the holder of the code learns of a password, and each guess costs one of its tries.
async function signInByCode(ctx) {
  const phone = phoneOf(ctx);
  const account = await settledAccount(ctx, 'phone', phone);
  const refusal =
    (await tryCode(ctx, phone, ctx.body.code)) ??
    (account && (await passwordRefusal(ctx, account)));
  if (refusal) return refusal;
  await dropCode(ctx, phone);
  return signInAs(ctx, account ?? (await registerByPhone(ctx, phone)));
}

export async function hashNewPassword(ctx) {
  await throttleClient(ctx);
  return hashPassword(ctx.body.password, ctx.settings.hashingCost);
}

export const guestPost = (path, summary, route) => ({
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
    handle: ({settings}) => ({
      phone: sendsSms(settings),
      passwordReset: sendsMail(settings),
      standIn: settings.standIn,
    }),
  },
  guestPost('/auth/register', 'Create an account', {
    body: schemas.registration,
    prepare: hashNewPassword,
    handle: register,
  }),
  guestPost('/auth/sign-in', 'Sign in with a password', {
    body: schemas.signIn,
    prepare: checkPassword,
    handle: signInByPassword,
  }),
  guestPost('/auth/code', 'Send a sign-in code by SMS', {
    body: schemas.codeRequest,
    prepare: (ctx) => admitTextedCode(ctx, phoneOf(ctx)),
    async handle(ctx) {
      const phone = phoneOf(ctx);
      await sendCode(ctx, {
        channel: 'sms',
        recipient: phone,
        purpose: 'sign-in',
      });
      return {phone};
    },
  }),
  guestPost('/auth/verify', 'Sign in or register with a code', {
    body: schemas.codeSignIn,
    prepare: hashGivenPassword,
    handle: signInByCode,
  }),
  {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this token',
    role: EVERYONE,
    lock: false,
    async handle(ctx) {
      await revokeDevices(ctx, (where) =>
        where('id', '=', ctx.account.deviceId),
      );
      return {};
    },
  },
];
