import { type CallableRequest, type Challenge, Refusal } from '@stakewalk/domain';

import { processEntry } from '../payments/processEntries';
import { resolvePendingEntries } from '../payments/stakePayments';
import type { Caller, Services } from '../services';
import {
  getChallengeRef,
  getEntryRef,
  queryUndecidedEntries,
  readDocument,
} from '../shared/documents';
import { getCancellationChanges, isJoiningOpen } from './challengeState';
import { releaseCanceledEntries } from './releaseCanceledEntries';

export async function cancelChallenge(
  services: Services,
  { userId }: Caller,
  { challengeId }: CallableRequest<'cancelChallenge'>,
): Promise<null> {
  const challengeRef = getChallengeRef(services, challengeId);
  const initial = requireCancelable(services, await readDocument(challengeRef), userId);
  // Someone who has paid has joined, even if their app has not confirmed it yet.
  if (initial.state === 'open') await resolvePendingEntries(services, initial);

  const canceled = await services.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(challengeRef)).data();
    const challenge = requireCancelable(services, stored, userId);
    if (challenge.state === 'canceled') return challenge;
    const stakedEntries = await transaction.get(
      queryUndecidedEntries(services, challengeId, 'staked').limit(2),
    );
    if (stakedEntries.docs.some(({ id }) => id !== userId)) throw new Refusal('others_joined');
    const changes = getCancellationChanges('host_canceled', services.clock.now());
    transaction.update(challengeRef, changes);
    return { ...challenge, ...changes };
  });

  // The scheduler would do the rest too. Doing it here shows the host the refund at once.
  await releaseCanceledEntries(services, canceled);
  const hostEntry = await readDocument(getEntryRef(services, { challengeId, userId }));
  if (hostEntry) await processEntry(services, hostEntry);
  return null;
}

function requireCancelable(
  { clock }: Services,
  challenge: Challenge | undefined,
  userId: string,
): Challenge {
  if (!challenge) throw new Refusal('challenge_not_found');
  if (challenge.hostId !== userId) throw new Refusal('not_host');
  if (challenge.state !== 'canceled' && !isJoiningOpen(challenge, clock.now())) {
    throw new Refusal('challenge_started');
  }
  return challenge;
}
