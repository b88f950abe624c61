/** The server's origin. Babel writes the setting into the phone bundles. */
export const serverAddress = () =>
  process.env.REMOTE_REHAB_SERVER ?? 'http://localhost:8080';
