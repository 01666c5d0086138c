import { timingSafeEqual } from 'node:crypto';

import {
  type CallableRequest,
  type CallableResponse,
  Refusal,
  SIGN_IN_CODE_MAX_ATTEMPTS,
} from '@stakewalk/domain';

import type { AnonymousCaller, Services } from '../services';
import { tryConditionalWrite } from '../shared/documents';
import { signInUser } from './signInUser';
import { getSignInCodeRef, hashSignInCode } from './signInCodes';

export async function verifyCode(
  services: Services,
  _caller: AnonymousCaller,
  { email, code }: CallableRequest<'verifyCode'>,
): Promise<CallableResponse<'verifyCode'>> {
  await consumeCode(services, email, code);
  const { customToken } = await signInUser(services, email);
  return { customToken };
}

/**
 * Counts the attempt with a compare-and-set before it reveals the result. Unlike a locking
 * transaction, this cannot deadlock: each conflict means that another guess spent an attempt.
 */
async function consumeCode(services: Services, email: string, code: string): Promise<void> {
  const ref = getSignInCodeRef(services, email);
  const guessHash = Buffer.from(hashSignInCode(services, email, code));

  for (let conflictCount = 0; conflictCount <= SIGN_IN_CODE_MAX_ATTEMPTS; conflictCount++) {
    const snapshot = await ref.get();
    const stored = snapshot.data();
    if (!stored || services.clock.now() >= stored.expiresAt) throw new Refusal('code_expired');
    if (stored.isUsed) throw new Refusal('code_used');
    if (stored.attemptCount >= SIGN_IN_CODE_MAX_ATTEMPTS) break;

    const isMatch = timingSafeEqual(guessHash, Buffer.from(stored.codeHash));
    const attemptCount = stored.attemptCount + 1;
    const isCounted = await tryConditionalWrite(
      ref.update({ attemptCount, isUsed: isMatch }, { lastUpdateTime: snapshot.updateTime }),
    );
    if (!isCounted) continue;
    if (isMatch) return;
    const remainingAttemptCount = SIGN_IN_CODE_MAX_ATTEMPTS - attemptCount;
    if (remainingAttemptCount === 0) break;
    throw new Refusal('code_wrong', { remainingAttemptCount });
  }
  throw new Refusal('code_attempts_spent');
}
