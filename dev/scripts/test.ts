import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DEV_PROJECT_ID } from '../shared/devApi';
import { assertIndexesDeclared } from './indexes/assertIndexesDeclared';
import { PROJECT_LOG_VARIABLE } from './indexes/projectLog';
import { startProcess } from './launcher/childProcess';
import { runWithEmulators } from './launcher/emulators';
import { findChromium } from './launcher/prerequisites';
import { ARTIFACTS_DIRECTORY, runScript } from './launcher/script';

const PROJECT_LOG_PATH = path.join(ARTIFACTS_DIRECTORY, 'test-projects.log');

/** The first group shares the dev project's data. The second has its own, so both run at once. */
const PROJECT_GROUPS = [
  ['ios', 'android', 'endToEnd'],
  ['server', 'unit'],
];

runScript(async () => {
  const selection = process.argv.slice(2);
  const isFullRun = selection.length === 0;
  if (isFullRun) findChromium();
  const argumentLists = isFullRun
    ? PROJECT_GROUPS.map((projectNames) => ['--selectProjects', ...projectNames])
    : [selection];

  await runWithEmulators(async () => {
    await writeFile(PROJECT_LOG_PATH, `${DEV_PROJECT_ID}\n`);
    process.env[PROJECT_LOG_VARIABLE] = PROJECT_LOG_PATH;
    process.exitCode = Math.max(...(await Promise.all(argumentLists.map(runJest))));
    const projectIds = (await readFile(PROJECT_LOG_PATH, 'utf8')).trim().split('\n');
    await assertIndexesDeclared(projectIds);
  });
});

function runJest(jestArguments: string[]): Promise<number> {
  return startProcess(process.execPath, [require.resolve('jest/bin/jest'), ...jestArguments]).exit;
}
