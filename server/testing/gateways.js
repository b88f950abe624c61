// An SMS centre and a mail server on loopback, which keep what they are sent.
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import smpp from 'smpp';
import {SMTPServer} from 'smtp-server';

export async function startGateways() {
  const state = {texts: [], mails: [], isDown: false};
  const centre = smpp.createServer((session) => {
    if (state.isDown) return session.destroy();
    session.on('error', () => {});
    session.on('bind_transmitter', (pdu) => {
      const isKnown = pdu.system_id === 'clinic' && pdu.password === 'p@ss';
      session.send(
        pdu.response({command_status: isKnown ? 0 : smpp.ESME_RBINDFAIL}),
      );
    });
    session.on('submit_sm', (pdu) => {
      state.texts.push({
        to: pdu.destination_addr,
        body: pdu.short_message.message,
      });
      session.send(pdu.response());
    });
    session.on('unbind', (pdu) => session.send(pdu.response()));
  });
  const post = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) =>
      done(state.isDown ? new Error('Down') : null),
    async onData(stream, {envelope}, done) {
      state.mails.push({
        to: envelope.rcptTo.map(({address}) => address).join(),
        body: await text(stream),
      });
      done();
    },
  }).on('error', () => {});
  centre.listen(0, '127.0.0.1');
  post.listen(0, '127.0.0.1');
  await Promise.all([
    once(centre, 'listening'),
    once(post.server, 'listening'),
  ]);
  return Object.assign(state, {
    env: {
      SMPP_URL: `smpp://clinic:p%40ss@127.0.0.1:${centre.address().port}`,
      SMS_FROM: 'Rehab',
      SMTP_URL: `smtp://127.0.0.1:${post.server.address().port}`,
      MAIL_FROM: 'rehab@example.org',
    },
    stop() {
      centre.close();
      post.close();
    },
  });
}
