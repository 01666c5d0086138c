import type { SpawnOptions } from 'node:child_process';
import path from 'node:path';

import { type ManagedProcess, startProcess } from './childProcess';
import { ROOT_DIRECTORY } from './script';

export const EXPO_PORT = 8081;

/** Runs the Expo CLI on the project in `dev/`, with no request to Expo's servers. */
export function startExpoCli(
  cliArguments: string[],
  options: Pick<SpawnOptions, 'stdio'> & { env?: Record<string, string> } = {},
): ManagedProcess {
  return startProcess(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    ...options,
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // No DHCP probe, Bonjour advertisement, version check or debugger download.
      EXPO_UNSTABLE_HEADLESS: '1',
      // The root tsconfig.json covers this project.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...options.env,
    },
  });
}
