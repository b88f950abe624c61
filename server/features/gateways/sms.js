import {once} from 'node:events';
import smpp from 'smpp';

const PATIENCE_MS = 15_000;

const numbered = (side, number) => ({
  [`${side}_addr_ton`]: /^\+?\d+$/.test(number)
    ? smpp.TON.INTERNATIONAL
    : smpp.TON.ALPHANUMERIC,
  [`${side}_addr_npi`]: /^\+?\d+$/.test(number)
    ? smpp.NPI.ISDN
    : smpp.NPI.UNKNOWN,
});

async function ask(session, command, fields, signal) {
  session[command](fields);
  const [{command_status: status}] = await once(session, `${command}_resp`, {
    signal,
  });
  if (status === 0) return;
  const code = `SMPP_${status}`;
  throw Object.assign(new Error(`The gateway answered ${code}.`), {code});
}

/** Sends one SMS of at most 160 characters, on a connection of its own. */
export async function send({url, from}, {recipient, body}) {
  const {username, password} = new URL(url);
  const session = smpp.connect({url});
  const ended = new AbortController();
  const deadline = setTimeout(() => ended.abort(), PATIENCE_MS);
  session.on('close', () => ended.abort()).on('error', () => ended.abort());
  const login = {
    system_id: decodeURIComponent(username),
    password: decodeURIComponent(password),
  };
  const message = {
    ...numbered('source', from),
    ...numbered('dest', recipient),
    source_addr: from.replace('+', ''),
    destination_addr: recipient.replace('+', ''),
    short_message: body,
  };
  try {
    await ask(session, 'bind_transmitter', login, ended.signal);
    await ask(session, 'submit_sm', message, ended.signal);
    await ask(session, 'unbind', {}, ended.signal).catch(() => {});
  } finally {
    clearTimeout(deadline);
    session.destroy();
  }
}
