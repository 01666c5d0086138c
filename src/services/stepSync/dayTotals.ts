import { REFUSAL_CODES } from '@stakewalk/domain';
import { z } from 'zod';

import type { KeyValueStorage } from '../appServices';
import { getUserStorageKey, readStoredJson } from '../userStorage';

const dayTotalSchema = z.object({
  challengeId: z.string(),
  dayIndex: z.number(),
  steps: z.number(),
  readAt: z.number(),
  /** `queued` totals are the upload queue. `counted` means that the server has at least `steps`. */
  status: z.enum(['queued', 'counted', 'refused']),
  /** The last time at which the server was known to have at least `steps`. */
  countedAt: z.number().nullable(),
  refusalCode: z.enum(REFUSAL_CODES).nullable(),
  /** True until the app has shown `refusalCode`, which a background sync cannot do. */
  hasUnreadRefusal: z.boolean(),
});

/** The phone's latest reading of one challenge day. */
export type DayTotal = z.infer<typeof dayTotalSchema>;

export async function readDayTotals(storage: KeyValueStorage, userId: string): Promise<DayTotal[]> {
  const key = getUserStorageKey(userId, 'dayTotals');
  return (await readStoredJson(storage, key, z.array(dayTotalSchema))) ?? [];
}

export function writeDayTotals(
  storage: KeyValueStorage,
  userId: string,
  totals: DayTotal[],
): Promise<void> {
  return storage.setItem(getUserStorageKey(userId, 'dayTotals'), JSON.stringify(totals));
}

export function findDayTotal(
  totals: DayTotal[],
  challengeId: string,
  dayIndex: number,
): DayTotal | undefined {
  return totals.find((total) => total.challengeId === challengeId && total.dayIndex === dayIndex);
}
