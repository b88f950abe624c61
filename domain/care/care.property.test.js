import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {addDays, datesFrom} from '../calendar.js';
import * as rules from './index.js';
import {courseOfTherapy, playCourse} from './testing/care-steps.js';

function digestSubject() {
  const subject = {care: rules.NO_CARE};
  // Through JSON, as the digest is stored and sent.
  const apply =
    (change) =>
    (...facts) => {
      subject.care = JSON.parse(JSON.stringify(change(subject.care, ...facts)));
    };
  return Object.assign(subject, {
    publish(draft, today) {
      const id = draft.title;
      const items = draft.items.map((item, index) => ({
        ...item,
        id: `${id}.${index}`,
      }));
      apply(rules.withPublishedPlan)({...draft, id, items}, today);
      return {...draft, id, items};
    },
    record({item, date, done, wasDone, lastCompletedOn}) {
      if (done === wasDone) return;
      const change = done
        ? rules.withCompletedSession
        : rules.withUndoneSession;
      apply(change)(item, date, lastCompletedOn);
    },
    pause: apply(rules.withPause),
    resume: apply(rules.withResume),
    canHold: () => true,
    hold: apply(rules.withHold),
    lift: apply(rules.withHoldLifted),
    discharge: apply(rules.withDischarge),
    readmit: apply(rules.withReadmission),
    travel: (_zone, today) => apply(rules.withTodayMoved)(today),
    wait() {},
  });
}

function holdsThroughout(numRuns, compare) {
  const property = fc.asyncProperty(courseOfTherapy, (steps) => {
    const subject = digestSubject();
    return playCourse(steps, subject, (plain, today) =>
      compare(subject.care, plain, today),
    );
  });
  return fc.assert(property, {
    seed: 7,
    numRuns: Number(process.env.PROPERTY_RUNS ?? numRuns),
  });
}

test('status, adherence and the missed flag equal a day-by-day count', () =>
  holdsThroughout(150, (care, plain, today) => {
    for (const date of [today, addDays(today, 1), addDays(today, 9)]) {
      assert.deepEqual(
        rules.careSummary({care, linkedAppUserId: 'account'}, date),
        plain.summary(date),
      );
    }
    for (const plan of plain.plans) {
      assert.equal(
        rules.planStatus(care, plan.id, today),
        plain.planStatus(plan, today),
      );
    }
  }));

test('so do the items of each day, and adherence over a long range', () =>
  holdsThroughout(30, (care, plain, today) => {
    const [from, to] = [addDays(today, -20), addDays(today, 10)];
    const items = plain.plans.flatMap((plan) => plan.items);
    for (const date of datesFrom(from, to)) {
      assert.deepEqual(
        items.filter((item) => rules.isScheduled(care, item, date)),
        plain.itemsOn(date),
      );
    }
    assert.deepEqual(
      rules.adherenceBetween(care, from, to),
      plain.adherence(from, to),
    );
  }));
