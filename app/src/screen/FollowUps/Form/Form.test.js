import {Dimensions, Linking} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {patientOnPlan} from '../../../../../server/features/sessions/testing/story';
import {publishActivity} from '../../../../../server/testing/activities';
import {
  control,
  field,
  fill,
  open,
  pickDate,
  pickTime,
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
} from '../../../../testing';
import {day, flexion, NOW, patientDue} from '../testing/caseload';

const server = withServer();

let therapist;
let patient;
beforeEach(async () => {
  await server.clock(NOW);
  therapist = await server.therapist();
  patient = await patientDue(therapist, 'Ana Reyes', day(0), {
    painScore: 6,
    measurements: [
      flexion(90),
      {name: 'Quadriceps strength', value: 4, unit: '/5', side: 'left'},
      {name: 'LEFS', value: 30, unit: '/80'},
    ],
  });
});

const openForm = () =>
  renderApp(therapist, 'FollowUpForm', {patientId: patient.id});
const untilSaved = (expected) =>
  waitFor(async () =>
    expect(await therapist.list(`${patient.path}/follow-ups`)).toMatchObject([
      expected,
      {},
    ]),
  );
const untilBooked = (booking) =>
  waitFor(async () =>
    expect(await therapist.list('/follow-ups/due')).toMatchObject([booking]),
  );
const book = (nextDate) =>
  therapist.put(`${patient.path}/next-follow-up`, {nextDate});

test('a review is one number a row, and rows left empty are not saved', async () => {
  await openForm();
  await see(/Walks with a stick/);
  await see('Last 90°, 27 Dec');
  await tap('Save');
  await see('Write what you found, or give pain or a measure.');
  await tap(/^3$/);
  await fill('Knee flexion', '112,5');
  await fill('LEFS', '');
  await fill('Quadriceps strength, left', '6');
  await tap('Save');
  await see('Enter a grade from 0 to 5, such as 4 or 4+.');
  await fill('Quadriceps strength, left', '4+');
  await tap('2 weeks');
  await tap('Save');
  await see('Saved. Next follow-up: Wed 20 Jan.');
  await untilSaved({
    date: day(0),
    channel: 'video',
    painScore: 3,
    nextDate: day(14),
    measurements: [flexion(112.5), {value: '4+', side: 'left'}],
  });
});

test('a measure comes from the catalogue or is the therapist’s own, with its unit, offline too', async () => {
  await openForm();
  await setOffline(true);
  await tap('Add a measure');
  await fill('Search the measures', 'knee ext');
  await tap(/^Knee extension, right/);
  await see('Short of straight is negative');
  await fill('Knee extension, right', '-5');
  await tap('Add a measure');
  await fill('Search the measures', 'Knee girth');
  await tap('Your own measure');
  await tap('cm');
  await tap('Lower');
  await tap('Add');
  await fill('Knee girth', '41');
  await tap('Save');
  await setOffline(false);
  await untilSaved({
    measurements: [
      {name: 'Knee extension', side: 'right', value: -5, unit: '°'},
      {name: 'Knee girth', value: 41, unit: 'cm', better: 'lower'},
    ],
  });
  expect(
    (await therapist.get('/me/follow-up-settings')).measures,
  ).toMatchObject([{name: 'Knee girth'}]);
});

test('an unplanned call starts on Keep, is filed as a call, and leaves the booking', async () => {
  await therapist.patch(patient.path, {phone: '+44 7700 900123'});
  await book('2027-01-15');
  await openForm();
  expect(await control('Keep 15 Jan')).toBeChecked();
  await see('Video · Today');
  Linking.openURL.mockResolvedValueOnce();
  await tap('Call Ana Reyes');
  await see('Phone · Today');
  await tap('No answer');
  await see('The booking stays on Fri 15 Jan');
  await tap('No answer');
  await tap('Last findings');
  await tap(/^Continue with the current/);
  await tap('Save');
  await untilSaved({
    channel: 'phone',
    findings: 'Walks with a stick Continue with the current plan.',
  });
  await untilBooked({nextDate: '2027-01-15'});
});

test('no answer offers a retry, and without one leaves the booking alone', async () => {
  await openForm();
  await tap('No answer');
  await see('Try again: Thu 7 Jan');
  await tap('1 day');
  await see('The booking stays on Wed 6 Jan');
  await tap('Save');
  await untilSaved({outcome: 'no-answer', nextDate: null, measurements: []});
  await open('DueFollowUps');
  await see(/No answer$/);
  await untilBooked({nextDate: day(0)});
});

test('no answer leaves an appointment of later today in place', async () => {
  await therapist.put(`${patient.path}/next-follow-up`, {
    nextDate: day(0),
    time: '23:00',
  });
  await openForm();
  await tap('No answer');
  await tap('Save');
  await untilSaved({outcome: 'no-answer', nextDate: null});
});

test('a patient who comes before their time completes the booking with one tap', async () => {
  await therapist.put(`${patient.path}/next-follow-up`, {
    nextDate: day(0),
    time: '23:00',
  });
  await openForm();
  await tap('Done early');
  await tap('No answer');
  await see('The booking stays on Wed 6 Jan, 23:00');
  await seeNo('Done early');
  await tap('No answer');
  await tap('SOAP headings');
  await tap('Done early');
  await see('This completes the booking. No next one yet.');
  await tap('Save');
  await untilSaved({findings: 'Subjective:\nObjective:\nAssessment:\nPlan:'});
  expect((await therapist.get(patient.path)).nextFollowUp).toBeNull();
});

test('a note or a discharge that takes away a reminded booking says to tell the patient', async () => {
  const {id, path} = await server.linkedPatient(therapist);
  await therapist.put(`${path}/next-follow-up`, {
    nextDate: day(1),
    remindPatient: true,
  });
  const warning = /^They may have had the reminder for Thu 7 Jan/;
  await renderApp(therapist, 'FollowUpForm', {patientId: id});
  await tap('1 week');
  await see(warning);
  await tap('Keep 7 Jan');
  await seeNo(warning);
  await open('DischargePatient', {patientId: id});
  await see(warning);
  await tap(/^Keep the follow-up/);
  await seeNo(warning);
});

test('quick dates skip days off, and follow the note’s date and the settings', async () => {
  await openForm();
  await tap('3 days');
  await see('Next follow-up: Mon 11 Jan');
  await tap(/^Channel and date/);
  await pickDate('Date', day(-1));
  await see('Next follow-up: Fri 8 Jan');
  await tap('Edit phrases');
  await tap('Friday');
  await fill('Phrase 1', 'Wound dry.');
  await tap('Save');
  await see('Next follow-up: Mon 11 Jan');
  await tap('Wound dry.');
  await tap('6 weeks');
  await tap('Save');
  await untilSaved({findings: 'Wound dry.', date: day(-1), nextDate: day(41)});
});

test('a booking takes a time and a purpose, and a clash is pointed out', async () => {
  const other = await therapist.post('/patients', {name: 'Ben Okoro'});
  await therapist.put(`/patients/${other.id}/next-follow-up`, {
    nextDate: day(1),
    time: '14:15',
  });
  const activity = await publishActivity(await server.reviewer(), {
    title: 'Gait lab',
    startsAt: `${day(0)}T13:00:00Z`,
    endsAt: `${day(2)}T13:00:00Z`,
  });
  await activity.signUp(therapist);
  await openForm();
  await fill('Findings', 'Wound is red');
  await tap('Choose a date and time');
  await pickDate('Day', day(1));
  await pickTime('Time', '14:30');
  await see('Ben Okoro is booked at 14:15 that day.');
  await see('You signed up for “Gait lab” at that time.');
  await fill('Purpose', 'Check the wound');
  await tap('Set the date');
  await see('Next follow-up: Thu 7 Jan, 14:30');
  await tap('Save');
  await waitFor(async () =>
    expect((await therapist.list('/follow-ups/due'))[1]).toMatchObject({
      time: '14:30',
      purpose: 'Check the wound',
    }),
  );
});

test('on a short screen with large text, the next date is chosen in the page', async () => {
  const screenSize = jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({width: 320, height: 568, scale: 2, fontScale: 2});
  await openForm();
  await fill('Findings', 'Walks unaided');
  const page = screen
    .UNSAFE_getAllByType(KeyboardAwareScrollView)
    .findLast(({props}) => !props.horizontal);
  expect(within(page).getByText('1 wk')).toBeTruthy();
  await tap('1 week');
  await tap('Save');
  await untilBooked({nextDate: day(7)});
  screenSize.mockRestore();
});

test('a draft finished a week later is dated then, and saved offline it is sent once', async () => {
  await openForm();
  await fill('Findings', 'Half a sent');
  await fill('LEFS', '41');
  await tap('1 week');
  await server.clock(`${day(7)}T12:00:00Z`);
  await restartApp('FollowUpForm', {patientId: patient.id});
  await see('This is the draft that you left.');
  await see('Next follow-up: Wed 20 Jan');
  await setOffline(true);
  await tap('Save');
  await see(/^Saved\./);
  await restartApp('DueFollowUps', {view: 'upcoming'});
  await see('Not sent yet');

  await setOffline(false);
  await seeNo('Not sent yet');
  await untilSaved({
    findings: 'Half a sent',
    date: day(7),
    nextDate: day(14),
    measurements: [{name: 'LEFS', value: 41}],
  });
  await open('FollowUpForm', {patientId: patient.id});
  expect((await field('Findings')).props.value).toBe('');
});

test('the briefing has unread comments, open alerts, contraindications and the time since surgery', async () => {
  const story = await patientOnPlan(server, day(0));
  await story.therapist.patch(story.path, {
    surgeryDate: day(-30),
    contraindications: 'Pacemaker',
  });
  await story.record(story.exercise, 0, {
    painAfter: 8,
    comment: 'My calf is hot and swollen',
  });
  await renderApp(story.therapist, 'FollowUpForm', {patientId: story.id});
  await see(/^4 weeks since surgery/);
  await see(/^Unread, 6 Jan: .My calf is hot and swollen/);
  await see(/^Pain.*8/);
  await see('Contraindications: Pacemaker');
});

test('the folded briefing has every contraindication, hold and pause whole', async () => {
  const story = await patientOnPlan(server, day(0));
  const {therapist: own, path} = story;
  await own.patch(path, {contraindications: 'Numb scar\nEpilepsy\nThrombosis'});
  await own.post(`${path}/hold`, {});
  await own.post(`${path}/pause`, {from: day(0), until: day(6)});
  await renderApp(own, 'FollowUpForm', {patientId: story.id});
  const line = await screen.findByText(
    'Contraindications: Numb scar · Epilepsy · Thrombosis',
  );
  expect(line.props.numberOfLines).toBeUndefined();
  await see('On hold: Electrotherapy');
  await see('Paused until 12 Jan');
});
