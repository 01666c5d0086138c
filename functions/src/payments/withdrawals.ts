import { type Entry, type EntryOutcome, isWithdrawn } from '@stakewalk/domain';

import { updateEntry } from '../challenges/entries';
import { removeParticipant } from '../challenges/participants';
import type { Services } from '../services';
import { runConcurrently } from '../shared/concurrency';
import { getChallengeRef, readDocument } from '../shared/documents';
import { getTransferChanges } from './transferIntents';

const WITHDRAWAL_CONCURRENCY = 20;

type WithdrawalOutcome = Extract<EntryOutcome, 'canceled' | 'excluded'>;

/** Gives `outcome` to each entry that has not changed since it was read, and makes it due. */
export function withdrawEntries(
  services: Services,
  entries: Entry[],
  outcome: WithdrawalOutcome,
): Promise<void> {
  return runConcurrently(entries, WITHDRAWAL_CONCURRENCY, (entry) =>
    updateEntry(services, entry, (current) => {
      if (current.outcome !== null || current.state !== entry.state) return null;
      const nowMs = services.clock.now();
      return current.state === 'staked'
        ? { outcome, ...getTransferChanges('refund', current.stakeCents, nowMs) }
        : { outcome, nextActionAt: nowMs };
    }),
  );
}

/** True if the operator has set a staked entry's outcome, and no refund is recorded yet. */
export function isWithdrawnByOperator(entry: Entry): boolean {
  return isWithdrawn(entry) && entry.state === 'staked' && entry.transfer === null;
}

export async function recordOperatorRefund(
  services: Services,
  entry: Entry,
): Promise<Entry | null> {
  const challenge = await readDocument(getChallengeRef(services, entry.challengeId));
  return updateEntry(services, entry, (current, transaction) => {
    if (!challenge || !isWithdrawnByOperator(current)) return null;
    removeParticipant(services, transaction, challenge, current);
    return getTransferChanges('refund', current.stakeCents, services.clock.now());
  });
}
