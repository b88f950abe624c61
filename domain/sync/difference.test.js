import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import range from 'lodash/range.js';
import {differenceFrom, outlineOf, withDifference} from './difference.js';

const differenceOf = (before, after) =>
  JSON.parse(
    JSON.stringify(
      differenceFrom(outlineOf(JSON.stringify(before)), JSON.stringify(after)),
    ),
  );

const rows = fc.array(
  fc.record({
    id: fc.nat(5),
    text: fc.string({unit: 'binary', maxLength: 400, size: 'max'}),
    more: fc.jsonValue(),
  }),
  {maxLength: 6},
);

test('any record follows from the one before and their difference', () => {
  const holds = fc.property(rows, rows, rows, (kept, dropped, added) => {
    const before = {items: [...dropped, ...kept]};
    const after = {items: [...kept, ...added, ...kept]};
    assert.equal(
      JSON.stringify(withDifference(before, differenceOf(before, after))),
      JSON.stringify(after),
    );
  });
  fc.assert(holds, {seed: 1});
});

test('a difference does not apply to another record', () => {
  const before = {items: [{cap: 20}, {note: 'a'}]};
  const difference = differenceOf(before, {items: [{cap: 20}, {note: 'b'}]});
  const other = {items: [{cap: 80}, {note: 'a'}]};
  assert.equal(withDifference(other, difference), undefined);
  assert.equal(withDifference(null, difference), undefined);
});

test('one row among a thousand costs about its own length', () => {
  const items = range(1000).map((id) => ({id, runs: [{minutes: 15}]}));
  const added = {id: 'new', runs: [{minutes: 15}]};
  const after = {items: items.toSpliced(400, 0, added)};
  assert.ok(JSON.stringify(differenceOf({items}, after)).length < 200);
});
