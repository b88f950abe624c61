// The therapist's own entries, for learning that no organiser here marked.
import isEmpty from 'lodash/isEmpty.js';
import {dateIn} from '#domain/calendar.js';
import {
  ENTRY_DEFAULTS,
  MOST_ENTRIES,
  MOST_PHOTOS,
  entryDateErrors,
  entryEditSchema,
  newEntrySchema,
  photoSchema,
} from '#domain/learning/schemas.js';
import {conflict, refuseFields} from '../../base/core/errors.js';
import {newId} from '../../base/core/ids.js';
import {discardFiles} from '../files/removal.js';
import {requireOwnFile} from '../files/store.js';
import {changesOf} from './merge.js';
import {loadEntries} from './read.js';

// Each device dates by its own zone, and none is ahead of this one.
const EARLIEST_ZONE = 'Pacific/Kiritimati';

const refuseFuture = ({now}, entry) =>
  refuseFields(entryDateErrors(entry, dateIn(EARLIEST_ZONE, now)));

async function refuseAt(most, rows, message) {
  const {count} = await rows
    .select(({fn}) => fn.countAll().as('count'))
    .executeTakeFirst();
  if (count >= most) throw conflict('too-many', message);
}

async function insertOwn({db, account, now}, table, row) {
  await db
    .insertInto(table)
    .values({...row, therapistId: account.id, createdAt: now})
    .onConflict((clash) => clash.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => conflict('exists', 'This id is in use.'));
}

async function answerChanged(ctx, id) {
  ctx.changed(ctx.account.id, 'learningEntry', id);
  return (await loadEntries(ctx, [id]))[0];
}

async function addEntry(ctx) {
  const entry = {...ENTRY_DEFAULTS, id: newId(), ...ctx.body};
  refuseFuture(ctx, entry);
  await refuseAt(
    MOST_ENTRIES,
    ctx.own('learningEntries'),
    `A record holds ${MOST_ENTRIES} entries of your own. Delete an old one first.`,
  );
  await insertOwn(ctx, 'learningEntries', entry);
  return answerChanged(ctx, entry.id);
}

async function editEntry(ctx) {
  const {db, record, body} = ctx;
  const changes = changesOf(record, body);
  refuseFuture(ctx, changes);
  if (!isEmpty(changes)) {
    await db
      .updateTable('learningEntries')
      .set(changes)
      .where('id', '=', record.id)
      .execute();
  }
  return answerChanged(ctx, record.id);
}

async function deletePhotos(ctx, column, value) {
  const photos = await ctx.db
    .deleteFrom('learningPhotos')
    .where(column, '=', value)
    .returning('url')
    .execute();
  await discardFiles(
    ctx,
    photos.map(({url}) => url),
  );
}

async function deleteEntry(ctx) {
  const {id} = ctx.record;
  await deletePhotos(ctx, 'entryId', id);
  await ctx.db.deleteFrom('learningEntries').where('id', '=', id).execute();
  ctx.changed(ctx.account.id, 'learningEntry', id);
}

async function addPhoto(ctx) {
  const entryId = ctx.record.id;
  await requireOwnFile(ctx, ctx.body.url, 'url');
  await refuseAt(
    MOST_PHOTOS,
    ctx.own('learningPhotos').where('entryId', '=', entryId),
    `An entry holds ${MOST_PHOTOS} photos. Remove one first.`,
  );
  await insertOwn(ctx, 'learningPhotos', {id: newId(), ...ctx.body, entryId});
  return answerChanged(ctx, entryId);
}

async function removePhoto(ctx) {
  await deletePhotos(ctx, 'id', ctx.record.id);
  ctx.changed(ctx.account.id, 'learningEntry', ctx.record.entryId);
}

export const entryRoutes = [
  {
    method: 'POST',
    path: '/learning/entries',
    summary: 'Record learning that took place elsewhere',
    body: newEntrySchema,
    handle: addEntry,
  },
  {
    method: 'PATCH',
    path: '/learning/entries/:id',
    summary: 'Edit an entry, merging field by field',
    owns: 'learningEntries',
    body: entryEditSchema,
    handle: editEntry,
  },
  {
    method: 'DELETE',
    path: '/learning/entries/:id',
    summary: 'Delete an entry and its photos',
    owns: 'learningEntries',
    handle: deleteEntry,
  },
  {
    method: 'POST',
    path: '/learning/entries/:id/photos',
    summary: 'Attach an uploaded photo as evidence',
    owns: 'learningEntries',
    body: photoSchema,
    handle: addPhoto,
  },
  {
    method: 'DELETE',
    path: '/learning/photos/:id',
    summary: 'Remove a photo',
    owns: 'learningPhotos',
    handle: removePhoto,
  },
];
