import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { ScriptError } from '../scripts/launcher/script';
import { formatFailure, formatSummary } from './formatResults';
import { simulate, type SimulationOptions } from './simulate';

const MAX_SEED = 999_999_999;
const PROGRESS_INTERVAL = 100;
const USAGE = 'Usage: npm run simulate -- [--seed N] [--runs M] [--first-run I] [--concurrency C]';

const integerSchema = z.coerce.number().int();
const argumentsSchema = z.strictObject({
  seed: integerSchema
    .min(0)
    .max(MAX_SEED)
    .default(() => randomInt(MAX_SEED)),
  runs: integerSchema.min(1).default(200),
  'first-run': integerSchema.min(0).default(0),
  concurrency: integerSchema.min(1).default(75),
});

export function parseSimulationArguments(args: string[]): SimulationOptions {
  const options = Object.fromEntries(
    Object.keys(argumentsSchema.shape).map((name) => [name, { type: 'string' } as const]),
  );
  const { values, positionals } = parseArgs({ args, options, strict: false });
  const parsed = argumentsSchema.safeParse({ ...values });
  if (!parsed.success) throw new ScriptError(`${z.prettifyError(parsed.error)}\n${USAGE}`);
  if (positionals.length > 0 || Object.values(values).includes(true)) throw new ScriptError(USAGE);
  const { seed, runs, 'first-run': firstRunIndex, concurrency } = parsed.data;
  return { seed, runCount: runs, firstRunIndex, concurrency };
}

/** Prints each failure as it occurs, then the summary. Returns the exit code. */
export async function runSimulationCommand(options: SimulationOptions): Promise<number> {
  const { seed, runCount } = options;
  let finishedCount = 0;
  console.error(`Simulating ${runCount} challenges with seed ${seed}…`);
  const results = await simulate(options, (result) => {
    if (result.violations.length > 0) console.log(formatFailure(seed, result));
    if (++finishedCount % PROGRESS_INTERVAL === 0) console.error(`${finishedCount} finished`);
  });
  console.log(formatSummary(seed, results));
  return results.some(({ violations }) => violations.length > 0) ? 1 : 0;
}
