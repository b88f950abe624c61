// A date is 'YYYY-MM-DD' and an instant is ISO 8601 in UTC, so both compare as text.
import moment from 'moment-timezone';

const DAY_MS = 86_400_000;
const MOST_REMEMBERED = 2000;

// A caseload asks about the same few days thousands of times.
function remembering(convert) {
  const remembered = new Map();
  return (value) => {
    let converted = remembered.get(value);
    if (converted === undefined) {
      if (remembered.size > MOST_REMEMBERED) remembered.clear();
      converted = convert(value);
      remembered.set(value, converted);
    }
    return converted;
  };
}

export const dayNumber = remembering((date) => Date.parse(date) / DAY_MS);

export const dateOfDayNumber = remembering((day) =>
  new Date(day * DAY_MS).toISOString().slice(0, 10),
);

export const addDays = (date, days) => dateOfDayNumber(dayNumber(date) + days);

export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

/** Every date from `first` to `last`, both included. */
export const datesFrom = (first, last) =>
  Array.from({length: Math.max(0, daysBetween(first, last) + 1)}, (_, index) =>
    addDays(first, index),
  );

// Moment alone would also take "europe_berlin", which other programs refuse.
export const isTimeZone = (name) =>
  moment.tz.zone(name)?.name.toLowerCase() === name.toLowerCase();

/** The date on the wall in `timeZone` at `instant`. */
export function dateIn(timeZone, instant) {
  const time = new Date(instant).getTime();
  const minutesBehindUtc = moment.tz.zone(timeZone).utcOffset(time);
  return dateOfDayNumber(
    Math.floor((time - minutesBehindUtc * 60_000) / DAY_MS),
  );
}

const instantOnWall = remembering((place) => {
  const [timeZone, wallTime] = place.split(' ');
  return moment.tz(wallTime, 'YYYY-MM-DDTHH:mm', timeZone).toISOString();
});

/** The instant of a wall time. One that a clock change skips moves forward. */
export const instantAt = (timeZone, date, time = '00:00') =>
  instantOnWall(`${timeZone} ${date}T${time}`);

export const addMinutes = (instant, minutes) =>
  new Date(Date.parse(instant) + minutes * 60_000).toISOString();
