import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DEV_PROJECT_ID } from '../shared/devApi';
import { assertIndexesDeclared } from './indexes/assertIndexesDeclared';
import { PROJECT_LOG_VARIABLE } from './indexes/projectLog';
import { startProcess } from './launcher/childProcess';
import { runWithEmulators } from './launcher/emulators';
import { ARTIFACTS_DIRECTORY, runScript } from './launcher/script';

const PROJECT_LOG_PATH = path.join(ARTIFACTS_DIRECTORY, 'test-projects.log');

runScript(() =>
  runWithEmulators(async () => {
    await writeFile(PROJECT_LOG_PATH, `${DEV_PROJECT_ID}\n`);
    process.env[PROJECT_LOG_VARIABLE] = PROJECT_LOG_PATH;
    const jestArguments = [require.resolve('jest/bin/jest'), ...process.argv.slice(2)];
    process.exitCode = await startProcess(process.execPath, jestArguments).exit;
    const projectIds = (await readFile(PROJECT_LOG_PATH, 'utf8')).trim().split('\n');
    await assertIndexesDeclared(projectIds);
  }),
);
