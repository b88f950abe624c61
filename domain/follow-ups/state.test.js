import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {addDays} from '../calendar.js';
import {dueStateOf, remindAt, ringing} from './due.js';
import {measurementSeries} from './measurements.js';
import {amended, enteredInError, newestFirst, savedFollowUp} from './notes.js';
import {painTrend} from './pain.js';
import {
  afterBooking,
  afterCorrection,
  afterFollowUp,
  afterSnooze,
  NO_FOLLOW_UPS,
} from './state.js';

const NOW = '2027-01-10T12:00:00.000Z';
const RUNS = {seed: 4, numRuns: 300};
const IN_CARE = {isDischarged: false};

const saved = (notes) =>
  notes.map((note, sequence) =>
    savedFollowUp(
      {channel: 'phone', outcome: 'reached', findings: 'Seen', ...note},
      {id: `note-${sequence}`, patientId: 'patient', sequence, now: NOW},
    ),
  );
const stateOf = (followUps) => followUps.reduce(afterFollowUp, NO_FOLLOW_UPS);

const anyFollowUps = fc
  .array(
    fc.record({
      day: fc.nat(6),
      gap: fc.option(fc.integer({min: 1, max: 28}), {freq: 3}),
      outcome: fc.constantFrom('reached', 'no-answer'),
    }),
    {minLength: 1},
  )
  .map((drawn) =>
    saved(
      drawn.map(({day, gap, outcome}) => ({
        date: addDays('2027-01-01', day),
        nextDate: gap && addDays('2027-01-01', day + gap),
        outcome,
      })),
    ),
  );

test('the latest follow-up sets the reminder, in whatever order they were saved', () => {
  fc.assert(
    fc.property(anyFollowUps, (followUps) => {
      const ordered = [...followUps].sort(newestFirst);
      const contact = ordered.findIndex(({outcome}) => outcome === 'reached');
      const source = ordered.find(
        ({outcome, nextDate}) => outcome === 'reached' || nextDate,
      );
      const state = stateOf(followUps);
      assert.equal(state.nextDate, source?.nextDate ?? null);
      assert.equal(state.lastContact?.id, ordered[contact]?.id);
      assert.equal(
        state.unanswered.length,
        contact < 0 ? ordered.length : contact,
      );
    }),
    RUNS,
  );
});

test('marking the last entry as an error undoes it, a move or cancellation included', () => {
  const booking = fc.option(fc.constant('2027-03-01'));
  fc.assert(
    fc.property(anyFollowUps, booking, (followUps, date) => {
      const [kept, mistake] = [followUps.slice(0, -1), followUps.at(-1)];
      const before = afterBooking(stateOf(kept), date);
      const undone = afterCorrection(
        afterFollowUp(before, mistake),
        [...kept, enteredInError(mistake, {}, NOW)],
        IN_CARE,
      );
      assert.deepEqual(undone, before);
    }),
    RUNS,
  );
});

test('amending the findings keeps a move and a snooze; a new next date replaces both', () => {
  const [note] = saved([{date: '2027-01-04', nextDate: '2027-01-06'}]);
  const moved = afterSnooze(afterBooking(stateOf([note]), '2027-01-09'), NOW);
  const amend = (changes) =>
    afterCorrection(moved, [amended(note, changes, NOW)], IN_CARE);
  assert.deepEqual(amend({findings: 'Left knee'}), moved);
  const {nextDate, snoozedUntil} = amend({nextDate: '2027-01-20'});
  assert.deepEqual([nextDate, snoozedUntil], ['2027-01-20', null]);
});

test('a correction does not bring back a discharged patient’s old reminder', () => {
  const [first, last] = saved([
    {date: '2027-01-04', nextDate: '2027-01-06'},
    {date: '2027-01-06'},
  ]);
  const correct = (patient) =>
    afterCorrection(
      stateOf([first, last]),
      [first, enteredInError(last, {}, NOW)],
      patient,
    ).nextDate;
  assert.equal(correct(IN_CARE), '2027-01-06');
  assert.equal(correct({isDischarged: true}), null);
});

test('a follow-up is due for its whole day and overdue from the next', () => {
  const days = ['2027-01-05', '2027-01-06', '2027-01-07'];
  assert.deepEqual(
    days.map((today) => dueStateOf('2027-01-06', today)),
    ['upcoming', 'today', 'overdue'],
  );
  assert.equal(dueStateOf(null, '2027-01-06'), 'none');
});

test('a snooze only ever delays the reminder', () => {
  const account = {timeZone: 'UTC', reminderTime: '09:00'};
  const at = (nextDate) => remindAt({nextDate, snoozedUntil: NOW}, account);
  assert.equal(at('2027-01-10'), NOW);
  assert.equal(at('2027-01-11'), '2027-01-11T09:00:00.000Z');
});

test('a reminder rings from its exact instant', () => {
  const account = {timeZone: 'Europe/Berlin', reminderTime: '09:00'};
  const states = [
    {nextDate: '2027-01-10', snoozedUntil: null},
    {nextDate: '2027-01-02', snoozedUntil: NOW},
    NO_FOLLOW_UPS,
  ];
  const times = ['2027-01-10T07:59:59.999Z', '2027-01-10T08:00:00.000Z', NOW];
  assert.deepEqual(
    times.map((now) => ringing(states, account, now).length),
    [0, 1, 2],
  );
});

test('the pain trend joins sessions and follow-ups, and a zero is a score', () => {
  const sessions = [
    {date: '2027-01-06', painAfter: 4},
    {date: '2027-01-09', painAfter: null},
  ];
  const followUps = saved([
    {date: '2027-01-08', painScore: 0},
    {date: '2027-01-02', painScore: 7},
  ]);
  assert.deepEqual(painTrend(sessions, followUps), {
    first: {date: '2027-01-02', score: 7},
    last: {date: '2027-01-08', score: 0},
  });
  assert.equal(painTrend([], saved([{date: '2027-01-08'}])), null);
});

test('measurements join one series by name and unit, without those in error', () => {
  const on = (date, name, value, unit = '°') => ({
    date,
    measurement: {name, value, unit},
  });
  const [mistake, ...rest] = saved([
    on('2027-01-09', 'Knee flexion', 900),
    on('2027-01-08', 'Knee flexion', 110),
    on('2027-01-01', 'knee  FLEXION', 90),
    on('2027-01-03', 'Girth', 41, 'cm'),
  ]);
  assert.deepEqual(
    measurementSeries([enteredInError(mistake, {}, NOW), ...rest]).map(
      ({name, points}) => [name, points.map(({value}) => value)],
    ),
    [
      ['Knee flexion', [90, 110]],
      ['Girth', [41]],
    ],
  );
});
