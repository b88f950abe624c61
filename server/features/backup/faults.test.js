import assert from 'node:assert/strict';
import {cpSync, rmSync, truncateSync} from 'node:fs';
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
  await meanwhile?.(database);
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

test('a restore gives back no access that was taken away after the backup', async (t) => {
  const original = await startTestServer();
  const [suspended, rejected, deleted, changed, reinstated, therapist] =
    await Promise.all(Array.from({length: 6}, () => original.therapist()));
  const stranger = await original.linkedPatient(therapist);
  const waiting = await therapist.post('/patients', {name: 'Ada'});
  const invite = await therapist.post(`/patients/${waiting.id}/invites`);
  const operate = (...words) => runCommand(original.database, words);

  const {server, signIn, restore} = await backUpAndRestore(
    t,
    original,
    async ({dataDir}) => {
      await operate('account', 'suspend', suspended.id);
      await operate('account', 'suspend', reinstated.id);
      await operate('account', 'reinstate', reinstated.id);
      const reviewer = await original.reviewer();
      await reviewer.post(`/review/therapists/${rejected.id}/status`, {
        status: 'rejected',
        reason: 'Struck off',
      });
      await deleted.post('/me/deletion', deleted.login);
      await changed.put('/me/password', {
        currentPassword: changed.login.password,
        password: 'another long password',
      });
      await therapist.delete(`${stranger.path}/link`);
      cpSync(original.services.settings.filesDir, join(dataDir, 'files'), {
        recursive: true,
      });
    },
  );
  assert.equal(restore.stdout.trim().split('\n').length, 1 + 5, restore.stderr);
  for (const closed of [suspended, deleted, changed]) {
    await assert.rejects(signIn(closed));
  }
  await signIn(reinstated);
  assert.equal((await (await signIn(rejected)).get('/me')).contactEnded, true);
  const record = await (await signIn(therapist)).get(stranger.path);
  assert.equal(record.linkedAppUserId, null);
  const newcomer = await server.register('patient');
  await assert.rejects(newcomer.post('/companion/link', invite), /invalid/);

  const list = join(original.services.settings.filesDir, 'closings.json');
  const again = await runCommand(server.database, ['close-again', list]);
  assert.match(again.stdout, /^Nothing was closed/);
});

test('erased records stay erased, even after a backup from before their account was restored first', async (t) => {
  const original = await startTestServer();
  const earlier = await startTestServer();
  t.after(() => earlier.stop());
  const therapist = await original.therapist();
  await original.linkedPatient(therapist);
  const listOf = ({services}) =>
    join(services.settings.filesDir, 'closings.json');

  const {server, restore} = await backUpAndRestore(
    t,
    original,
    async ({dataDir}) => {
      await therapist.post('/me/deletion', therapist.login);
      await runCommand(original.database, [
        'account',
        'erase',
        therapist.id,
        '--yes',
      ]);
      await runCommand(earlier.database, ['close-again', listOf(original)]);
      cpSync(listOf(earlier), join(dataDir, 'files', 'closings.json'));
    },
  );
  assert.match(restore.stdout, /is deleted\.\n.* are erased\./);
  const kept = await runCommand(server.database, ['account', 'kept']);
  assert.doesNotMatch(kept.stdout, new RegExp(therapist.id));
});
