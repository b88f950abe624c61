import {addMinutes, dateIn, instantAt} from '../calendar.js';
import {fold} from '../search.js';
import {NO_FOLLOW_UPS} from './blank-state.js';

export const RINGS_MINUTES_BEFORE = 15;
const CLASHES_WITHIN_MINUTES = 30;

export function dueStateOf(nextDate, today) {
  if (!nextDate) return 'none';
  if (nextDate === today) return 'today';
  return nextDate < today ? 'overdue' : 'upcoming';
}

/** When the therapist is reminded: on the day at their time, or after a snooze. */
export function remindAt({nextDate, snoozedUntil}, {timeZone, reminderTime}) {
  if (!nextDate) return null;
  const onTheDay = instantAt(timeZone, nextDate, reminderTime);
  return snoozedUntil > onTheDay ? snoozedUntil : onTheDay;
}

/** A booking with a time also rings just before it. */
export const ringsAt = ({nextDate, time}, {timeZone}) =>
  time
    ? addMinutes(instantAt(timeZone, nextDate, time), -RINGS_MINUTES_BEFORE)
    : null;

/** The states whose reminder has come and has not been dealt with. */
export function ringing(states, account, now) {
  const today = dateIn(account.timeZone, now);
  const hasCome = remindAt({nextDate: today}, account) <= now;
  return states.filter((state) => {
    const {nextDate, time, snoozedUntil} = state;
    if (!nextDate || nextDate > today || snoozedUntil > now) return false;
    return (
      nextDate < today || hasCome || (time && ringsAt(state, account) <= now)
    );
  });
}

/** The time that a timed booking is taken to fill. */
export function slotOf({nextDate, time}, {timeZone}) {
  const startsAt = instantAt(timeZone, nextDate, time);
  return {startsAt, endsAt: addMinutes(startsAt, CLASHES_WITHIN_MINUTES)};
}

const minutesOf = (time) => time.slice(0, 2) * 60 + Number(time.slice(3));

/** The other patients' bookings that start within half an hour of this one. */
export const clashesWith = ({id, nextDate, time}, states) =>
  time
    ? states.filter(
        (other) =>
          other.nextDate === nextDate &&
          other.time &&
          other.id !== id &&
          Math.abs(minutesOf(other.time) - minutesOf(time)) <
            CLASHES_WITHIN_MINUTES,
      )
    : [];

/** `{id, patient, state}` rows for each due state, in no order. The discharged stay only for a check-in. */
export function dueGroups(patients, states, today) {
  const stateOf = new Map();
  states.forEach((state) => stateOf.set(state.id, state));
  const groups = {overdue: [], today: [], upcoming: [], none: []};
  patients.forEach((patient) => {
    const state = stateOf.get(patient.id) ?? NO_FOLLOW_UPS;
    if (patient.dischargedAt && !state.nextDate) return;
    const row = {id: patient.id, patient, state};
    groups[dueStateOf(state.nextDate, today)].push(row);
  });
  return groups;
}

/** Where a row's follow-up takes place: the booking's site, or else the patient's. */
export const siteOf = ({patient, state}) => state.site ?? patient.site;

/** Sorts by day, and within a day the timed ones first. */
export const agendaPosition = ({nextDate, time}) =>
  nextDate && `${nextDate} ${time ?? 'untimed'}`;

// With nothing booked, the longest without contact comes first.
const positionOf = ({patient, state}) =>
  `${agendaPosition(state) ?? state.lastContact?.date ?? ''} ${fold(patient.name)}`;

export const earliestFirst = (rows) =>
  rows
    .map((row) => [positionOf(row), row])
    .sort(([a], [b]) => (a > b) - (a < b))
    .map(([, row]) => row);
