import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {createTestDatabase} from '../../testing/database.js';
import {fixtureDatabase} from '../../testing/fixtures.js';
import {startServerProcess} from '../../testing/process.js';
import {until} from '../../testing/until.js';
import {sqlitePath} from './index.js';

const filesHolding = ({dataDir}, pattern) =>
  readdirSync(dataDir).filter(
    (name) =>
      name.includes('.sqlite') &&
      pattern.test(readFileSync(join(dataDir, name), 'latin1')),
  );

test("a deleted patient's name is in neither the SQLite file nor its log", async (t) => {
  const database = await createTestDatabase({postgres: false});
  const server = await startServerProcess({database});
  t.after(() => server.stop().then(database.drop));
  const therapist = await server.register();
  await therapist.post('/patients', {name: 'Kept Person'});
  const {id} = await therapist.post(
    '/patients',
    {name: 'Zebulon Quax', notes: 'Quax '.repeat(2000)},
    {'idempotency-key': 'first'},
  );
  await therapist.patch(`/patients/${id}`, {name: 'Zebulon Quaxley'});
  assert.notDeepEqual(filesHolding(database, /quax/i), []);
  await therapist.delete(`/patients/${id}`);
  assert.deepEqual(filesHolding(database, /quax|zebulon/i), []);
  assert.notDeepEqual(filesHolding(database, /Kept Person/), []);
});

test('an upgrade clears what an earlier release left of deleted rows', async (t) => {
  const database = await fixtureDatabase('0.2.0');
  const earlier = new Database(sqlitePath(database.dataDir));
  earlier
    .prepare(`insert into installation values ('gone', ?)`)
    .run('Quax '.repeat(500_000));
  earlier.exec(`delete from installation where name = 'gone'`).close();
  assert.notDeepEqual(filesHolding(database, /Quax/), []);
  const server = await startServerProcess({database});
  t.after(() => server.stop().then(database.drop));
  await until(() => !filesHolding(database, /Quax/).length);
});
