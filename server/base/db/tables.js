// The database as a whole, for backups and exports.
import {PassThrough} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {sql} from 'kysely';
import chunk from 'lodash/chunk.js';

const BATCH = 2000;

const TABLE_NAMES = {
  sqlite: sql`select name from sqlite_master where type = 'table' order by rowid`,
  postgres: sql`select relname as name from pg_class where relkind = 'r'
    and relnamespace = current_schema()::regnamespace order by oid`,
};

/** Our tables in the order they were made, so each follows those it refers to. */
export async function tablesOf(db, engine) {
  const {rows} = await TABLE_NAMES[engine].execute(db);
  const described = await db.introspection.getTables();
  return rows
    .map(({name}) => described.find((table) => table.name === name))
    .filter(Boolean);
}

const SNAPSHOT = {
  postgres: sql`begin isolation level repeatable read read only`,
  sqlite: sql`begin deferred`,
};

/** Runs `read` on one unchanging view of the database, while others go on writing. */
export const inSnapshot = (db, engine, read) =>
  db.connection().execute(async (connection) => {
    await SNAPSHOT[engine].execute(connection);
    try {
      return await read(connection);
    } finally {
      await sql`rollback`.execute(connection);
    }
  });

/** `inSnapshot` for a `read` that yields texts, as a stream of them. */
export function readInSnapshot(db, engine, read) {
  const texts = new PassThrough({objectMode: true, highWaterMark: 1});
  inSnapshot(db, engine, (snapshot) => pipeline(read(snapshot), texts)).catch(
    (error) => texts.destroy(error),
  );
  return texts;
}

async function* postgresBatches(snapshot, table, {patientId, size}) {
  const rows = async (statement) => (await statement.execute(snapshot)).rows;
  const wanted = patientId ? sql`"patientId" = ${patientId}` : sql`true`;
  await rows(sql`declare everything no scroll cursor for
    select * from ${sql.id(table)} where ${wanted}`);
  for (;;) {
    const batch = await rows(sql`fetch ${sql.lit(size)} from everything`);
    if (!batch.length) break;
    yield batch;
  }
  await rows(sql`close everything`);
}

async function* sqliteBatches(snapshot, table, {patientId, size}) {
  const rows = async (statement) => (await statement.execute(snapshot)).rows;
  const wanted = patientId ? sql`"patientId" = ${patientId}` : sql`true`;
  const [{ids}] = await rows(sql`select json_group_array(rowid) as ids
    from ${sql.id(table)} where ${wanted}`);
  for (const some of chunk(JSON.parse(ids), size)) {
    yield rows(sql`select * from ${sql.id(table)}
      where rowid in (select value from json_each(${JSON.stringify(some)}))`);
  }
}

/** Every row of a table, or one patient's, a batch at a time. */
export function batchesOf(snapshot, engine, table, options) {
  const batches = engine === 'postgres' ? postgresBatches : sqliteBatches;
  return batches(snapshot, table, {size: BATCH, ...options});
}
