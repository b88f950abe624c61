import {Linking} from 'react-native';
import {addDays} from '#domain/calendar.js';
import {
  aPhasedPlan,
  anElectro,
  anExercise,
} from '#domain/plans/testing/items.js';
import {
  fill,
  renderApp,
  see,
  seeNo,
  tap,
  waitFor,
  withServer,
} from '../../../../testing';
import {caseloadOn, today} from '../testing/caseload';

const server = withServer();

const eventually = (read, expected) =>
  waitFor(async () => expect(await read()).toMatchObject(expected));

async function inWeekThree() {
  const caseload = await caseloadOn(server);
  await caseload.publish(aPhasedPlan({startDate: addDays(today(), -15)}));
  await renderApp(caseload.therapist, 'PatientProfile', {
    patientId: caseload.patientId,
  });
  await see(/^Phase 2 of 3, week 3/);
  return caseload;
}

test('a simple plan is divided into phases, each with its own items and doses', async () => {
  const {therapist, patientId, draft, plans} = await caseloadOn(server);
  const {id} = await draft({items: [anExercise(), anElectro()]});
  await renderApp(therapist, 'PlanEditor', {patientId, planId: id});
  await tap('Divide into phases');
  await fill('Phase name', 'Protect');
  await fill('Advice', 'Ice it');
  await tap('Phase 2');
  await fill('Weeks', '3');
  await see('7 weeks in all');
  await tap(/^Thigh stimulation/);
  await tap('Remove from this phase');
  await tap(/^Bridge/);
  await tap('New dose from this phase');
  await fill('Reps', '20');
  await tap('Review');
  await see('Reps: 12 → 20');
  await see('Stops: Thigh stimulation');
  await eventually(plans, [
    {
      weeks: 7,
      phases: [
        {title: 'Protect', weeks: 4, advice: 'Ice it'},
        {title: 'Phase 2', weeks: 3},
      ],
      items: [
        {reps: 12, phases: [0]},
        {reps: 20, phases: [1]},
        {type: 'electro', phases: [0]},
      ],
    },
  ]);
});

test('a phase is removed with its own items, and an error in another phase is shown', async () => {
  const {therapist, patientId, draft, plans} = await caseloadOn(server);
  const plan = aPhasedPlan({startDate: today()});
  plan.phases[2].title = '';
  const {id} = await draft(plan);
  await renderApp(therapist, 'PlanEditor', {patientId, planId: id});
  await tap('Protect');
  await tap('Remove phase');
  await see(/the item that runs in no other phase/);
  await tap('Remove');
  await tap('Review');
  await see('This is required.');
  await fill('Phase name', 'Last');
  await tap('Save draft');
  await eventually(plans, [
    {
      weeks: 4,
      phases: [{title: 'Move'}, {title: 'Last'}],
      items: [{phases: null}, {reps: 10, phases: [0, 1]}, {phases: [0]}],
    },
  ]);
});

test('a change opens on the current phase, and keeps the later phases and the end', async () => {
  const {plans} = await inWeekThree();
  await tap('Change plan');
  await see('Items in phase 2');
  await seeNo('Start date');
  await tap(/^Squat/);
  await fill('Reps', '12');
  await tap('Review');
  await see('The dose rises in 1 item');
  await tap('Publish');
  await see('Plan published');
  await see(/^Phase 2 of 3, week 3/);
  const [changed, {startDate, weeks, phases}] = await plans();
  expect(changed).toMatchObject({startDate, weeks, phases});
});

test('staying another week stores nothing until it is published', async () => {
  const {plans} = await inWeekThree();
  const stay = async () => {
    await tap('Move phase');
    await tap('Stay another week');
    await see(/^7 weeks/);
  };
  await stay();
  await see('What changes');
  await see('The same');
  await seeNo(/ends now/);
  await tap('Back');
  expect(await plans()).toHaveLength(1);
  await stay();
  await tap('Publish');
  await see('Plan published');
  expect(await plans()).toMatchObject([
    {status: 'active', phases: [{weeks: 2}, {weeks: 4}, {weeks: 1}]},
    {status: 'superseded'},
  ]);
});

test('the next phase starts today, and the plan shows each phase', async () => {
  const {patient} = await inWeekThree();
  await tap('Move phase');
  await tap('Start the next phase');
  await see('Removed');
  await tap('Publish');
  await see(/^Phase 3 of 3/);
  expect(await patient.companion.list('/companion/schedule')).toHaveLength(2);

  await seeNo('Running now');
  await tap('Active');
  await tap('Phase 1');
  await see('Ice after exercise.');
  await see('Thigh stimulation');

  Linking.openURL.mockResolvedValueOnce();
  await tap('More actions');
  await tap('Print handout');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
  const handout = await fetch(Linking.openURL.mock.lastCall[0]);
  expect(await handout.text()).toContain('Phase 1 of 3');
});
