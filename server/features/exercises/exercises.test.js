import assert from 'node:assert/strict';
import {test} from 'node:test';
import {itemOf, pictureUrlOf} from '#domain/exercises/lookup.js';
import {anElectro, anExercise} from '#domain/plans/testing/items.js';
import {PHOTO} from '../../testing/people.js';
import {VIDEO} from '../../testing/video.js';
import {startClinic} from '../plans/testing/clinic.js';

const {server, therapist, admit} = await startClinic();

async function syncedExercises(account) {
  const {changes} = await account.get('/sync?kinds=exercise');
  return changes.map(({record}) => record);
}

const refusedFields = async (client, method, path, body) =>
  Object.keys((await client.send(method, path, body)).body.error.fields);

test('an own exercise is kept, changed and deleted, for its therapist alone', async () => {
  const owner = await server.therapist();
  const media = {
    photoUrl: await owner.upload(PHOTO),
    videoUrl: await owner.upload(VIDEO, 'video/mp4'),
  };
  const made = await owner.post('/exercises', {
    name: ' Pool walk ',
    minutes: '20',
    ...media,
  });
  assert.deepEqual(
    [made.name, made.minutes, made.isSaved, made.photoUrl],
    ['Pool walk', 20, true, media.photoUrl],
  );
  const changed = await owner.put(`/exercises/${made.id}`, {
    name: 'Pool walk',
    isSided: false,
  });
  assert.deepEqual([changed.photoUrl, changed.isSided], [null, false]);
  assert.deepEqual(await syncedExercises(owner), [changed]);
  assert.deepEqual(await owner.list('/exercises'), [changed]);
  assert.deepEqual(await (await server.therapist()).list('/exercises'), []);
  await owner.delete(`/exercises/${made.id}`);
  assert.deepEqual(await owner.list('/exercises'), []);
});

test("a taken name, a stranger's photo and a plain http link are refused by field", async () => {
  await therapist.post('/exercises', {name: 'Plié'});
  const photoUrl = await (await server.therapist()).upload(PHOTO);
  for (const [field, body] of Object.entries({
    name: {name: 'PLIE'},
    photoUrl: {name: 'A', photoUrl},
    videoUrl: {name: 'B', videoUrl: 'http://example.org/v'},
    minutes: {name: 'C', reps: 5, minutes: 5},
  })) {
    assert.deepEqual(
      await refusedFields(therapist, 'POST', '/exercises', body),
      [field],
    );
  }
});

test('publishing remembers typed exercises, and leaves saved ones and the library alone', async () => {
  const owner = await server.therapist();
  const patient = await admit({}, owner);
  await owner.post('/exercises', {name: 'Rowing', instructions: 'For all'});
  await patient.draft({items: [anExercise({name: 'Only drafted'})]});
  await patient.publish({
    items: [
      anExercise({name: 'plié'}),
      anExercise(itemOf('bridge')),
      anElectro(),
    ],
  });
  const again = anExercise({name: 'Plie', reps: 20});
  await patient.publish({
    items: [again, again, anExercise({name: 'rowing', instructions: 'For Jo'})],
  });
  const kept = await owner.list('/exercises');
  assert.deepEqual(
    kept.map(({name, reps, uses, instructions, isSaved}) => [
      name,
      reps,
      uses,
      instructions,
      isSaved,
    ]),
    [
      ['Plie', 20, 2, null, false],
      ['Rowing', null, 1, 'For all', true],
    ],
  );
});

test("the patient's app gets each picture as an SVG", async () => {
  const {companion} = await admit();
  const electrodes = [
    {view: 'front', x: 0.6, y: 0.55},
    {view: 'back', x: 0.4, y: 0.3},
  ];
  const pictures = [];
  for (const item of [
    {exerciseId: 'bridge'},
    {exerciseId: 'heel-slides', side: 'left'},
    {exerciseId: 'heel-slides', side: 'right'},
    {electrodes},
  ]) {
    const {headers, body} = await companion.send('GET', pictureUrlOf(item));
    const svg = Buffer.from(body).toString();
    assert.match(headers.get('content-type'), /^image\/svg\+xml/);
    assert.match(svg, /^<svg xmlns.*<path d="M.*<\/svg>$/);
    pictures.push(svg);
  }
  assert.equal(new Set(pictures).size, 4);
});

test('an unknown picture is missing, and a broken electrode list is refused', async () => {
  const statusOf = async (path) =>
    (await therapist.send('GET', `/pictures/${path}`)).status;
  assert.equal(await statusOf('exercises?id=toString'), 404);
  assert.equal(await statusOf('exercises?id=bridge&side=up'), 422);
  for (const at of [
    'front,0.5',
    'side,0.5,0.5',
    'front,2,0.5',
    'front,<b>,1',
  ]) {
    assert.equal(
      await statusOf(`electrodes?at=${encodeURIComponent(at)}`),
      422,
      at,
    );
  }
});
