import type { Entry, EpochMs, Transfer } from '@stakewalk/domain';

export function createIdempotencyKey(
  kind: Transfer['kind'] | 'stake',
  entryId: string,
  attempt: number,
): string {
  return `${kind}:${entryId}:${attempt}`;
}

/** Records that `payoutCents` is owed. `processEntries` then sends it. */
export function getTransferChanges(
  kind: Transfer['kind'],
  payoutCents: number,
  nowMs: EpochMs,
): Partial<Entry> {
  return {
    payoutCents,
    transfer: { kind, status: 'pending', attempt: 0, completedAt: null },
    owedSince: nowMs,
    nextActionAt: nowMs,
  };
}
