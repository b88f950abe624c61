import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CATALOGUE} from '../exercises/catalogue/index.js';
import {publishablePlan} from './schemas.js';
import {sideClashes, sideNamedIn, withSides} from './sides.js';
import {templateOf} from './templates.js';
import {aPlan, anElectro, anExercise} from './testing/items.js';

const LEFT_THIGH = [{view: 'front', x: 0.6, y: 0.55}];
const plan = (items, changes) => aPlan({phases: [], items, ...changes});
const sidesOf = (items) => items.map(({side}) => side);

const template = templateOf(
  plan([
    anElectro({side: 'left', electrodes: LEFT_THIGH}),
    ...['left', 'right', 'both', null].map((side) => anExercise({side})),
  ]),
);

test('a template keeps neither the intensity cap nor a side, and cannot be published as it is', () => {
  assert.equal(template.items[0].maxMa, null);
  assert.deepEqual(sidesOf(template.items), [
    'treated',
    'treated',
    'other',
    'both',
    null,
  ]);
  const {error} = publishablePlan.safeParse(plan(template.items.slice(1, 2)));
  assert.deepEqual(error.issues[0].path, ['items', 0, 'side']);
});

test('the side is asked once, and the electrodes go with it', () => {
  const [left, right, both] = ['left', 'right', 'both'].map((side) =>
    withSides(template.items, side),
  );
  assert.deepEqual(sidesOf(left), ['left', 'left', 'right', 'both', null]);
  assert.deepEqual(sidesOf(right), ['right', 'right', 'left', 'both', null]);
  assert.deepEqual(sidesOf(both), ['both', 'both', 'both', 'both', null]);
  assert.deepEqual(left[0].electrodes, LEFT_THIGH);
  assert.deepEqual(right[0].electrodes, [{view: 'front', x: 0.4, y: 0.55}]);
  assert.deepEqual(templateOf(template), template);
});

test('a side is read from words, and only where they name one', () => {
  const sides = {
    'Left thigh': 'left',
    'Total hip replacement, right': 'right',
    'R TKR': 'right',
    'ACL repair (L)': 'left',
    'Lt. shoulder': 'left',
    'L4/5 disc': null,
    'Left MCA stroke, right hemiparesis': 'right',
    'Left MCA stroke': null,
    'R CVA': null,
    'Right-sided ischaemic stroke': null,
    'Left hemiparesis after stroke': 'left',
    'Left ischial bursitis': 'left',
    'Left hip, right knee': null,
    'Bend to a right angle, sitting upright': null,
    'Stop right away if no strength is left': null,
  };
  for (const [text, side] of Object.entries(sides)) {
    assert.equal(sideNamedIn(text), side, text);
  }
});

test("the library's own words never clash with a side", () => {
  for (const {name, instructions} of CATALOGUE) {
    assert.deepEqual([name, instructions].map(sideNamedIn), [null, null], name);
  }
});

test('words, electrodes and a diagnosis that name the other side are flagged', () => {
  const flagged = (...given) => sideClashes(...given).map(({field}) => field);
  const thigh = anElectro({placement: 'Left thigh', electrodes: LEFT_THIGH});
  assert.deepEqual(flagged(plan([{...thigh, side: 'left'}]), 'Left TKR'), []);
  assert.deepEqual(flagged(plan([{...thigh, side: 'right'}]), 'Right TKR'), [
    'placement',
    'electrodes',
  ]);
  assert.deepEqual(flagged(plan([thigh]), 'Right TKR'), [
    'placement',
    'electrodes',
  ]);
  assert.deepEqual(
    flagged(
      plan([anExercise({side: 'left'})], {title: 'Right knee'}),
      'R knee',
    ),
    ['diagnosis', 'title'],
  );
});
