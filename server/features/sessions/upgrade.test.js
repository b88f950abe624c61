import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fixtureDatabase, readRecording} from '../../testing/fixtures.js';
import {startServerProcess} from '../../testing/process.js';

const WEEK_MS = 7 * 86_400_000;

test("on upgrade from 0.2.0, only the last week's comments are unread", async (t) => {
  const database = await fixtureDatabase('0.2.0');
  const server = await startServerProcess({database});
  t.after(() => server.stop().then(database.drop));
  const {token, now} = readRecording('0.2.0', 'phone');
  const therapist = server.as(token);
  const commented = [];
  for (const {id} of await therapist.list('/patients')) {
    const sessions = await therapist.list(`/patients/${id}/sessions?limit=500`);
    commented.push(...sessions.filter(({comment}) => comment));
  }
  const recent = commented.filter(
    ({recordedAt}) => new Date(now) - new Date(recordedAt) <= WEEK_MS,
  );
  assert.ok(recent.length > 0 && recent.length < commented.length);

  const idsOf = (records) => records.map(({id}) => id).sort();
  assert.deepEqual(idsOf(await therapist.list('/comments')), idsOf(recent));
  const {changes} = await therapist.get('/sync?kinds=comment');
  assert.deepEqual(idsOf(changes), idsOf(recent));
});
