import {
  type CallableRequest,
  type CallableResponse,
  getJoinRefusalCode,
  Refusal,
} from '@stakewalk/domain';

import type { Caller, Services } from '../services';
import { getEntryRef, getInviteeRef, readDocument } from '../shared/documents';
import { requireInvitedChallenge } from './invites';
import { readParticipantCount } from './participants';

export async function resolveInvite(
  services: Services,
  { userId }: Caller,
  { inviteCode }: CallableRequest<'resolveInvite'>,
): Promise<CallableResponse<'resolveInvite'>> {
  const challenge = await requireInvitedChallenge(services, inviteCode, {
    limit: 'unknownInvitesPerUser',
    subject: userId,
  });
  const challengeId = challenge.id;
  const [entry, participantCount] = await Promise.all([
    readDocument(getEntryRef(services, { challengeId, userId })),
    readParticipantCount(services, challengeId),
  ]);
  // The link keeps opening the challenge for those who are in it.
  if (entry) return { challengeId };

  const refusalCode = getJoinRefusalCode(challenge, participantCount, services.clock.now());
  if (refusalCode) throw new Refusal(refusalCode);
  if (challenge.visibility === 'invite') {
    await getInviteeRef(services, { challengeId, userId }).set({ userId });
  }
  return { challengeId };
}
