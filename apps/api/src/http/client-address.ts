import { isIP } from 'node:net';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { createMalformedRequestError } from './http-error';

export interface ClientAddress {
  /** Canonical, with an IPv4-mapped address converted to IPv4. */
  ip: string;
  /** What rate limits count by: `ip` itself for IPv4, and its /64 for IPv6. */
  network: string;
}

/**
 * Returns the socket's address or, behind `TRUSTED_PROXIES`, the rightmost untrusted address in
 * `X-Forwarded-For`.
 * @throws HttpError 400 if that is not an IP address. The proxy's own address is no substitute,
 * because an allow list may include it.
 */
export function getClientAddress(request: FastifyRequest): ClientAddress {
  const { ip } = request;
  const ipVersion = isIP(ip);
  if (ipVersion === 0) throw createMalformedRequestError('X-Forwarded-For: expected an IP address');
  if (ipVersion === 4) return { ip, network: ip };

  const address = ipaddr.process(ip.replace(/%.*/, ''));
  const canonicalIp = address.toString();
  if (address.kind() === 'ipv4') return { ip: canonicalIp, network: canonicalIp };
  const network = ipaddr.IPv6.networkAddressFromCIDR(`${canonicalIp}/64`);
  return { ip: canonicalIp, network: network.toString() };
}
