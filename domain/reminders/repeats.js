// A repeat is {days, time, until}, read on the wall of the patient's zone.
import moment from 'moment-timezone';
import {addDays, dateIn, datesFrom, instantAt, weekdayOf} from '../calendar.js';

// Any weekday comes round within eight dates, even when today's time has passed.
const A_WEEK = 7;

const occurrences = ({days, time, until}, timeZone, first, last) =>
  datesFrom(first, last < until ? last : until)
    .filter((date) => days.includes(weekdayOf(date)))
    .map((date) => ({date, at: instantAt(timeZone, date, time)}));

/** The first `{date, at}` after `now`, or null when the repeat has run out. */
export function nextOccurrence(repeat, timeZone, now) {
  const today = dateIn(timeZone, now);
  return (
    occurrences(repeat, timeZone, today, addDays(today, A_WEEK)).find(
      ({at}) => at > now,
    ) ?? null
  );
}

/** The latest occurrence up to `now`. After downtime it stands for all missed. */
export function latestOccurrence(repeat, timeZone, now) {
  const today = dateIn(timeZone, now);
  const last = today < repeat.until ? today : repeat.until;
  return (
    occurrences(repeat, timeZone, addDays(last, -A_WEEK), last)
      .filter(({at}) => at <= now)
      .pop() ?? null
  );
}

/** The pending occurrence keeps its date, so travel neither skips nor doubles it. */
export const dueAfterTravel = ({repeat, dueAt}, fromZone, toZone) =>
  repeat
    ? instantAt(toZone, dateIn(fromZone, dueAt), repeat.time)
    : moment.tz(dueAt, fromZone).tz(toZone, true).toISOString();
