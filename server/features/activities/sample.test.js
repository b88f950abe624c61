import assert from 'node:assert/strict';
import {test} from 'node:test';
import {offerFor, standingOf} from '#domain/activities/standing.js';
import {SAMPLE_LOGIN} from '../../stand-in/sample/index.js';
import {startTestServer} from '../../testing/server.js';

const distinct = (values) => [...new Set(values.filter(Boolean))].sort();

test('the sample shows every standing, action and notice', async (t) => {
  const server = await startTestServer({sample: true});
  t.after(() => server.stop());
  const therapist = server.as(
    (await server.guest.post('/auth/sign-in', SAMPLE_LOGIN)).token,
  );
  const now = server.services.clock.now();
  const activities = [
    ...(await therapist.list('/activities')),
    ...(await therapist.list('/activities?view=past')),
  ];
  const offers = activities.map((activity) =>
    offerFor(activity, {now, accountStatus: 'verified', isOnline: true}),
  );
  const notices = await therapist.list('/activity-notices');

  assert.deepEqual(
    distinct(activities.map((activity) => standingOf(activity, now))),
    [
      'absent',
      'attended',
      'cancelled',
      'confirmed',
      'no-seat',
      'unmarked',
      'waiting',
    ],
  );
  assert.deepEqual(
    distinct(offers.map(({action, obstacle}) => obstacle ?? action)),
    ['closed', 'leave-line', 'remove', 'sign-up', 'wait', 'withdraw'],
  );
  assert.deepEqual(distinct(notices.map(({kind}) => kind)), [
    'cancelled',
    'moved',
    'promoted',
  ]);
  assert.ok((await therapist.send('GET', activities[0].coverUrl)).ok);
});
