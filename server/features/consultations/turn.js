import {createHmac} from 'node:crypto';

const CREDENTIAL_SECONDS = 2 * 60 * 60;

/** Credentials for coturn's `use-auth-secret`. No relay set, no servers. */
export function iceServersFor(turn, consultationId) {
  if (!turn.secret) return [];
  // coturn checks this against real time, even while a stand-in holds its clock.
  const expiry = Math.floor(Date.now() / 1000) + CREDENTIAL_SECONDS;
  const username = `${expiry}:${consultationId}`;
  const credential = createHmac('sha1', turn.secret)
    .update(username)
    .digest('base64');
  return [{urls: turn.urls, username, credential}];
}
