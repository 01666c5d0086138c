import {
  type Challenge,
  type ChallengeProgress,
  MIN_PARTICIPANT_COUNT_FOR_ESTIMATE,
  type Participant,
} from '@stakewalk/domain';
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  type QueryConstraint,
} from 'firebase/firestore/lite';

import { findDocument, listDocuments } from '@/services/firebase/documents';
import type { FirebaseClient } from '@/services/firebase/firebaseClient';
import { createPagedQueryOptions } from '@/services/paging';
import { QUERY_KEYS } from '@/services/queryKeys';

const PREVIEW_COUNT = 8;

/** What those who paid into a group challenge can read about the others. */
export interface Group {
  /** The first few: by total in a race, and otherwise by the time of joining. */
  participants: Participant[];
  hostName: string | null;
  /** Null outside accountability challenges of five or more. */
  shortCount: number | null;
}

export async function fetchGroup(
  firebase: FirebaseClient,
  { id, type, hostId }: Challenge,
  participantCount: number,
): Promise<Group> {
  const hasEstimate =
    type === 'accountability' && participantCount >= MIN_PARTICIPANT_COUNT_FOR_ESTIMATE;
  const [participants, host, progress] = await Promise.all([
    listParticipants(firebase, id, type === 'race', [limit(PREVIEW_COUNT)]),
    findDocument<Participant>(firebase, `challenges/${id}/participants/${hostId}`),
    hasEstimate ? findDocument<ChallengeProgress>(firebase, `challengeProgress/${id}`) : null,
  ]);
  return {
    participants,
    hostName: host?.displayName ?? null,
    shortCount: hasEstimate ? (progress?.shortCount ?? 0) : null,
  };
}

export function createParticipantsQueryOptions(
  firebase: FirebaseClient,
  challengeId: string,
  isRace: boolean,
) {
  return createPagedQueryOptions<Participant>({
    queryKey: [...QUERY_KEYS.participants(challengeId), isRace],
    fetchPage: (pageConstraints) =>
      listParticipants(firebase, challengeId, isRace, pageConstraints),
    getCursor: ({ totalSteps, countedAt, joinedAt, userId }) =>
      isRace ? [totalSteps, countedAt, userId] : [joinedAt, userId],
  });
}

/** The rank of `participant` in a list that starts at the leader. Equal totals share a rank. */
export function getRank(participants: Participant[], participant: Participant): number {
  return participants.findIndex(({ totalSteps }) => totalSteps === participant.totalSteps) + 1;
}

function listParticipants(
  { firestore }: FirebaseClient,
  challengeId: string,
  isRace: boolean,
  constraints: QueryConstraint[],
): Promise<Participant[]> {
  const order = isRace
    ? [orderBy('totalSteps', 'desc'), orderBy('countedAt')]
    : [orderBy('joinedAt')];
  const participants = collection(firestore, `challenges/${challengeId}/participants`);
  return listDocuments(query(participants, ...order, orderBy(documentId()), ...constraints));
}
