import {Linking} from 'react-native';
import {addDays} from '#domain/calendar.js';
import {aPlan, anElectro, anExercise} from '#domain/plans/testing/items.js';
import {
  fill,
  open,
  renderApp,
  see,
  seeNo,
  setOffline,
  tap,
  waitFor,
  withServer,
} from '../../../testing';
import {caseloadOn, today} from './testing/caseload';

const server = withServer();

test('the profile shows the plan as it is published, and none to write after discharge', async () => {
  const {therapist, patient, patientId, publish} = await caseloadOn(server);
  await renderApp(therapist, 'PatientProfile', {patientId});
  await see(/^No plan is published yet/);
  await publish({startDate: addDays(today(), -7)});
  await see(/^Week 2 of 4/);
  await see('Progress plan');
  await therapist.post(`${patient.path}/discharge`);
  await see('Completed');
  await seeNo('Progress plan');
});

test('a plan shows its settings and its hold offline, and prints online', async () => {
  const {therapist, patient, patientId, publish} = await caseloadOn(server, {
    contraindications: 'Epilepsy',
  });
  const items = [anElectro({placement: 'Above the knee', onSec: 5, offSec: 9})];
  const {id} = await publish({items});
  await therapist.post(`${patient.path}/hold`);
  await renderApp(therapist);
  await setOffline(true);
  await open('PlanDetail', {patientId, planId: id});
  for (const words of ['On hold', 'Above the knee', /250\sµs/, 'Epilepsy']) {
    await see(words);
  }

  await setOffline(false);
  await seeNo(/^Offline/);
  Linking.openURL.mockResolvedValueOnce();
  await tap('More actions');
  await tap('Print handout');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
  const handout = await fetch(Linking.openURL.mock.lastCall[0]);
  expect(await handout.text()).toContain('Never go above 40 mA');
});

test('a plan too old to be on the phone is listed, and opens once online', async () => {
  const {therapist, patientId, publish} = await caseloadOn(server);
  await publish({title: 'First', items: [anExercise({name: 'Ankle pumps'})]});
  for (const title of 'bcde') await publish({title});
  await renderApp(therapist, 'PatientPlans', {patientId});
  await setOffline(true);
  await tap(/^First/);
  await see('This could not be loaded');
  await setOffline(false);
  await see('Ankle pumps');
  await see('Copy to a new plan');
});

test('templates are searched by their exercises, and deleted', async () => {
  const {therapist} = await caseloadOn(server);
  const items = [anExercise({name: 'Plié'})];
  await therapist.post('/plan-templates', aPlan({title: 'Dancer', items}));
  await therapist.post('/plan-templates', aPlan({title: 'Back'}));
  await renderApp(therapist, 'PlanTemplates');
  await fill('Search templates', 'plie');
  await seeNo('Back');
  await tap('Delete the template Dancer');
  await tap('Delete');
  await see('No template has those words');
  await waitFor(async () =>
    expect(await therapist.list('/plan-templates')).toHaveLength(1),
  );
});
