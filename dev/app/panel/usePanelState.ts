import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { FakeContext } from '../../fakes/fakeContext';
import type { FakeState } from '../../fakes/fakeState';
import { callDevFunction } from '../../shared/devClient';
import { fetchInboxMessages } from '../../shared/inboxClient';
import type { DevRuntime } from '../createDevRuntime';

const REFETCH_INTERVAL_MS = 2_000;

/** The panel also works while the fake device is offline. */
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

export type PanelState = ReturnType<typeof usePanelState>;

export function usePanelState({ context, controls }: DevRuntime) {
  const backendQuery = useQuery(
    {
      queryKey: ['backend'],
      queryFn: () => fetchBackendState(context),
      refetchInterval: REFETCH_INTERVAL_MS,
    },
    queryClient,
  );
  const mutation = useMutation(
    {
      mutationFn: (action: () => Promise<void>) => action(),
      // Actions run in order, so that two quick presses of "+1 day" add two days.
      scope: { id: 'panel' },
      onSettled: () => queryClient.invalidateQueries(),
    },
    queryClient,
  );
  return {
    controls,
    fakeState: useStore(context.store),
    backend: backendQuery.data,
    isBusy: mutation.isPending,
    error: mutation.error ?? backendQuery.error,
    runAction: (action: () => Promise<void>) => mutation.mutate(action),
    setState: (patch: Partial<FakeState>) => void controls.setState(patch),
  };
}

async function fetchBackendState({ host, firebase }: FakeContext) {
  const idToken = await firebase.auth.currentUser?.getIdToken();
  const [devState, messages, payoutAccount, subscription] = await Promise.all([
    callDevFunction('devGetState', {}, { host }),
    fetchInboxMessages(host),
    idToken ? callDevFunction('devGetPayoutAccount', {}, { host, idToken }) : null,
    idToken ? callDevFunction('devGetSubscription', {}, { host, idToken }) : null,
  ]);
  return {
    nowMs: Date.now() + devState.clockOffsetMs,
    providerBehavior: devState.providerBehavior,
    latestMessage: messages[0],
    payoutAccount,
    subscription,
  };
}
