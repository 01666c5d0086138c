import {
  type EpochMs,
  findDayResult,
  getDayRange,
  getLastUploadMs,
  type TimeRange,
} from '@stakewalk/domain';

import type { Participation } from '@/services/participationService';
import { type DayTotal, findDayTotal } from '@/services/stepSync/dayTotals';

/**
 * - `open`: the day is in progress and below the goal.
 * - `waiting`: the day has ended, and the server does not have its last total yet.
 */
export type DayStatus = 'future' | 'open' | 'met' | 'missed' | 'waiting';

export interface DayProgress extends TimeRange {
  dayIndex: number;
  status: DayStatus;
  isToday: boolean;
  /** The larger of `phoneSteps` and `countedSteps`. Null if neither is known. */
  steps: number | null;
  /** Null if the phone has not read the day, or the server refused its reading. */
  phoneSteps: number | null;
  countedSteps: number | null;
  countedAt: EpochMs | null;
}

/** Combines what the server has counted with what the phone has read, for every challenge day. */
export function getDayProgress(
  participation: Participation,
  totals: DayTotal[],
  nowMs: EpochMs,
): DayProgress[] {
  const { entry, challenge } = participation;
  const isDecided = entry.outcome !== null;

  return Array.from({ length: challenge.lengthDays }, (_, dayIndex) => {
    const range = getDayRange(challenge, dayIndex);
    const result = findDayResult(entry, dayIndex);
    // The phone's reading cannot change a decided entry, or a day that the operator has corrected.
    const isFrozen = isDecided || result?.isCorrected === true;
    const storedTotal = isFrozen ? undefined : findDayTotal(totals, challenge.id, dayIndex);
    const total = storedTotal?.status === 'refused' ? undefined : storedTotal;
    const phoneSteps = total?.steps ?? null;
    const countedSteps = getLargest(
      result?.steps,
      total?.status === 'counted' ? total.steps : null,
    );
    const steps = getLargest(phoneSteps, countedSteps);
    const isToday = !isDecided && range.startMs <= nowMs && nowMs < range.endMs;
    const syncedAt = getLargest(total?.readAt, getLastUploadMs(entry)) ?? 0;

    const getStatus = (): DayStatus => {
      if (!isDecided && nowMs < range.startMs) return 'future';
      if ((countedSteps ?? 0) >= challenge.goalSteps) return 'met';
      if ((steps ?? 0) >= challenge.goalSteps) return isToday ? 'met' : 'waiting';
      if (isToday) return 'open';
      return isFrozen || entry.isFinal || syncedAt >= range.endMs ? 'missed' : 'waiting';
    };

    const countedAt = getLargest(total?.countedAt, result?.submittedAt);
    const status = getStatus();
    return { ...range, dayIndex, status, isToday, steps, phoneSteps, countedSteps, countedAt };
  });
}

export function sumDaySteps(days: DayProgress[]): number {
  return days.reduce((sum, day) => sum + (day.steps ?? 0), 0);
}

export function hasUncountedSteps(day: DayProgress): boolean {
  return (day.phoneSteps ?? 0) > (day.countedSteps ?? 0);
}

export function hasFewerPhoneSteps(day: DayProgress): boolean {
  return day.phoneSteps !== null && day.phoneSteps < (day.countedSteps ?? 0);
}

function getLargest(...values: (number | null | undefined)[]): number | null {
  const numbers = values.filter((value) => typeof value === 'number');
  return numbers.length > 0 ? Math.max(...numbers) : null;
}
