import assert from 'node:assert/strict';
import {test} from 'node:test';
import {FIELDS_OF_PRACTICE} from '../fields.js';
import {SCENES} from '../figures/scenes/index.js';
import {publishableItem} from '../plans/item-schemas.js';
import {CATALOGUE} from './catalogue/index.js';
import {pictureUrlOf} from './lookup.js';
import {OWN, doseFieldsOf, prescribe, searchShelf, shelfOf} from './shelf.js';

const library = shelfOf([]);
const named = (id) => library.find((exercise) => exercise.id === id);
const found = (typed, shelf = library, region) =>
  searchShelf(shelf, {typed, region}).map(({name}) => name);
const FOR_ALL = {
  side: 'left',
  days: [1, 3],
  timesPerDay: 2,
  sets: 3,
  reps: 10,
  holdSec: 5,
  minutes: 8,
};

test('the library has over 100 exercises, each with its own id, name and picture', () => {
  assert.ok(CATALOGUE.length >= 100);
  assert.deepEqual(
    CATALOGUE.map(({id}) => id).sort(),
    Object.keys(SCENES).sort(),
  );
  assert.equal(new Set(CATALOGUE.map(({name}) => name)).size, CATALOGUE.length);
  for (const field of FIELDS_OF_PRACTICE) {
    assert.ok(
      CATALOGUE.filter(({fields}) => fields.includes(field)).length >= 10,
      field,
    );
  }
});

test('instructions hold no dose, and name no side', () => {
  for (const {id, instructions, otherNames, position} of CATALOGUE) {
    assert.ok(otherNames && position, id);
    assert.doesNotMatch(
      instructions,
      /\d|seconds|minutes|times|\b(left|right)\b(?! angle)/i,
      id,
    );
  }
});

test('search finds other names and equipment, and puts matches in the name first', () => {
  assert.deepEqual(found('slr'), ['Straight leg raise']);
  assert.deepEqual(found('  KEGEL '), ['Pelvic floor contractions']);
  assert.deepEqual(found('step ups').slice(0, 1), ['Step-ups']);
  assert.equal(found('bridge').at(-1), 'Side plank');
  assert.ok(
    found('band', library, 'ankle').every((name) => name.startsWith('Foot')),
  );
  assert.deepEqual(found('%'), []);
});

test("the shelf starts with the therapist's own, then their fields", () => {
  const own = [
    {id: '1', name: 'Rowing', uses: 1, isSaved: true},
    {id: '2', name: 'Pool walk', uses: 4},
    {id: '3', name: 'heel slides', uses: 9},
  ];
  const shelf = shelfOf(own, ['paediatric']);
  assert.deepEqual(found('', shelf, OWN), ['Pool walk', 'Rowing']);
  assert.ok(shelf[2].fields.includes('paediatric'));
});

test('each exercise takes only the part of the common dose that fits it', () => {
  const doseOf = (id) => {
    const {side, sets, reps, holdSec, minutes} = prescribe(named(id), FOR_ALL);
    return [side, sets, reps, holdSec, minutes];
  };
  assert.deepEqual(doseOf('heel-slides'), ['left', 3, 10, null, null]);
  assert.deepEqual(doseOf('quad-sets'), ['left', 3, 10, 5, null]);
  assert.deepEqual(doseOf('walking'), [null, null, null, null, 8]);
  assert.deepEqual(doseFieldsOf([named('bridge'), named('walking')]), [
    'sets',
    'reps',
    'minutes',
  ]);
});

test('every exercise can be published with a full common dose', () => {
  for (const exercise of library) {
    const {error} = publishableItem.safeParse(prescribe(exercise, FOR_ALL));
    assert.equal(error, undefined, exercise.id);
  }
});

test("words and videos from another patient's plan stay behind until saved", () => {
  const own = {
    id: '1',
    name: 'Pool walk',
    uses: 1,
    minutes: 20,
    instructions: 'Ask Jo',
    videoUrl: 'https://example.org/jo',
  };
  const itemOf = (isSaved) => {
    const {instructions, videoUrl, minutes} = prescribe(
      shelfOf([{...own, isSaved}])[0],
      {days: [1]},
    );
    return [instructions, videoUrl, minutes];
  };
  assert.deepEqual(itemOf(false), [null, null, 20]);
  assert.deepEqual(itemOf(true), ['Ask Jo', 'https://example.org/jo', 20]);
});

test('an item without an id gets a picture only by its whole name', () => {
  const urlOf = (fields) => pictureUrlOf({type: 'exercise', ...fields});
  assert.equal(
    urlOf({name: ' heel  SLIDES', side: 'left'}),
    '/api/pictures/exercises?id=heel-slides&side=left',
  );
  assert.equal(urlOf({name: 'Heel slides with a strap'}), null);
  assert.equal(urlOf({name: 'SLR'}), null);
  assert.equal(urlOf({name: 'Bridge', exerciseId: 'constructor'}), null);
  assert.equal(urlOf({name: 'Bridge', type: 'electro', electrodes: []}), null);
  assert.equal(
    urlOf({exerciseId: 'bridge', photoUrl: '/api/files/1'}),
    '/api/files/1',
  );
});
