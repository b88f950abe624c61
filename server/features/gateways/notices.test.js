import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {patientOnPlan} from '../sessions/testing/story.js';
import {startGateways} from '../../testing/gateways.js';
import {startTestServer} from '../../testing/server.js';

const gateways = await startGateways();
const server = await startTestServer({env: gateways.env});
after(() => Promise.all([server.stop(), gateways.stop()]));
// With delivery stopped, every notice stays in the queue to be counted.
await server.pauseDueWork();

const queued = async () =>
  (await server.db.selectFrom('dispatches').select('id').execute()).length;

test('a backlog of painful sessions raises every alert, and ten notices an hour', async () => {
  await server.clock('2027-01-20T12:00:00Z');
  const story = await patientOnPlan(server, '2027-01-20', {began: -14});
  const report = (offset) =>
    story.record(story.exercise, offset, {painAfter: 9});
  for (let offset = -12; offset < 0; offset++) await report(offset);
  assert.deepEqual(
    [(await story.therapist.list('/alerts')).length, await queued()],
    [12, 10],
  );
  await server.clock('2027-01-20T13:00:00Z');
  await report(0);
  assert.equal(await queued(), 11);
});
