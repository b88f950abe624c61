import assert from 'node:assert/strict';
import {test} from 'node:test';
import {withConsultation} from '../server/features/consultations/testing/consulting.js';
import {until} from '../server/testing/until.js';
import {startApp} from './support/index.js';
import {canMakeNetworks, startNetworks} from './support/networks.js';

const skip = !canMakeNetworks() && 'It needs root, iproute2 and nftables.';

/** Only watches: the browser chooses its route as it would at home. */
function keepPeer() {
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      window.peer = this;
    }
  };
}

const callOf = ({page}) =>
  page.evaluate(async () => {
    const report = (await window.peer?.getStats()) ?? new Map();
    const all = (wanted) =>
      [...report.values()].filter(({type}) => type === wanted);
    const received = (media) =>
      all('inbound-rtp').find(({kind}) => kind === media);
    const pair = report.get(all('transport')[0]?.selectedCandidatePairId);
    return {
      frames: received('video')?.framesDecoded,
      soundBytes: received('audio')?.bytesReceived,
      route: [pair?.localCandidateId, pair?.remoteCandidateId].map(
        (id) => report.get(id)?.candidateType,
      ),
      seenAs: all('local-candidate').map(({address}) => address),
    };
  });

test(
  'a call between two homes behind NAT connects through coturn',
  {skip},
  async (t) => {
    const networks = await startNetworks();
    t.after(networks.stop);
    const {server, openPhone} = await startApp({env: networks.relay.env});
    const {therapist, companion} = await withConsultation(server);
    const homes = [
      await networks.addHome(server.origin),
      await networks.addHome(server.origin),
    ];
    const clinic = await openPhone(t, therapist, {browser: homes[0].browser});
    const patient = await openPhone(t, null, {browser: homes[1].browser});
    await patient.page.goto(`${server.origin}/api/stand-in/call`);
    for (const {page} of [clinic, patient]) await page.evaluate(keepPeer);
    await patient.signIn(companion.login);

    await clinic.tap('Consult');
    await clinic.tap(/^Test Patient/);
    await clinic.tap('Start a video call');
    await patient.see('Your therapist is calling.');
    await patient.tap('Answer');

    for (const [index, phone] of [clinic, patient].entries()) {
      await until(async () => (await callOf(phone)).frames >= 30);
      const {route, soundBytes, seenAs} = await callOf(phone);
      assert(route.includes('relay'), `The route is ${route}.`);
      assert(soundBytes > 0);
      assert(seenAs.includes(homes[index].address), `Seen as ${seenAs}.`);
    }
    await clinic.tap('End call');
    await patient.see(/^The call has ended: completed/);
  },
);
