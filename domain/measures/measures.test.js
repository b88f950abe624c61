import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays} from '../calendar.js';
import {overdueGoal, worseningMeasure} from '../follow-ups/attention.js';
import {withGoals, withMeasures} from '../follow-ups/outlook.js';
import {measureChart} from './chart.js';
import {measurementsSchema, readValue} from './schemas.js';
import {byMeasure, earlierToKeep, outcomesOf} from './series.js';
import {amountWords} from './values.js';

const FLEXION = {name: 'Knee flexion', unit: '°'};
const QUADS = {name: 'Quadriceps strength', unit: '/5'};
const GIRTH = {name: 'Girth', unit: 'cm'};

const day = (offset) => addDays('2027-01-01', offset);
const notesOf = (...rows) =>
  rows.map((measurements, index) => ({
    id: `note-${index}`,
    date: day(index),
    sequence: index,
    measurements,
  }));
const readings = (measure, values) =>
  notesOf(...values.map((value) => [{...measure, value}]));
const aGoal = (measure, target, more) => ({
  measure,
  target,
  state: 'open',
  date: null,
  ...more,
});

test('a value is read as clinicians write it, within its measure’s range', () => {
  const read = (typed, measure) => readValue(typed, measure).value;
  assert.deepEqual(
    ['4+', '4 −', '３', '5+', '6'].map((typed) => read(typed, QUADS)),
    ['4+', '4-', 3, undefined, undefined],
  );
  assert.deepEqual(
    ['−5', '112,5', '1100', '4+'].map((typed) => read(typed, FLEXION)),
    [-5, 112.5, undefined, undefined],
  );
  assert.doesNotMatch(readValue('abc', GIRTH).problem, /100000/);
});

test('a note holds 20 measurements, and left and right are two', () => {
  const many = (count) =>
    Array.from({length: count}, (_, index) => ({
      ...GIRTH,
      name: `M${index}`,
      value: 1,
    }));
  assert.ok(measurementsSchema.safeParse(many(20)).success);
  assert.match(
    measurementsSchema.safeParse(many(21)).error.issues[0].message,
    /at most 20/,
  );
  assert.ok(
    measurementsSchema.safeParse(
      ['left', 'right'].map((side) => ({...FLEXION, side, value: 90})),
    ).success,
  );
});

test('an amount keeps its sign in front, whatever the unit’s script', () => {
  assert.deepEqual(
    [
      {...FLEXION, value: -5},
      {...QUADS, value: '4+'},
      {...GIRTH, value: 41},
      {unit: 'מעלות', value: -5},
    ].map(amountWords),
    ['-5°', '4+/5', '41 cm', '\u2066-5 מעלות\u2069'],
  );
});

test('left and right are separate series on one chart, with the target drawn', () => {
  const left = {...FLEXION, side: 'left'};
  const notes = notesOf(
    [
      {...left, value: 70},
      {...FLEXION, side: 'right', value: 135},
    ],
    [{...left, name: 'knee  FLEXION', value: 100}],
  );
  const mistake = {...readings(left, [190])[0], enteredInErrorAt: 'then'};
  const outcomes = outcomesOf([...notes, mistake], [aGoal(left, 150)]);
  assert.deepEqual(
    outcomes.map(({side, first, latest, target, trend}) => [
      side,
      first.value,
      latest.value,
      target,
      trend,
    ]),
    [
      ['left', 70, 100, 150, 'better'],
      ['right', 135, 135, null, null],
    ],
  );
  const [sides, ...others] = byMeasure(outcomes);
  const {paths, labels} = measureChart({
    outcomes: sides,
    width: 350,
    fontSize: 12,
    formatDate: String,
  });
  assert.deepEqual(others, []);
  assert.deepEqual(
    paths.map(({role}) => role),
    ['grid', 'target', 'leftLine', 'leftPoint', 'line', 'point'],
  );
  assert.ok(labels.some(({text}) => text === '150'));
});

test('a chart has round ticks around its values', () => {
  const ticks = (values) =>
    measureChart({
      outcomes: outcomesOf(readings(GIRTH, values), []),
      width: 350,
      fontSize: 12,
      formatDate: String,
    })
      .labels.slice(0, -Math.min(2, values.length))
      .map(({text}) => text);
  assert.deepEqual(ticks([72, 95, 118]), ['60', '80', '100', '120']);
  assert.deepEqual(ticks([0.1, 0.3]), ['0.1', '0.2', '0.3']);
  assert.deepEqual(ticks([-5, 0]), ['-6', '-4', '-2', '0']);
  assert.deepEqual(ticks([0]), ['0', '0.5']);
});

test('the target is the nearest open goal’s, and says which way is better', () => {
  const goals = [
    aGoal(GIRTH, 36),
    aGoal(GIRTH, 40, {date: day(9)}),
    aGoal(GIRTH, 1, {state: 'dropped'}),
  ];
  const [{target, trend, isOnTarget}] = outcomesOf(
    readings(GIRTH, [44, 39]),
    goals,
  );
  assert.deepEqual([target, trend, isOnTarget], [40, 'better', true]);
});

test('worse twice in a row goes by the measure’s direction, and steps back', () => {
  const reason = (measure, values, {today = day(3), ...state} = {}) =>
    Boolean(
      worseningMeasure({
        patient: {},
        followUp: withMeasures(state, readings(measure, values)),
        therapistToday: today,
      }),
    );
  assert.ok(reason(QUADS, ['4+', 4, '4-']));
  assert.ok(reason({name: 'Timed up and go', unit: 's'}, [10, 12, 15]));
  assert.ok(reason({...GIRTH, better: 'lower'}, [40, 41, 42]));
  assert.ok(!reason(GIRTH, [42, 41, 40]));
  assert.ok(!reason(FLEXION, [110, 100, 100]));
  assert.ok(!reason(FLEXION, [110, 100]));
  assert.ok(!reason(FLEXION, [110, 100, 90], {lastContact: {date: day(3)}}));
  assert.ok(!reason(FLEXION, [110, 100, 90], {today: day(16)}));
});

test('a goal is past its date from the day after, while it is open', () => {
  const days = (goal, today) =>
    overdueGoal({
      patient: {},
      followUp: withGoals({}, [{text: 'Walk', date: day(5), ...goal}]),
      therapistToday: today,
    })?.days;
  assert.deepEqual(
    [
      days({state: 'open'}, day(5)),
      days({state: 'open'}, day(7)),
      days({state: 'met'}, day(7)),
    ],
    [undefined, 2, undefined],
  );
});

test('of very many older notes, the first reading is kept', () => {
  const kept = earlierToKeep(
    readings(
      FLEXION,
      Array.from({length: 150}, (_, index) => index),
    ),
  );
  assert.deepEqual([kept.length, kept.at(-1).id], [101, 'note-0']);
});

test("a therapist's own measure takes its range from its unit", () => {
  const isTaken = (typed, unit) =>
    !readValue(typed, {name: 'Own', unit}).problem;
  const cases = [
    ['°', 117, 1170],
    ['Degrees', -10, 1170],
    ['cm', 41.5, 4150],
    ['/66', 66, 67],
    ['out of 10', 0, -1],
    ['%', 110, 950],
    ['steps', 11_700, 117_000],
  ];
  for (const [unit, right, slip] of cases) {
    assert.deepEqual(
      [isTaken(right, unit), isTaken(slip, unit)],
      [true, false],
    );
  }
});
