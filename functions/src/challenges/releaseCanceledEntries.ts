import type { Challenge } from '@stakewalk/domain';

import { withdrawEntries } from '../payments/withdrawals';
import type { Services } from '../services';
import { getEntries, listDocuments } from '../shared/documents';
import { updateChallenge } from './challengeState';

/** Gives every entry of a canceled challenge its outcome. `processEntries` then moves the money. */
export async function releaseCanceledEntries(
  services: Services,
  challenge: Challenge,
): Promise<void> {
  const entries = await listDocuments(
    getEntries(services, challenge.id).where('outcome', '==', null),
  );
  await withdrawEntries(services, entries, 'canceled');
  await updateChallenge(services, challenge, () => ({ nextActionAt: null }));
}
