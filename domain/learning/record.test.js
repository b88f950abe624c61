import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {progressToward, recordOf, targetIn, totalsOf} from './record.js';

test('a total is the sum of the minutes, rounded once', () =>
  fc.assert(
    fc.property(fc.array(fc.integer({min: 1, max: 480})), (lengths) => {
      const activities = lengths.map((minutes, id) => ({
        id,
        minutes,
        attended: true,
      }));
      const {hours} = totalsOf(
        recordOf({activities, reflections: [], entries: []}),
      );
      const exact = lengths.reduce((sum, minutes) => sum + minutes, 0) / 60;
      assert.ok(Math.abs(hours - exact) <= 0.005);
    }),
    {seed: 18},
  ));

test('a target holds for later years, until another replaces or ends it', () => {
  const targets = [
    {year: 2027, hours: 30},
    {year: 2025, hours: 20},
    {year: 2029, hours: null},
  ];
  assert.deepEqual(
    [2024, 2025, 2026, 2028, 2030].map((year) => targetIn(year, targets)),
    [null, 20, 20, 30, null],
  );
});

test('progress is 100% only once the target is reached', () => {
  assert.deepEqual(progressToward(20, 19.95), {percent: 99, hoursLeft: 0.05});
  assert.deepEqual(progressToward(20, 26), {percent: 100, hoursLeft: 0});
});
