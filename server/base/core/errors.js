import isEmpty from 'lodash/isEmpty.js';

/** A refusal with a sentence for the user. `details` join the answer's `error`. */
export class ApiError extends Error {
  constructor(status, code, message, details) {
    super(message);
    Object.assign(this, {status, code, details});
  }

  toJSON() {
    return {code: this.code, message: this.message, ...this.details};
  }
}

export const unauthorised = (message = 'Sign in to continue.', details) =>
  new ApiError(401, 'unauthorised', message, details);

export const forbidden = (message = 'This account may not do that.') =>
  new ApiError(403, 'forbidden', message);

export const unverified = () =>
  new ApiError(
    403,
    'unverified',
    'This becomes available once your credentials are verified.',
  );

export const notFound = (message = 'There is no such record.') =>
  new ApiError(404, 'not-found', message);

export const conflict = (code, message, details) =>
  new ApiError(409, code, message, details);

export const tooLarge = (message) => new ApiError(413, 'too-large', message);

export function invalid(fields, message) {
  const [[path, sentence], ...others] = Object.entries(fields);
  const first = path ? `${path}: ${sentence}` : sentence;
  const summary = others.length
    ? `${first} (and ${others.length} more)`
    : first;
  return new ApiError(422, 'invalid', message ?? summary, {fields});
}

/** Throws a 422 if `fields` names any. */
export function refuseFields(fields) {
  if (!isEmpty(fields)) throw invalid(fields);
}

export function tooManyTries(now, resetsAt) {
  const retryAfter = Math.ceil((Date.parse(resetsAt) - Date.parse(now)) / 1000);
  const minutes = Math.ceil(retryAfter / 60);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  const message = `Too many tries. Try again in ${wait}.`;
  return new ApiError(429, 'too-many-tries', message, {retryAfter});
}
