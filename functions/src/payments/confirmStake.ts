import type { CallableRequest, CallableResponse } from '@stakewalk/domain';

import { requireEntry } from '../challenges/entries';
import type { Caller, Services } from '../services';
import { getStakeStatus, resolvePayment } from './stakePayments';

/** Asks the provider whether the caller has paid. What the payment sheet reported is not used. */
export async function confirmStake(
  services: Services,
  { userId }: Caller,
  { challengeId }: CallableRequest<'confirmStake'>,
): Promise<CallableResponse<'confirmStake'>> {
  const { entry, challenge } = await requireEntry(services, { challengeId, userId });
  return { status: getStakeStatus(await resolvePayment(services, entry, challenge)) };
}
