import memoize from 'lodash/memoize';
import moment from 'moment-timezone';
import {nowMs} from './clock';

/** Instants are shown in this zone unless a formatter is given another. */
export const setDisplayZone = (timeZone) => moment.tz.setDefault(timeZone);

const isCalendarValue = (value) =>
  typeof value === 'string' && value.length <= 'YYYY-MM-DD'.length;

function wallClock(value, timeZone) {
  // Date reads ISO 8601 several times faster than moment does.
  const time = new Date(value);
  return timeZone ? moment.tz(time, timeZone) : moment(time);
}

// Rows and grids name the same few days again and again.
const wordsOfDate = memoize(
  (pattern, date) => moment.utc(new Date(date)).format(pattern),
  (pattern, date) => `${date} ${pattern}`,
);

/** Formats a date, which no zone shifts, or an instant, with a moment pattern. */
export const formatAs = (pattern, value, timeZone) =>
  isCalendarValue(value)
    ? wordsOfDate(pattern, value)
    : wallClock(value, timeZone).format(pattern);

const formatter = (pattern) => (value, timeZone) =>
  formatAs(pattern, value, timeZone);

export const formatDate = formatter('D MMM YYYY');
export const formatShortDate = formatter('D MMM');
export const formatDay = formatter('ddd D MMM');
export const formatLongDay = formatter('dddd D MMMM YYYY');
export const formatMonth = formatter('MMMM YYYY');
export const formatTime = formatter('HH:mm');
export const formatDateTime = formatter('D MMM YYYY, HH:mm');

/** The time alone for an instant of today, else with its day. */
export const formatRecent = (instant, now = nowMs()) =>
  formatAs(
    moment(instant).isSame(now, 'day') ? 'HH:mm' : 'D MMM, HH:mm',
    instant,
  );

/** 1 is Monday. */
export const weekdayName = (day) => moment.weekdays(day % 7);
export const shortWeekdayName = (day) => moment.weekdaysShort(day % 7);

/** 200 gives 3:20, and 3800 gives 1:03:20. */
export const formatDuration = (seconds) =>
  moment.utc(seconds * 1000).format(seconds >= 3600 ? 'H:mm:ss' : 'm:ss');
