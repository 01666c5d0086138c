import type { Entry } from '@stakewalk/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { callFunction } from '@/services/firebase/firebaseClient';
import { QUERY_KEYS } from '@/services/queryKeys';

/** Removes a result from Home once it has been shown. */
export function useMarkResultSeen({ challengeId, resultSeenAt }: Entry): void {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const isDue = useIsOnline() && resultSeenAt === null;
  useEffect(() => {
    if (!isDue) return;
    // After a failure the result stays on Home, and opening it again repeats the call.
    callFunction(firebase, 'markResultSeen', { challengeId }).then(
      () => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.account }),
      () => undefined,
    );
  }, [isDue, challengeId, firebase, queryClient]);
}
