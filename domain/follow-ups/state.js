// Where a patient's follow-up stands. The server stores it, and the phone runs
// the same steps over its unsent edits, so both agree on the reminder.
import sortBy from 'lodash/sortBy.js';
import {NO_FOLLOW_UPS} from './blank-state.js';
import {stands} from './notes.js';

export {NO_FOLLOW_UPS};

const keyOf = (source) => (source ? `${source.id} ${source.nextDate}` : '');

const isLatest = (followUp, other) => !other || followUp.date >= other.date;

function withNextDate(state, before) {
  const {source, booking} = state;
  const nextDate =
    booking?.source === keyOf(source)
      ? booking.date
      : (source?.nextDate ?? null);
  const isSameReminder =
    nextDate === before.nextDate && keyOf(source) === keyOf(before.source);
  return {
    ...state,
    nextDate,
    snoozedUntil: isSameReminder ? before.snoozedUntil : null,
  };
}

function contactsAfter(state, followUp) {
  const {id, date, channel, outcome} = followUp;
  if (!isLatest(followUp, state.lastContact)) return {};
  return outcome === 'reached'
    ? {
        lastContact: {id, date, channel},
        unanswered: state.unanswered.filter((attempt) => attempt > date),
      }
    : {unanswered: [...state.unanswered, date].sort()};
}

export function afterFollowUp(state, followUp) {
  const {id, date, channel, outcome, nextDate = null, createdAt} = followUp;
  const setsReminder =
    isLatest(followUp, state.source) && (outcome === 'reached' || nextDate);
  return withNextDate(
    {
      ...state,
      ...contactsAfter(state, followUp),
      source: setsReminder ? {id, date, nextDate} : state.source,
      lastSaved: {id, channel, at: createdAt},
    },
    state,
  );
}

/** Moves the reminder, books one where there is none, or with null cancels. */
export const afterBooking = (state, date) =>
  withNextDate({...state, booking: {source: keyOf(state.source), date}}, state);

export const afterSnooze = (state, until) =>
  state.nextDate ? {...state, snoozedUntil: until} : state;

/** Works the state out again from `followUps`, once one has been corrected. */
export function afterCorrection(state, followUps, {isDischarged}) {
  const replayed = sortBy(followUps.filter(stands), 'sequence').reduce(
    afterFollowUp,
    NO_FOLLOW_UPS,
  );
  const corrected = withNextDate(
    {...state, ...replayed, booking: state.booking},
    state,
  );
  // Tidying a discharged patient's notes must not bring an old reminder back.
  const revives =
    isDischarged &&
    corrected.source?.id !== state.source?.id &&
    !state.nextDate;
  return revives ? afterBooking(corrected, null) : corrected;
}
