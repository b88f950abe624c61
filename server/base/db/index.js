import {chmodSync, existsSync, mkdirSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {Kysely} from 'kysely';
import {OperatorError} from '../core/operator-error.js';

export const sqlitePath = (dataDir) => join(dataDir, 'remote-rehab.sqlite');

export const engineOf = ({databaseUrl}) =>
  databaseUrl ? 'postgres' : 'sqlite';

/** Keeps a mistyped folder from quietly becoming a new, empty database. */
export function requireDatabase({databaseUrl, dataDir}) {
  if (databaseUrl || existsSync(sqlitePath(dataDir))) return;
  throw new OperatorError(
    `There is no database in ${dataDir}. Name its folder with --data, or start the server once.`,
  );
}

// Each driver is loaded only when it is used, which saves start-up time and memory.
async function dialectFor({databaseUrl, databasePoolSize, dataDir}, options) {
  if (databaseUrl) {
    const {postgresDialect} = await import('./postgres.js');
    return postgresDialect(databaseUrl, databasePoolSize, options);
  }
  const {sqliteDialect} = await import('./sqlite.js');
  return sqliteDialect(sqlitePath(dataDir));
}

export function makeDataFolder({dataDir}) {
  mkdirSync(dataDir, {recursive: true});
  // A folder that holds other things is left as it is: our files are private anyway.
  if (!readdirSync(dataDir).length) chmodSync(dataDir, 0o700);
}

/** Requests need `hasTimeLimits`. Migrations and backups take as long as they take. */
export async function openDatabase(settings, {hasTimeLimits = false} = {}) {
  makeDataFolder(settings);
  return new Kysely({
    dialect: await dialectFor(settings, {hasTimeLimits}),
    log: settings.onQuery,
  });
}
