import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {arbitraryJson} from '../testing/arbitrary-json.js';
import {idsFor, pathOf, sampleAccounts} from '../testing/sample.js';
import {startTestServer} from '../testing/server.js';

const REQUESTS = Number(process.env.GENERATED_REQUESTS ?? 1500);
const SEED = Number(process.env.SEED ?? 1);
// These would end the run's own tokens.
const SKIPPED = /^\/(stand-in|auth\/sign-out|review\/therapists\/)/;

const server = await startTestServer({sample: true});
after(() => server.stop());
const {therapist, companions} = await sampleAccounts(server);
const clients = {
  guest: [server.guest],
  therapist: [therapist],
  patient: companions,
  reviewer: [await server.reviewer()],
};
const anyIdIn = async (...tables) =>
  fc.constantFrom(
    ...(
      await Promise.all(tables.map((owns) => idsFor(server, {finds: owns})))
    ).flat(),
  );
const known = {
  id: await anyIdIn('patients', 'plans', 'planItems', 'followUps', 'experts'),
  file: (await anyIdIn('files')).map((id) => `/api/files/${id}`),
};

const queryString = (values) =>
  Object.entries(values)
    .map(
      ([key, value]) =>
        `${key}=${encodeURIComponent(`${value}`.toWellFormed())}`,
    )
    .join('&');

async function requestsFor(route, {parameters = [], requestBody}) {
  const ids =
    route.owns || route.finds ? await idsFor(server, route, therapist.id) : [];
  const query = parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({name, schema}) => [name, arbitraryJson(schema, known, name)]);
  const body = requestBody?.content['application/json'].schema;
  return fc.record({
    client: fc.constantFrom(
      ...[route.role].flat().flatMap((role) => clients[role]),
    ),
    id: fc.constantFrom(...ids, 'none', '\0'),
    other: fc.oneof(known.id, fc.constantFrom('0', '-1', '\0', '%')),
    query: fc.record(Object.fromEntries(query), {requiredKeys: []}),
    body: body ? arbitraryJson(body, known) : fc.constant(undefined),
  });
}

test('no request made from the OpenAPI document fails the server', async () => {
  const {paths} = await server.guest.get('/openapi.json');
  const routes = server.services.registry.routes.filter(
    ({path}) => !SKIPPED.test(path),
  );
  const each = Math.ceil(REQUESTS / routes.length);
  const calls = [];
  for (const route of routes) {
    const documented = paths[`/api${route.path.replace(/:(\w+)/g, '{$1}')}`];
    const requests = await requestsFor(
      route,
      documented[route.method.toLowerCase()],
    );
    const seed = SEED + calls.length;
    calls.push(
      ...fc
        .sample(requests, {seed, numRuns: each})
        .map((call) => ({route, ...call})),
    );
  }
  const order = fc.shuffledSubarray(calls, {minLength: calls.length});
  const failures = [];
  let accepted = 0;
  for (const {route, client, id, other, query, body} of fc.sample(order, {
    seed: SEED,
    numRuns: 1,
  })[0]) {
    const path = `${pathOf(route, id, other)}?${queryString(query)}`;
    const {status, ok} = await client.send(route.method, path, body);
    if (status >= 500)
      failures.push(
        `${route.method} ${path} ${JSON.stringify(body)}`.slice(0, 500),
      );
    if (ok) accepted++;
  }
  assert.deepEqual(failures, []);
  assert.ok(accepted > calls.length / 5, `Only ${accepted} reached a handler.`);
});
