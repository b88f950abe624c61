// Cleans the videos that a release before 0.3.0 stored.
import {createWriteStream, openAsBlob} from 'node:fs';
import {mkdir, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {sql} from 'kysely';
import {ApiError} from '../../base/core/errors.js';
import {newId} from '../../base/core/ids.js';
import {isMissing} from '../../base/storage/storage.js';
import {uploadsFolder} from './upload.js';

// Few, since a server that is stopping waits for them.
const AT_A_TIME = 10;

/** Replaces the stored bytes, and gives their count. */
async function cleanStored({settings, storage}, id) {
  const {cleanVideo} = await import('./video/index.js');
  const path = join(uploadsFolder(settings), newId());
  await mkdir(uploadsFolder(settings), {recursive: true});
  try {
    await pipeline(
      await storage.get(id),
      createWriteStream(path, {mode: 0o600}),
    );
    await cleanVideo(path);
    const blob = await openAsBlob(path);
    await storage.replace(id, blob);
    return blob.size;
  } finally {
    await rm(path, {force: true});
  }
}

export async function cleanEarlierVideos(services) {
  const {db, logError} = services;
  const videos = await db
    .selectFrom('files')
    .select('id')
    .where(sql.ref('awaitsCleaning'))
    .where('discardedAt', 'is', null)
    .orderBy(sql`random()`)
    .limit(AT_A_TIME)
    .execute();
  for (const {id} of videos) {
    const finish = (changes) =>
      db
        .updateTable('files')
        .set({awaitsCleaning: false, ...changes})
        .where('id', '=', id)
        .execute();
    try {
      await finish({bytes: await cleanStored(services, id)});
    } catch (error) {
      logError(error, `cleaning the video ${id}`);
      // Trying again cannot mend a damaged or lost video.
      if (error instanceof ApiError || isMissing(error)) await finish();
    }
  }
}
