import assert from 'node:assert/strict';
import {test} from 'node:test';
import {datesFrom} from '../calendar.js';
import * as rules from './index.js';
import {
  TODAY,
  careWith,
  dailyItem,
  day,
  withDone,
  withPlan,
} from './testing/examples.js';

const summaryOf = (care, today = TODAY) =>
  rules.careSummary({care, linkedAppUserId: 'account'}, today);

test('5 of 7 is 71%, with today still due', () => {
  const summary = summaryOf(
    careWith({startsOn: -6, doneOn: [-6, -5, -3, -2, -1]}),
  );
  assert.deepEqual(summary.adherence, {
    percent: 71,
    completed: 5,
    scheduled: 7,
  });
  assert.equal(summary.dueToday, 1);
});

test('halves round up', () => {
  assert.deepEqual([rules.percentOf(1, 8), rules.percentOf(29, 200)], [13, 15]);
});

test('the bands turn at 50% and 80%', () => {
  assert.deepEqual([null, 49, 50, 79, 80].map(rules.adherenceBand), [
    null,
    'low',
    'fair',
    'fair',
    'good',
  ]);
});

test('no schedule, or no link, has no percentage', () => {
  assert.equal(summaryOf(rules.NO_CARE).adherence.percent, null);
  const unlinked = rules.careSummary({care: careWith({startsOn: -6})}, TODAY);
  assert.deepEqual(
    [unlinked.adherence.percent, unlinked.missed],
    [null, false],
  );
});

test('a silent patient falls from 100% to 0% and is flagged', () => {
  const care = careWith({startsOn: -2, doneOn: [-2, -1, 0]});
  assert.equal(summaryOf(care).adherence.percent, 100);
  assert.equal(summaryOf(care, day(2)).missed, false);
  assert.equal(summaryOf(care, day(3)).missed, true);
  assert.equal(summaryOf(care, day(7)).adherence.percent, 0);
});

test('an extra session raises no score, but clears the missed flag', () => {
  const mondays = {...dailyItem(), days: [1]};
  const silent = careWith({startsOn: -14, items: [mondays]});
  const active = withDone(silent, mondays, TODAY);
  assert.deepEqual(
    [summaryOf(silent).missed, summaryOf(active).missed],
    [true, false],
  );
  assert.equal(summaryOf(active).adherence.completed, 0);
});

test('a superseded plan runs until the changeover, and never again', () => {
  const care = withPlan(careWith({startsOn: -3, weeks: 8}), {
    id: 'B',
    startsOn: 2,
    weeks: 1,
  });
  assert.equal(rules.planStatus(care, 'A', TODAY), 'superseded');
  assert.deepEqual(
    [1, 2, 8, 9].map((offset) => rules.planIdOn(care, day(offset))),
    ['A', 'B', 'B', null],
  );
});

test('a backdated plan takes only the past days that had no plan', () => {
  const care = withPlan(careWith({startsOn: -2}), {id: 'B', startsOn: -3});
  assert.deepEqual(
    datesFrom(day(-3), TODAY).map((date) => rules.planIdOn(care, date)),
    ['B', 'A', 'A', 'B'],
  );
});

test('a hold outlasts the start of the next plan', () => {
  const items = [dailyItem('electro')];
  const held = rules.withHold(careWith({startsOn: -3, items}), TODAY);
  const care = withPlan(held, {id: 'B', startsOn: 1, items});
  assert.deepEqual(
    [-1, 0, 1].map((offset) => rules.sessionsOn(care, day(offset)).scheduled),
    [1, 0, 0],
  );
});

test('a pause can be given new dates', () => {
  const open = rules.withPause(rules.NO_CARE, {from: day(-2)});
  const care = rules.withPause(open, {
    from: day(-1),
    until: day(3),
    replaces: day(-2),
  });
  assert.deepEqual(rules.pausesOf(care), [{from: day(-1), until: day(3)}]);
});

test('the longest plan, with the most items, stays exact and under 2 kB', () => {
  const items = Array.from({length: 50}, (_, position) => ({
    ...dailyItem(),
    position,
  }));
  const dates = datesFrom(day(-181), TODAY);
  let care = careWith({startsOn: -181, weeks: 26, items});
  for (const date of dates) {
    for (const item of items) care = withDone(care, item, date);
  }
  assert.deepEqual(rules.adherenceBetween(care, dates[0], TODAY), {
    percent: 100,
    completed: 9100,
    scheduled: 9100,
  });
  assert.ok(JSON.stringify(care).length < 2000);
});

test('a phase is told with the week of the plan', () => {
  const phases = [2, 3, 1, 2].map((weeks, index) => ({
    title: `P${index}`,
    weeks,
  }));
  const plan = {
    id: 'A',
    startDate: day(-15),
    weeks: 8,
    phases,
    items: [dailyItem()],
  };
  const care = rules.withPublishedPlan(rules.NO_CARE, plan, TODAY);
  const {number, count, week, lastDay} = rules.phaseOn(care, TODAY);
  assert.deepEqual([number, count, week, lastDay], [2, 4, 3, day(19)]);
  assert.equal(rules.phaseOn(care, day(41)), null);
});

test('plans are running, next or ended, whatever their status', () => {
  const waiting = withPlan(careWith({startsOn: -3}), {id: 'B', startsOn: 9});
  const care = withPlan(waiting, {id: 'C', startsOn: 5});
  assert.deepEqual(
    ['A', 'B', 'C', 'draft'].map((id) => rules.planStanding(care, id, TODAY)),
    ['running', 'ended', 'next', null],
  );
});
