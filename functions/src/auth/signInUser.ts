import { randomUUID } from 'node:crypto';

import type { User } from '@stakewalk/domain';

import type { Services } from '../services';
import { getUserRef } from '../shared/documents';
import { getAccountEmailRef } from '../users/accounts';
import { eraseUser } from '../users/eraseUser';

/**
 * Finds or creates the account of a verified address, and issues its token. The Auth user has no
 * email, so registering the address with another Auth provider neither reaches nor blocks it.
 */
export async function signInUser(
  services: Services,
  email: string,
): Promise<{ user: User; customToken: string }> {
  let user = await findOrCreateUser(services, email);
  if (user.deletingAt !== null) {
    await eraseUser(services, user);
    user = await findOrCreateUser(services, email);
  }
  return { user, customToken: await services.auth.createCustomToken(user.id) };
}

function findOrCreateUser(services: Services, email: string): Promise<User> {
  return services.firestore.runTransaction(async (transaction) => {
    const emailRef = getAccountEmailRef(services, email);
    const userId = (await transaction.get(emailRef)).data()?.userId;
    const existingUser = userId && (await transaction.get(getUserRef(services, userId))).data();
    if (existingUser) return existingUser;

    const user: User = {
      id: randomUUID(),
      email,
      displayName: null,
      usualSteps: null,
      payoutAccountId: null,
      payoutStatus: 'none',
      subscriptionStatus: 'none',
      subscriptionEndsAt: null,
      createdAt: services.clock.now(),
      deletingAt: null,
    };
    transaction.set(emailRef, { userId: user.id });
    transaction.create(getUserRef(services, user.id), user);
    return user;
  });
}
