import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {startTestServer} from '../../testing/server.js';

const server = await startTestServer();
after(() => server.stop());

let therapist;
let path;
beforeEach(async () => {
  await server.clock('2027-01-06T12:00:00Z');
  therapist = await server.therapist();
  path = `/patients/${(await therapist.post('/patients', {name: 'Ana'})).id}`;
});

const note = (fields) =>
  therapist.post(`${path}/follow-ups`, {
    date: '2027-01-06',
    channel: 'phone',
    findings: 'Seen',
    ...fields,
  });
const book = (nextDate, details) =>
  therapist.put(`${path}/next-follow-up`, {nextDate, ...details});
const correct = ({id}, how, body) =>
  therapist.post(`/follow-ups/${id}/${how}`, body);
const booked = async () => (await therapist.get(path)).nextFollowUp;

test('an unplanned call keeps the booking, and the booked contact fulfils it', async () => {
  await book('2027-01-15');
  await note();
  assert.equal(await booked(), '2027-01-15');
  await server.clock('2027-01-15T12:00:00Z');
  const contact = await note({date: '2027-01-15'});
  assert.equal(await booked(), null);
  await correct(contact, 'amendments', {outcome: 'no-answer'});
  assert.equal(await booked(), '2027-01-15');
});

test('a booking by hand outlasts an error, a back-entered note and an amended next date', async () => {
  const first = await note({date: '2027-01-02', nextDate: '2027-01-09'});
  const second = await note({date: '2027-01-04', nextDate: '2027-01-11'});
  await book('2027-01-15');
  await correct(second, 'amendments', {nextDate: '2027-01-20'});
  await correct(second, 'entered-in-error');
  await correct(first, 'entered-in-error');
  await note({date: '2027-01-05', nextDate: '2027-01-12'});
  assert.equal(await booked(), '2027-01-15');
});

test('a morning call keeps the afternoon’s booking, even when it arrives in the evening', async () => {
  await book('2027-01-06', {time: '14:30'});
  await server.clock('2027-01-06T19:00:00Z');
  await note({decidedAt: '2027-01-06T12:05:00Z'});
  assert.equal(await booked(), '2027-01-06');
  await note();
  assert.equal(await booked(), null);
});

test('a booking has a time, place and purpose, is listed in order, and names a clash', async () => {
  const details = {
    time: '14:30',
    channel: 'in-clinic',
    site: 'City Hospital',
    purpose: 'Check the wound',
  };
  await note({nextDate: '2027-01-07', booking: details});
  const bookOther = async (name, time) => {
    const {id} = await therapist.post('/patients', {name});
    return therapist.put(`/patients/${id}/next-follow-up`, {
      nextDate: '2027-01-07',
      time,
    });
  };
  await bookOther('Untimed');
  assert.deepEqual((await bookOther('Later', '15:00')).clashesWith, []);
  assert.deepEqual((await bookOther('Earlier', '14:15')).clashesWith, [
    path.split('/')[2],
  ]);

  const due = await therapist.list('/follow-ups/due?limit=1');
  assert.deepEqual(
    due.map(({name}) => name),
    ['Earlier', 'Ana', 'Later', 'Untimed'],
  );
  assert.deepEqual({...due[1], ...details}, due[1]);
  const reminder = (await therapist.list('/reminders')).find(
    ({time}) => time === '14:30',
  );
  assert.deepEqual(
    [reminder.dueAt, reminder.ringsAt],
    ['2027-01-07T09:00:00.000Z', '2027-01-07T14:15:00.000Z'],
  );
});

test('tidying a discharged patient’s notes brings no old booking back', async () => {
  await note({date: '2027-01-02', nextDate: '2027-01-06'});
  const last = await note();
  await therapist.post(`${path}/discharge`);
  await correct(last, 'entered-in-error');
  assert.equal(await booked(), null);
});
