import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createTestDatabase} from '../../testing/database.js';
import {runCommand, startServerProcess} from '../../testing/process.js';

test('a SQLite file takes one server, and the next after that one is killed', async (t) => {
  const database = await createTestDatabase({postgres: false});
  const first = await startServerProcess({database});
  t.after(() => first.stop().then(database.drop));
  const therapist = await first.register();
  for (const option of ['--empty', '--reset']) {
    const command = ['stand-in', option, '--port', '0'];
    const {code, stderr} = await runCommand(database, command);
    assert.equal(code, 1);
    assert.match(stderr, /^Another server is running/);
  }
  assert.equal((await runCommand(database, ['therapist', 'list'])).code, 0);
  await first.kill();
  await first.relaunch();
  assert.equal((await therapist.get('/me')).id, therapist.id);
});
