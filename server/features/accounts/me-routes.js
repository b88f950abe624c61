import pick from 'lodash/pick.js';
import * as schemas from '#domain/accounts/schemas.js';
import {throttle} from '../../base/requests/tries.js';
import {requireOwnFile} from '../files/store.js';
import {invalid, notFound} from '../../base/core/errors.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {oldestLiveUse, revokeDevices} from '../../base/tokens/devices.js';
import {hashPassword, isPasswordOf, replacePassword} from './passwords.js';
import {findAccount, presentAccount, updateAccount} from './store.js';

const EVERYONE = ['therapist', 'patient', 'reviewer'];
const CHANGE_LIMIT = {name: 'password changes', most: 10, minutes: 15};

const ownAccount = ({db, account}) => findAccount(db, 'id', account.id);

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
  await throttle(ctx, CHANGE_LIMIT, ctx.account.id);
  if (!(await isPasswordOf(await ownAccount(ctx), ctx.body.currentPassword))) {
    throw invalid({currentPassword: 'This is not your current password.'});
  }
  return hashPassword(ctx.body.password);
}

async function listDevices({db, account, now, query}) {
  const devices = db
    .selectFrom('devices')
    .select(['id', 'name', 'createdAt', 'lastUsedAt'])
    .where('accountId', '=', account.id)
    .where('lastUsedAt', '>', oldestLiveUse(now));
  const {items, next} = await page(devices, query, {
    by: ['id'],
    direction: 'desc',
  });
  const mark = (item) => ({...item, current: item.id === account.deviceId});
  return {items: items.map(mark), next};
}

async function signOutDevice(ctx) {
  const revoked = await revokeDevices(ctx, (where) =>
    where.and({id: ctx.params.deviceId, accountId: ctx.account.id}),
  );
  if (!revoked) throw notFound();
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
    summary: 'Change the password, and sign out other devices',
    role: EVERYONE,
    body: schemas.passwordChange,
    prepare: hashReplacement,
    handle: (ctx) => replacePassword(ctx, ctx.account.id, ctx.prepared),
  },
  {
    method: 'GET',
    path: '/me/devices',
    summary: 'The devices that are signed in',
    role: EVERYONE,
    query: pageQuery,
    handle: listDevices,
  },
  {
    method: 'DELETE',
    path: '/me/devices/:deviceId',
    summary: 'Sign a device out',
    role: EVERYONE,
    handle: signOutDevice,
  },
];
