import {reflectionEditSchema} from '#domain/learning/schemas.js';
import {changesOf} from './merge.js';
import {loadReflections} from './read.js';

// Any activity will do: text written offline is kept even if the mark was taken back meanwhile.
async function saveReflection(ctx) {
  const {id} = ctx.record;
  const [stored = {id, reflection: ''}] = await loadReflections(ctx, [id]);
  const {reflection} = {...stored, ...changesOf(stored, ctx.body)};
  await ctx.db
    .insertInto('activityReflections')
    .values({therapistId: ctx.account.id, activityId: id, reflection})
    .onConflict((clash) =>
      clash.columns(['therapistId', 'activityId']).doUpdateSet({reflection}),
    )
    .execute();
  ctx.changed(ctx.account.id, 'activityReflection', id);
  return {id, reflection};
}

export const reflectionRoute = {
  method: 'PATCH',
  path: '/activities/:id/reflection',
  summary: 'Write a private reflection on an activity',
  finds: 'activities',
  body: reflectionEditSchema,
  handle: saveReflection,
};
