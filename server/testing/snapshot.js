// No import.meta, so that the app's Jest tests can use it too.
import {cpSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {runCommand} from './process.js';

/** Copies the folder of a server on SQLite, as an operator might. The function that it gives puts the copy back. */
export async function copyFolderOf(server) {
  const {dataDir} = server.database;
  const copy = `${dataDir}-copy`;
  async function whileStopped(work) {
    await server.kill('SIGTERM');
    work();
    await server.relaunch();
  }
  await whileStopped(() => cpSync(dataDir, copy, {recursive: true}));
  return () =>
    whileStopped(() => {
      rmSync(dataDir, {recursive: true});
      cpSync(copy, dataDir, {recursive: true});
      rmSync(copy, {recursive: true});
    });
}

/** As `copyFolderOf`, with the `backup` and `restore` commands, in the server's own folder. */
export async function backUpOf(server) {
  const {database} = server;
  const folder = mkdtempSync(join(database.dataDir, 'backup-'));
  await runCommand(database, ['backup', folder]);
  return async () => {
    await server.kill('SIGTERM');
    for (const name of readdirSync(database.dataDir)) {
      if (name.includes('.sqlite')) rmSync(join(database.dataDir, name));
    }
    await runCommand(database, ['restore', folder]);
    await server.relaunch();
  };
}
