import assert from 'node:assert/strict';
import {test} from 'node:test';
import {byUrgency, isOverCurrent, painConcern} from './alerts.js';

test('pain is a concern from 7, or from a rise of 2', () => {
  const cases = [
    [null, 7, 'high'],
    [9, 7, 'high'],
    [5, 6, null],
    [4, 6, 'rise'],
    [0, 2, 'rise'],
    [null, 6, null],
    [undefined, 2, null],
    [9, null, null],
  ];
  for (const [painBefore, painAfter, expected] of cases) {
    assert.equal(painConcern({painBefore, painAfter}), expected);
  }
});

test('over-current is strictly above the cap', () => {
  assert.equal(isOverCurrent({peakMa: 40}, {maxMa: 40}), false);
  assert.equal(isOverCurrent({peakMa: 40.1}, {maxMa: 40}), true);
  assert.equal(isOverCurrent({peakMa: 90}, {maxMa: null}), false);
});

test('an old over-current ranks above newer pain', () => {
  const alerts = [
    {id: 'older', kind: 'pain', raisedAt: '2027-01-08T09:00:00.000Z'},
    {id: 'newer', kind: 'pain', raisedAt: '2027-01-09T09:00:00.000Z'},
    {id: 'device', kind: 'over-current', raisedAt: '2027-01-01T09:00:00.000Z'},
  ];
  assert.deepEqual(
    alerts.sort(byUrgency).map(({id}) => id),
    ['device', 'newer', 'older'],
  );
});
