import { randomInt } from 'node:crypto';

import {
  type Challenge,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  Refusal,
} from '@stakewalk/domain';

import type { Services } from '../services';
import { getChallengeRef, getInviteCodeRef, readDocument } from '../shared/documents';
import { type RateLimitKey, readRateLimit } from '../shared/rateLimits';

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

/** Unknown codes count against `limitKey`. Over that limit, a valid code is refused too. */
export async function requireInvitedChallenge(
  services: Services,
  inviteCode: string,
  limitKey: RateLimitKey,
): Promise<Challenge> {
  const invite = await readDocument(getInviteCodeRef(services, inviteCode));
  await services.firestore.runTransaction(async (transaction) => {
    const limit = await readRateLimit(services, transaction, limitKey, services.clock.now());
    const { retryAfterSeconds } = limit;
    if (retryAfterSeconds > 0) throw new Refusal('invite_rate_limited', { retryAfterSeconds });
    if (!invite) limit.recordEvent();
  });
  const challenge = invite && (await readDocument(getChallengeRef(services, invite.challengeId)));
  if (!challenge) throw new Refusal('invite_unknown');
  return challenge;
}
