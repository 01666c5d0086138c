import { type Challenge, getEndMs, MIN_PARTICIPANT_COUNT_BY_TYPE } from '@stakewalk/domain';

import { resolvePendingEntries } from '../payments/stakePayments';
import { withdrawEntries } from '../payments/withdrawals';
import type { Services } from '../services';
import { countDocuments, listDocuments, queryUndecidedEntries } from '../shared/documents';
import { getRetryTimeMs } from '../shared/dueWork';
import { ignoreProviderTimeout } from '../shared/providers';
import { getCancellationChanges, updateChallenge } from './challengeState';

/** Moves an open challenge to `active` or `canceled`, once no payment can change its entries. */
export async function startChallenge(services: Services, due: Challenge): Promise<Challenge> {
  const { clock } = services;
  if (clock.now() < due.startMs) {
    return updateChallenge(services, due, ({ startMs }) => ({ nextActionAt: startMs }));
  }
  const challenge = await updateChallenge(services, due, () => ({
    isJoiningClosed: true,
    isListed: false,
  }));
  if (challenge.state !== 'open') return challenge;

  await ignoreProviderTimeout(resolvePendingEntries(services, challenge));
  const unresolvedEntries = await listDocuments(
    queryUndecidedEntries(services, challenge.id, 'pending_payment'),
  );
  if (unresolvedEntries.length > 0 && clock.now() < challenge.cutoffMs) {
    return updateChallenge(services, challenge, ({ startMs, cutoffMs }) => ({
      nextActionAt: Math.min(getRetryTimeMs(startMs, clock.now()), cutoffMs),
    }));
  }
  await withdrawEntries(services, unresolvedEntries, 'excluded');

  const stakedCount = await countDocuments(queryUndecidedEntries(services, challenge.id, 'staked'));
  return updateChallenge(services, challenge, () =>
    stakedCount >= MIN_PARTICIPANT_COUNT_BY_TYPE[challenge.type]
      ? { state: 'active', nextActionAt: getEndMs(challenge) }
      : getCancellationChanges('too_few_participants', clock.now()),
  );
}
