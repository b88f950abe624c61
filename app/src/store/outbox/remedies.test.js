import {canRetry} from './remedies';

test.each([
  [413, 'quota', true],
  [409, 'not-on-paper', true],
  [413, 'too-large', false],
  [409, 'published', false],
])('a refusal %d %s can be sent again: %s', (status, code, expected) => {
  expect(canRetry({error: {status, code}})).toBe(expected);
});
