import assert from 'node:assert/strict';
import {test} from 'node:test';
import {SAMPLE_LOGIN} from '../../stand-in/sample/login.js';
import {fixtureDatabase} from '../../testing/fixtures.js';
import {startServerProcess} from '../../testing/process.js';

test('the exercises that 0.2.0 remembered keep their dose, and can be saved', async (t) => {
  const database = await fixtureDatabase('0.2.0');
  const server = await startServerProcess({database});
  t.after(() => server.stop().then(database.drop));
  const {token} = await server.guest.post('/auth/sign-in', SAMPLE_LOGIN);
  const therapist = server.as(token);
  const exercises = await therapist.list('/exercises');
  assert.ok(exercises.length > 10);
  for (const {sets, reps, uses, isSaved, isSided} of exercises) {
    assert.deepEqual(
      [sets > 0, reps > 0, uses > 0, isSaved, isSided],
      [true, true, true, false, true],
    );
  }
  const [first] = exercises;
  const saved = await therapist.put(`/exercises/${first.id}`, first);
  assert.deepEqual(saved, {...first, isSaved: true});
});
