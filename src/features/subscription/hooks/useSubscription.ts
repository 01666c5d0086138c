import type { PurchaseResult, SubscriptionStatus } from '@stakewalk/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

import { showErrorToast, showToast } from '@/components/ToastHost';
import { useServices } from '@/context/ServicesContext';
import { useProfile } from '@/hooks/useProfile';
import { useServerMutation } from '@/hooks/useServerMutation';
import { callFunction } from '@/services/firebase/firebaseClient';
import { QUERY_KEYS } from '@/services/queryKeys';

/** The server's status. If the provider reports another, the server is told to ask it again. */
export function useSubscriptionStatus(): SubscriptionStatus {
  const { firebase, subscriptions } = useServices();
  const { subscriptionStatus } = useProfile();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: QUERY_KEYS.providerSubscriptionStatus,
    enabled: subscriptions.isAvailable,
    staleTime: 0,
    queryFn: async () => {
      const status = await subscriptions.getStatus();
      if (status !== subscriptionStatus) {
        const user = await callFunction(firebase, 'refreshSubscription', {});
        queryClient.setQueryData(QUERY_KEYS.profile, user);
      }
      return status;
    },
  });
  return subscriptionStatus;
}

export function useSubscriptionOffer() {
  const { subscriptions } = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.subscriptionOffer,
    enabled: subscriptions.isAvailable,
    queryFn: () => subscriptions.getOffer(),
  });
}

/** Each action goes to the provider first. Only the server then records what the provider says. */
export function useSubscriptionActions() {
  const { firebase, subscriptions } = useServices();
  const refreshSubscription = () => callFunction(firebase, 'refreshSubscription', {});

  const purchase = useServerMutation(async () => {
    // An earlier attempt can have been charged and then failed to reach the server.
    const isPaid = (await subscriptions.getStatus()) === 'active';
    const result: PurchaseResult = isPaid
      ? { status: 'purchased' }
      : await subscriptions.purchase();
    if (result.status === 'purchased') await refreshSubscription();
    return result;
  });
  const manage = useServerMutation(() => subscriptions.manage().then(refreshSubscription), {
    onError: showErrorToast,
  });
  const restore = useServerMutation(() => subscriptions.restore().then(refreshSubscription), {
    onSuccess: ({ subscriptionStatus }) =>
      subscriptionStatus === 'active'
        ? showToast('success', t('subscription.restored'))
        : showToast('pending', t('subscription.nothingToRestore')),
    onError: showErrorToast,
  });
  return { purchase, manage, restore };
}
