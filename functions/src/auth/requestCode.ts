import { randomInt } from 'node:crypto';

import {
  type CallableRequest,
  type EpochMs,
  MINUTE_MS,
  Refusal,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@stakewalk/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import type { AnonymousCaller, Services } from '../services';
import { getErrorCode } from '../shared/documents';
import { getRateLimitRef, type RateLimitKey, readRateLimit } from '../shared/rateLimits';
import { getSignInCodeRef, hashSignInCode } from './signInCodes';
import { createSignInEmail } from './signInEmail';

/** Reads no account, so neither its answer nor its duration shows whether one exists. */
export async function requestCode(
  services: Services,
  { ipAddress }: AnonymousCaller,
  { email }: CallableRequest<'requestCode'>,
): Promise<null> {
  const nowMs = services.clock.now();
  const emailLimit: RateLimitKey = { limit: 'codesPerEmail', subject: email };
  const ipAddressLimit: RateLimitKey = { limit: 'codesPerIpAddress', subject: ipAddress };
  await consumeRateLimits(services, [emailLimit, ipAddressLimit], nowMs);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await services.mailer.send(createSignInEmail(email, code));
  } catch (error) {
    // An SMTP error message can contain the recipient's address.
    services.logger.error('Sign-in email failed', { errorCode: getErrorCode(error) });
    await getRateLimitRef(services, emailLimit).update({
      eventTimesMs: FieldValue.arrayRemove(nowMs),
    });
    throw new Refusal('code_not_sent');
  }

  // Stored after sending: a code that did not count against the email's limit cannot be guessed.
  const expiresAt = nowMs + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
  await getSignInCodeRef(services, email).set({
    codeHash: hashSignInCode(services, email, code),
    expiresAt,
    attemptCount: 0,
    isUsed: false,
    deleteAt: Timestamp.fromMillis(expiresAt),
  });
  return null;
}

function consumeRateLimits(services: Services, keys: RateLimitKey[], nowMs: EpochMs) {
  return services.firestore.runTransaction(async (transaction) => {
    const limits = await Promise.all(
      keys.map((key) => readRateLimit(services, transaction, key, nowMs)),
    );
    const retryAfterSeconds = Math.max(...limits.map((limit) => limit.retryAfterSeconds));
    if (retryAfterSeconds > 0) throw new Refusal('code_rate_limited', { retryAfterSeconds });
    for (const limit of limits) limit.recordEvent();
  });
}
