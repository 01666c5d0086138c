import { type CallableRequest, Refusal } from '@stakewalk/domain';

import type { Caller, Services } from '../services';
import { getEntryRef, readDocument } from '../shared/documents';
import { closePayment, getStakeStatus } from './stakePayments';

/** Removes the caller's unpaid entry. A payment that was captured too late is refunded instead. */
export async function discardEntry(
  services: Services,
  { userId }: Caller,
  { challengeId }: CallableRequest<'discardEntry'>,
): Promise<null> {
  const entry = await readDocument(getEntryRef(services, { challengeId, userId }));
  if (!entry) return null;
  const current = entry.state === 'pending_payment' ? await closePayment(services, entry) : entry;
  if (getStakeStatus(current) === 'staked') throw new Refusal('already_paid');
  return null;
}
