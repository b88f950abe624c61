// The server filters the catalogue in SQL; the phone filters what it holds with this.
import {addDays, instantAt} from '../calendar.js';
import {fold, hasEveryWord, searchWords} from '../search.js';
import {phaseOf} from './timing.js';

export const searchTextOf = ({title, location, address, description}) =>
  fold([title, location, address, description].join(' '));

/** A range of the therapist's dates, both included, as instants. */
export const spanOfDates = ({from, to}, timeZone) => ({
  endsAfter: from ? instantAt(timeZone, from) : null,
  startsBefore: to ? instantAt(timeZone, addDays(to, 1)) : null,
});

/** Makes a test of one activity against the whole filter. */
export function matcherFor(filter, {timeZone, now}) {
  const {field, hostId, online, seatsFree} = filter;
  const words = searchWords(filter.q ?? '');
  const {endsAfter, startsBefore} = spanOfDates(filter, timeZone);
  const hasWords = (activity) =>
    hasEveryWord(
      `${searchTextOf(activity)} ${fold(activity.host?.name ?? '')}`,
      words,
    );
  const hasFreeSeat = (activity) =>
    activity.seatsLeft > 0 && phaseOf(activity, now) === 'open';

  return (activity) =>
    (!field || activity.field === field) &&
    (!hostId || activity.host?.id === hostId) &&
    (online == null || activity.online === online) &&
    (!seatsFree || hasFreeSeat(activity)) &&
    (!endsAfter || activity.endsAt > endsAfter) &&
    (!startsBefore || activity.startsAt < startsBefore) &&
    (words.length === 0 || hasWords(activity));
}
