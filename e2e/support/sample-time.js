/** Server settings that lay the sample out alike on every run: on a Wednesday, at 14:00. */
export const SAMPLE_TIME = {now: '2027-01-06T14:00:00.000Z', env: {TZ: 'UTC'}};
