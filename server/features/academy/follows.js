import {expertView} from '../experts/view.js';
import {page, pageQuery} from '../../base/http/paging.js';

export const loadFollows = (ctx, expertIds) =>
  ctx
    .own('expertFollows')
    .select(['expertId as id', 'followedAt'])
    .where('expertId', 'in', expertIds)
    .execute();

async function presentExperts(ctx, experts) {
  if (!experts.length) return [];
  const ids = experts.map(({id}) => id);
  const followed = new Set((await loadFollows(ctx, ids)).map(({id}) => id));
  const counts = await ctx.db
    .selectFrom('courses')
    .select(['expertId', ({fn}) => fn.countAll().as('count')])
    .where('expertId', 'in', ids)
    .groupBy('expertId')
    .execute();
  const countOf = new Map(counts.map(({expertId, count}) => [expertId, count]));
  return experts.map((expert) => ({
    ...expertView(expert),
    courseCount: countOf.get(expert.id) ?? 0,
    following: followed.has(expert.id),
  }));
}

async function listExperts(ctx) {
  const experts = ctx.db.selectFrom('experts').selectAll();
  const {items, next} = await page(experts, ctx.query, {
    by: ['foldedName', 'id'],
  });
  return {items: await presentExperts(ctx, items), next};
}

const readExpert = async (ctx) => (await presentExperts(ctx, [ctx.record]))[0];

async function follow(ctx) {
  const {account, record, now} = ctx;
  await ctx.db
    .insertInto('expertFollows')
    .values({therapistId: account.id, expertId: record.id, followedAt: now})
    .onConflict((clash) => clash.doNothing())
    .execute();
  ctx.changed(account.id, 'expertFollow', record.id);
  return readExpert(ctx);
}

async function unfollow(ctx) {
  const {account, record} = ctx;
  await ctx.db
    .deleteFrom('expertFollows')
    .where('therapistId', '=', account.id)
    .where('expertId', '=', record.id)
    .execute();
  ctx.changed(account.id, 'expertFollow', record.id);
}

const ofExpert = {role: 'therapist', finds: 'experts'};

export const expertRoutes = [
  {
    method: 'GET',
    path: '/experts',
    summary: 'Experts by name',
    role: 'therapist',
    query: pageQuery,
    handle: listExperts,
  },
  {
    ...ofExpert,
    method: 'GET',
    path: '/experts/:id',
    summary: 'An expert',
    handle: readExpert,
  },
  {
    ...ofExpert,
    method: 'PUT',
    path: '/experts/:id/follow',
    summary: 'Follow an expert',
    handle: follow,
  },
  {
    ...ofExpert,
    method: 'DELETE',
    path: '/experts/:id/follow',
    summary: 'Stop following an expert',
    handle: unfollow,
  },
];
