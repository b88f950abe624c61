// Runs the server's tests and the app's side by side, so that no core idles while one of them waits.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {beginSharedRun} from '../server/testing/shared-run.js';

const start = (command, stdout) =>
  spawn(command, {shell: true, stdio: ['ignore', stdout, 'inherit']});

const hasPassed = async (child) => (await once(child, 'close'))[0] === 0;

beginSharedRun();
const server = start('npm run -s test:server', 'pipe');
const app = start('npm test -s -w app', 'inherit');
const [report, ...outcomes] = await Promise.all([
  text(server.stdout),
  hasPassed(server),
  hasPassed(app),
]);

// Held back until now, so that the two reports are not mixed.
console.log(`\n${report}`);
for (const [index, name] of ['Rules and server', 'App'].entries()) {
  console.log(`${name}: ${outcomes[index] ? 'passed' : 'FAILED'}`);
}
process.exitCode = outcomes.every(Boolean) ? 0 : 1;
