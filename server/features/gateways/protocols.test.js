// The senders against servers that speak TLS, refuse, hang and throttle.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import smpp from 'smpp';
import {ownCertificate} from '../../testing/certificate.js';
import {HANG, startGateways} from '../../testing/gateways.js';
import * as mail from './mail.js';
import * as sms from './sms.js';

const certificate = await ownCertificate();
const MESSAGE = {
  id: 'one',
  subject: 'Code',
  body: '123456 is your code',
  expiresAt: '2027-01-06T12:10:00.000Z',
};

async function texting(t, {query = '', ...settings} = {}) {
  const gateways = await startGateways({certificate});
  const url = gateways.env.SMPP_URL + query;
  const sender = sms.openSender({url, from: 'Rehab', ...settings});
  t.after(() => sender.close().then(gateways.stop));
  return [
    gateways,
    () => sender.send({...MESSAGE, recipient: '+447700900111'}),
  ];
}

async function mailing(t, query = '') {
  const gateways = await startGateways({certificate});
  t.after(gateways.stop);
  const {SMTP_URL: url, MAIL_FROM: from} = gateways.env;
  const sender = mail.openSender({url: url + query, from});
  return [
    gateways,
    () => sender.send({...MESSAGE, recipient: 'ana@example.org'}),
  ];
}

test('texts share one bind at version 3.4, in the default alphabet, with a validity period', async (t) => {
  const [{binds, texts}, send] = await texting(t, {query: '?system_type=OTP'});
  await Promise.all([send(), send(), send(), send()]);
  await send();
  assert.deepEqual(
    binds.map((pdu) => [pdu.interface_version, pdu.system_type]),
    [[0x34, 'OTP']],
  );
  assert.equal(texts.length, 5);
  assert.equal(texts[0].pdu.data_coding, 0);
  assert.equal(texts[0].pdu.validity_period.toISOString(), MESSAGE.expiresAt);
});

for (const [from, types] of [
  ['Rehab', [5, 0]],
  ['61234', [3, 0]],
  ['+447700900000', [1, 1]],
]) {
  test(`the sender ${from} has its own type of number`, async (t) => {
    const [{texts}, send] = await texting(t, {from});
    await send();
    const [{pdu}] = texts;
    assert.deepEqual([pdu.source_addr_ton, pdu.source_addr_npi], types);
  });
}

test('a throttled text may go again, and a refused one may not', async (t) => {
  const [{smsAnswers, binds}, send] = await texting(t);
  smsAnswers.push(smpp.ESME_RTHROTTLED, smpp.ESME_RINVDSTADR);
  await assert.rejects(send(), {code: 'ESME_RTHROTTLED', isFinal: false});
  await assert.rejects(send(), {code: 'ESME_RINVDSTADR', isFinal: true});
  await send();
  assert.equal(binds.length, 1);
});

test("the centre's keep-alive is answered, and after its unbind a new bind is made", async (t) => {
  const [{sessions, binds}, send] = await texting(t);
  await send();
  const [session] = sessions;
  const asked = (command) =>
    new Promise((resolve) => session[command](resolve));
  assert.equal((await asked('enquire_link')).command, 'enquire_link_resp');
  await Promise.all([
    asked('unbind'),
    new Promise((resolve) => session.on('close', resolve)),
  ]);
  await send();
  assert.equal(binds.length, 2);
});

test('a centre that hangs is given up, and bound anew', async (t) => {
  const [{smsAnswers, texts}, send] = await texting(t, {patienceMs: 1500});
  smsAnswers.push(HANG);
  await assert.rejects(send(), {
    code: 'no answer to submit_sm',
    isFinal: false,
  });
  await send();
  assert.equal(texts.length, 1);
});

test('a relay on loopback may have its own certificate, and a check that fails names the cause', async (t) => {
  const [{mails}, send] = await mailing(t);
  await send();
  assert.equal(mails[0].secure, true);
  const [, strictly] = await mailing(t, '?tls.rejectUnauthorized=true');
  await assert.rejects(strictly(), {code: /self.signed certificate/});
});

test('a deferred mail may go again, and a refused one may not', async (t) => {
  const [{recipientAnswers}, send] = await mailing(t);
  recipientAnswers.push(451, 550);
  await assert.rejects(send(), {code: 'SMTP 451 to RCPT TO', isFinal: false});
  await assert.rejects(send(), {code: 'SMTP 550 to RCPT TO', isFinal: true});
});

test('a mail goes again after silence before DATA, and not after it', async (t) => {
  const [gateways, send] = await mailing(t, '?socketTimeout=1500');
  gateways.recipientAnswers.push(HANG);
  await assert.rejects(send(), {code: /ETIMEDOUT/, isFinal: false});
  gateways.dataAnswers.push(HANG);
  await assert.rejects(send(), {code: 'no reply after DATA', isFinal: true});
  assert.equal(gateways.mails.length, 1);
});
