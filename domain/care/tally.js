// A row of small counts, one character each: a 26-week plan's sessions take 182 bytes.
const ZERO = '0';
const ZERO_CODE = ZERO.charCodeAt(0);

const characterFor = (count) => String.fromCharCode(ZERO_CODE + count);

export const countAt = (tally, index) =>
  index < tally.length ? tally.charCodeAt(index) - ZERO_CODE : 0;

export const addAt = (tally, index, amount) =>
  tally.slice(0, index).padEnd(index, ZERO) +
  characterFor(countAt(tally, index) + amount) +
  tally.slice(index + 1);

export const withCountAt = (tally, index, count) =>
  addAt(tally, index, count - countAt(tally, index));
