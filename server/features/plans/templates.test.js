import assert from 'node:assert/strict';
import {test} from 'node:test';
import {withSides} from '#domain/plans/sides.js';
import {aPhasedPlan, anExercise} from '#domain/plans/testing/items.js';
import {PHASED_TEMPLATES} from '../../stand-in/sample/templates.js';
import {TODAY, refusalOf, startClinic} from './testing/clinic.js';

const {therapist, admit} = await startClinic();

test('a template keeps its phases, and asks for the side that its plan had', async () => {
  const items = [anExercise({side: 'left', phases: [1]})];
  const template = await therapist.post(
    '/plan-templates',
    aPhasedPlan({items}),
  );
  assert.equal(template.phases[0].advice, 'Ice after exercise.');
  assert.deepEqual(
    [template.items[0].side, template.items[0].phases],
    ['treated', [1]],
  );
});

test('edits of a template merge, unless both change one field', async () => {
  const base = await therapist.post('/plan-templates', aPhasedPlan());
  const path = `/plan-templates/${base.id}`;
  const withReps = (reps) => ({
    ...base,
    base,
    items: base.items.with(0, {...base.items[0], reps}),
  });
  await therapist.put(path, {...base, base, title: 'Renamed'});
  const {title, items} = await therapist.put(path, withReps(20));
  assert.deepEqual([title, items[0].reps], ['Renamed', 20]);
  const answer = await therapist.send('PUT', path, withReps(30));
  assert.deepEqual(refusalOf(answer), [409, 'conflict']);
});

test('each sample template publishes once it has a side and a cap', async () => {
  for (const sample of PHASED_TEMPLATES) {
    const template = await therapist.post('/plan-templates', sample);
    const items = withSides(template.items, 'left').map((item) => ({
      ...item,
      maxMa: 20,
    }));
    const {title, weeks, phases} = template;
    const plan = await (
      await admit()
    ).publish({title, weeks, phases, items, startDate: TODAY});
    assert.ok(plan.phases.length >= 3);
  }
});
