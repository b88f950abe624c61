import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldErrors} from '../fields.js';
import {itemChanges} from './changes.js';
import {DOSE, doseInBrief, doseSentence} from './dose.js';
import {publishableItem} from './item-schemas.js';
import {anElectro, anExercise} from './testing/items.js';

const exercise = (changes) => anExercise({holdSec: null, ...changes});
const timed = (changes) => exercise({sets: null, reps: null, ...changes});
const sentenceOf = (item) => doseSentence(publishableItem.parse(item));
const problemsOf = (item) => {
  const {error} = publishableItem.safeParse(item);
  return error ? Object.keys(fieldErrors(error)) : [];
};

const FULL = {
  exercise: exercise({
    sets: 3,
    reps: 8,
    repsMax: 12,
    holdSec: 1,
    load: 2.5,
    loadUnit: 'kg',
    equipment: 'Red band',
    restSec: 30,
    effort: 6,
    timesPerDay: 3,
  }),
  electro: anElectro({onSec: 5, offSec: 25, timesPerDay: 2}),
};

test('a dose reads as a therapist would say it', () => {
  assert.equal(sentenceOf(timed({minutes: 10})), '10 minutes');
  assert.equal(sentenceOf(timed({sets: 2, minutes: 1})), '2 sets of 1 minute');
  assert.equal(
    sentenceOf(exercise({sets: 1, reps: 1})),
    '1 set of 1 repetition',
  );
  assert.equal(
    sentenceOf(FULL.exercise),
    '3 sets of 8 to 12 repetitions, holding each for 1 second, with 2.5 kg, using: Red band, resting 30 seconds between sets, at an effort of 6 out of 10, 3 times a day',
  );
  assert.equal(
    sentenceOf(FULL.electro),
    'NMES for 20 minutes, never above 40 mA, at 35 Hz, with a pulse width of 250 µs, 5 seconds on and 25 off, twice a day',
  );
  assert.equal(
    doseInBrief(FULL.exercise).replaceAll('\u00a0', ' '),
    '3 × 8–12 · hold 1 s · 2.5 kg · Red band · rest 30 s · effort 6/10 · 3× a day',
  );
});

test('every field of the table reaches the sentence, and counts in the comparison', () => {
  for (const [type, fields] of Object.entries(DOSE)) {
    for (const [field, {range, choices}] of Object.entries(fields)) {
      const base = field in FULL[type] ? FULL[type] : timed({[field]: 5});
      const other = choices?.find((choice) => choice !== base[field]);
      const value = range ? base[field] + 1 : (other ?? 'Other words');
      const [before, after] = [base, {...base, [field]: value}].map((item) =>
        publishableItem.parse(item),
      );
      assert.notEqual(doseSentence(before), doseSentence(after), field);
      const [{fields: changed}] = itemChanges([before], [after]);
      const {rise, fall} = changed.find((change) => change.field === field);
      assert.ok(rise || fall, field);
    }
  }
});

test('a load is compared across units', () => {
  const withLoad = (load, loadUnit) => [exercise({load, loadUnit})];
  const rises = (from, to) => itemChanges(from, to)[0].rise;
  assert.equal(rises(withLoad(4, 'kg'), withLoad(8, 'lb')), false);
  assert.equal(rises(withLoad(8, 'lb'), withLoad(4, 'kg')), true);
  assert.equal(rises(withLoad(5, 'lb'), withLoad(5, 'kg')), true);
});

test('publishing takes sets and reps or minutes, and names what does not go together', () => {
  assert.deepEqual(problemsOf(timed({minutes: 10})), []);
  assert.deepEqual(problemsOf(timed()), ['sets', 'reps']);
  assert.deepEqual(problemsOf(exercise({minutes: 10})), ['minutes']);
  assert.deepEqual(problemsOf(exercise({repsMax: 11})), ['repsMax']);
  assert.deepEqual(problemsOf(exercise({load: 2})), ['loadUnit']);
  assert.deepEqual(problemsOf(exercise({effort: 11, timesPerDay: 13})), [
    'effort',
    'timesPerDay',
  ]);
});

test('reps may be typed as a range', () => {
  for (const reps of ['8-12', ' 8 – 12 ']) {
    assert.equal(sentenceOf(exercise({reps})), '2 sets of 8 to 12 repetitions');
  }
});
