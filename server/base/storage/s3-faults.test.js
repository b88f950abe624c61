// A store on loopback that keeps objects in memory, and drops connections when told to.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {PHOTO} from '../../testing/people.js';
import {startTestServer} from '../../testing/server.js';

const objects = new Map();
const faults = [];
const methods = [];

const store = createServer(async (request, response) => {
  const {method, url, headers} = request;
  const fault = faults.shift();
  methods.push(method);
  if (fault === 'at once') return request.socket.destroy();
  if (method === 'PUT') objects.set(url, await buffer(request));
  const start = Number(headers.range?.match(/\d+/)[0] ?? 0);
  const bytes = method === 'GET' ? objects.get(url).subarray(start) : '';
  response.setHeader('content-length', bytes.length);
  if (fault !== 'midway') return response.end(bytes);
  response.write(bytes.subarray(0, 20));
  setTimeout(() => request.socket.destroy(), 200);
}).listen(0, '127.0.0.1');
await once(store, 'listening');

const server = await startTestServer({
  env: {
    S3_URL: `http://127.0.0.1:${store.address().port}/rehab`,
    S3_ACCESS_KEY: 'rehab',
    S3_SECRET_KEY: 'a-test-secret',
  },
});
after(() => server.stop().then(() => store.close().closeAllConnections()));
const therapist = await server.register();

test('an upload and a download outlast dropped connections', async () => {
  faults.push('at once');
  const url = await therapist.upload(PHOTO);
  const whole = await therapist.get(url);
  faults.push('at once', 'midway');
  assert.deepEqual(await therapist.get(url), whole);
  assert.deepEqual(faults, []);
});

test('HEAD gives the length and downloads nothing', async () => {
  const url = await therapist.upload(PHOTO);
  const {byteLength} = await therapist.get(url);
  methods.length = 0;
  const {headers} = await fetch(server.origin + url, {
    method: 'HEAD',
    headers: {authorization: `Bearer ${therapist.token}`},
  });
  assert.equal(Number(headers.get('content-length')), byteLength);
  assert.deepEqual(methods, []);
});
