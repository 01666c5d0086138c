import type { ServerSubscriptionService, Subscription } from '@stakewalk/domain';

import { getCollection, readDocument } from '../../functions/src/shared/documents';
import { type FakeProviderOptions, runWithFaults } from './faults';

export interface FakeSubscriptions extends ServerSubscriptionService {
  /** Like `getSubscription`, without injected faults. */
  readSubscription(userId: string): Promise<Subscription>;
  setSubscription(userId: string, subscription: Subscription): Promise<void>;
}

export function createFakeSubscriptions(options: FakeProviderOptions): FakeSubscriptions {
  const subscriptions = getCollection<Subscription>(options, 'fakeSubscriptions');

  async function readSubscription(userId: string): Promise<Subscription> {
    const stored = await readDocument(subscriptions.doc(userId));
    if (!stored) return { status: 'none', endsAt: null };
    const hasEnded =
      stored.status === 'active' && options.clock.now() >= (stored.endsAt ?? Infinity);
    return hasEnded ? { ...stored, status: 'canceled' } : stored;
  }

  return {
    isAvailable: true,
    readSubscription,
    getSubscription: (userId) =>
      runWithFaults(options.getOutcome, 'getSubscription', userId, () => readSubscription(userId)),
    async setSubscription(userId, { status, endsAt }) {
      await subscriptions.doc(userId).set({ status, endsAt });
    },
  };
}
