import {
  countStartedDays,
  type EpochMs,
  findDayResult,
  getDayRange,
  type HealthStore,
  MAX_DAILY_STEPS,
} from '@stakewalk/domain';

import type { Participation } from '../participationService';
import { type DayTotal, findDayTotal } from './dayTotals';

interface ReadOptions {
  healthStore: HealthStore;
  participations: Participation[];
  previousTotals: DayTotal[];
  nowMs: EpochMs;
}

/**
 * Reads every started day of `participations`, because a watch can deliver steps days late.
 * Returns `previousTotals` updated with the readings. A day whose read fails keeps its old total.
 */
export async function readChallengeDays(
  options: ReadOptions,
): Promise<{ totals: DayTotal[]; failedReadCount: number }> {
  const { healthStore, participations, previousTotals, nowMs } = options;
  // Challenges in one time zone share their days, and Health Connect limits the number of reads.
  const stepsByRange = new Map<string, number | null>();
  const readings: DayTotal[] = [];
  let failedReadCount = 0;

  for (const participation of participations) {
    const { challenge } = participation;
    for (let dayIndex = 0; dayIndex < countStartedDays(challenge, nowMs); dayIndex++) {
      const range = getDayRange(challenge, dayIndex);
      const rangeKey = `${range.startMs}-${range.endMs}`;
      if (!stepsByRange.has(rangeKey)) {
        stepsByRange.set(rangeKey, await healthStore.readSteps(range).catch(() => null));
      }
      const steps = stepsByRange.get(rangeKey) ?? null;
      if (steps === null) {
        failedReadCount++;
      } else {
        const previous = findDayTotal(previousTotals, challenge.id, dayIndex);
        readings.push(mergeReading(participation, { dayIndex, steps, readAt: nowMs }, previous));
      }
    }
  }

  const unreadTotals = previousTotals.filter(
    (total) => !findDayTotal(readings, total.challengeId, total.dayIndex),
  );
  return { totals: [...unreadTotals, ...readings], failedReadCount };
}

function mergeReading(
  { entry, challenge }: Participation,
  reading: Pick<DayTotal, 'dayIndex' | 'steps' | 'readAt'>,
  previous: DayTotal | undefined,
): DayTotal {
  const total: DayTotal = {
    countedAt: null,
    refusalCode: null,
    hasUnreadRefusal: false,
    ...previous,
    ...reading,
    challengeId: challenge.id,
    status: 'queued',
  };
  if (previous?.status === 'refused' && isSameRefusedTotal(previous, reading.steps)) {
    return { ...total, status: 'refused' };
  }
  // A total that is waiting for its upload gives way only to a higher one that can be accepted.
  if (previous?.status === 'queued' && previous.steps <= MAX_DAILY_STEPS) {
    const isAcceptable = reading.steps <= MAX_DAILY_STEPS;
    total.steps = isAcceptable ? Math.max(previous.steps, reading.steps) : previous.steps;
  }
  // `entry` can be older than the last upload, so the previous total is evidence too.
  const countedSteps = Math.max(
    findDayResult(entry, reading.dayIndex)?.steps ?? -1,
    previous?.status === 'counted' ? previous.steps : -1,
  );
  return total.steps <= countedSteps
    ? { ...total, status: 'counted', countedAt: reading.readAt }
    : total;
}

/** A total over the limit keeps growing during its day, and stays refused while it does. */
function isSameRefusedTotal(previous: DayTotal, steps: number): boolean {
  return steps === previous.steps || Math.min(steps, previous.steps) > MAX_DAILY_STEPS;
}
