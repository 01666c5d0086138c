import { type CallableRequest, canUploadSteps, getEndMs, Refusal } from '@stakewalk/domain';

import type { Caller, Services } from '../services';
import { getEntryRef } from '../shared/documents';
import { requireEntry } from './entries';
import { updateParticipant } from './participants';

/** Marks the caller's totals as complete, so that the challenge can settle before its cutoff. */
export async function confirmResults(
  services: Services,
  { userId }: Caller,
  { challengeId }: CallableRequest<'confirmResults'>,
): Promise<null> {
  await services.firestore.runTransaction(async (transaction) => {
    const { entry, challenge } = await requireEntry(services, { challengeId, userId }, transaction);
    const nowMs = services.clock.now();
    if (challenge.state === 'canceled') throw new Refusal('challenge_canceled');
    if (nowMs < getEndMs(challenge)) throw new Refusal('challenge_not_ended');
    if (entry.isFinal || entry.outcome !== null || !canUploadSteps(challenge, nowMs)) return;

    transaction.update(getEntryRef(services, entry), { isFinal: true });
    updateParticipant(services, transaction, challenge, {
      previous: entry,
      entry: { ...entry, isFinal: true },
    });
  });
  return null;
}
