// A link lets a browser tab, a player or a calendar open one GET route without the token.
import {addMinutes} from '#domain/calendar.js';
import {selectSignedIn} from './devices.js';
import {hashSecret, newSecret} from '../core/ids.js';
import {ApiError} from '../core/errors.js';

const LINK_MINUTES = 10;
// A player keeps asking for ranges for as long as a lesson is open.
const FILE_LINK_MINUTES = 240;

const minutesFor = (path) =>
  path.startsWith('/api/files/') ? FILE_LINK_MINUTES : LINK_MINUTES;

const parse = (path) => new URL(path, 'http://localhost');

function pathWithoutLink(url) {
  url.searchParams.delete('link');
  return url.pathname + url.search;
}

export async function accountOfLink({db, clock}, requestUrl) {
  const url = parse(requestUrl);
  const secretHash = hashSecret(url.searchParams.get('link'));
  const path = pathWithoutLink(url);
  const account = await selectSignedIn(db)
    .innerJoin('links', 'links.deviceId', 'devices.id')
    .where('secretHash', '=', secretHash)
    .where('path', '=', path)
    .where('links.createdAt', '>', addMinutes(clock.now(), -minutesFor(path)))
    .executeTakeFirst();
  if (account) return account;
  const message = 'This link has expired. Open it again from the app.';
  throw new ApiError(401, 'link-expired', message);
}

export async function createLink({db, account, body, now}) {
  const url = parse(`/api${body.path.replace(/^\/api(?=\/)/, '')}`);
  const path = pathWithoutLink(url);
  const secret = newSecret();
  await db
    .insertInto('links')
    .values({
      secretHash: hashSecret(secret),
      deviceId: account.deviceId,
      path,
      createdAt: now,
    })
    .execute();
  url.searchParams.set('link', secret);
  return {
    url: url.pathname + url.search,
    expiresAt: addMinutes(now, minutesFor(path)),
  };
}

export const forgetOldLinks = (db, now) =>
  db
    .deleteFrom('links')
    .where('createdAt', '<', addMinutes(now, -FILE_LINK_MINUTES))
    .execute();
