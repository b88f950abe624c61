import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {fieldErrors} from '../fields.js';
import {withLineages} from './lineage.js';
import {mergeDrafts} from './merge.js';
import {
  withPhaseAdded,
  withTemplateAdded,
  withoutPhase,
} from './phase-edits.js';
import {itemsOfPhase} from './phases.js';
import {cautionsOf, laterPhaseOf, reviewOf} from './review.js';
import {planDraft, publishablePlan} from './schemas.js';
import {aPhasedPlan, aPlan, anExercise} from './testing/items.js';

function problems(plan) {
  const {error} = publishablePlan.safeParse(plan);
  return error ? Object.keys(fieldErrors(error)).sort() : [];
}

const namesByPhase = ({phases, items}) =>
  phases.map((_, index) => itemsOfPhase(items, index).map(({name}) => name));

const phasedPlans = fc.integer({min: 1, max: 4}).chain((count) => {
  const indexes = [...Array(count).keys()];
  return fc
    .array(fc.option(fc.subarray(indexes, {minLength: 1})))
    .map((placings) => ({
      phases: indexes.map((index) => ({title: `P${index}`, weeks: 1})),
      items: placings.map((phases, at) => anExercise({name: `I${at}`, phases})),
    }));
});

test('publishing names every fault of the phases at once', () => {
  assert.deepEqual(problems(aPhasedPlan()), []);
  assert.deepEqual(problems(aPhasedPlan({weeks: 7})), ['phases']);
  assert.deepEqual(
    problems(
      aPhasedPlan({
        weeks: 3,
        phases: [{weeks: 1.5}, {title: 'B', weeks: 1.5}],
        items: [[], [2], [0.5]].map((phases) => anExercise({phases})),
      }),
    ),
    [
      'items.0.phases',
      'items.1.phases',
      'items.2.phases',
      'phases.0.title',
      'phases.0.weeks',
      'phases.1.weeks',
    ],
  );
});

test('a phase holds 50 items, and a plan 150', () => {
  const of = (...counts) =>
    aPhasedPlan({
      items: counts.flatMap((count, index) =>
        Array(count).fill(anExercise({phases: [index]})),
      ),
    });
  assert.deepEqual(problems(of(50, 50, 50)), []);
  assert.deepEqual(problems(of(51)), ['items']);
  assert.equal(planDraft.safeParse(of(50, 50, 51)).success, false);
});

test('adding and removing phases, or a template, leaves the other phases as they were', () => {
  fc.assert(
    fc.property(phasedPlans, phasedPlans, fc.nat(), (plan, template, luck) => {
      const names = namesByPhase(plan);
      const index = luck % names.length;
      assert.deepEqual(namesByPhase(withPhaseAdded(plan, {})), [
        ...names,
        names.at(-1),
      ]);
      assert.deepEqual(
        namesByPhase(withoutPhase(plan, index)),
        names.filter((_, each) => each !== index),
      );
      assert.deepEqual(namesByPhase(withTemplateAdded(plan, template, index)), [
        ...names,
        ...namesByPhase(template),
      ]);
    }),
    {seed: 1},
  );
});

test('one exercise has one lineage through its phases, and two at once have two', () => {
  const [bridge, early, late] = withLineages(aPhasedPlan().items);
  assert.equal(early.lineage, late.lineage);
  assert.notEqual(early.lineage, bridge.lineage);

  const [twin, renamed] = withLineages([anExercise(), {...bridge, name: 'B'}]);
  assert.equal(renamed.lineage, bridge.lineage);
  assert.notEqual(twin.lineage, bridge.lineage);
});

test("one device's removal of a phase clashes with the other's new item", () => {
  const {phases, items} = aPhasedPlan();
  const base = {phases, items: items.map((item, id) => ({...item, id}))};
  const added = anExercise({id: 'new', phases: [2]});
  const theirs = {phases, items: [...base.items, added]};
  const {clashes} = mergeDrafts({base, mine: withoutPhase(base, 0), theirs});
  assert.deepEqual(clashes, ['phases']);
});

const risesIn = (changes) =>
  changes.filter(({rise}) => rise).map(({item}) => item.name);

test('the review shows the rises between phases', () => {
  const draft = aPhasedPlan();
  const {phase, changes, later} = reviewOf(draft, null, '2027-01-10');
  assert.deepEqual([phase.title, changes], ['Protect', null]);
  assert.deepEqual(
    later.map((each) => [
      each.from,
      risesIn(laterPhaseOf(draft, null, each).changes),
    ]),
    [
      ['2027-01-24', ['Squat']],
      ['2027-02-14', []],
    ],
  );
});

test('the review compares with the phase that the patient is in, or ended in', () => {
  const earlier = {...aPhasedPlan(), id: 'old', runsUntil: '2027-02-20'};
  const squats = [anExercise({name: 'Squat', reps: 8})];
  const risesOn = (today, stopped) =>
    risesIn(
      reviewOf(
        aPlan({startDate: today, phases: [], items: squats}),
        {...earlier, ...stopped},
        today,
      ).changes,
    );
  assert.deepEqual(risesOn('2027-01-23'), ['Squat']);
  assert.deepEqual(risesOn('2027-01-24'), []);
  assert.deepEqual(risesOn('2027-03-01', {runsUntil: '2027-01-15'}), ['Squat']);
});

test('the review of a revision shows an edit to a later phase', () => {
  const earlier = {...aPhasedPlan(), id: 'old', runsUntil: '2027-02-20'};
  const items = earlier.items.with(2, {...earlier.items[2], reps: 9});
  const draft = aPhasedPlan({continues: 'old', items});
  const {changes, later} = reviewOf(draft, earlier, '2027-01-12');
  assert.ok(changes.every(({kind}) => kind === 'kept'));
  assert.deepEqual(laterPhaseOf(draft, earlier, later[0]).edits[0].fields, [
    {field: 'reps', from: 10, to: 9, rise: false, fall: true},
  ]);
});

const cautionsOn = (today, changes, patient = {linkedAppUserId: 'app'}) =>
  cautionsOf(
    aPhasedPlan(changes),
    {care: {plans: [{id: 'older'}, {id: 'old'}]}, ...patient},
    today,
  );

test('the review warns of a change to a replaced plan, and of a patient on paper', () => {
  assert.deepEqual(cautionsOn('2027-01-11', {continues: 'older'}), [
    'outdated',
  ]);
  assert.deepEqual(cautionsOn('2027-01-10', {}, {onPaper: true}), ['paper']);
});

test('the review warns of a backdated or finished plan, but a revision is not backdated', () => {
  assert.deepEqual(cautionsOn('2027-01-10'), []);
  assert.deepEqual(cautionsOn('2027-01-11'), ['backdated']);
  assert.deepEqual(cautionsOn('2027-01-11', {continues: 'old'}), []);
  assert.deepEqual(cautionsOn('2027-02-21', {continues: 'old'}), ['over']);
});
