import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startTestServer} from '../../testing/server.js';

const server = await startTestServer();
after(() => server.stop());

async function inBerlinAt(now) {
  await server.clock(now);
  return server.therapist({timeZone: 'Europe/Berlin'});
}

async function patientDue(therapist, nextDate, name = 'Test Patient') {
  const {id} = await therapist.post('/patients', {name});
  const path = `/patients/${id}`;
  await therapist.post(`${path}/follow-ups`, {
    date: '2027-01-04',
    channel: 'video',
    findings: 'Seen',
    nextDate,
  });
  return {id, path};
}

const remindersOf = async (therapist, field) =>
  (await therapist.list('/reminders')).map((reminder) => reminder[field]);

test('saved at 17:30 on 4 January for the 6th: due from midnight in the therapist’s zone', async () => {
  const therapist = await inBerlinAt('2027-01-04T16:30:00Z');
  await patientDue(therapist, '2027-01-06');
  const stateAt = async (now) => {
    await server.clock(now);
    return (await therapist.list('/follow-ups/due'))[0].state;
  };
  assert.equal(await stateAt('2027-01-05T22:59:59Z'), 'upcoming');
  assert.equal(await stateAt('2027-01-05T23:00:00Z'), 'today');
  assert.equal(await stateAt('2027-01-06T22:59:59Z'), 'today');
  assert.equal(await stateAt('2027-01-06T23:00:00Z'), 'overdue');
});

test('the list pages from overdue to not booked, with only kept check-ins of the discharged', async () => {
  const therapist = await inBerlinAt('2027-01-08T12:00:00Z');
  await therapist.post('/patients', {name: 'New'});
  await patientDue(therapist, '2027-01-08', 'Today');
  await patientDue(therapist, '2027-01-06', 'Late');
  const kept = await patientDue(therapist, '2027-02-01', 'Kept');
  const gone = await patientDue(therapist, '2027-02-02', 'Gone');
  await therapist.post(`${kept.path}/discharge`, {keepFollowUp: true});
  assert.equal(
    (await therapist.post(`${gone.path}/discharge`)).nextFollowUp,
    null,
  );
  const due = await therapist.list('/follow-ups/due?limit=1');
  assert.deepEqual(
    due.map(({name, state, checkIn}) => [name, state, checkIn]),
    [
      ['Late', 'overdue', false],
      ['Today', 'today', false],
      ['Kept', 'upcoming', true],
      ['New', 'none', false],
    ],
  );
  assert.deepEqual(await remindersOf(therapist, 'nextDate'), [
    '2027-01-06',
    '2027-01-08',
    '2027-02-01',
  ]);
});

test('09:00 in Berlin on 27 and 28 March is 08:00Z and 07:00Z, once each', async () => {
  const therapist = await inBerlinAt('2027-03-26T12:00:00Z');
  await patientDue(therapist, '2027-03-27');
  await patientDue(therapist, '2027-03-28');
  const times = ['2027-03-27T08:00:00.000Z', '2027-03-28T07:00:00.000Z'];
  assert.deepEqual(await remindersOf(therapist, 'dueAt'), times);
  for (const now of ['2027-03-27T07:59:59Z', ...times, '2027-03-29T12:00:00Z'])
    await server.clock(now);
  assert.deepEqual(await remindersOf(therapist, 'sentAt'), times);
});

test('open reminders follow the therapist’s reminder time and zone', async () => {
  const therapist = await inBerlinAt('2027-01-08T12:00:00Z');
  await patientDue(therapist, '2027-01-12');
  await therapist.patch('/me', {reminderTime: '07:30'});
  assert.deepEqual(await remindersOf(therapist, 'dueAt'), [
    '2027-01-12T06:30:00.000Z',
  ]);
  await therapist.patch('/me', {timeZone: 'Asia/Tokyo'});
  assert.deepEqual(await remindersOf(therapist, 'dueAt'), [
    '2027-01-11T22:30:00.000Z',
  ]);
});

test('a reminder is snoozed, moved and cancelled, and a stale change is refused', async () => {
  const therapist = await inBerlinAt('2027-01-08T12:00:00Z');
  const {path} = await patientDue(therapist, '2027-01-08');
  const booking = `${path}/next-follow-up`;
  const until = '2027-01-08T15:00:00.000Z';
  await therapist.post(`${booking}/snooze`, {until});
  const [snoozed] = await therapist.list('/reminders');
  assert.deepEqual(
    [snoozed.nextDate, snoozed.dueAt, snoozed.sentAt],
    ['2027-01-08', until, null],
  );

  await therapist.put(booking, {nextDate: '2027-01-20', base: '2027-01-08'});
  const stale = await therapist.send('PUT', booking, {
    nextDate: null,
    base: '2027-01-08',
  });
  assert.equal(stale.status, 409);
  assert.deepEqual(await remindersOf(therapist, 'dueAt'), [
    '2027-01-20T08:00:00.000Z',
  ]);

  await therapist.put(booking, {nextDate: null});
  assert.deepEqual(await therapist.list('/reminders'), []);
  const history = await therapist.list(`${path}/history?kind=reminder`);
  assert.deepEqual(
    history.map(({data}) => data.event),
    ['follow-up-cancelled', 'follow-up-moved'],
  );
});

test('deleting an unlinked patient takes the reminder off the server and out of the sync', async () => {
  const therapist = await inBerlinAt('2027-01-08T12:00:00Z');
  const {id, path} = await patientDue(therapist, '2027-01-12');
  const stateIn = ({changes}) =>
    changes.find(({kind}) => kind === 'followUpState');
  const first = await therapist.get('/sync');
  assert.equal(stateIn(first).record.nextDate, '2027-01-12');
  await therapist.delete(path);
  assert.deepEqual(await therapist.list('/reminders'), []);
  assert.deepEqual(
    stateIn(await therapist.get(`/sync?cursor=${first.cursor}`)),
    {kind: 'followUpState', id, record: null},
  );
});

test('the due list and the sync take as many queries for six patients as for one', async () => {
  const therapist = await inBerlinAt('2027-01-08T12:00:00Z');
  const queries = async () => {
    const seen = await server.queriesDuring(async () => {
      await therapist.get('/follow-ups/due');
      await therapist.get('/sync');
    });
    return seen.filter((query) => /followUp/.test(query)).length;
  };
  await patientDue(therapist, '2027-01-12');
  const forOne = await queries();
  for (let more = 0; more < 5; more++)
    await patientDue(therapist, '2027-01-12');
  assert.equal(await queries(), forOne);
});
