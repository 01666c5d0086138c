import type { Socket } from 'node:net';

import { getIpAddress } from './ipAddress';

const socket = { remoteAddress: '192.0.2.9' } as Socket;

it('ignores the addresses that the client put in X-Forwarded-For', () => {
  const headers = { 'x-forwarded-for': '198.51.100.1, 192.0.2.1' };
  expect(getIpAddress({ headers, socket })).toBe('192.0.2.1');
});

it('uses the address of the socket when there is no proxy', () => {
  expect(getIpAddress({ headers: {}, socket })).toBe('192.0.2.9');
});
