import { assertIndexesDeclared } from './indexes/assertIndexesDeclared';
import { startProcess } from './launcher/childProcess';
import { runWithEmulators } from './launcher/emulators';
import { runScript } from './launcher/script';

runScript(() =>
  runWithEmulators(async () => {
    const jestArguments = [require.resolve('jest/bin/jest'), ...process.argv.slice(2)];
    process.exitCode = await startProcess(process.execPath, jestArguments).exit;
    await assertIndexesDeclared();
  }),
);
