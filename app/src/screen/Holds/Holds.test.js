import {anExercise} from '#domain/plans/testing/items.js';
import {NOON, TODAY} from '../../../../server/testing/time';
import {patientOnPlan} from '../../../../server/features/sessions/testing/story';
import {
  fill,
  renderApp,
  see,
  seeNo,
  setOffline,
  tap,
  waitFor,
  withServer,
} from '../../../testing';

const server = withServer({now: NOON});

async function openProfile(prepare) {
  const story = await patientOnPlan(server, TODAY);
  await prepare?.(story);
  await renderApp(story.therapist, 'PatientProfile', {patientId: story.id});
  const scheduled = async () =>
    (await story.companion.list('/companion/schedule')).map(({name}) => name);
  return {...story, scheduled};
}

test('a new contraindication asks for a hold, which is made offline and sent first', async () => {
  const {scheduled} = await openProfile();
  await see('Due today');
  await setOffline(true);
  await tap('Edit profile');
  await fill(/^Contraindications/, 'Implanted electronic device');
  await tap('Save');
  await see('Electrotherapy is still scheduled');
  await see(/the patient does not have it until then/);
  await tap('Hold electrotherapy');
  await see(/^Not sent yet: the patient does not have this hold/);
  await see('On hold');

  const requests = jest.spyOn(global, 'fetch').mockClear();
  await setOffline(false);
  await see(/^Not received by the patient's app yet/);
  const [[firstWrite]] = requests.mock.calls.filter(
    ([, {method = 'GET'}]) => method !== 'GET',
  );
  expect(firstWrite).toMatch(/\/hold$/);
  expect(await scheduled()).toEqual(['Bridge']);
});

test('one item is held from its pain alert, keeps its session, and is released', async () => {
  const {scheduled} = await openProfile(({record, exercise}) =>
    record(exercise, -1, {painAfter: 8}),
  );
  await tap('Hold this item');
  await see(/^Bridge leaves the schedule now/);
  await tap('Hold it');
  await see(/^Not received by the patient's app yet/);
  await see('1 of 13');
  await waitFor(async () =>
    expect(await scheduled()).toEqual(['Thigh stimulation']),
  );
  await see(/^Received by the patient's app/);
  await seeNo('Hold this item');

  await tap('Release Bridge');
  await see('Bridge, Thigh stimulation');
  await tap('Release the hold');
  await see('1 of 14');
});

test('a plan’s only item needs no choosing', async () => {
  const {therapist, id} = await patientOnPlan(server, TODAY, {
    items: [anExercise()],
  });
  await renderApp(therapist, 'HoldTreatment', {patientId: id});
  await see(/^Bridge leaves the schedule now/);
});
