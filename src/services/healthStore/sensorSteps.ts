import { DAY_MS, MINUTE_MS, type TimeRange } from '@stakewalk/domain';

/** Number of the newest samples that an access check searches for a sensor sample. */
export const RECENT_SAMPLE_LIMIT = 100;
const RECENT_DAY_COUNT = 7;

/** Each manual interval costs one aggregate query, and Health Connect limits queries. */
const MAX_MANUAL_INTERVAL_COUNT = 4;

/** One raw record. `startMs` equals `endMs` for a sample without a duration. */
export interface StepSample extends TimeRange {
  steps: number;
  sourceId: string;
  isManual: boolean;
}

/** The two queries that both health stores offer. */
export interface StepQueries {
  /** The store's own total, which counts overlapping sources once but includes manual steps. */
  readAggregate: (range: TimeRange) => Promise<number>;
  /** At least the samples that overlap `range`. */
  readSamples: (range: TimeRange) => Promise<StepSample[]>;
}

/** The range in which an access check expects a sensor sample. */
export function getRecentRange(nowMs: number): TimeRange {
  return { startMs: nowMs - RECENT_DAY_COUNT * DAY_MS, endMs: nowMs + DAY_MS };
}

/**
 * Returns the store's aggregate for `range` without its manual steps. The result is never above
 * that aggregate, and never lower than it by more than the manual steps.
 */
export async function readSensorSteps(queries: StepQueries, range: TimeRange): Promise<number> {
  // The aggregate is read first, so that `samples` has every manual entry that it includes.
  let steps = await queries.readAggregate(range);
  const samples = await queries.readSamples(range);
  for (const interval of findManualIntervals(samples, range)) {
    const aggregateSteps = await queries.readAggregate(interval);
    steps -= aggregateSteps - estimateSensorSteps(aggregateSteps, samples, interval);
  }
  return Math.max(0, Math.round(steps));
}

/**
 * The store does not say how much of a manual sample it counted where sensor samples overlap it.
 * Both candidates are lower bounds of the sensor steps, so the larger is the closer one.
 */
function estimateSensorSteps(
  aggregateSteps: number,
  samples: StepSample[],
  interval: TimeRange,
): number {
  const overlappingSamples = samples.filter((sample) => prorateSteps(sample, interval) > 0);
  const sensorSamples = overlappingSamples.filter((sample) => !sample.isManual);
  const manualSteps = sumSteps(
    overlappingSamples.filter((sample) => sample.isManual),
    interval,
  );
  const sourceTotals = [...new Set(sensorSamples.map((sample) => sample.sourceId))].map(
    (sourceId) =>
      sumStepsWithoutOverlap(
        sensorSamples.filter((sample) => sample.sourceId === sourceId),
        interval,
      ),
  );
  return Math.min(aggregateSteps, Math.max(0, aggregateSteps - manualSteps, ...sourceTotals));
}

/**
 * Returns disjoint intervals, in order, that cover the manual samples in `range`. Each extends to
 * a whole minute strictly outside its samples, so a sample without a duration is inside one.
 */
function findManualIntervals(samples: StepSample[], range: TimeRange): TimeRange[] {
  const manualSamples = samples
    .filter((sample) => sample.isManual && prorateSteps(sample, range) > 0)
    .sort((a, b) => a.startMs - b.startMs);
  const intervals: TimeRange[] = [];
  for (const sample of manualSamples) {
    const startMs = Math.max(
      range.startMs,
      (Math.ceil(sample.startMs / MINUTE_MS) - 1) * MINUTE_MS,
    );
    const endMs = Math.min(range.endMs, (Math.floor(sample.endMs / MINUTE_MS) + 1) * MINUTE_MS);
    const previous = intervals.at(-1);
    if (previous && (startMs <= previous.endMs || intervals.length === MAX_MANUAL_INTERVAL_COUNT)) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else {
      intervals.push({ startMs, endMs });
    }
  }
  return intervals;
}

/** One app can write for a phone and a band at once. Where samples overlap, the largest counts. */
function sumStepsWithoutOverlap(samples: StepSample[], range: TimeRange): number {
  const timedSamples = samples.filter((sample) => sample.endMs > sample.startMs);
  const instantSamples = samples.filter((sample) => sample.endMs === sample.startMs);
  const boundariesMs = timedSamples
    .flatMap((sample) => [sample.startMs, sample.endMs])
    .filter((timeMs) => timeMs > range.startMs && timeMs < range.endMs)
    .sort((a, b) => a - b);
  let steps = sumSteps(instantSamples, range);
  let startMs = range.startMs;
  for (const endMs of new Set([...boundariesMs, range.endMs])) {
    const segment = { startMs, endMs };
    steps += timedSamples.reduce((max, sample) => Math.max(max, prorateSteps(sample, segment)), 0);
    startMs = endMs;
  }
  return steps;
}

function sumSteps(samples: StepSample[], range: TimeRange): number {
  return samples.reduce((total, sample) => total + prorateSteps(sample, range), 0);
}

function prorateSteps({ startMs, endMs, steps }: StepSample, range: TimeRange): number {
  if (startMs === endMs) return startMs >= range.startMs && startMs < range.endMs ? steps : 0;
  const overlapMs = Math.min(endMs, range.endMs) - Math.max(startMs, range.startMs);
  return (steps * Math.max(0, overlapMs)) / (endMs - startMs);
}
