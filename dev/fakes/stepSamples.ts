import type { EpochMs, TimeRange } from '@stakewalk/domain';
import dayjs from 'dayjs';

export interface StepSample extends TimeRange {
  steps: number;
}

/** Percent of a day's steps in each hour: a commute, a lunch break and an evening walk. */
const PERCENT_BY_HOUR = [0, 0, 0, 0, 0, 0, 3, 10, 12, 5, 4, 4, 10, 7, 3, 3, 4, 10, 12, 7, 4, 2];

/** Sums `samples` over `range`, prorating those that cross its edges. The future has no steps. */
export function sumSteps(samples: StepSample[], range: TimeRange, nowMs: EpochMs): number {
  const endMs = Math.min(range.endMs, nowMs);
  const total = samples.reduce((sum, sample) => {
    const overlapMs = Math.min(sample.endMs, endMs) - Math.max(sample.startMs, range.startMs);
    return sum + (sample.steps * Math.max(overlapMs, 0)) / (sample.endMs - sample.startMs);
  }, 0);
  return Math.round(total);
}

/** The local calendar day that is `offsetDays` after the day of `instantMs`. */
export function getLocalDayRange(instantMs: EpochMs, offsetDays = 0): TimeRange {
  const day = dayjs(instantMs).add(offsetDays, 'day');
  return { startMs: day.startOf('day').valueOf(), endMs: day.endOf('day').valueOf() + 1 };
}

/** Hourly samples that sum to `steps` over `day`. */
export function createDaySamples(day: TimeRange, steps: number): StepSample[] {
  return PERCENT_BY_HOUR.map((percent, hour) => ({
    startMs: dayjs(day.startMs).add(hour, 'hour').valueOf(),
    endMs: dayjs(day.startMs)
      .add(hour + 1, 'hour')
      .valueOf(),
    steps: (steps * percent) / 100,
  })).filter((sample) => sample.steps > 0);
}

/** Samples for the 4 weeks before and after the day of `todayMs`. */
export function createStepHistory(
  todayMs: EpochMs,
  getDailySteps: (offsetDays: number) => number,
): StepSample[] {
  const spanDays = 28;
  return Array.from({ length: 2 * spanDays + 1 }, (_, index) => index - spanDays).flatMap(
    (offsetDays) =>
      createDaySamples(getLocalDayRange(todayMs, offsetDays), getDailySteps(offsetDays)),
  );
}

/** Returns `samples` with exactly `steps` between local midnight and `nowMs`, and no more today. */
export function replaceTodaySteps(
  samples: StepSample[],
  steps: number,
  nowMs: EpochMs,
): StepSample[] {
  const today = getLocalDayRange(nowMs);
  return [
    ...samples.filter(({ startMs, endMs }) => endMs <= today.startMs || startMs >= today.endMs),
    { startMs: today.startMs, endMs: Math.max(nowMs, today.startMs + 1), steps },
  ];
}
