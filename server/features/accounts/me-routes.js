import pick from 'lodash/pick.js';
import * as schemas from '#domain/accounts/schemas.js';
import {requireOwnFile} from '../files/store.js';
import {
  hashPassword,
  replacePassword,
  requireOwnPassword,
} from './passwords.js';
import {EVERYONE, ownAccount, presentAccount, updateAccount} from './store.js';

export const presentMe = async (ctx) =>
  presentAccount(ctx, await ownAccount(ctx));

async function changePreferences(ctx) {
  const {account, body} = ctx;
  const changes =
    account.role === 'therapist' ? {...body} : pick(body, 'timeZone');
  if (changes.notifications) {
    const {notifications} = await ownAccount(ctx);
    changes.notifications = {...notifications, ...changes.notifications};
  }
  return presentAccount(ctx, await updateAccount(ctx, account, changes));
}

async function submitCredentials(ctx) {
  const {body} = ctx;
  await requireOwnFile(ctx, body.licencePhotoUrl, 'licencePhotoUrl');
  const before = await ownAccount(ctx);
  const staysVerified =
    before.status === 'verified' && !schemas.needsNewReview(before, body);
  const status = staysVerified ? 'verified' : 'pending';
  const changes = {...body, status, rejectReason: null};
  return presentAccount(ctx, await updateAccount(ctx, before, changes));
}

async function hashReplacement(ctx) {
  await requireOwnPassword(ctx, 'currentPassword');
  return hashPassword(ctx.body.password);
}

export const meRoutes = [
  {
    method: 'GET',
    path: '/me',
    summary: 'The account',
    role: EVERYONE,
    handle: presentMe,
  },
  {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the zone, reminder time, fee or notifications',
    role: EVERYONE,
    body: schemas.preferences,
    handle: changePreferences,
  },
  {
    method: 'PUT',
    path: '/me/credentials',
    summary: 'Submit credentials for review',
    role: 'therapist',
    body: schemas.credentials,
    handle: submitCredentials,
  },
  {
    method: 'PUT',
    path: '/me/password',
    summary: 'Add or change the password, and sign out other devices',
    role: EVERYONE,
    body: schemas.passwordChange,
    prepare: hashReplacement,
    handle: (ctx) => replacePassword(ctx, ctx.account, ctx.prepared),
  },
];
