import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {passagesOf} from './passages.js';

test('a word is shown wherever it is in a text, with or without spaces around it', () => {
  const filler = fc
    .tuple(fc.constantFrom('ab cde ', '膝关节', '😀', 'x'), fc.nat(120))
    .map(([piece, count]) => piece.repeat(count));
  fc.assert(
    fc.property(filler, filler, (before, after) => {
      const [{text}] = passagesOf(
        [{text: null}, {text: `${before}Œdème${after}`}],
        'oedeme',
      );
      assert.ok(
        text.includes('Œdème') && text.length < 110 && text.isWellFormed(),
      );
    }),
    {seed: 4, numRuns: 300},
  );
});
