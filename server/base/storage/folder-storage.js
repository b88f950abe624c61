import {randomUUID} from 'node:crypto';
import {createWriteStream, openAsBlob} from 'node:fs';
import {access, mkdir, open, rename, rm} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {pipeline} from 'node:stream/promises';

async function syncFolder(path) {
  // Windows cannot open a folder, and needs no such sync.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

async function write(path, blob) {
  try {
    const file = createWriteStream(path, {mode: 0o600, flush: true});
    await pipeline(blob.stream(), file);
  } catch (error) {
    await rm(path, {force: true});
    throw error;
  }
}

export function folderStorage(root) {
  // The last digits of an id are random, so they spread files over 256 folders.
  const pathOf = (key) => join(root, key.slice(34, 36), key);
  return {
    remove: (key) => rm(pathOf(key), {force: true}),
    // By itself, openAsBlob does not say that a file is missing.
    blob: (key) => access(pathOf(key)).then(() => openAsBlob(pathOf(key))),
    async put(key, blob) {
      const path = pathOf(key);
      const made = await mkdir(dirname(path), {recursive: true, mode: 0o700});
      await write(path, blob);
      await syncFolder(dirname(path));
      if (made) await syncFolder(root);
    },
    /** A failure keeps what was there. */
    async replace(key, blob) {
      const path = pathOf(key);
      const part = `${path}.${randomUUID()}`;
      await write(part, blob);
      await rename(part, path);
      await syncFolder(dirname(path));
    },
    get: async (key, range) =>
      (await open(pathOf(key))).createReadStream(range),
  };
}
