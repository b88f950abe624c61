import assert from 'node:assert/strict';
import {test} from 'node:test';
import {careSummary} from '../care/index.js';
import {TODAY, careWith, day} from '../care/testing/examples.js';
import {attentionReasons, hasSteppedBack} from './attention.js';
import {outreachOf} from './outreach.js';

function contacted(doneOn, startsOn = -9) {
  const patient = {
    care: careWith({startsOn, doneOn}),
    linkedAppUserId: 'account',
  };
  return {...patient, outreach: outreachOf(patient, 'reminder', TODAY)};
}

const pressingOn = (patient, offset, alerts = []) =>
  attentionReasons({
    patient,
    summary: careSummary(patient, day(offset)),
    today: day(offset),
    alerts,
  })
    .filter((reason) => !hasSteppedBack(reason))
    .map(({kind}) => kind);

test('missed sessions step back for three days, and an alert never does', () => {
  const patient = contacted([-5]);
  assert.deepEqual(
    [0, 2, 3].map((offset) => pressingOn(patient, offset)),
    [[], [], ['missed']],
  );
  assert.deepEqual(pressingOn(patient, 0, [{kind: 'pain', painAfter: 8}]), [
    'pain',
  ]);
});

test('low adherence steps back until it turns into missed sessions', () => {
  const patient = contacted([-2]);
  assert.deepEqual(
    [0, 1].map((offset) => pressingOn(patient, offset)),
    [[], ['missed']],
  );
});

test('contact with a patient who is on course excuses no later lapse', () => {
  assert.equal(contacted([-2, -1], -2).outreach, null);
});
