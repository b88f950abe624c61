import {readFileSync} from 'node:fs';
import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {anElectro, anExercise} from '#domain/plans/testing/items.js';
import {
  currentScreen,
  field,
  fill,
  open,
  renderApp,
  restartApp,
  screen,
  see,
  seeNo,
  setOffline,
  tap,
  waitFor,
  withServer,
} from '../../../../testing';
import {willPick} from '../../../../testing/fakes/imagePicker';
import {caseloadOn} from '../testing/caseload';

const server = withServer();

const valueOf = async (label) => (await field(label)).props.value;
const eventually = (read, expected) =>
  waitFor(async () => expect(await read()).toMatchObject(expected));

const sendToBackground = () =>
  act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') listener('background');
    }
  });

async function editing(changes) {
  const caseload = await caseloadOn(server);
  const {therapist, patientId} = caseload;
  const plan = await caseload.draft(changes);
  await renderApp(therapist, 'PatientPlans', {patientId});
  await open('PlanEditor', {patientId, planId: plan.id});
  return {...caseload, plan};
}

test('every error shows beside its field, in closed items too, until it is mended', async () => {
  await editing({
    title: '',
    items: [anExercise({days: []}), anElectro({freqHz: 200, onSec: 5})],
  });
  await tap('Review');
  await see('This is required.');
  await see('Choose at least one day.');
  await see('Enter a whole number from 1 to 150.');
  await see('Give both the on and the off seconds, or neither.');
  expect(currentScreen()).toBe('PlanEditor');
  await fill('Frequency', '50');
  await seeNo('Enter a whole number from 1 to 150.');
  await see('1 to 150');
});

test('items are duplicated, reordered, removed and brought back', async () => {
  const {plans} = await editing({items: [anExercise(), anElectro()]});
  await tap(/^Bridge/);
  await tap('Duplicate');
  await fill('Name', 'Single-leg bridge');
  await tap('Left');
  await tap('Sunday');
  await field('Sunday: 1 exercise, 1 electrotherapy item');
  await tap('Remove');
  await seeNo('Single-leg bridge');
  await tap('Undo');
  await tap('Reorder');
  await tap('Move Thigh stimulation up');
  await tap('Move Bridge down');
  await fill('Plan fee', '45,50');
  await tap('Save draft');
  await eventually(plans, [
    {
      fee: 4550,
      items: [
        {name: 'Thigh stimulation', maxMa: 40},
        {name: 'Bridge', side: null, days: [1, 2, 3, 4, 5, 6, 7]},
        {name: 'Single-leg bridge', side: 'left', days: [1, 2, 3, 4, 5, 6]},
      ],
    },
  ]);
});

test('a half-filled editor survives a kill, and a discarded one does not return', async () => {
  const {therapist, patientId} = await caseloadOn(server);
  await renderApp(therapist, 'PlanEditor', {patientId});
  await fill('Title', 'Shoulder');
  await tap('Add electrotherapy');
  await fill('Intensity cap', '12,');
  await sendToBackground();
  await restartApp('PlanEditor', {patientId});
  await see(/what you were typing/);
  await tap(/up\sto\s12,/);
  expect(await valueOf('Title')).toBe('Shoulder');
  expect(await valueOf('Intensity cap')).toBe('12,');

  await tap('Back');
  await tap('Discard');
  await restartApp('PlanEditor', {patientId});
  expect(await valueOf('Title')).toBe('');
});

test('a template and a draft are made offline, and the cap is never filled in', async () => {
  const {therapist, patientId, publish, plans} = await caseloadOn(server);
  const {id} = await publish({weeks: 6, items: [anElectro()]});
  await renderApp(therapist, 'PlanDetail', {patientId, planId: id});
  await setOffline(true);
  await tap('More actions');
  await tap('Save as template');
  await fill('Template name', 'Quads');
  await tap('Save');
  await see('Template saved');

  await open('PlanEditor', {patientId});
  await tap('All templates');
  await tap(/^Quads/);
  expect(await valueOf('Intensity cap')).toBe('');
  await fill('Intensity cap', '25');
  await tap('Review');
  await see(/Publishing needs a connection/);
  await tap('Back');
  await fill('Duration', '10');
  await tap('Save draft');
  await see('Draft saved');

  await restartApp('PatientPlans', {patientId});
  await see('Not sent yet');
  await setOffline(false);
  await eventually(plans, [
    {
      status: 'draft',
      title: 'Quads',
      weeks: 6,
      items: [{maxMa: 25, minutes: 10}],
    },
    {status: 'active'},
  ]);
  await eventually(
    () => therapist.list('/plan-templates'),
    [{title: 'Quads', items: [{maxMa: null}]}],
  );
});

test('an untouched editor follows another device, and different edits merge', async () => {
  const {therapist, plan, plans} = await editing();
  await field('Title');
  await therapist.put(`/plans/${plan.id}`, {...plan, title: 'Theirs'});
  await waitFor(async () => expect(await valueOf('Title')).toBe('Theirs'));
  await fill('Reps', '20');
  await therapist.put(`/plans/${plan.id}`, {...plan, title: 'Later', weeks: 9});
  await tap('Save draft');
  await eventually(plans, [{title: 'Later', weeks: 9, items: [{reps: 20}]}]);
});

test('an open item that another device removes leaves nothing behind', async () => {
  const {therapist, plan, plans} = await editing({
    items: [anExercise(), anElectro()],
  });
  await tap(/^Thigh stimulation/);
  await therapist.put(`/plans/${plan.id}`, {...plan, items: [plan.items[0]]});
  await seeNo('Thigh stimulation');
  await fill('Title', 'Shorter');
  await tap('Save draft');
  await eventually(plans, [{title: 'Shorter', items: [{name: 'Bridge'}]}]);
});

describe('an offline edit is kept as a second draft', () => {
  async function afterMeanwhile(change) {
    const caseload = await editing();
    await setOffline(true);
    await fill('Title', 'Mine');
    await tap('Save draft');
    await see('Draft saved');
    await change(caseload.therapist, caseload.plan);
    await setOffline(false);
    await see('Not saved');
    await tap('Mine');
    await tap('Save as a separate draft');
    await seeNo(/not saved/i);
    return caseload.plans;
  }

  test('when the same field was changed elsewhere', async () => {
    const plans = await afterMeanwhile((therapist, plan) =>
      therapist.put(`/plans/${plan.id}`, {...plan, title: 'Theirs'}),
    );
    await eventually(plans, [{title: 'Mine'}, {title: 'Theirs'}]);
  });

  test('when the draft was published elsewhere', async () => {
    const plans = await afterMeanwhile((therapist, {id}) =>
      therapist.post(`/plans/${id}/publish`),
    );
    await eventually(plans, [
      {title: 'Mine', status: 'draft'},
      {status: 'active'},
    ]);
  });

  test('when the draft was deleted elsewhere', async () => {
    const plans = await afterMeanwhile((therapist, {id}) =>
      therapist.delete(`/plans/${id}`),
    );
    await eventually(plans, [{title: 'Mine'}]);
  });
});

test('a draft is deleted after a question, even with changes in it', async () => {
  const {plans} = await editing();
  await fill('Title', 'Changed');
  await tap('More actions');
  await tap('Delete draft');
  await tap('Delete');
  await see('No plans yet');
  await eventually(plans, []);
});

test('the rarer fields are folded, unfold for an error, and reach the draft', async () => {
  const {plans} = await editing({items: [anExercise({load: 2})]});
  await field('Sets');
  await seeNo('Equipment');
  await tap('Review');
  await see('Choose kg or lb.');
  await tap('kg');
  await fill('Reps, up to', '15');
  await fill('Effort', '6');
  await fill('Times a day', '3');
  await see(/^2 × 12–15.*2\skg.*effort 6\/10.*3×\sa\sday/);
  await tap('Save draft');
  await eventually(plans, [
    {
      items: [
        {repsMax: 15, load: 2, loadUnit: 'kg', effort: 6, timesPerDay: 3},
      ],
    },
  ]);
});

test('a removal cannot be undone once the draft has gone to the review', async () => {
  await editing({items: [anExercise(), anElectro()]});
  await tap(/^Bridge/);
  await tap('Remove');
  await see('Undo');
  await tap('Review');
  await see('Publish');
  expect(screen.queryByText('Undo', {includeHiddenElements: true})).toBeNull();
});

test('a renamed library exercise says what its picture shows', async () => {
  const {plans} = await editing({items: [anExercise({exerciseId: 'bridge'})]});
  await fill('Name', 'Hip thrust');
  await see('The picture shows “Bridge”.');
  await tap('Remove picture');
  await tap('Save draft');
  await eventually(plans, [{items: [{name: 'Hip thrust', exerciseId: null}]}]);
});

test('a draft that is on the phone by name only opens and is edited', async () => {
  const {therapist, patientId, draft, plans} = await caseloadOn(server);
  const items = Array(15).fill(anExercise({instructions: 'x'.repeat(20_000)}));
  for (const title of ['Older', 'Newer']) await draft({title, items});
  await renderApp(therapist, 'PatientPlans', {patientId});
  await tap(/^Older/);
  await fill('Title', 'Edited');
  await tap('Save draft');
  await eventually(plans, [{title: 'Newer'}, {title: 'Edited'}]);
});

test('an uploaded video is saved with its item', async () => {
  const {plans} = await editing({items: [anExercise()]});
  await tap(/^Load, effort/);
  const video =
    require.resolve('../../../../../server/stand-in/sample/lesson.mp4');
  willPick(launchImageLibrary, readFileSync(video), 'video/mp4');
  await tap('Upload a video');
  await see('Remove video');
  await tap('Save draft');
  await eventually(plans, [
    {items: [{videoUrl: expect.stringMatching(/^\/api\/files\//)}]},
  ]);
});
