import {Readable} from 'node:stream';
import {issueToken} from '../base/tokens/devices.js';

import {apiClient} from './api-client.js';

const OPERATOR_ID = 'operator';

function streamed(form) {
  const {body, headers} = new Response(form);
  return {
    payload: Readable.fromWeb(body),
    type: {'content-type': headers.get('content-type')},
  };
}

/** A client that goes through the routes of `app` without a network. */
export const inProcessClient = (app, token) =>
  apiClient('', token, async (url, {method, headers, body}) => {
    const {payload, type} =
      body instanceof FormData ? streamed(body) : {payload: body};
    const request = {method, url, payload, headers: {...headers, ...type}};
    const answer = await app.inject(request);
    return new Response(answer.statusCode === 204 ? null : answer.rawPayload, {
      status: answer.statusCode,
      headers: answer.headers,
    });
  });

/** A token of the reviewer that commands act as. It has no way to sign in. */
export async function operatorToken({db, clock}) {
  const now = clock.now();
  await db
    .insertInto('accounts')
    .values({
      id: OPERATOR_ID,
      role: 'reviewer',
      timeZone: 'UTC',
      createdAt: now,
    })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return issueToken({db, now}, OPERATOR_ID);
}
