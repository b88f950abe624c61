import fs from 'node:fs/promises';
import {setTimeout as sleep} from 'node:timers/promises';
import {ApiError} from '../../base/core/errors.js';

const PATIENCE_MS = 3000;
const LEAST_FREE_BYTES = 10_000_000;

const failure = (code) => Object.assign(new Error(code), {code});

async function requireRoom(folder) {
  await fs.access(folder, fs.constants.W_OK);
  const {bavail, bsize} = await fs.statfs(folder);
  if (bavail * bsize < LEAST_FREE_BYTES) throw failure('ENOSPC');
}

const PROBES = {
  // A write, since a database that is full or read-only still answers reads.
  database: ({db}) =>
    db
      .updateTable('installation')
      .set({value: (row) => row.ref('value')})
      .where('name', '=', 'mode')
      .execute(),
  'data folder': ({settings}) => requireRoom(settings.dataDir),
  'files folder': ({settings}) => settings.s3 || requireRoom(settings.filesDir),
};

async function passes(services, [name, probe]) {
  const late = sleep(PATIENCE_MS, null, {ref: false}).then(() => {
    throw failure('ETIMEDOUT');
  });
  try {
    await Promise.race([probe(services), late]);
    return true;
  } catch (error) {
    services.logError(error, `health of the ${name}`);
    return false;
  }
}

// Anyone may ask, so those who ask at once share one check.
const checks = new WeakMap();

function isHealthy(services) {
  if (!checks.has(services)) {
    const probes = Object.entries(PROBES).map((each) => passes(services, each));
    const check = Promise.all(probes).finally(() => checks.delete(services));
    checks.set(
      services,
      check.then((outcomes) => outcomes.every(Boolean)),
    );
  }
  return checks.get(services);
}

export const healthRoute = {
  method: 'GET',
  path: '/health',
  summary: 'Whether the server can store to its database and its folders',
  role: 'guest',
  async handle({services}) {
    if (await isHealthy(services)) return {status: 'ok'};
    const message = 'The server cannot use its storage. Its log says why.';
    throw new ApiError(503, 'unavailable', message);
  },
};
