import nodemailer from 'nodemailer';
import {isLoopback} from '../../base/core/loopback.js';

const PATIENCE_MS = 15_000;

export async function send({url, from}, {recipient, subject, body}) {
  const transport = nodemailer.createTransport(withOptions(url));
  await transport.sendMail({
    from: {name: 'Remote Rehab', address: from},
    // As an object it is one address, whatever characters it holds.
    to: {name: '', address: recipient},
    subject,
    text: body,
  });
}

// Nodemailer reads its options from the address. The operator's own come first.
function withOptions(address) {
  const url = new URL(address);
  url.search = new URLSearchParams({
    requireTLS: !isLoopback(url.hostname),
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
    ...Object.fromEntries(url.searchParams),
  });
  return url.href;
}
