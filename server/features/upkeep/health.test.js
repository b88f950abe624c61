import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import {after, test} from 'node:test';
import {PHOTO} from '../../testing/people.js';
import {startTestServer} from '../../testing/server.js';

const server = await startTestServer();
after(() => server.stop());

async function healthAndLog(t) {
  const {mock} = t.mock.method(console, 'error', () => {});
  const {status} = await server.guest.send('GET', '/health');
  const lines = mock.calls.map(({arguments: [line]}) => JSON.parse(line));
  return [
    status,
    ...lines.map(({during, error}) => `${during}: ${error}`).sort(),
  ];
}

test('a full disk fails the health check', async (t) => {
  assert.deepEqual(await healthAndLog(t), [200]);
  t.mock.method(fs, 'statfs', async () => ({bavail: 10, bsize: 4096}));
  assert.deepEqual(await healthAndLog(t), [
    503,
    'health of the data folder: ENOSPC',
    'health of the files folder: ENOSPC',
  ]);
});

test('a missing files folder fails it, and an upload does not hide that', async (t) => {
  const therapist = await server.register();
  await therapist.upload(PHOTO);
  const {filesDir} = server.services.settings;
  await fs.rename(filesDir, `${filesDir}-away`);
  t.mock.method(console, 'error', () => {});
  await assert.rejects(therapist.upload(PHOTO), {status: 503});
  assert.deepEqual(await healthAndLog(t), [
    503,
    'health of the files folder: ENOENT',
  ]);
  await fs.rename(`${filesDir}-away`, filesDir);
  assert.deepEqual(await healthAndLog(t), [200]);
});
