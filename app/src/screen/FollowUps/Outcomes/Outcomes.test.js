import {
  control,
  fill,
  open,
  pickDate,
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
  patient = await patientDue(therapist, 'Ana Reyes', day(7), {
    measurements: [flexion(70)],
  });
});

const measure = (value) =>
  therapist.post(`${patient.path}/follow-ups`, {
    date: day(-1),
    channel: 'video',
    measurements: [flexion(value)],
  });

test('offline, a goal is set, shows as the target, and is met', async () => {
  await measure(100);
  await renderApp(therapist, 'PatientProfile', {patientId: patient.id});
  await setOffline(true);
  await tap('Add goal');
  await fill('Goal', 'Kneel in the garden');
  await tap('Measure it');
  await tap(/^Knee flexion, Degrees/);
  await fill('Target', '1200');
  await tap('Save');
  await see('Enter a number from -180 to 200.');
  await fill('Target', '120');
  await pickDate('By when', day(30));
  await tap('Save');
  await tap(/70° → 100° +target 120°/);
  await see('Knee flexion 120° · by 5 Feb 2027');
  await tap(/Kneel in the garden/);
  await tap('Mark as met');
  await see(/^Met 6 Jan 2027/);

  await setOffline(false);
  await waitFor(async () =>
    expect(await therapist.list(`${patient.path}/goals`)).toMatchObject([
      {state: 'met', target: 120, date: day(30)},
    ]),
  );
  await open('History', {patientId: patient.id, kind: 'goal'});
  await see('Goal met');
  await see('Goal set');
});

test('first and latest cover the whole course offline, however many notes there are', async () => {
  for (let value = 71; value <= 102; value++) await measure(value);
  await renderApp(therapist);
  await setOffline(true);
  await open('Outcomes', {patientId: patient.id});
  await see('70° → 102°');
});

test('Needs attention notes a measure that is worse twice, and a goal past its date', async () => {
  await measure(65);
  await measure(60);
  const ben = await patientDue(therapist, 'Ben Okoro', day(7));
  await therapist.post(`${ben.path}/goals`, {
    text: 'Drive again',
    date: day(-2),
  });
  await renderApp(therapist, 'NeedsAttention');
  await see(/Knee flexion is worse twice in a row: 70° → 65° → 60°/);
  await see(/Goal 2 days past its date: Drive again/);
  await tap('Review: Ben Okoro');
  await tap(/Drive again/);
  await tap('Change the goal');
  await pickDate('By when', day(14));
  await tap('Save');
  await control('Add goal');
  await tap('Back');
  await seeNo(/past its date/);
});
