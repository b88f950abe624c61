import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PHASE_STEPS, revisionOf} from '#domain/plans/copies.js';
import {aPhasedPlan, anExercise} from '#domain/plans/testing/items.js';
import {TODAY, startClinic} from './testing/clinic.js';

const {server, therapist, admit} = await startClinic();

async function squatsOn({companion}, ...dates) {
  const reps = [];
  for (const date of dates) {
    const items = await companion.list(`/companion/schedule?date=${date}`);
    reps.push(items.find(({name}) => name === 'Squat')?.reps ?? null);
  }
  return reps;
}

test('changing one number keeps the past, the later phases and the end date', async () => {
  const patient = await admit();
  const plan = await patient.publish(aPhasedPlan());
  await server.clock('2027-01-15T12:00:00Z');
  const draft = revisionOf(plan);
  draft.items[1].reps = 7;
  const changed = await patient.publish(draft);
  assert.deepEqual(
    await squatsOn(
      patient,
      '2027-01-14',
      '2027-01-15',
      '2027-01-24',
      '2027-02-20',
      '2027-02-21',
    ),
    [5, 7, 10, 10, null],
  );
  const lineagesOf = ({items}) => items.map(({lineage}) => lineage);
  assert.deepEqual(lineagesOf(changed), lineagesOf(plan));
  const history = await therapist.list(`${patient.path}/history?kind=plan`);
  assert.deepEqual(
    history.map(({data}) => data.event),
    ['changed', 'published'],
  );
});

test('starting the next phase in the first days schedules no day before the plan', async () => {
  const patient = await admit();
  const plan = await patient.publish(aPhasedPlan());
  await server.clock('2027-01-12T12:00:00Z');
  await patient.publish(PHASE_STEPS.next(plan, '2027-01-12'));
  assert.deepEqual(
    await squatsOn(
      patient,
      '2027-01-09',
      '2027-01-11',
      '2027-01-12',
      '2027-02-08',
      '2027-02-09',
    ),
    [null, 5, 10, 10, null],
  );
  assert.equal((await therapist.get(patient.path)).adherence.scheduled, 9);
});

test("a plan cannot continue another patient's", async () => {
  const foreign = await (await admit()).publish();
  const {id} = await (await admit()).draft({continues: foreign.id});
  const {body} = await therapist.send('POST', `/plans/${id}/publish`);
  assert.deepEqual(Object.keys(body.error.fields), ['continues']);
});

test('the schedule gives every field of a dose, and the sentence', async () => {
  const patient = await admit();
  const walk = {name: 'Walk', sets: null, reps: null, holdSec: null};
  const dose = {
    minutes: 10,
    load: 4,
    loadUnit: 'lb',
    effort: 3,
    timesPerDay: 2,
  };
  await patient.publish({
    startDate: TODAY,
    items: [anExercise({...walk, ...dose})],
  });
  const [item] = await patient.companion.list('/companion/schedule');
  assert.deepEqual({...item, ...dose}, item);
  assert.equal(
    item.dose,
    '10 minutes, with 4 lb, at an effort of 3 out of 10, twice a day',
  );
});

test('long drafts are listed a few at a time, and reach the phone by name', async () => {
  const owner = await server.therapist();
  const patient = await admit({}, owner);
  const items = Array(45).fill(anExercise({instructions: 'x'.repeat(20_000)}));
  for (const title of 'abc') await patient.draft({title, items});

  const path = `${patient.path}/plans`;
  assert.equal((await owner.get(path)).items.length, 2);
  assert.equal((await owner.list(path)).length, 3);
  let [record, cursor] = [null, null];
  while (!record) {
    const page = await owner.get(cursor ? `/sync?cursor=${cursor}` : '/sync');
    record = page.changes.find(({kind}) => kind === 'patientPlans')?.record;
    assert.ok(record || page.more);
    cursor = page.cursor;
  }
  const titlesOf = (drafts) => drafts.map(({title}) => title);
  assert.deepEqual(titlesOf(record.drafts), ['c']);
  assert.deepEqual(titlesOf(record.otherDrafts), ['b', 'a']);
});

test('a phase of rest has no item, and its advice reaches the patient', async () => {
  const patient = await admit();
  await patient.publish(aPhasedPlan({items: [anExercise({phases: [1, 2]})]}));
  const {items, phase} = await patient.companion.get('/companion/schedule');
  assert.deepEqual([items, phase.advice], [[], 'Ice after exercise.']);
});
