import {targetSchema} from '#domain/learning/schemas.js';
import {targetView} from './read.js';

async function setTarget(ctx) {
  const {year, hours = null} = ctx.body;
  await ctx.db
    .insertInto('learningTargets')
    .values({therapistId: ctx.account.id, year, hours})
    .onConflict((clash) =>
      clash.columns(['therapistId', 'year']).doUpdateSet({hours}),
    )
    .execute();
  const target = targetView({year, hours});
  ctx.changed(ctx.account.id, 'learningTarget', target.id);
  return target;
}

export const targetRoute = {
  method: 'POST',
  path: '/learning/targets',
  summary: 'Set the hours to reach in a year and those after it',
  body: targetSchema,
  handle: setTarget,
};
