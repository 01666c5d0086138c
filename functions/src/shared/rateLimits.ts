import {
  DAY_MS,
  type EpochMs,
  HOUR_MS,
  SECOND_MS,
  SIGN_IN_CODE_INTERVAL_SECONDS,
} from '@stakewalk/domain';
import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { Services } from '../services';
import { getCollection } from './documents';
import { createKeyedHash } from './hashing';

/** Sliding windows: at most `maxCount` events in any `durationMs`. */
const WINDOWS_BY_LIMIT = {
  codesPerEmail: [
    { maxCount: 1, durationMs: SIGN_IN_CODE_INTERVAL_SECONDS * SECOND_MS },
    { maxCount: 5, durationMs: HOUR_MS },
    { maxCount: 10, durationMs: DAY_MS },
  ],
  codesPerIpAddress: [{ maxCount: 60, durationMs: HOUR_MS }],
  unknownInvitesPerUser: [{ maxCount: 20, durationMs: HOUR_MS }],
  unknownInvitesPerIpAddress: [{ maxCount: 20, durationMs: HOUR_MS }],
};

export interface RateLimitKey {
  limit: keyof typeof WINDOWS_BY_LIMIT;
  /** An email address, an IP address or a user id. Only its keyed hash is stored. */
  subject: string;
}

/** `rateLimits/{keyed hash}` */
interface RateLimitDocument {
  eventTimesMs: EpochMs[];
  deleteAt: Timestamp;
}

export interface RateLimitState {
  /** 0 if another event is allowed now. */
  retryAfterSeconds: number;
  recordEvent(): void;
}

export function getRateLimitRef(
  services: Services,
  { limit, subject }: RateLimitKey,
): DocumentReference<RateLimitDocument> {
  const id = createKeyedHash(services, limit, subject);
  return getCollection<RateLimitDocument>(services, 'rateLimits').doc(id);
}

export async function readRateLimit(
  services: Services,
  transaction: Transaction,
  key: RateLimitKey,
  nowMs: EpochMs,
): Promise<RateLimitState> {
  const ref = getRateLimitRef(services, key);
  const windows = WINDOWS_BY_LIMIT[key.limit];
  const retentionMs = Math.max(...windows.map(({ durationMs }) => durationMs));
  const storedTimesMs = (await transaction.get(ref)).data()?.eventTimesMs ?? [];
  const eventTimesMs = storedTimesMs.filter((timeMs) => timeMs > nowMs - retentionMs);
  const delaysMs = windows.map(
    ({ maxCount, durationMs }) => (eventTimesMs.at(-maxCount) ?? -Infinity) + durationMs - nowMs,
  );
  return {
    retryAfterSeconds: Math.ceil(Math.max(0, ...delaysMs) / SECOND_MS),
    recordEvent: () =>
      transaction.set(ref, {
        eventTimesMs: [...eventTimesMs, nowMs],
        deleteAt: Timestamp.fromMillis(nowMs + retentionMs),
      }),
  };
}
