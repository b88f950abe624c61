import nodemailer from 'nodemailer';
import {isLoopback} from '../../base/core/loopback.js';
import {PATIENCE_MS, refusal} from './refusal.js';

// A server may scan a mail before it accepts it.
const REPLY_MS = 60_000;

// Nodemailer reads its options from the address. The operator's own come first.
function withOptions(address) {
  const url = new URL(address);
  const isLocal = isLoopback(url.hostname);
  url.search = new URLSearchParams({
    requireTLS: !isLocal,
    'tls.rejectUnauthorized': !isLocal,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: REPLY_MS,
    ...Object.fromEntries(url.searchParams),
  });
  return url.href;
}

// A server's reply can quote the address, so only its number is told.
function refusalOf({code, command, message, responseCode}, isHandedOver) {
  if (responseCode) {
    const isFinal = responseCode >= 500;
    return refusal(`SMTP ${responseCode} to ${command}`, {isFinal});
  }
  // The server has the whole mail, and may well be delivering it.
  if (isHandedOver && code === 'ETIMEDOUT') {
    return refusal('no reply after DATA', {isFinal: true});
  }
  return refusal(command === 'CONN' ? `${code}: ${message}` : code);
}

async function send({url, from}, {id, recipient, subject, body}) {
  const transport = nodemailer.createTransport(withOptions(url));
  let isHandedOver = false;
  transport.use('stream', ({message}, next) => {
    message.processFunc((text) => text.on('end', () => (isHandedOver = true)));
    next();
  });
  const mail = {
    messageId: `${id}@${from.split('@')[1]}`,
    from: {name: 'Remote Rehab', address: from},
    // As an object it is one address, whatever characters it holds.
    to: {name: '', address: recipient},
    subject,
    text: body,
  };
  await transport.sendMail(mail).catch((error) => {
    throw refusalOf(error, isHandedOver);
  });
}

export const openSender = (settings) => ({
  send: (message) => send(settings, message),
  close() {},
});
