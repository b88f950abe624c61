// Usage: HERMES=/path/to/hermes npm run tour [android] [ios]
// Runs the release bundles on Hermes against a stand-in server, and fails on any error.
import assert from 'node:assert/strict';
import {SAMPLE_LOGIN} from '../../../server/stand-in/sample/login.js';
import {startServerProcess} from '../../../server/testing/process.js';
import {
  paramsFromTheSample,
  TESTED_ELSEWHERE,
} from '../../../server/testing/screen-params.js';
import {PLATFORMS} from '../../scripts/releaseBundle.mjs';
import {signIn, withApp} from './app.mjs';
import {buildProgram, missingVm, replay} from './program.mjs';
import {createWorld} from './world.mjs';

const NOTES = 'Written offline: 膝 90°, 🦵';
// The engine reports a rejection that nobody handles after two seconds.
const LAST_ERRORS_MS = 2500;

async function visit(app, name, open) {
  await open();
  await app.settle();
  await app.seeNo('Loading');
  assert.equal(await app.ask('screen'), name);
  for (const failure of ['Try again', 'This is no longer there']) {
    assert(!(await app.shows(failure)), `${name} shows a failure.`);
  }
}

async function visitEveryScreen(app, paramsOf) {
  const {tabs, screens} = await app.ask('tables');
  const inner = screens.filter(
    (name) => name !== 'Tabs' && !TESTED_ELSEWHERE.includes(name),
  );
  assert(tabs.length > 0 && inner.length > 0, 'No screens were found.');
  for (const screen of tabs) {
    await visit(app, screen, () => app.act('open', 'Tabs', {screen}));
  }
  for (const name of inner) {
    await visit(app, name, () => app.act('open', name, paramsOf(name))).catch(
      (cause) => assert.fail(`On ${name}: ${cause.message}`),
    );
    await app.act('goHome');
  }
  return tabs.length + inner.length;
}

async function tour(program, server) {
  const paramsOf = await paramsFromTheSample(server);
  const {patientId} = paramsOf('PatientEdit');
  const {token} = await server.guest.post('/auth/sign-in', SAMPLE_LOGIN);
  const patient = () => server.as(token).get(`/patients/${patientId}`);
  const {name} = await patient();
  const world = createWorld(server.origin);
  let visited;

  const firstRun = await withApp(program, world, async (app) => {
    await app.start();
    await signIn(app, SAMPLE_LOGIN);
    await app.see(name);
    await app.settle(500);
    visited = await visitEveryScreen(app, paramsOf);

    await app.setOffline(true);
    await app.act('open', 'PatientEdit', {patientId});
    await app.fill(/^Notes/, NOTES);
    await app.tap('Save');
    await app.see(/1 edit waiting/);
    await new Promise((resolve) => setTimeout(resolve, LAST_ERRORS_MS));
    await app.settle();
  });

  const secondRun = await withApp(program, world, async (app) => {
    await app.start();
    await app.see(name);
    await app.see(/1 edit waiting/);
    assert.notEqual((await patient()).notes, NOTES);
    await app.setOffline(false);
    await app.until('the edit', async () => (await patient()).notes === NOTES);
    await app.seeNo(/edit waiting/);
    await app.settle(LAST_ERRORS_MS);
  });

  await replay(program, firstRun);
  await replay(program, secondRun);
  return visited;
}

if (missingVm()) {
  console.error(`${missingVm()} The tour did not run.`);
  process.exit(2);
}
const asked = process.argv.slice(2);
for (const platform of asked.length ? asked : PLATFORMS) {
  const program = await buildProgram(platform);
  const server = await startServerProcess({command: ['stand-in']});
  const visited = await tour(program, server).finally(server.stop);
  console.log(
    `${platform}: sign-in, sync, ${visited} screens, an offline edit and a restart, as source and as bytecode`,
  );
}
