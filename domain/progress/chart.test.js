import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {addDays} from '../calendar.js';
import {dayAt, progressChart} from './chart.js';
import {labelWidth} from './shapes.js';

const QUIET_DAY = {
  scheduled: 0,
  completed: 0,
  extra: 0,
  pain: null,
  electroMinutes: 0,
  electroScheduled: false,
  overCurrent: false,
  paused: false,
  planStarts: false,
};
const LAYOUT = {width: 350, fontSize: 12, formatDate: (date) => date.slice(4)};
const TITLES = {sessions: 'Sessions', pain: 'Pain', electro: 'Minutes'};

const daysOf = (changes) =>
  changes.map((change, index) => ({
    ...QUIET_DAY,
    date: addDays('2027-01-04', index),
    ...change,
  }));
const chartOf = (days, layout) =>
  progressChart({days, titles: TITLES, ...LAYOUT, ...layout});
const markCount = ({paths}, role) =>
  paths.find((path) => path.role === role)?.d.match(/M/g).length ?? 0;

test('a day with no pain score breaks the line, and a zero does not', () => {
  const chart = chartOf(daysOf([{pain: 3}, {pain: 0}, {}, {pain: 2}]));
  assert.equal(markCount(chart, 'line'), 2);
  assert.equal(markCount(chart, 'point'), 3);
});

test('high pain and over-current are flagged, also with no minutes', () => {
  const chart = chartOf(daysOf([{pain: 7}, {pain: 6}, {overCurrent: true}]));
  assert.equal(markCount(chart, 'flag'), 2);
  assert.equal(markCount(chart, 'point'), 1);
});

test('a pause is one band and a plan change one rule, in each panel', () => {
  const chart = chartOf(
    daysOf([{pain: 2}, {paused: true}, {paused: true}, {planStarts: true}]),
  );
  assert.equal(markCount(chart, 'pause'), 2);
  assert.equal(markCount(chart, 'planChange'), 2);
});

test('the pain and electrotherapy panels show only when there is any', () => {
  const titles = (changes) =>
    chartOf(daysOf(changes))
      .labels.filter(({role}) => role === 'title')
      .map(({text}) => text);
  assert.deepEqual(titles([{}]), ['Sessions']);
  assert.deepEqual(titles([{pain: 0}]), ['Sessions', 'Pain']);
  assert.deepEqual(titles([{electroScheduled: true}]), ['Sessions', 'Minutes']);
});

test('dates never overlap or leave the chart, and a touch finds its day', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 400}),
      fc.integer({min: 260, max: 700}),
      fc.integer({min: 12, max: 18}),
      (length, width, fontSize) => {
        const days = daysOf(Array(length).fill({scheduled: 2, completed: 1}));
        const chart = chartOf(days, {width, fontSize});
        const dates = chart.labels.filter(({anchor}) => anchor === 'middle');
        assert.equal(dates.at(-1).text, LAYOUT.formatDate(days.at(-1).date));
        let edge = -0.01;
        for (const {x, text} of dates) {
          assert.ok(x - labelWidth(text, fontSize) / 2 >= edge);
          edge = x + labelWidth(text, fontSize) / 2;
        }
        assert.ok(edge <= width + 0.01);
        assert.equal(dayAt(days, chart, 0), days[0]);
        assert.equal(dayAt(days, chart, width), days.at(-1));
      },
    ),
    {seed: 6, numRuns: 100},
  );
});
