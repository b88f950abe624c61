import {
  formatDate,
  formatDateTime,
  formatDuration,
  formatRecent,
  setDisplayZone,
  weekdayName,
} from './format';

test.each([
  ['America/Los_Angeles', '28 Feb 2027, 16:30'],
  ['Pacific/Auckland', '1 Mar 2027, 13:30'],
])('in %s an instant moves and a date does not', (zone, shown) => {
  setDisplayZone(zone);
  expect(formatDateTime('2027-03-01T00:30:00.000Z')).toBe(shown);
  expect(formatDateTime('2027-03-01T00:30:00.000Z', 'Europe/Berlin')).toBe(
    '1 Mar 2027, 01:30',
  );
  expect(formatDate('2027-03-01')).toBe('1 Mar 2027');
});

test('a time from before midnight is shown with its day', () => {
  setDisplayZone('Europe/Berlin');
  const now = '2027-01-06T23:10:00.000Z';
  expect(formatRecent('2027-01-06T23:05:00.000Z', now)).toBe('00:05');
  expect(formatRecent('2027-01-06T22:50:00.000Z', now)).toBe('6 Jan, 23:50');
});

test('durations and weekdays', () => {
  expect([0, 200, 3800].map(formatDuration)).toEqual([
    '0:00',
    '3:20',
    '1:03:20',
  ]);
  expect([1, 7].map(weekdayName)).toEqual(['Monday', 'Sunday']);
});
