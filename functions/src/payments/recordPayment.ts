import type { Challenge, Entry, EpochMs, Payment } from '@stakewalk/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getCancellationChanges, isJoiningOpen } from '../challenges/challengeState';
import { addParticipant } from '../challenges/participants';
import type { Services } from '../services';
import { getChallengeRef, getEntryRef, getUserRef, readDocuments } from '../shared/documents';
import { raiseFlag } from '../shared/operatorFlags';
import { appendLedgerEvent } from './ledger';
import { getTransferChanges } from './transferIntents';

type CapturedPayment = Extract<Payment, { status: 'captured' }>;

/** Shown if the operator has reset the name between joining and paying. */
const FALLBACK_DISPLAY_NAME = 'Walker';

/**
 * Applies the final state of an entry's payment, once. A canceled payment removes the entry. A
 * captured one enters the ledger, and is either staked or owed back.
 */
export function recordPayment(
  services: Services,
  pendingEntry: Entry,
  paymentRef: string,
  payment: Exclude<Payment, { status: 'open' }>,
): Promise<Entry | null> {
  return services.firestore.runTransaction(async (transaction) => {
    const entryRef = getEntryRef(services, pendingEntry);
    const [entry, challenge, user] = await readDocuments(
      transaction,
      entryRef,
      getChallengeRef(services, pendingEntry.challengeId),
      getUserRef(services, pendingEntry.userId),
    );
    if (!challenge || entry?.id !== pendingEntry.id) return null;
    if (entry.state !== 'pending_payment') return entry;
    if (payment.status === 'canceled') {
      removeEntry(services, transaction, challenge, entry);
      return null;
    }

    const { amountCents, capturedAt } = payment;
    const nowMs = services.clock.now();
    let changes: Partial<Entry> = { state: 'staked', paymentRef, nextActionAt: null };
    if (canStake(challenge, entry, payment, nowMs)) {
      const displayName = user?.displayName ?? FALLBACK_DISPLAY_NAME;
      addParticipant(services, transaction, challenge, entry, displayName);
      if (entry.userId === challenge.hostId) openToOthers(services, transaction, challenge);
    } else {
      const outcome = entry.outcome ?? (challenge.state === 'canceled' ? 'canceled' : 'excluded');
      const refundChanges = getTransferChanges('refund', amountCents, nowMs);
      changes = { ...changes, ...refundChanges, outcome, resultSeenAt: null };
    }
    if (amountCents !== entry.stakeCents) {
      raiseFlag(services, transaction, 'amount_mismatch', entry, { amountCents });
    }
    appendLedgerEvent(services, transaction, challenge, entry, {
      kind: 'stake',
      amountCents,
      providerRef: paymentRef,
      at: capturedAt,
    });
    transaction.update(entryRef, changes);
    return { ...entry, ...changes };
  });
}

function canStake(
  challenge: Challenge,
  entry: Entry,
  payment: CapturedPayment,
  nowMs: EpochMs,
): boolean {
  return (
    entry.outcome === null &&
    challenge.state === 'open' &&
    nowMs < challenge.cutoffMs &&
    payment.capturedAt < challenge.startMs &&
    payment.amountCents === entry.stakeCents
  );
}

function openToOthers(services: Services, transaction: Transaction, challenge: Challenge): void {
  transaction.update(getChallengeRef(services, challenge.id), {
    isHostStaked: true,
    isListed: challenge.visibility === 'public' && !challenge.isJoiningClosed,
  });
}

/** Nobody can join before the host has staked, so removing the host's entry cancels the challenge. */
function removeEntry(
  services: Services,
  transaction: Transaction,
  challenge: Challenge,
  entry: Entry,
): void {
  const nowMs = services.clock.now();
  transaction.delete(getEntryRef(services, entry));
  if (entry.userId === challenge.hostId && isJoiningOpen(challenge, nowMs)) {
    const changes = getCancellationChanges('host_canceled', nowMs);
    transaction.update(getChallengeRef(services, challenge.id), changes);
  }
}
