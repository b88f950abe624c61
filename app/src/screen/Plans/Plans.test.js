import {Linking} from 'react-native';
import {addDays} from '#domain/calendar.js';
import {anElectro, anExercise} from '#domain/plans/testing/items.js';
import {
  control,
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
  await see('Change plan');
  await therapist.post(`${patient.path}/discharge`);
  await see('Completed');
  await seeNo('Change plan');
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
  expect(await handout.text()).toContain('40 mA');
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
  await see('Renew plan');
});

test('a plan that still runs says so, beside its status', async () => {
  const {therapist, patientId, publish} = await caseloadOn(server);
  await publish({title: 'January'});
  await publish({title: 'February', startDate: addDays(today(), 20)});
  await renderApp(therapist, 'PatientPlans', {patientId});
  expect(await control('January')).toHaveTextContent(/Running nowSuperseded/);
  expect(await control('February')).toHaveTextContent(/NextActive/);
});

test('a plan that ended yesterday renews from today, in one draft however often it is tried', async () => {
  const {therapist, patient, patientId, publish, plans} =
    await caseloadOn(server);
  await publish({startDate: addDays(today(), -28)});
  await renderApp(therapist, 'PatientProfile', {patientId});
  await tap('Renew plan');
  await tap('Review');
  await tap('Back');
  await tap('Back');
  await tap('Renew plan');
  await tap('Review');
  await tap('Publish');
  await see('Plan published');
  expect(await plans()).toMatchObject([
    {status: 'active'},
    {status: 'completed'},
  ]);
  expect(await patient.companion.list('/companion/schedule')).toHaveLength(1);
});
