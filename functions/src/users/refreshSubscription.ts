import { Refusal, type User } from '@stakewalk/domain';

import type { Caller, Services } from '../services';
import { awaitProvider } from '../shared/providers';
import { updateUser } from './accounts';

/** Copies the subscription from the provider. Nothing that the client sends affects it. */
export async function refreshSubscription(services: Services, { userId }: Caller): Promise<User> {
  const { subscriptions } = services;
  if (!subscriptions.isAvailable) throw new Refusal('subscriptions_unavailable');
  const { status, endsAt } = await awaitProvider(
    services,
    'getSubscription',
    subscriptions.getSubscription(userId),
  );
  return updateUser(services, userId, { subscriptionStatus: status, subscriptionEndsAt: endsAt });
}
