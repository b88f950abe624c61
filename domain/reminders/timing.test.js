import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  addMinutes,
  dateIn,
  datesFrom,
  instantAt,
  weekdayOf,
} from '../calendar.js';
import {latestOccurrence, nextOccurrence} from './repeats.js';
import {MOST_TRIGGERS, reminderDays, triggerPlan} from './triggers.js';

const RUNS = {seed: 4, numRuns: 100};
const BERLIN = {timeZone: 'Europe/Berlin', reminderTime: '09:00'};
const NOW = '2027-03-20T12:00:00.000Z';
const anyZone = fc.constantFrom(
  'Europe/Berlin',
  'America/Los_Angeles',
  'Pacific/Auckland',
  'Australia/Lord_Howe',
);
const anyTime = fc.constantFrom('00:00', '02:30', '09:00', '23:59');
const dueOn = (nextDate, snoozedUntil = null) => ({nextDate, snoozedUntil});

test('09:00 in Berlin follows the clock change, once on each day', () => {
  const states = ['2027-03-27', '2027-03-28', '2027-03-28'].map((date) =>
    dueOn(date),
  );
  assert.deepEqual(reminderDays(states, BERLIN, NOW), [
    {date: '2027-03-27', at: '2027-03-27T08:00:00.000Z', due: 1, overdue: 0},
    {date: '2027-03-28', at: '2027-03-28T07:00:00.000Z', due: 2, overdue: 1},
  ]);
});

test('a snoozed overdue follow-up rings again when the snooze ends', () => {
  const until = addMinutes(NOW, 60);
  assert.deepEqual(reminderDays([dueOn('2027-03-18', until)], BERLIN, NOW), [
    {date: '2027-03-20', at: until, due: 0, overdue: 1},
  ]);
});

test('the nearest days each get one trigger, on that day, within the cap', () => {
  const offsets = fc.array(fc.integer({min: -10, max: 120}), {
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(offsets, anyZone, anyTime, (days, timeZone, reminderTime) => {
      const today = dateIn(timeZone, NOW);
      const dates = days.map((offset) => addDays(today, offset));
      const planned = reminderDays(
        dates.map((date) => dueOn(date)),
        {timeZone, reminderTime},
        NOW,
      );
      const firstDay = planned[0]?.date === today ? today : addDays(today, 1);
      const expected = [...new Set(dates)].filter((date) => date >= firstDay);
      assert.ok(planned.every(({at}) => at > NOW));
      assert.deepEqual(
        planned.map(({at}) => dateIn(timeZone, at)),
        expected.sort().slice(0, MOST_TRIGGERS),
      );
    }),
    RUNS,
  );
});

test('follow-ups and activities share the cap, soonest first', () => {
  const hourly = (name, first) =>
    Array.from({length: 40}, (_, hour) => ({
      id: `${name}-${hour}`,
      at: addMinutes(NOW, first + hour * 60),
    }));
  const activities = hourly('activity', 30);
  const plan = triggerPlan(
    [...hourly('day', 0), ...activities, ...activities],
    NOW,
  );
  assert.equal(plan.length, MOST_TRIGGERS);
  assert.deepEqual(
    [plan[0].id, plan[1].id, plan.at(-1).id],
    ['activity-0', 'day-1', 'day-24'],
  );
});

test('a repeat comes once on each chosen weekday up to its last date', () => {
  const anyDays = fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1});
  fc.assert(
    fc.property(anyDays, anyZone, anyTime, (days, timeZone, time) => {
      const repeat = {days, time, until: '2027-04-10'};
      const dates = [];
      let next = nextOccurrence(
        repeat,
        timeZone,
        instantAt(timeZone, '2027-03-21', '23:59'),
      );
      while (next) {
        assert.deepEqual(latestOccurrence(repeat, timeZone, next.at), next);
        dates.push(dateIn(timeZone, next.at));
        next = nextOccurrence(repeat, timeZone, next.at);
      }
      assert.deepEqual(
        dates,
        datesFrom('2027-03-22', repeat.until).filter((date) =>
          days.includes(weekdayOf(date)),
        ),
      );
    }),
    RUNS,
  );
});
