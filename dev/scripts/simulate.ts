import { parseSimulationArguments, runSimulationCommand } from '../simulation/runSimulationCommand';
import { runWithEmulators } from './launcher/emulators';
import { runScript } from './launcher/script';

runScript(async () => {
  const options = parseSimulationArguments(process.argv.slice(2));
  process.exitCode = await runWithEmulators(() => runSimulationCommand(options), {
    only: ['auth', 'firestore'],
  });
});
