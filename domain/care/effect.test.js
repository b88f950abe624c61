import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dayNumber} from '../calendar.js';
import {isExposed} from '../patients/contraindications.js';
import {itemsToStop} from '../plans/changeover.js';
import {withLineages} from '../plans/lineage.js';
import {aPlan, anElectro, anExercise} from '../plans/testing/items.js';
import {applyChange} from './changes.js';
import {effectOf} from './effect.js';
import {NO_CARE, isScheduled, planIdOn} from './index.js';
import {TODAY, day, withDone} from './testing/examples.js';

const planOf = (id, startsOn, items = [anExercise(), anElectro()]) =>
  aPlan({
    id,
    title: id,
    startDate: day(startsOn),
    items: items.map((item, index) => ({...item, id: `${id}${index}`})),
  });

const patientOn = (plans) =>
  plans.reduce(
    (patient, plan) => ({
      ...patient,
      care: applyChange(patient, {kind: 'publish', plan}, TODAY),
    }),
    {care: NO_CARE, linkedAppUserId: 'account'},
  );

const daysOf = ({days}) =>
  days.map(({date, asked}) => [
    date,
    ...asked.map(({item, done}) => `${item.id} ${done}`),
  ]);

test('publishing tells that today stays, and names the plan that it cancels', () => {
  const plans = [planOf('A', -3), planOf('B', 9)];
  const patient = patientOn(plans);
  patient.care = withDone(patient.care, {planId: 'A', position: 1}, TODAY);
  const effect = effectOf(
    patient,
    {kind: 'publish', plan: planOf('C', 0)},
    TODAY,
    plans,
  );
  assert.deepEqual(daysOf(effect), [
    [TODAY, 'A0 0', 'A1 1'],
    [day(1), 'C0 0', 'C1 0'],
  ]);
  assert.deepEqual(
    [effect.keepsToday, effect.ended, effect.cancelled.map(({id}) => id)],
    [true, [], ['B']],
  );
});

test('a pause that lies ahead tells the day that therapy returns', () => {
  const plans = [planOf('A', -3, [anExercise()])];
  const effect = effectOf(
    patientOn(plans),
    {kind: 'pause', from: day(3), until: day(6)},
    TODAY,
    plans,
  );
  assert.deepEqual(
    effect.days.map(({date}) => date),
    [TODAY, day(1), day(7)],
  );
});

test('what a later plan drops or lowers is offered to stop, while the old one still runs', () => {
  const plans = [
    planOf('A', -3, [anExercise(), anElectro(), anExercise({name: 'Walk'})]),
  ];
  const {care} = patientOn(plans);
  const offeredFrom = (startsOn) =>
    itemsToStop(
      care,
      plans,
      planOf('B', startsOn, [
        anExercise({reps: 1}),
        anExercise({name: 'Walk', reps: 50}),
      ]),
      TODAY,
    ).map(({item, kind}) => `${item.id} ${kind}`);
  assert.deepEqual(offeredFrom(5), ['A0 lowered', 'A1 dropped']);
  assert.deepEqual(offeredFrom(0), []);
});

const TWO_PHASES = [
  {title: 'Protect', weeks: 1},
  {title: 'Move', weeks: 3},
];

test('a hold reaches a later phase in which the exercise was written anew', () => {
  const items = withLineages([
    anExercise({side: 'left', phases: [0]}),
    anExercise({side: 'both', phases: [0]}),
    anExercise({phases: [1]}),
    anExercise({side: 'right', phases: [1]}),
  ]);
  const plans = [{...planOf('A', -6, items), phases: TWO_PHASES}];
  const hold = {kind: 'hold', planItemId: 'A0'};
  assert.deepEqual(daysOf(effectOf(patientOn(plans), hold, TODAY, plans)), [
    [TODAY, 'A1 0'],
    [day(1), 'A3 0'],
  ]);
});

test('an exercise with a dose for each phase is not taken for dropped', () => {
  const items = [
    anExercise({reps: 5, phases: [0]}),
    anExercise({reps: 10, phases: [1]}),
  ];
  const plans = [{...planOf('A', -6, items), phases: TWO_PHASES}];
  const {care} = patientOn(plans);
  const offeredAt = (reps) =>
    itemsToStop(care, plans, planOf('B', 5, [anExercise({reps})]), TODAY).map(
      ({item, kind}) => `${item.id} ${kind}`,
    );
  assert.deepEqual([10, 8].map(offeredAt), [[], ['A1 lowered']]);
});

test('a waiting plan that is put off does not start on its old date', () => {
  const plans = [planOf('A', -3), planOf('B', 5)];
  const plan = {...planOf('C', 12), continues: 'B'};
  const {care, cancelled} = effectOf(
    patientOn(plans),
    {kind: 'publish', plan},
    TODAY,
    plans,
  );
  assert.deepEqual(
    [4, 5, 11, 12].map((offset) => planIdOn(care, day(offset))),
    ['A', 'A', 'A', 'C'],
  );
  assert.deepEqual(
    cancelled.map(({id}) => id),
    ['B'],
  );
});

test('putting a plan off brings back no electrotherapy that was held or not reviewed', () => {
  const plans = [planOf('A', -3, [anElectro({days: [6]})])];
  const next = planOf('B', 2, [anExercise()]);
  const putOff = {...planOf('C', 12, [anExercise()]), continues: 'B'};
  const after = (patient, ...changes) =>
    [...changes, {kind: 'publish', plan: putOff}].reduce(
      (sofar, change) => ({
        ...sofar,
        care: applyChange(sofar, change, TODAY, plans),
        reviewedContraindications: sofar.contraindications,
      }),
      {...patientOn(plans), ...patient},
    );
  const warned = after(
    {contraindications: 'Thrombosis'},
    {kind: 'publish', plan: next},
  );
  assert.equal(isExposed(warned, TODAY), true);
  const {care} = after(
    {},
    {kind: 'hold'},
    {kind: 'publish', plan: next, release: ['electrotherapy']},
  );
  assert.equal(isScheduled(care, {planId: 'A', position: 0}, day(6)), false);
});

test('a plan does not run on past a hold that was to end with it', () => {
  const patient = patientOn([planOf('A', -3), planOf('B', 5)]);
  const holds = [[TODAY, day(4)].map(dayNumber)];
  const care = applyChange(
    {...patient, care: {...patient.care, holds}},
    {kind: 'publish', plan: {...planOf('C', 12), continues: 'B'}},
    TODAY,
  );
  assert.equal(planIdOn(care, day(5)), null);
});
