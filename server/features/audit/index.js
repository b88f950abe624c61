import {z} from 'zod';
import {page, pageQuery} from '../../base/http/paging.js';
import {exportPatient} from './export.js';

const trailOf = (db, patientId) =>
  db
    .selectFrom('audit')
    .innerJoin('accounts', 'accounts.id', 'audit.accountId')
    .select(['audit.id', 'at', 'action', 'accountId', 'role', 'deviceId'])
    .where('patientId', '=', patientId);

async function printTrail({services}, patientId) {
  const entries = await trailOf(services.db, patientId)
    .orderBy('audit.id')
    .execute();
  for (const entry of entries) console.log(JSON.stringify(entry));
}

export default {
  routes: [
    {
      method: 'GET',
      path: '/patients/:id/audit',
      summary: 'Who read or changed this record, newest first',
      role: 'therapist',
      owns: 'patients',
      query: pageQuery,
      handle: ({db, record, query}) =>
        page(trailOf(db, record.id), query, {
          by: ['audit.id'],
          direction: 'desc',
        }),
    },
    {
      method: 'GET',
      path: '/patients/:id/export',
      summary:
        "The patient's whole record, as JSON or in a ZIP with its photos",
      role: 'therapist',
      owns: 'patients',
      linkable: true,
      heavy: true,
      query: z.object({photos: z.stringbool('Use true or false.').optional()}),
      handle: exportPatient,
    },
  ],
  commands: (program, onDatabase) =>
    program
      .command('audit')
      .description('Print who read or changed a record, also a deleted one')
      .argument('<patient-id>')
      .action(onDatabase(printTrail)),
};
