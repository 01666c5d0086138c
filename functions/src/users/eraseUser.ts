import type { User } from '@stakewalk/domain';

import { getSignInCodeRef } from '../auth/signInCodes';
import type { Services } from '../services';
import { runConcurrently } from '../shared/concurrency';
import {
  getEntryRef,
  getErrorCode,
  getParticipantRef,
  getUserRef,
  listDocuments,
  queryUserEntries,
} from '../shared/documents';
import { getOperatorFlags } from '../shared/operatorFlags';
import { getRateLimitRef } from '../shared/rateLimits';
import { getAccountEmailRef } from './accounts';

const DELETE_CONCURRENCY = 20;

/**
 * Removes everything about a user whose `deletingAt` is set, except the ledger events. It is safe
 * to repeat, and removes the user document last, so that `resumeDeletions` finds unfinished work.
 */
export async function eraseUser(services: Services, user: User): Promise<void> {
  const { firestore } = services;
  const [entries, invitees, flags] = await Promise.all([
    listDocuments(queryUserEntries(services, user.id)),
    firestore.collectionGroup('invitees').where('userId', '==', user.id).get(),
    getOperatorFlags(services).where('userId', '==', user.id).get(),
  ]);
  await runConcurrently(entries, DELETE_CONCURRENCY, (entry) =>
    firestore
      .batch()
      .delete(getParticipantRef(services, entry))
      .delete(getEntryRef(services, entry))
      .commit(),
  );
  await runConcurrently([...invitees.docs, ...flags.docs], DELETE_CONCURRENCY, ({ ref }) =>
    ref.delete(),
  );
  await deleteAuthUser(services, user.id);

  await firestore.runTransaction(async (transaction) => {
    const userRef = getUserRef(services, user.id);
    // If an overlapping run has finished, the email can already belong to a new account.
    if (!(await transaction.get(userRef)).exists) return;
    transaction
      .delete(getSignInCodeRef(services, user.email))
      .delete(getRateLimitRef(services, { limit: 'codesPerEmail', subject: user.email }))
      .delete(getAccountEmailRef(services, user.email))
      .delete(userRef);
  });
}

async function deleteAuthUser({ auth }: Services, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (getErrorCode(error) !== 'auth/user-not-found') throw error;
  }
}
