// No import.meta, so that the app's Jest tests can use it too.
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {createTestDatabase} from './database.js';
import {peopleOn} from './people.js';
import {openSocket} from './socket.js';

const COMMAND = 'server/cli/main.js';
const EMPTY_STAND_IN = ['stand-in', '--empty'];

export const projectRoot = (folder = process.cwd()) =>
  existsSync(join(folder, COMMAND)) ? folder : projectRoot(dirname(folder));

const commandPath = () => join(projectRoot(), COMMAND);

// Settings of the machine that runs the tests must not reach the server.
const environment = ({databaseUrl}, env) => ({
  PATH: process.env.PATH,
  TZ: process.env.TZ,
  DATABASE_URL: databaseUrl,
  ...env,
});

/** Runs `remote-rehab` on a test database, and resolves with how it ended. */
export const runCommand = (database, parameters, env) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [commandPath(), '--data', database.dataDir, ...parameters],
      {env: environment(database, env), timeout: 900_000},
      (error, stdout, stderr) =>
        resolve({code: error ? error.code : 0, stdout, stderr}),
    );
  });

const originOf = (child, readLog) =>
  new Promise((resolve, reject) => {
    child.stdout.once('data', (text) =>
      resolve(String(text).match(/https?:\S+/)[0]),
    );
    child.once('close', () =>
      reject(new Error(`The server did not start: ${readLog()}`)),
    );
  });

/** A real server process. Pass another's `database` to run two on PostgreSQL, and `now` to hold its clock. */
export async function startServerProcess({
  command = EMPTY_STAND_IN,
  database: shared,
  env,
  now,
} = {}) {
  const database = shared ?? (await createTestDatabase());
  let child;
  let log = '';
  const killNow = () => child.kill('SIGKILL');

  function launch(port, words = command) {
    const place = ['--port', port, '--data', database.dataDir];
    child = spawn(process.execPath, [commandPath(), ...words, ...place], {
      env: environment(database, env),
    });
    child.stderr.on('data', (text) => (log += text));
    return originOf(child, () => log);
  }

  /** Resolves with the exit code. */
  async function kill(signal = 'SIGKILL') {
    if (child.exitCode === null && child.signalCode === null) {
      await Promise.all([once(child, 'exit'), child.kill(signal)]);
    }
    return child.exitCode;
  }

  let origin = await launch('0', now ? EMPTY_STAND_IN : command);
  process.once('exit', killNow);
  if (now) await peopleOn(origin).clock(now);
  // The sample is laid out at the start, so its clock must be held before then.
  if (now && command !== EMPTY_STAND_IN) {
    await kill('SIGTERM');
    origin = await launch('0');
  }
  return {
    ...peopleOn(origin),
    database,
    kill,
    pid: () => child.pid,
    log: () => log,
    relaunch: () => launch(new URL(origin).port),
    socket: ({token}) => openSocket(origin, token),
    async stop() {
      process.off('exit', killNow);
      await kill();
      if (!shared) await database.drop();
    },
  };
}
