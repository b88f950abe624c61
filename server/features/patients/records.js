import {dateIn} from '#domain/calendar.js';
import {mergeEdit} from '#domain/patients/edits.js';
import {
  newPatientSchema,
  patientEditSchema,
  profileDateErrors,
} from '#domain/patients/schemas.js';
import {hasTrail} from '../../base/audit/trail.js';
import {conflict, refuseFields} from '../../base/core/errors.js';
import {recordStatus} from './events.js';
import {setOnPaper} from './paper.js';
import {reasonToKeep, removeRecord} from './removal.js';
import {insertPatients, updatePatient} from './store.js';
import {patientView} from './view.js';

function checkDates(ctx, fields) {
  refuseFields(
    profileDateErrors(
      fields,
      dateIn(ctx.account.timeZone, ctx.now),
      ctx.record ?? {},
    ),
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
    const {onPaper, ...profile} = ctx.body;
    const [patient] = await insertPatients(ctx, [profile]);
    return patientView(await setOnPaper(ctx, patient, onPaper), ctx.now);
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
    const before = await setOnPaper(ctx, ctx.record, ctx.body.onPaper);
    if (Object.keys(changes).length === 0) return patientView(before, ctx.now);

    const patient = await updatePatient(ctx, before, changes);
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
    const refusal = reasonToKeep(ctx.record);
    if (refusal) throw refusal;
    await removeRecord(ctx, ctx.record);
  },
};

export const recordRoutes = [
  createPatient,
  readPatient,
  editPatient,
  deletePatient,
];
