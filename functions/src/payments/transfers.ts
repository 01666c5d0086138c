import {
  DAY_MS,
  type Entry,
  HOUR_MS,
  type ProviderTransfer,
  type Transfer,
} from '@stakewalk/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { updateEntry } from '../challenges/entries';
import type { Services } from '../services';
import { getChallengeRef, readDocuments } from '../shared/documents';
import { getRetryTimeMs } from '../shared/dueWork';
import { raiseFlag } from '../shared/operatorFlags';
import { awaitProvider, ignoreProviderTimeout } from '../shared/providers';
import { appendLedgerEvent, getLedgerEventRef } from './ledger';
import { syncPayoutAccount } from './payoutAccounts';
import { createIdempotencyKey } from './transferIntents';

/** Money that is owed for longer than this raises a flag. */
const STUCK_TRANSFER_MS = DAY_MS;
/** The same, while the winner has not set up an account. */
const STUCK_AWAITING_ACCOUNT_MS = 30 * DAY_MS;
const MAX_FAILURE_DELAY_MS = DAY_MS;

type OwedEntry = Entry & { transfer: Transfer; payoutCents: number };
type AttemptResult = ProviderTransfer | { status: 'no_account' | 'not_sent' | 'unknown' };

/** Sends the refund or payout that `entry` is owed, and stores the result or the time to retry. */
export async function processTransfer(services: Services, entry: Entry): Promise<void> {
  const { transfer, payoutCents } = entry;
  if (transfer === null || payoutCents === null) {
    throw new Error(`Entry ${entry.id} needs both transfer and payoutCents`);
  }
  const owed = { ...entry, transfer, payoutCents };
  const result = (await ignoreProviderTimeout(attemptTransfer(services, owed))) ?? {
    status: 'unknown',
  };
  await updateEntry(services, entry, (current, transaction) => {
    if (!isSameAttempt(current, owed)) return null;
    if (result.status === 'succeeded') {
      return recordSuccess(services, transaction, current, result.providerRef);
    }
    return result.status === 'failed'
      ? recordFailure(services, transaction, current, result.reason)
      : scheduleRetry(services, transaction, current, result);
  });
  // A failed payout usually changes the account's status, which Wallet shows.
  if (result.status === 'failed' && transfer.kind === 'payout') {
    await ignoreProviderTimeout(syncPayoutAccount(services, entry.userId));
  }
}

/** False once an overlapping run has stored a definite result for the attempt of `owed`. */
function isSameAttempt(current: Entry | null, owed: OwedEntry): current is OwedEntry {
  const transfer = current?.transfer;
  return (
    transfer?.kind === owed.transfer.kind &&
    transfer.attempt === owed.transfer.attempt &&
    transfer.status !== 'completed'
  );
}

async function attemptTransfer(services: Services, entry: OwedEntry): Promise<AttemptResult> {
  const { payments } = services;
  const { transfer, payoutCents: amountCents } = entry;
  const idempotencyKey = createIdempotencyKey(transfer.kind, entry.id, transfer.attempt);
  // An earlier run can have sent this attempt and died, and providers forget keys after some time.
  const sent = await awaitProvider(services, 'findTransfer', payments.findTransfer(idempotencyKey));
  if (sent) return sent;

  if (transfer.kind === 'refund') {
    const { paymentRef } = entry;
    if (paymentRef === null) throw new Error(`Entry ${entry.id} has a refund but no paymentRef`);
    if (!(await storeSendIntent(services, entry))) return { status: 'not_sent' };
    const call = payments.refundPayment({ idempotencyKey, paymentRef, amountCents });
    return awaitProvider(services, 'refundPayment', call);
  }

  const { payoutAccountId, payoutStatus } = await syncPayoutAccount(services, entry.userId);
  if (payoutAccountId === null || payoutStatus !== 'active') return { status: 'no_account' };
  if (!(await storeSendIntent(services, entry))) return { status: 'not_sent' };
  const call = payments.sendPayout({ idempotencyKey, payoutAccountId, amountCents });
  return awaitProvider(services, 'sendPayout', call);
}

/**
 * Returns false if the attempt must not be sent: it is on hold, or no longer the current one. It
 * rereads the entry, because the operator can have set a hold during the provider's lookups.
 */
async function storeSendIntent(services: Services, entry: OwedEntry): Promise<boolean> {
  const canSend = (current: Entry | null): current is OwedEntry =>
    isSameAttempt(current, entry) && !current.isTransferHeld;
  const stored = await updateEntry(services, entry, (current) => {
    if (!canSend(current) || current.transfer.status === 'pending') return null;
    return {
      state: current.state === 'payout_failed' ? 'won' : current.state,
      transfer: { ...current.transfer, status: 'pending' },
    };
  });
  return canSend(stored);
}

async function recordSuccess(
  services: Services,
  transaction: Transaction,
  entry: OwedEntry,
  providerRef: string,
): Promise<Partial<Entry>> {
  const { kind } = entry.transfer;
  const nowMs = services.clock.now();
  const [challenge, event] = await readDocuments(
    transaction,
    getChallengeRef(services, entry.challengeId),
    getLedgerEventRef(services, kind, entry.id),
  );
  if (!challenge) throw new Error(`Challenge ${entry.challengeId} is missing`);
  // The event exists if the bank returned an earlier payout. The winner is still paid only once.
  if (!event) {
    appendLedgerEvent(services, transaction, challenge, entry, {
      kind,
      amountCents: entry.payoutCents,
      providerRef,
      at: nowMs,
    });
  }
  return {
    state: kind === 'refund' ? 'refunded' : 'paid_out',
    transfer: { ...entry.transfer, status: 'completed', completedAt: nowMs },
    nextActionAt: null,
  };
}

function recordFailure(
  services: Services,
  transaction: Transaction,
  entry: OwedEntry,
  reason: string,
): Partial<Entry> {
  const attempt = entry.transfer.attempt + 1;
  raiseFlag(services, transaction, 'transfer_failed', entry, {
    amountCents: entry.payoutCents,
    reason,
  });
  return {
    state: entry.transfer.kind === 'payout' ? 'payout_failed' : entry.state,
    transfer: { ...entry.transfer, status: 'failed', attempt },
    nextActionAt: services.clock.now() + Math.min(attempt * HOUR_MS, MAX_FAILURE_DELAY_MS),
  };
}

function scheduleRetry(
  services: Services,
  transaction: Transaction,
  entry: OwedEntry,
  result: AttemptResult,
): Partial<Entry> {
  const nowMs = services.clock.now();
  const owedSince = entry.owedSince ?? nowMs;
  const isAwaitingAccount = result.status === 'no_account' && entry.transfer.status !== 'failed';
  const status = isAwaitingAccount ? 'awaiting_account' : entry.transfer.status;
  const stuckMs = status === 'awaiting_account' ? STUCK_AWAITING_ACCOUNT_MS : STUCK_TRANSFER_MS;
  if (nowMs - owedSince >= stuckMs) {
    raiseFlag(services, transaction, 'transfer_stuck', entry, {
      amountCents: entry.payoutCents,
      reason: entry.isTransferHeld ? 'held' : result.status,
    });
  }
  return {
    transfer: { ...entry.transfer, status },
    owedSince,
    nextActionAt: getRetryTimeMs(owedSince, nowMs),
  };
}
