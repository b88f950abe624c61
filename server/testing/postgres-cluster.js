import {execFileSync} from 'node:child_process';
import {chmodSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {freePort} from './free-port.js';

// Debian keeps the server's programs off the PATH.
const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const programs = () =>
  process.env.POSTGRES_BIN ??
  join(DEBIAN_VERSIONS, readdirSync(DEBIAN_VERSIONS).sort().at(-1), 'bin');

/** A PostgreSQL of its own on loopback, with default durability. */
export async function startPostgresCluster() {
  const folder = mkdtempSync(join(tmpdir(), 'remote-rehab-pg-'));
  chmodSync(folder, 0o777);
  const data = join(folder, 'data');
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const asUser =
    process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  const run = (program, ...parameters) => {
    const [file, ...rest] = [
      ...asUser,
      join(programs(), program),
      '-D',
      data,
      ...parameters,
    ];
    execFileSync(file, rest, {cwd: folder, stdio: 'pipe'});
  };
  const options = `-p ${port} -k ${folder} -h 127.0.0.1 -N 300`;
  const start = () =>
    run('pg_ctl', 'start', '-o', options, '-l', join(folder, 'log'));
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    stop() {
      crash();
      rmSync(folder, {recursive: true});
    },
  };
}
