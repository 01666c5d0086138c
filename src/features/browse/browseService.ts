import type { Challenge, Clock, LengthDays } from '@stakewalk/domain';
import { collection, documentId, orderBy, query, where } from 'firebase/firestore/lite';

import type { ChallengeView } from '@/services/challengeService';
import { listDocuments } from '@/services/firebase/documents';
import type { FirebaseClient } from '@/services/firebase/firebaseClient';
import { createPagedQueryOptions } from '@/services/paging';
import { fetchParticipantCount } from '@/services/participationService';
import { QUERY_KEYS } from '@/services/queryKeys';

/** Null means any. */
export interface BrowseFilters {
  lengthDays: LengthDays | null;
  goalSteps: number | null;
}

export const NO_FILTERS: BrowseFilters = { lengthDays: null, goalSteps: null };

/** Open public challenges, soonest first. */
export function createBrowseQueryOptions(
  { firebase, clock }: { firebase: FirebaseClient; clock: Clock },
  filters: BrowseFilters,
) {
  return createPagedQueryOptions<ChallengeView>({
    queryKey: [...QUERY_KEYS.browse, filters],
    getCursor: ({ challenge }) => [challenge.startMs, challenge.id],
    fetchPage: async (pageConstraints) => {
      const challenges = await listDocuments<Challenge>(
        query(
          collection(firebase.firestore, 'challenges'),
          where('isListed', '==', true),
          ...Object.entries(filters)
            .filter(([, value]) => value !== null)
            .map(([fieldName, value]) => where(fieldName, '==', value)),
          where('startMs', '>', clock.now()),
          orderBy('startMs'),
          orderBy(documentId()),
          ...pageConstraints,
        ),
      );
      return Promise.all(
        challenges.map(async (challenge) => ({
          challenge,
          participantCount: await fetchParticipantCount(firebase, challenge.id),
          entry: null,
          raceRank: null,
        })),
      );
    },
  });
}
