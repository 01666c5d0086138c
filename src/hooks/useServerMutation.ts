import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/services/queryKeys';

/**
 * A request that changes server data. It stays pending until the account's data has been fetched
 * again, so that no screen offers an action that was just taken.
 */
export function useServerMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  callbacks: { onSuccess?: (result: Result) => void; onError?: (error: Error) => void } = {},
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const refetchServerData = () => {
    void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.lists });
    return queryClient.invalidateQueries({ queryKey: QUERY_KEYS.account });
  };
  return useMutation({
    mutationFn,
    onSuccess: async (result) => {
      await refetchServerData();
      callbacks.onSuccess?.(result);
    },
    onError: (error) => {
      // A refusal often means that the screen was out of date.
      void refetchServerData();
      callbacks.onError?.(error);
    },
  });
}
