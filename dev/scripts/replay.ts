import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { formatReplayResult } from '../replay/formatReplayResult';
import { readHourlySteps } from '../replay/readHourlySteps';
import { assertReplayable, replayChallenge } from '../replay/replayChallenge';
import { parseReplayArguments } from '../replay/replayOptions';
import { runWithEmulators } from './launcher/emulators';
import { getEnvironmentVariable, runScript, ScriptError } from './launcher/script';

runScript(async () => {
  const { csvPath, terms } = parseReplayArguments(process.argv.slice(2));
  // npm runs scripts in the package's directory, and INIT_CWD is where the command was typed.
  const workingDirectory = getEnvironmentVariable('INIT_CWD') ?? '.';
  const csv = await readFile(path.resolve(workingDirectory, csvPath)).catch((error: Error) => {
    throw new ScriptError(`Cannot read ${csvPath}: ${error.message}`);
  });
  const samplesById = readHourlySteps(csv, terms.timeZone);
  assertReplayable(samplesById, terms);
  const result = await runWithEmulators(() => replayChallenge(samplesById, terms));
  console.log(formatReplayResult(result));
});
