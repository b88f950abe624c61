import {dateIn, instantAt} from '../calendar.js';
import {NO_FOLLOW_UPS} from './blank-state.js';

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

/** The states whose reminder has come and has not been dealt with. */
export function ringing(states, account, now) {
  const today = dateIn(account.timeZone, now);
  const hasCome = remindAt({nextDate: today}, account) <= now;
  return states.filter(
    ({nextDate, snoozedUntil}) =>
      nextDate &&
      (nextDate < today || (nextDate === today && hasCome)) &&
      !(snoozedUntil > now),
  );
}

const byText = (a, b) => (a > b) - (a < b);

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

// With nothing booked, the longest without contact comes first.
const dateOf = ({state}) => state.nextDate ?? state.lastContact?.date ?? '';

const byDate = (a, b) =>
  byText(dateOf(a), dateOf(b)) || byText(a.patient.name, b.patient.name);

export const earliestFirst = (rows) => [...rows].sort(byDate);
