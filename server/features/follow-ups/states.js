// Each patient's follow-up state, and with it the therapist's one reminder.
import isEqual from 'lodash/isEqual.js';
import {NO_FOLLOW_UPS} from '#domain/follow-ups/blank-state.js';
import {detailsOf} from '#domain/follow-ups/booking.js';
import {agendaPosition, remindAt} from '#domain/follow-ups/due.js';
import {afterBooking} from '#domain/follow-ups/state.js';
import {updatePatient} from '../patients/store.js';

const reminderSettingsOf = (ctx, therapistId) =>
  ctx.db
    .selectFrom('accounts')
    .select(['timeZone', 'reminderTime'])
    .where('id', '=', therapistId)
    .executeTakeFirstOrThrow();

const isSameReminder = (a, b) =>
  a.nextDate === b.nextDate && a.snoozedUntil === b.snoozedUntil;

export const isSameBooking = (a, b) =>
  a.nextDate === b.nextDate && isEqual(detailsOf(a), detailsOf(b));

/** When the therapist decided, which for an edit made offline is before it arrived. */
const clockOf = ({body, now}, {timeZone}) => ({
  now: body?.decidedAt < now ? body.decidedAt : now,
  timeZone,
});

export const patientOf = (ctx, patientId) =>
  ctx
    .own('patients')
    .selectAll()
    .where('id', '=', patientId)
    .executeTakeFirstOrThrow();

/** Stores `change(state, clock)`, and answers with the synced record. */
export async function changeState(ctx, patient, change) {
  const {id: patientId, therapistId} = patient;
  const row = await ctx.db
    .selectFrom('followUpStates')
    .select(['state', 'sentAt'])
    .where('patientId', '=', patientId)
    .executeTakeFirst();
  const before = row?.state ?? NO_FOLLOW_UPS;
  // Not from the caller's account: an operator's command has none.
  const settings = await reminderSettingsOf(ctx, therapistId);
  const clock = clockOf(ctx, settings);
  const changed = await change(before, clock);
  // A note that was written before the death was known is kept, and books nothing.
  const state =
    patient.deceased && changed.nextDate
      ? afterBooking(changed, {nextDate: null}, {...clock, now: ctx.now})
      : changed;
  const columns = {
    state: JSON.stringify(state),
    position: agendaPosition(state),
    dueAt: remindAt(state, settings),
    sentAt: row && isSameReminder(before, state) ? row.sentAt : null,
  };
  await ctx.db
    .insertInto('followUpStates')
    .values({patientId, therapistId, ...columns})
    .onConflict((clash) => clash.column('patientId').doUpdateSet(columns))
    .execute();
  if (state.nextDate !== patient.nextFollowUp) {
    await updatePatient(ctx, patient, {nextFollowUp: state.nextDate});
  }
  if (
    (before.remindPatient || state.remindPatient) &&
    !isSameBooking(before, state)
  ) {
    await ctx.announce('booking-changed', {patient});
  }
  ctx.changed(therapistId, 'followUpState', patientId);
  return {id: patientId, ...state};
}

export async function syncedStates(ctx, ids) {
  const rows = await ctx
    .own('followUpStates')
    .select(['patientId', 'state'])
    .where('patientId', 'in', ids)
    .execute();
  return rows.map(({patientId, state}) => ({id: patientId, ...state}));
}
