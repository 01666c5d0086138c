import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DEV_PROJECT_ID } from '../shared/devApi';
import { assertIndexesDeclared } from './indexes/assertIndexesDeclared';
import { PROJECT_LOG_VARIABLE } from './indexes/projectLog';
import { startProcess } from './launcher/childProcess';
import { runWithEmulators } from './launcher/emulators';
import { findChromium } from './launcher/prerequisites';
import { ARTIFACTS_DIRECTORY, runScript } from './launcher/script';
import { exportWebPreview } from './launcher/webPreview';

const PROJECT_LOG_PATH = path.join(ARTIFACTS_DIRECTORY, 'test-projects.log');

// These two groups share the dev project's data, so they cannot run at the same time.
const APP_TESTS = '/tests/(acceptance|app)/';
const END_TO_END_TESTS = '/tests/endToEnd/';
const OTHER_TESTS = `^(?!.*(${APP_TESTS}|${END_TO_END_TESTS}))`;

runScript(async () => {
  const jestArguments = process.argv.slice(2);
  const isFullRun = jestArguments.length === 0;
  if (isFullRun) findChromium();

  await runWithEmulators(async () => {
    await writeFile(PROJECT_LOG_PATH, `${DEV_PROJECT_ID}\n`);
    process.env[PROJECT_LOG_VARIABLE] = PROJECT_LOG_PATH;
    await (isFullRun ? runAllTests() : runJest(jestArguments));
    const projectIds = (await readFile(PROJECT_LOG_PATH, 'utf8')).trim().split('\n');
    await assertIndexesDeclared(projectIds);
  });
});

/** The app's tests take longest. Meanwhile the others run, and an export fills Metro's cache. */
async function runAllTests(): Promise<void> {
  await Promise.all([runJest([APP_TESTS]), runJest([OTHER_TESTS]).then(exportWebPreview)]);
  await runJest([END_TO_END_TESTS]);
}

async function runJest(jestArguments: string[]): Promise<void> {
  const jest = startProcess(process.execPath, [require.resolve('jest/bin/jest'), ...jestArguments]);
  const exitCode = await jest.exit;
  if (exitCode !== 0) process.exitCode = exitCode;
}
