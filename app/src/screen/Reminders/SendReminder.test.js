import {instantAt} from '#domain/calendar.js';
import {
  control,
  field,
  fill,
  loseWrites,
  pickDate,
  pickTime,
  renderApp,
  restoreNetwork,
  see,
  seeNo,
  setOffline,
  tap,
  waitFor,
  withServer,
} from '../../../testing';
import {day, NOW} from '../FollowUps/testing/caseload';

const TOKYO = 'Asia/Tokyo';
const server = withServer();

let therapist;
let patient;
beforeEach(async () => {
  await server.clock(NOW);
  therapist = await server.therapist();
  patient = await server.linkedPatient(therapist, {timeZone: TOKYO});
  await renderApp(therapist, 'SendReminder', {patientId: patient.id});
});

const reminders = () => therapist.list(`${patient.path}/reminders`);

test('an edited stock text is sent now, and shows as received once acknowledged', async () => {
  await tap('Edit the stock texts');
  await fill('Text 1', 'Ice the knee tonight.');
  await tap('Save');
  await tap('Ice the knee tonight.');
  await tap('Send now');
  await see('Sent');
  const [{id, text}] = await patient.companion.list('/companion/reminders');
  expect(text).toBe('Ice the knee tonight.');
  await patient.companion.post(`/companion/reminders/${id}/acknowledge`);
  await see(/^Received/);
  await tap('New');
  expect((await field('Message')).props.value).toBe('');
});

test('a chosen time is on the patient’s clock, and the reminder can be cancelled', async () => {
  await fill('Message', 'Measure the swelling');
  await tap('Later');
  await see(/The patient’s time, in Asia\/Tokyo/);
  await pickDate('Date', day(3));
  await pickTime('Time', '18:30');
  await tap('Schedule');
  await see('At 18:30');
  expect(await reminders()).toMatchObject([
    {dueAt: instantAt(TOKYO, day(3), '18:30')},
  ]);
  await tap('Cancel reminder');
  await tap('Cancel reminder');
  await see('Cancelled');
});

test('a repeat needs a day, and is then scheduled', async () => {
  await fill('Message', 'Stretch');
  await tap('Repeating');
  for (const weekday of ['Monday', 'Wednesday', 'Friday']) await tap(weekday);
  await tap('Schedule');
  await see('Choose at least one day.');
  await tap('Sunday');
  await tap('Schedule');
  await control('Stop repeating');
  expect(await reminders()).toMatchObject([
    {repeat: {days: [7], time: '09:00', until: day(28)}},
  ]);
});

test('the nudge is switched on with its text, and off again', async () => {
  const untilNudge = (nudgeText) =>
    waitFor(async () => {
      const {changes} = await therapist.get('/sync');
      expect(
        changes.find(({kind}) => kind === 'patientReminders').record,
      ).toMatchObject({nudgeText});
    });
  await tap('Auto nudge');
  await fill('Message', 'All well?');
  await tap('Nudge after missed sessions');
  await untilNudge('All well?');
  await tap('Nudge after missed sessions');
  await untilNudge(null);
});

test('sending says why it cannot, and keeps the text', async () => {
  await fill('Message', 'Stretch');
  await setOffline(true);
  await see('This needs a connection.');
  await setOffline(false);
  await therapist.post(`${patient.path}/discharge`);
  await see('A discharged patient gets no reminders.');
  expect(await control('Send now')).toBeDisabled();
  expect((await field('Message')).props.value).toBe('Stretch');
});

test('a reminder whose answer is lost is sent once, and the app finds that out', async () => {
  await fill('Message', 'Measure the swelling');
  loseWrites({arrives: true});
  await tap('Send now');
  await see('No answer yet');
  restoreNetwork();
  await seeNo('No answer yet');
  await see('Sent');
  expect(await reminders()).toHaveLength(1);
});
