import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useUserId } from '@/context/SessionContext';
import type { FirebaseClient } from '@/services/firebase/firebaseClient';
import { fetchCurrentParticipations, type Participation } from '@/services/participationService';
import { QUERY_KEYS } from '@/services/queryKeys';

export function createParticipationsQueryOptions(firebase: FirebaseClient, userId: string) {
  return queryOptions({
    queryKey: QUERY_KEYS.participations,
    queryFn: () => fetchCurrentParticipations(firebase, userId),
    gcTime: Infinity,
    // The step sync awaits this query, and a retry would pause it while the phone is offline.
    retry: false,
  });
}

export function useParticipations(): UseQueryResult<Participation[]> {
  return useQuery(createParticipationsQueryOptions(useServices().firebase, useUserId()));
}
