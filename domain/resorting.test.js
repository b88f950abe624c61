import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import range from 'lodash/range.js';
import {resorting} from './resorting.js';

const ascending = (a, b) => a - b;

test('each list comes out sorted whatever came before, and earlier answers stay as they were', () => {
  const list = fc.uniqueArray(fc.nat(120), {maxLength: 100, size: 'max'});
  const holds = fc.property(fc.array(list), (lists) => {
    assert.deepEqual(
      lists.map(resorting(ascending)),
      lists.map((items) => items.toSorted(ascending)),
    );
  });
  fc.assert(holds, {seed: 1});
});

test('one change among 2,000 takes a dozen comparisons', () => {
  let count = 0;
  const sort = resorting((a, b) => ++count && a - b);
  const items = range(2000);
  sort(items);
  count = 0;
  assert.equal(sort(items.with(3, 700.5))[700], 700.5);
  assert.ok(count <= 12, `${count} comparisons`);
});
