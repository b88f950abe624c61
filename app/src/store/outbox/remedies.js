// What the therapist can do about an unsent edit.

// States of a record or account that can pass, after which the same request is accepted.
const PASSING =
  /^(unverified|discharged|not-linked|not-on-paper|quota|consultation-requested|too-many.*)$/;
const FINAL = ['unreadable', 'entered-in-error'];

/** Any other waiting edit may have reached the server already. */
export const canDiscard = ({state, photoUrl, photoField = 'url', body}) =>
  state === 'refused' || (Boolean(photoUrl) && !body?.[photoField]);

/** Any other refusal would be given again. */
export const canRetry = ({error}) =>
  error.status >= 500 || PASSING.test(error.code);

/** A draft that was deleted elsewhere can be kept as a new one, while its patient is there. */
export const canFix = ({error, fix}, hasPatient) =>
  Boolean(fix) &&
  !FINAL.includes(error.code) &&
  (error.status !== 404 || hasPatient);
