import {
  hasElectrotherapyAhead,
  holdOn,
  isHeldOn,
  withHold,
  withHoldLifted,
} from '#domain/care/index.js';
import {transact} from '../../base/requests/context.js';
import {conflict} from '../../base/core/errors.js';
import {patientAction, refuseIfDischarged} from './action.js';
import {recordStatus, signalSchedule} from './events.js';
import {rereadPatient, todayOf, updatePatient} from './store.js';

const hold = patientAction({
  name: 'hold',
  summary: "Take electrotherapy off the patient's schedule",
  async act(ctx, before, today) {
    refuseIfDischarged(before);
    if (holdOn(before.care, today)?.until === null) return before;
    if (!hasElectrotherapyAhead(before.care, today)) {
      throw conflict(
        'no-electrotherapy',
        'This patient has no electrotherapy to hold.',
      );
    }
    const patient = await updatePatient(ctx, before, {
      care: withHold(before.care, today),
      holdReceivedAt: null,
    });
    await recordStatus(ctx, patient, 'held');
    signalSchedule(ctx, patient);
    return patient;
  },
});

const liftHold = patientAction({
  name: 'lift-hold',
  summary: 'Put electrotherapy back on the schedule',
  async act(ctx, before, today) {
    if (!isHeldOn(before.care, today))
      throw conflict('not-held', 'Electrotherapy is not on hold.');
    const patient = await updatePatient(ctx, before, {
      care: withHoldLifted(before.care, today),
    });
    await recordStatus(ctx, patient, 'hold-lifted');
    signalSchedule(ctx, patient);
    return patient;
  },
});

export const holdRoutes = [hold, liftHold];

const awaitsReceipt = (patient, date, now) =>
  !patient.holdReceivedAt &&
  date >= todayOf(patient, now) &&
  isHeldOn(patient.care, date);

/** Call it when the companion app is given the schedule of `date`. */
export async function noteScheduleRead({services, now}, patient, date) {
  if (!awaitsReceipt(patient, date, now)) return;
  await transact(services, {}, async (ctx) => {
    await ctx.lock(patient.therapistId);
    const current = await rereadPatient(ctx, patient);
    if (awaitsReceipt(current, date, now)) {
      await updatePatient(ctx, current, {holdReceivedAt: now});
    }
  });
}
