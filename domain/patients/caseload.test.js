import assert from 'node:assert/strict';
import {test} from 'node:test';
import {NO_CARE} from '../care/index.js';
import {TODAY, careWith, day} from '../care/testing/examples.js';
import {caseOf, searchCases, sortCases} from './caseload.js';
import {ageOn, sinceSurgery} from './elapsed.js';

const aCase = (name, care, fields) =>
  caseOf({id: name, name, care, linkedAppUserId: 'account', ...fields}, TODAY);
const namesOf = (cases) => cases.map(({patient}) => patient.name);

const cases = [
  aCase('Zoë', careWith({startsOn: -1, doneOn: [-1, 0]})),
  aCase('Łukasz', careWith({startsOn: -6, doneOn: [-4]}), {
    diagnosis: '50% tear',
  }),
  aCase('ada', NO_CARE, {diagnosis: '脑卒中'}),
];

test('sorting ignores case and accents, and puts "no figure" last', () => {
  assert.deepEqual(namesOf(sortCases(cases, 'name')), ['ada', 'Łukasz', 'Zoë']);
  assert.deepEqual(namesOf(sortCases(cases, 'adherence')), [
    'Łukasz',
    'Zoë',
    'ada',
  ]);
  assert.deepEqual(namesOf(sortCases(cases, 'activity')), [
    'Zoë',
    'Łukasz',
    'ada',
  ]);
});

test('a search finds every word, in the name or the diagnosis', () => {
  const found = (query) => namesOf(searchCases(cases, query));
  assert.deepEqual(['ZOE', 'tear luk', '%', '卒中', 'zoe tear'].map(found), [
    ['Zoë'],
    ['Łukasz'],
    ['Łukasz'],
    ['ada'],
    [],
  ]);
});

test('a plan on its first morning is not shown as low', () => {
  assert.equal(aCase('New', careWith({startsOn: 0})).band, 'fair');
  assert.deepEqual(
    cases.map(({band}) => band),
    ['good', 'low', null],
  );
});

test('age turns on the birthday', () => {
  assert.deepEqual(ageOn('1990-01-10', TODAY), {unit: 'years', count: 37});
  assert.deepEqual(ageOn('1990-01-11', TODAY), {unit: 'years', count: 36});
  assert.deepEqual(ageOn('2025-07-10', TODAY), {unit: 'months', count: 18});
});

test('time since surgery is in days, then in weeks', () => {
  assert.deepEqual(
    [3, -13, -20].map((offset) => sinceSurgery(day(offset), TODAY)),
    [
      {unit: 'ahead', count: 3},
      {unit: 'days', count: 13},
      {unit: 'weeks', count: 2},
    ],
  );
});
