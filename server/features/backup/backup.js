import {createWriteStream, existsSync, readdirSync} from 'node:fs';
import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';
import {OperatorError} from '../../base/core/operator-error.js';
import {engineOf} from '../../base/db/index.js';
import {batchesOf, inSnapshot, tablesOf} from '../../base/db/tables.js';
import {openStorage} from '../../base/storage/storage.js';
import {copyFiles} from './copy-files.js';
import {filesOf, FORMAT_VERSION, manifestPath, tablePath} from './format.js';

async function writeTable(batches, path) {
  let count = 0;
  async function* lines() {
    for await (const rows of batches) {
      count += rows.length;
      yield rows.map((row) => `${JSON.stringify(row)}\n`).join('');
    }
  }
  await mkdir(dirname(path), {recursive: true});
  const file = createWriteStream(path, {flush: true});
  await pipeline(lines, createGzip({level: 1}), file);
  return count;
}

async function* rowsOf(batches) {
  for await (const rows of batches) yield* rows;
}

const copierTo = (copies, storage) => async (key) => {
  const stream = await storage.get(key);
  await copies.put(key, {stream: () => stream});
  return (await copies.blob(key)).size;
};

/** Writes the database as it was at one instant, and its files, to a new folder. */
export async function backUp(db, settings, folder) {
  if (existsSync(folder) && readdirSync(folder).length) {
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  }
  const engine = engineOf(settings);
  const storage = await openStorage(settings);
  const manifest = await inSnapshot(db, engine, async (snapshot) => {
    const {name: migration} = await snapshot
      .selectFrom('kysely_migration')
      .select('name')
      .orderBy('name', 'desc')
      .executeTakeFirstOrThrow();
    const rows = {};
    for (const {name} of await tablesOf(snapshot, engine)) {
      const batches = batchesOf(snapshot, engine, name);
      rows[name] = await writeTable(batches, tablePath(folder, name));
    }
    const files = batchesOf(snapshot, engine, 'files');
    const faults = await copyFiles(
      rowsOf(files),
      copierTo(filesOf(folder), storage),
    );
    return {version: FORMAT_VERSION, migration, rows, faults};
  });
  // Written last: a folder without it is an unfinished backup.
  await writeFile(manifestPath(folder), JSON.stringify(manifest, null, 2), {
    flush: true,
  });
  return manifest;
}
