import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {addDays} from '../calendar.js';
import {lastDayOf} from './changeover.js';
import {PHASE_STEPS, renewalOf, revisionOf} from './copies.js';
import {phaseSpanOn, phaseSpans} from './phases.js';
import {publishablePlan} from './schemas.js';
import {aPhasedPlan, anExercise} from './testing/items.js';

const id = '0b0e7f3c-3a52-4d0e-9a55-0d6f6f0a1c11';
const plan = aPhasedPlan({id, fee: 5000});

test('a renewal starts the day after the plan stops, or today, and has no fee', () => {
  const startOn = (today) => renewalOf(plan, '2027-02-20', today).startDate;
  assert.equal(startOn('2027-02-18'), '2027-02-21');
  assert.equal(startOn('2027-02-21'), '2027-02-21');
  assert.equal(startOn('2027-03-05'), '2027-03-05');
  const {fee, continues, copyOf} = renewalOf(plan, '2027-02-20', '2027-03-05');
  assert.deepEqual([fee, continues, copyOf], [null, null, id]);
});

test('a revision keeps the phases, the dates and the lineages', () => {
  const items = [anExercise({id: 'old', lineage: id})];
  const draft = revisionOf({...plan, items});
  assert.deepEqual(phaseSpans(draft), phaseSpans(plan));
  assert.deepEqual(draft.items, [anExercise({lineage: id})]);
  assert.deepEqual([draft.continues, draft.fee], [id, null]);
});

test('on any day, a phase step moves only the current phase', () => {
  const lengths = fc.array(fc.integer({min: 1, max: 6}), {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(lengths, fc.nat(), (weeksOfEach, luck) => {
      const weeks = weeksOfEach.reduce((sum, each) => sum + each);
      const phases = weeksOfEach.map((each) => ({title: 'A', weeks: each}));
      const running = {...plan, weeks, phases, items: [anExercise()]};
      const today = addDays(plan.startDate, luck % (weeks * 7));
      const now = phaseSpanOn(running, today);
      const laterOf = (draft) => draft.phases.slice(now.index + 1);

      const longer = PHASE_STEPS.stay(running, today);
      assert.equal(phaseSpanOn(longer, today).until, addDays(now.until, 7));
      assert.equal(lastDayOf(longer), addDays(lastDayOf(running), 7));

      const moved = PHASE_STEPS.next(running, today);
      assert.equal(moved === null, now.index === phases.length - 1);
      if (moved) {
        const {index, from} = phaseSpanOn(moved, today);
        assert.deepEqual([index, from], [now.index + 1, today]);
      }
      for (const draft of [longer, moved].filter(Boolean)) {
        assert.deepEqual(laterOf(draft), laterOf(running));
        assert.ok(publishablePlan.safeParse(draft).success);
      }
    }),
    {seed: 1},
  );
});

test('a plan of 26 weeks cannot stay longer, and one not begun has no step', () => {
  const longest = {...plan, weeks: 26, phases: [{title: 'A', weeks: 26}]};
  assert.equal(PHASE_STEPS.stay(longest, plan.startDate), null);
  for (const step of Object.values(PHASE_STEPS)) {
    assert.equal(step(plan, addDays(plan.startDate, -1)), null);
  }
});
