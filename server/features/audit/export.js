import {makeZip} from 'client-zip';
import omit from 'lodash/omit.js';
import {engineOf} from '../../base/db/index.js';
import {batchesOf, readInSnapshot, tablesOf} from '../../base/db/tables.js';
import {isMissing} from '../../base/storage/storage.js';
import {mayRead} from '../files/access.js';

// Invite codes are secrets, and these columns only serve searching and sorting.
const LEFT_OUT_TABLES = ['invites'];
const LEFT_OUT_COLUMNS = ['searchText', 'sortName', 'serial', 'sequence'];
// One row can be a draft of 1 MB.
const BATCH = 20;
const FILE_ID = /(?<="\/api\/files\/)[0-9a-f-]{36}(?=")/g;

const asJson = (row) => JSON.stringify(omit(row, LEFT_OUT_COLUMNS));

/** Every table with a patientId is included, so a later feature's rows are too. */
function recordAsJson({db, settings, record, now}) {
  const engine = engineOf(settings);
  const part = {patientId: record.id, size: BATCH};
  return readInSnapshot(db, engine, async function* (snapshot) {
    yield `{"exportedAt":"${now}","patient":${asJson(record)}`;
    for (const {name, columns} of await tablesOf(snapshot, engine)) {
      const isOfPatient = columns.some((column) => column.name === 'patientId');
      if (!isOfPatient || LEFT_OUT_TABLES.includes(name)) continue;
      yield `,"${name}":[`;
      let comma = '';
      for await (const rows of batchesOf(snapshot, engine, name, part)) {
        yield comma + rows.map(asJson).join();
        comma = ',';
      }
      yield ']';
    }
    yield '}';
  });
}

async function isOpenPhoto(ctx, id) {
  const file = await ctx.db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return file?.kind === 'photo' && mayRead(ctx, file);
}

async function* recordWithPhotos(ctx) {
  const fileIds = new Set();
  async function* noteFiles(texts) {
    for await (const text of texts) {
      for (const id of text.match(FILE_ID) ?? []) fileIds.add(id);
      yield text;
    }
  }
  yield {name: 'record.json', input: noteFiles(recordAsJson(ctx))};
  for (const id of fileIds) {
    if (!(await isOpenPhoto(ctx, id))) continue;
    yield await ctx.services.storage.get(id).then(
      (input) => ({name: `photos/${id}.jpg`, input}),
      (error) => {
        if (!isMissing(error)) throw error;
        const input = 'This photo is missing from the server.';
        return {name: `photos/${id}-missing.txt`, input};
      },
    );
  }
}

export function exportPatient(ctx) {
  const {query, record, reply} = ctx;
  const file = `patient-${record.id}.${query.photos ? 'zip' : 'json'}`;
  reply.header('content-disposition', `attachment; filename="${file}"`);
  if (!query.photos) return recordAsJson(ctx);
  reply.type('application/zip');
  return makeZip(recordWithPhotos(ctx));
}
