import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {BlockList, isIPv6} from 'node:net';
import {test} from 'node:test';
import {startTestServer} from '../../testing/server.js';
import {refusal, withConsultation} from './testing/consulting.js';

const familyOf = (address) => (isIPv6(address) ? 'ipv6' : 'ipv4');

test('the parties of an open consultation get credentials that expire', async (t) => {
  const env = {
    TURN_URLS: 'turn:127.0.0.1:3478',
    TURN_SECRET: 'a-secret-for-this-test',
  };
  const server = await startTestServer({env});
  t.after(() => server.stop());
  const {therapist, companion, path} = await withConsultation(server);
  const address = `${path}/ice-servers`;

  const {iceServers} = await companion.get(address);
  const hoursLeft =
    (parseInt(iceServers[0].username) - Date.now() / 1000) / 3600;
  assert.deepEqual(iceServers[0].urls, [env.TURN_URLS]);
  assert.equal(Math.round(hoursLeft), 2);
  assert.ok(!JSON.stringify(iceServers).includes(env.TURN_SECRET));

  assert.deepEqual(await refusal(await server.therapist(), 'GET', address), [
    404,
    'not-found',
  ]);
  await therapist.post(`${path}/close`);
  assert.deepEqual(await refusal(companion, 'GET', address), [
    409,
    'consultation-closed',
  ]);
});

test('the shipped relay configuration lists every private range as denied', () => {
  const config = readFileSync(
    new URL('../../../deploy/turnserver.conf', import.meta.url),
    'utf8',
  );
  const denied = new BlockList();
  for (const [, first, last = first] of config.matchAll(
    /^denied-peer-ip=([^-\n]+)(?:-(.+))?$/gm,
  )) {
    denied.addRange(first, last, familyOf(first));
  }
  const inside = [
    '10.1.2.3',
    '172.31.0.1',
    '192.168.1.1',
    '169.254.0.1',
    '100.64.0.1',
    '127.0.0.1',
    '::1',
    'fd00::1',
    'fe80::1',
  ];
  assert.deepEqual(
    inside.filter((address) => !denied.check(address, familyOf(address))),
    [],
  );
  assert.doesNotMatch(
    config,
    /^(allow-loopback-peers|allowed-peer-ip|static-auth-secret)/m,
  );
});
