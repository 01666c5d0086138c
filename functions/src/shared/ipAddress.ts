import type { IncomingMessage } from 'node:http';

/**
 * Google's front end appends the peer's address to `X-Forwarded-For`. The earlier elements come
 * from the client, which can forge them.
 */
export function getIpAddress(request: Pick<IncomingMessage, 'headers' | 'socket'>): string {
  const forwardedFor = [request.headers['x-forwarded-for'] ?? []].flat().join(',');
  return forwardedFor.split(',').at(-1)?.trim() || (request.socket.remoteAddress ?? 'unknown');
}
