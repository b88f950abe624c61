import {uploadedFile} from '#domain/fields.js';
import {fileIdOf} from '../files/store.js';

const isUpload = (url) => uploadedFile.safeParse(url).success;

/** Naming a file in a plan opens it to the patient, so it must be the therapist's own video. */
export async function videoProblems({db, account}, items) {
  const ids = items
    .map(({videoUrl}) => videoUrl)
    .filter(isUpload)
    .map(fileIdOf);
  if (ids.length === 0) return {};
  const videos = await db
    .selectFrom('files')
    .select('id')
    .where('id', 'in', ids)
    .where('ownerId', '=', account.id)
    .where('kind', '=', 'video')
    .execute();
  const own = new Set(videos.map(({id}) => id));
  return Object.fromEntries(
    items.flatMap(({videoUrl}, index) =>
      isUpload(videoUrl) && !own.has(fileIdOf(videoUrl))
        ? [[`items.${index}.videoUrl`, 'Upload the video first.']]
        : [],
    ),
  );
}

/**
 * Every video of a therapist counts as in use: a draft that waits on a phone may
 * name it, for any length of time, and the phone keeps no copy to send again.
 */
export const asExerciseVideo = (select) =>
  select
    .selectFrom('accounts')
    .whereRef('accounts.id', '=', 'files.ownerId')
    .where('accounts.role', '=', 'therapist')
    .where('files.kind', '=', 'video');

export async function isPrescribedVideo({db, account}, file) {
  if (account.role !== 'patient') return false;
  const item = await db
    .selectFrom('patients')
    .innerJoin('planItems', 'planItems.patientId', 'patients.id')
    .select('planItems.id')
    .where('linkedAppUserId', '=', account.id)
    .where('videoUrl', '=', file.url)
    .limit(1)
    .executeTakeFirst();
  return item !== undefined;
}
