import type { HealthStore, StepAccess } from '@stakewalk/domain';
import { z } from 'zod';

import type { KeyValueStorage } from '../appServices';
import { getUserStorageKey, readStoredJson } from '../userStorage';

const stepConsentSchema = z.enum(['given', 'postponed']);

/** The user's answer on this phone's step permission screen. */
export type StepConsent = z.infer<typeof stepConsentSchema>;

export function readStepConsent(
  storage: KeyValueStorage,
  userId: string,
): Promise<StepConsent | null> {
  return readStoredJson(storage, getUserStorageKey(userId, 'stepConsent'), stepConsentSchema);
}

export function writeStepConsent(
  storage: KeyValueStorage,
  userId: string,
  consent: StepConsent,
): Promise<void> {
  return storage.setItem(getUserStorageKey(userId, 'stepConsent'), JSON.stringify(consent));
}

/**
 * The system grants access per phone, not per account. Without this account's consent the access
 * is `not_requested`, so that a borrowed phone uploads nothing.
 */
export async function getStepAccess(
  { storage, healthStore }: { storage: KeyValueStorage; healthStore: HealthStore },
  userId: string,
): Promise<StepAccess> {
  const consent = await readStepConsent(storage, userId);
  return consent === 'given' ? healthStore.getAccess() : 'not_requested';
}
