// The videos and photos that plan items name.
import {sql} from 'kysely';
import {uploadedFile} from '#domain/fields.js';
import {fileIdOf, namedIn} from '../files/store.js';

const KIND_OF_FIELD = {videoUrl: 'video', photoUrl: 'photo'};

const uploadsOf = (items) =>
  items.flatMap((item, index) =>
    Object.entries(KIND_OF_FIELD)
      .filter(([field]) => uploadedFile.safeParse(item[field]).success)
      .map(([field, kind]) => ({
        path: `items.${index}.${field}`,
        id: fileIdOf(item[field]),
        kind,
      })),
  );

/** Naming a file in a plan opens it to the patient, so it must be the therapist's own. */
export async function mediaProblems({db, account}, items) {
  const uploads = uploadsOf(items);
  if (uploads.length === 0) return {};
  const files = await db
    .selectFrom('files')
    .select(['id', 'kind'])
    .where(
      'id',
      'in',
      uploads.map(({id}) => id),
    )
    .where('ownerId', '=', account.id)
    .execute();
  const kindOf = new Map(files.map(({id, kind}) => [id, kind]));
  return Object.fromEntries(
    uploads
      .filter(({id, kind}) => kindOf.get(id) !== kind)
      .map(({path, kind}) => [path, `Upload the ${kind} first.`]),
  );
}

/**
 * Every video of a therapist counts as in use: a draft that waits on a phone may
 * name it, for any length of time, and the phone keeps no copy to send again.
 */
const asExerciseVideo = (select) =>
  select
    .selectFrom('accounts')
    .whereRef('accounts.id', '=', 'files.ownerId')
    .where('accounts.role', '=', 'therapist')
    .where('accounts.deletedAt', 'is', null)
    .where('files.kind', '=', 'video');

/** A draft or a template keeps its photo after the exercise that it came from is deleted. */
const withinJson = (table, column) => (select) =>
  select
    .selectFrom(table)
    .whereRef(`${table}.therapistId`, '=', 'files.ownerId')
    .where(
      sql`cast(${sql.ref(column)} as varchar)`,
      'like',
      sql`'%' || files.id || '%'`,
    );

export const planFileUses = [
  asExerciseVideo,
  namedIn('planItems', 'photoUrl'),
  namedIn('planItems', 'videoUrl'),
  withinJson('plans', 'draftItems'),
  withinJson('planTemplates', 'items'),
];

export async function isPrescribedFile({db, account}, {url}) {
  if (account.role !== 'patient') return false;
  const item = await db
    .selectFrom('patients')
    .innerJoin('planItems', 'planItems.patientId', 'patients.id')
    .select('planItems.id')
    .where('linkedAppUserId', '=', account.id)
    .where((where) =>
      where.or([where('videoUrl', '=', url), where('photoUrl', '=', url)]),
    )
    .limit(1)
    .executeTakeFirst();
  return item !== undefined;
}
