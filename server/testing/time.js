// For a test that needs a today. Pass NOON as its server's `now`, which the app then follows.
export const TODAY = '2027-03-10';
export const NOON = `${TODAY}T12:00:00.000Z`;
