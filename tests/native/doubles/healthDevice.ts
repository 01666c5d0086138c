import type { TimeRange } from '@stakewalk/domain';

const MINUTE_MS = 60_000;

/** Times are whole minutes. Only HealthKit allows `startMs` to equal `endMs`. */
export interface StoredRecord extends TimeRange {
  steps: number;
  source: string;
  isManual: boolean;
}

function createInitialState() {
  return {
    /** In order of priority: where records overlap, the aggregate takes the first. */
    records: [] as StoredRecord[],
    availability: 'available' as 'available' | 'update_required' | 'unsupported',
    permission: 'granted' as 'not_requested' | 'granted' | 'denied',
    /** What the user taps in the next permission dialog. */
    dialogAnswer: 'granted' as 'granted' | 'denied',
    dialogCount: 0,
    /** iOS: the phone is locked. Android: the app is in the background. */
    isLocked: false,
    /** When set, every query of records rejects with it. */
    queryError: null as Error | null,
    queryCount: 0,
    // The remaining fields apply to Android only.
    isClientInitialized: false,
    hasBackgroundPermission: false,
    backgroundDialogAnswer: 'granted' as 'granted' | 'denied',
    denialCount: 0,
    settingsOpenCount: 0,
  };
}

/** The state behind the doubles of both health libraries. Tests arrange and inspect it. */
export const healthDevice = createInitialState();

export function resetHealthDevice(): void {
  Object.assign(healthDevice, createInitialState());
}

export function startQuery(): void {
  healthDevice.queryCount++;
  if (healthDevice.queryError) throw healthDevice.queryError;
}

/** Takes each minute from the first record that covers it. Shares no code with the adapters. */
export function aggregateRecords(records: StoredRecord[], range: TimeRange): number {
  let total = 0;
  for (let timeMs = range.startMs; timeMs < range.endMs; timeMs += MINUTE_MS) {
    const record = records.find(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
    if (record) total += (record.steps * MINUTE_MS) / (record.endMs - record.startMs);
    for (const { startMs, endMs, steps } of records) {
      if (startMs === timeMs && endMs === timeMs) total += steps;
    }
  }
  return total;
}
