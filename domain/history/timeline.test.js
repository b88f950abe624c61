import assert from 'node:assert/strict';
import {test} from 'node:test';
import {foldRoutineSessions} from './routine.js';
import {entryFilter, excerpt, mergeTimeline} from './timeline.js';

const entry = (day, findings = '', kind = 'follow-up') => ({
  id: `day ${day}`,
  kind,
  at: `2027-01-0${day}T09:00:00.000Z`,
  serial: `${day}`,
  data: {findings},
});
const merged = (sources, filter = {}) =>
  mergeTimeline({...sources, matches: entryFilter(filter)});

test('an excerpt never ends in half a character', () => {
  assert.equal(excerpt(`${'a'.repeat(199)}🦵 swollen`), `${'a'.repeat(199)}…`);
  assert.equal(excerpt('Short'), 'Short');
});

test("the phone's entries are newer than the fetched ones, and leave no hole", () => {
  const sources = {
    onPhone: [entry(9), entry(5, 'amended'), entry(1)],
    fetched: [entry(5, 'first'), entry(4)],
  };
  const expected = [entry(9), entry(5, 'amended'), entry(4)];
  assert.deepEqual(merged({...sources, hasMore: true}), expected);
  assert.deepEqual(merged(sources), [...expected, entry(1)]);
});

test('a search keeps what only the server could match', () => {
  const onPhone = [
    entry(4, 'Œdema'),
    entry(3, 'Œdema', 'alert'),
    entry(2, 'A long note…'),
    entry(1, 'Walking'),
  ];
  const found = merged(
    {onPhone, fetched: [entry(2)]},
    {kind: 'follow-up', q: 'oedema'},
  );
  assert.deepEqual(found, [onPhone[0], onPhone[2]]);
});

test('uneventful sessions fold by date, and the others stay apart', () => {
  const session = (itemName, changes) => ({
    id: itemName,
    kind: 'session',
    data: {event: 'done', date: '2027-01-05', itemName, ...changes},
  });
  const apart = [
    session('Hurt', {painAfter: 7}),
    session('Commented', {comment: 'Stiff'}),
    session('Skipped', {event: 'not-done'}),
    session('Alone', {date: '2027-01-04'}),
  ];
  const [folded, ...rest] = foldRoutineSessions([
    session('Second', {painAfter: null}),
    ...apart,
    session('First', {painAfter: 0}),
  ]);
  assert.deepEqual(rest, apart);
  assert.deepEqual(
    [folded.data.itemNames, folded.data.highestPain],
    [['First', 'Second'], 0],
  );
});
