import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import sum from 'lodash/sum.js';
import {PHASE_STEPS} from '../plans/copies.js';
import {aPhasedPlan} from '../plans/testing/items.js';
import {applyChange} from './changes.js';
import {
  NO_CARE,
  phaseOn,
  returnFromPause,
  returnToLaterPhase,
  whyNotMadeUp,
} from './index.js';
import {TODAY, day} from './testing/examples.js';

const after = (care, ...changes) =>
  changes.reduce(
    (sofar, change) =>
      applyChange({care: sofar, linkedAppUserId: 'account'}, change, TODAY),
    care,
  );

const pause = (from, until) => ({
  kind: 'pause',
  from: day(from),
  until: until === null ? null : day(until),
});

test('a return names the phase that was left, across pauses that touch, and all that rose since', () => {
  const plan = aPhasedPlan({id: 'A', startDate: day(-10)});
  const care = after(NO_CARE, {kind: 'publish', plan});
  const {date, left, phase} = returnToLaterPhase(
    after(care, pause(0, 9), pause(10, 25)),
    TODAY,
  );
  assert.deepEqual(
    [date, left.title, phase.title, phase.rises],
    [day(26), 'Protect', 'Load', ['Squat']],
  );
  for (const harmless of [pause(0, 2), pause(0, null), pause(5, 12)]) {
    assert.equal(returnToLaterPhase(after(care, harmless), TODAY), null);
  }
});

function planOf(startsOn, lengths) {
  const plan = aPhasedPlan({id: 'A', startDate: day(startsOn)});
  const phases = plan.phases.map((each, index) => ({
    ...each,
    weeks: lengths[index],
  }));
  return {...plan, phases, weeks: sum(lengths)};
}

test('a new pause is made up for, and not the one that has just ended', () => {
  const plan = planOf(-20, [2, 3, 4]);
  const care = after(
    NO_CARE,
    {kind: 'publish', plan},
    pause(-8, -4),
    pause(1, 25),
  );
  assert.equal(returnFromPause(care, day(1), TODAY).date, day(26));
  assert.equal(returnFromPause(care, day(-8), TODAY).date, day(-3));
  const draft = PHASE_STEPS.return(plan, TODAY, care);
  const kept = after(care, {kind: 'publish', plan: {...draft, id: 'B'}});
  assert.deepEqual(
    [TODAY, day(26)].map((date) => phaseOn(kept, date).number),
    [2, 2],
  );
});

test('a pause is not made up where 26 weeks leave no room', () => {
  const plan = planOf(-154, [12, 12, 2]);
  const pausedUntil = (last) =>
    after(NO_CARE, {kind: 'publish', plan}, pause(0, last));
  const {phases} = PHASE_STEPS.return(plan, TODAY, pausedUntil(19));
  assert.deepEqual(
    phases.map(({weeks}) => weeks),
    [12, 13, 1],
  );
  const care = pausedUntil(20);
  assert.equal(PHASE_STEPS.return(plan, TODAY, care), null);
  assert.equal(
    whyNotMadeUp(care, returnToLaterPhase(care, TODAY), TODAY),
    'tooLong',
  );
});

test('once the pause is made up, the patient comes back to the phase that they left', () => {
  const between = (min, max) => fc.integer({min, max});
  fc.assert(
    fc.property(
      between(-40, 0),
      between(-20, 5),
      between(0, 40),
      between(1, 21),
      (startsOn, from, days, lastWeeks) => {
        const plan = planOf(startsOn, [2, 3, lastWeeks]);
        const care = after(
          NO_CARE,
          {kind: 'publish', plan},
          pause(from, from + days),
        );
        const found = returnToLaterPhase(care, TODAY);
        const draft = PHASE_STEPS.return(plan, TODAY, care);
        assert.equal(draft === null, found === null);
        if (!draft) return;
        const kept = after(care, {kind: 'publish', plan: {...draft, id: 'B'}});
        const back = found.date > TODAY ? found.date : TODAY;
        assert.equal(phaseOn(kept, back).index, found.left.index);
        assert.ok(draft.weeks <= 26);
        assert.equal(returnToLaterPhase(kept, TODAY), null);
      },
    ),
    {seed: 3, numRuns: 400},
  );
});
