import {Dimensions, Linking} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {formatDay} from '../../utils/format';
import {
  control,
  currentScreen,
  field,
  fill,
  open,
  pickDate,
  renderApp,
  restartApp,
  screen,
  see,
  seeNo,
  setOffline,
  tap,
  waitFor,
  within,
  withServer,
} from '../../../testing';
import {day, patientDue} from './testing/caseload';

const server = withServer();

let therapist;
let patient;
beforeEach(async () => {
  therapist = await server.therapist();
  patient = await patientDue(therapist, 'Ana Reyes', day(0), {
    painScore: 6,
    measurement: {name: 'Knee flexion', value: 90, unit: '°'},
  });
});

const openForm = () =>
  renderApp(therapist, 'FollowUpForm', {patientId: patient.id});
const untilSaved = (expected) =>
  waitFor(async () =>
    expect(await therapist.list(`${patient.path}/follow-ups`)).toMatchObject(
      expected,
    ),
  );
const untilReminder = (nextDate) =>
  waitFor(async () =>
    expect(await therapist.list('/reminders')).toMatchObject([{nextDate}]),
  );

test('the form briefs the therapist, starts from what was last used, and saves it all', async () => {
  await therapist.patch(patient.path, {phone: '+44 7700 900123'});
  await openForm();
  await see(/Born 4 May 1970/);
  await see('Walks with a stick');
  Linking.openURL.mockResolvedValueOnce();
  await tap('Call Ana Reyes');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+447700900123');

  await tap('Save');
  await see('Write what you found.');
  await fill('Findings', 'Walks unaided');
  await tap(/^3$/);
  await fill('Value', '112,5');
  await tap('2 weeks');
  await tap('Save');
  await see(`Saved. Next follow-up: ${formatDay(day(14))}.`);
  await untilSaved([
    {
      date: day(0),
      channel: 'video',
      findings: 'Walks unaided',
      painScore: 3,
      nextDate: day(14),
      measurement: {name: 'Knee flexion', value: 112.5, unit: '°'},
    },
    {},
  ]);
  await open('PatientProfile', {patientId: patient.id});
  await see('90° → 112.5°');
});

test('no answer offers a retry, and without one leaves the reminder alone', async () => {
  await openForm();
  await tap('No answer');
  await see(`Try again: ${formatDay(day(1))}`);
  await tap('1 day');
  await see(`The reminder stays on ${formatDay(day(0))}`);
  await tap('Save');
  await untilSaved([
    {outcome: 'no-answer', nextDate: null, measurement: null},
    {},
  ]);
  await open('DueFollowUps');
  await see('No answer once');
  await untilReminder(day(0));
});

test('on a short screen with large text, the next date is chosen in the page', async () => {
  const screenSize = jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({width: 320, height: 568, scale: 2, fontScale: 2});
  await openForm();
  await fill('Findings', 'Walks unaided');
  const page = screen.UNSAFE_getAllByType(KeyboardAwareScrollView).at(-1);
  expect(within(page).getByText('3 days')).toBeTruthy();
  await tap('3 days');
  await tap('Save');
  await untilReminder(day(3));
  screenSize.mockRestore();
});

test('a half-written note survives a restart, and saved offline it is sent once', async () => {
  await openForm();
  await setOffline(true);
  await fill('Findings', 'Half a sent');
  await restartApp('FollowUpForm', {patientId: patient.id});
  await see('This is the draft that you left.');
  expect((await field('Findings')).props.value).toBe('Half a sent');

  await tap('Choose another date');
  await pickDate('Day', day(10));
  await tap('Set the date');
  await tap('Save');
  await see(/^Saved\./);
  await restartApp('DueFollowUps', {view: 'upcoming'});
  await see('In 10 days');
  await see('Not sent yet');

  await setOffline(false);
  await seeNo('Not sent yet');
  await untilSaved([{findings: 'Half a sent'}, {}]);
  await open('FollowUpForm', {patientId: patient.id});
  expect((await field('Findings')).props.value).toBe('');
});

test('offline, an amendment keeps the original and an error gives the reminder back', async () => {
  const {id} = await therapist.post(`${patient.path}/follow-ups`, {
    date: day(-1),
    channel: 'phone',
    findings: 'Right knee swollen',
    nextDate: day(6),
  });
  await renderApp(therapist, 'FollowUpDetail', {
    patientId: patient.id,
    followUpId: id,
  });
  await setOffline(true);
  await tap('Amend');
  await fill('Findings', 'Left knee swollen');
  await fill('Reason for amending', 'Wrong side');
  await tap('Save amendment');
  await see('Original');
  await see('Right knee swollen');
  await see('Wrong side');

  await tap('Mark as entered in error');
  await fill('Reason', 'Wrong patient');
  await tap('Mark it');
  await see('Entered in error');
  await open('DueFollowUps');
  await see('Due today');

  await setOffline(false);
  await untilSaved([
    {
      findings: 'Left knee swollen',
      errorReason: 'Wrong patient',
      earlierVersions: [{findings: 'Right knee swollen'}],
    },
    {},
  ]);
  await untilReminder(day(0));
});

test('amendments to different fields from two phones are both kept', async () => {
  const {id: patientId, followUpId} = patient;
  await renderApp(therapist, 'FollowUpDetail', {patientId, followUpId});
  await tap('Amend');
  await fill('Findings', 'Walks with a frame');
  await therapist.post(`/follow-ups/${followUpId}/amendments`, {
    measurement: {name: 'Knee flexion', value: 95, unit: '°'},
  });
  await see(/^Last: 95°/);
  await tap('Save amendment');
  await untilSaved([
    {findings: 'Walks with a frame', measurement: {value: 95}},
  ]);
});

test('a note too old to be on the phone is fetched, and can be amended', async () => {
  for (let count = 0; count < 30; count++) {
    await therapist.post(`${patient.path}/follow-ups`, {
      date: day(-1),
      channel: 'phone',
      findings: 'Later',
      nextDate: day(4),
    });
  }
  await renderApp(therapist, 'FollowUpDetail', {
    patientId: patient.id,
    followUpId: patient.followUpId,
  });
  await see('Walks with a stick');
  await tap('Amend');
  await fill('Findings', 'Walks with a frame');
  await tap('Save amendment');
  await see('Original');
  await seeNo('Not sent yet');
  await see('Walks with a frame');
  await untilReminder(day(4));
});

test('a note that the server refuses is kept, mended and sent', async () => {
  await server.clock(`${day(-1)}T12:00:00Z`);
  await openForm();
  await fill('Findings', 'Phone clock runs fast');
  await tap('Save');
  await open('UnsentEdits');
  await see(/cannot be dated in the future/);
  await tap(/^Fix/);
  await control('Save');
  expect(currentScreen()).toBe('FollowUpForm');
  await pickDate('Date', day(-1));
  await tap('Save');
  await untilSaved([{date: day(-1), findings: 'Phone clock runs fast'}, {}]);
  await server.clock(null);
});
