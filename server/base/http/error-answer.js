import {isUniqueViolation} from '../db/portable.js';
import {ApiError, conflict, tooLarge} from '../core/errors.js';

// No connection, no space, or a database that is shutting down or starting up.
const OUTAGE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOSPC|EDQUOT|SQLITE_(FULL|BUSY|IOERR)|08|53|57P)|Connection terminated|not queryable|timeout exceeded/;

/** What the client is told about `error`. Anything unforeseen is logged. */
export function toApiError(services, error, during) {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return tooLarge('A JSON body may be at most 1 MB.');
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const status = error.statusCode === 400 ? 422 : error.statusCode;
    return new ApiError(status, 'invalid', error.message);
  }
  if (isUniqueViolation(error)) {
    return conflict('exists', 'A record with this id exists already.');
  }
  services.logError(error, during);
  if (OUTAGE.test(error.code ?? error.message)) {
    const message = 'The server cannot reach its storage. Try again shortly.';
    return new ApiError(503, 'unavailable', message);
  }
  return new ApiError(500, 'internal', 'The server failed. Try again.');
}
