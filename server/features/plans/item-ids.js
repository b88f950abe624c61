import {newId} from '../../base/core/ids.js';

/**
 * Keeps the ids that a client gave, which lets two devices tell items apart.
 * One that is missing, repeated or copied from a published plan is replaced.
 */
export async function withOwnIds(ctx, items) {
  const given = items.flatMap(({id}) => id ?? []);
  const published =
    given.length === 0
      ? []
      : await ctx.db
          .selectFrom('planItems')
          .select('id')
          .where('id', 'in', given)
          .execute();
  const taken = new Set(published.map(({id}) => id));
  return items.map((item) => {
    const id = item.id && !taken.has(item.id) ? item.id : newId();
    taken.add(id);
    return {...item, id};
  });
}
