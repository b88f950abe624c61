import assert from 'node:assert/strict';
import {test} from 'node:test';
import {NO_FOLLOW_UPS} from './blank-state.js';
import {dueStateOf, earliestFirst, remindAt, ringing} from './due.js';
import {amended, savedFollowUp} from './notes.js';
import {painTrend} from './pain.js';
import {previewOf} from './preview.js';
import {quickChoices, quickDate, RETRY_GAPS} from './quick-dates.js';
import {afterBooking, afterCorrection, afterSnooze, recorded} from './state.js';

const NOW = '2027-01-10T12:00:00.000Z';
const CLOCK = {now: NOW, timeZone: 'UTC'};
const SEEN = {
  date: '2027-01-10',
  channel: 'phone',
  outcome: 'reached',
  findings: 'Seen',
};

const saved = (notes) =>
  notes.map((note, sequence) =>
    savedFollowUp(
      {...SEEN, ...note},
      {id: `note-${sequence}`, patientId: 'patient', sequence, now: NOW},
    ),
  );

test('the preview names what becomes of the booking', () => {
  const effect = (booked, note) =>
    previewOf(
      afterBooking(NO_FOLLOW_UPS, {nextDate: booked}, CLOCK),
      {...SEEN, ...note},
      {},
      CLOCK,
    ).effect;
  assert.equal(effect('2027-01-15'), 'kept');
  assert.equal(effect('2027-01-10'), 'fulfilled');
  assert.equal(effect('2027-01-10', {outcome: 'no-answer'}), 'kept');
  assert.equal(effect('2027-01-15', {nextDate: null}), 'ended');
  assert.equal(effect('2027-01-15', {nextDate: '2027-01-20'}), 'booked');
  assert.equal(
    effect('2027-01-15', {date: '2027-01-09', nextDate: '2027-01-20'}),
    'overtaken',
  );
});

test('a booking that was done early returns if the patient was not reached after all', () => {
  const booked = afterBooking(
    NO_FOLLOW_UPS,
    {nextDate: '2027-01-10', time: '15:00'},
    CLOCK,
  );
  const {followUp: before, state} = recorded(
    booked,
    {...SEEN, nextDate: null},
    {id: 'note', sequence: 1, now: NOW},
    CLOCK,
  );
  assert.equal(state.nextDate, null);
  const after = amended(before, {outcome: 'no-answer'}, NOW);
  const {nextDate, time} = afterCorrection(
    state,
    {before, after, followUps: [before]},
    CLOCK,
  );
  assert.deepEqual([nextDate, time], ['2027-01-10', '15:00']);
});

test('a retry keeps the booking’s purpose, and not its time', () => {
  const state = afterBooking(
    NO_FOLLOW_UPS,
    {nextDate: '2027-01-10', time: '09:00', purpose: 'Wound'},
    CLOCK,
  );
  const {booking} = previewOf(
    state,
    {...SEEN, outcome: 'no-answer', nextDate: '2027-01-11'},
    {},
    CLOCK,
  );
  assert.deepEqual([booking.time, booking.purpose], [null, 'Wound']);
});

test('amending the findings keeps a snooze, and a new next date ends it', () => {
  const stamps = {id: 'note', sequence: 1, now: NOW};
  const {followUp: before, state} = recorded(
    NO_FOLLOW_UPS,
    {...SEEN, nextDate: '2027-01-11'},
    stamps,
    CLOCK,
  );
  const snoozed = afterSnooze(state, NOW);
  const amend = (changes) =>
    afterCorrection(
      snoozed,
      {before, after: amended(before, changes, NOW), followUps: [before]},
      CLOCK,
    );
  assert.deepEqual(amend({findings: 'Left knee'}), snoozed);
  const {nextDate, snoozedUntil} = amend({nextDate: '2027-01-20'});
  assert.deepEqual([nextDate, snoozedUntil], ['2027-01-20', null]);
});

test('quick dates skip days off, and a phase is reviewed before it ends', () => {
  const wednesday = {from: '2027-01-06', workDays: [1, 2, 3, 4, 5]};
  assert.equal(quickDate(3, wednesday), '2027-01-11');
  assert.equal(quickDate(42, {...wednesday, workDays: [4]}), '2027-02-18');
  assert.equal(
    quickDate('phase', {...wednesday, phaseEnd: '2027-01-17'}),
    '2027-01-15',
  );
  assert.equal(
    quickDate('phase', {...wednesday, phaseEnd: '2027-01-06'}),
    null,
  );
  assert.equal(quickDate('phase', wednesday), null);
});

test('on a Friday, Monday is offered once', () => {
  const friday = {from: '2027-01-08', workDays: [1, 2, 3, 4, 5]};
  const offered = (chosen) =>
    quickChoices(RETRY_GAPS, friday, (choice) => choice === chosen).map(
      ({choice}) => choice,
    );
  assert.deepEqual(offered(), [1, 7]);
  assert.deepEqual(offered(3), [1, 3, 7]);
});

test('a day lists timed bookings in order, then Émile before Maria', () => {
  const row = (name, time) => ({
    patient: {name},
    state: {nextDate: '2027-01-10', time},
  });
  const rows = [
    row('Maria'),
    row('Zoe', '14:30'),
    row('Émile'),
    row('Yan', '09:00'),
  ];
  assert.deepEqual(
    earliestFirst(rows).map(({patient}) => patient.name),
    ['Yan', 'Zoe', 'Émile', 'Maria'],
  );
});

test('an early booking rings before the day’s reminder', () => {
  const states = [{nextDate: '2027-01-10', time: '08:00'}];
  const account = {timeZone: 'UTC', reminderTime: '09:00'};
  const times = ['2027-01-10T07:44:00.000Z', '2027-01-10T07:45:00.000Z'];
  assert.deepEqual(
    times.map((now) => ringing(states, account, now).length),
    [0, 1],
  );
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
