import sortBy from 'lodash/sortBy.js';
import {dateIn} from '#domain/calendar.js';
import {withoutDuplicates} from '#domain/import/duplicates.js';
import {MOST_BYTES} from '#domain/import/limits.js';
import {importQuery, pastedRows} from '#domain/import/schemas.js';
import {insertPatients} from '../patients/store.js';
import {patientView} from '../patients/view.js';
import {readListApart} from './read-apart.js';
import {receiveList} from './receive.js';

async function readUpload(ctx) {
  const {db, account, query, now} = ctx;
  const bytes = await receiveList(ctx);
  const {sites} = await db
    .selectFrom('accounts')
    .select('sites')
    .where('id', '=', account.id)
    .executeTakeFirstOrThrow();
  return readListApart({
    bytes,
    query,
    sites: sites ?? [],
    today: dateIn(account.timeZone, now),
  });
}

async function store(ctx, fresh) {
  const patients = await insertPatients(
    ctx,
    fresh.map(({profile}) => profile),
  );
  return patients.map((patient) => patientView(patient, ctx.now));
}

const importPatients = {
  method: 'POST',
  path: '/patients/import',
  summary:
    'Import patients from CSV or xlsx (multipart field "file"), or from pasted rows',
  role: 'therapist',
  query: importQuery,
  body: pastedRows,
  // JSON doubles each tab and line end.
  limits: {bytes: 2 * MOST_BYTES},
  prepare: readUpload,
  async handle(ctx) {
    const {layout, read, skipped} = ctx.prepared;
    const stored = await ctx
      .own('patients')
      .select(['id', 'name', 'birthDate', 'hospitalNumber', 'dischargedAt'])
      .execute();
    const {fresh, duplicates} = withoutDuplicates(read, stored);
    const items = ctx.query.preview
      ? fresh.map(({profile}) => profile)
      : await store(ctx, fresh);
    return {
      items: items.map((item, index) => ({...item, row: fresh[index].row})),
      skipped: sortBy([...skipped, ...duplicates], 'row'),
      ...layout,
    };
  },
};

export default {routes: [importPatients]};
