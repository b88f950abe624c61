import omit from 'lodash/omit.js';
import {engineOf} from '../../base/db/index.js';
import {tablesOf} from '../../base/db/tables.js';

// Invite codes are secrets, and these columns only serve searching and sorting.
const LEFT_OUT_TABLES = ['invites'];
const LEFT_OUT_COLUMNS = ['searchText', 'sortName', 'serial', 'sequence'];

const plain = (row) => omit(row, LEFT_OUT_COLUMNS);

/** Every table with a patientId is included, so a later feature's rows are too. */
export async function exportPatient({db, settings, record, reply, now}) {
  const whole = {exportedAt: now, patient: plain(record)};
  for (const {name, columns} of await tablesOf(db, engineOf(settings))) {
    const isOfPatient = columns.some((column) => column.name === 'patientId');
    if (!isOfPatient || LEFT_OUT_TABLES.includes(name)) continue;
    const rows = await db
      .selectFrom(name)
      .selectAll()
      .where('patientId', '=', record.id)
      .execute();
    whole[name] = rows.map(plain);
  }
  const file = `patient-${record.id}.json`;
  reply.header('content-disposition', `attachment; filename="${file}"`);
  return whole;
}
