import type { PayoutStatus } from '@stakewalk/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useProfile } from '@/hooks/useProfile';
import { callFunction } from '@/services/firebase/firebaseClient';
import { QUERY_KEYS } from '@/services/queryKeys';

/** The server's status. If the provider reports another, the server is told to ask it again. */
export function usePayoutStatus(): PayoutStatus {
  const { firebase, payments } = useServices();
  const { payoutStatus } = useProfile();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: QUERY_KEYS.providerPayoutStatus,
    enabled: payments.isAvailable,
    staleTime: 0,
    queryFn: async () => {
      const status = await payments.getPayoutAccountStatus();
      if (status !== payoutStatus) {
        await callFunction(firebase, 'refreshPayoutAccount', {});
        void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.ledger });
        await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.account });
      }
      return status;
    },
  });
  return payoutStatus;
}
