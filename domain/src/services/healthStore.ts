import type { TimeRange } from '../challengeRules';

/**
 * - `granted`: steps can be read.
 * - `granted_no_steps`: Android only. Reading is permitted, but no source has written recent steps.
 * - `not_requested`: the system dialog has not been shown.
 * - `denied`: Android only. The permission was refused or revoked.
 * - `no_steps_visible`: iOS only. A refusal and a store with no recent steps look the same.
 * - `update_required`: Android only. Health Connect must be installed or updated.
 * - `unsupported`: the device has no health store.
 * - `locked`: the store cannot be read until the phone is unlocked or the app is in the foreground.
 */
export type StepAccess =
  | 'granted'
  | 'granted_no_steps'
  | 'not_requested'
  | 'denied'
  | 'no_steps_visible'
  | 'update_required'
  | 'unsupported'
  | 'locked';

export interface HealthStore {
  readonly provider: 'apple_health' | 'health_connect';
  getAccess(): Promise<StepAccess>;
  /** Shows the system dialog if the system still allows one, and returns the resulting access. */
  requestAccess(): Promise<StepAccess>;
  /** Opens the system screen or store page on which the user can fix the current access state. */
  openSettings(): Promise<void>;
  /** Returns the whole number of sensor-recorded steps in `range`. A failed read rejects. */
  readSteps(range: TimeRange): Promise<number>;
}

export function canReadSteps(access: StepAccess): boolean {
  return access === 'granted' || access === 'granted_no_steps';
}
