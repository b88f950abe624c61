// A page cannot open the browser's settings.
export const openSettings = null;

/** The browser itself asks at the moment of capture, unless it was refused before. */
export const askPermission = async (name) =>
  (await navigator.permissions.query({name})).state !== 'denied';
