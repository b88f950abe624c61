import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {startTestServer} from '../../testing/server.js';

const server = await startTestServer();
after(() => server.stop());

const FLEXION = {name: 'Knee flexion', unit: '°', side: 'left'};

let therapist;
let id;
beforeEach(async () => {
  await server.clock('2027-01-06T12:00:00Z');
  therapist = await server.therapist();
  ({id} = await therapist.post('/patients', {name: 'Ana'}));
});

const setGoal = (fields) =>
  therapist.post(`/patients/${id}/goals`, {
    text: 'Kneel in the garden',
    ...fields,
  });
const state = async () =>
  (await therapist.get(`/sync?kinds=followUpState&id=${id}`)).changes[0].record;

test('a goal is set, moved, met and opened again, and each change is history', async () => {
  const goal = await setGoal({
    measure: FLEXION,
    target: '120,5',
    date: '2027-02-01',
  });
  assert.deepEqual([goal.state, goal.target], ['open', 120.5]);
  const change = (fields) => therapist.patch(`/goals/${goal.id}`, fields);
  await change({date: '2027-03-01'});
  assert.equal((await state()).nextGoal.date, '2027-03-01');
  assert.equal(
    (await change({state: 'met'})).closedAt,
    '2027-01-06T12:00:00.000Z',
  );
  await change({state: 'met'});
  assert.equal((await state()).nextGoal, null);
  await change({state: 'open'});

  const history = await therapist.list(
    `/patients/${id}/history?kind=goal&q=garden`,
  );
  assert.deepEqual(
    history.map(({data}) => data.event),
    ['reopened', 'met', 'changed', 'set'],
  );
  assert.equal(history[2].data.was.date, '2027-02-01');
  assert.deepEqual(await therapist.list(`/patients/${id}/goals`), [
    {...goal, date: '2027-03-01'},
  ]);
});

test('a target needs a measure, and must be in its range', async () => {
  const refused = async (fields) => {
    const {body} = await therapist.send('POST', `/patients/${id}/goals`, {
      text: 'Walk',
      ...fields,
    });
    return Object.keys(body.error.fields);
  };
  assert.deepEqual(await refused({target: 5}), ['measure']);
  assert.deepEqual(
    await refused({measure: {name: 'LEFS', unit: '/80'}, target: 81}),
    ['target'],
  );
});

test('two phones’ changes to a goal merge, unless both changed one field', async () => {
  const {id: goalId, text} = await setGoal();
  const send = (body) => therapist.send('PATCH', `/goals/${goalId}`, body);
  await send({text: 'Kneel to pray', base: {text}});
  assert.equal(
    (await send({date: '2027-03-01', base: {date: null}})).status,
    200,
  );
  const {status, body} = await send({text: 'Kneel to weed', base: {text}});
  assert.deepEqual(
    [status, body.error.current],
    [409, {text: 'Kneel to pray'}],
  );
});

test('a measure that got worse twice is noted, until a reading is corrected', async () => {
  const notes = [];
  for (const value of [110, 100, 90]) {
    notes.push(
      await therapist.post(`/patients/${id}/follow-ups`, {
        date: '2027-01-06',
        channel: 'video',
        measurements: [{...FLEXION, value}],
      }),
    );
  }
  assert.deepEqual((await state()).worsening.values, [110, 100, 90]);
  await therapist.post(`/follow-ups/${notes[1].id}/entered-in-error`);
  assert.equal((await state()).worsening, null);
});

test('the settings start as usual, change field by field, and need a working day', async () => {
  const path = '/me/follow-up-settings';
  assert.deepEqual((await therapist.get(path)).workDays, [1, 2, 3, 4, 5]);
  await therapist.patch(path, {workDays: [6, 2]});
  const {workDays, phrases} = await therapist.patch(path, {
    phrases: [' Wound dry. '],
  });
  assert.deepEqual([workDays, phrases], [[2, 6], ['Wound dry.']]);
  assert.equal(
    (await therapist.send('PATCH', path, {workDays: []})).status,
    422,
  );
});
