import memoize from 'lodash/memoize.js';

const DIGIT = /\p{Nd}/u;
const OTHER_DIGITS = /(?![0-9])\p{Nd}/gu;

// Unicode keeps each script's digits in a run from 0 to 9, and some runs adjoin.
const valueOf = memoize((digit) => {
  const code = digit.codePointAt(0);
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return String((code - first) % 10);
});

/** The text with the digits of every script as 0 to 9, and without direction marks. */
export const withPlainDigits = (text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(OTHER_DIGITS, (digit) => valueOf(digit));
