import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import type { Settings } from '../settings';

export class PrivateHostError extends Error {
  constructor() {
    super(
      'This address is on a private network. Whoever runs the server can allow that with ALLOW_PRIVATE_HOSTS.',
    );
  }
}

const globalUnicast = ipaddr.parseCIDR('2000::/3');

/** False for loopback, private, link-local and other special ranges, and for IPv6 that wraps one. */
export function isPublicAddress(text: string): boolean {
  const address = ipaddr.process(text);
  return (
    address.range() === 'unicast' &&
    (address.kind() === 'ipv4' || address.match(globalUnicast))
  );
}

const lookUpPublic: LookupFunction = (host, options, done) =>
  lookup(host, options, (error, found, family) => {
    const refused =
      !error &&
      !(Array.isArray(found)
        ? found.every(({ address }) => isPublicAddress(address))
        : isPublicAddress(found));
    done(refused ? new PrivateHostError() : error, found, family);
  });

/**
 * Socket options for a host that a user typed, which keep the connection off the server's own network.
 * A name is checked as the socket resolves it, so it cannot be pointed elsewhere after the check.
 * A socket resolves nothing for a bare IP address, so a private one throws here.
 */
export function guardHost(
  { allowPrivateHosts }: Pick<Settings, 'allowPrivateHosts'>,
  host: string,
): { host: string; lookup?: LookupFunction } {
  if (allowPrivateHosts) {
    return { host };
  }
  if (isIP(host) && !isPublicAddress(host)) {
    throw new PrivateHostError();
  }
  return { host, lookup: lookUpPublic };
}
