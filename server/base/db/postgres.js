import {PostgresAdapter, PostgresDialect, sql} from 'kysely';
import mapValues from 'lodash/mapValues.js';
import pg from 'pg';
import {batched} from './batching/batched.js';
import {
  PipeliningClient,
  PipeliningDriver,
} from './batching/pipelining-driver.js';
import {fromList, listQuery} from './lists.js';
import {TIME_LIMITS} from './time-limits.js';

const {INT8, NUMERIC} = pg.types.builtins;

const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

const SQL_TYPES = {string: 'text', number: 'bigint', boolean: 'boolean'};

/** Runs a select once for each call's values, and numbers its rows by call. */
const lookupOfMany = (build, example) =>
  listQuery((db) => {
    const names = Object.keys(example).map((name) => sql.id(name));
    const arrays = Object.entries(example).map(([name, value]) => {
      const values = fromList((calls) => calls.map((call) => call[name]));
      return sql`(select ${values}::${sql.raw(SQL_TYPES[typeof value])}[])`;
    });
    const given = sql`unnest(${sql.join(arrays)}) with ordinality`;
    const values = mapValues(example, (_, name) => sql.id('_given', name));
    return db
      .selectFrom(given.as(sql`_given (${sql.join(names)}, _call)`))
      .crossJoinLateral(build(db, values).as('found'))
      .select('_call')
      .selectAll('found');
  });

// An array inside a subquery has no known length, so one plan serves every list.
// Otherwise PostgreSQL plans each short list anew, which costs more than running it.
class ListAdapter extends PostgresAdapter {
  isAmong(column) {
    const values = fromList((list) => list);
    return sql`${sql.ref(column)} = any((select ${values}::text[])::text[])`;
  }

  lookupOf(build, options) {
    let query;
    return batched(async (db, calls) => {
      query ??= lookupOfMany(build, calls[0]);
      const found = calls.map(() => []);
      for (const {_call, ...row} of await query(db, calls)) {
        found[_call - 1].push(row);
      }
      return found;
    }, options);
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

// Set by statement, since a pooler refuses these as connection parameters.
const WITH_TIME_LIMITS = {
  query_timeout: TIME_LIMITS.answerMs,
  onConnect: (client) =>
    client.query(`set lock_timeout = ${TIME_LIMITS.lockMs};
      set statement_timeout = ${TIME_LIMITS.statementMs};
      set idle_in_transaction_session_timeout = ${TIME_LIMITS.idleTransactionMs}`),
};
const BEGIN_WITH_TIME_LIMIT = `begin; set local lock_timeout = ${TIME_LIMITS.lockTryMs}`;

export function postgresDialect(connectionString, poolSize, {hasTimeLimits}) {
  const pool = new pg.Pool({
    Client: PipeliningClient,
    connectionString,
    connectionTimeoutMillis: TIME_LIMITS.connectMs,
    idleTimeoutMillis: 60_000,
    max: poolSize,
    types,
    ...(hasTimeLimits && WITH_TIME_LIMITS),
  });
  const begin = hasTimeLimits ? BEGIN_WITH_TIME_LIMIT : 'begin';
  // The pool replaces an idle connection that the database closed.
  pool.on('error', () => {});
  return Object.assign(new PostgresDialect({pool}), {
    createAdapter: () => new ListAdapter(),
    createDriver: () => new PipeliningDriver(pool, begin),
  });
}
