import {MOST_OWN_EXERCISES, ownExercise} from '#domain/exercises/schemas.js';
import {uploadedFile} from '#domain/fields.js';
import {fold} from '#domain/search.js';
import {conflict, invalid} from '../../base/core/errors.js';
import {newId} from '../../base/core/ids.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {requireOwnFile} from '../files/store.js';

export const exerciseView = ({therapistId, foldedName, ...exercise}) =>
  exercise;

async function checkedRow(ctx) {
  const {body, record} = ctx;
  const foldedName = fold(body.name);
  const namesake = await ctx
    .own('exercises')
    .select('id')
    .where('foldedName', '=', foldedName)
    .executeTakeFirst();
  if (namesake && namesake.id !== record?.id) {
    throw invalid({name: 'You have an exercise with this name already.'});
  }
  if (body.photoUrl) await requireOwnFile(ctx, body.photoUrl, 'photoUrl');
  if (uploadedFile.safeParse(body.videoUrl).success) {
    await requireOwnFile(ctx, body.videoUrl, 'videoUrl', 'video');
  }
  return {...body, foldedName, isSaved: true};
}

/** How many more exercises the therapist can keep. */
export async function roomLeft(db, therapistId) {
  const {kept} = await db
    .selectFrom('exercises')
    .select((select) => select.fn.countAll().as('kept'))
    .where('therapistId', '=', therapistId)
    .executeTakeFirst();
  return MOST_OWN_EXERCISES - Number(kept);
}

async function saved(ctx, statement) {
  const row = await statement.returningAll().executeTakeFirst();
  ctx.changed(row.therapistId, 'exercise', row.id);
  return exerciseView(row);
}

async function createExercise(ctx) {
  const therapistId = ctx.account.id;
  if ((await roomLeft(ctx.db, therapistId)) <= 0) {
    throw conflict(
      'too-many-exercises',
      `You can keep ${MOST_OWN_EXERCISES} exercises. Delete one first.`,
    );
  }
  const row = {...(await checkedRow(ctx)), id: newId(), therapistId, uses: 0};
  return saved(ctx, ctx.db.insertInto('exercises').values(row));
}

async function changeExercise(ctx) {
  const row = await checkedRow(ctx);
  return saved(
    ctx,
    ctx.db.updateTable('exercises').set(row).where('id', '=', ctx.record.id),
  );
}

async function deleteExercise(ctx) {
  const {id, therapistId} = ctx.record;
  await ctx.db.deleteFrom('exercises').where('id', '=', id).execute();
  ctx.changed(therapistId, 'exercise', id);
}

async function listExercises(ctx) {
  const {items, next} = await page(
    ctx.own('exercises').selectAll(),
    ctx.query,
    {
      by: ['foldedName', 'id'],
      direction: 'asc',
    },
  );
  return {items: items.map(exerciseView), next};
}

export const ownRoutes = [
  {
    method: 'GET',
    path: '/exercises',
    summary: "List the therapist's own exercises, by name",
    role: 'therapist',
    query: pageQuery,
    handle: listExercises,
  },
  {
    method: 'POST',
    path: '/exercises',
    summary: 'Keep an exercise of your own, with a photo or a video',
    role: 'therapist',
    body: ownExercise,
    handle: createExercise,
  },
  {
    method: 'PUT',
    path: '/exercises/:id',
    summary: 'Change an own exercise. Plans that have it stay as they are.',
    role: 'therapist',
    owns: 'exercises',
    body: ownExercise,
    handle: changeExercise,
  },
  {
    method: 'DELETE',
    path: '/exercises/:id',
    summary: 'Delete an own exercise. Plans that have it stay as they are.',
    role: 'therapist',
    owns: 'exercises',
    handle: deleteExercise,
  },
];
