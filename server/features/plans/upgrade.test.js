// What release 0.2.0 stored, and what its phones still have to send, can be published.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import pick from 'lodash/pick.js';
import {revisionOf} from '#domain/plans/copies.js';
import {fixtureDatabase, readRecording} from '../../testing/fixtures.js';
import {startServerProcess} from '../../testing/process.js';

const ITEM_FIELDS_THEN = [
  ...['id', 'type', 'name', 'days', 'side', 'instructions'],
  ...['sets', 'reps', 'holdSec', 'videoUrl', 'placement'],
  ...['mode', 'freqHz', 'pulseUs', 'maxMa', 'minutes', 'onSec', 'offSec'],
];

const asSentThen = (plan) => ({
  ...pick(plan, ['title', 'startDate', 'weeks', 'fee']),
  items: plan.items.map((item) => pick(item, ITEM_FIELDS_THEN)),
});

const database = await fixtureDatabase('0.2.0');
const server = await startServerProcess({database});
after(() => server.stop().then(database.drop));
const therapist = server.as(readRecording('0.2.0', 'phone').token);

const plans = [];
for (const patient of await therapist.list('/patients?status=active')) {
  const own = await therapist.list(`/patients/${patient.id}/plans`);
  plans.push(...own.map((plan) => ({...plan, patient})));
}
const withStatus = (wanted) => plans.filter(({status}) => status === wanted);

const publish = (id, {contraindications}, seen) =>
  therapist.post(`/plans/${id}/publish`, {
    reviewedContraindications: contraindications,
    seen,
  });

async function publishNew(patient, draft) {
  const {id} = await therapist.post(`/patients/${patient.id}/plans`, draft);
  return publish(id, patient);
}

test('a stored draft takes an unsent edit, and publishes as it was seen', async () => {
  const draft = withStatus('draft').find(
    ({title}) => title === 'First two weeks',
  );
  const base = asSentThen(draft);
  const edited = {
    ...base,
    items: base.items.with(0, {...base.items[0], reps: 11}),
  };
  await therapist.put(`/plans/${draft.id}`, {...edited, base});
  const {items} = await publish(draft.id, draft.patient, edited);
  assert.deepEqual([items[0].reps, items[0].timesPerDay], [11, 1]);
});

test('an exercise has one lineage through the plans of its patient', () => {
  const slides = plans
    .filter(({publishedAt}) => publishedAt)
    .flatMap(({items}) => items)
    .filter(({name}) => name === 'Heel slides');
  assert.ok(slides.length > 1);
  assert.equal(new Set(slides.map(({lineage}) => lineage)).size, 1);
});

test('every active plan can be changed, and every template edited and used', async () => {
  const active = withStatus('active');
  for (const plan of active) {
    const {items} = await publishNew(plan.patient, revisionOf(plan));
    const withoutId = ({id, ...item}) => item;
    assert.deepEqual(items.map(withoutId), plan.items.map(withoutId));
  }

  const templates = await therapist.list('/plan-templates');
  assert.ok(active.length > 0 && templates.length > 0);
  for (const base of templates) {
    const {title, weeks, items} = await therapist.put(
      `/plan-templates/${base.id}`,
      {...base, base, weeks: 3},
    );
    const {status} = await publishNew(active[0].patient, {
      title,
      weeks,
      startDate: '2030-01-01',
      items: items.map((item) => ({...item, maxMa: 20})),
    });
    assert.equal(status, 'active');
  }
});
