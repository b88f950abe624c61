// What a note does to the booking. A decision is `undefined` when it leaves it alone.
import pick from 'lodash/pick.js';
import {dateIn, instantAt} from '../calendar.js';
import {NO_BOOKING, NO_DETAILS} from './blank-state.js';
import {stands} from './order.js';

const DETAILS = Object.keys(NO_DETAILS);

export const bookingOf = (state) => pick(state, Object.keys(NO_BOOKING));

export const detailsOf = (booking) => pick(booking, DETAILS);

export function bookingFor(nextDate, details) {
  if (!nextDate) return NO_BOOKING;
  const given = DETAILS.map((field) => [
    field,
    details?.[field] ?? NO_DETAILS[field],
  ]);
  return {...NO_BOOKING, nextDate, ...Object.fromEntries(given)};
}

const isBeforeItsTime = ({nextDate, time}, {now, timeZone}) =>
  Boolean(time) && instantAt(timeZone, nextDate, time) > now;

export const isStillToCome = (booking, clock) =>
  booking.nextDate > dateIn(clock.timeZone, clock.now) ||
  isBeforeItsTime(booking, clock);

/** Whether the patient was reached on or after the booked day. */
export const couldFulfil = (booking, note) =>
  note.outcome === 'reached' && note.date >= booking.nextDate;

const isFulfilledBy = (booking, note, clock) =>
  couldFulfil(booking, note) && !isBeforeItsTime(booking, clock);

// The same day keeps its time and place. A retry is still about the same thing.
function carriedOver(booking, note) {
  if (note.nextDate === booking.nextDate) return booking;
  return note.outcome === 'reached'
    ? NO_DETAILS
    : pick(booking, ['channel', 'site', 'purpose']);
}

/** `note.nextDate` is a date, null to end the booking, or undefined. */
export function decisionOf(booking, note, clock) {
  const setBy = note.id;
  const isDoneEarly =
    note.nextDate === null &&
    couldFulfil(booking, note) &&
    isBeforeItsTime(booking, clock);
  if (isDoneEarly) return {...NO_BOOKING, setBy, isFulfilled: true};
  if (note.nextDate !== undefined) {
    const details = note.booking ?? carriedOver(booking, note);
    return {...bookingFor(note.nextDate, details), setBy};
  }
  const endsIt = booking.nextDate
    ? isFulfilledBy(booking, note, clock)
    : note.outcome === 'reached';
  return endsIt ? {...NO_BOOKING, setBy, isFulfilled: true} : undefined;
}

/** Whether a note of this date is too old to decide anything. */
export const isOvertaken = (date, {lastContact, unanswered, bookedOn}) =>
  [lastContact?.date, unanswered.at(-1), bookedOn].some((day) => day > date);

/** The booking that `note` replaced, passing over those made by notes in error. */
function replacedBy(note, followUps) {
  const booking = note.replacedBooking ?? NO_BOOKING;
  const setter = followUps.find(({id}) => id === booking.setBy);
  return setter && !stands(setter) ? replacedBy(setter, followUps) : booking;
}

function withoutNote(note, followUps) {
  const booking = replacedBy(note, followUps);
  const isKeptSince = followUps.some(
    (other) =>
      stands(other) &&
      other.sequence > note.sequence &&
      other.outcome === 'reached' &&
      other.date >= booking.nextDate,
  );
  return booking.nextDate && isKeptSince ? NO_BOOKING : booking;
}

/** `followUps` holds the patient's notes, with `after` in the place of `before`. */
export function decisionOfCorrection(
  booking,
  {before, after, followUps},
  clock,
) {
  if (booking.setBy !== after.id) return undefined;
  if (!stands(after)) return withoutNote(after, followUps);
  if (after.nextDate !== before.nextDate) {
    return {...bookingFor(after.nextDate, booking), setBy: after.id};
  }
  const isSameContact =
    after.date === before.date && after.outcome === before.outcome;
  if (!booking.isFulfilled || isSameContact) return undefined;
  const replaced = withoutNote(after, followUps);
  const contact = {...after, nextDate: undefined};
  return decisionOf(replaced, contact, clock) ?? replaced;
}
