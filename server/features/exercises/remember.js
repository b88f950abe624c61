import pick from 'lodash/pick.js';
import uniqBy from 'lodash/uniqBy.js';
import {exerciseOf} from '#domain/exercises/lookup.js';
import {fold} from '#domain/search.js';
import {newId} from '../../base/core/ids.js';
import {roomLeft} from './own.js';

const REMEMBERED = [
  'name',
  'sets',
  'reps',
  'holdSec',
  'minutes',
  'instructions',
  'videoUrl',
];

/**
 * Counts the use of a published plan's exercises that are not the library's. One that the
 * therapist has not saved is kept as it was last prescribed.
 */
export async function rememberExercises(ctx, therapistId, items) {
  const rows = items
    .filter((item) => item.type === 'exercise' && !exerciseOf(item))
    .map((item) => ({
      ...pick(item, REMEMBERED),
      id: newId(),
      therapistId,
      foldedName: fold(item.name),
      uses: 1,
    }));
  if (rows.length === 0 || (await roomLeft(ctx.db, therapistId)) <= 0) return;
  const unlessSaved = (eb, field) =>
    eb
      .case()
      .when(eb.ref('exercises.isSaved'))
      .then(eb.ref(`exercises.${field}`))
      .else(eb.ref(`excluded.${field}`))
      .end();
  const stored = await ctx.db
    .insertInto('exercises')
    .values(uniqBy(rows, 'foldedName'))
    .onConflict((clash) =>
      clash.columns(['therapistId', 'foldedName']).doUpdateSet((eb) => ({
        ...Object.fromEntries(
          REMEMBERED.map((field) => [field, unlessSaved(eb, field)]),
        ),
        uses: eb('exercises.uses', '+', 1),
      })),
    )
    .returning('id')
    .execute();
  for (const {id} of stored) ctx.changed(therapistId, 'exercise', id);
}
