import { isCompeting } from '@stakewalk/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { ChallengeView } from '@/services/challengeService';
import { QUERY_KEYS } from '@/services/queryKeys';

import { fetchGroup, type Group } from './participantService';

export function canReadGroup({ entry, challenge }: ChallengeView): boolean {
  return challenge.type !== 'solo' && entry !== null && isCompeting(entry);
}

export function useGroup(view: ChallengeView): UseQueryResult<Group> {
  const { firebase } = useServices();
  const { challenge, participantCount } = view;
  return useQuery({
    queryKey: [...QUERY_KEYS.group(challenge.id), participantCount],
    queryFn: () => fetchGroup(firebase, challenge, participantCount),
    enabled: canReadGroup(view),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}
