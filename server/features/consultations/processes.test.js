import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startServerProcess} from '../../testing/process.js';
import {offerIn, textIn, withSockets} from './testing/consulting.js';

const skip =
  !process.env.TEST_DATABASE_URL && 'Several servers need PostgreSQL.';

test(
  'a message and a call connect across two server processes',
  {skip},
  async (t) => {
    const first = await startServerProcess();
    const second = await startServerProcess({database: first.database});
    t.after(async () => {
      await second.stop();
      await first.stop();
    });
    const {therapist, companion, clinic, home, id, path} = await withSockets(
      first,
      second,
    );

    const body = '膝'.repeat(20_000);
    await home.ask('message', textIn(id, body));
    assert.equal((await clinic.next('message')).body, body);

    const offer = offerIn(id, 'a=large\r\n'.repeat(3000));
    const {callId} = offer;
    await clinic.ask('call-offer', offer);
    assert.equal((await home.next('call-offer')).sdp, offer.sdp);
    await home.ask('call-answer', {callId, sdp: 'v=0'});
    assert.equal((await clinic.next('call-answer')).sdp, 'v=0');
    await clinic.ask('ice', {callId, candidate: {candidate: 'candidate:1'}});
    assert.equal((await home.next('ice')).candidate.candidate, 'candidate:1');
    await home.ask('call-alive', {callId});

    // The call outlives the server through which it was placed.
    await first.kill();
    const moved = await second.socket(therapist);
    assert.equal(
      (await moved.ask('call-alive', {callId})).result.status,
      'answered',
    );
    await moved.ask('call-end', {callId});
    const {outcome, seconds} = await home.next('call-end');
    assert.equal(outcome, 'completed');
    assert.equal(
      (await second.as(companion.token).get(path)).callSeconds,
      seconds,
    );
  },
);
