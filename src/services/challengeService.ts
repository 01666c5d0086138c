import type { Entry } from '@stakewalk/domain';

import { findDocument } from './firebase/documents';
import type { FirebaseClient } from './firebase/firebaseClient';
import {
  fetchChallenge,
  fetchOwnRaceRank,
  fetchParticipantCount,
  type Participation,
} from './participationService';

/** A challenge as one user sees it. `entry` is null if they have not joined. */
export interface ChallengeView extends Omit<Participation, 'entry'> {
  entry: Entry | null;
}

export async function fetchChallengeView(
  firebase: FirebaseClient,
  userId: string,
  challengeId: string,
): Promise<ChallengeView> {
  const [challenge, entry, participantCount] = await Promise.all([
    fetchChallenge(firebase, challengeId),
    findDocument<Entry>(firebase, `challenges/${challengeId}/entries/${userId}`),
    fetchParticipantCount(firebase, challengeId),
  ]);
  const raceRank = entry && (await fetchOwnRaceRank(firebase, entry));
  return { challenge, entry, participantCount, raceRank };
}

export function isParticipation(view: ChallengeView): view is Participation {
  return view.entry !== null;
}
