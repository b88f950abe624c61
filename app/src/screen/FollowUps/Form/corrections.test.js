import {
  control,
  field,
  fill,
  open,
  renderApp,
  see,
  seeNo,
  setOffline,
  tap,
  waitFor,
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
    measurements: [flexion(40)],
  });
});

const openNote = (followUpId = patient.followUpId) =>
  renderApp(therapist, 'FollowUpDetail', {patientId: patient.id, followUpId});
const record = (note) =>
  therapist.post(`${patient.path}/follow-ups`, {
    date: day(-1),
    channel: 'phone',
    findings: 'Later',
    ...note,
  });
const amendElsewhere = (changes) =>
  therapist.post(`/follow-ups/${patient.followUpId}/amendments`, changes);
const untilNote = (expected, id = patient.followUpId) =>
  waitFor(async () =>
    expect(await therapist.get(`/follow-ups/${id}`)).toMatchObject(expected),
  );
const booked = async () => (await therapist.get(patient.path)).nextFollowUp;

test('offline, an amendment keeps the original and an error gives the booking back', async () => {
  const {id} = await record({findings: 'Right knee swollen', nextDate: day(6)});
  await openNote(id);
  await setOffline(true);
  await tap('Amend');
  await fill('Reason for amending', 'Wrong side');
  await tap('Save amendment');
  await see(/^Nothing is changed yet/);
  await fill('Findings', 'Left knee swollen');
  await tap('Save amendment');
  await see('Original');
  await see('Right knee swollen');
  await see('Wrong side');

  await tap('Mark as entered in error');
  await fill('Reason', 'Wrong patient');
  await tap('Mark it');
  await see('Entered in error');
  await open('DueFollowUps');
  await see('Due 1');

  await setOffline(false);
  await untilNote(
    {
      findings: 'Left knee swollen',
      errorReason: 'Wrong patient',
      earlierVersions: [{findings: 'Right knee swollen'}],
    },
    id,
  );
  expect(await booked()).toBe(day(0));
});

test('after rescheduling, the form says that an amended next date leaves the booking', async () => {
  await therapist.put(`${patient.path}/next-follow-up`, {nextDate: day(9)});
  await openNote();
  await tap('Amend');
  await tap('4 weeks');
  await see('A later decision stands: Fri 15 Jan');
  await tap('Save amendment');
  await untilNote({nextDate: day(19)});
  expect(await booked()).toBe(day(9));
});

test('amendments to different fields from two phones are both kept', async () => {
  await openNote();
  await tap('Amend');
  await fill('Findings', 'Walks with a frame');
  await amendElsewhere({measurements: [flexion(95)]});
  await waitFor(async () =>
    expect(await field('Knee flexion')).toHaveDisplayValue('95'),
  );
  await tap('Save amendment');
  await untilNote({
    findings: 'Walks with a frame',
    measurements: [{value: 95}],
  });
});

test('a note too old to be on the phone is amended, and the history follows', async () => {
  for (let count = 0; count < 30; count++) await record();
  await renderApp(therapist, 'History', {patientId: patient.id});
  await fill('Search the history', 'walks');
  await tap(/Walks with a stick/);
  await tap('Amend');
  await fill('Findings', 'Walks with a frame');
  await tap('Save amendment');
  await see('Original');
  await seeNo('Not sent yet');
  await tap('Back');
  await see('Walks with a frame');
  await fill('Search the history', 'stick');
  await see('Before it was amended: Walks with a stick');
});

test('every version of a note that was amended often is read, and offline it says what is missing', async () => {
  for (let number = 2; number <= 6; number++)
    await amendElsewhere({findings: `Words ${number}`});
  await renderApp(therapist);
  await setOffline(true);
  await open('FollowUpDetail', {
    patientId: patient.id,
    followUpId: patient.followUpId,
  });
  await see('2 more versions need a connection.');
  await see('Walks with a stick');
  await setOffline(false);
  await see('Words 2');
  await seeNo(/more versions/);
});

/** Amends the note offline, while another phone does `meanwhile` to it. */
async function amendTooLate(meanwhile, body) {
  await openNote();
  await setOffline(true);
  await tap('Amend');
  await fill('Findings', 'Walks with a frame');
  await tap('3 days');
  await fill('Reason for amending', 'Wrong aid');
  await tap('Save amendment');
  await see('Original');
  await therapist.post(`/follow-ups/${patient.followUpId}/${meanwhile}`, body);
  await setOffline(false);
  await open('UnsentEdits');
}

test('an amendment that the server refuses is edited, and sent once', async () => {
  await amendTooLate('amendments', {date: day(-2)});
  await see(/Choose a day after the date/);
  await open('DueFollowUps');
  await see('Due 1');

  await open('UnsentEdits');
  await tap(/^Fix/);
  await see('This amendment was not saved');
  expect(await field('Findings')).toHaveDisplayValue('Walks with a frame');
  await see('Video · Mon 4 Jan');
  await tap('2 weeks');
  await tap('Save amendment');
  await untilNote({
    date: day(-2),
    findings: 'Walks with a frame',
    nextDate: day(12),
    earlierVersions: [{}, {replacedBecause: 'Wrong aid'}],
  });
  await seeNo('Discard');
});

test('an amendment to a note that was entered in error can only be discarded', async () => {
  await amendTooLate('entered-in-error');
  await see(/so it cannot be amended/);
  await see('Walks with a frame');
  await seeNo(/^Fix/);
});

test('a note that the server refuses is kept, mended and sent', async () => {
  await renderApp(therapist, 'FollowUpForm', {patientId: patient.id});
  await setOffline(true);
  await fill('Findings', 'Written before the clock was put back');
  await tap('1 week');
  await tap('Save');
  await see(/^Saved\./);
  await server.clock(`${day(-1)}T12:00:00Z`);
  await setOffline(false);
  await open('UnsentEdits');
  await see(/cannot be dated in the future/);
  await tap(/^Fix/);
  await control('Save');
  await server.clock(NOW);
  await therapist.patch(patient.path, {
    notes: 'So that the phone reads the clock again',
  });
  await see('Video · Today');
  await tap('Save');
  await waitFor(async () => expect(await booked()).toBe(day(7)));
  expect(await therapist.list(`${patient.path}/follow-ups`)).toHaveLength(2);
});
