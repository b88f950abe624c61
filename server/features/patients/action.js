import {conflict} from '../../base/core/errors.js';
import {todayOf} from './store.js';
import {patientView} from './view.js';

export function refuseIfDeceased(patient) {
  if (patient.deceased) throw conflict('deceased', 'This patient has died.');
}

export function refuseUnlessDischarged(patient) {
  if (!patient.dischargedAt) {
    throw conflict('not-discharged', 'This patient is not discharged.');
  }
}

export function refuseIfDischarged(patient) {
  refuseIfDeceased(patient);
  if (patient.dischargedAt) {
    throw conflict(
      'discharged',
      'This patient is discharged. Readmit them first.',
    );
  }
}

/** A POST that acts on one patient. `act(ctx, patient, today)` returns the new row. */
export const patientAction = ({name, act, ...route}) => ({
  method: 'POST',
  path: `/patients/:id/${name}`,
  role: 'therapist',
  owns: 'patients',
  ...route,
  async handle(ctx) {
    const patient = await act(ctx, ctx.record, todayOf(ctx.record, ctx.now));
    return patientView(patient, ctx.now);
  },
});
