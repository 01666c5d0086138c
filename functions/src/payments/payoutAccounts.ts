import type { User } from '@stakewalk/domain';

import type { Services } from '../services';
import { awaitProvider } from '../shared/providers';
import { updateUser } from '../users/accounts';

/** Copies the payout account from the provider to the user, and returns the user. */
export async function syncPayoutAccount(services: Services, userId: string): Promise<User> {
  const account = await awaitProvider(
    services,
    'findPayoutAccount',
    services.payments.findPayoutAccount(userId),
  );
  return updateUser(services, userId, {
    payoutAccountId: account?.id ?? null,
    payoutStatus: account?.status ?? 'none',
  });
}
