import type { Entry, EpochMs } from '@stakewalk/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../services';
import { getCollection } from './documents';

export type OperatorFlagKind =
  | 'steps_over_limit'
  | 'race_total_high'
  | 'amount_mismatch'
  | 'payment_unresolved'
  | 'transfer_failed'
  | 'transfer_stuck'
  | 'processing_failed';

/** `operatorFlags/{id}`. A problem that recurs overwrites its flag, which reopens it. */
export interface OperatorFlag {
  id: string;
  kind: OperatorFlagKind;
  challengeId: string;
  entryId: string | null;
  userId: string | null;
  details: { dayIndex?: number; steps?: number; amountCents?: number; reason?: string };
  raisedAt: EpochMs;
  /** Set by the operator. */
  resolvedAt: EpochMs | null;
}

export type FlagSubject = Pick<Entry, 'id' | 'challengeId' | 'userId'> | { challengeId: string };

export function getOperatorFlags(services: Pick<Services, 'firestore'>) {
  return getCollection<OperatorFlag>(services, 'operatorFlags');
}

export function raiseFlag(
  services: Services,
  transaction: Transaction,
  kind: OperatorFlagKind,
  subject: FlagSubject,
  details: OperatorFlag['details'] = {},
): void {
  const entry = 'id' in subject ? subject : null;
  const id = [kind, entry?.id ?? subject.challengeId, details.dayIndex ?? []].flat().join(':');
  transaction.set(getOperatorFlags(services).doc(id), {
    id,
    kind,
    challengeId: subject.challengeId,
    entryId: entry?.id ?? null,
    userId: entry?.userId ?? null,
    details,
    raisedAt: services.clock.now(),
    resolvedAt: null,
  });
}
