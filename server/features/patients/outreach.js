import {outreachOf} from '#domain/patients/outreach.js';
import {lookup} from '../../base/db/rows.js';
import {changePatient, todayOf} from './store.js';

const findPatient = lookup((db, {patientId}) =>
  db.selectFrom('patients').selectAll().where('id', '=', patientId),
);

/** `kind` is 'reminder', 'message' or 'follow-up'. */
export async function noteOutreach(ctx, {patientId, kind}) {
  const [patient] = await findPatient(ctx.db, {patientId});
  const outreach = outreachOf(patient, kind, todayOf(patient, ctx.now));
  if (!outreach) return;
  await changePatient(ctx, patient, {outreach: JSON.stringify(outreach)});
}
