import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  isProtectedDataAvailableAsync,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { type HealthStore, MINUTE_MS, type StepAccess, type TimeRange } from '@stakewalk/domain';
import { Linking } from 'react-native';

import {
  getRecentRange,
  readSensorSteps,
  RECENT_SAMPLE_LIMIT,
  type StepSample,
} from './sensorSteps';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const AUTHORIZATION = { toRead: [STEP_COUNT] } as const;
const NO_LIMIT = 0;
const HEALTH_APP_URL = 'x-apple-health://';
/** `HKError.errorDatabaseInaccessible`. The library passes on only the error's description. */
const LOCKED_ERROR_PATTERN = /\bCode=6\b/;

export function createHealthStore(): HealthStore {
  return {
    provider: 'apple_health',
    getAccess,
    async requestAccess() {
      // The result is true whether the user allows or refuses.
      if (await isHealthDataAvailableAsync()) await requestAuthorization(AUTHORIZATION);
      return getAccess();
    },
    async openSettings() {
      await Linking.openURL(HEALTH_APP_URL);
    },
    async readSteps(range) {
      if (!(await isAccessRequested())) throw new Error('HealthKit access has not been requested');
      return readSensorSteps({ readAggregate, readSamples }, range);
    },
  };
}

/** HealthKit hides a refusal by returning no samples, so only a visible sample proves access. */
async function getAccess(): Promise<StepAccess> {
  if (!(await isHealthDataAvailableAsync())) return 'unsupported';
  if (!(await isAccessRequested())) return 'not_requested';
  try {
    const samples = await readSamples(getRecentRange(Date.now()), RECENT_SAMPLE_LIMIT);
    if (samples.some((sample) => !sample.isManual)) return 'granted';
  } catch (error) {
    if (LOCKED_ERROR_PATTERN.test(String(error))) return 'locked';
    throw error;
  }
  return (await isProtectedDataAvailableAsync()) ? 'no_steps_visible' : 'locked';
}

async function isAccessRequested(): Promise<boolean> {
  const status = await getRequestStatusForAuthorization(AUTHORIZATION);
  return status === AuthorizationRequestStatus.unnecessary;
}

/** A metadata predicate on this query makes HealthKit add up the phone and the watch. */
async function readAggregate(range: TimeRange): Promise<number> {
  const buckets = await queryStatisticsCollectionForQuantity(
    STEP_COUNT,
    ['cumulativeSum'],
    new Date(range.startMs),
    // A `day` component would follow the phone's time zone, not the challenge's.
    { minute: Math.ceil((range.endMs - range.startMs) / MINUTE_MS) },
    { filter: createFilter(range), unit: 'count' },
  );
  // A sample that crosses a boundary of `range` also fills the neighboring bucket.
  // Dates cross the bridge as floating-point seconds, so the comparison allows for rounding.
  const bucket = buckets.find(
    ({ startDate }) => startDate && Math.abs(startDate.getTime() - range.startMs) < 1_000,
  );
  return bucket?.sumQuantity?.quantity ?? 0;
}

async function readSamples(range: TimeRange, limit = NO_LIMIT): Promise<StepSample[]> {
  const samples = await queryQuantitySamples(STEP_COUNT, {
    filter: createFilter(range),
    unit: 'count',
    ascending: false,
    limit,
  });
  return samples.map((sample) => ({
    startMs: sample.startDate.getTime(),
    endMs: sample.endDate.getTime(),
    steps: sample.quantity,
    sourceId: sample.sourceRevision.source.bundleIdentifier,
    isManual: Boolean(sample.metadata.HKWasUserEntered),
  }));
}

function createFilter({ startMs, endMs }: TimeRange) {
  return { date: { startDate: new Date(startMs), endDate: new Date(endMs) } };
}
