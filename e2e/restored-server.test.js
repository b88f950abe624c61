import {test} from 'node:test';
import {patientOnPlan} from '../server/features/sessions/testing/story.js';
import {copyFolderOf} from '../server/testing/snapshot.js';
import {startApp} from './support/index.js';

const TODAY = '2027-03-10';
const now = `${TODAY}T12:00:00.000Z`;

const {server, openPhone} = await startApp();
await server.clock(now);

test('after a copy of the database is put back, the phone says what is gone', async (t) => {
  const {therapist, path, exercise, record} = await patientOnPlan(
    server,
    TODAY,
  );
  const phone = await openPhone(t, therapist, {now, width: 320, height: 640});
  const putBack = await copyFolderOf(server);
  await record(exercise, 0, {painAfter: 3});
  await therapist.patch(path, {contraindications: 'Pacemaker fitted in 2024'});
  await therapist.post(`${path}/follow-ups`, {
    date: TODAY,
    channel: 'phone',
    findings: `The wound is dry. ${'It is healing. '.repeat(30)}Stitches out.`,
  });
  await therapist.post('/learning/entries', {
    title: 'Taping course',
    date: TODAY,
    hours: 2,
  });
  await phone.tap(/^Test Patient/);
  await phone.see(/The wound is dry/);

  await putBack();
  await phone.tap(/^The server was restored/);
  await phone.see('Pacemaker fitted in 2024');
  await phone.see(/The wound is dry.*Stitches out/);
  await phone.see(/Taping course/);
  await phone.shot('server-losses');
  await phone.tap('I have dealt with these');
  await phone.tap('Clear the list');
  await phone.seeNo(/^The server was restored/);
});
