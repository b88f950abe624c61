import smpp from 'smpp';
import {openBind} from './smpp-bind.js';

const {TON, NPI, ENCODING} = smpp;

function numberTypeOf(address) {
  if (/^\d{1,8}$/.test(address)) return [TON.NETWORK_SPECIFIC, NPI.UNKNOWN];
  if (/^\+?\d+$/.test(address)) return [TON.INTERNATIONAL, NPI.ISDN];
  return [TON.ALPHANUMERIC, NPI.UNKNOWN];
}

function fieldsOf(from, {recipient, body, expiresAt}) {
  const [sourceType, sourcePlan] = numberTypeOf(from);
  return {
    source_addr: from.replace('+', ''),
    source_addr_ton: sourceType,
    source_addr_npi: sourcePlan,
    destination_addr: recipient.replace('+', ''),
    dest_addr_ton: TON.INTERNATIONAL,
    dest_addr_npi: NPI.ISDN,
    data_coding: ENCODING.SMSC_DEFAULT,
    // Or a phone that was off is woken by a code that died hours ago.
    validity_period: new Date(expiresAt),
    short_message: body,
  };
}

/** Sends texts of at most 160 characters over one bind, which it keeps. */
export function openSender({url, from, patienceMs}) {
  let bind;
  return {
    send(message) {
      if (!bind?.isOpen()) bind = openBind(url, patienceMs);
      return bind.submit(fieldsOf(from, message));
    },
    close: async () => bind?.close(),
  };
}
