import { type Challenge, type Entry, isWithdrawn, type StakeStatus } from '@stakewalk/domain';

import { isJoiningOpen } from '../challenges/challengeState';
import { updateEntry } from '../challenges/entries';
import type { Services } from '../services';
import { runConcurrently } from '../shared/concurrency';
import { listDocuments, queryUndecidedEntries } from '../shared/documents';
import { awaitProvider } from '../shared/providers';
import { recordPayment } from './recordPayment';
import { createIdempotencyKey } from './transferIntents';

// The functions here return the stored entry, or null if it no longer exists. They refuse with
// `provider_timeout` if the provider does not answer, and the entry then stays `pending_payment`.

const PAYMENT_CONCURRENCY = 20;

export function getStakeStatus(entry: Entry | null): StakeStatus {
  if (!entry || entry.state === 'pending_payment') return 'unpaid';
  return isWithdrawn(entry) ? 'refunding' : 'staked';
}

/** Opens the entry's payment for the server's amount, and stores its reference. */
export async function openPayment(services: Services, entry: Entry): Promise<Entry | null> {
  const paymentRef = await getPaymentRef(services, entry);
  return updateEntry(services, entry, (current) =>
    current.paymentRef === null ? { paymentRef } : null,
  );
}

/** Records the provider's state of an unpaid entry. Cancels a payment that can no longer count. */
export async function resolvePayment(
  services: Services,
  entry: Entry,
  challenge: Challenge,
): Promise<Entry | null> {
  if (entry.state !== 'pending_payment') return entry;
  if (isWithdrawn(entry) || !isJoiningOpen(challenge, services.clock.now())) {
    return closePayment(services, entry);
  }
  const opened = entry.paymentRef === null ? await openPayment(services, entry) : entry;
  if (!opened?.paymentRef) return null;

  const { paymentRef } = opened;
  const payment = await awaitProvider(
    services,
    'getPayment',
    services.payments.getPayment(paymentRef),
  );
  return payment.status === 'open' ? opened : recordPayment(services, opened, paymentRef, payment);
}

/** Cancels an unpaid entry's payment and removes the entry, unless the payment was captured. */
export async function closePayment(services: Services, entry: Entry): Promise<Entry | null> {
  const paymentRef = await getPaymentRef(services, entry);
  const payment = await awaitProvider(
    services,
    'cancelPayment',
    services.payments.cancelPayment(paymentRef),
  );
  return recordPayment(services, entry, paymentRef, payment);
}

export async function resolvePendingEntries(
  services: Services,
  challenge: Challenge,
): Promise<void> {
  const entries = await listDocuments(
    queryUndecidedEntries(services, challenge.id, 'pending_payment'),
  );
  await runConcurrently(entries, PAYMENT_CONCURRENCY, (entry) =>
    resolvePayment(services, entry, challenge),
  );
}

/**
 * A null `paymentRef` does not prove that no payment exists: an earlier call can have opened it and
 * then timed out. The idempotency key returns that payment.
 */
async function getPaymentRef(services: Services, entry: Entry): Promise<string> {
  if (entry.paymentRef !== null) return entry.paymentRef;
  const call = services.payments.openPayment({
    idempotencyKey: createIdempotencyKey('stake', entry.id, 0),
    entryId: entry.id,
    userId: entry.userId,
    amountCents: entry.stakeCents,
  });
  return (await awaitProvider(services, 'openPayment', call)).paymentRef;
}
