import type { Clock, ServerPaymentService } from '@stakewalk/domain';
import type { Firestore } from 'firebase-admin/firestore';

import type { ProviderBehavior, ProviderOutcome } from '../shared/devApi';

export type ProviderOperation =
  Exclude<keyof ServerPaymentService, 'isAvailable'> | 'getSubscription';

/** `processing` leaves a refund or payout unfinished until `completeTransfer` is called. */
export type FaultOutcome = ProviderOutcome | 'processing';

/**
 * Chooses how a fake answers one call. `key` is the call's idempotency key, payment reference or
 * user id. The hook can also wait, which adds latency or orders two concurrent calls.
 */
export type FaultHook = (
  operation: ProviderOperation,
  key: string,
) => FaultOutcome | Promise<FaultOutcome>;

export function createBehaviorHook(behavior: ProviderBehavior): FaultHook {
  return (operation) => {
    if (operation === 'refundPayment') return behavior.refunds;
    if (operation === 'sendPayout') return behavior.payouts;
    return operation === 'openPayment' ? 'succeed' : behavior.lookups;
  };
}

/** Runs `perform` under the hook's outcome. Only a transfer can fail definitely; others reject. */
export async function runWithFaults<Result>(
  getOutcome: FaultHook,
  operation: ProviderOperation,
  key: string,
  perform: (outcome: FaultOutcome) => Promise<Result>,
): Promise<Result> {
  const outcome = await getOutcome(operation, key);
  const isTransfer = operation === 'refundPayment' || operation === 'sendPayout';
  if (outcome === 'timeout_before' || (outcome === 'fail' && !isTransfer)) {
    throw new Error(`${operation} ended with the injected outcome ${outcome}`);
  }
  const result = await perform(outcome);
  if (outcome === 'timeout_after') {
    throw new Error(`${operation} ended with the injected outcome ${outcome}`);
  }
  return result;
}

export interface FakeProviderOptions {
  /** The fakes keep their records here, because each function runs in its own process. */
  firestore: Firestore;
  clock: Clock;
  getOutcome: FaultHook;
}
