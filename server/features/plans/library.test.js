import assert from 'node:assert/strict';
import {test} from 'node:test';
import {aPlan, anElectro, anExercise} from '#domain/plans/testing/items.js';
import {PHOTO} from '../../testing/people.js';
import {VIDEO} from '../../testing/video.js';
import {refusalOf, startClinic} from './testing/clinic.js';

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

test('the exercise list fills from published plans, with the last dose', async () => {
  const owner = await server.therapist();
  const patient = await admit({}, owner);
  await patient.draft({items: [anExercise({name: 'Only drafted'})]});
  await patient.publish({items: [anExercise({name: 'plié'}), anElectro()]});
  const again = anExercise({name: 'Plie', reps: 20});
  await patient.publish({items: [again, again]});
  const [exercise, ...others] = await syncedOf(owner, 'exercise');
  assert.deepEqual(
    [exercise.name, exercise.reps, exercise.uses, others],
    ['Plie', 20, 2, []],
  );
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

test('the handout gives the doses, with typed text as text and no notes', async () => {
  const patient = await admit({name: '王 <b>芳</b>', notes: 'Private remark'});
  const items = [
    anExercise({instructions: '<script>slowly</script>', days: [1, 7]}),
    anElectro({maxMa: 12.5, onSec: 5, offSec: 25, side: 'left'}),
  ];
  const {id} = await patient.publish({items});
  const page = await therapist.get(`/plans/${id}/handout`);
  for (const words of [
    '王 &lt;b&gt;芳',
    '&lt;script&gt;slowly',
    '10 January 2027 to 6 February 2027',
    '2 sets of 12 repetitions',
    'Mon, Sun',
    'Never go above 12.5 mA',
    '5 seconds on and 25 off',
    'Left side',
  ]) {
    assert.ok(page.includes(words), words);
  }
  assert.doesNotMatch(page, /Private remark|Do not/);
});

test('the handout warns of a hold or a replaced plan, and a draft has none', async () => {
  const patient = await admit();
  const {id} = await patient.publish({items: [anElectro()]});
  await therapist.post(`${patient.path}/hold`);
  assert.match(await therapist.get(`/plans/${id}/handout`), /On hold/);
  await patient.publish();
  assert.match(await therapist.get(`/plans/${id}/handout`), /Do not follow/);
  const draft = await patient.draft();
  const answer = await therapist.send('GET', `/plans/${draft.id}/handout`);
  assert.deepEqual(refusalOf(answer), [409, 'draft']);
});
