const IN_DEVELOPMENT = 'http://localhost:8080';

/** The server's origin. Babel writes the setting into the phone bundles. */
export const serverAddress = () =>
  (process.env.REMOTE_REHAB_SERVER ?? IN_DEVELOPMENT).replace(/\/$/, '');
