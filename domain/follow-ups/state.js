// Where a patient's follow-up stands. The server stores it, and the phone runs the same
// steps for its preview and its unsent edits, so all three agree.
// A `clock` is {now, timeZone}: when the therapist decided, and their zone.
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import {dateIn} from '../calendar.js';
import {NO_FOLLOW_UPS} from './blank-state.js';
import {
  bookingFor,
  bookingOf,
  decisionOf,
  decisionOfCorrection,
  isOvertaken,
} from './booking.js';
import {savedFollowUp} from './notes.js';
import {stands} from './order.js';

const NO_CONTACT = pick(NO_FOLLOW_UPS, [
  'lastContact',
  'unanswered',
  'lastSaved',
]);

function withBooking(state, booking) {
  if (!booking) return state;
  const isSameReminder =
    booking.nextDate === state.nextDate && booking.time === state.time;
  return {
    ...state,
    ...booking,
    snoozedUntil: isSameReminder ? state.snoozedUntil : null,
  };
}

function withContact(state, {id, date, channel, outcome, createdAt}) {
  const saved = {...state, lastSaved: {id, channel, at: createdAt}};
  if (date < state.lastContact?.date) return saved;
  return outcome === 'reached'
    ? {
        ...saved,
        lastContact: {id, date, channel},
        unanswered: state.unanswered.filter((attempt) => attempt > date),
      }
    : {...saved, unanswered: [...state.unanswered, date].sort()};
}

/** The follow-up that `values` are saved as, and the state after it. */
export function recorded(state, values, stamps, clock) {
  const booking = bookingOf(state);
  const decision = isOvertaken(values.date, state)
    ? undefined
    : decisionOf(booking, {...values, id: stamps.id}, clock);
  const followUp = {
    ...savedFollowUp(values, stamps),
    replacedBooking: decision ? booking : null,
  };
  return {followUp, state: withContact(withBooking(state, decision), followUp)};
}

/** Books, moves, or with a null `nextDate` cancels. */
export const afterBooking = (state, {nextDate, ...details}, clock) => ({
  ...withBooking(state, bookingFor(nextDate, details)),
  bookedOn: dateIn(clock.timeZone, clock.now),
});

/** No correction of a note changes the booking after this, as at a discharge. */
export const settled = (state) => ({...state, setBy: null, isFulfilled: false});

export const afterSnooze = (state, until) =>
  state.nextDate ? {...state, snoozedUntil: until} : state;

/** `followUps` are the patient's notes as they were, and `after` is what `before` became. */
export function afterCorrection(state, {before, after, followUps}, clock) {
  const all = [...followUps.filter(({id}) => id !== after.id), after];
  const decision = decisionOfCorrection(
    bookingOf(state),
    {before, after, followUps: all},
    clock,
  );
  return sortBy(all.filter(stands), 'sequence').reduce(withContact, {
    ...withBooking(state, decision),
    ...NO_CONTACT,
  });
}
