// No import.meta, so that the app's Jest tests can use it too.
import {createHash} from 'node:crypto';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';
import {extract} from 'tar';
import {createTestDatabase} from './database.js';
import {projectRoot} from './process.js';

export const fixturePath = (...parts) =>
  join(projectRoot(), 'fixtures', ...parts);

export const fixtureVersions = () =>
  readdirSync(fixturePath()).filter((name) => /^\d/.test(name));

export const readRecording = (version, name) =>
  JSON.parse(gunzipSync(readFileSync(fixturePath(version, `${name}.json.gz`))));

export const writeRecording = (folder, name, content) =>
  writeFileSync(
    join(folder, `${name}.json.gz`),
    gzipSync(JSON.stringify({sampleData: true, ...content})),
  );

/** A copy of the data folder that a release wrote, as a test database. */
export async function fixtureDatabase(version) {
  const database = await createTestDatabase({postgres: false});
  await extract({
    file: fixturePath(version, 'data.tar.gz'),
    cwd: database.dataDir,
    preserveOwner: false,
  });
  return database;
}

/** What must outlast an upgrade: data and files, but not the wording of pages, or cursors. */
export async function lastingAnswer(client, path) {
  const {status, body} = await client.send('GET', path);
  if (typeof body === 'string') return {status};
  if (body.byteLength !== undefined) {
    const hash = createHash('sha256').update(Buffer.from(body));
    return {status, sha256: hash.digest('hex')};
  }
  const {next: _cursor, ...data} = body;
  return {status, data};
}
