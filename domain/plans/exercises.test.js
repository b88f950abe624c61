import assert from 'node:assert/strict';
import {test} from 'node:test';
import {exerciseList, matchingExercises} from './exercises.js';

const names = (list) => list.map(({name}) => name);

test('used exercises come first, by use, and replace their starter entry', () => {
  const used = [
    {name: 'heel SLIDES', uses: 1},
    {name: 'Mostek', uses: 4},
  ];
  const list = exerciseList(used, ['postpartum']);
  assert.deepEqual(names(list).slice(0, 3), [
    'Mostek',
    'heel SLIDES',
    'Pelvic floor contractions',
  ]);
  assert.deepEqual(names(matchingExercises(list, 'slid hee')), ['heel SLIDES']);
});

test('matching ignores case and accents', () => {
  const list = exerciseList([{name: 'Wspięcia na łydki', uses: 1}]);
  assert.deepEqual(names(matchingExercises(list, 'LYDKI')), [
    'Wspięcia na łydki',
  ]);
});
