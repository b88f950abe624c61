import {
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
} from '../../../testing';
import {formatAs} from '../../utils/format';
import {day, patientDue} from './testing/caseload';

const server = withServer();
const flexion = (value) => ({name: 'Knee flexion', value, unit: '°'});

let therapist;
let patient;
beforeEach(async () => {
  therapist = await server.therapist();
  patient = await patientDue(therapist, 'Ana Reyes', day(0), {
    measurement: flexion(40),
  });
});

/** Amends the note offline, while another phone does `meanwhile` to it. */
async function amendTooLate(meanwhile, body) {
  const {id: patientId, followUpId} = patient;
  await renderApp(therapist, 'FollowUpDetail', {patientId, followUpId});
  await setOffline(true);
  await tap('Amend');
  await fill('Findings', 'Walks with a frame');
  await tap('3 days');
  await fill('Reason for amending', 'Wrong aid');
  await tap('Save amendment');
  await see('Original');
  await therapist.post(`/follow-ups/${followUpId}/${meanwhile}`, body);
  await setOffline(false);
  await open('UnsentEdits');
}

test('an amendment that the server refuses is edited, and sent once', async () => {
  await amendTooLate('amendments', {date: day(-3)});
  await see(/Choose a day after the date/);
  await open('DueFollowUps');
  await see('Due today');

  await open('UnsentEdits');
  await tap(/^Fix/);
  await see('This amendment was not saved');
  expect(await field('Findings')).toHaveDisplayValue('Walks with a frame');
  await see(formatAs('ddd D MMM YYYY', day(-3)));
  await tap('2 weeks');
  await tap('Save amendment');
  await waitFor(async () =>
    expect(
      await therapist.get(`/follow-ups/${patient.followUpId}`),
    ).toMatchObject({
      date: day(-3),
      findings: 'Walks with a frame',
      nextDate: day(11),
      earlierVersions: [{}, {replacedBecause: 'Wrong aid'}],
    }),
  );
  await seeNo('Discard');
});

test('an amendment to a note that was entered in error can only be discarded', async () => {
  await amendTooLate('entered-in-error');
  await see(/so it cannot be amended/);
  await see('Walks with a frame');
  await seeNo(/^Fix/);
});

test('the chart covers the whole course, and says when it cannot', async () => {
  for (let value = 61; value <= 90; value++) {
    await therapist.post(`${patient.path}/follow-ups`, {
      date: day(-1),
      channel: 'phone',
      findings: 'Later',
      measurement: flexion(value),
    });
  }
  await renderApp(therapist);
  await setOffline(true);
  await open('PatientProfile', {patientId: patient.id});
  await see('61° → 90°');
  await see(/^From the latest 30 follow-ups/);

  await setOffline(false);
  await see('40° → 90°');
  await seeNo(/^From the latest 30 follow-ups/);
});
