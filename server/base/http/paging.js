import {sql} from 'kysely';
import {z} from 'zod';
import {wholeNumber} from '#domain/fields.js';
import {invalid} from '../core/errors.js';

/** The query of every list. Extend it with the list's own filters. */
export const pageQuery = z.object({
  limit: wholeNumber(1, 500).default(50),
  cursor: z.string().max(4000).optional(),
});

const malformed = () =>
  invalid({cursor: 'This cursor is malformed. Start from the first page.'});

export const encodeCursor = (values) =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

export function decodeCursor(cursor, schema) {
  try {
    const json = Buffer.from(cursor, 'base64url').toString();
    const values = schema.parse(JSON.parse(json));
    if (!values.some((value) => `${value}`.includes('\0'))) return values;
  } catch {
    throw malformed();
  }
  throw malformed();
}

/** A condition: the row comes after `values` in the order of `columns`. */
export const after = (columns, direction, values) =>
  sql`(${sql.join(columns.map((column) => sql.ref(column)))}) ${sql.raw(direction === 'desc' ? '<' : '>')} (${sql.join(values)})`;

/**
 * One page of `select`, as `{items, next}`. `by` lists selected columns that are
 * never null and together unique; `integers` names those that are not text.
 */
export async function page(
  select,
  {limit, cursor},
  {by, direction = 'asc', integers = []},
) {
  let query = by.reduce((q, column) => q.orderBy(column, direction), select);
  if (cursor) {
    const parts = by.map((column) =>
      integers.includes(column) ? z.int32() : z.string(),
    );
    const values = decodeCursor(cursor, z.tuple(parts));
    query = query.where(after(by, direction, values));
  }
  const rows = await query.limit(limit + 1).execute();
  const items = rows.slice(0, limit);
  const valueOf = (column) => items.at(-1)[column.split('.').at(-1)];
  return {
    items,
    next: rows.length > limit ? encodeCursor(by.map(valueOf)) : null,
  };
}
