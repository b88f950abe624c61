import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {addDays, datesFrom} from '../calendar.js';
import {applyChange} from './changes.js';
import * as rules from './index.js';
import {courseOfTherapy, playCourse} from './testing/care-steps.js';

function digestSubject() {
  const patient = {care: rules.NO_CARE, linkedAppUserId: 'account'};
  const plans = [];
  // Through JSON, as the digest is stored and sent.
  const keep = (care) => {
    patient.care = JSON.parse(JSON.stringify(care));
  };
  return {
    patient,
    draft: ({title, items, ...draft}) => ({
      ...draft,
      id: title,
      title,
      items: items.map((item, index) => ({...item, id: `${title}.${index}`})),
    }),
    change(change, today) {
      keep(applyChange(patient, change, today, plans));
      if (change.plan) plans.push(change.plan);
      if (change.kind === 'discharge') patient.linkedAppUserId = null;
    },
    record: (...facts) => keep(rules.withSession(patient.care, ...facts)),
    run: ({item, date}, today) =>
      keep(rules.withDeviceRun(patient.care, item, date, today)),
    canHold: () => true,
    readmit: (today) => keep(rules.withReadmission(patient.care, today)),
    link(today) {
      keep(rules.withLink(patient.care, today));
      patient.linkedAppUserId = 'account';
    },
    unlink(today) {
      keep(rules.withoutLink(patient.care, today));
      patient.linkedAppUserId = null;
    },
    setOnPaper: (onPaper, today) =>
      keep(
        (onPaper ? rules.withPaper : rules.withoutPaper)(patient.care, today, {
          isLinked: patient.linkedAppUserId,
        }),
      ),
    travel: (_zone, today) => keep(rules.asOf(patient.care, today)),
    wait() {},
  };
}

/** `checkerFor()` makes the check of one course. */
function holdsThroughout(numRuns, checkerFor) {
  const property = fc.asyncProperty(courseOfTherapy, (steps) => {
    const subject = digestSubject();
    const check = checkerFor();
    return playCourse(steps, subject, (...state) =>
      check(subject.patient, ...state),
    );
  });
  return fc.assert(property, {
    seed: 7,
    numRuns: Number(process.env.PROPERTY_RUNS ?? numRuns),
  });
}

test('status, adherence and the missed flag equal a day-by-day count', () =>
  holdsThroughout(120, () => (patient, plain, today) => {
    for (const date of [today, addDays(today, 1), addDays(today, 9)]) {
      assert.deepEqual(rules.careSummary(patient, date), plain.summary(date));
    }
    for (const plan of plain.plans) {
      assert.equal(
        rules.planStatus(patient.care, plan.id, today),
        plain.planStatus(plan, today),
      );
    }
  }));

test('so do the items of each day, and adherence over a long range', () =>
  holdsThroughout(30, () => ({care}, plain, today) => {
    const [from, to] = [addDays(today, -20), addDays(today, 10)];
    for (const date of datesFrom(from, to)) {
      assert.deepEqual(
        plain.items.filter((item) => rules.isScheduled(care, item, date)),
        plain.itemsOn(date),
      );
    }
    assert.deepEqual(
      rules.adherenceBetween(care, from, to),
      plain.adherence(from, to),
    );
  }));

test('no completed session stops counting', () =>
  holdsThroughout(150, () => {
    let counted = [];
    return ({care}, plain) => {
      const before = counted;
      counted = plain.completed.filter(
        (session) => !rules.isExtra(care, session.item, session),
      );
      for (const {item, date, bout} of before) {
        const session = plain.sessionOf(item, date, bout);
        assert.equal(counted.includes(session), session.done);
      }
      for (const {date} of plain.completed) {
        assert.equal(
          rules.sessionsOn(care, date).completed,
          counted.filter((session) => session.date === date).length,
        );
      }
    };
  }));

test('no day asks for more electrotherapy than one plan gives it', () =>
  holdsThroughout(150, () => ({care}, plain, today) => {
    const electro = plain.items.filter(({type}) => type === 'electro');
    const given = [...plain.completed, ...plain.runs];
    for (const date of datesFrom(addDays(today, -2), addDays(today, 2))) {
      const others = (asked) =>
        given.filter(
          (each) =>
            each.date === date &&
            each.item.type === 'electro' &&
            each.item.planId !== asked.planId,
        );
      const asked = electro.filter((item) =>
        rules.isScheduled(care, item, date),
      );
      assert.ok(new Set(asked.map(({planId}) => planId)).size <= 1);
      assert.deepEqual(asked.flatMap(others), []);
    }
  }));
