import type { CancelReason, Challenge, EpochMs } from '@stakewalk/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../services';
import { getChallengeRef } from '../shared/documents';

export function isJoiningOpen(challenge: Challenge, nowMs: EpochMs): boolean {
  return challenge.state === 'open' && !challenge.isJoiningClosed && nowMs < challenge.startMs;
}

/** `nextActionAt` makes the scheduler refund the entries. */
export function getCancellationChanges(
  cancelReason: CancelReason,
  nowMs: EpochMs,
): Partial<Challenge> {
  return {
    state: 'canceled',
    cancelReason,
    isListed: false,
    isJoiningClosed: true,
    isUploadClosed: true,
    nextActionAt: nowMs,
  };
}

/**
 * Rereads `challenge` in a transaction and writes what `getChanges` returns, unless another run has
 * moved it to a different state. Returns the stored challenge.
 */
export function updateChallenge(
  services: Services,
  challenge: Challenge,
  getChanges: (current: Challenge, transaction: Transaction) => Partial<Challenge>,
): Promise<Challenge> {
  return services.firestore.runTransaction(async (transaction) => {
    const ref = getChallengeRef(services, challenge.id);
    const current = (await transaction.get(ref)).data();
    if (!current) throw new Error(`Challenge ${challenge.id} is missing`);
    if (current.state !== challenge.state) return current;
    const changes = getChanges(current, transaction);
    transaction.update(ref, changes);
    return { ...current, ...changes };
  });
}
