// Booking, moving, cancelling and snoozing the next follow-up by hand.
import {detailsOf} from '#domain/follow-ups/booking.js';
import {clashesWith} from '#domain/follow-ups/due.js';
import {bookingSchema, snoozeSchema} from '#domain/follow-ups/schemas.js';
import {afterBooking, afterSnooze, settled} from '#domain/follow-ups/state.js';
import {conflict} from '../../base/core/errors.js';
import {recordHistory} from '../history/record.js';
import {refuseIfDeceased} from '../patients/action.js';
import {changeState, isSameBooking} from './states.js';

function eventOf(before, {nextDate, time}) {
  if (!nextDate) return 'follow-up-cancelled';
  if (!before.nextDate) return 'follow-up-booked';
  const isMoved = before.nextDate !== nextDate || before.time !== time;
  return isMoved ? 'follow-up-moved' : 'follow-up-changed';
}

const book = (ctx, patient, booking) =>
  changeState(ctx, patient, async (before, clock) => {
    const state = afterBooking(before, booking, clock);
    if (isSameBooking(before, state)) return state;
    await recordHistory(ctx, {
      therapistId: patient.therapistId,
      patientId: patient.id,
      kind: 'reminder',
      data: {
        event: eventOf(before, state),
        nextDate: state.nextDate,
        ...detailsOf(state),
        previousDate: before.nextDate,
        previousTime: before.time,
      },
      searchText: [state.purpose, state.site].join(' '),
    });
    return state;
  });

/** Ends the booking unless it is kept as a check-in. Tidying old notes then revives none. */
export async function settleAtDischarge(ctx, {patient, keepFollowUp}) {
  if (patient.nextFollowUp && !keepFollowUp) {
    await book(ctx, patient, {nextDate: null});
  } else {
    await changeState(ctx, patient, settled);
  }
}

/** The place is the same, so the history and the patient hear nothing of it. */
export async function followRenamedSite(ctx, {therapistId, from, to}) {
  const rows = await ctx.db
    .selectFrom('followUpStates')
    .select(['patientId', 'state'])
    .where('therapistId', '=', therapistId)
    .execute();
  for (const {patientId, state} of rows.filter(
    (row) => row.state.site === from,
  )) {
    await ctx.db
      .updateTable('followUpStates')
      .set({state: JSON.stringify({...state, site: to})})
      .where('patientId', '=', patientId)
      .execute();
    ctx.changed(therapistId, 'followUpState', patientId);
  }
}

async function clashingPatients(ctx, booking) {
  if (!booking.time) return [];
  const rows = await ctx
    .own('followUpStates')
    .select(['patientId', 'state'])
    .where('position', 'like', `${booking.nextDate} %`)
    .execute();
  const states = rows.map(({patientId, state}) => ({id: patientId, ...state}));
  return clashesWith(booking, states).map(({id}) => id);
}

async function bookUnlessChanged(ctx) {
  const {nextDate, base} = ctx.body;
  if (nextDate) refuseIfDeceased(ctx.record);
  const current = ctx.record.nextFollowUp;
  if (base !== undefined && current !== base && current !== nextDate) {
    throw conflict(
      'rebooked',
      current
        ? `This follow-up has since been set for ${current}.`
        : 'This follow-up has since been done or cancelled.',
    );
  }
  const booking = await book(ctx, ctx.record, ctx.body);
  return {...booking, clashesWith: await clashingPatients(ctx, booking)};
}

export const bookingRoutes = [
  {
    method: 'PUT',
    path: '/patients/:id/next-follow-up',
    summary: 'Book or move the next follow-up, or with null cancel it',
    role: 'therapist',
    owns: 'patients',
    body: bookingSchema,
    handle: bookUnlessChanged,
  },
  {
    method: 'POST',
    path: '/patients/:id/next-follow-up/snooze',
    summary: 'Put off the reminder without moving the follow-up',
    role: 'therapist',
    owns: 'patients',
    body: snoozeSchema,
    handle: (ctx) =>
      changeState(ctx, ctx.record, (state) =>
        afterSnooze(state, ctx.body.until),
      ),
  },
];
