import ipaddr from 'ipaddr.js';

type Reach = 'loopback' | 'private' | 'public';

/** How far away a host name or address can be. `0.0.0.0` listens everywhere, so it is public. */
export function reachOf(host: string): Reach {
  const name = host.replace(/^\[|\]$/g, '');
  if (name === 'localhost') return 'loopback';
  if (!ipaddr.isValid(name))
    return /^[^.]+$|\.(local|internal)$/.test(name) ? 'private' : 'public';
  const range = ipaddr.process(name).range();
  if (range === 'loopback') return range;
  return ['private', 'uniqueLocal', 'carrierGradeNat'].includes(range)
    ? 'private'
    : 'public';
}

export function isAddressList(list: string): boolean {
  return list
    .split(',')
    .map((each) => each.trim())
    .every((each) => ipaddr.isValid(each) || ipaddr.isValidCIDR(each));
}

/** Whom a rate limit counts an address against. One IPv6 subscriber holds a whole /64. */
export function subscriberOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
