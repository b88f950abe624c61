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

/** `{id, patient, state}` rows for each due state. The discharged stay only for a check-in. */
export function dueList(patients, states, today) {
  const stateOf = new Map(states.map((state) => [state.id, state]));
  const groups = {overdue: [], today: [], upcoming: [], none: []};
  for (const patient of patients) {
    const state = stateOf.get(patient.id) ?? NO_FOLLOW_UPS;
    if (patient.dischargedAt && !state.nextDate) continue;
    // With nothing booked, the longest without contact comes first.
    const order = `${state.nextDate ?? state.lastContact?.date ?? ''} ${patient.name}`;
    groups[dueStateOf(state.nextDate, today)].push({
      id: patient.id,
      patient,
      state,
      order,
    });
  }
  for (const rows of Object.values(groups))
    rows.sort((a, b) => byText(a.order, b.order));
  return groups;
}
