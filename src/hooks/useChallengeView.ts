import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useUserId } from '@/context/SessionContext';
import { type ChallengeView, fetchChallengeView } from '@/services/challengeService';
import { QUERY_KEYS } from '@/services/queryKeys';

/** `view` comes from Home's or Browse's data until `query` has its own, so it also opens offline. */
export function useChallengeView(challengeId: string) {
  const { firebase } = useServices();
  const userId = useUserId();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: QUERY_KEYS.challenge(challengeId),
    queryFn: () => fetchChallengeView(firebase, userId, challengeId),
    staleTime: 0,
    gcTime: 0,
  });
  return { query, view: query.data ?? findListedView(queryClient, challengeId) };
}

function findListedView(queryClient: QueryClient, challengeId: string): ChallengeView | undefined {
  const ownViews = queryClient.getQueryData<ChallengeView[]>(QUERY_KEYS.participations) ?? [];
  const browsedViews = queryClient
    .getQueriesData<InfiniteData<ChallengeView[]>>({ queryKey: QUERY_KEYS.browse })
    .flatMap(([, data]) => data?.pages.flat() ?? []);
  return [...ownViews, ...browsedViews].find((view) => view.challenge.id === challengeId);
}
