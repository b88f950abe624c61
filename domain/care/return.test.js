import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {PHASE_STEPS} from '../plans/copies.js';
import {aPhasedPlan} from '../plans/testing/items.js';
import {applyChange} from './changes.js';
import {NO_CARE, phaseOn, returnToLaterPhase} from './index.js';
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

test('once the pause is made up, the patient comes back to the phase that they left', () => {
  const between = (min, max) => fc.integer({min, max});
  fc.assert(
    fc.property(
      between(-40, 0),
      between(-20, 5),
      between(0, 40),
      between(1, 21),
      (startsOn, from, days, lastWeeks) => {
        const plan = aPhasedPlan({id: 'A', startDate: day(startsOn)});
        plan.phases[2].weeks = lastWeeks;
        plan.weeks = 5 + lastWeeks;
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
