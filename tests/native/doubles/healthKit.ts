// Replaces @kingstinct/react-native-healthkit. It follows QuantityTypeModule.swift and
// CoreModule.swift, and for HealthKit itself the assumptions that docs/steps.md lists.
import type * as HealthKit from '@kingstinct/react-native-healthkit';

import { aggregateRecords, healthDevice, startQuery, type StoredRecord } from './healthDevice';

type Library = typeof HealthKit;
type StepSample = HealthKit.QuantitySampleTyped<'HKQuantityTypeIdentifierStepCount'>;

export const AuthorizationRequestStatus = {
  unknown: 0,
  shouldRequest: 1,
  unnecessary: 2,
} as const satisfies Library['AuthorizationRequestStatus'];

export const isHealthDataAvailableAsync: Library['isHealthDataAvailableAsync'] = async () =>
  healthDevice.availability === 'available';

export const isProtectedDataAvailableAsync: Library['isProtectedDataAvailableAsync'] = async () =>
  !healthDevice.isLocked;

export const getRequestStatusForAuthorization: Library['getRequestStatusForAuthorization'] =
  async () => {
    assertAvailable();
    return healthDevice.permission === 'not_requested'
      ? AuthorizationRequestStatus.shouldRequest
      : AuthorizationRequestStatus.unnecessary;
  };

/** Shows the dialog only once, and resolves to true whatever the answer. */
export const requestAuthorization: Library['requestAuthorization'] = async ({ toShare }) => {
  assertAvailable();
  if (toShare?.length) throw new Error('The app must not request write access');
  if (healthDevice.permission === 'not_requested') {
    healthDevice.dialogCount++;
    healthDevice.permission = healthDevice.dialogAnswer;
  }
  return true;
};

export const queryQuantitySamples: typeof HealthKit.queryQuantitySamples<
  'HKQuantityTypeIdentifierStepCount'
> = async (_identifier, { filter, limit, ascending = false }) =>
  findRecords(filter)
    .sort((a, b) => (ascending ? a.startMs - b.startMs : b.startMs - a.startMs))
    .slice(0, limit > 0 ? limit : undefined)
    .map(serializeSample);

/** Returns only the buckets that have data, including those outside the date filter. */
export const queryStatisticsCollectionForQuantity: Library['queryStatisticsCollectionForQuantity'] =
  async (_identifier, _statistics, anchorDate, { day = 0, hour = 0, minute = 0 }, options) => {
    const records = findRecords(options?.filter);
    // A metadata predicate turns off the merging of sources.
    const recordGroups = options?.filter?.metadata ? records.map((record) => [record]) : [records];
    const getBoundaryMs = (bucketIndex: number) => {
      const date = new Date(anchorDate);
      if (day > 0) date.setDate(date.getDate() + bucketIndex * day);
      return date.getTime() + bucketIndex * (hour * 60 + Math.trunc(minute)) * 60_000;
    };
    return [-1, 0, 1].flatMap((bucketIndex) => {
      const range = { startMs: getBoundaryMs(bucketIndex), endMs: getBoundaryMs(bucketIndex + 1) };
      const quantity = recordGroups.reduce((sum, group) => sum + aggregateRecords(group, range), 0);
      if (quantity === 0) return [];
      return {
        startDate: new Date(range.startMs),
        endDate: new Date(range.endMs),
        sumQuantity: { unit: 'count', quantity },
        sources: [],
      };
    });
  };

function assertAvailable(): void {
  if (healthDevice.availability !== 'available') throw createError(1, 'Health data is unavailable');
}

function createError(code: number, description: string): Error {
  return new Error(`Error Domain=com.apple.healthkit Code=${code} "${description}"`);
}

function findRecords(filter: HealthKit.FilterForSamples | undefined): StoredRecord[] {
  assertAvailable();
  startQuery();
  if (healthDevice.permission === 'not_requested') throw createError(5, 'Not determined');
  if (healthDevice.isLocked) throw createError(6, 'Protected health data is inaccessible');
  if (healthDevice.permission === 'denied') return [];
  const startMs = filter?.date?.startDate?.getTime() ?? -Infinity;
  const endMs = filter?.date?.endDate?.getTime() ?? Infinity;
  return healthDevice.records.filter(
    (record) =>
      (filter?.date?.strictStartDate ? record.startMs : record.endMs) >= startMs &&
      (filter?.date?.strictEndDate ? record.endMs : record.startMs) < endMs &&
      !(filter?.metadata && record.isManual),
  );
}

function serializeSample(record: StoredRecord, index: number): StepSample {
  const identifier = 'HKQuantityTypeIdentifierStepCount';
  return {
    uuid: String(index),
    quantityType: identifier,
    sampleType: {
      identifier,
      allowsRecalibrationForEstimates: false,
      isMinimumDurationRestricted: false,
      isMaximumDurationRestricted: true,
    },
    quantity: record.steps,
    unit: 'count',
    startDate: new Date(record.startMs),
    endDate: new Date(record.endMs),
    hasUndeterminedDuration: false,
    sourceRevision: {
      source: { name: record.source, bundleIdentifier: record.source },
      operatingSystemVersion: '26.0.0',
    },
    metadata: record.isManual ? { HKWasUserEntered: true } : {},
  };
}
