import {monthIn} from '#domain/earnings/months.js';
import {newId} from '../../base/core/ids.js';

async function recordEarning(ctx, source, {id, therapistId, patientId, fee}) {
  const {timeZone} = await ctx.db
    .selectFrom('accounts')
    .select('timeZone')
    .where('id', '=', therapistId)
    .executeTakeFirstOrThrow();
  const earning = {
    id: newId(),
    therapistId,
    patientId,
    source,
    sourceId: id,
    amount: fee,
    month: monthIn(timeZone, ctx.now),
    earnedAt: ctx.now,
  };
  await ctx.db.insertInto('earnings').values(earning).execute();
  ctx.emit(therapistId, 'stale', {tags: ['Earning']});
}

export const earningListeners = {
  'consultation-closed': (ctx, {consultation}) =>
    recordEarning(ctx, 'consultation', consultation),
  async 'plan-published'(ctx, {plan}) {
    if (plan.fee > 0) await recordEarning(ctx, 'plan', plan);
  },
};
