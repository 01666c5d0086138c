import type { IncomingMessage } from 'node:http';

import ipaddr from 'ipaddr.js';

/**
 * Google's front end appends the peer's address to `X-Forwarded-For`. The earlier elements come
 * from the client, which can forge them. An IPv6 client controls a whole /64 network, so it is
 * identified by that network's address.
 */
export function getIpAddress(request: Pick<IncomingMessage, 'headers' | 'socket'>): string {
  const forwardedFor = [request.headers['x-forwarded-for'] ?? []].flat().join(',');
  const text = forwardedFor.split(',').at(-1)?.trim() || (request.socket.remoteAddress ?? '');
  if (!ipaddr.isValid(text)) return 'unknown';
  const address = ipaddr.process(text);
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${text}/64`).toString()
    : address.toString();
}
