import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {AwsClient} from 'aws4fetch';
import {addMinutes} from '#domain/calendar.js';
import {readSettings} from '../core/settings.js';
import {createTestDatabase} from '../../testing/database.js';
import {freePort} from '../../testing/free-port.js';
import {PHOTO} from '../../testing/people.js';
import {runCommand, startServerProcess} from '../../testing/process.js';
import {carryTokensOver} from '../../testing/tokens.js';
import {until} from '../../testing/until.js';
import {openStorage} from './storage.js';
import {fileIdOf} from '../../features/files/store.js';

const WEED = process.env.SEAWEEDFS;
const KEYS = {accessKey: 'rehab', secretKey: 'a-test-secret'};

async function startSeaweed(t, folder) {
  const config = join(folder, 's3.json');
  const identity = {
    name: 'rehab',
    credentials: [KEYS],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(config, JSON.stringify({identities: [identity]}));
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    ports[`-${part}.port`] = await freePort();
    ports[`-${part}.port.grpc`] = await freePort();
  }
  const weed = spawn(
    WEED,
    [
      'server',
      '-s3',
      `-dir=${folder}`,
      `-s3.config=${config}`,
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-s3.port.iceberg=0',
      '-master.volumeSizeLimitMB=10',
      ...Object.entries(ports).map((flag) => flag.join('=')),
    ],
    {stdio: 'ignore', cwd: folder},
  );
  t.after(() => Promise.all([once(weed, 'exit'), weed.kill('SIGKILL')]));
  const url = `http://127.0.0.1:${ports['-s3.port']}/rehab`;
  const client = new AwsClient({
    accessKeyId: KEYS.accessKey,
    secretAccessKey: KEYS.secretKey,
    service: 's3',
    retries: 0,
  });
  await until(
    async () =>
      (await client.fetch(url, {method: 'PUT'}).catch(() => null))?.ok,
    120_000,
  );
  return {
    S3_URL: url,
    S3_ACCESS_KEY: KEYS.accessKey,
    S3_SECRET_KEY: KEYS.secretKey,
  };
}

test(
  'files move to an S3 store and back, and are served and removed there',
  {skip: !WEED && 'SEAWEEDFS is not set'},
  async (t) => {
    const [store, target] = [
      await createTestDatabase({postgres: false}),
      await createTestDatabase(),
    ];
    const env = await startSeaweed(t, store.dataDir);
    const onFolder = await startServerProcess();
    const owner = await onFolder.register();
    const before = await owner.upload(PHOTO);
    const [there, back] = ['there', 'back'].map((name) =>
      join(target.dataDir, name),
    );
    await runCommand(onFolder.database, ['backup', there]);
    assert.equal(
      (await runCommand(target, ['restore', there], env)).stderr,
      '',
    );
    await carryTokensOver(onFolder.database, target);
    const onStore = await startServerProcess({database: target, env});
    t.after(async () => {
      await Promise.all([onFolder.stop(), onStore.stop()]);
      await Promise.all([store.drop(), target.drop()]);
    });

    const client = onStore.as(owner.token);
    const bytes = await owner.get(before);
    assert.deepEqual(await client.get(before), bytes);
    const fresh = await client.upload(PHOTO);
    assert.deepEqual(
      await client.get(fresh, undefined, {range: 'bytes=2-9'}),
      bytes.slice(2, 10),
    );
    assert.match(
      (await runCommand(target, ['backup', back], env)).stdout,
      / 2 files/,
    );

    const {id} = await client.post('/patients', {name: 'Ada'});
    await client.post(`/patients/${id}/attachments`, {url: fresh});
    await client.delete(`/patients/${id}`);
    await onStore.clock(addMinutes(new Date().toISOString(), 2 * 24 * 60));
    await onStore.kill();
    await onStore.relaunch();
    const storage = await openStorage(
      readSettings(env, {data: target.dataDir}),
    );
    const statusOf = (url) =>
      storage.get(fileIdOf(url)).then(
        (stream) => stream.resume() && 'kept',
        ({code}) => code,
      );
    await until(async () => (await statusOf(fresh)) === 'S3_404');
    assert.equal(await statusOf(before), 'kept');
  },
);
