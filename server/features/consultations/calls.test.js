import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {startTestServer} from '../../testing/server.js';
import {
  inboxRow,
  offerIn,
  withConsultation,
  withSockets,
} from './testing/consulting.js';

const START = Date.parse('2027-01-10T12:00:00Z');
const CANDIDATE = {candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0};
const server = await startTestServer();
const atSecond = (second) =>
  server.clock(new Date(START + second * 1000).toISOString());
beforeEach(() => atSecond(0));
after(() => server.stop());

async function ringing() {
  const parties = await withSockets(server);
  const {callId} = (await parties.clinic.ask('call-offer', offerIn(parties.id)))
    .result;
  return {...parties, callId};
}

async function talking() {
  const call = await ringing();
  const {clinic, home, callId} = call;
  await home.ask('call-answer', {callId, sdp: 'v=0 answer\r\n'});
  const bothAliveAt = async (second) => {
    await atSecond(second);
    for (const party of [clinic, home]) await party.ask('call-alive', {callId});
  };
  await bothAliveAt(5);
  return {...call, bothAliveAt};
}

async function endingSeenBy(socket) {
  const {outcome, seconds} = await socket.next('call-end');
  return [outcome, seconds];
}

test('descriptions and candidates reach the other party unchanged', async () => {
  const {clinic, home, callId} = await ringing();
  assert.equal((await home.next('call-offer')).sdp, 'v=0 offer\r\n');
  await home.ask('call-answer', {callId, sdp: 'v=0 answer\r\n'});
  assert.equal((await clinic.next('call-answer')).sdp, 'v=0 answer\r\n');
  await home.ask('ice', {callId, candidate: CANDIDATE});
  assert.deepEqual(await clinic.next('ice'), {callId, candidate: CANDIDATE});
});

test('the duration is logged to the consultation once, whoever hangs up', async () => {
  const {therapist, patient, clinic, home, callId, path, bothAliveAt} =
    await talking();
  await bothAliveAt(45);
  await atSecond(70);
  await Promise.all(
    [clinic, home].map((party) => party.ask('call-end', {callId})),
  );

  assert.deepEqual(await endingSeenBy(home), ['completed', 65]);
  assert.equal((await therapist.get(path)).callSeconds, 65);
  const lines = await therapist.list(`${patient.path}/messages`);
  assert.deepEqual(
    lines.map(({kind, callSeconds}) => [kind, callSeconds]),
    [['call', 65]],
  );
});

test('a hang-up that is sent again frees the line, and logs the time at which it was made', async () => {
  const {therapist, home, callId, path} = await talking();
  await atSecond(33);
  await therapist.post(`${path}/calls/${callId}/end`, {seconds: 9});
  await therapist.post(`${path}/calls/${callId}/end`, {seconds: 9});
  assert.deepEqual(await endingSeenBy(home), ['completed', 9]);
  assert.equal((await therapist.get(path)).callSeconds, 9);
});

test('a hang-up that arrives after the other party’s corrects the log', async () => {
  const {therapist, patient, home, callId, path} = await talking();
  await atSecond(33);
  await home.ask('call-end', {callId});
  await therapist.post(`${path}/calls/${callId}/end`, {seconds: 9});
  assert.equal((await therapist.get(path)).callSeconds, 9);
  const [line] = await therapist.list(`${patient.path}/messages`);
  assert.equal(line.callSeconds, 9);
});

test('a declined call ends on both sides', async () => {
  const {clinic, home, callId} = await ringing();
  await home.ask('call-end', {callId, reason: 'declined'});
  assert.deepEqual(await endingSeenBy(clinic), ['declined', 0]);
});

test('a call that rings out is an unread missed call, and cannot be answered', async () => {
  const {therapist, patient, clinic, home, id} = await withSockets(server);
  const {callId} = (await home.ask('call-offer', offerIn(id))).result;
  await atSecond(45);

  assert.deepEqual(await endingSeenBy(home), ['unanswered', 0]);
  assert.equal(
    (await clinic.ask('call-answer', {callId, sdp: 'v=0'})).result.status,
    'ended',
  );
  const {unread, lastMessage} = await inboxRow(therapist, patient.id);
  assert.deepEqual([unread, lastMessage.body], [1, 'unanswered']);
});

test('a call that nobody ended lasts until both were last heard', async () => {
  const {therapist, clinic, callId, id, path, bothAliveAt} = await talking();
  await bothAliveAt(35);
  await atSecond(60);
  await clinic.ask('call-alive', {callId});
  await atSecond(3600);

  assert.deepEqual(await endingSeenBy(clinic), ['dropped', 30]);
  assert.equal((await therapist.get(path)).callSeconds, 30);
  assert.equal(
    (await clinic.ask('call-offer', offerIn(id))).result.status,
    'ringing',
  );
});

test('a second caller hears busy, and does not disturb the first', async () => {
  const {therapist, clinic, callId} = await talking();
  const other = await withConsultation(server, therapist);
  const caller = await server.socket(other.companion);

  assert.equal(
    (await caller.ask('call-offer', offerIn(other.id))).result.outcome,
    'busy',
  );
  assert.equal(
    (await clinic.ask('call-alive', {callId})).result.status,
    'answered',
  );
  assert.ok(!clinic.frames.some(({event}) => event === 'call-offer'));
});

test('a resent offer is the same call', async () => {
  const {clinic, id, callId} = await ringing();
  const {result} = await clinic.ask('call-offer', {...offerIn(id), callId});
  assert.equal(result.status, 'ringing');
});

test('a second device stops ringing, and can neither take nor decline the call', async () => {
  const {companion, clinic, home, callId} = await ringing();
  const tablet = await server.socket(companion);
  assert.equal(
    (await clinic.ask('call-answer', {callId, sdp: 'v=0'})).error.code,
    'own-call',
  );
  await home.ask('call-answer', {callId, sdp: 'v=0'});

  assert.equal((await tablet.next('call-answer')).sdp, undefined);
  assert.equal(
    (await tablet.ask('call-answer', {callId, sdp: 'v=0'})).error.code,
    'call-answered',
  );
  assert.equal(
    (await tablet.ask('call-end', {callId, reason: 'declined'})).result.status,
    'answered',
  );
});

test('only the two parties can signal', async () => {
  const {therapist, id, callId} = await ringing();
  const {companion} = await withConsultation(server, therapist);
  const frame = {callId, consultationId: id, sdp: 'v=0', candidate: CANDIDATE};
  for (const outsider of [companion, await server.therapist()]) {
    const socket = await server.socket(outsider);
    for (const event of [
      'call-offer',
      'call-answer',
      'ice',
      'call-alive',
      'call-end',
    ]) {
      assert.equal(
        (await socket.ask(event, frame)).error.code,
        'not-found',
        event,
      );
    }
  }
});

test('closing the consultation ends its call and keeps the duration', async () => {
  const {therapist, clinic, home, id, path} = await talking();
  await atSecond(25);
  assert.equal((await therapist.post(`${path}/close`)).callSeconds, 20);
  assert.deepEqual(await endingSeenBy(home), ['completed', 20]);
  assert.equal(
    (await clinic.ask('call-offer', offerIn(id))).error.code,
    'consultation-closed',
  );
});

test('with no relay set, no outside server is named', async () => {
  const {companion, path} = await withConsultation(server);
  assert.deepEqual(await companion.get(`${path}/ice-servers`), {
    iceServers: [],
  });
});
