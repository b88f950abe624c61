import '../../../assets/translations';
import {setDisplayZone} from '../../../utils/format';
import {enteredIn, valueInWords} from './fieldWords';

setDisplayZone('Asia/Tokyo');

test.each([
  ['consultationFee', 3500, '€35.00'],
  ['until', '2027-01-06T08:00:00.000Z', '6 Jan 2027, 17:00'],
  ['channel', 'in-clinic', 'In clinic'],
  ['outcome', 'no-answer', 'No answer'],
  ['sex', 'female', 'Female'],
  ['outcome', 'reached', 'Reached'],
  ['from', '2027-01-06', '6 Jan 2027'],
  ['notifications', {alerts: false}, 'Alerts: No'],
  ['phases', [{id: 'a', title: 'Early', weeks: 2}], 'Title: Early, Weeks: 2'],
  ['measurements', [{name: 'Flexion', value: 90, unit: '°'}], 'Flexion 90°'],
  ['painScore', 0, '0'],
  ['nextDate', '2027-01-06', '6 Jan 2027'],
  ['notes', '2027-01-06', '2027-01-06'],
])('%s reads as the therapist saw it', (field, value, words) => {
  expect(valueInWords(field, value, 'EUR')).toBe(words);
});

test('what only the server needs is left out', () => {
  const body = {id: 'a', nextDate: '2027-01-06', base: '2027-01-01'};
  expect(enteredIn({body})).toEqual([['nextDate', '2027-01-06']]);
});
