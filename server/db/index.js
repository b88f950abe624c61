import {chmodSync, mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {Kysely} from 'kysely';

export const sqlitePath = (dataDir) => join(dataDir, 'remote-rehab.sqlite');

export const engineOf = ({databaseUrl}) =>
  databaseUrl ? 'postgres' : 'sqlite';

// Each driver is loaded only when it is used, which saves start-up time and memory.
async function dialectFor({databaseUrl, databasePoolSize, dataDir}) {
  if (databaseUrl) {
    const {postgresDialect} = await import('./postgres.js');
    return postgresDialect(databaseUrl, databasePoolSize);
  }
  const {sqliteDialect} = await import('./sqlite.js');
  return sqliteDialect(sqlitePath(dataDir));
}

export async function openDatabase(settings) {
  mkdirSync(settings.dataDir, {recursive: true});
  chmodSync(settings.dataDir, 0o700);
  return new Kysely({
    dialect: await dialectFor(settings),
    log: settings.onQuery,
  });
}
