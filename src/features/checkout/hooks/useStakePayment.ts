import { Refusal, type StakeStatus } from '@stakewalk/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useServerMutation } from '@/hooks/useServerMutation';
import type { AppServices } from '@/services/appServices';
import { callFunction } from '@/services/firebase/firebaseClient';
import { playErrorHaptic } from '@/services/haptics';
import { QUERY_KEYS } from '@/services/queryKeys';

const CHECK_INTERVAL_MS = 5_000;

export type PaidStatus = Exclude<StakeStatus, 'unpaid'>;

/**
 * - `checking`: money may have moved, and the server has not confirmed it.
 * - `expired`: joining closed during the check, and the provider has canceled the payment.
 */
export type PaymentAttempt =
  | { status: PaidStatus }
  | { status: 'checking' }
  | { status: 'expired' }
  | { status: 'dismissed' }
  | { status: 'declined'; message: string };

/** Runs one attempt per `start`. After a timeout it keeps asking the server about the payment. */
export function useStakePayment(challengeId: string, onPaid: (status: PaidStatus) => void) {
  const services = useServices();
  const queryClient = useQueryClient();
  const payment = useServerMutation(() => payStake(services, challengeId), {
    onSuccess: (attempt) => attempt.status === 'declined' && playErrorHaptic(),
  });

  const isChecking = payment.data?.status === 'checking';
  const { data: checkedStatus, error: checkError } = useQuery<StakeStatus>({
    queryKey: QUERY_KEYS.paymentCheck(challengeId, payment.submittedAt),
    enabled: isChecking,
    initialData: 'unpaid',
    retry: false,
    refetchInterval: ({ state }) => !isEntryRemoved(state.error) && CHECK_INTERVAL_MS,
    queryFn: async () => {
      const { status } = await callFunction(services.firebase, 'confirmStake', { challengeId });
      if (status !== 'unpaid') {
        void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.lists });
        await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.account });
      }
      return status;
    },
  });

  const status = isChecking ? checkedStatus : payment.data?.status;
  const reportPaid = useEffectEvent(onPaid);
  useEffect(() => {
    if (status === 'staked' || status === 'refunding') reportPaid(status);
  }, [status]);

  const isExpired = isChecking && isEntryRemoved(checkError);
  const attempt: PaymentAttempt | undefined = isExpired ? { status: 'expired' } : payment.data;
  return { attempt, error: payment.error, isPending: payment.isPending, start: payment.mutate };
}

function isEntryRemoved(error: Error | null): boolean {
  return error instanceof Refusal && error.details.code === 'entry_not_found';
}

/** Every step is safe to repeat, so a retry starts from the first. */
async function payStake(
  { firebase, payments }: AppServices,
  challengeId: string,
): Promise<PaymentAttempt> {
  const entry = await callFunction(firebase, 'joinChallenge', { challengeId });
  if (entry.status !== 'unpaid') return { status: entry.status };

  // From here on money may have moved, so no failure may be reported as "not charged".
  try {
    const session = await payments.createStakeSession(entry.entryId);
    if (session.status === 'timed_out') return { status: 'checking' };
    if (session.status === 'declined') return session;
    if (session.status === 'dismissed') return { status: 'dismissed' };
    const { status } = await callFunction(firebase, 'confirmStake', { challengeId });
    return { status: status === 'unpaid' ? 'checking' : status };
  } catch {
    return { status: 'checking' };
  }
}
