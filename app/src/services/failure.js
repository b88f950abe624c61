import i18next from 'i18next';

/** A failure found on the device, in the shape of the server's errors. */
export const failure = (code, status = 0) => ({
  status,
  code,
  message: i18next.t(`offline:failures.${code}`),
});
