import type { CallableResponse } from '@stakewalk/domain';

import { getChallengeRef, readDocument } from '../../functions/src/shared/documents';
import { LEASE_MS } from '../../functions/src/shared/dueWork';
import { createReliableProviders } from './faultyInstance';
import { callWithRetries, runScheduledJobs } from './invocations';
import { CHALLENGE_ID as challengeId, drawFault, type Run } from './run';
import type { Action } from './types';

const PAYMENT_FAULT_PROBABILITY = 0.2;
const MAX_PAYMENT_TRY_COUNT = 3;

export async function performAction(run: Run, action: Action): Promise<void> {
  switch (action.kind) {
    case 'runScheduler':
      await Promise.all(Array.from({ length: action.instanceCount }, () => runScheduledJobs(run)));
      return;
    case 'overtakeScheduler':
      return overtakeScheduler(run);
    case 'host':
      return hostChallenge(run, action.userId);
    case 'join':
      return joinChallenge(run, action.userId);
    case 'pay':
      return payStake(run, action.userId, action.capturedCents);
    case 'upload': {
      const { userId, dayIndex, steps } = action;
      return callWithRetries(run, userId, 'submitDayResult', { challengeId, dayIndex, steps });
    }
    case 'activateAccount':
      await createReliableProviders(run).payments.setPayoutStatus(action.userId, 'active');
      // Before the end there are no winnings that the call could send.
      if (run.nowMs < run.plan.calendar.endMs) return;
      return callWithRetries(run, action.userId, 'refreshPayoutAccount', {});
    case 'deleteAccount':
      return callWithRetries(run, action.userId, action.kind, {});
    default:
      return callWithRetries(run, action.userId, action.kind, { challengeId });
  }
}

async function overtakeScheduler(run: Run): Promise<void> {
  const { cutoffMs } = run.plan.calendar;
  // The model needs to know on which side of the cutoff each paused transaction ran.
  const wouldPassCutoff = run.nowMs < cutoffMs && run.nowMs + LEASE_MS >= cutoffMs;
  if (!wouldPassCutoff) run.nowMs += LEASE_MS;
  await runScheduledJobs(run);
}

async function hostChallenge(run: Run, userId: string): Promise<void> {
  const { startDate, visibility, ...terms } = run.plan.terms;
  if (terms.type === 'solo') {
    const { subscriptions } = createReliableProviders(run);
    // The subscription lapses at the start, which must not affect the challenge.
    const endsAt = run.plan.calendar.startMs;
    await subscriptions.setSubscription(userId, { status: 'active', endsAt });
  }
  await callWithRetries(run, userId, 'createChallenge', {
    challengeId,
    ...terms,
    ...(terms.type !== 'solo' && { startDate, visibility }),
  });
}

async function joinChallenge(run: Run, userId: string): Promise<void> {
  if (run.plan.terms.visibility === 'invite' && userId !== run.plan.userIds[0]) {
    const challenge = await readDocument(getChallengeRef(run.backend, challengeId));
    await callWithRetries(run, userId, 'resolveInvite', { inviteCode: challenge?.inviteCode });
  }
  await callWithRetries(run, userId, 'joinChallenge', { challengeId });
}

/** Pays for the entry that the user was last given, and retries after a decline or a timeout. */
async function payStake(run: Run, userId: string, capturedCents?: number): Promise<void> {
  const { payments } = createReliableProviders(run);
  const join = run.calls.findLast(
    (call) => call.userId === userId && call.name === 'joinChallenge' && call.result === 'accepted',
  );
  if (!join) return;
  const { entryId } = join.response as CallableResponse<'joinChallenge'>;
  const outcomeByFault = {
    payment_declined: { kind: 'decline', message: 'Declined' },
    payment_timeout_before: { kind: 'timeout_before' },
    payment_timeout_after: { kind: 'timeout_after' },
  } as const;

  for (let tryCount = 0; tryCount < MAX_PAYMENT_TRY_COUNT; tryCount++) {
    const fault = drawFault(run, `pay:${userId}`, PAYMENT_FAULT_PROBABILITY, [
      'payment_declined',
      'payment_timeout_before',
      'payment_timeout_after',
    ]);
    const outcome = fault ? outcomeByFault[fault] : ({ kind: 'succeed' } as const);
    await payments.payStake(entryId, outcome, capturedCents);
    if (!fault) return;
  }
}
