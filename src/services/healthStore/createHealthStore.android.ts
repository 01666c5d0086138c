import { DAY_MS, type HealthStore, type StepAccess, type TimeRange } from '@stakewalk/domain';
import { AppState, Linking } from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  type RecordResult,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import {
  getRecentRange,
  readSensorSteps,
  RECENT_SAMPLE_LIMIT,
  type StepSample,
} from './sensorSteps';

const STEPS_PERMISSION = { accessType: 'read', recordType: 'Steps' } as const;
const BACKGROUND_PERMISSION = {
  accessType: 'read',
  recordType: 'BackgroundAccessPermission',
} as const;
const MAX_PAGE_SIZE = 5_000;
const STORE_PAGE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

export function createHealthStore(): HealthStore {
  return {
    provider: 'health_connect',
    getAccess,
    requestAccess,
    async openSettings() {
      // Without Health Connect, no activity handles the settings intent and the call would crash.
      if (await findSdkProblem()) await Linking.openURL(STORE_PAGE_URL);
      else openHealthConnectSettings();
    },
    async readSteps(range) {
      await initialize();
      const steps = await readSensorSteps({ readAggregate, readSamples }, range);
      // Checked last, because the app can leave the foreground during the read.
      if (await isBackgroundReadBlocked()) {
        throw new Error('Health Connect was read in the background without that permission');
      }
      return steps;
    },
  };
}

/** Health Connect does not distinguish a permission that was never requested from a refused one. */
async function getAccess(): Promise<StepAccess> {
  const sdkProblem = await findSdkProblem();
  if (sdkProblem) return sdkProblem;
  await initialize();
  if (!(await isGranted(STEPS_PERMISSION))) return 'denied';
  return (await isBackgroundReadBlocked()) ? 'locked' : getGrantedAccess();
}

async function requestAccess(): Promise<StepAccess> {
  const sdkProblem = await findSdkProblem();
  if (sdkProblem) return sdkProblem;
  await initialize();
  await requestPermission([STEPS_PERMISSION]);
  if (!(await isGranted(STEPS_PERMISSION))) return 'denied';
  // A separate request, so that a version without background reads still grants the steps.
  if (!(await isGranted(BACKGROUND_PERMISSION))) await requestPermission([BACKGROUND_PERMISSION]);
  return getGrantedAccess();
}

async function findSdkProblem(): Promise<'update_required' | 'unsupported' | null> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return null;
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unsupported' : 'update_required';
}

async function isGranted(
  permission: typeof STEPS_PERMISSION | typeof BACKGROUND_PERMISSION,
): Promise<boolean> {
  return (await getGrantedPermissions()).some(
    ({ accessType, recordType }) =>
      accessType === permission.accessType && recordType === permission.recordType,
  );
}

/** Such a read is either refused or limited to the app's own records, which would look like 0. */
async function isBackgroundReadBlocked(): Promise<boolean> {
  return AppState.currentState === 'background' && !(await isGranted(BACKGROUND_PERMISSION));
}

async function getGrantedAccess(): Promise<StepAccess> {
  try {
    const { records } = await readRecords('Steps', {
      timeRangeFilter: createFilter(getRecentRange(Date.now())),
      ascendingOrder: false,
      pageSize: RECENT_SAMPLE_LIMIT,
    });
    return records.map(convertRecord).every((sample) => sample.isManual)
      ? 'granted_no_steps'
      : 'granted';
  } catch {
    // The permission is known, and this query only selects a warning. Its failure must not stop a sync.
    return 'granted';
  }
}

async function readAggregate(range: TimeRange): Promise<number> {
  const result = await aggregateRecord({
    recordType: 'Steps',
    timeRangeFilter: createFilter(range),
  });
  return result.COUNT_TOTAL;
}

async function readSamples({ startMs, endMs }: TimeRange): Promise<StepSample[]> {
  // `readRecords` matches on the start time, so it omits a record that begins before its range.
  const timeRangeFilter = createFilter({ startMs: startMs - DAY_MS, endMs });
  const samples: StepSample[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('Steps', {
      timeRangeFilter,
      pageSize: MAX_PAGE_SIZE,
      pageToken,
    });
    samples.push(...page.records.map(convertRecord));
    pageToken = page.pageToken;
  } while (pageToken);
  return samples;
}

function convertRecord({ startTime, endTime, count, metadata }: RecordResult<'Steps'>): StepSample {
  return {
    startMs: Date.parse(startTime),
    endMs: Date.parse(endTime),
    steps: count,
    sourceId: metadata?.dataOrigin ?? '',
    isManual: metadata?.recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
  };
}

function createFilter({ startMs, endMs }: TimeRange) {
  return {
    operator: 'between',
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
  } as const;
}
