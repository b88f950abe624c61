import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {pack, unpacked} from './packing.js';

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

const {object} = fc.letrec((any) => ({
  value: fc.oneof(
    {maxDepth: 4},
    fc.constantFrom(null, undefined, true, '2027-01-06', 'a longer text'),
    fc.integer({min: -4, max: 4}),
    fc.string({unit: 'grapheme'}),
    fc.array(any('value')),
    any('object'),
  ),
  object: fc.dictionary(fc.constantFrom('id', 'a', 'b', '7', ''), any('value')),
}));

// Differences are made on the text, so even the order of fields must come back.
test('a packed record comes back as the same JSON text', () => {
  fc.assert(
    fc.property(object, (record) => {
      const back = unpacked(overTheWire(pack(record)));
      assert.equal(JSON.stringify(back), JSON.stringify(record));
    }),
    {seed: 1, numRuns: 300},
  );
});

test('what a phone has stored still opens', () => {
  const shapes = [
    ['id', 'items'],
    ['date', 'pain'],
  ];
  const stored = [
    shapes,
    [0, 'p', [-1, [1, '2027-01-06', -2], [1, [-2], null]]],
  ];
  assert.deepEqual(unpacked(stored), {
    id: 'p',
    items: [
      {date: '2027-01-06', pain: -2},
      {date: '2027-01-06', pain: null},
    ],
  });
  assert.deepEqual(unpacked({id: 'p'}), {id: 'p'});
});
