// A folder through which the processes of one run share out work.
import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

export const isSharedRun = () => Boolean(process.env.TEST_RUN_DIR);

export const inSharedRun = (name) => join(process.env.TEST_RUN_DIR, name);

/** Gives this process and its children a folder, unless they have one. */
export function beginSharedRun() {
  if (isSharedRun()) return;
  const folder = mkdtempSync(join(tmpdir(), 'remote-rehab-run-'));
  process.env.TEST_RUN_DIR = folder;
  process.once('exit', () => rmSync(folder, {recursive: true, force: true}));
}

/** True for the first process that asks, and for no other. */
export function claim(task) {
  try {
    mkdirSync(inSharedRun(`claimed-${task}`));
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
    return false;
  }
}
