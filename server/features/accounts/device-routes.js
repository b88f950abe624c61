import {notFound} from '../../base/core/errors.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {oldestLiveUse} from '../../base/tokens/devices.js';
import {disownDevice, signOutEverywhere} from './known-devices.js';
import {EVERYONE} from './store.js';

const firstSignIn = (select) =>
  select.fn
    .coalesce(
      select
        .selectFrom('knownDevices as known')
        .select('firstSignInAt')
        .whereRef('known.accountId', '=', 'devices.accountId')
        .whereRef('known.keyHash', '=', 'devices.keyHash'),
      'createdAt',
    )
    .as('firstSignInAt');

async function listDevices({db, account, now, query}) {
  const devices = db
    .selectFrom('devices')
    .select(['id', 'name', 'createdAt', 'lastUsedAt', firstSignIn])
    .where('accountId', '=', account.id)
    .where('lastUsedAt', '>', oldestLiveUse(now));
  const {items, next} = await page(devices, query, {
    by: ['id'],
    direction: 'desc',
  });
  const mark = (item) => ({...item, current: item.id === account.deviceId});
  return {items: items.map(mark), next};
}

export const deviceRoutes = [
  {
    method: 'GET',
    path: '/me/devices',
    summary: 'The devices that are signed in',
    query: pageQuery,
    handle: listDevices,
  },
  {
    method: 'DELETE',
    path: '/me/devices/:deviceId',
    summary: 'Sign a device out',
    async handle(ctx) {
      const {account, params} = ctx;
      if (!(await disownDevice(ctx, account.id, params.deviceId)))
        throw notFound();
    },
  },
  {
    method: 'POST',
    path: '/me/sign-out-everywhere',
    summary: 'Sign every other device out, and end the calendar feed',
    handle: (ctx) =>
      signOutEverywhere(ctx, ctx.account.id, {except: ctx.account.deviceId}),
  },
].map((route) => ({...route, role: EVERYONE}));
