import {dateIn} from '#domain/calendar.js';
import {NO_CARE} from '#domain/care/index.js';
import {mergeEdit} from '#domain/patients/edits.js';
import {
  BLANK_PROFILE,
  newPatientSchema,
  patientEditSchema,
  profileDateErrors,
} from '#domain/patients/schemas.js';
import {hasTrail} from '../../base/audit/trail.js';
import {eraseAnswersNaming} from '../../base/requests/idempotency.js';
import {newId} from '../../base/core/ids.js';
import {conflict, refuseFields} from '../../base/core/errors.js';
import {discardPhotosOf} from './attachments.js';
import {recordStatus} from './events.js';
import {insertPatient, updatePatient} from './store.js';
import {patientView} from './view.js';

function checkDates(ctx, fields) {
  refuseFields(
    profileDateErrors(fields, dateIn(ctx.account.timeZone, ctx.now)),
  );
}

const createPatient = {
  method: 'POST',
  path: '/patients',
  summary: 'Create a patient record',
  role: 'therapist',
  body: newPatientSchema,
  async handle(ctx) {
    checkDates(ctx, ctx.body);
    if (ctx.body.id && (await hasTrail(ctx.db, ctx.body.id))) {
      throw conflict('exists', 'A record has had this id already.');
    }
    const patient = await insertPatient(ctx, {
      ...BLANK_PROFILE,
      ...ctx.body,
      id: ctx.body.id ?? newId(),
      therapistId: ctx.account.id,
      timeZone: ctx.account.timeZone,
      care: NO_CARE,
      createdAt: ctx.now,
    });
    ctx.audit([patient.id]);
    return patientView(patient, ctx.now);
  },
};

const readPatient = {
  method: 'GET',
  path: '/patients/:id',
  summary: 'Read a patient',
  role: 'therapist',
  owns: 'patients',
  handle: (ctx) => patientView(ctx.record, ctx.now),
};

const editPatient = {
  method: 'PATCH',
  path: '/patients/:id',
  summary: 'Edit a patient, merging field by field',
  role: 'therapist',
  owns: 'patients',
  body: patientEditSchema,
  async handle(ctx) {
    const {changes, clashes} = mergeEdit(ctx.record, ctx.body);
    checkDates(ctx, changes);
    if (Object.keys(clashes).length > 0) {
      throw conflict('conflict', 'This was changed on another device.', {
        current: clashes,
      });
    }
    if (Object.keys(changes).length === 0)
      return patientView(ctx.record, ctx.now);

    const patient = await updatePatient(ctx, ctx.record, changes);
    if ('contraindications' in changes) {
      await recordStatus(ctx, patient, 'contraindications-changed', {
        contraindications: patient.contraindications,
      });
    }
    return patientView(patient, ctx.now);
  },
};

const deletePatient = {
  method: 'DELETE',
  path: '/patients/:id',
  summary: 'Delete a patient who was never linked',
  role: 'therapist',
  owns: 'patients',
  async handle(ctx) {
    const patient = ctx.record;
    // Only a linked account records sessions, so this rules those out too.
    if (patient.appUserId) {
      throw conflict(
        'was-linked',
        'A patient who has been linked cannot be deleted. Discharge them instead.',
      );
    }
    await ctx.announce('patient-deleting', {patient});
    await discardPhotosOf(ctx, patient);
    await eraseAnswersNaming(ctx, patient.id);
    await ctx.db.deleteFrom('patients').where('id', '=', patient.id).execute();
    ctx.changed(patient.therapistId, 'patient', patient.id);
  },
};

export const recordRoutes = [
  createPatient,
  readPatient,
  editPatient,
  deletePatient,
];
