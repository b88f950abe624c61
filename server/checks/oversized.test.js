import assert from 'node:assert/strict';
import {once} from 'node:events';
import {request} from 'node:http';
import {after, test} from 'node:test';
import {startServerProcess} from '../testing/process.js';

const MB = Buffer.alloc(1024 * 1024, 'x');
const OFFERED_MB = 1000;
const FORM_START =
  '--cut\r\ncontent-disposition: form-data; name="file"; filename="a"\r\ncontent-type: image/png\r\n\r\n';

const env = {NODE_OPTIONS: '--max-old-space-size=96'};
const server = await startServerProcess({command: ['serve'], env});
const account = await server.register();
after(() => server.stop());

/** Sends a body of no declared length until the server answers or hangs up. */
async function megabytesTaken(path, type, start) {
  const headers = {
    authorization: `Bearer ${account.token}`,
    'content-type': type,
  };
  const sending = request(`${server.origin}/api${path}`, {
    method: 'POST',
    headers,
  });
  let outcome;
  const ended = once(sending, 'response').then(
    ([response]) => (outcome = response.statusCode),
    (error) => (outcome = error.code),
  );
  sending.on('error', () => {}).write(start);
  let sent = 0;
  for (; !outcome && sent < OFFERED_MB; sent++) {
    await Promise.race([new Promise((done) => sending.write(MB, done)), ended]);
    await new Promise(setImmediate);
  }
  sending.destroy();
  assert.ok([413, 'EPIPE', 'ECONNRESET'].includes(outcome), `${outcome}`);
  return sent;
}

test('endless bodies are refused early, by a server with a small heap', async () => {
  const uploads = Array.from({length: 4}).flatMap(() => [
    megabytesTaken('/patients', 'application/json', '{"name":"'),
    megabytesTaken('/files', 'multipart/form-data; boundary=cut', FORM_START),
  ]);
  for (const sent of await Promise.all(uploads))
    assert.ok(sent < OFFERED_MB / 5, `${sent} MB`);
  const socket = await server.socket(account);
  socket.raw.on('error', () => {}).send(Buffer.concat(Array(200).fill(MB)));
  assert.ok([1006, 1009].includes(await socket.closed));
  assert.equal((await account.get('/me')).id, account.id);
});
