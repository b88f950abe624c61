import assert from 'node:assert/strict';
import {test} from 'node:test';
import {itemChanges} from './changes.js';
import {anElectro, anExercise} from './testing/items.js';

const summary = (earlier, later) =>
  itemChanges(earlier, later).map(({kind, item, rise}) => [
    kind,
    item.name,
    rise,
  ]);

test('items are told apart as added, changed, kept and removed', () => {
  const [squat, plank, step] = ['Squat', 'Plank', 'Step'].map((name) =>
    anExercise({name}),
  );
  assert.deepEqual(
    summary(
      [squat, plank, anElectro()],
      [step, anElectro({maxMa: 30}), {...squat, id: 'other'}],
    ),
    [
      ['added', 'Step', true],
      ['changed', 'Thigh stimulation', false],
      ['kept', 'Squat', false],
      ['removed', 'Plank', false],
    ],
  );
});

test('more work, more current or less rest is a rise, and the reverse is not', () => {
  const cycle = {onSec: 5, offSec: 20};
  const rises = [
    [anExercise(), {sets: 3}],
    [anExercise(), {reps: 13}],
    [anExercise({holdSec: null}), {holdSec: 5}],
    [anExercise({days: [1, 4]}), {days: [1, 3, 5]}],
    [anExercise({side: 'left'}), {side: 'both'}],
    [anElectro(), {maxMa: 40.5}],
    [anElectro(), {freqHz: 50}],
    [anElectro(), {pulseUs: 300}],
    [anElectro(), {minutes: 25}],
    [anElectro({mode: 'TENS'}), {mode: 'NMES'}],
    [anElectro(cycle), {onSec: 8}],
    [anElectro(cycle), {offSec: 10}],
    [anElectro(cycle), {onSec: null, offSec: null}],
  ];
  for (const [item, change] of rises) {
    const raised = {...item, ...change};
    assert.deepEqual(summary([item], [raised]), [['changed', item.name, true]]);
    assert.deepEqual(summary([raised], [item]), [
      ['changed', item.name, false],
    ]);
  }
});

test('renaming electrotherapy does not hide a higher cap', () => {
  const [{fields}] = itemChanges(
    [anElectro()],
    [anElectro({name: 'Quads', maxMa: 55})],
  );
  assert.deepEqual(fields.at(-1), {
    field: 'maxMa',
    from: 40,
    to: 55,
    rise: true,
    fall: false,
  });
});

test('the left and right of one exercise are compared side by side', () => {
  const left = anExercise({side: 'left', reps: 5});
  const right = anExercise({side: 'right', reps: 15});
  const changes = itemChanges(
    [left, right],
    [
      {...right, reps: 12},
      {...left, reps: 8},
    ],
  );
  assert.deepEqual(
    changes.map(({fields}) => fields.map(({from, to}) => [from, to])),
    [[[15, 12]], [[5, 8]]],
  );
});
