// Edits in the shape that the screens queue them.
import pick from 'lodash/pick';
import {NO_CARE} from '#domain/care/index.js';
import {BLANK_PROFILE} from '#domain/patients/schemas.js';
import {newId} from '../../utils/newId';

export function newPatient(name, id = newId()) {
  const body = {id, name, notes: '', diagnosis: ''};
  const create = {
    ...BLANK_PROFILE,
    ...body,
    care: NO_CARE,
    timeZone: 'UTC',
    reviewedContraindications: '',
  };
  return {
    label: `New patient ${name}`,
    method: 'POST',
    path: '/patients',
    body,
    shows: [{kind: 'patient', id, create}],
  };
}

export const profileEdit = (patient, changes) => ({
  label: `Profile of ${patient.name}`,
  method: 'PATCH',
  path: `/patients/${patient.id}`,
  body: {...changes, base: pick(patient, Object.keys(changes))},
  shows: [{kind: 'patient', id: patient.id, set: changes}],
  fix: {name: 'PatientEdit', params: {patientId: patient.id}},
});

/** It carries no id of its own, so only the Idempotency-Key keeps it from doubling. */
export function followUp(patientId, findings, fields) {
  const body = {date: '2026-01-05', channel: 'phone', findings, ...fields};
  const put = {id: newId(), ...body};
  return {
    label: 'Follow-up',
    method: 'POST',
    path: `/patients/${patientId}/follow-ups`,
    body,
    shows: [{kind: 'patientFollowUps', id: patientId, list: 'items', put}],
  };
}
