// Two homes behind NAT, and an internet between them. Each is a network namespace with no link to
// this machine's own network, and lasts only as long as this process.
import {execFileSync, spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {connect, createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {chromiumPath, launchBrowser} from './browser.js';
import {launchRelay} from './relay.js';

const PUBLIC = '203.0.113';
const RELAY = {host: `${PUBLIC}.1`, port: 3478};
const FORWARDER = fileURLToPath(new URL('forwarder.js', import.meta.url));

// A new port for each destination, and nothing let in unasked: the NAT that no direct call gets through.
const STRICT_NAT = `
  table ip home {
    chain out { type nat hook postrouting priority srcnat; oifname wan masquerade fully-random; }
    chain through { type filter hook forward priority filter; iifname wan ct state new drop; }
    chain own { type filter hook input priority filter; policy drop; }
  }`;

export const canMakeNetworks = () =>
  spawnSync('unshare', ['--net', 'nft', 'list', 'ruleset']).status === 0;

async function newNamespace() {
  const holder = spawn('unshare', ['--net', 'sh', '-c', 'echo made; cat']);
  await once(holder.stdout, 'data');
  const enter = [`--target=${holder.pid}`, '--net'];
  const run = (command, input) =>
    execFileSync('nsenter', [...enter, 'sh', '-ec', command], {
      input,
      encoding: 'utf8',
    });
  run('ip link set lo up');
  return {
    pid: holder.pid,
    enter,
    run,
    spawn: (program, args, options) =>
      spawn('nsenter', [...enter, program, ...args], options),
    close: () => holder.stdin.end(),
  };
}

function wire({internet, router, home, number}) {
  const lan = `192.168.${number}`;
  internet.run(`
    ip link add name line${number} type veth peer name wan netns ${router.pid}
    ip link set line${number} master exchange up`);
  router.run(`
    ip link add name lan type veth peer name wifi netns ${home.pid}
    ip address add ${PUBLIC}.${10 + number}/24 dev wan
    ip address add ${lan}.1/24 dev lan
    ip link set wan up
    ip link set lan up
    echo 1 > /proc/sys/net/ipv4/ip_forward`);
  router.run('nft -f -', STRICT_NAT);
  home.run(`
    ip address add ${lan}.2/24 dev wifi
    ip link set wifi up
    ip route add default via ${lan}.1`);
}

export async function startNetworks() {
  const folder = mkdtempSync(join(tmpdir(), 'networks-'));
  const closers = [() => rmSync(folder, {recursive: true})];
  const kept = (thing) => {
    closers.unshift(() => thing.close());
    return thing;
  };

  const internet = kept(await newNamespace());
  internet.run(`
    ip link add name exchange type bridge
    ip address add ${RELAY.host}/24 dev exchange
    ip link set exchange up`);
  const relay = await launchRelay({
    ...RELAY,
    run: internet.spawn,
    isUp: () => internet.run('ss -lun').includes(`:${RELAY.port}`),
  });
  kept({close: relay.stop});

  /** A browser needs a secure origin, so the app's server appears on the home's own loopback. */
  async function bringServer(home, origin, path) {
    const {hostname, port} = new URL(origin);
    const door = createServer((inner) => {
      const outer = connect(port, hostname);
      for (const end of [inner, outer]) end.on('error', () => {});
      inner.pipe(outer).pipe(inner);
    });
    await once(kept(door).listen(path), 'listening');
    const forwarder = home.spawn(process.execPath, [FORWARDER, port, path]);
    kept({close: () => forwarder.kill()});
    await once(forwarder.stdout, 'data');
  }

  let homes = 0;
  return {
    relay,
    /** A browser in a new home, and the address that the internet sees it under. */
    async addHome(origin) {
      const number = ++homes;
      const router = kept(await newNamespace());
      const home = kept(await newNamespace());
      wire({internet, router, home, number});
      await bringServer(home, origin, join(folder, `server-${number}`));
      const program = join(folder, `chromium-${number}`);
      writeFileSync(
        program,
        `#!/bin/sh\nexec nsenter ${home.enter.join(' ')} '${chromiumPath()}' "$@"`,
        {mode: 0o700},
      );
      const browser = kept(await launchBrowser(program));
      return {browser, address: `${PUBLIC}.${10 + number}`};
    },
    async stop() {
      for (const close of closers) await close();
    },
  };
}
