// An SMS centre and a mail server on loopback, which keep what they are sent.
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import smpp from 'smpp';
import {SMTPServer} from 'smtp-server';

export const HANG = 'hang';

function smsCentre(state, certificate) {
  function bind(session, pdu) {
    state.binds.push(pdu);
    const isKnown = pdu.system_id === 'clinic' && pdu.password === 'p@ss';
    const status = isKnown ? 0 : smpp.ESME_RINVPASWD;
    session.send(pdu.response({command_status: status}));
  }

  function submit(session, pdu) {
    const answer = state.smsAnswers.shift() ?? 0;
    if (answer === HANG) return;
    const body = pdu.short_message.message;
    if (answer === 0) state.texts.push({to: pdu.destination_addr, body, pdu});
    session.send(pdu.response({command_status: answer}));
  }

  return smpp.createServer({...certificate}, (session) => {
    if (state.isDown) return session.destroy();
    session
      .on('error', () => {})
      .on('bind_transmitter', (pdu) => bind(session, pdu))
      .on('submit_sm', (pdu) =>
        state.isDown ? session.destroy() : submit(session, pdu),
      )
      .on('enquire_link', (pdu) => session.send(pdu.response()))
      .on('unbind', (pdu) => session.send(pdu.response()));
  });
}

function mailServer(state, certificate) {
  function reply(answer, done) {
    if (answer === HANG) return;
    done(answer && Object.assign(new Error('Refused'), {responseCode: answer}));
  }
  return new SMTPServer({
    ...certificate,
    authOptional: true,
    disabledCommands: certificate ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => reply(state.isDown ? 421 : null, done),
    onRcptTo: (_address, _session, done) =>
      reply(state.recipientAnswers.shift(), done),
    async onData(stream, {envelope, secure}, done) {
      state.mails.push({
        to: envelope.rcptTo.map(({address}) => address).join(),
        body: await text(stream),
        secure,
      });
      reply(state.dataAnswers.shift(), done);
    },
  }).on('error', () => {});
}

/** Each list of answers holds the next ones: a status, or HANG. With a `certificate`, both speak TLS. */
export async function startGateways({certificate} = {}) {
  const state = {
    texts: [],
    binds: [],
    mails: [],
    smsAnswers: [],
    recipientAnswers: [],
    dataAnswers: [],
    isDown: false,
  };
  const centre = smsCentre(state, certificate);
  const post = mailServer(state, certificate);
  centre.listen(0, '127.0.0.1');
  post.listen(0, '127.0.0.1');
  await Promise.all([
    once(centre, 'listening'),
    once(post.server, 'listening'),
  ]);
  const scheme = certificate ? 'ssmpp' : 'smpp';
  return Object.assign(state, {
    env: {
      SMPP_URL: `${scheme}://clinic:p%40ss@127.0.0.1:${centre.address().port}`,
      SMS_FROM: 'Rehab',
      SMS_COUNTRIES: 'GB',
      SMTP_URL: `smtp://127.0.0.1:${post.server.address().port}`,
      MAIL_FROM: 'rehab@example.org',
    },
    sessions: centre.sessions,
    stop() {
      centre.sessions.forEach((session) => session.destroy());
      centre.close();
      post.close();
    },
  });
}
