import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {mergeDrafts} from './merge.js';
import {aPlan, anExercise} from './testing/items.js';

const [a, b, c, d, e] = [...'abcde'].map((id) => anExercise({id, name: id}));
const draft = (items, changes) =>
  aPlan({
    fee: null,
    continues: null,
    copyOf: null,
    phases: [],
    items,
    ...changes,
  });
const base = draft([a, b, c]);

test('edits to different fields, even of one item, are both kept', () => {
  const mine = draft([{...a, sets: 5}, b, c, d], {title: 'Mine'});
  const theirs = draft([c, {...a, reps: 20}, e], {weeks: 6});
  assert.deepEqual(mergeDrafts({base, mine, theirs}), {
    draft: draft([c, d, {...a, sets: 5, reps: 20}, e], {
      title: 'Mine',
      weeks: 6,
    }),
    clashes: [],
  });
});

test('one field changed two ways is a clash, and one way is not', () => {
  const withSets = (sets) => draft([a, {...b, sets}, c]);
  const clashes = (mine, theirs) => mergeDrafts({base, mine, theirs}).clashes;
  assert.deepEqual(clashes(withSets(4), withSets(5)), ['items.1.sets']);
  assert.deepEqual(clashes(withSets(4), withSets(4)), []);
  assert.deepEqual(clashes(withSets(4), draft([a, c])), ['items.1']);
  assert.deepEqual(clashes(draft([a, c]), withSets(4)), ['items']);
  assert.deepEqual(clashes(draft([b, a, c]), draft([a, c, b])), ['items']);
});

const anEdit = fc
  .tuple(
    fc.shuffledSubarray([a, b, c, d, e]),
    fc.array(fc.integer({min: 1, max: 3}), {minLength: 5, maxLength: 5}),
  )
  .map(([items, sets]) =>
    draft(items.map((item, index) => ({...item, sets: sets[index]}))),
  );

test('an edit on one side alone comes through as it is', () => {
  fc.assert(
    fc.property(anEdit, (edit) => {
      const expected = {draft: edit, clashes: []};
      assert.deepEqual(mergeDrafts({base, mine: edit, theirs: base}), expected);
      assert.deepEqual(mergeDrafts({base, mine: base, theirs: edit}), expected);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('a merge without a clash holds every change of both sides', () => {
  const setsOf = ({items}, id) => items.find((item) => item.id === id)?.sets;
  fc.assert(
    fc.property(anEdit, anEdit, (mine, theirs) => {
      const merged = mergeDrafts({base, mine, theirs});
      fc.pre(merged.clashes.length === 0);
      for (const side of [mine, theirs]) {
        for (const id of 'abcde') {
          if (setsOf(side, id) === setsOf(base, id)) continue;
          assert.equal(setsOf(merged.draft, id), setsOf(side, id));
        }
      }
    }),
    {seed: 1, numRuns: 300},
  );
});
