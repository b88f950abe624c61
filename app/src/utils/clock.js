// The time by the server's clock. A phone's own can be days out.
let readClock = () => Date.now();

/** The signed-in account's clock, which gives milliseconds. */
export function followClock(read) {
  readClock = read;
}

export const nowMs = () => readClock();

export const nowInstant = () => new Date(readClock()).toISOString();

/** What the device's clock will show at `instant`, for alarms that it sets off. */
export const onDeviceClock = (instant) =>
  new Date(instant).getTime() - (readClock() - Date.now());

/** The server's time when the device's clock showed `time`, for stamps that libraries make. */
export const fromDeviceClock = (time) => time + (readClock() - Date.now());
