import {createWriteStream, openAsBlob, statSync} from 'node:fs';
import {access, mkdir, readdir, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {newId} from '../../base/core/ids.js';
import {throttle} from '../../base/requests/tries.js';
import {forbidden, tooLarge} from '../../base/core/errors.js';
import {filePart, refuseBrokenForm, refusingPast} from './multipart.js';
import {requireRoomFor} from './quota.js';
import {storageKeys} from './store.js';

const MB = 1024 * 1024;
const PHOTO_LIMIT = {bytes: 20 * MB, sentence: 'A photo may be at most 20 MB.'};
const VIDEO_LIMITS = {
  reviewer: {bytes: 2048 * MB - 1, sentence: 'A video may be at most 2 GB.'},
  therapist: {bytes: 200 * MB, sentence: 'A video may be at most 200 MB.'},
};
// Tools such as curl name no type for a video.
const VIDEO_NAME = /\.(mp4|m4v|mov|webm)$/i;
const FORM_OVERHEAD = 16 * 1024;
const UPLOAD_LIMIT = {name: 'uploads', most: 300, minutes: 60};

const ABANDONED_AFTER_MS = 2 * 3_600_000;

export const uploadsFolder = ({dataDir}) => join(dataDir, 'uploads');

/** Clears what a server that was killed had half received. */
export async function removeAbandonedUploads({settings}) {
  const folder = uploadsFolder(settings);
  await mkdir(folder, {recursive: true});
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const file = statSync(path, {throwIfNoEntry: false});
    if (Date.now() - file?.mtimeMs > ABANDONED_AFTER_MS) await rm(path);
  }
}

// Making it anew would hide from the health check that the earlier files are gone.
async function requireFilesFolder({s3, filesDir}) {
  if (!s3) await access(filesDir);
}

async function readPhoto(path) {
  const {cleanPhoto} = await import('./photos.js');
  const {photo, thumbnail} = await cleanPhoto(path);
  return {
    kind: 'photo',
    contentType: 'image/jpeg',
    blobs: [new Blob([photo]), new Blob([thumbnail])],
  };
}

async function readVideo(path) {
  const {cleanVideo} = await import('./video/index.js');
  const contentType = await cleanVideo(path);
  return {kind: 'video', contentType, blobs: [await openAsBlob(path)]};
}

// The row comes first, as discarded, so that bytes which a failure leaves behind are removed.
async function store(ctx, id, {blobs, ...content}) {
  const {db, account, services} = ctx;
  const now = services.clock.now();
  const file = {
    id,
    ...content,
    ownerId: account.id,
    bytes: blobs[0].size,
    thumbnailBytes: blobs[1]?.size,
    createdAt: now,
    discardedAt: now,
  };
  await db.insertInto('files').values(file).execute();
  // Counted with its own row, so that uploads at one time cannot all slip in.
  await requireRoomFor(ctx).catch(async (error) => {
    await db.deleteFrom('files').where('id', '=', id).execute();
    throw error;
  });
  await Promise.all(
    storageKeys(file).map((key, index) =>
      services.storage.put(key, blobs[index]),
    ),
  );
  return file;
}

/** Streams the upload to storage, and returns its row. */
export async function receiveUpload(ctx) {
  const {account, request, settings} = ctx;
  await throttle(ctx, UPLOAD_LIMIT, account.id);
  const part = await filePart(request);
  const isVideo =
    part.mimetype.startsWith('video/') || VIDEO_NAME.test(part.filename);
  const limit = isVideo ? VIDEO_LIMITS[account.role] : PHOTO_LIMIT;
  const id = newId();
  const path = join(uploadsFolder(settings), id);
  try {
    if (!limit) throw forbidden('This account may upload photos only.');
    const declared = (request.headers['content-length'] ?? 0) - FORM_OVERHEAD;
    if (declared > limit.bytes) throw tooLarge(limit.sentence);
    if (isVideo) await requireRoomFor(ctx, Math.max(declared, 0));
    await requireFilesFolder(settings);
    await mkdir(uploadsFolder(settings), {recursive: true});
    const spool = createWriteStream(path, {mode: 0o600});
    await pipeline(part.file, refusingPast(limit), spool).catch(
      refuseBrokenForm,
    );
    // The client now waits in silence, and a large video takes long to store.
    request.raw.socket.setTimeout?.(0);
    const read = isVideo ? readVideo : readPhoto;
    return await store(ctx, id, await read(path));
  } catch (error) {
    // The rest is thrown away as it comes, so the client can finish and hear why.
    request.raw.unpipe().resume();
    throw error;
  } finally {
    await rm(path, {force: true});
  }
}
