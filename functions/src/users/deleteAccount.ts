import { type Entry, isCompeting, isMoneyOwed, Refusal, type User } from '@stakewalk/domain';

import { closePayment } from '../payments/stakePayments';
import type { Caller, Services } from '../services';
import {
  getChallengeRef,
  getUserRef,
  listDocuments,
  queryUserEntries,
  readDocument,
} from '../shared/documents';
import { eraseUser } from './eraseUser';

export async function deleteAccount(services: Services, { userId }: Caller): Promise<null> {
  // A deletion that is blocked anyway must leave the unpaid entries alone.
  const entries = await listDocuments(queryUserEntries(services, userId));
  await requireNoMoney(
    services,
    entries.filter((entry) => entry.state !== 'pending_payment'),
  );
  for (const entry of entries) {
    if (entry.state === 'pending_payment') await closePayment(services, entry);
  }
  await eraseUser(services, await markUserDeleting(services, userId));
  return null;
}

/** Creating an entry writes the user document, so none can appear between the check and the mark. */
function markUserDeleting(services: Services, userId: string): Promise<User> {
  return services.firestore.runTransaction(async (transaction) => {
    const ref = getUserRef(services, userId);
    const user = (await transaction.get(ref)).data();
    if (!user) throw new Refusal('account_deleted');
    if (user.deletingAt === null) {
      await requireNoMoney(services, await listDocuments(queryUserEntries(services, userId)));
      transaction.update(ref, { deletingAt: services.clock.now() });
    }
    return user;
  });
}

async function requireNoMoney(services: Services, entries: Entry[]): Promise<void> {
  const isBlockingByIndex = await Promise.all(entries.map((entry) => isBlocking(services, entry)));
  const blockingEntry = entries.find((_, index) => isBlockingByIndex[index]);
  if (blockingEntry) {
    throw new Refusal('deletion_blocked', { challengeId: blockingEntry.challengeId });
  }
}

async function isBlocking(services: Services, entry: Entry): Promise<boolean> {
  if (entry.state === 'pending_payment' || entry.state === 'staked' || isMoneyOwed(entry)) {
    return true;
  }
  if (!isCompeting(entry)) return false;
  // An interrupted settlement reads every participant again, including those that it has applied.
  const challenge = await readDocument(getChallengeRef(services, entry.challengeId));
  return challenge?.state !== 'settled';
}
