import {platformOf} from '#domain/activities/moves.js';
import {daysOf, phaseOf} from '#domain/activities/timing.js';
import {addDays, dateIn} from '#domain/calendar.js';
import {formatAs, formatDay, formatTime} from './format';
import {translatorFor} from './translator';

const t = translatorFor('activities');

// No-break spaces keep a day on one line when a long span wraps.
export const dayAndTime = (instant, zone) =>
  formatAs('ddd\u00a0D\u00a0MMM, HH:mm', instant, zone);

/** "09:00–12:00", or for several days "Wed 17 Feb, 09:00 – Fri 19 Feb, 16:00". */
export function timesOf(activity, zone) {
  const {startsAt, endsAt} = activity;
  return daysOf(activity, zone).count > 1
    ? `${dayAndTime(startsAt, zone)} – ${dayAndTime(endsAt, zone)}`
    : `${formatTime(startsAt, zone)}–${formatTime(endsAt, zone)}`;
}

/** The same, always with the day. */
export const spanOf = (activity, zone) =>
  daysOf(activity, zone).count > 1
    ? timesOf(activity, zone)
    : `${formatDay(activity.startsAt, zone)}, ${timesOf(activity, zone)}`;

/** The times, led by "Now", "Today" or "Tomorrow" where one of them holds. */
export function timesFromNow(activity, zone, now) {
  const times = timesOf(activity, zone);
  const phase = phaseOf(activity, now);
  const {first, count} = daysOf(activity, zone);
  const today = dateIn(zone, now);
  if (count > 1 || phase === 'ended' || phase === 'cancelled') return times;
  if (phase === 'running') return t('time.running', {times});
  if (first === today) return t('time.today', {times});
  return first === addDays(today, 1) ? t('time.tomorrow', {times}) : times;
}

const zoneName = (zone) =>
  zone.startsWith('Etc/') ? zone : zone.split('/').pop().replace(/_/g, ' ');

/** The span on the venue's clock, or null if that clock agrees with `zone`. */
export function venueSpanOf(activity, zone) {
  const {startsAt, endsAt, timeZone} = activity;
  const agrees = [startsAt, endsAt].every(
    (instant) =>
      formatAs('Z', instant, zone) === formatAs('Z', instant, timeZone),
  );
  if (agrees) return null;
  const isSameDay = formatDay(startsAt, zone) === formatDay(startsAt, timeZone);
  return t('time.atVenue', {
    span: (isSameDay ? timesOf : spanOf)(activity, timeZone),
    zone: zoneName(timeZone),
  });
}

export const placeOf = (activity) =>
  activity.online
    ? [t('online'), platformOf(activity)].filter(Boolean).join(' · ')
    : activity.location;

export const seatsOf = ({seatsLeft, waiting}) =>
  seatsLeft > 0
    ? t('seats.left', {count: seatsLeft})
    : t('seats.full', {count: waiting});
