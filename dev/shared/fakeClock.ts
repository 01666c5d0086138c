import type { EpochMs } from '@stakewalk/domain';

import type { DeviceClock } from '@/services/appServices';

import { callDevFunction } from './devClient';

/** This process's copy of the server's offset. Every function below updates it. */
let clockOffsetMs = 0;

export const fakeClock: DeviceClock = {
  now: () => Date.now() + clockOffsetMs,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

/** Copies the server's offset, which another process can have changed. */
export async function loadClock(host?: string): Promise<void> {
  ({ clockOffsetMs } = await callDevFunction('devGetState', {}, { host }));
}

/** Sets the clock in either direction, and runs no scheduled handler. */
export async function setClock(nowMs: EpochMs): Promise<void> {
  ({ clockOffsetMs } = await callDevFunction('devSetClock', { nowMs }));
}

/** Moves the clock forward and runs the scheduled handlers until nothing is due. */
export async function advanceClockTo(toMs: EpochMs, host?: string): Promise<void> {
  ({ clockOffsetMs } = await callDevFunction('devAdvanceClock', { toMs }, { host }));
}
