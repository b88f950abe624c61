import ipaddr from 'ipaddr.js';

const PORT = /:\d+$/;

/**
 * Who a call counts against. One subscriber holds a whole IPv6 /64, and some
 * proxies forward the port too, which is new with each connection.
 */
export function clientAddress({ip = ''}) {
  const address = [ip, ip.replace(PORT, '')]
    .map((text) => text.replace(/^\[(.*)\]$/, '$1'))
    .find((text) => ipaddr.isValid(text));
  if (!address) return 'unknown';
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv4'
    ? parsed.toString()
    : parsed.parts.slice(0, 4).join(':');
}
