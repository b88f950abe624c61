// Today's server on the databases that releases wrote. Each holds its own clock.
import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import {cleanVideo} from '../features/files/video/index.js';
import {createTestDatabase} from '../testing/database.js';
import {
  fixtureDatabase,
  fixtureVersions,
  lastingAnswer,
  readRecording,
} from '../testing/fixtures.js';
import {runCommand, startServerProcess} from '../testing/process.js';
import {carryTokensOver} from '../testing/tokens.js';
import {until} from '../testing/until.js';
import {VIDEO} from '../testing/video.js';

const FIRST_PAGE = 50;

/** Up to release 0.2.0 a note had one `measurement`. */
const withOldFields = (answer) =>
  answer.measurements
    ? {...answer, measurement: answer.measurements[0] ?? null}
    : answer;

function withoutNewFields(answer, recorded) {
  if (Array.isArray(answer) && Array.isArray(recorded)) {
    return answer.map((item, index) => withoutNewFields(item, recorded[index]));
  }
  if (!isPlainObject(answer) || !isPlainObject(recorded)) return answer;
  return mapValues(recorded, (old, key) =>
    withoutNewFields(withOldFields(answer)[key], old),
  );
}

/** Release 0.1.0 listed no plan's end, so its first page reached further back. */
async function answerAsOf(version, client, path) {
  const answer = await lastingAnswer(client, path);
  if (version === '0.1.0' && path.endsWith('/history') && answer.data.items) {
    answer.data.items = (await client.list(path))
      .filter(({kind, data}) => kind !== 'plan' || data.event !== 'completed')
      .slice(0, FIRST_PAGE);
  }
  return answer;
}

const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');
const VIDEO_AS_SENT = hashOf(VIDEO);

/** The sample's video, which releases up to 0.2.0 stored as it was sent, becomes what an upload makes of it. */
async function assertVideoIsCleaned({dataDir}, client, path) {
  const copy = join(dataDir, 'cleaned.mp4');
  writeFileSync(copy, VIDEO);
  await cleanVideo(copy);
  const cleaned = hashOf(readFileSync(copy));
  await until(
    async () => (await lastingAnswer(client, path)).sha256 === cleaned,
  );
}

async function assertAnswersHold(t, version, database) {
  const server = await startServerProcess({database});
  t.after(() => server.stop().then(database.drop));
  for (const {token, answers} of readRecording(version, 'answers').readers) {
    assert.ok(Object.keys(answers).length > 0);
    for (const [path, recorded] of Object.entries(answers)) {
      if (recorded.sha256 === VIDEO_AS_SENT) {
        await assertVideoIsCleaned(database, server.as(token), path);
        continue;
      }
      const answer = await answerAsOf(version, server.as(token), path);
      assert.deepEqual(
        {[path]: withoutNewFields(answer, recorded)},
        {[path]: recorded},
      );
    }
  }
}

async function assertCommandWorks(database, ...parameters) {
  const {code, stderr} = await runCommand(database, parameters);
  assert.equal(code, 0, stderr);
}

for (const version of fixtureVersions()) {
  test(`the database of ${version} opens and answers as it did`, async (t) => {
    await assertAnswersHold(t, version, await fixtureDatabase(version));
  });

  test(`a backup of the database of ${version} restores to the same answers`, async (t) => {
    const original = await fixtureDatabase(version);
    t.after(original.drop);
    const backup = join(original.dataDir, 'backup');
    const restored = await createTestDatabase();
    await assertCommandWorks(original, 'backup', backup);
    await assertCommandWorks(restored, 'restore', backup);
    await carryTokensOver(original, restored);
    await assertAnswersHold(t, version, restored);
  });
}
