// A learning record: what organisers marked as attended, and the therapist's own entries.
import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import {asHours, asMinutes} from '../activities/hours.js';

export const yearOf = (date) => Number(date.slice(0, 4));

export const wholeYear = (year) => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
});

export const providerOf = ({organiser, host}) =>
  organiser || host?.name || 'Remote Rehab';

// Its date is the venue's, as on the certificate, so travel moves no hours between years.
const attendance = (activity, reflection = '') => ({
  id: activity.id,
  source: 'attendance',
  date: activity.date,
  title: activity.title,
  provider: providerOf(activity),
  type: 'activity',
  accreditationNo: activity.accreditationNo,
  hours: activity.hours,
  // A copy that a phone stored in 0.2.0 has only the hours.
  minutes: activity.minutes ?? asMinutes(activity.hours),
  reflection,
  photos: [],
});

const ownEntry = (entry) => ({
  ...entry,
  source: 'own',
  minutes: asMinutes(entry.hours),
});

/** Everything in the record, latest first. A reflection has its activity's id. */
export function recordOf({activities, reflections, entries}) {
  const written = new Map(reflections.map((one) => [one.id, one.reflection]));
  const attended = activities
    .filter((activity) => activity.attended)
    .map((activity) => attendance(activity, written.get(activity.id)));
  return orderBy(
    [...attended, ...entries.map(ownEntry)],
    ['date', 'id'],
    ['desc', 'desc'],
  );
}

export const within = (items, {from, to}) =>
  items.filter(({date}) => from <= date && date <= to);

export function totalsOf(items) {
  const hoursOf = (some) => asHours(sumBy(some, 'minutes'));
  const from = (source) => items.filter((item) => item.source === source);
  return {
    hours: hoursOf(items),
    attendedHours: hoursOf(from('attendance')),
    ownHours: hoursOf(from('own')),
  };
}

/** A target holds until a later year sets another. */
export const targetIn = (year, targets) =>
  maxBy(
    targets.filter((target) => target.year <= year),
    'year',
  )?.hours ?? null;

/** The percentage rounds down, so that 100 means reached. */
export const progressToward = (target, hours) => ({
  percent: Math.min(100, Math.floor((hours * 100) / target)),
  hoursLeft: Math.max(0, Math.round((target - hours) * 100) / 100),
});
