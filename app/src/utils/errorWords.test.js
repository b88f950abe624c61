import '../assets/translations';
import {inPlainWords} from './errorWords';

test.each([
  ['currentPassword', 'Current password: Not right.'],
  ['items.0.freqHz', 'Frequency: Not right.'],
  ['sites.2', 'Sites: Not right.'],
])('an error of %s names its field in words', (path, words) => {
  const error = {
    message: `${path}: Not right.`,
    fields: {[path]: 'Not right.'},
  };
  expect(inPlainWords(error).message).toBe(words);
});

test('a date in an error reads as it does everywhere else', () => {
  const error = {code: 'rebooked', message: 'It is set for 2027-01-18.'};
  expect(inPlainWords(error)).toEqual({
    code: 'rebooked',
    message: 'It is set for 18 Jan 2027.',
  });
});
