import assert from 'node:assert/strict';
import {test} from 'node:test';
import {withLineages} from '#domain/plans/lineage.js';
import {anElectro, anExercise} from '#domain/plans/testing/items.js';
import {TODAY, refusalOf, startClinic} from './testing/clinic.js';

const {server, therapist, admit} = await startClinic();

const named = (name, more) => ({items: [anExercise({name})], ...more});
const statusOf = async ({id}) => (await therapist.get(`/plans/${id}`)).status;
const tryPublishing = ({id}, body) =>
  therapist.send('POST', `/plans/${id}/publish`, body);

test('a refusal names every bad field and the missing review at once', async () => {
  const patient = await admit({contraindications: 'Epilepsy'});
  const items = [anExercise({days: []}), anElectro({freqHz: 200, maxMa: null})];
  const draft = await patient.draft({weeks: 27, items});
  const {status, body} = await tryPublishing(draft);
  assert.equal(status, 422);
  assert.deepEqual(Object.keys(body.error.fields).sort(), [
    'items.0.days',
    'items.1.freqHz',
    'items.1.maxMa',
    'reviewedContraindications',
    'weeks',
  ]);
  assert.equal(await statusOf(draft), 'draft');
});

test('the review is of the current text, and is stored with who and when', async () => {
  const patient = await admit({contraindications: 'Epilepsy'});
  const draft = await patient.draft();
  const contraindications = 'Epilepsy\nPregnancy';
  await therapist.patch(patient.path, {contraindications});
  const stale = await tryPublishing(draft, {
    reviewedContraindications: 'Epilepsy',
  });
  assert.match(stale.body.error.fields.reviewedContraindications, /changed/);
  const {body: plan} = await tryPublishing(draft, {
    reviewedContraindications: contraindications,
  });
  assert.deepEqual(
    [plan.reviewedContraindications, plan.reviewedBy, plan.reviewedAt],
    [contraindications, therapist.id, `${TODAY}T12:00:00.000Z`],
  );
});

test('publishing keeps each item as drafted, with its id', async () => {
  const items = [
    anExercise({side: 'left', instructions: 'Slowly'}),
    anElectro({maxMa: 12.5, placement: 'Thigh', onSec: 5, offSec: 25}),
  ];
  const draft = await (await admit()).draft({items});
  assert.deepEqual(
    (await tryPublishing(draft)).body.items,
    withLineages(draft.items),
  );
});

test('a draft that changed after the review is not published', async () => {
  const seen = await (await admit()).draft({items: [anElectro()]});
  const items = [{...seen.items[0], maxMa: 70}];
  const current = await therapist.put(`/plans/${seen.id}`, {...seen, items});
  const answer = await tryPublishing(seen, {seen});
  assert.deepEqual(refusalOf(answer), [409, 'changed']);
  assert.equal((await tryPublishing(seen, {seen: current})).status, 200);
});

test('the status flips at once, and the schedule on the start date', async () => {
  const patient = await admit();
  const a = await patient.publish(named('A', {weeks: 8}));
  const b = await patient.publish(
    named('B', {startDate: '2027-01-12', weeks: 1}),
  );
  assert.deepEqual(
    [await statusOf(a), await statusOf(b)],
    ['superseded', 'active'],
  );
  const days = ['11', '12', '18', '19'].map((day) => `2027-01-${day}`);
  assert.deepEqual(await Promise.all(days.map(patient.scheduleOn)), [
    ['A'],
    ['B'],
    ['B'],
    [],
  ]);
});

test('a backdated plan fills gaps and leaves covered days alone', async () => {
  const patient = await admit();
  await patient.publish(named('A', {startDate: '2027-01-08'}));
  await patient.publish(named('B', {startDate: '2027-01-05'}));
  const days = ['2027-01-07', '2027-01-09', TODAY];
  assert.deepEqual(await Promise.all(days.map(patient.scheduleOn)), [
    ['B'],
    ['A'],
    ['B'],
  ]);
});

test('of plans published at once, one is active and each is published once', async () => {
  const patient = await admit();
  const drafts = await Promise.all([1, 2, 3].map(() => patient.draft()));
  const answers = await Promise.all(
    [...drafts, ...drafts].map((draft) => tryPublishing(draft)),
  );
  assert.equal(answers.filter(({ok}) => ok).length, 3);
  assert.deepEqual((await Promise.all(drafts.map(statusOf))).sort(), [
    'active',
    'superseded',
    'superseded',
  ]);
});

test("a plan is completed when its last day ends in the patient's zone", async () => {
  const patient = await admit({timeZone: 'America/Los_Angeles'});
  const plan = await patient.publish({weeks: 1});
  await server.clock('2027-01-17T07:59:59Z');
  assert.deepEqual(await patient.scheduleOn(), ['Bridge']);
  assert.equal(await statusOf(plan), 'active');
  await server.clock('2027-01-17T08:00:00Z');
  assert.deepEqual(await patient.scheduleOn(), []);
  await patient.publish({startDate: '2027-01-17'});
  assert.equal(await statusOf(plan), 'completed');
});

test('discharge completes the plan and stops publishing', async () => {
  const patient = await admit();
  const plan = await patient.publish();
  await therapist.post(`${patient.path}/discharge`);
  assert.equal(await statusOf(plan), 'completed');
  const draft = await patient.draft();
  assert.deepEqual(refusalOf(await tryPublishing(draft)), [409, 'discharged']);

  await therapist.post(`${patient.path}/readmit`);
  assert.equal((await tryPublishing(draft)).body.status, 'active');
  assert.deepEqual(await patient.scheduleOn(), []);
});

test('the schedule follows weekdays, pauses and holds', async () => {
  const patient = await admit();
  const items = [anElectro({name: 'NMES'}), anExercise({days: [1]})];
  await patient.publish({items});
  assert.deepEqual(await patient.scheduleOn(), ['NMES']);
  assert.deepEqual(await patient.scheduleOn('2027-01-11'), ['NMES', 'Bridge']);
  const pause = {from: '2027-01-18', until: '2027-01-18'};
  await therapist.post(`${patient.path}/pause`, pause);
  assert.deepEqual(await patient.scheduleOn('2027-01-18'), []);
  await therapist.post(`${patient.path}/hold`);
  assert.deepEqual(await patient.scheduleOn('2027-01-11'), ['Bridge']);
});

test("publishing reaches the patient's app, the history and the earnings once", async () => {
  const owner = await server.therapist();
  const patient = await admit({}, owner);
  const socket = await server.socket(patient.companion);
  const plan = await patient.publish({fee: 4500});
  await socket.next('schedule');
  await owner.send('POST', `/plans/${plan.id}/publish`);
  const history = await owner.list(`${patient.path}/history`);
  assert.equal(history.filter(({kind}) => kind === 'plan').length, 1);
  assert.equal((await owner.get('/earnings?month=2027-01')).total, 4500);
});
