import assert from 'node:assert/strict';
import {cpSync, truncateSync} from 'node:fs';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {
  createTestDatabase,
  skipWithoutPostgres,
} from '../../testing/database.js';
import {runCommand, startServerProcess} from '../../testing/process.js';
import {readablePaths, sampleAccounts} from '../../testing/sample.js';
import {startTestServer} from '../../testing/server.js';
import {carryTokensOver} from '../../testing/tokens.js';

const original = await startTestServer({sample: true});
after(() => original.stop());
await original.clock(original.services.clock.now());
const {therapist} = await sampleAccounts(original);
// Reading adds to the audit trail, and a restore starts the feed anew.
const paths = (
  await readablePaths(original, 'therapist', therapist.id, 3)
).filter((path) => !/\/(audit|export|sync)$/.test(path));

async function answersOf({as, origin}) {
  const answers = {};
  for (const path of paths) {
    const {status, body} = await as(therapist.token).send('GET', path);
    const shown =
      body instanceof ArrayBuffer ? Buffer.from(body).toString('base64') : body;
    answers[path] = {
      status,
      body: JSON.parse(JSON.stringify(shown).replaceAll(origin, '')),
    };
  }
  return answers;
}

async function succeed(database, ...parameters) {
  const {code, stderr} = await runCommand(database, parameters);
  assert.equal(code, 0, stderr);
}

async function backUp(database) {
  const folder = join(database.dataDir, 'backup');
  await succeed(database, 'backup', folder);
  return folder;
}

async function restored(t, folder, options) {
  const database = await createTestDatabase(options);
  await succeed(database, 'restore', folder);
  await carryTokensOver(original.database, database);
  const server = await startServerProcess({database});
  t.after(() => server.stop().then(database.drop));
  return server;
}

const expected = await answersOf(original);
const folder = await backUp(original.database);

test('a backup of a running server restores to the same answers', async (t) => {
  const server = await restored(t, folder);
  assert.deepEqual(await answersOf(server), expected);
});

test(
  'it moves to SQLite and on to PostgreSQL',
  {skip: skipWithoutPostgres},
  async (t) => {
    const onSqlite = await restored(t, folder, {postgres: false});
    assert.deepEqual(await answersOf(onSqlite), expected);
    const onPostgres = await restored(t, await backUp(onSqlite.database));
    assert.deepEqual(await answersOf(onPostgres), expected);
  },
);

test('nothing is overwritten', async () => {
  const refusal = async (command) =>
    (await runCommand(original.database, [command, folder])).stderr;
  assert.match(await refusal('restore'), /in use/);
  assert.match(await refusal('backup'), /not empty/);
});

test('a damaged backup is refused, and a whole one then restores', async (t) => {
  const database = await createTestDatabase();
  t.after(database.drop);
  const damaged = join(database.dataDir, 'damaged');
  cpSync(folder, damaged, {recursive: true});
  truncateSync(join(damaged, 'tables/sessions.jsonl.gz'), 500);
  assert.match(
    (await runCommand(database, ['restore', damaged])).stderr,
    /damaged.*sessions/,
  );
  await succeed(database, 'restore', folder);
});
