import {
  type CallableRequest,
  type CallableResponse,
  type Challenge,
  type Entry,
  getJoinRefusalCode,
  MAX_PARTICIPANT_COUNT,
  Refusal,
} from '@stakewalk/domain';

import { getStakeStatus, openPayment, resolvePayment } from '../payments/stakePayments';
import type { Caller, Services } from '../services';
import {
  type EntryKey,
  getChallengeRef,
  getEntryRef,
  getInviteeRef,
  getUserRef,
  readDocuments,
} from '../shared/documents';
import { requirePayments } from '../shared/providers';
import { requireActiveUser } from '../users/accounts';
import { createEntry } from './entries';
import { readParticipantCount } from './participants';

export async function joinChallenge(
  services: Services,
  { userId }: Caller,
  { challengeId }: CallableRequest<'joinChallenge'>,
): Promise<CallableResponse<'joinChallenge'>> {
  requirePayments(services);
  const key = { challengeId, userId };
  // If the provider has canceled the entry's payment, the first pass removes that entry. The
  // second pass then creates a new one, or refuses with the reason why joining is closed.
  const entry = (await prepareEntry(services, key)) ?? (await prepareEntry(services, key));
  if (!entry) throw new Refusal('entry_not_found');
  return { entryId: entry.id, status: getStakeStatus(entry) };
}

async function prepareEntry(services: Services, key: EntryKey): Promise<Entry | null> {
  const participantCount = await readParticipantCount(services, key.challengeId);
  const { entry, challenge, isNew } = await findOrCreateEntry(services, key, participantCount);
  if (isNew) return openPayment(services, entry);

  const current = await resolvePayment(services, entry, challenge);
  if (current?.state === 'pending_payment' && participantCount >= MAX_PARTICIPANT_COUNT) {
    throw new Refusal('challenge_full');
  }
  return current;
}

function findOrCreateEntry(
  services: Services,
  key: EntryKey,
  participantCount: number,
): Promise<{ entry: Entry; challenge: Challenge; isNew: boolean }> {
  return services.firestore.runTransaction(async (transaction) => {
    const [storedUser, challenge, entry, invitee] = await readDocuments(
      transaction,
      getUserRef(services, key.userId),
      getChallengeRef(services, key.challengeId),
      getEntryRef(services, key),
      getInviteeRef(services, key),
    );
    const user = requireActiveUser(storedUser);
    if (challenge && entry) return { entry, challenge, isNew: false };

    const isAdmitted = challenge?.visibility === 'public' || challenge?.hostId === user.id;
    if (!challenge || !(isAdmitted || invitee)) throw new Refusal('challenge_not_found');
    const refusalCode = getJoinRefusalCode(challenge, participantCount, services.clock.now());
    if (refusalCode) throw new Refusal(refusalCode);
    return {
      entry: await createEntry(services, transaction, user, challenge),
      challenge,
      isNew: true,
    };
  });
}
