import {dateIn} from '#domain/calendar.js';
import {comingPause, pausesOf, withReadmission} from '#domain/care/index.js';
import {pauseRemovalSchema} from '#domain/care/schemas.js';
import {
  deceasedSchema,
  dischargeSchema,
  isDeath,
  pauseSchema,
} from '#domain/patients/schemas.js';
import {conflict} from '../../base/core/errors.js';
import {
  patientAction,
  refuseIfDeceased,
  refuseIfDischarged,
  refuseUnlessDischarged,
} from './action.js';
import {requireContact} from '../accounts/contact.js';
import {changeCare, storeCare} from './care.js';
import {recordStatus} from './events.js';
import {voidInvites} from './invites.js';
import {rereadPatient, updatePatient} from './store.js';

const pause = patientAction({
  name: 'pause',
  summary: 'Pause therapy, or correct the dates of a pause',
  body: pauseSchema,
  async act(ctx, before) {
    refuseIfDischarged(before);
    // A change can shorten a pause, and so restart treatment.
    if (ctx.body.replaces) await requireContact(ctx, before.therapistId);
    const {from, until = null} = ctx.body;
    const patient = await changeCare(ctx, before, {kind: 'pause', ...ctx.body});
    await recordStatus(ctx, patient, 'paused', {from, until});
    if (ctx.body.replaces) await ctx.announce('patient-resumed', {patient});
    return patient;
  },
});

const removePause = patientAction({
  name: 'remove-pause',
  summary: 'Remove the pause that starts on a date, past or not',
  body: pauseRemovalSchema,
  async act(ctx, before) {
    refuseIfDischarged(before);
    await requireContact(ctx, before.therapistId);
    const {from} = ctx.body;
    const removed = pausesOf(before.care).find((each) => each.from === from);
    if (!removed) throw conflict('not-paused', 'No pause starts on that day.');
    const patient = await changeCare(ctx, before, {kind: 'remove-pause', from});
    await recordStatus(ctx, patient, 'pause-removed', removed);
    await ctx.announce('patient-resumed', {patient});
    return patient;
  },
});

const resume = patientAction({
  name: 'resume',
  summary: "End today's pause, or call off the next one",
  async act(ctx, before, today) {
    refuseIfDischarged(before);
    await requireContact(ctx, before.therapistId);
    const ended = comingPause(before.care, today);
    if (!ended) throw conflict('not-paused', 'This patient is not paused.');
    const patient = await changeCare(ctx, before, {kind: 'resume'});
    await recordStatus(
      ctx,
      patient,
      ended.from > today ? 'pause-cancelled' : 'resumed',
    );
    await ctx.announce('patient-resumed', {patient});
    return patient;
  },
});

export async function dischargePatient(
  ctx,
  before,
  {reason = null, keepFollowUp = false, deceased},
) {
  const columns = {
    dischargedAt: ctx.now,
    dischargeReason: reason,
    deceased: isDeath({deceased, reason}),
    linkedAppUserId: null,
  };
  const patient = await changeCare(ctx, before, {kind: 'discharge'}, {columns});
  await voidInvites(ctx, patient);
  await recordStatus(ctx, patient, 'discharged', {
    reason: reason ?? (patient.deceased ? 'Deceased' : null),
  });
  await ctx.announce('patient-discharged', {
    patient,
    keepFollowUp: keepFollowUp && !patient.deceased,
  });
  // Listeners may write to the row, so the answer is read after them.
  return rereadPatient(ctx, patient);
}

const discharge = patientAction({
  name: 'discharge',
  summary: 'End therapy',
  body: dischargeSchema,
  async act(ctx, before) {
    if (before.dischargedAt)
      throw conflict('discharged', 'This patient is already discharged.');
    return dischargePatient(ctx, before, ctx.body);
  },
});

const recordDeath = patientAction({
  name: 'deceased',
  summary: 'Record that a discharged patient has died, or take that back',
  body: deceasedSchema,
  async act(ctx, before) {
    refuseUnlessDischarged(before);
    const {deceased} = ctx.body;
    if (deceased === before.deceased) return before;
    const patient = await updatePatient(ctx, before, {
      deceased,
      ...(isDeath({reason: before.dischargeReason}) && {dischargeReason: null}),
    });
    await recordStatus(ctx, patient, deceased ? 'died' : 'death-in-error');
    if (deceased) await ctx.announce('patient-died', {patient});
    return rereadPatient(ctx, patient);
  },
});

const readmit = patientAction({
  name: 'readmit',
  summary: 'Take a discharged patient back, on the same record',
  async act(ctx, before) {
    refuseUnlessDischarged(before);
    refuseIfDeceased(before);
    const {timeZone} = ctx.account;
    const care = withReadmission(before.care, dateIn(timeZone, ctx.now));
    const patient = await storeCare(ctx, before, care, {
      dischargedAt: null,
      dischargeReason: null,
      timeZone,
    });
    await recordStatus(ctx, patient, 'readmitted');
    return patient;
  },
});

export const statusRoutes = [
  pause,
  removePause,
  resume,
  discharge,
  recordDeath,
  readmit,
];
