import type { Challenge, Entry, LedgerEvent } from '@stakewalk/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../services';
import { getLedgerEvents } from '../shared/documents';

/** `subjectId` is the entry's id, or the challenge's id for a fee: each has one event of a kind. */
export function getLedgerEventRef(
  services: Services,
  kind: LedgerEvent['kind'],
  subjectId: string,
) {
  return getLedgerEvents(services).doc(`${kind}:${subjectId}`);
}

/** Fails the transaction if the event exists. `entry` is null for the operator's fee. */
export function appendLedgerEvent(
  services: Services,
  transaction: Transaction,
  challenge: Challenge,
  entry: Entry | null,
  event: Pick<LedgerEvent, 'kind' | 'amountCents' | 'providerRef' | 'at'>,
): void {
  const ref = getLedgerEventRef(services, event.kind, entry?.id ?? challenge.id);
  const { type, lengthDays, goalSteps } = challenge;
  transaction.create(ref, {
    ...event,
    id: ref.id,
    userId: entry?.userId ?? null,
    challengeId: challenge.id,
    challengeTerms: { type, lengthDays, goalSteps },
    entryId: entry?.id ?? null,
  });
}
