// The database as a whole, for backups and exports.
import {sql} from 'kysely';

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

/** Runs `read` on one unchanging view of the database, while others go on writing. */
export const inSnapshot = (db, engine, read) =>
  db.connection().execute(async (connection) => {
    const begin =
      engine === 'postgres'
        ? sql`begin isolation level repeatable read read only`
        : sql`begin deferred`;
    await begin.execute(connection);
    try {
      return await read(connection);
    } finally {
      await sql`rollback`.execute(connection);
    }
  });

async function* postgresBatches(snapshot, table) {
  await sql`declare everything cursor for select * from ${sql.id(table)}`.execute(
    snapshot,
  );
  for (;;) {
    const {rows} = await sql`fetch ${sql.lit(BATCH)} from everything`.execute(
      snapshot,
    );
    if (!rows.length) break;
    yield rows;
  }
  await sql`close everything`.execute(snapshot);
}

async function* sqliteBatches(snapshot, table) {
  for (let last = 0; ;) {
    const {rows} = await sql`select rowid as "_rowid", * from ${sql.id(table)}
      where rowid > ${last} order by rowid limit ${BATCH}`.execute(snapshot);
    if (!rows.length) break;
    last = rows.at(-1)._rowid;
    yield rows.map(({_rowid, ...row}) => row);
  }
}

/** Every row of a table, a batch at a time. */
export const batchesOf = (snapshot, engine, table) =>
  (engine === 'postgres' ? postgresBatches : sqliteBatches)(snapshot, table);
