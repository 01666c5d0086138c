import { canUploadSteps, getDayRange, getEndMs } from './challengeRules';
import type { Challenge, DayResult, Entry, EpochMs, Schedule } from './model';

type EntryResults = Pick<Entry, 'dayResults'>;

export function findDayResult(entry: EntryResults, dayIndex: number): DayResult | undefined {
  return entry.dayResults.find((result) => result.dayIndex === dayIndex);
}

export function sumEntrySteps(entry: EntryResults): number {
  return entry.dayResults.reduce((total, result) => total + result.steps, 0);
}

export function getLastUploadMs(entry: EntryResults): EpochMs | null {
  const uploadTimesMs = entry.dayResults.flatMap((result) => result.submittedAt ?? []);
  return uploadTimesMs.length > 0 ? Math.max(...uploadTimesMs) : null;
}

/**
 * True if a day is below the goal although the phone has synced since that day ended. Every sync
 * covers every started day, so any later upload shows that the earlier totals were current.
 */
export function isEntryShort(
  entry: Pick<Entry, 'dayResults' | 'isFinal'>,
  schedule: Schedule,
): boolean {
  const syncedUntilMs = entry.isFinal ? Infinity : (getLastUploadMs(entry) ?? -Infinity);
  return schedule.dayBoundariesMs
    .slice(1)
    .some(
      (_, dayIndex) =>
        getDayRange(schedule, dayIndex).endMs <= syncedUntilMs &&
        !findDayResult(entry, dayIndex)?.met,
    );
}

/** True while the stake is in the pool and its outcome is undecided. */
export function isStakeHeld(entry: Pick<Entry, 'state' | 'outcome'>): boolean {
  return entry.state === 'staked' && entry.outcome === null;
}

/** True from the outcome until the provider confirms the refund or payout. */
export function isMoneyOwed(entry: Pick<Entry, 'transfer'>): boolean {
  return entry.transfer !== null && entry.transfer.status !== 'completed';
}

/** True if the entry takes no part in settlement, and whatever was captured is owed back. */
export function isWithdrawn({ outcome }: Pick<Entry, 'outcome'>): boolean {
  return outcome === 'canceled' || outcome === 'excluded';
}

/** True if the entry is scored with the others: it is staked, or settlement decided its outcome. */
export function isCompeting(entry: Pick<Entry, 'state' | 'outcome'>): boolean {
  if (entry.outcome === null) return entry.state === 'staked';
  return !isWithdrawn(entry);
}

/** True from the end of the last day until the entry is final or uploads close. */
export function canConfirmSteps(entry: Entry, challenge: Challenge, nowMs: EpochMs): boolean {
  return (
    isStakeHeld(entry) &&
    !entry.isFinal &&
    nowMs >= getEndMs(challenge) &&
    canUploadSteps(challenge, nowMs)
  );
}

/** True while winnings wait for the owner to set up or fix their payout account. */
export function needsPayoutAccount({ transfer }: Pick<Entry, 'transfer'>): boolean {
  return (
    transfer?.kind === 'payout' &&
    (transfer.status === 'awaiting_account' || transfer.status === 'failed')
  );
}
