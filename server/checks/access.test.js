// Walks the registered routes, so a route that is added later is covered too.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createRegistry} from '../base/core/registry.js';
import {
  idsFor,
  pathOf,
  readablePaths,
  sampleAccounts,
} from '../testing/sample.js';
import {startTestServer} from '../testing/server.js';

const server = await startTestServer({sample: true});
after(() => server.stop());
const {therapist, patients, companions} = await sampleAccounts(server);
const {routes, socketEvents} = server.services.registry;

const otherTherapist = await server.therapist();
const strangers = {
  therapist: otherTherapist,
  patient: (await server.linkedPatient(otherTherapist)).companion,
  reviewer: await server.reviewer(),
};
const allows = (route, role) => [route.role].flat().includes(role);

async function idOfSample(route) {
  if (!route.owns && !route.finds) return '';
  const [id] = await idsFor(server, route, therapist.id);
  assert.ok(id, `The sample has no row in ${route.owns ?? route.finds}.`);
  return id;
}

test('only these routes are open to a guest', () => {
  const open = routes.filter((route) => allows(route, 'guest'));
  const expected = /^\/(health|auth\/|stand-in\/|calendar|privacy)/;
  assert.deepEqual(
    open.map(({path}) => path).filter((path) => !expected.test(path)),
    [],
  );
});

test('a route with no role, or an unscoped id, stops the start', () => {
  const register = (route) => () => createRegistry([{routes: [route]}]);
  assert.throws(register({method: 'GET', path: '/x'}), /must declare its role/);
  assert.throws(
    register({method: 'GET', path: '/x/:id', role: 'patient'}),
    /owns or finds/,
  );
});

for (const route of routes.filter((each) => !allows(each, 'guest'))) {
  test(`${route.action} refuses guests, other roles and other owners`, async () => {
    const path = pathOf(route, await idOfSample(route));
    const statusFor = async (client) =>
      (await client.send(route.method, path)).status;
    assert.equal(await statusFor(server.guest), 401);
    for (const [role, stranger] of Object.entries(strangers)) {
      if (!allows(route, role))
        assert.equal(await statusFor(stranger), 403, role);
      else if (route.owns) assert.equal(await statusFor(stranger), 404, role);
    }
  });
}

test('every socket event is scoped to its owner', () => {
  const unscoped = [...socketEvents.values()].filter(({owns}) => !owns);
  assert.deepEqual(
    unscoped.map(({action}) => action),
    [],
  );
});

async function everythingReadBy(client, role) {
  const bodies = [];
  for (const path of await readablePaths(server, role, therapist.id)) {
    bodies.push((await client.send('GET', path)).body);
  }
  return JSON.stringify(bodies);
}

test("nothing that a stranger can read names the sample's patients", async () => {
  const traces = patients.flatMap(({id, name}) => [id, name]);
  const own = await everythingReadBy(therapist, 'therapist');
  assert.ok(traces.every((trace) => own.includes(trace)));
  for (const [role, stranger] of Object.entries(strangers)) {
    const seen = await everythingReadBy(stranger, role);
    assert.deepEqual(
      traces.filter((trace) => seen.includes(trace)),
      [],
      role,
    );
  }
});

test("a patient reads none of the therapist's notes or findings", async () => {
  const followUps = await server.db
    .selectFrom('followUps')
    .select('findings')
    .execute();
  const secrets = [
    ...patients.map(({notes}) => notes),
    ...followUps.map(({findings}) => findings),
  ]
    .filter(Boolean)
    .map((text) => JSON.stringify(text).slice(1, 60));
  assert.ok(secrets.length > 5);
  for (const companion of companions.slice(0, 4)) {
    const seen = await everythingReadBy(companion, 'patient');
    assert.deepEqual(
      secrets.filter((secret) => seen.includes(secret)),
      [],
    );
  }
});
