import {
  type Challenge,
  type ChallengeStats,
  type Entry,
  type EntryState,
  isCompeting,
  sumEntrySteps,
} from '@stakewalk/domain';
import { and, collection, collectionGroup, or, query, where } from 'firebase/firestore/lite';

import { countDocuments, findDocument, listDocuments } from './firebase/documents';
import type { FirebaseClient } from './firebase/firebaseClient';

/** The states in which the provider still holds an entry's money. */
const FUNDED_STATES: EntryState[] = ['staked', 'won', 'payout_failed'];

/** One of the user's entries with its challenge. */
export interface Participation {
  entry: Entry;
  challenge: Challenge;
  participantCount: number;
  /** Set in a race that the entry takes or took part in. */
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

async function fetchParticipation(firebase: FirebaseClient, entry: Entry): Promise<Participation> {
  const [challenge, participantCount, raceRank] = await Promise.all([
    fetchChallenge(firebase, entry.challengeId),
    fetchParticipantCount(firebase, entry.challengeId),
    fetchOwnRaceRank(firebase, entry),
  ]);
  return { entry, challenge, participantCount, raceRank };
}

export async function fetchChallenge(
  firebase: FirebaseClient,
  challengeId: string,
): Promise<Challenge> {
  const challenge = await findDocument<Challenge>(firebase, `challenges/${challengeId}`);
  if (!challenge) throw new Error(`Challenge ${challengeId} does not exist`);
  return challenge;
}

export async function fetchParticipantCount(
  firebase: FirebaseClient,
  challengeId: string,
): Promise<number> {
  const stats = await findDocument<ChallengeStats>(firebase, `challengeStats/${challengeId}`);
  return stats?.participantCount ?? 0;
}

/** Returns null unless `entry` takes or took part in a race. Equal totals share a rank. */
export async function fetchOwnRaceRank(
  { firestore }: FirebaseClient,
  entry: Entry,
): Promise<number | null> {
  if (entry.challengeType !== 'race' || !isCompeting(entry)) return null;
  const participants = collection(firestore, `challenges/${entry.challengeId}/participants`);
  const ahead = query(participants, where('totalSteps', '>', sumEntrySteps(entry)));
  return (await countDocuments(ahead)) + 1;
}
