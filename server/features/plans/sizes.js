// A draft or template can be a megabyte long, so lists weigh their rows before reading them.
import {sql} from 'kysely';
import {encodeCursor, page} from '../../base/http/paging.js';

const PAGE_CHARACTERS = 2_000_000;
const ORDER = ['createdAt', 'id'];

/** The characters in these JSON columns of a row. */
export const sizeOf = (...columns) =>
  sql.join(
    columns.map(
      (column) => sql`coalesce(length(cast(${sql.ref(column)} as varchar)), 0)`,
    ),
    sql` + `,
  );

/** The first row, and those after it while their `size` stays within `most`. */
export function firstWithin(rows, most) {
  let total = 0;
  return rows.filter(({size}, index) => (total += size) <= most || index === 0);
}

/** One page of whole rows, which ends early if they are long. */
export async function newestFirst(select, size, query) {
  const {items, next} = await page(
    select.select([...ORDER, sql`${size}`.as('size')]),
    query,
    {by: ORDER, direction: 'desc'},
  );
  if (items.length === 0) return {rows: [], next};
  const kept = firstWithin(items, PAGE_CHARACTERS);
  const rows = await select
    .selectAll()
    .where(
      'id',
      'in',
      kept.map(({id}) => id),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const last = kept.at(-1);
  return {
    rows,
    next:
      kept.length < items.length
        ? encodeCursor(ORDER.map((column) => last[column]))
        : next,
  };
}
