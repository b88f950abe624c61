import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import smpp from 'smpp';
import {publishActivity} from '../../testing/activities.js';
import {startGateways} from '../../testing/gateways.js';
import {runCommand, startServerProcess} from '../../testing/process.js';
import {until} from '../../testing/until.js';

const gateways = await startGateways();
const {env} = gateways;
const real = await startServerProcess({command: ['serve'], env});
const standIn = await startServerProcess({env});
after(() => Promise.all([real.stop(), standIn.stop(), gateways.stop()]));

const sentTo = (messages, to) =>
  messages.filter((message) => message.to === to);
const firstTo = (messages, to) => until(() => sentTo(messages, to)[0]);
const codeIn = ({body}) => body.match(/(\d{6}) is your/)[1];

/** Registers and confirms the address, and takes that mail out of the box. */
async function confirmedAccount() {
  const account = await real.register();
  const {email} = account.login;
  await account.post('/me/email', {email});
  const mail = await firstTo(gateways.mails, email);
  gateways.mails.splice(gateways.mails.indexOf(mail), 1);
  await account.post('/me/email/confirmation', {email, code: codeIn(mail)});
  return account;
}

test('a code goes by SMS, and 000000 is no way in', async () => {
  const phone = '+447400123111';
  await real.guest.post('/auth/code', {phone});
  const code = codeIn(await firstTo(gateways.texts, '447400123111'));
  const wrong = await real.guest.send('POST', '/auth/verify', {
    phone,
    code: '000000',
  });
  assert.equal(wrong.status, 422);
  const {account} = await real.guest.post('/auth/verify', {phone, code});
  assert.equal(account.phone, phone);
});

test('a mailed code sets a new password and signs every device out', async () => {
  const account = await confirmedAccount();
  const {email} = account.login;
  await real.guest.post('/auth/reset-code', {email: 'nobody@example.org'});
  await real.guest.post('/auth/reset-code', {email});
  const code = codeIn(await firstTo(gateways.mails, email));
  const password = 'a new password';
  await real.guest.post('/auth/reset', {email, code, password});
  assert.equal((await account.send('GET', '/me')).status, 401);
  assert.ok((await real.guest.post('/auth/sign-in', {email, password})).token);
  assert.deepEqual(sentTo(gateways.mails, 'nobody@example.org'), []);
});

test('an outage blocks no request, and the message goes once afterwards', async () => {
  const {login} = await confirmedAccount();
  gateways.isDown = true;
  await real.guest.post('/auth/code', {phone: '+447400123222'});
  await real.guest.post('/auth/reset-code', {email: login.email});
  await until(
    () => /sms gateway/.test(real.log()) && /mail gateway/.test(real.log()),
  );
  gateways.isDown = false;
  await firstTo(gateways.texts, '447400123222');
  await firstTo(gateways.mails, login.email);
  assert.equal(sentTo(gateways.texts, '447400123222').length, 1);
  assert.equal(sentTo(gateways.mails, login.email).length, 1);
  assert.doesNotMatch(real.log(), /7400123|example\.org/);
});

test("codes go only to mobile numbers in the operator's countries", async () => {
  for (const [phone, reason] of [
    ['+449012345678', /not a mobile/],
    ['+442071234567', /not a mobile/],
    ['+4915123456789', /only to numbers in: United Kingdom/],
  ]) {
    const {status, body} = await real.guest.send('POST', '/auth/code', {phone});
    assert.equal(status, 422);
    assert.match(body.error.fields.phone, reason);
  }
});

test('a refused text is not sent again, a throttled one is, and the log names both causes', async () => {
  gateways.smsAnswers.push(smpp.ESME_RINVDSTADR, smpp.ESME_RTHROTTLED);
  await real.guest.post('/auth/code', {phone: '+447400123333'});
  await until(() => /ESME_RINVDSTADR/.test(real.log()));
  await real.guest.post('/auth/code', {phone: '+447400123444'});
  await firstTo(gateways.texts, '447400123444');
  assert.match(real.log(), /ESME_RTHROTTLED/);
  assert.deepEqual(sentTo(gateways.texts, '447400123333'), []);
});

test('a moved activity sends a notice to those who signed up', async () => {
  const therapist = await standIn.therapist();
  const activity = await publishActivity(await standIn.reviewer(), {
    startsAt: '2099-03-10T09:00:00Z',
    endsAt: '2099-03-10T12:00:00Z',
  });
  await activity.signUp(therapist);
  await activity.edit({location: 'Hall B'});
  const {body} = await firstTo(gateways.mails, therapist.login.email);
  assert.match(body, /activities has changed/);
});

test('the running server sends the notices of a command whose shell has no gateway', async () => {
  const therapist = await standIn.therapist();
  const activity = await publishActivity(await standIn.reviewer(), {
    startsAt: '2099-03-10T09:00:00Z',
    endsAt: '2099-03-10T12:00:00Z',
  });
  await activity.signUp(therapist);
  const {code, stderr} = await runCommand(standIn.database, [
    'activity',
    'cancel',
    activity.id,
  ]);
  assert.equal(code, 0, stderr);
  const {body} = await firstTo(gateways.mails, therapist.login.email);
  assert.match(body, /activities has changed/);
});

test('a notice names no patient, and follows the settings', async () => {
  const [silenced, listening] = [
    await standIn.therapist(),
    await standIn.therapist(),
  ];
  await silenced.patch('/me', {notifications: {consultations: false}});
  for (const therapist of [silenced, listening]) {
    const {companion} = await standIn.linkedPatient(therapist, {
      name: 'Zebedee',
    });
    await companion.post('/companion/consultations');
  }
  const {body} = await firstTo(gateways.mails, listening.login.email);
  assert.match(body, /consultation request/);
  assert.doesNotMatch(body, /Zebedee/);
  assert.deepEqual(sentTo(gateways.mails, silenced.login.email), []);
});
