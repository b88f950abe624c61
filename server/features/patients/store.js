import chunk from 'lodash/chunk.js';
import {addDays, dateIn, instantAt} from '#domain/calendar.js';
import {lastCompletedOn, NO_CARE, pausesOf} from '#domain/care/index.js';
import {BLANK_PROFILE} from '#domain/patients/schemas.js';
import {SEARCHED_FIELDS, searchTextOf} from '#domain/patients/search-text.js';
import {fold} from '#domain/search.js';
import {newId} from '../../base/core/ids.js';
import {updateRow} from '../../base/db/rows.js';

export const todayOf = (patient, now) => dateIn(patient.timeZone, now);

/** The columns to write for `changes`, with those that are derived from them. */
function columnsFor(patient, changes) {
  const columns = {...changes};
  if (SEARCHED_FIELDS.some((field) => field in changes)) {
    columns.sortName = fold(patient.name);
    columns.searchText = searchTextOf(patient);
  }
  if (changes.care) {
    columns.care = JSON.stringify(changes.care);
    columns.lastSessionOn = lastCompletedOn(changes.care) ?? '';
  }
  return columns;
}

async function rewritePauses(db, {id, therapistId, timeZone, care}) {
  await db.deleteFrom('pauses').where('patientId', '=', id).execute();
  const rows = pausesOf(care).map(({from, until}) => ({
    therapistId,
    patientId: id,
    startsAt: instantAt(timeZone, from),
    endsAt: until && instantAt(timeZone, addDays(until, 1)),
  }));
  if (rows.length > 0) await db.insertInto('pauses').values(rows).execute();
}

const pauseTimes = ({care, timeZone}) =>
  care.pauses.length > 0 ? JSON.stringify([care.pauses, timeZone]) : '';

const ROWS_AT_ONCE = 500;

/** Makes the caller's records from profiles, which may bring an `id`. Returns them in order. */
export async function insertPatients(ctx, profiles) {
  const records = profiles.map((profile) => ({
    ...BLANK_PROFILE,
    ...profile,
    id: profile.id ?? newId(),
    therapistId: ctx.account.id,
    timeZone: ctx.account.timeZone,
    care: NO_CARE,
    createdAt: ctx.now,
  }));
  const stored = new Map();
  for (const some of chunk(records, ROWS_AT_ONCE)) {
    const rows = await ctx.db
      .insertInto('patients')
      .values(some.map((fields) => columnsFor(fields, fields)))
      .returningAll()
      .execute();
    for (const row of rows) stored.set(row.id, row);
  }
  for (const {id} of records) ctx.changed(ctx.account.id, 'patient', id);
  ctx.audit(stored.keys());
  return records.map(({id}) => stored.get(id));
}

/** The one way to change a patient's row. */
export async function changePatient(ctx, patient, changes) {
  const changed = {...patient, ...changes};
  const columns = columnsFor(changed, changes);
  await updateRow(ctx.db, 'patients', {id: patient.id, ...columns});
  if (pauseTimes(changed) !== pauseTimes(patient)) {
    await rewritePauses(ctx.db, changed);
  }
  ctx.changed(patient.therapistId, 'patient', patient.id);
}

/** Changes the row, and returns it as it now stands. */
export async function updatePatient(ctx, patient, changes) {
  await changePatient(ctx, patient, changes);
  return rereadPatient(ctx, patient);
}

export const rereadPatient = ({db}, {id}) =>
  db
    .selectFrom('patients')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
