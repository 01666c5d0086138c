import { canReadSteps, type StepAccess } from '@stakewalk/domain';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useUserId } from '@/context/SessionContext';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { QUERY_KEYS } from '@/services/queryKeys';
import {
  getStepAccess,
  readStepConsent,
  type StepConsent,
  writeStepConsent,
} from '@/services/stepSync/stepConsent';

export function useStepConsentQuery() {
  const { storage } = useServices();
  const userId = useUserId();
  return useQuery({
    queryKey: QUERY_KEYS.stepConsent,
    queryFn: () => readStepConsent(storage, userId),
    networkMode: 'always',
    staleTime: Infinity,
    refetchOnWindowFocus: false,
  });
}

export function useSaveStepConsent(): (consent: StepConsent) => Promise<void> {
  const { storage } = useServices();
  const userId = useUserId();
  const queryClient = useQueryClient();
  return async (consent) => {
    await writeStepConsent(storage, userId, consent);
    queryClient.setQueryData(QUERY_KEYS.stepConsent, consent);
    await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.stepAccess });
  };
}

function useStepAccessQueryOptions() {
  const services = useServices();
  const userId = useUserId();
  return queryOptions({
    queryKey: QUERY_KEYS.stepAccess,
    queryFn: () => getStepAccess(services, userId),
    networkMode: 'always',
  });
}

/** Undefined until the health store has answered. */
export function useStepAccess(): StepAccess | undefined {
  return useQuery(useStepAccessQueryOptions()).data;
}

/**
 * A mutation that runs `action` only if steps can be read at that moment. Otherwise it opens the
 * explanation, so that nobody stakes money on steps that cannot be counted.
 */
export function useStepAccessGate(action: () => void) {
  const navigation = useRootNavigation();
  const queryClient = useQueryClient();
  const options = useStepAccessQueryOptions();
  return useMutation({
    mutationFn: () =>
      queryClient.fetchQuery({ ...options, staleTime: 0 }).then(canReadSteps, () => false),
    onSuccess: (canRead) => {
      if (!navigation.isFocused()) return;
      if (canRead) action();
      else navigation.navigate('StepAccess');
    },
  });
}
