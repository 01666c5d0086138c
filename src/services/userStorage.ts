import type { z } from 'zod';

import type { KeyValueStorage } from './appServices';

const KEY_PREFIX = 'stakewalk:v1';
const USER_ITEM_NAMES = ['queryCache', 'dayTotals', 'stepConsent'] as const;

/** Lets the app render the cache before Firebase Auth has restored its session. */
export const SIGNED_IN_USER_ID_KEY = `${KEY_PREFIX}:signedInUserId`;
/** The code of an invite link that was opened before sign-in or onboarding was complete. */
export const PENDING_INVITE_CODE_KEY = `${KEY_PREFIX}:pendingInviteCode`;

export function getUserStorageKey(
  userId: string,
  itemName: (typeof USER_ITEM_NAMES)[number],
): string {
  return `${KEY_PREFIX}:${userId}:${itemName}`;
}

export async function clearUserStorage(storage: KeyValueStorage, userId: string): Promise<void> {
  await Promise.all(
    USER_ITEM_NAMES.map((itemName) => storage.removeItem(getUserStorageKey(userId, itemName))),
  );
}

/** Returns null for a missing or unreadable item. Every stored item can be rebuilt or asked again. */
export async function readStoredJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
  } catch {
    return null;
  }
}
