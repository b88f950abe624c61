import {cpSync, existsSync, renameSync} from 'node:fs';
import {readSettings} from '../base/core/settings.js';
import {startStandIn} from '../stand-in/index.js';
import {claim, inSharedRun, isSharedRun} from './shared-run.js';
import {until} from './until.js';

const PATIENCE_MS = 300_000;

async function make(folder, sample) {
  const data = `${folder}-unfinished`;
  const settings = readSettings({}, {port: 0, data, standIn: true});
  await (await startStandIn(settings, {empty: !sample})).close();
  renameSync(data, folder);
}

/** Fills a new SQLite database with the tables, or the sample, that are made once for the whole run. */
export async function giveHeadStart({dataDir, databaseUrl}, {sample}) {
  if (databaseUrl || !isSharedRun()) return;
  const name = sample ? 'sample' : 'empty';
  const folder = inSharedRun(name);
  if (claim(name)) await make(folder, sample);
  await until(() => existsSync(folder), PATIENCE_MS);
  cpSync(folder, dataDir, {recursive: true});
}
