import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {END_REASONS, callDeadline, callEnding} from './calls.js';

const at = (second) =>
  new Date(Date.parse('2027-01-10T09:00:00Z') + second * 1000).toISOString();

const ringing = {startedAt: at(0)};
const talking = (therapist, patient) => ({
  ...ringing,
  answeredAt: at(5),
  connectedAt: at(7),
  therapistHeardAt: at(therapist),
  patientHeardAt: at(patient),
});

test('a call rings for 45 s, then lives 45 s past its quieter party', () => {
  assert.equal(callDeadline(ringing), at(45));
  assert.equal(callDeadline(talking(100, 60)), at(105));
  assert.equal(callDeadline(talking(60, 100)), at(105));
});

test('a call that was not answered has no duration', () => {
  const outcomes = ['declined', 'busy', 'hung-up', 'dropped'].map((reason) =>
    callEnding(ringing, reason, at(20)),
  );
  assert.deepEqual(
    outcomes,
    ['declined', 'busy', 'unanswered', 'unanswered'].map((outcome) => ({
      outcome,
      seconds: 0,
    })),
  );
});

test('an answered call whose media never connected has failed', () => {
  const call = {...talking(5, 5), connectedAt: null};
  assert.deepEqual(callEnding(call, 'hung-up', at(30)), {
    outcome: 'failed',
    seconds: 0,
  });
});

test('a call lasts from its connection to the hang-up', () => {
  assert.deepEqual(callEnding(talking(97, 97), 'hung-up', at(103)), {
    outcome: 'completed',
    seconds: 96,
  });
});

test('a hang-up long after one party fell silent counts as a drop', () => {
  assert.deepEqual(callEnding(talking(900, 67), 'hung-up', at(903)), {
    outcome: 'dropped',
    seconds: 60,
  });
});

test('a duration is never negative, and never reaches past the deadline', () => {
  const second = fc.integer({min: 5, max: 5000});
  const reasons = fc.constantFrom(...END_REASONS);
  fc.assert(
    fc.property(second, second, second, reasons, (one, other, now, reason) => {
      const {seconds} = callEnding(talking(one, other), reason, at(now));
      return (
        seconds >= 0 && at(7 + seconds) <= callDeadline(talking(one, other))
      );
    }),
    {seed: 7},
  );
});
