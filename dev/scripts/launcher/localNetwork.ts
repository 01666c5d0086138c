import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';

import { DEV_HOST } from '../../shared/devApi';
import { getEnvironmentVariable, registerCleanup, ScriptError } from './script';

/** Returns `DEV_LAN_ADDRESS` if it is set, and otherwise this computer's first external address. */
export function getLanAddress(): string {
  const address =
    getEnvironmentVariable('DEV_LAN_ADDRESS') ??
    Object.values(networkInterfaces())
      .flat()
      .find((assignment) => assignment?.family === 'IPv4' && !assignment.internal)?.address;
  if (address) return address;
  throw new ScriptError('No local network address was found. Connect, or set DEV_LAN_ADDRESS.');
}

/** Makes a loopback server reachable at `address`. The emulators' other ports stay private. */
export async function forwardPort(address: string, port: number): Promise<void> {
  const server = createServer((socket) => {
    pipeline(socket, connect(port, DEV_HOST), socket, () => socket.destroy());
  });
  await once(server.listen(port, address), 'listening').catch((error: unknown) => {
    throw new ScriptError(`Cannot listen on ${address}:${port}: ${String(error)}`);
  });
  registerCleanup(async () => server.close());
}
