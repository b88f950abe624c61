import i18next from 'i18next';

/** A failure found on the device, in the shape of the server's errors. */
export const failure = (code, status = 0) => ({
  status,
  code,
  message: i18next.t(`offline:failures.${code}`),
});

const NOT_A_VERDICT = [401, 408, 426, 429];

/** Whether the server has judged the request itself, so that sending it again would change nothing. */
export const isVerdict = ({status}) =>
  status >= 400 && status < 500 && !NOT_A_VERDICT.includes(status);
