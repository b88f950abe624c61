import assert from 'node:assert/strict';
import {test} from 'node:test';
import {progressionOf, templateOf} from './copies.js';
import {aPlan, anElectro, anExercise} from './testing/items.js';

test('a progression starts tomorrow, with the same doses and no fee', () => {
  const plan = aPlan({fee: 5000, phases: [], items: [anElectro({id: 'old'})]});
  assert.deepEqual(
    progressionOf(plan, '2027-02-28'),
    aPlan({
      startDate: '2027-03-01',
      fee: null,
      phases: [],
      items: [anElectro()],
    }),
  );
});

test('a template keeps neither the intensity cap nor one side', () => {
  const items = [anElectro({side: 'left'}), anExercise({side: 'both'})];
  assert.deepEqual(templateOf(aPlan({items})).items, [
    anElectro({side: null, maxMa: null}),
    anExercise({side: 'both'}),
  ]);
});
