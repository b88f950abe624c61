import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {withConsultation} from '../server/features/consultations/testing/consulting.js';
import {until} from '../server/testing/until.js';
import {startApp} from './support/index.js';
import {startRelay} from './support/relay.js';

const relay = await startRelay();
after(() => relay.stop());
const {server, openPhone} = await startApp({env: relay.env});

/** Allows only relayed candidates, and keeps what the page opens for the test to inspect. */
function forceRelay() {
  window.opened = {peers: [], streams: []};
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({...configuration, iceTransportPolicy: 'relay'});
      window.opened.peers.push(this);
    }

    addTrack(track, stream) {
      window.opened.streams.push(stream);
      return super.addTrack(track, stream);
    }
  };
}

const receivedBy = ({page}) =>
  page.evaluate(async () => {
    const report = await window.opened.peers.at(-1)?.getStats();
    if (!report) return {};
    const find = (wanted) => [...report.values()].find(wanted);
    const video = find(
      ({type, kind}) => type === 'inbound-rtp' && kind === 'video',
    );
    const pair = report.get(
      find(({type}) => type === 'transport')?.selectedCandidatePairId,
    );
    return {
      frames: video?.framesDecoded,
      route: report.get(pair?.localCandidateId)?.candidateType,
    };
  });

const tracksOf = ({page}) =>
  page.evaluate(() =>
    window.opened.streams
      .at(-1)
      .getTracks()
      .map(({kind, enabled, readyState}) =>
        readyState === 'live' ? `${kind} ${enabled}` : 'ended',
      )
      .sort(),
  );

async function bothDecodeFrames(...phones) {
  for (const phone of phones) {
    await until(async () => (await receivedBy(phone)).frames >= 30);
    assert.equal((await receivedBy(phone)).route, 'relay');
  }
}

async function meet(t) {
  const parties = await withConsultation(server);
  const clinic = await openPhone(t, parties.therapist);
  const home = await openPhone(t);
  await home.page.goto(`${server.origin}/api/stand-in/call`);
  for (const {page} of [clinic, home]) await page.evaluate(forceRelay);
  await home.signIn(parties.companion.login);
  await clinic.tap('Consult');
  await clinic.tap(/^Test Patient/);
  return {...parties, clinic, home};
}

test('the therapist’s call is relayed by coturn, and its duration is logged', async (t) => {
  const {therapist, clinic, home, path} = await meet(t);
  await clinic.tap('Start a video call');
  await home.see('Your therapist is calling.');
  await clinic.shot('call-calling');
  const beforeAnswer = Date.now();
  await home.tap('Answer');
  await bothDecodeFrames(clinic, home);
  const afterConnecting = Date.now();
  await clinic.see(/^0:(0[5-9]|[1-5]\d)$/);
  await clinic.shot('call-connected');

  await clinic.tap('Mute');
  assert.deepEqual(await tracksOf(clinic), ['audio false', 'video true']);
  await clinic.tap('Camera off');
  assert.deepEqual(await tracksOf(clinic), ['audio false', 'video false']);
  await clinic.resize(320, 568);
  await clinic.shot('call-muted-narrow');

  const beforeEnd = Date.now();
  await clinic.tap('End call');
  await home.see(/^The call has ended: completed/);
  const longest = (Date.now() - beforeAnswer) / 1000;
  const shortest = (beforeEnd - afterConnecting) / 1000;
  const {callSeconds} = await therapist.get(path);
  assert.ok(
    callSeconds >= Math.floor(shortest) && callSeconds <= Math.ceil(longest),
    `${callSeconds} s was logged for a call of ${shortest} to ${longest} s`,
  );
  await clinic.see(
    new RegExp(
      `^Video call · \\d:${String(callSeconds % 60).padStart(2, '0')}$`,
    ),
  );
  for (const phone of [clinic, home])
    assert.deepEqual(await tracksOf(phone), ['ended', 'ended']);
});

test('the patient’s call rings, connects, and a declined call says so', async (t) => {
  const {clinic, home} = await meet(t);
  await home.tap('Call the therapist');
  await clinic.see('Incoming video call');
  await clinic.shot('call-incoming');
  await clinic.tap('Answer');
  await bothDecodeFrames(clinic, home);
  await home.shot('stand-in-call');
  await home.tap('Hang up');
  await clinic.see(/^Video call · /);

  await clinic.tap('Start a video call');
  await home.see('Your therapist is calling.');
  await home.tap('Hang up');
  await clinic.see('You can send a message instead.');
  await clinic.shot('call-declined');
  assert.deepEqual(await tracksOf(clinic), ['ended', 'ended']);
  await clinic.tap('Close');
  await clinic.shot('call-log');
});
