import assert from 'node:assert/strict';
import {test} from 'node:test';
import {EVERY_DAY} from '#domain/plans/limits.js';
import {anExercise, aPlan} from '#domain/plans/testing/items.js';
import {startClinic} from './testing/clinic.js';

const {server, therapist} = await startClinic();

test('the schedule pages like any list, and a blank date means today', async () => {
  const {path, companion} = await server.linkedPatient(therapist);
  const items = [...'abcd'].map((name) =>
    anExercise({name, days: name === 'b' ? [1] : EVERY_DAY}),
  );
  const draft = await therapist.post(
    `${path}/plans`,
    aPlan({startDate: '2027-01-04', items}),
  );
  await therapist.post(`/plans/${draft.id}/publish`);
  const namesOn = async (query) => {
    const page = await companion.get(`/companion/schedule?limit=2&${query}`);
    return [page.items.map(({name}) => name).join(''), page.next];
  };
  const [first, next] = await namesOn('date=');
  assert.deepEqual(
    [first, await namesOn(`cursor=${next}`)],
    ['ac', ['d', null]],
  );
});
