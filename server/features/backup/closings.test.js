import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestServer} from '../../testing/server.js';
import {readClosings} from './closings.js';

test('a list that is written late does not undo a newer one', async (t) => {
  const server = await startTestServer();
  t.after(() => server.stop());
  const {storage} = server.services;
  const [first, second] = [await server.register(), await server.register()];
  const changePassword = (account) =>
    account.put('/me/password', {
      currentPassword: account.login.password,
      password: 'another long password',
    });
  const {replace} = storage;
  async function overtaken(...input) {
    await changePassword(second);
    await replace(...input);
  }
  t.mock.method(storage, 'replace', overtaken, {times: 1});

  await changePassword(first);
  const listed = (await readClosings(storage)).map(({subjectId}) => subjectId);
  assert.deepEqual(listed.sort(), [first.id, second.id].sort());
});
