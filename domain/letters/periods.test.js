import assert from 'node:assert/strict';
import {test} from 'node:test';
import {applyChange} from '../care/changes.js';
import {NO_CARE} from '../care/index.js';
import {TODAY, day} from '../care/testing/examples.js';
import {aPlan} from '../plans/testing/items.js';
import {distinctPeriods} from './periods.js';

test('periods with the same dates are offered once', () => {
  const plan = aPlan({id: 'A', startDate: day(-10)});
  const care = applyChange(
    {care: NO_CARE, linkedAppUserId: 'account'},
    {kind: 'publish', plan},
    TODAY,
  );
  const facts = {care, followUps: [], today: TODAY};
  assert.deepEqual(distinctPeriods('course', facts), ['course', 'month']);
  assert.deepEqual(distinctPeriods('plan', facts), ['plan', 'month']);
  assert.deepEqual(
    distinctPeriods('other', {...facts, followUps: [{date: day(-15)}]}),
    ['course', 'plan', 'month'],
  );
});
