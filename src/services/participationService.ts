import {
  type Challenge,
  type ChallengeStats,
  type Entry,
  type EntryState,
  isStakeHeld,
  sumEntrySteps,
} from '@stakewalk/domain';
import {
  and,
  collection,
  collectionGroup,
  getCount,
  or,
  query,
  where,
} from 'firebase/firestore/lite';

import { findDocument, listDocuments } from './firebase/documents';
import type { FirebaseClient } from './firebase/firebaseClient';

/** The states in which the provider still holds an entry's money. */
const FUNDED_STATES: EntryState[] = ['staked', 'won', 'payout_failed'];

/** One of the user's entries with its challenge. */
export interface Participation {
  entry: Entry;
  challenge: Challenge;
  participantCount: number;
  /** Set while the entry is staked in a race. */
  raceRank: number | null;
}

/**
 * Fetches, in two round trips, the entries that are unsettled, are owed money, or have a result
 * that the user has not seen.
 */
export async function fetchCurrentParticipations(
  firebase: FirebaseClient,
  userId: string,
): Promise<Participation[]> {
  const entries = await listDocuments<Entry>(
    query(
      collectionGroup(firebase.firestore, 'entries'),
      and(
        where('userId', '==', userId),
        or(where('resultSeenAt', '==', null), where('state', 'in', FUNDED_STATES)),
      ),
    ),
  );
  return Promise.all(entries.map((entry) => fetchParticipation(firebase, entry)));
}

export async function fetchParticipation(
  firebase: FirebaseClient,
  entry: Entry,
): Promise<Participation> {
  const isRacing = entry.challengeType === 'race' && isStakeHeld(entry);
  const [challenge, participantCount, raceRank] = await Promise.all([
    findDocument<Challenge>(firebase, `challenges/${entry.challengeId}`),
    fetchParticipantCount(firebase, entry.challengeId),
    isRacing ? fetchRaceRank(firebase, entry.challengeId, sumEntrySteps(entry)) : null,
  ]);
  if (!challenge) throw new Error(`Challenge ${entry.challengeId} of entry ${entry.id} is missing`);
  return { entry, challenge, participantCount, raceRank };
}

export async function fetchParticipantCount(
  firebase: FirebaseClient,
  challengeId: string,
): Promise<number> {
  const stats = await findDocument<ChallengeStats>(firebase, `challengeStats/${challengeId}`);
  return stats?.participantCount ?? 0;
}

/** Equal totals share a rank. */
export async function fetchRaceRank(
  { firestore }: FirebaseClient,
  challengeId: string,
  totalSteps: number,
): Promise<number> {
  const participants = collection(firestore, `challenges/${challengeId}/participants`);
  const snapshot = await getCount(query(participants, where('totalSteps', '>', totalSteps)));
  return snapshot.data().count + 1;
}
