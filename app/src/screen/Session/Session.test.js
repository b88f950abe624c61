import {NOON, TODAY} from '../../../../server/testing/time';
import {patientOnPlan} from '../../../../server/features/sessions/testing/story';
import {
  field,
  fill,
  holdNextAnswer,
  open,
  renderApp,
  restartApp,
  see,
  seeNo,
  setOffline,
  tap,
  waitFor,
  withServer,
} from '../../../testing';

const server = withServer({now: NOON});
const start = () => patientOnPlan(server, TODAY, {began: -30});
const paramsOf = ({patientId, id}) => ({patientId, sessionId: id});
const feedbackOn = async ({therapist}, {id}) =>
  (await therapist.get(`/sessions/${id}`)).feedback;
const expectMessage = (text) =>
  waitFor(async () =>
    expect(await field('Your message')).toHaveDisplayValue(text),
  );

let secondsPassed = 0;

// A journal tells of a change to an older day by the time at which it was read.
async function writeElsewhere({therapist}, {id}, feedback) {
  secondsPassed += 1;
  await server.clock(
    new Date(Date.parse(NOON) + secondsPassed * 1000).toISOString(),
  );
  await therapist.put(`/sessions/${id}/feedback`, {feedback});
}

test('shows the device log, pain, comment and an acknowledged note', async () => {
  const story = await start();
  const session = await story.record(story.electro, 0, {
    painBefore: 2,
    painAfter: 4,
    comment: 'It stung.',
  });
  await story.reportRun(session, {peakMa: 90, minutes: 4.5, aborted: true});
  const [{id}] = await story.therapist.list('/alerts');
  await story.therapist.post(`/alerts/${id}/acknowledge`, {note: 'New pads'});
  await renderApp(story.therapist, 'SessionDetail', paramsOf(session), {
    timeZone: 'Europe/Berlin',
  });

  await see('Peak 90 mA, above the cap of 40 mA');
  await see(/4\.5.min$/);
  await see('Stopped early');
  await seeNo('Done');
  await see(/Times are the patient's, in UTC$/);
  await see('Risen · 4 of 10');
  await see('It stung.');
  await see('New pads');
  await see('Pain alert');
});

test('a pain score that was corrected after its alert says so', async () => {
  const story = await start();
  await story.record(story.exercise, 0, {painAfter: 8});
  const session = await story.record(story.exercise, 0, {painAfter: 3});
  await renderApp(story.therapist, 'SessionDetail', paramsOf(session));
  await see('Corrected: pain after was first given as 8 of 10.');
});

test('a note stays when a worse reading reopens its alert', async () => {
  const story = await start();
  const session = await story.record(story.exercise, 0, {painAfter: 7});
  const [{id}] = await story.therapist.list('/alerts');
  await story.therapist.post(`/alerts/${id}/acknowledge`, {note: 'Ice it'});
  await story.record(story.exercise, 0, {painAfter: 9});
  await renderApp(story.therapist, 'SessionDetail', paramsOf(session));

  await see('Worse since you acknowledged it');
  await see('Ice it');
  await see(/^Pain alert\s· Pain 7\s· /);
});

test('feedback survives a restart as a draft, and goes out on reconnecting', async () => {
  const story = await start();
  const session = await story.record(story.exercise, 0, {setsDone: 1});
  await renderApp(story.therapist, 'SessionDetail', paramsOf(session));
  await see('1 set');
  await setOffline(true);
  await fill('Your message', 'Try two');
  await restartApp('SessionDetail', paramsOf(session));
  await expectMessage('Try two');
  await tap('Send feedback');
  await see('Waiting to be sent');
  await fill('Your message', 'Try two sets');
  await tap('Update feedback');
  await see('Waiting to be sent');

  await setOffline(false);
  await see(/^Sent \d/);
  expect(await feedbackOn(story, session)).toBe('Try two sets');
});

test("an older session is fetched, and follows another phone's feedback", async () => {
  const story = await start();
  const session = await story.record(story.exercise, -25);
  await renderApp(story.therapist, 'SessionDetail', paramsOf(session));
  await fill('Your message', 'Good start');
  await tap('Send feedback');
  await see(/^Sent \d/);
  await expectMessage('Good start');

  await writeElsewhere(story, session, 'Very good start');
  await expectMessage('Very good start');
});

test('a change is not missed while an earlier answer is on its way', async () => {
  const story = await start();
  const session = await story.record(story.exercise, -25);
  await renderApp(story.therapist, 'SessionDetail', paramsOf(session));
  await expectMessage('');
  const held = holdNextAnswer(`/sessions/${session.id}`);
  await writeElsewhere(story, session, 'First');
  const letArrive = await held;
  await writeElsewhere(story, session, 'Second');
  // The new name shows that the phone has heard of all before it.
  await story.therapist.patch(`/patients/${story.id}`, {name: 'New Name'});
  await see(/New Name/);
  letArrive();
  await expectMessage('Second');
});

test('feedback written on two phones keeps both texts', async () => {
  const story = await start();
  const session = await story.record(story.exercise, 0);
  await renderApp(story.therapist, 'SessionDetail', paramsOf(session));
  await setOffline(true);
  await fill('Your message', 'From this phone');
  await tap('Send feedback');
  await story.therapist.put(`/sessions/${session.id}/feedback`, {
    feedback: 'From the other',
  });
  await setOffline(false);

  await see('Not sent. Review it in unsent edits');
  await expectMessage('From this phone');
  expect(await feedbackOn(story, session)).toBe('From the other');
});

test('an older session that was never opened needs a connection', async () => {
  const story = await start();
  const session = await story.record(story.exercise, -25);
  await renderApp(story.therapist);
  await setOffline(true);
  await open('SessionDetail', paramsOf(session));
  await see('This could not be loaded');
  await setOffline(false);
  await seeNo('This could not be loaded');
  await see('Bridge');
});
