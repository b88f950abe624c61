import {isLockTimeout, isUniqueViolation} from '../db/portable.js';
import {ApiError, conflict} from '../core/errors.js';

// No connection, folder or space, a time limit, or a database that is stopping or starting.
const OUTAGE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOENT|ENOSPC|EDQUOT|SQLITE_(FULL|BUSY|IOERR)|08|25P03|53|57)|Connection terminated|not queryable|timeout/;

/** What the client is told about `error`. Anything unforeseen is logged. */
export function toApiError(services, error, during) {
  if (error instanceof ApiError) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const status = error.statusCode === 400 ? 422 : error.statusCode;
    return new ApiError(status, 'invalid', error.message);
  }
  if (isUniqueViolation(error)) {
    return conflict('exists', 'A record with this id exists already.');
  }
  services.logError(error, during);
  if (isLockTimeout(error)) {
    const message = 'These records are busy. Try again shortly.';
    return new ApiError(503, 'unavailable', message);
  }
  if (OUTAGE.test(error.code ?? error.message)) {
    const message = 'The server cannot reach its storage. Try again shortly.';
    return new ApiError(503, 'unavailable', message);
  }
  return new ApiError(500, 'internal', 'The server failed. Try again.');
}
