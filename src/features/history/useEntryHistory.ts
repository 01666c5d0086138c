import type { Challenge, Entry } from '@stakewalk/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { collectionGroup, orderBy, query, where } from 'firebase/firestore/lite';

import { useServices } from '@/context/ServicesContext';
import { useUserId } from '@/context/SessionContext';
import { listDocuments } from '@/services/firebase/documents';
import { createPagedQueryOptions } from '@/services/paging';
import { fetchChallenge } from '@/services/participationService';
import { QUERY_KEYS } from '@/services/queryKeys';

export interface HistoryItem {
  entry: Entry;
  challenge: Challenge;
}

/** All of the user's entries, latest first. */
export function useEntryHistory() {
  const { firebase } = useServices();
  const userId = useUserId();
  const options = createPagedQueryOptions<HistoryItem>({
    queryKey: QUERY_KEYS.entryHistory,
    getCursor: ({ entry }) => [entry.joinedAt, entry.id],
    fetchPage: async (pageConstraints) => {
      const entries = await listDocuments<Entry>(
        query(
          collectionGroup(firebase.firestore, 'entries'),
          where('userId', '==', userId),
          orderBy('joinedAt', 'desc'),
          orderBy('id', 'desc'),
          ...pageConstraints,
        ),
      );
      return Promise.all(
        entries.map(async (entry) => ({
          entry,
          challenge: await fetchChallenge(firebase, entry.challengeId),
        })),
      );
    },
  });
  return useInfiniteQuery({ ...options, staleTime: 0 });
}
