import {Readable} from 'node:stream';
import parseRange from 'range-parser';
import {z} from 'zod';
import {oneOf} from '#domain/fields.js';
import {ApiError, notFound} from '../../base/core/errors.js';
import {mayRead} from './access.js';
import {cleanEarlierVideos} from './earlier-videos.js';
import {discardUnused, removeDiscarded} from './removal.js';
import {fileUrl, thumbnailKey} from './store.js';
import {receiveUpload, removeAbandonedUploads} from './upload.js';

const EVERYONE = ['therapist', 'patient', 'reviewer'];

function askedRange({request, reply}, bytes) {
  const ranges = parseRange(bytes, request.headers.range ?? '');
  if (ranges === -1) {
    reply.header('content-range', `bytes */${bytes}`);
    throw new ApiError(416, 'invalid', 'That range is outside the file.');
  }
  return ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

async function download(ctx) {
  const {record: file, query, reply, services} = ctx;
  if (!(await mayRead(ctx, file))) throw notFound();
  const [key, bytes] =
    query.size === 'thumbnail' && file.thumbnailBytes
      ? [thumbnailKey(file.id), file.thumbnailBytes]
      : [file.id, file.bytes];
  const range = askedRange(ctx, bytes);
  const stream =
    ctx.request.method === 'HEAD'
      ? Readable.from([])
      : await services.storage.get(key, range);
  reply.type(file.contentType).headers({
    'accept-ranges': 'bytes',
    'content-length': range ? range.end - range.start + 1 : bytes,
  });
  if (range) {
    reply
      .code(206)
      .header('content-range', `bytes ${range.start}-${range.end}/${bytes}`);
  }
  return stream;
}

async function keepUpload({db, prepared: {id, kind}}) {
  await db
    .updateTable('files')
    .set({discardedAt: null})
    .where('id', '=', id)
    .execute();
  return {url: fileUrl(id), kind};
}

export default {
  routes: [
    {
      method: 'POST',
      path: '/files',
      summary: 'Upload a photo or a video, as the multipart field "file"',
      role: EVERYONE,
      lock: false,
      prepare: receiveUpload,
      handle: keepUpload,
    },
    {
      method: 'GET',
      path: '/files/:id',
      summary: 'A file, or a range of it, for someone entitled to it',
      role: EVERYONE,
      finds: 'files',
      linkable: true,
      query: z.object({size: oneOf(['thumbnail']).optional()}),
      handle: download,
    },
  ],
  chores: [
    {name: 'unused files', seconds: 60, run: discardUnused},
    {name: 'discarded files', seconds: 600, run: removeDiscarded},
    {name: 'earlier videos', seconds: 10, run: cleanEarlierVideos},
    {name: 'abandoned uploads', seconds: 3600, run: removeAbandonedUploads},
  ],
};
