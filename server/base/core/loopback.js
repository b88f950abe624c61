import {BlockList, isIPv6} from 'node:net';

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

/** An IPv6 address may have the brackets that it has in a URL. */
export function isLoopback(host) {
  const bare = host.replace(/^\[|\]$/g, '');
  return (
    bare === 'localhost' || loopback.check(bare, isIPv6(bare) ? 'ipv6' : 'ipv4')
  );
}
