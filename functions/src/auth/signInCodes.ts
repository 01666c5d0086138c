import type { EpochMs } from '@stakewalk/domain';
import type { Timestamp } from 'firebase-admin/firestore';

import type { Services } from '../services';
import { getCollection } from '../shared/documents';
import { createKeyedHash } from '../shared/hashing';

/** `signInCodes/{keyed hash of the email}`. A new code replaces the previous one. */
export interface SignInCode {
  codeHash: string;
  expiresAt: EpochMs;
  attemptCount: number;
  isUsed: boolean;
  /** For the TTL policy, which lags. `expiresAt` decides whether the code is valid. */
  deleteAt: Timestamp;
}

export function getSignInCodeRef(services: Services, email: string) {
  const id = createKeyedHash(services, 'signInEmail', email);
  return getCollection<SignInCode>(services, 'signInCodes').doc(id);
}

export function hashSignInCode(services: Services, email: string, code: string): string {
  return createKeyedHash(services, 'signInCode', email, code);
}
