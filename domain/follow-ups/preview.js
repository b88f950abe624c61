import {bookingOf} from './booking.js';
import {afterCorrection, recorded} from './state.js';

function stateAfter(state, note, {amending, followUps}, clock) {
  if (!amending) return recorded(state, note, {id: 'unsaved'}, clock).state;
  const {date, outcome, nextDate = null} = note;
  const after = {...amending, date, outcome, nextDate};
  return afterCorrection(state, {before: amending, after, followUps}, clock);
}

function effectOf(state, after, note, amending) {
  const isOwn = after.setBy === (amending?.id ?? 'unsaved');
  if (isOwn && after.nextDate) return 'booked';
  if (isOwn && state.nextDate) return after.isFulfilled ? 'fulfilled' : 'ended';
  const isAsked = amending
    ? (note.nextDate ?? null) !== amending.nextDate
    : note.nextDate !== undefined;
  return isAsked && !isOwn ? 'overtaken' : 'kept';
}

/**
 * The `booking` that saving `note` leaves, by the steps that saving takes, and its
 * `effect`: booked, kept, fulfilled, ended, or overtaken by a later decision.
 */
export function previewOf(state, note, correction, clock) {
  const after = stateAfter(state, note, correction, clock);
  return {
    booking: bookingOf(after),
    effect: effectOf(state, after, note, correction.amending),
  };
}
