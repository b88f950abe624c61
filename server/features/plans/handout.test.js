import assert from 'node:assert/strict';
import {test} from 'node:test';
import {itemOf} from '#domain/exercises/lookup.js';
import {revisionOf} from '#domain/plans/copies.js';
import {anElectro, anExercise} from '#domain/plans/testing/items.js';
import {PHOTO} from '../../testing/people.js';
import {refusalOf, startClinic} from './testing/clinic.js';

const {server, therapist, admit} = await startClinic();

const countOf = (page, part) => page.split(part).length - 1;
const wordsOf = (page) =>
  page.replace(/<(style|svg)[^]*?<\/\1>|<[^>]+>/g, '').replace(/\s+/g, ' ');

async function handoutOf(plan, query = '', owner = therapist) {
  const {id} = await (await admit({}, owner)).publish(plan);
  return owner.get(`/plans/${id}/handout${query}`);
}

test('it gives the doses, with typed text as text and no notes', async () => {
  const patient = await admit({name: '王 <b>芳</b>', notes: 'Private remark'});
  const items = [
    anExercise({
      instructions: '<script>slowly</script>',
      days: [1, 7],
      holdSec: null,
    }),
    anExercise({
      name: 'Walk',
      holdSec: null,
      sets: null,
      reps: null,
      minutes: 10,
    }),
    anElectro({maxMa: 12.5, onSec: 5, offSec: 25, side: 'left'}),
  ];
  const {id} = await patient.publish({items});
  const page = wordsOf(await therapist.get(`/plans/${id}/handout`));
  for (const words of [
    '王 &lt;b&gt;芳',
    '&lt;script&gt;slowly',
    '10 January 2027 to 6 February 2027',
    '2 sets of 12 repetitions. Mon, Sun.',
    'Walk 10 minutes.',
    'never above 12.5 mA',
    '5 seconds on and 25 off',
    'Left side',
  ]) {
    assert.ok(page.includes(words), words);
  }
  assert.doesNotMatch(page, /Private remark|Do not/);
});

test('it has a drawing, a photo or an electrode map, and a box for each bout', async () => {
  const page = await handoutOf({
    items: [
      anExercise({...itemOf('bridge'), days: [1, 3], timesPerDay: 3}),
      anExercise({
        name: 'Mine',
        photoUrl: await therapist.upload(PHOTO),
        days: [2],
      }),
      anElectro({electrodes: [{view: 'back', x: 0.4, y: 0.7}], days: [5]}),
      anExercise({name: 'No picture', days: [6]}),
    ],
  });
  assert.deepEqual(
    ['<div class="picture"', 'src="data:image/jpeg', '<i></i>'].map((part) =>
      countOf(page, part),
    ),
    [2, 1, 6 + 1 + 1 + 1],
  );
  assert.match(page, /no clinical review/);
});

test('it prints the contact line, and never the address that signs in', async () => {
  const owner = await server.therapist();
  const plan = {items: [anExercise()]};
  const before = await handoutOf(plan, '', owner);
  assert.ok(!before.includes(owner.login.email));
  assert.match(before, /set your contact line/);
  await owner.patch('/me', {contactLine: 'Clinic <desk>: 0123 456'});
  assert.match(
    await handoutOf(plan, '', owner),
    /Clinic &lt;desk&gt;: 0123 456/,
  );
});

const PHASED = {
  weeks: 3,
  phases: [
    {title: 'Protect', weeks: 1, advice: 'Ice after each bout'},
    {title: 'Build', weeks: 2, advice: 'Full weight'},
  ],
  items: [
    anExercise({name: 'Early', phases: [0]}),
    anExercise({name: 'Late', phases: [1], days: [1, 7], timesPerDay: 2}),
  ],
};

test("it holds one phase, with its advice: today's, or the one asked for", async () => {
  const first = wordsOf(await handoutOf(PHASED));
  assert.match(
    first,
    /Phase 1 of 2: Protect · 10 January 2027 to 16 January 2027.*Ice after each bout 1\. Early/,
  );
  assert.doesNotMatch(first, /Late|Full weight/);
  assert.match(
    wordsOf(await handoutOf(PHASED, '?phase=2')),
    /Build.*Full weight 1\. Late/,
  );
  await assert.rejects(handoutOf(PHASED, '?phase=3'), /422|no such phase/);
});

test('tick sheets have a dated box for every bout of the phase', async () => {
  // The phase runs from Sunday 17 to Saturday 30 January.
  const page = await handoutOf(PHASED, '?phase=2&sheet=ticks');
  assert.deepEqual(page.match(/Week of \d+/g), [
    'Week of 11',
    'Week of 18',
    'Week of 25',
  ]);
  assert.equal(countOf(page, '<i></i>'), 2 * 2 * 2);
});

test('it warns of a hold or a replaced plan, and a draft has none', async () => {
  const patient = await admit();
  const {id} = await patient.publish({items: [anElectro()]});
  await therapist.post(`${patient.path}/hold`);
  const held = await therapist.get(`/plans/${id}/handout`);
  assert.deepEqual([/On hold/.test(held), countOf(held, '<i></i>')], [true, 0]);
  await patient.publish();
  assert.match(await therapist.get(`/plans/${id}/handout`), /Do not follow/);
  const draft = await patient.draft();
  const answer = await therapist.send('GET', `/plans/${draft.id}/handout`);
  assert.deepEqual(refusalOf(answer), [409, 'draft']);
});

test('one held exercise, and paused days, have no boxes', async () => {
  const patient = await admit();
  const daily = {days: [1, 2, 3, 4, 5, 6, 7]};
  const {id, items} = await patient.publish({
    weeks: 1,
    items: [
      anExercise({name: 'Kept', ...daily}),
      anExercise({name: 'Sore', ...daily}),
    ],
  });
  await therapist.post(`${patient.path}/hold`, {planItemId: items[1].id});
  await therapist.post(`${patient.path}/pause`, {
    from: '2027-01-12',
    until: '2027-01-13',
  });
  const page = wordsOf(await therapist.get(`/plans/${id}/handout`));
  assert.match(page, /Kept 2 sets.*Sore On hold\. Do not do this/);
  const ticks = await therapist.get(`/plans/${id}/handout?sheet=ticks`);
  assert.equal(countOf(ticks, '<i></i>'), 5);
});

test("a changed plan's tick sheet has no box on the days before it took over", async () => {
  const patient = await admit();
  const plan = await patient.publish({startDate: '2027-01-04', weeks: 1});
  const {id} = await patient.publish(revisionOf(plan));
  const page = await therapist.get(`/plans/${id}/handout?sheet=ticks`);
  assert.equal(countOf(page, '<i></i>'), 1);
});
