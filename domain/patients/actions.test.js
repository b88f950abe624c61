import assert from 'node:assert/strict';
import {test} from 'node:test';
import {NO_CARE, withDischarge} from '../care/index.js';
import {TODAY, careWith, day} from '../care/testing/examples.js';
import {allowedActions, likeliestAction} from './actions.js';
import {caseOf} from './caseload.js';
import {nextMilestone} from './plan-milestone.js';

const LINKED = {linkedAt: day(-9), linkedAppUserId: 'account'};
const DISCHARGED = {linkedAt: day(-9), care: withDischarge(NO_CARE, day(-1))};
const aCase = (fields) =>
  caseOf({name: 'Ada', care: NO_CARE, ...fields}, TODAY);

test('the likeliest action follows the record, and is always allowed', () => {
  for (const [fields, canInvite, expected] of [
    [{}, true, 'invite'],
    [{}, false, 'newPlan'],
    [LINKED, true, 'newPlan'],
    [{...LINKED, care: careWith({startsOn: 0})}, true, 'followUp'],
    [DISCHARGED, true, 'readmit'],
    [{...DISCHARGED, deceased: true}, true, 'exportRecord'],
  ]) {
    assert.equal(likeliestAction(aCase(fields), {canInvite}), expected);
    assert.ok(allowedActions(aCase(fields)).includes(expected));
  }
});

test('after a death nothing contacts or readmits the patient', () => {
  assert.deepEqual(allowedActions(aCase({...DISCHARGED, deceased: true})), [
    'edit',
    'exportRecord',
    'exportWithPhotos',
    'review',
    'deceased',
  ]);
});

test('only a record with no link and no sessions can be deleted', () => {
  const canRemove = (fields) =>
    allowedActions(aCase(fields)).includes('remove');
  const care = careWith({startsOn: -1, doneOn: [-1]});
  assert.deepEqual([{}, LINKED, {onPaper: true, care}].map(canRemove), [
    true,
    false,
    false,
  ]);
});

test('a plan’s next turn is its start, then its end, which is still named afterwards', () => {
  const turnOf = (startsOn) => {
    const turn = nextMilestone(careWith({startsOn, weeks: 1}), TODAY);
    return turn && [turn.kind, turn.date];
  };
  assert.deepEqual([2, 0, -6, -7].map(turnOf), [
    ['start', day(2)],
    ['end', day(6)],
    ['end', TODAY],
    ['ended', day(-1)],
  ]);
});
