import { timingSafeEqual } from 'node:crypto';

import {
  type CallableRequest,
  type CallableResponse,
  Refusal,
  SIGN_IN_CODE_INTERVAL_SECONDS,
  SIGN_IN_CODE_MAX_ATTEMPTS,
} from '@stakewalk/domain';
import { GrpcStatus } from 'firebase-admin/firestore';

import type { AnonymousCaller, Services } from '../services';
import { getErrorCode } from '../shared/documents';
import { signInUser } from './signInUser';
import { getSignInCodeRef, hashSignInCode } from './signInCodes';

/** Simultaneous guesses abort each other, and one can lose to every guess that is counted. */
const MAX_TRANSACTION_ATTEMPTS = 2 * SIGN_IN_CODE_MAX_ATTEMPTS;

export async function verifyCode(
  services: Services,
  _caller: AnonymousCaller,
  { email, code }: CallableRequest<'verifyCode'>,
): Promise<CallableResponse<'verifyCode'>> {
  await consumeCode(services, email, code);
  const { customToken } = await signInUser(services, email);
  return { customToken };
}

/** Counts the attempt in the transaction that checks it, so no result is revealed uncounted. */
async function consumeCode(services: Services, email: string, code: string): Promise<void> {
  const ref = getSignInCodeRef(services, email);
  const guessHash = Buffer.from(hashSignInCode(services, email, code));

  const { isMatch, attemptCount } = await services.firestore
    .runTransaction(
      async (transaction) => {
        const stored = (await transaction.get(ref)).data();
        if (!stored || services.clock.now() >= stored.expiresAt) throw new Refusal('code_expired');
        if (stored.isUsed) throw new Refusal('code_used');
        if (stored.attemptCount >= SIGN_IN_CODE_MAX_ATTEMPTS) {
          throw new Refusal('code_attempts_spent');
        }
        const isUsed = timingSafeEqual(guessHash, Buffer.from(stored.codeHash));
        transaction.update(ref, { attemptCount: stored.attemptCount + 1, isUsed });
        return { isMatch: isUsed, attemptCount: stored.attemptCount + 1 };
      },
      { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
    )
    .catch((error: unknown) => {
      if (getErrorCode(error) !== GrpcStatus.ABORTED) throw error;
      throw new Refusal('code_rate_limited', { retryAfterSeconds: SIGN_IN_CODE_INTERVAL_SECONDS });
    });

  if (isMatch) return;
  const remainingAttemptCount = SIGN_IN_CODE_MAX_ATTEMPTS - attemptCount;
  throw remainingAttemptCount > 0
    ? new Refusal('code_wrong', { remainingAttemptCount })
    : new Refusal('code_attempts_spent');
}
