import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import range from 'lodash/range.js';
import {anExercise} from '#domain/plans/testing/items.js';
import {withDifference} from '#domain/sync/difference.js';
import {encodeCursor} from '../../base/http/paging.js';
import {startTestServer} from '../../testing/server.js';
import {patientOnPlan} from '../sessions/testing/story.js';
import {PAGE_BYTES} from './records.js';

const TODAY = '2027-03-10';
const server = await startTestServer();
after(server.stop);
await server.clock(`${TODAY}T12:00:00.000Z`);

const bytesOf = (page) => Buffer.byteLength(JSON.stringify(page));

/** Follows the feed as the phone does. `pull` gives the pages that it took. */
function copyOf(therapist, differences) {
  const records = {};
  let cursor = '';
  async function pull() {
    const pages = [];
    do {
      const query = new URLSearchParams({
        ...(cursor && {cursor}),
        ...(differences && {differences}),
      });
      pages.push(await therapist.get(`/sync?${query}`));
      for (const {kind, id, record, difference} of pages.at(-1).changes) {
        const key = `${kind}/${id}`;
        records[key] = difference
          ? withDifference(records[key], difference)
          : record;
      }
      cursor = pages.at(-1).cursor;
    } while (pages.at(-1).more);
    return pages;
  }
  return {records, pull};
}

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
  const phone = copyOf(story.therapist, 'now');
  assert.ok(bytesOf(await phone.pull()) > 60_000);

  for (const [item, offset] of [
    [plan.items[7], 0],
    [plan.items[20], -9],
  ]) {
    await post(item, offset);
    const bytes = bytesOf(await phone.pull());
    assert.ok(bytes <= 3000, `${bytes} bytes`);
  }
  const fresh = copyOf(story.therapist);
  await fresh.pull();
  assert.deepEqual(phone.records, fresh.records);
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
  const phone = copyOf(therapist, 'now');
  await phone.pull();
  assert.equal((await outlines()).length, 1);
  await therapist.delete(`/patients/${id}`);
  await phone.pull();
  assert.deepEqual(await outlines(), []);
});
