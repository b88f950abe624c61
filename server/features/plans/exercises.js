import pick from 'lodash/pick.js';
import uniqBy from 'lodash/uniqBy.js';
import {fold} from '#domain/search.js';
import {newId} from '../../base/core/ids.js';

const REMEMBERED = [
  'name',
  'sets',
  'reps',
  'holdSec',
  'instructions',
  'videoUrl',
];

export const exerciseView = (row) => pick(row, ['id', 'uses', ...REMEMBERED]);

/** Adds a published plan's exercises to the therapist's list, or counts their use. */
export async function rememberExercises(ctx, therapistId, items) {
  const rows = items
    .filter(({type}) => type === 'exercise')
    .map((item) => ({
      ...pick(item, REMEMBERED),
      id: newId(),
      therapistId,
      foldedName: fold(item.name),
      uses: 1,
    }));
  if (rows.length === 0) return;
  const stored = await ctx.db
    .insertInto('exercises')
    .values(uniqBy(rows, 'foldedName'))
    .onConflict((clash) =>
      clash.columns(['therapistId', 'foldedName']).doUpdateSet((eb) => ({
        ...Object.fromEntries(
          REMEMBERED.map((field) => [field, eb.ref(`excluded.${field}`)]),
        ),
        uses: eb('exercises.uses', '+', 1),
      })),
    )
    .returning('id')
    .execute();
  for (const {id} of stored) ctx.changed(therapistId, 'exercise', id);
}
