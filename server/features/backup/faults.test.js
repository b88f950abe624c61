import assert from 'node:assert/strict';
import {rmSync, truncateSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {createTestDatabase} from '../../testing/database.js';
import {PHOTO} from '../../testing/people.js';
import {runCommand, startServerProcess} from '../../testing/process.js';
import {startTestServer} from '../../testing/server.js';
import {fileIdOf} from '../files/store.js';

async function backUpAndRestore(t, original, meanwhile) {
  const folder = join(original.database.dataDir, 'backup');
  const database = await createTestDatabase();
  const backup = await runCommand(original.database, ['backup', folder]);
  await meanwhile?.();
  const restore = await runCommand(database, ['restore', folder]);
  const server = await startServerProcess({database});
  t.after(() => server.stop().then(database.drop).then(original.stop));
  const signIn = async ({login}, role) =>
    server.as(
      (await server.guest.post('/auth/sign-in', {...login, role})).token,
    );
  return {backup, restore, server, signIn};
}

test('a truncated and a missing photo are named, and cost nothing else', async (t) => {
  const original = await startTestServer();
  const therapist = await original.register();
  const urls = [];
  for (let count = 0; count < 3; count++)
    urls.push(await therapist.upload(PHOTO));
  const [cut, lost] = urls.map(fileIdOf);
  const pathOf = (id) =>
    join(original.services.settings.filesDir, id.slice(-2), id);
  truncateSync(pathOf(cut), 10);
  rmSync(pathOf(lost));
  const whole = await therapist.get(urls[2]);

  const {backup, restore, signIn} = await backUpAndRestore(t, original);
  for (const {code, stderr} of [backup, restore]) {
    assert.equal(code, 1);
    assert.match(stderr, new RegExp(`${cut} has 10 of its \\d+ bytes`));
    assert.match(stderr, new RegExp(`${lost} is missing`));
  }
  assert.deepEqual(await (await signIn(therapist)).get(urls[2]), whole);
});

test('a restore ends every token, signed address and feed, and patients stay linked', async (t) => {
  const original = await startTestServer();
  const therapist = await original.therapist();
  const {path, companion} = await original.linkedPatient(therapist);
  const feed = await therapist.post('/calendar-feed');
  const link = await therapist.post('/links', {path: `${path}/summary`});

  const {server, signIn} = await backUpAndRestore(t, original, () =>
    therapist.post('/auth/sign-out'),
  );
  const statusOf = async (address, {token} = {}) =>
    (await server.as(token).send('GET', address)).status;
  assert.deepEqual(
    [
      await statusOf('/me', therapist),
      await statusOf('/me', companion),
      await statusOf(link.url),
      await statusOf(feed.path),
    ],
    [401, 401, 401, 404],
  );
  const patient = await (await signIn(therapist)).get(path);
  assert.equal(patient.linkedAppUserId, companion.id);
});
