import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {PHOTO} from '../../testing/people.js';
import {startTestServer} from '../../testing/server.js';
import {VIDEO} from '../../testing/video.js';

const aLesson = (videoUrl = 'https://example.org/1.mp4') => ({
  title: 'Week one',
  videoUrl,
  seconds: 600,
});

let server, reviewer, therapist;
before(async () => {
  server = await startTestServer();
  reviewer = await server.reviewer();
  therapist = await server.therapist();
});
after(() => server.stop());

const anExpert = (name = 'Test Expert') =>
  reviewer.post('/review/experts', {name});
const courseBody = async (fields) => ({
  field: 'sports',
  title: 'Return to running',
  expertId: fields?.expertId ?? (await anExpert()).id,
  lessons: [aLesson(), aLesson()],
  ...fields,
});
const publish = async (fields) =>
  reviewer.post('/review/courses', await courseBody(fields));
const synced = async (client, kind) =>
  (await client.get('/sync')).changes.filter((change) => change.kind === kind);

test('courses are listed newest first, by field and by expert, a page at a time', async () => {
  const {id: expertId} = await anExpert();
  await publish({expertId, field: 'neuro', title: 'First'});
  await publish({expertId, field: 'postpartum', title: 'Second'});
  await publish({field: 'neuro', title: 'Third'});
  const titles = async (query) =>
    (await therapist.list(`/courses?limit=1&${query}`)).map(({title}) => title);
  assert.deepEqual(await titles('field=neuro'), ['Third', 'First']);
  assert.deepEqual(await titles(`expertId=${expertId}`), ['Second', 'First']);
  assert.equal(
    (await therapist.send('GET', '/courses?field=knees')).status,
    422,
  );
});

test('a course that cannot be played is refused with the field at fault', async () => {
  const faults = {
    expertId: {expertId: 'nobody'},
    lessons: {lessons: []},
    'lessons.0.videoUrl': {lessons: [aLesson('http://example.org/1.mp4')]},
    'lessons.1.videoUrl': {
      lessons: [aLesson(), aLesson(await reviewer.upload(PHOTO))],
    },
  };
  for (const [field, fault] of Object.entries(faults)) {
    const {status, body} = await reviewer.send(
      'POST',
      '/review/courses',
      await courseBody(fault),
    );
    assert.equal(status, 422);
    assert.deepEqual(Object.keys(body.error.fields), [field]);
  }
  const {status} = await therapist.send(
    'POST',
    '/review/courses',
    await courseBody(),
  );
  assert.equal(status, 403);
});

test('a video is served in ranges, to therapists, while a course shows it', async () => {
  const url = await reviewer.upload(VIDEO, 'video/mp4');
  const statusFor = async (client) =>
    (await client.send('GET', url, undefined, {range: 'bytes=0-1'})).status;
  assert.equal(await statusFor(therapist), 404);

  const {id} = await publish({lessons: [aLesson(url), aLesson(url)]});
  assert.equal(await statusFor(therapist), 206);
  assert.equal(await statusFor(await server.register('patient')), 404);
  assert.equal(await statusFor(server.guest), 401);

  await reviewer.patch(`/review/courses/${id}`, {title: 'Renamed'});
  assert.equal(await statusFor(therapist), 206);
  assert.equal((await therapist.get(`/courses/${id}`)).title, 'Renamed');
  await reviewer.delete(`/review/courses/${id}`);
  assert.equal(await statusFor(therapist), 404);
});

test("each lesson's position is kept for each therapist, and reaches their phones", async () => {
  const path = `/courses/${(await publish()).id}/progress`;
  await therapist.put(path, {lessonIndex: 0, positionSec: 200});
  const saved = await therapist.put(path, {lessonIndex: 1, positionSec: 15});
  assert.deepEqual(saved.positions, {0: 200, 1: 15});
  assert.deepEqual(await therapist.get(path), saved);
  assert.deepEqual(
    (await synced(therapist, 'courseProgress'))[0].record,
    saved,
  );
  assert.equal((await (await server.register()).get(path)).positionSec, 0);

  const {body} = await therapist.send('PUT', path, {
    lessonIndex: 2,
    positionSec: 0,
  });
  assert.match(body.error.fields.lessonIndex, /0 to 1/);
});

test('a position that arrives late does not replace a newer one', async () => {
  const path = `/courses/${(await publish()).id}/progress`;
  const playedAt = '2020-01-01T00:00:00Z';
  await therapist.put(path, {lessonIndex: 0, positionSec: 200});
  await therapist.put(path, {lessonIndex: 0, positionSec: 30, playedAt});
  const saved = await therapist.put(path, {
    lessonIndex: 1,
    positionSec: 9,
    playedAt,
  });
  assert.deepEqual([saved.lessonIndex, saved.positions], [0, {0: 200, 1: 9}]);

  await therapist.put(path, {
    lessonIndex: 0,
    positionSec: 5,
    playedAt: '2100-01-01T00:00:00Z',
  });
  const later = await therapist.put(path, {lessonIndex: 0, positionSec: 6});
  assert.equal(later.positionSec, 6);
});

test('following twice is one follow, and nobody else has it', async () => {
  const {id} = await anExpert('Ädler');
  await publish({expertId: id});
  await therapist.put(`/experts/${id}/follow`);
  await therapist.put(`/experts/${id}/follow`);
  const [first] = await therapist.list('/experts');
  assert.deepEqual(
    [first.name, first.following, first.courseCount],
    ['Ädler', true, 1],
  );
  const other = await server.register();
  assert.equal((await other.get(`/experts/${id}`)).following, false);

  await therapist.delete(`/experts/${id}/follow`);
  assert.deepEqual(await synced(therapist, 'expertFollow'), [
    {kind: 'expertFollow', id, record: null},
  ]);
});
