// One bind to an SMS centre, as SMPP 3.4 describes it. Centres allow few, and charge or ban for more.
import {isIP} from 'node:net';
import findKey from 'lodash/findKey.js';
import smpp from 'smpp';
import {isLoopback} from '../../base/core/loopback.js';
import {PATIENCE_MS, refusal} from './refusal.js';

const VERSION_3_4 = 0x34;
const KEEP_ALIVE_MS = 30_000;

// Any other status is about the message or our login, and would come again.
const PASSING = [
  'ESME_RALYBND',
  'ESME_RBINDFAIL',
  'ESME_RINVBNDSTS',
  'ESME_RMSGQFUL',
  'ESME_RSYSERR',
  'ESME_RTHROTTLED',
  'ESME_RUNKNOWNERR',
  'ESME_RX_T_APPN',
];

function refusalOf(status) {
  const name = findKey(smpp.errors, (value) => value === status);
  return refusal(name ?? `SMPP_${status}`, {isFinal: !PASSING.includes(name)});
}

function connect(address) {
  const {hostname} = new URL(address);
  const isLocal = isLoopback(hostname);
  return smpp.connect({
    url: address,
    servername: isLocal || isIP(hostname) ? undefined : hostname,
    rejectUnauthorized: !isLocal,
  });
}

function loginOf(address) {
  const {username, password, searchParams} = new URL(address);
  return {
    system_id: decodeURIComponent(username),
    password: decodeURIComponent(password),
    system_type: searchParams.get('system_type') ?? '',
    interface_version: VERSION_3_4,
  };
}

export function openBind(address, patienceMs = PATIENCE_MS) {
  const session = connect(address);
  const waiting = new Set();
  const keepAlive = setInterval(
    () => ask('enquire_link').catch(end),
    KEEP_ALIVE_MS,
  );
  let ending = null;

  function end(cause) {
    ending ??= cause;
    clearInterval(keepAlive);
    waiting.forEach((reject) => reject(ending));
    session.destroy();
  }

  async function ask(command, fields = {}) {
    if (ending) throw ending;
    const timer = setTimeout(
      end,
      patienceMs,
      refusal(`no answer to ${command}`),
    );
    let giveUp;
    const {command_status: status} = await new Promise((resolve, reject) => {
      waiting.add((giveUp = reject));
      session[command](fields, resolve);
    }).finally(() => {
      clearTimeout(timer);
      waiting.delete(giveUp);
    });
    if (status !== 0) throw refusalOf(status);
  }

  session
    .on('error', end)
    .on('close', () => end(refusal('the centre closed the connection')))
    .on('enquire_link', (pdu) => session.send(pdu.response()))
    .on('unbind', (pdu) =>
      session.send(pdu.response(), () => end(refusal('the centre unbound'))),
    );
  const bound = ask('bind_transmitter', loginOf(address));
  bound.catch(end);

  return {
    isOpen: () => !ending,
    submit: (fields) => bound.then(() => ask('submit_sm', fields)),
    close: () =>
      ask('unbind')
        .catch(() => {})
        .then(() => end(refusal('unbound'))),
  };
}
