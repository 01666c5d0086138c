import type { Services } from '../services';
import { runConcurrently } from '../shared/concurrency';
import { getUsers, listDocuments } from '../shared/documents';
import { logFailure } from '../shared/dueWork';
import { eraseUser } from './eraseUser';

const MAX_USER_COUNT_PER_RUN = 100;
const USER_CONCURRENCY = 5;

/** Finishes the deletions that were interrupted. Returns the number of accounts removed. */
export async function resumeDeletions(services: Services): Promise<number> {
  const users = await listDocuments(
    getUsers(services)
      .where('deletingAt', '<=', services.clock.now())
      .limit(MAX_USER_COUNT_PER_RUN),
  );
  let erasedCount = 0;
  await runConcurrently(users, USER_CONCURRENCY, async (user) => {
    try {
      await eraseUser(services, user);
      erasedCount++;
    } catch (error) {
      logFailure(services, `users/${user.id}`, error);
    }
  });
  return erasedCount;
}
