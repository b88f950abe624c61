import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays} from '../calendar.js';
import {KEPT_ON_THE_PHONE} from '../follow-ups/limits.js';
import {lossesOf} from './losses.js';

const whatIsLost = (...records) => lossesOf(...records).map(({what}) => what);
const notes = (...items) => ({id: 'ada', items});
const note = {id: 'n', date: '2027-03-01', findings: 'Long. '.repeat(200)};

test('a lost note is kept whole, and so is a lost amendment or strike', () => {
  const [lost] = lossesOf('patientFollowUps', notes(note), notes());
  assert.deepEqual([lost.patientId, lost.note], ['ada', note]);
  for (const stamp of ['amendedAt', 'enteredInErrorAt']) {
    const later = notes({...note, [stamp]: '2027-03-02T10:00:00.000Z'});
    assert.deepEqual(whatIsLost('patientFollowUps', later, notes(note)), [
      'note',
    ]);
    assert.deepEqual(whatIsLost('patientFollowUps', notes(note), later), []);
  }
});

test('a note that later ones pushed off the phone is not lost', () => {
  const later = Array.from({length: KEPT_ON_THE_PHONE}, (_, id) => ({
    id,
    date: addDays('2027-05-01', -id),
  }));
  assert.deepEqual(
    whatIsLost('patientFollowUps', notes(note), notes(...later)),
    [],
  );
});

test('feedback and messages are lost although their session and conversation are there', () => {
  const journal = (session) => ({
    id: 'ada',
    items: [],
    sessions: [{id: 's', ...session}],
  });
  assert.deepEqual(
    whatIsLost('patientSessions', journal({feedback: 'Use 10 mA'}), journal()),
    ['feedback'],
  );
  const upTo = (seq) => ({id: 'ada', lastMessage: {id: `m${seq}`, seq}});
  assert.deepEqual(
    [1, 2, 3].map((seq) => whatIsLost('conversation', upTo(2), upTo(seq))),
    [['messages'], [], []],
  );
});

test("the therapist's own work is listed under no patient, and only if it is gone", () => {
  const own = {
    myActivity: {signUp: {state: 'confirmed'}},
    learningEntry: {reflection: ''},
    activityReflection: {reflection: 'I learned to wait'},
    planTemplate: {title: 'Knee'},
    exercise: {isSaved: true},
  };
  for (const [kind, record] of Object.entries(own)) {
    assert.deepEqual(lossesOf(kind, record, record), [], kind);
    const [lost] = lossesOf(kind, record, null);
    assert.deepEqual([lost.patientId, lost.record], [null, record], kind);
  }
});
