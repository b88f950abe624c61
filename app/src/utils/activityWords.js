import {daysOf} from '#domain/activities/timing.js';
import i18next from '../assets/translations';
import {formatAs, formatDay, formatTime} from './format';

const t = i18next.getFixedT(null, 'activities');

export const dayAndTime = (instant, zone) =>
  `${formatDay(instant, zone)}, ${formatTime(instant, zone)}`;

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

export const placeOf = ({online, location}) =>
  online ? t('online') : location;

export const seatsOf = ({seatsLeft, waiting}) =>
  seatsLeft > 0
    ? t('seats.left', {count: seatsLeft})
    : t('seats.full', {count: waiting});
