import assert from 'node:assert/strict';
import {test} from 'node:test';
import {hasPick, togglePick} from './contraindications.js';
import {mergeEdit} from './edits.js';
import {ageOn} from './elapsed.js';
import {plainCode} from './invites.js';
import {patientEditSchema, profileSchema} from './schemas.js';

test('a phone number is read as people type it', () => {
  const read = (phone) =>
    profileSchema.safeParse({name: 'A', phone}).data?.phone;
  for (const typed of [
    '+44 20 7946 0018',
    '0044 (0)20-7946-0018',
    '(0044) 20.7946.0018',
    '＋４４２０７９４６００１８',
  ]) {
    assert.equal(read(typed), '+442079460018');
  }
  assert.deepEqual(['(020) 7946 0018', ' ', 'ask her son'].map(read), [
    '02079460018',
    null,
    undefined,
  ]);
});

test('an invite code is read as people type it', () => {
  for (const typed of ['acd-347', ' ACD 347\n', 'acd–347', 'ＡＣＤ３４７']) {
    assert.equal(plainCode(typed), 'ACD347');
  }
});

test('an edit holds only the fields that were sent', () => {
  assert.deepEqual(patientEditSchema.parse({notes: null, status: 'paused'}), {
    notes: '',
  });
});

test('edits merge unless both sides changed one field differently', () => {
  const stored = {
    name: 'Ada',
    diagnosis: 'theirs',
    notes: 'theirs',
    site: 'same',
  };
  const base = {name: 'Ada', diagnosis: 'old', notes: 'old', site: 'old'};
  const edit = {
    name: 'Ada L',
    diagnosis: 'old',
    notes: 'mine',
    site: 'same',
    base,
  };
  assert.deepEqual(mergeEdit(stored, edit), {
    changes: {name: 'Ada L', notes: 'mine'},
    clashes: {notes: 'theirs'},
  });
});

test('a pick comes and goes without touching typed contraindications', () => {
  const typed = 'No epilepsy since 2019';
  const picked = togglePick(typed, 'Epilepsy');
  assert.deepEqual(
    [hasPick(typed, 'Epilepsy'), hasPick(picked, 'Epilepsy')],
    [false, true],
  );
  assert.equal(togglePick(picked, 'Epilepsy'), typed);
  assert.equal(togglePick('', 'Pregnancy'), 'Pregnancy');
});

test('an infant is days, then weeks, then months old', () => {
  const ages = ['2027-01-12', '2027-01-15', '2027-03-31', '2027-04-02'].map(
    (today) => ageOn('2027-01-01', today),
  );
  assert.deepEqual(ages, [
    {unit: 'days', count: 11},
    {unit: 'weeks', count: 2},
    {unit: 'weeks', count: 12},
    {unit: 'months', count: 3},
  ]);
});
