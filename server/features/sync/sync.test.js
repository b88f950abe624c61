import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {after, test} from 'node:test';
import {inflateRawSync} from 'node:zlib';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';
import {anExercise} from '#domain/plans/testing/items.js';
import {withDifference} from '#domain/sync/difference.js';
import {BUNDLE} from '#domain/sync/kinds.js';
import {encodeCursor} from '../../base/http/paging.js';
import {startTestServer} from '../../testing/server.js';
import {patientOnPlan} from '../sessions/testing/story.js';
import {PAGE_BYTES} from './records.js';

const TODAY = '2027-03-10';
const server = await startTestServer();
after(server.stop);
await server.clock(`${TODAY}T12:00:00.000Z`);

const bytesOf = (page) => Buffer.byteLength(JSON.stringify(page));

const opened = (bundle) =>
  JSON.parse(inflateRawSync(Buffer.from(bundle, 'base64')));

/** Follows the feed as the phone does. `pull` gives the pages that it took, and calls `between` after each. */
function copyOf(therapist, options) {
  const records = {};
  let cursor = '';
  function take({kind, id, record, difference}) {
    const key = `${kind}/${id}`;
    if (kind === BUNDLE) {
      for (const [kind, each] of Object.entries(record ? opened(record) : {})) {
        take({kind, id, record: each});
      }
    } else if (difference) {
      records[key] = withDifference(records[key], difference);
    } else if (record) records[key] = record;
    else delete records[key];
  }
  async function pull(between = () => {}) {
    const pages = [];
    do {
      const query = new URLSearchParams({...options, ...(cursor && {cursor})});
      pages.push(await therapist.get(`/sync?${query}`));
      pages.at(-1).changes.forEach(take);
      cursor = pages.at(-1).cursor;
      await between(pages.length);
    } while (pages.at(-1).more);
    return pages;
  }
  return {records, pull};
}

async function assertIsWhole({records}, therapist) {
  const fresh = copyOf(therapist);
  await fresh.pull();
  assert.deepEqual(records, fresh.records);
}

const AS_A_PHONE = {differences: 'now', snapshot: true};

test('one session costs at most 3 KB, on a large plan and an old record', async () => {
  const items = range(30).map((n) => anExercise({name: `Exercise ${n}`}));
  const story = await patientOnPlan(server, TODAY, {
    items: items.slice(0, 1),
    began: -1500,
    profile: {notes: 'A long history. '.repeat(1000)},
  });
  const post = (item, offset) =>
    story.companion.post('/companion/sessions', {
      planItemId: item.id,
      date: story.day(offset),
      done: true,
      painAfter: 2,
    });
  for (const offset of range(-1400, -200, 100)) {
    const old = await story.publish({startDate: story.day(offset), weeks: 14});
    await post(old.items[0], offset + 90);
  }
  const plan = await story.publish({
    startDate: story.day(-150),
    weeks: 26,
    items,
  });
  for (const offset of range(-5, 0)) {
    await Promise.all(plan.items.map((item) => post(item, offset)));
  }
  const phone = copyOf(story.therapist, AS_A_PHONE);
  await phone.pull();
  assert.ok(bytesOf(phone.records) > 60_000);

  for (const [item, offset] of [
    [plan.items[7], 0],
    [plan.items[20], -9],
  ]) {
    await post(item, offset);
    const bytes = bytesOf(await phone.pull());
    assert.ok(bytes <= 3000, `${bytes} bytes`);
  }
  await assertIsWhole(phone, story.therapist);
});

test('a snapshot brings the list first, and misses nothing that changes while it runs', async () => {
  const therapist = await server.register();
  const add = (name) =>
    therapist.post('/patients', {name, notes: name.repeat(900)});
  const note = ({id}, findings) =>
    therapist.post(`/patients/${id}/follow-ups`, {
      date: TODAY,
      channel: 'phone',
      findings,
    });
  const [ana, bo, cy] = [await add('Ana'), await add('Bo'), await add('Cy')];
  for (const patient of [ana, bo, cy]) await note(patient, 'Walks well');
  const meanwhile = {
    1: () => therapist.patch(`/patients/${ana.id}`, {diagnosis: 'Knee'}),
    2: () => therapist.delete(`/patients/${bo.id}`),
    4: async () => note(await add('Di'), 'First visit'),
    5: () => note(ana, 'Fell'),
  };
  const phone = copyOf(therapist, {...AS_A_PHONE, limit: 2});
  const pages = await phone.pull((count) => meanwhile[count]?.());

  const kinds = pages.flatMap(({changes}) => changes.map(({kind}) => kind));
  assert.deepEqual(uniq(kinds).slice(0, 3), ['me', 'patient', 'followUpState']);
  assert.ok(kinds.includes(BUNDLE) && pages.length > 5);
  await assertIsWhole(phone, therapist);
  assert.deepEqual((await phone.pull())[0].changes, []);
});

test('a record that comes in a snapshot and in the feed on one page is noted once', async () => {
  const therapist = await server.register();
  const {id} = await therapist.post('/patients', {name: 'Ana'});
  const query = 'snapshot=true&differences=later';
  const {cursor} = await therapist.get(`/sync?${query}&limit=1`);
  await therapist.patch(`/patients/${id}`, {notes: 'x'.repeat(2000)});
  const {changes} = await therapist.get(`/sync?${query}&cursor=${cursor}`);
  assert.equal(changes.filter(({kind}) => kind === 'patient').length, 2);
});

test('pages of bundles are bounded in bytes', async () => {
  const therapist = await server.register();
  for (const n of range(12)) {
    const {id} = await therapist.post('/patients', {name: `Patient ${n}`});
    for (let count = 0; count < 8; count++) {
      // Random, so that it does not deflate.
      const findings = randomBytes(14_000).toString('base64');
      await therapist.post(`/patients/${id}/follow-ups`, {
        date: TODAY,
        channel: 'phone',
        findings,
      });
    }
  }
  const phone = copyOf(therapist, AS_A_PHONE);
  const pages = await phone.pull();
  assert.ok(pages.length >= 2);
  for (const page of pages) assert.ok(bytesOf(page) < PAGE_BYTES * 1.05);
  await assertIsWhole(phone, therapist);
});

test('a snapshot cannot be narrowed', async () => {
  const therapist = await server.register();
  const {status} = await therapist.send('GET', '/sync?snapshot=true&kinds=me');
  assert.equal(status, 422);
});

test('pages are bounded in bytes, and miss nothing', async () => {
  const therapist = await server.register();
  const notes = '膝'.repeat(20_000);
  for (const n of range(40)) {
    await therapist.post('/patients', {name: `Patient ${n}`, notes});
  }
  const phone = copyOf(therapist);
  const pages = await phone.pull();
  assert.ok(pages.length >= 3);
  for (const page of pages) assert.ok(bytesOf(page) < PAGE_BYTES * 1.05);
  const patients = Object.keys(phone.records).filter((key) =>
    key.startsWith('patient/'),
  );
  assert.equal(patients.length, 40);
});

test('a cursor from before a kind changed shape starts over, and is no restore', async () => {
  const therapist = await server.register();
  const {cursor} = await therapist.get('/sync');
  const [lineage, ...place] = JSON.parse(Buffer.from(cursor, 'base64url'));
  const older = encodeCursor([lineage.replace(/:.*/, ':older'), ...place]);
  const page = await therapist.get(`/sync?cursor=${older}`);
  assert.deepEqual([page.reset, page.restored], [true, false]);
  assert.deepEqual(
    page.changes.map(({kind}) => kind),
    ['me'],
  );
});

test('a deleted patient leaves no outline', async () => {
  const therapist = await server.register();
  const {id} = await therapist.post('/patients', {
    name: 'Ana',
    notes: 'x'.repeat(2000),
  });
  const outlines = () =>
    server.db
      .selectFrom('outlines')
      .select('kind')
      .where('id', '=', id)
      .execute();
  const phone = copyOf(therapist, AS_A_PHONE);
  await phone.pull();
  assert.equal((await outlines()).length, 1);
  await therapist.delete(`/patients/${id}`);
  await phone.pull();
  assert.deepEqual(await outlines(), []);
});
