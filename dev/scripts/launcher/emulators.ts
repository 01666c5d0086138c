import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';
import { stripVTControlCharacters } from 'node:util';

import { buildFunctions } from '../../functions/buildFunctions';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../../shared/devApi';
import { INBOX_HTTP_PORT } from '../../shared/inboxClient';
import { type ManagedProcess, startProcess } from './childProcess';
import { startInbox } from './inbox';
import {
  assertNoProblems,
  checkFirebaseCli,
  checkJava,
  checkPorts,
  type PortsByServerName,
} from './prerequisites';
import { ARTIFACTS_DIRECTORY, registerCleanup, ROOT_DIRECTORY, ScriptError } from './script';

export type EmulatorName = 'auth' | 'firestore' | 'functions';

export interface EmulatorOptions {
  /** Default: all three. */
  only?: EmulatorName[];
  /** Ports that the task needs. They are checked before anything starts. */
  extraPorts?: PortsByServerName;
}

const EMULATOR_LOG_PATH = path.join(ARTIFACTS_DIRECTORY, 'emulators.log');
const LOG_HINT = `See ${path.relative(ROOT_DIRECTORY, EMULATOR_LOG_PATH)}.`;

/**
 * Runs `task` while the SMTP inbox and the emulators are up, with `process.env` pointing the Admin
 * SDK at them. Rejects if the emulators exit early. Call it inside `runScript`.
 */
export async function runWithEmulators<Result>(
  task: () => Promise<Result>,
  { only = ['auth', 'firestore', 'functions'], extraPorts }: EmulatorOptions = {},
): Promise<Result> {
  await assertNoProblems([
    checkFirebaseCli(),
    checkJava(),
    ...checkPorts({
      ...Object.fromEntries(only.map((name) => [`${name} emulator`, DEV_PORTS[name]])),
      'SMTP inbox': DEV_PORTS.smtp,
      "inbox's HTTP endpoint": INBOX_HTTP_PORT,
      ...extraPorts,
    }),
  ]);
  if (only.includes('functions')) await buildFunctions();
  await mkdir(ARTIFACTS_DIRECTORY, { recursive: true });
  Object.assign(process.env, {
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  });

  console.error(`Starting the emulators (${only.join(', ')})…`);
  const stopInbox = await startInbox();
  const emulators = await startFirebaseCli(only);
  Object.assign(process.env, {
    FIREBASE_AUTH_EMULATOR_HOST: `${DEV_HOST}:${DEV_PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${DEV_HOST}:${DEV_PORTS.firestore}`,
  });
  const earlyExit = emulators.exit.then((exitCode) => {
    throw new ScriptError(`The Firebase CLI exited with code ${exitCode}. ${LOG_HINT}`);
  });
  try {
    return await Promise.race([waitUntilReady(emulators).then(task), earlyExit]);
  } finally {
    await Promise.all([emulators.stop(), stopInbox()]);
  }
}

async function startFirebaseCli(only: EmulatorName[]): Promise<ManagedProcess> {
  return startProcess(
    'firebase',
    [
      'emulators:start',
      '--config=firebase.dev.json',
      `--project=${DEV_PROJECT_ID}`,
      `--only=${only.join(',')}`,
      // Runs every function in one process, in place of one process for each concurrent call.
      ...(only.includes('functions') ? ['--inspect-functions'] : []),
    ],
    {
      // A second signal makes the CLI exit without stopping Java. In its own process group it
      // receives only the signal from `stop`, and not the terminal's Ctrl-C too.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        XDG_CONFIG_HOME: await createCliConfigDirectory(),
        NO_UPDATE_NOTIFIER: '1',
        // Function discovery then uses a file, and opens no port on every interface.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      },
    },
  );
}

/** A configuration with no login, no usage reports, and no request for the message of the day. */
async function createCliConfigDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'stakewalk-firebase-'));
  registerCleanup(() => rm(directory, { recursive: true, force: true }));
  await mkdir(path.join(directory, 'configstore'));
  await writeFile(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return directory;
}

/** Also copies the CLI's output to `EMULATOR_LOG_PATH`. */
function waitUntilReady({ child }: ManagedProcess): Promise<void> {
  const output = new PassThrough();
  child.stdout?.pipe(output, { end: false });
  child.stderr?.pipe(output, { end: false });
  output.pipe(createWriteStream(EMULATOR_LOG_PATH));
  return new Promise((resolve, reject) => {
    let isReady = false;
    createInterface(output).on('line', (styledLine) => {
      if (isReady) return;
      const line = stripVTControlCharacters(styledLine);
      if (line.includes('All emulators ready')) {
        isReady = true;
        resolve();
      } else if (/^Error: |Failed to load function definition/.test(line)) {
        reject(new ScriptError(`The emulators did not start: ${line.trim()} ${LOG_HINT}`));
      }
    });
  });
}
