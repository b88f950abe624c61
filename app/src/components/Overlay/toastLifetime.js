const BRIEF_MS = 3500;
const LONG_MS = 8000;

export const toastLifetime = ({tone, action}) =>
  tone === 'danger' || action ? LONG_MS : BRIEF_MS;
