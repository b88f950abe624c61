import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  NO_CARE,
  careSummary,
  withDischarge,
  withPause,
  withPublishedPlan,
} from '../care/index.js';
import {TODAY, careWith, dailyItem, day} from '../care/testing/examples.js';
import {aPhasedPlan} from '../plans/testing/items.js';
import {attentionReasons, byAttention} from './attention.js';

function reasonsOf({alerts = [], nextFollowUp, ...fields}) {
  const patient = {
    linkedAppUserId: 'account',
    contraindications: '',
    reviewedContraindications: '',
    care: careWith({startsOn: 0}),
    ...fields,
  };
  const summary = careSummary(patient, TODAY);
  return attentionReasons({
    patient,
    summary,
    today: TODAY,
    therapistToday: TODAY,
    alerts,
    nextFollowUp,
  });
}
const kindsOf = (facts) => reasonsOf(facts).map(({kind}) => kind);

const overCurrent = (peakMa) => ({kind: 'over-current', peakMa, maxMa: 40});

test('patients are ranked by their weightiest reason', () => {
  const ranked = [
    {alerts: [overCurrent(90)]},
    {alerts: [overCurrent(45)]},
    {alerts: [{kind: 'pain', painAfter: 8}]},
    {
      care: careWith({startsOn: 0, items: [dailyItem('electro')]}),
      contraindications: 'Epilepsy',
    },
    {care: careWith({startsOn: -5})},
    {care: careWith({startsOn: -2})},
    {nextFollowUp: day(-1)},
    {care: careWith({startsOn: -6, doneOn: [-1]})},
    {care: careWith({startsOn: -4, weeks: 1, doneOn: [-4, -3, -2, -1]})},
  ].map(reasonsOf);
  assert.deepEqual(
    ranked.map(([{kind}]) => kind),
    [
      'over-current',
      'over-current',
      'pain',
      'review',
      'missed',
      'missed',
      'follow-up',
      'low-adherence',
      'plan-ending',
    ],
  );
  assert.deepEqual([...ranked].reverse().sort(byAttention), ranked);
});

test("today's sessions, still to be done, do not make adherence low", () => {
  assert.deepEqual(kindsOf({care: careWith({startsOn: 0})}), []);
  assert.deepEqual(kindsOf({care: careWith({startsOn: -2, doneOn: [-1]})}), []);
});

test('a follow-up is not overdue on its own day', () => {
  assert.deepEqual(kindsOf({nextFollowUp: TODAY}), []);
});

test('a plan is listed from 3 days before its end until a week after', () => {
  const isListed = (daysLeft) => {
    const startsOn = daysLeft - 6;
    return kindsOf({care: careWith({startsOn, weeks: 1})}).includes(
      'plan-ending',
    );
  };
  assert.deepEqual([4, 3, 0, -7, -8].map(isListed), [
    false,
    true,
    true,
    true,
    false,
  ]);
});

test('a paused, discharged or unlinked patient is listed for alerts, not for silence', () => {
  const care = careWith({startsOn: -6, weeks: 1});
  for (const fields of [
    {care: withPause(care, {from: TODAY})},
    {care: withDischarge(care, TODAY)},
    {care, linkedAppUserId: null},
  ]) {
    assert.deepEqual(kindsOf({...fields, alerts: [overCurrent(50)]}), [
      'over-current',
    ]);
  }
});

const pausedCare = (startsOn, until) =>
  withPause(
    withPublishedPlan(
      NO_CARE,
      aPhasedPlan({id: 'A', startDate: day(startsOn)}),
      TODAY,
    ),
    {from: day(startsOn), until: day(until)},
  );

test('a phase that begins during a pause is announced before the return', () => {
  assert.deepEqual(kindsOf({care: pausedCare(-12, 3)}), []);
  const [{kind, left, phase, days}] = reasonsOf({care: pausedCare(-36, 1)});
  assert.deepEqual([kind, left.number, phase.number, days], ['phase', 1, 3, 2]);
});

test('a plan that ran out during a pause is named on the return', () => {
  assert.deepEqual(kindsOf({care: pausedCare(-70, -7)}), ['plan-ending']);
  assert.deepEqual(kindsOf({care: pausedCare(-70, -8)}), []);
});
