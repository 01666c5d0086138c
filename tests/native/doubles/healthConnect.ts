// Replaces react-native-health-connect. It follows HealthConnectManager.kt and ReactStepsRecord.kt,
// and for Health Connect itself the assumptions that docs/steps.md lists.
import type * as HealthConnect from 'react-native-health-connect';

import { aggregateRecords, healthDevice, startQuery, type StoredRecord } from './healthDevice';

type Library = typeof HealthConnect;

const DENIAL_LIMIT = 2;

export const SdkAvailabilityStatus: Library['SdkAvailabilityStatus'] = {
  SDK_UNAVAILABLE: 1,
  SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
  SDK_AVAILABLE: 3,
};

export const RecordingMethod = {
  RECORDING_METHOD_UNKNOWN: 0,
  RECORDING_METHOD_ACTIVELY_RECORDED: 1,
  RECORDING_METHOD_AUTOMATICALLY_RECORDED: 2,
  RECORDING_METHOD_MANUAL_ENTRY: 3,
} as const satisfies Library['RecordingMethod'];

export const getSdkStatus: Library['getSdkStatus'] = async () =>
  ({
    unsupported: SdkAvailabilityStatus.SDK_UNAVAILABLE,
    update_required: SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
    available: SdkAvailabilityStatus.SDK_AVAILABLE,
  })[healthDevice.availability];

export const initialize: Library['initialize'] = async () => {
  if (healthDevice.availability !== 'available') throw new Error('Service not available');
  healthDevice.isClientInitialized = true;
  return true;
};

export const openHealthConnectSettings: Library['openHealthConnectSettings'] = () => {
  if (healthDevice.availability !== 'available') throw new Error('ActivityNotFoundException');
  healthDevice.settingsOpenCount++;
};

export const getGrantedPermissions: Library['getGrantedPermissions'] = async () => {
  assertInitialized();
  const permissions: Awaited<ReturnType<Library['getGrantedPermissions']>> = [];
  if (healthDevice.permission === 'granted') {
    permissions.push({ accessType: 'read', recordType: 'Steps' });
  }
  if (healthDevice.hasBackgroundPermission) {
    permissions.push({ accessType: 'read', recordType: 'BackgroundAccessPermission' });
  }
  return permissions;
};

/** After two denials it shows no dialog and resolves to an empty list. */
export const requestPermission: Library['requestPermission'] = async (permissions) => {
  assertInitialized();
  if (healthDevice.denialCount >= DENIAL_LIMIT) return [];
  for (const { accessType, recordType } of permissions) {
    if (accessType !== 'read') throw new Error('The app must not request write access');
    if (recordType === 'Steps' && healthDevice.permission !== 'granted') {
      healthDevice.dialogCount++;
      healthDevice.permission = healthDevice.dialogAnswer;
      if (healthDevice.dialogAnswer === 'denied') healthDevice.denialCount++;
    } else if (recordType === 'BackgroundAccessPermission') {
      healthDevice.dialogCount++;
      healthDevice.hasBackgroundPermission = healthDevice.backgroundDialogAnswer === 'granted';
    }
  }
  return getGrantedPermissions();
};

/** Prorates records that cross the range. No data gives a total of 0. */
export const aggregateRecord: typeof HealthConnect.aggregateRecord<'Steps'> = async (request) => {
  const total = aggregateRecords(listVisibleRecords(), parseRange(request.timeRangeFilter));
  return { recordType: 'Steps', COUNT_TOTAL: Math.round(total), dataOrigins: [] };
};

/** Matches on the start time only. The last page has an empty `pageToken`. */
export const readRecords: typeof HealthConnect.readRecords<'Steps'> = async (
  _recordType,
  { timeRangeFilter, ascendingOrder = true, pageSize = 1_000, pageToken = '0' },
) => {
  if (pageSize > 5_000) throw new Error(`pageSize ${pageSize} is above 5000`);
  const { startMs, endMs } = parseRange(timeRangeFilter);
  const records = listVisibleRecords()
    .filter((record) => record.startMs >= startMs && record.startMs < endMs)
    .sort((a, b) => (ascendingOrder ? a.startMs - b.startMs : b.startMs - a.startMs));
  const endIndex = Number(pageToken) + pageSize;
  return {
    records: records.slice(Number(pageToken), endIndex).map((record) => ({
      startTime: new Date(record.startMs).toISOString(),
      endTime: new Date(record.endMs).toISOString(),
      count: record.steps,
      metadata: {
        dataOrigin: record.source,
        recordingMethod: record.isManual
          ? RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY
          : RecordingMethod.RECORDING_METHOD_UNKNOWN,
      },
    })),
    pageToken: endIndex < records.length ? String(endIndex) : '',
  };
};

function assertInitialized(): void {
  if (!healthDevice.isClientInitialized) throw new Error('Client is not initialized');
}

/** In the background, an app without that permission sees no records and gets no error. */
function listVisibleRecords(): StoredRecord[] {
  assertInitialized();
  startQuery();
  if (healthDevice.permission !== 'granted') throw new Error('java.lang.SecurityException');
  return healthDevice.isLocked && !healthDevice.hasBackgroundPermission ? [] : healthDevice.records;
}

function parseRange(filter: HealthConnect.ReadRecordsOptions['timeRangeFilter']) {
  if (filter.operator !== 'between') throw new Error(`Unexpected operator ${filter.operator}`);
  const range = { startMs: Date.parse(filter.startTime), endMs: Date.parse(filter.endTime) };
  if (range.startMs >= range.endMs) throw new Error('endTime must be after startTime');
  return range;
}
