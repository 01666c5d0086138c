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

it('identifies an IPv6 client by its /64 network', () => {
  const headers = { 'x-forwarded-for': '2001:db8:1:2:aaaa:bbbb:cccc:dddd' };
  expect(getIpAddress({ headers, socket })).toBe('2001:db8:1:2::');
});

it('keeps IPv4 clients apart when their addresses are mapped into IPv6', () => {
  const headers = { 'x-forwarded-for': '::ffff:192.0.2.1' };
  expect(getIpAddress({ headers, socket })).toBe('192.0.2.1');
});
