import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {fieldErrors} from '../fields.js';
import {planDraft, publishablePlan, reviewProblem} from './schemas.js';
import {aPlan, anElectro, anExercise} from './testing/items.js';

function problems(plan, schema = publishablePlan) {
  const {error} = schema.safeParse(plan);
  return error ? fieldErrors(error) : {};
}
const badFields = (items) => Object.keys(problems(aPlan({items}))).sort();

test('electrotherapy publishes at its limits and not past them', () => {
  const limits = {
    freqHz: [1, 150],
    pulseUs: [50, 400],
    maxMa: [1, 80],
    minutes: [1, 60],
  };
  for (const [field, [least, most]] of Object.entries(limits)) {
    for (const value of [least, most]) {
      assert.deepEqual(badFields([anElectro({[field]: value})]), []);
    }
    for (const value of [least - 1, most + 1, most + 0.5, null, '']) {
      assert.deepEqual(badFields([anElectro({[field]: value})]), [
        `items.0.${field}`,
      ]);
    }
  }
});

test('publishing names exactly the bad fields, however many there are', () => {
  const faults = {
    name: ' ',
    mode: null,
    freqHz: 200,
    pulseUs: 'wide',
    maxMa: null,
    minutes: 2.5,
    days: [],
    offSec: null,
  };
  const someFaults = fc.subarray(Object.keys(faults));
  fc.assert(
    fc.property(fc.array(someFaults, {minLength: 1}), (faultsByItem) => {
      const items = faultsByItem.map((fields) =>
        anElectro({
          onSec: 5,
          offSec: 15,
          ...Object.fromEntries(fields.map((field) => [field, faults[field]])),
        }),
      );
      const expected = faultsByItem.flatMap((fields, index) =>
        fields.map((field) => `items.${index}.${field}`),
      );
      assert.deepEqual(badFields(items), expected.sort());
    }),
    {seed: 1},
  );
});

test('an empty draft saves, and publishing names all that it lacks', () => {
  const draft = planDraft.parse({});
  assert.deepEqual(Object.keys(problems(draft)), [
    'title',
    'startDate',
    'weeks',
    'items',
  ]);
});

test('a draft keeps values that are out of range', () => {
  const items = [anElectro({freqHz: 200, days: [9]}), {type: 'exercise'}];
  const draft = planDraft.parse(aPlan({weeks: 99.5, items}));
  assert.deepEqual([draft.weeks, draft.items[0].freqHz], [99.5, 200]);
  assert.deepEqual(badFields(draft.items), [
    'items.0.days',
    'items.0.freqHz',
    'items.1.days',
    'items.1.name',
    'items.1.reps',
    'items.1.sets',
  ]);
});

test('numbers are read as people type them', () => {
  const items = [anElectro({maxMa: ' 12,5 ', freqHz: '５０'})];
  const [item] = publishablePlan.parse(aPlan({items})).items;
  assert.deepEqual([item.maxMa, item.freqHz], [12.5, 50]);
});

test('a plan holds 50 items and no more', () => {
  const of = (count) => aPlan({items: Array(count).fill(anExercise())});
  assert.deepEqual(problems(of(50), planDraft), {});
  assert.deepEqual(problems(of(51), planDraft), {
    items: 'A phase, or a plan without phases, holds at most 50 items.',
  });
});

test('TENS drops on and off seconds that were left from NMES', () => {
  const items = [anElectro({mode: 'TENS', onSec: 900})];
  assert.equal(publishablePlan.parse(aPlan({items})).items[0].onSec, null);
});

test('a video is an upload or an https address', () => {
  const withVideo = (videoUrl) => badFields([anExercise({videoUrl})]);
  assert.deepEqual(withVideo('https://example.org/bridge.mp4'), []);
  for (const address of ['http://example.org/a', 'javascript:alert(1)']) {
    assert.deepEqual(withVideo(address), ['items.0.videoUrl']);
  }
});

test('the tick counts only for the text that was seen', () => {
  assert.equal(reviewProblem('', undefined), null);
  assert.equal(reviewProblem('Epilepsy', 'Epilepsy'), null);
  assert.match(reviewProblem('Epilepsy', undefined), /^Review/);
  assert.match(reviewProblem('Epilepsy, pregnancy', 'Epilepsy'), /changed/);
});
