// Each patient's follow-up state, and with it the therapist's one reminder.
import {remindAt} from '#domain/follow-ups/due.js';
import {NO_FOLLOW_UPS} from '#domain/follow-ups/state.js';
import {updatePatient} from '../patients/store.js';

const reminderSettingsOf = (ctx, therapistId) =>
  ctx.db
    .selectFrom('accounts')
    .select(['timeZone', 'reminderTime'])
    .where('id', '=', therapistId)
    .executeTakeFirstOrThrow();

const isSameReminder = (a, b) =>
  a.nextDate === b.nextDate && a.snoozedUntil === b.snoozedUntil;

/** Stores `change(state)`, and answers with the synced record. */
export async function changeState(ctx, patient, change) {
  const {id: patientId, therapistId} = patient;
  const row = await ctx.db
    .selectFrom('followUpStates')
    .select(['state', 'sentAt'])
    .where('patientId', '=', patientId)
    .executeTakeFirst();
  const before = row?.state ?? NO_FOLLOW_UPS;
  const state = await change(before);
  const columns = {
    state: JSON.stringify(state),
    dueAt: remindAt(state, await reminderSettingsOf(ctx, therapistId)),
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
