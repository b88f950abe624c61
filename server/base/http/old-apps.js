import {PROTOCOL, PROTOCOL_HEADER} from '#domain/protocol.js';
import {ApiError} from '../core/errors.js';

const MESSAGE =
  'This app is too old for its server. Update it. Your unsent edits are kept.';

/** A Fastify hook. Other programs send no such header, and pass. */
export function refuseOldApps({headers}, _reply, done) {
  const isOld = Number(headers[PROTOCOL_HEADER]) < PROTOCOL;
  done(isOld ? new ApiError(426, 'app-too-old', MESSAGE) : undefined);
}
