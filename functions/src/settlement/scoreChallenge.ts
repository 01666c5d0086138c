import { type Challenge, MINUTE_MS } from '@stakewalk/domain';

import { updateChallenge } from '../challenges/challengeState';
import type { Services } from '../services';
import { queryUndecidedEntries } from '../shared/documents';
import { settleChallenge } from './settleChallenge';

/** Uploads and confirmations never write the challenge, so the scheduler polls for the last one. */
export const SCORING_POLL_MS = 5 * MINUTE_MS;

/** Settles a challenge in `scoring` if every entry is final or the cutoff has passed. */
export async function scoreChallenge(services: Services, due: Challenge): Promise<void> {
  const nowMs = services.clock.now();
  const areResultsIn = nowMs < due.cutoffMs && (await areAllEntriesFinal(services, due));
  // Every upload reads the challenge in its transaction, so none commits after this write.
  const challenge = await updateChallenge(services, due, ({ cutoffMs, isUploadClosed }) =>
    isUploadClosed || areResultsIn || nowMs >= cutoffMs
      ? { isUploadClosed: true }
      : { nextActionAt: Math.min(nowMs + SCORING_POLL_MS, cutoffMs) },
  );
  if (challenge.state === 'scoring' && challenge.isUploadClosed) {
    await settleChallenge(services, challenge);
  }
}

async function areAllEntriesFinal(services: Services, challenge: Challenge): Promise<boolean> {
  const unfinishedEntries = await queryUndecidedEntries(services, challenge.id, 'staked')
    .where('isFinal', '==', false)
    .select()
    .limit(1)
    .get();
  return unfinishedEntries.empty;
}
