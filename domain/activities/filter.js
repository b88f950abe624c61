// The server filters the catalogue in SQL; the phone filters what it holds with this.
import {addDays, instantAt} from '../calendar.js';
import {hasWord, searchable, searchWords} from '../search.js';
import {phaseOf} from './timing.js';

const SEARCHED = [
  'title',
  'location',
  'address',
  'description',
  'organiser',
  'objectives',
];

export const searchTextOf = (activity) =>
  searchable(SEARCHED.map((field) => activity[field]).join(' '));

/** What people type for a value that an activity's own text need not name. */
const CATEGORIES = [
  ['field', 'sports', 'sports'],
  ['field', 'post-surgical', 'post-surgical post surgical postsurgical'],
  ['field', 'neuro', 'neurological neurology'],
  ['field', 'paediatric', 'paediatrics pediatrics'],
  ['field', 'postpartum', 'postpartum postnatal'],
  ['online', true, 'online'],
  ['online', false, 'in-person in person'],
].map(([field, value, names]) => ({field, value, names: searchWords(names)}));

/** The fields of practice and the formats whose name starts with a search word. */
export const categoriesNamed = (word) =>
  CATEGORIES.filter(({names}) => names.some((name) => name.startsWith(word)));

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
  function hasWords(activity) {
    const text = `${searchTextOf(activity)} ${searchable(activity.host?.name ?? '')}`;
    const isIn = (category) => activity[category.field] === category.value;
    return words.every(
      (word) => hasWord(text, word) || categoriesNamed(word).some(isIn),
    );
  }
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
