import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import which from 'which';

import { DEV_HOST } from '../../shared/devApi';
import { getEnvironmentVariable, ScriptError } from './script';

const FIREBASE_CLI_VERSION = '14.27.0';
const MIN_JAVA_VERSION = 17;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Ports by the name of the server that needs them. */
export type PortsByServerName = Record<string, number>;

/** Throws one line for each check that found a problem. */
export async function assertNoProblems(checks: Promise<string | null>[]): Promise<void> {
  const problems = (await Promise.all(checks)).filter((problem) => problem !== null);
  if (problems.length > 0) throw new ScriptError(problems.join('\n'));
}

export async function checkFirebaseCli(): Promise<string | null> {
  if (await which('firebase', { nothrow: true })) return null;
  return `The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@${FIREBASE_CLI_VERSION}`;
}

export async function checkJava(): Promise<string | null> {
  const requirement = `The Firestore emulator needs Java ${MIN_JAVA_VERSION} or later`;
  const output = await promisify(execFile)('java', ['-version']).catch(() => null);
  if (!output) return `${requirement}, and no working java command is on PATH.`;
  const version = /version "([^"]+)"/.exec(output.stderr)?.[1] ?? 'unknown';
  return parseInt(version, 10) >= MIN_JAVA_VERSION
    ? null
    : `${requirement}, and the java command on PATH has version ${version}.`;
}

export function checkPorts(ports: PortsByServerName): Promise<string | null>[] {
  return Object.entries(ports).map(async ([serverName, port]) => {
    const server = createServer().listen(port, DEV_HOST);
    try {
      await once(server, 'listening');
    } catch {
      return `Port ${port}, which the ${serverName} needs, is in use. Stop the process that listens on it.`;
    }
    await once(server.close(), 'close');
    return null;
  });
}

/** Returns `CHROMIUM_PATH` if it is set, and otherwise the first Chromium on PATH. */
export function findChromium(): string {
  const configuredPath = getEnvironmentVariable('CHROMIUM_PATH');
  for (const command of configuredPath ? [configuredPath] : CHROMIUM_COMMANDS) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new ScriptError('Chromium was not found. Install it, or set CHROMIUM_PATH to its path.');
}
