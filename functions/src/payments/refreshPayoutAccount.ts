import { isMoneyOwed, type User } from '@stakewalk/domain';

import type { Caller, Services } from '../services';
import { listDocuments, queryUserEntries } from '../shared/documents';
import { requirePayments } from '../shared/providers';
import { syncPayoutAccount } from './payoutAccounts';
import { processTransfer } from './transfers';

/** Copies the payout account from the provider and, if it is active, sends the waiting winnings. */
export async function refreshPayoutAccount(services: Services, { userId }: Caller): Promise<User> {
  requirePayments(services);
  const user = await syncPayoutAccount(services, userId);
  if (user.payoutStatus !== 'active') return user;

  const entries = await listDocuments(
    queryUserEntries(services, userId).where('state', 'in', ['won', 'payout_failed']),
  );
  await Promise.all(entries.filter(isMoneyOwed).map((entry) => processTransfer(services, entry)));
  return user;
}
