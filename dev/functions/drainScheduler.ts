import { scheduledJobs } from '../../functions/src/scheduledJobs';
import type { Services } from '../../functions/src/services';

const MAX_ROUND_COUNT = 20;

/** Runs the scheduled jobs until nothing is due. The emulator never triggers them. */
export async function drainScheduler(services: Services): Promise<void> {
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    let processedCount = 0;
    for (const runJob of Object.values(scheduledJobs)) processedCount += await runJob(services);
    if (processedCount === 0) return;
  }
  throw new Error(`Work is still due after ${MAX_ROUND_COUNT} rounds of the scheduled jobs`);
}
