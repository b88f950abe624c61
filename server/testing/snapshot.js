// No import.meta, so that the app's Jest tests can use it too.
import {cpSync, rmSync} from 'node:fs';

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
