import { DAY_MS, SECOND_MS } from '@stakewalk/domain';

import { getUserRef } from '../../functions/src/shared/documents';
import { createReliableProviders } from './faultyInstance';
import { runScheduledJobs } from './invocations';
import { performAction } from './performAction';
import { deferTask, type Run } from './run';
import type { PlannedEvent } from './types';

/** Days between the scheduler's rounds after the faults. A missing account is flagged after 30. */
const RECOVERY_INTERVALS_DAYS = [1, 1, 31];
const MAX_ROUND_COUNT = 10;

/** Plays the plan with faults, then stops the faults and lets the scheduler finish. */
export async function executeRun(run: Run): Promise<void> {
  await createUsers(run);
  let startedTasks: Promise<void>[] = [];
  let currentSecond = 0;
  for (const event of run.plan.events) {
    const second = Math.ceil(event.atMs / SECOND_MS);
    if (second !== currentSecond) {
      await Promise.all(startedTasks);
      startedTasks = [];
      currentSecond = second;
    }
    run.nowMs = Math.max(run.nowMs, event.atMs);
    if (event.triggerSite) deferTask(run, event.triggerSite, () => executeEvent(run, event));
    else startedTasks.push(executeEvent(run, event));
  }
  await Promise.all(startedTasks);

  run.areFaultsEnabled = false;
  run.deferredTasksBySite.clear();
  await repairProvider(run);
  for (const dayCount of RECOVERY_INTERVALS_DAYS) {
    run.nowMs += dayCount * DAY_MS;
    await runUntilIdle(run);
  }
}

function executeEvent(run: Run, { action, fault }: PlannedEvent): Promise<void> {
  if (fault) run.faults.push(fault);
  return performAction(run, action);
}

async function createUsers({ backend, plan }: Run): Promise<void> {
  const batch = backend.firestore.batch();
  for (const id of plan.userIds) {
    batch.create(getUserRef(backend, id), {
      id,
      email: `${id}@example.com`,
      displayName: id,
      usualSteps: 6_000,
      payoutAccountId: null,
      payoutStatus: 'none',
      subscriptionStatus: 'none',
      subscriptionEndsAt: null,
      createdAt: 0,
      deletingAt: null,
    });
  }
  await batch.commit();
}

/** Ends the transfers that are processing, and fixes the accounts that a decline has disabled. */
async function repairProvider(run: Run): Promise<void> {
  const { payments } = createReliableProviders(run);
  for (const { idempotencyKey, userId, result } of await payments.listTransfers()) {
    if (result.status === 'processing') {
      const outcome = run.getRandom(`complete:${userId}`).drawItem(['succeed', 'fail'] as const);
      await payments.completeTransfer(idempotencyKey, outcome);
    } else if (result.status === 'failed' && !run.plan.unbankedUserIds.includes(userId)) {
      await payments.setPayoutStatus(userId, 'active');
    }
  }
}

async function runUntilIdle(run: Run): Promise<void> {
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    if ((await runScheduledJobs(run)) === 0) return;
  }
  run.unexpectedErrors.push(`Work is still due after ${MAX_ROUND_COUNT} rounds without faults`);
}
