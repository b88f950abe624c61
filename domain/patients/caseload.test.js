import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {NO_CARE} from '../care/index.js';
import {TODAY, careWith, day} from '../care/testing/examples.js';
import {hasEveryWord, searchWords} from '../search.js';
import {caseOf, caseSorter, searchCases} from './caseload.js';
import {ageOn, sinceSurgery} from './elapsed.js';
import {searchTextOf} from './search-text.js';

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
  assert.deepEqual(namesOf(caseSorter('name')(cases)), [
    'ada',
    'Łukasz',
    'Zoë',
  ]);
  assert.deepEqual(namesOf(caseSorter('adherence')(cases)), [
    'Łukasz',
    'Zoë',
    'ada',
  ]);
  assert.deepEqual(namesOf(caseSorter('activity')(cases)), [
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

test('the phone, which reads word by word, finds whom the server finds', () => {
  const unit = fc.constantFrom(..."aAbßΣςéŁ7٧ -.'\t\u00a0\u0301\u200bカ李¨");
  const text = fc.string({unit, minLength: 1});
  const agrees = fc.property(text, text, text, (name, diagnosis, other) => {
    const one = aCase(name, NO_CARE, {diagnosis});
    for (const query of [name, diagnosis.slice(1), name + diagnosis, other]) {
      assert.equal(
        searchCases([one], query).length === 1,
        hasEveryWord(searchTextOf(one.patient), searchWords(query)),
      );
    }
  });
  fc.assert(agrees, {seed: 1, numRuns: 500});
});
