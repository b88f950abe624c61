import {PostgresAdapter, PostgresDialect, sql} from 'kysely';
import pg from 'pg';
import {fromList} from './lists.js';
import {PipeliningDriver} from './postgres-driver.js';

const {INT8, NUMERIC} = pg.types.builtins;

const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

// An array inside a subquery has no known length, so one plan serves every list.
// Otherwise PostgreSQL plans each short list anew, which costs more than running it.
class ListAdapter extends PostgresAdapter {
  isAmong(column) {
    const values = fromList((list) => list);
    return sql`${sql.ref(column)} = any((select ${values}::text[])::text[])`;
  }

  jsonTextOf(columns) {
    const fields = sql.raw(columns.map((column) => `"${column}"`).join());
    return sql`(select row_to_json(fields)::text from (select ${fields}) as fields)`;
  }

  rowsLike(table, columns) {
    // The second array is never used, but gives the first its column's type.
    const arrays = columns.map((column) => {
      const values = fromList((rows) => rows.map((row) => row[column]));
      const typed = sql`array[(null::${sql.id(table)}).${sql.id(column)}]`;
      return sql`unnest((select coalesce(${values}, ${typed}))) as ${sql.id(column)}`;
    });
    return sql`(select ${sql.join(arrays)})`;
  }
}

export function postgresDialect(connectionString, poolSize) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 30_000,
    idleTimeoutMillis: 60_000,
    max: poolSize,
    pipeline: true,
    types,
  });
  // The pool replaces an idle connection that the database closed.
  pool.on('error', () => {});
  return Object.assign(new PostgresDialect({pool}), {
    createAdapter: () => new ListAdapter(),
    createDriver: () => new PipeliningDriver(pool),
  });
}
