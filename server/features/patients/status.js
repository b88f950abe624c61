import {dateIn} from '#domain/calendar.js';
import {
  comingPause,
  withDischarge,
  withPause,
  withReadmission,
  withResume,
} from '#domain/care/index.js';
import {dischargeSchema, pauseSchema} from '#domain/patients/schemas.js';
import {conflict} from '../../base/core/errors.js';
import {patientAction, refuseIfDischarged} from './action.js';
import {recordStatus, signalSchedule} from './events.js';
import {voidInvites} from './invites.js';
import {rereadPatient, updatePatient} from './store.js';

const pause = patientAction({
  name: 'pause',
  summary: 'Pause therapy, or correct the dates of a pause',
  body: pauseSchema,
  async act(ctx, before) {
    refuseIfDischarged(before);
    const {from, until = null} = ctx.body;
    const patient = await updatePatient(ctx, before, {
      care: withPause(before.care, ctx.body),
    });
    await recordStatus(ctx, patient, 'paused', {from, until});
    signalSchedule(ctx, patient);
    return patient;
  },
});

const resume = patientAction({
  name: 'resume',
  summary: "End today's pause, or call off the next one",
  async act(ctx, before, today) {
    refuseIfDischarged(before);
    const ended = comingPause(before.care, today);
    if (!ended) throw conflict('not-paused', 'This patient is not paused.');
    const patient = await updatePatient(ctx, before, {
      care: withResume(before.care, today),
    });
    await recordStatus(
      ctx,
      patient,
      ended.from > today ? 'pause-cancelled' : 'resumed',
    );
    signalSchedule(ctx, patient);
    await ctx.announce('patient-resumed', {patient});
    return patient;
  },
});

const discharge = patientAction({
  name: 'discharge',
  summary: 'End therapy',
  body: dischargeSchema,
  async act(ctx, before, today) {
    if (before.dischargedAt)
      throw conflict('discharged', 'This patient is already discharged.');
    const {reason = null, keepFollowUp = false} = ctx.body;
    const patient = await updatePatient(ctx, before, {
      care: withDischarge(before.care, today),
      dischargedAt: ctx.now,
      dischargeReason: reason,
      linkedAppUserId: null,
    });
    await voidInvites(ctx, patient);
    await recordStatus(ctx, patient, 'discharged', {reason});
    signalSchedule(ctx, before);
    await ctx.announce('patient-discharged', {patient, keepFollowUp});
    // Listeners may write to the row, so the answer is read after them.
    return rereadPatient(ctx, patient);
  },
});

const readmit = patientAction({
  name: 'readmit',
  summary: 'Take a discharged patient back, on the same record',
  async act(ctx, before) {
    if (!before.dischargedAt)
      throw conflict('not-discharged', 'This patient is not discharged.');
    const {timeZone} = ctx.account;
    const patient = await updatePatient(ctx, before, {
      care: withReadmission(before.care, dateIn(timeZone, ctx.now)),
      dischargedAt: null,
      dischargeReason: null,
      timeZone,
    });
    await recordStatus(ctx, patient, 'readmitted');
    return patient;
  },
});

export const statusRoutes = [pause, resume, discharge, readmit];
