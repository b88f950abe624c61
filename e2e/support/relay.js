import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {connect} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {freePort} from '../../server/testing/free-port.js';

const HOST = '127.0.0.1';
const CONFIG = fileURLToPath(
  new URL('../../deploy/turnserver.conf', import.meta.url),
);

async function isListening(port) {
  const probe = connect(port, HOST);
  try {
    await once(probe, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    probe.destroy();
  }
}

/** coturn with the shipped configuration, on one address. `run` stands in for `spawn`. */
export async function launchRelay({host, port, isUp, more = [], run = spawn}) {
  const folder = await mkdtemp(join(tmpdir(), 'relay-'));
  const secret = randomUUID();
  const options = [
    `listening-ip=${host}`,
    `relay-ip=${host}`,
    `listening-port=${port}`,
    `static-auth-secret=${secret}`,
    `allowed-peer-ip=${host}`,
    'no-tls',
    'no-dtls',
    'relay-threads=1',
    `pidfile=${join(folder, 'pid')}`,
    `userdb=${join(folder, 'db')}`,
    ...more,
  ];
  const child = run(
    'turnserver',
    ['-c', CONFIG, ...options.map((option) => `--${option}`)],
    {stdio: 'ignore'},
  );
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  while (!(await isUp())) {
    if (child.exitCode !== null) throw new Error('coturn did not start.');
    await sleep(50);
  }
  return {
    env: {TURN_URLS: `turn:${host}:${port}`, TURN_SECRET: secret},
    async stop() {
      child.kill('SIGKILL');
      await exited;
      await rm(folder, {recursive: true, force: true});
    },
  };
}

/** A relay that is confined to loopback. */
export async function startRelay() {
  const port = await freePort();
  const isUp = () => isListening(port);
  return launchRelay({host: HOST, port, isUp, more: ['allow-loopback-peers']});
}
