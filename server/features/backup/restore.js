import {createReadStream, existsSync, readFileSync} from 'node:fs';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {OperatorError} from '../../base/core/operator-error.js';
import {engineOf} from '../../base/db/index.js';
import {readInstallation, setInstallation} from '../../base/db/installation.js';
import {createClock} from '../../base/core/clock.js';
import {migrate, migrationNames} from '../../base/db/migrate.js';
import {insertAll} from '../../base/db/lists.js';
import {tablesOf} from '../../base/db/tables.js';
import {openStorage} from '../../base/storage/storage.js';
import {copyFiles} from './copy-files.js';
import {filesOf, FORMAT_VERSION, manifestPath, tablePath} from './format.js';

const BATCH = 500;
// Since the backup, a token, feed or code may have been revoked, and a queued message sent.
const ENDED = [
  'devices',
  'knownDevices',
  'calendarFeeds',
  'codes',
  'dispatches',
];

const damaged = (what) => new OperatorError(`The backup is damaged: ${what}.`);

function readManifest(folder) {
  if (!existsSync(manifestPath(folder))) {
    throw new OperatorError(`${folder} is not a finished backup.`);
  }
  const manifest = JSON.parse(readFileSync(manifestPath(folder)));
  const isKnown =
    manifest.version === FORMAT_VERSION &&
    migrationNames().includes(manifest.migration);
  if (isKnown) return manifest;
  throw new OperatorError(
    'This backup was written by a newer release. Upgrade remote-rehab to restore it.',
  );
}

/** Clears what a first start or a failed restore left. Anything else is refused. */
async function clearUnused(db, engine) {
  const names = (await tablesOf(db, engine)).map(({name}) => name);
  if (!names.length) return;
  const isUnused =
    names.includes('installation') &&
    !(await db.selectFrom('accounts').select('id').executeTakeFirst());
  if (!isUnused) {
    throw new OperatorError(
      'This database is in use. Restore into an empty one.',
    );
  }
  for (const name of [...names.reverse(), 'kysely_migration']) {
    await db.schema.dropTable(name).execute();
  }
}

async function* rowsIn(folder, table) {
  const file = createReadStream(tablePath(folder, table));
  // A failure of either stream surfaces in the loop below.
  const chunks = pipeline(file, createGunzip(), () => {}).setEncoding('utf8');
  let unfinished = '';
  try {
    for await (const chunk of chunks) {
      const lines = (unfinished + chunk).split('\n');
      unfinished = lines.pop();
      for (const line of lines) yield JSON.parse(line);
    }
  } catch {
    throw damaged(`the table ${table} cannot be read`);
  }
}

async function fillTable(db, {name, columns}, rows) {
  const jsonColumns = columns.filter(({dataType}) => dataType === 'json');
  let count = 0;
  const batch = [];
  for await (const row of rows) {
    for (const {name: column} of jsonColumns) {
      if (row[column] !== null) row[column] = JSON.stringify(row[column]);
    }
    count++;
    if (batch.push(row) === BATCH) await insertAll(db, name, batch.splice(0));
  }
  await insertAll(db, name, batch);
  return count;
}

const copierFrom = (copies, storage) => async (key) => {
  const blob = await copies.blob(key);
  await storage.put(key, blob);
  return blob.size;
};

async function noteRestore(db) {
  const {heldAt} = await readInstallation(db);
  await setInstallation(db, 'restoredAt', createClock(heldAt).now());
}

/** Fills an empty database of either engine from a backup, all or nothing. */
export async function restore(db, settings, folder) {
  const manifest = readManifest(folder);
  const engine = engineOf(settings);
  await clearUnused(db, engine);
  const copy = copierFrom(filesOf(folder), await openStorage(settings));
  const faults = await copyFiles(rowsIn(folder, 'files'), copy);
  await migrate(db, engine, manifest.migration);
  const tables = await tablesOf(db, engine);
  await db.transaction().execute(async (transaction) => {
    for (const table of tables) {
      const rows = rowsIn(folder, table.name);
      if (
        (await fillTable(transaction, table, rows)) !==
        manifest.rows[table.name]
      ) {
        throw damaged(`the table ${table.name} is not whole`);
      }
    }
    for (const {name} of tables) {
      if (ENDED.includes(name)) await transaction.deleteFrom(name).execute();
    }
    await transaction
      .deleteFrom('invites')
      .where('usedAt', 'is', null)
      .execute();
    await noteRestore(transaction);
  });
  await migrate(db, engine);
  return {...manifest, faults};
}
