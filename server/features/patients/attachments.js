import {attachmentSchema, MOST_PHOTOS} from '#domain/patients/schemas.js';
import {newId} from '../../base/core/ids.js';
import {discardFiles} from '../files/removal.js';
import {requireOwnFile} from '../files/store.js';
import {recordHistory} from '../history/record.js';
import {conflict} from '../../base/core/errors.js';
import {page, pageQuery} from '../../base/http/paging.js';

export const ATTACHMENT_COLUMNS = [
  'id',
  'patientId',
  'url',
  'kind',
  'createdAt',
];

const attachmentsOf = (ctx, patient) =>
  ctx.own('attachments').where('patientId', '=', patient.id);

// The history entry has the photo's id, so that removing the photo rewrites it.
async function notePhoto(ctx, {id, patientId, createdAt}, data) {
  const therapistId = ctx.account.id;
  await recordHistory(ctx, {
    id,
    therapistId,
    patientId,
    kind: 'photo',
    at: createdAt,
    data,
  });
  ctx.changed(therapistId, 'patientPhotos', patientId);
}

async function refuseOneTooMany(ctx, patient) {
  const {count} = await attachmentsOf(ctx, patient)
    .select(({fn}) => fn.countAll().as('count'))
    .executeTakeFirst();
  if (count >= MOST_PHOTOS) {
    throw conflict(
      'too-many-photos',
      `A record holds ${MOST_PHOTOS} photos. Remove one first.`,
    );
  }
}

const addAttachment = {
  method: 'POST',
  path: '/patients/:id/attachments',
  summary: 'Attach an uploaded photo to a patient',
  role: 'therapist',
  owns: 'patients',
  body: attachmentSchema,
  async handle(ctx) {
    const {id = newId(), url} = ctx.body;
    const {id: patientId, therapistId} = ctx.record;
    await requireOwnFile(ctx, url, 'url');
    await refuseOneTooMany(ctx, ctx.record);
    const attachment = {id, patientId, url, kind: 'photo', createdAt: ctx.now};
    await ctx.db
      .insertInto('attachments')
      .values({...attachment, therapistId})
      .execute();
    await notePhoto(ctx, attachment, {event: 'added', url});
    return attachment;
  },
};

const listAttachments = {
  method: 'GET',
  path: '/patients/:id/attachments',
  summary: "A patient's photos, newest first",
  role: 'therapist',
  owns: 'patients',
  query: pageQuery,
  handle: (ctx) =>
    page(attachmentsOf(ctx, ctx.record).select(ATTACHMENT_COLUMNS), ctx.query, {
      by: ['createdAt', 'id'],
      direction: 'desc',
    }),
};

const removeAttachment = {
  method: 'DELETE',
  path: '/attachments/:id',
  summary: 'Remove a photo',
  role: 'therapist',
  owns: 'attachments',
  async handle(ctx) {
    const {id, url} = ctx.record;
    await ctx.db.deleteFrom('attachments').where('id', '=', id).execute();
    await discardFiles(ctx, [url]);
    await notePhoto(ctx, ctx.record, {event: 'removed'});
  },
};

export const attachmentRoutes = [
  addAttachment,
  listAttachments,
  removeAttachment,
];

export async function discardPhotosOf(ctx, patient) {
  const photos = await ctx.db
    .deleteFrom('attachments')
    .where('patientId', '=', patient.id)
    .returning('url')
    .execute();
  await discardFiles(
    ctx,
    photos.map(({url}) => url),
  );
}
