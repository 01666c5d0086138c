import { parseArgs } from 'node:util';

import { seedBackend } from '../seed/seedBackend';
import { TEST_LOGINS } from '../seed/testLogins';
import { DEV_HOST, DEV_PORTS } from '../shared/devApi';
import { INBOX_HTTP_PORT } from '../shared/inboxClient';
import { runWithEmulators } from './launcher/emulators';
import { EXPO_PORT, startExpoCli } from './launcher/expo';
import { forwardPort, getLanAddress } from './launcher/localNetwork';
import { runScript, ScriptError } from './launcher/script';

const PHONE_PORTS = [
  EXPO_PORT,
  DEV_PORTS.auth,
  DEV_PORTS.firestore,
  DEV_PORTS.functions,
  INBOX_HTTP_PORT,
];

runScript(async () => {
  const { values } = parseArgs({ options: { phone: { type: 'boolean' } } });
  const lanAddress = values.phone ? getLanAddress() : null;
  await runWithEmulators(() => serveApp(lanAddress), {
    extraPorts: { 'Expo dev server': EXPO_PORT },
  });
});

async function serveApp(lanAddress: string | null): Promise<void> {
  console.log('Seeding two weeks of challenges…');
  await seedBackend();

  const { child, exit } = startExpoCli(
    ['start', '--dev-client', '--localhost', `--port=${EXPO_PORT}`],
    {
      // Without a terminal on stdout, Expo neither clears the screen nor takes over the keyboard.
      stdio: ['ignore', 'pipe', 'inherit'],
      env: { REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? DEV_HOST },
    },
  );
  const failure = exit.then((exitCode) => {
    throw new ScriptError(`The Expo dev server exited with code ${exitCode}.`);
  });
  const readiness = new Promise<void>((resolve) => {
    child.stdout?.on('data', (chunk: Buffer) => {
      process.stdout.write(chunk);
      if (chunk.includes('Waiting on')) resolve();
    });
  });
  await Promise.race([readiness, failure]);

  // Expo does not start while any address has its port, so forwarding comes after it.
  if (lanAddress) await Promise.all(PHONE_PORTS.map((port) => forwardPort(lanAddress, port)));
  printInstructions(lanAddress);
  await failure;
}

function printInstructions(lanAddress: string | null): void {
  const loginLines = TEST_LOGINS.filter(({ description }) => description).map(
    ({ email, description }) => `  ${email.padEnd(20)}${description}`,
  );
  const phoneLine = lanAddress
    ? `\nDevelopment build: enter http://${lanAddress}:${EXPO_PORT}. Anyone on this network can reach the emulators.`
    : '';
  console.log(`
Stakewalk is ready.

Preview: http://${DEV_HOST}:${EXPO_PORT}${phoneLine}

Test logins (any other address starts a new account):
${loginLines.join('\n')}

From sign-in to a payout:
  1. Enter maya@example.com. The tab on the right edge opens the dev panel, which shows the code.
  2. Allow step access, open Wallet, press Set up, then Finish setup. $38.00 is paid out.
  3. In the dev panel press "Meet every day", then "Past the cutoff" to settle the next challenge.

Ctrl-C stops everything.
`);
}
