import assert from 'node:assert/strict';
import {test} from 'node:test';
import {aPlan, anElectro, anExercise} from '#domain/plans/testing/items.js';
import {PHOTO} from '../../testing/people.js';
import {VIDEO} from '../../testing/video.js';
import {startClinic} from './testing/clinic.js';

const {server, therapist, admit} = await startClinic();

async function syncedOf(account, wanted) {
  const {changes} = await account.get('/sync');
  return changes.filter(({kind}) => kind === wanted).map(({record}) => record);
}

test('a template is personal, and never stores an intensity cap', async () => {
  const plan = aPlan({items: [anElectro({maxMa: 40})]});
  const template = await therapist.post('/plan-templates', plan);
  assert.deepEqual(
    [template.items[0].maxMa, template.items[0].freqHz],
    [null, 35],
  );
  assert.deepEqual(await therapist.list('/plan-templates'), [template]);
  assert.deepEqual(await syncedOf(therapist, 'planTemplate'), [template]);
  assert.deepEqual(
    await (await server.therapist()).list('/plan-templates'),
    [],
  );
  await therapist.delete(`/plan-templates/${template.id}`);
  assert.deepEqual(await syncedOf(therapist, 'planTemplate'), [null]);
});

test('a video opens to the patient it was published for, and to no other', async () => {
  const [patient, other] = [await admit(), await admit()];
  const videoUrl = await therapist.upload(VIDEO, 'video/mp4');
  const statusFor = async (client) =>
    (await client.send('GET', videoUrl)).status;
  const draft = await patient.draft({items: [anExercise({videoUrl})]});
  assert.equal(await statusFor(patient.companion), 404);
  await therapist.post(`/plans/${draft.id}/publish`);
  const clients = [
    therapist,
    patient.companion,
    other.companion,
    await server.therapist(),
  ];
  assert.deepEqual(
    await Promise.all(clients.map(statusFor)),
    [200, 200, 404, 404],
  );
});

test("a photo or someone else's video cannot be published as a video", async () => {
  const foreign = await (await server.therapist()).upload(VIDEO, 'video/mp4');
  const items = [foreign, await therapist.upload(PHOTO)].map((videoUrl) =>
    anExercise({videoUrl}),
  );
  const {id} = await (await admit()).draft({items});
  const {body} = await therapist.send('POST', `/plans/${id}/publish`);
  assert.deepEqual(Object.keys(body.error.fields), [
    'items.0.videoUrl',
    'items.1.videoUrl',
  ]);
});
