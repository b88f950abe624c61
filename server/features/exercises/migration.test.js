import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fixtureDatabase, readRecording} from '../../testing/fixtures.js';
import {startServerProcess} from '../../testing/process.js';

test('the exercises that 0.2.0 remembered keep their dose, and can be saved', async (t) => {
  const database = await fixtureDatabase('0.2.0');
  const server = await startServerProcess({database});
  t.after(() => server.stop().then(database.drop));
  const therapist = server.as(
    readRecording('0.2.0', 'answers').readers[0].token,
  );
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
