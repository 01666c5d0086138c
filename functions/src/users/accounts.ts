import { createHash } from 'node:crypto';

import { Refusal, type User } from '@stakewalk/domain';

import type { Services } from '../services';
import { getCollection, getUserRef, readDocument, tryConditionalWrite } from '../shared/documents';

/** `accountEmails/{SHA-256 of the email}`. The hash has no key, so that `hashSecret` can rotate. */
export function getAccountEmailRef(services: Services, email: string) {
  const id = createHash('sha256').update(email).digest('hex');
  return getCollection<{ userId: string }>(services, 'accountEmails').doc(id);
}

export function requireActiveUser(user: User | undefined): User {
  if (!user || user.deletingAt !== null) throw new Refusal('account_deleted');
  return user;
}

/** Writes `changes` unless the user already has them, and returns the updated user. */
export async function updateUser(
  services: Services,
  userId: string,
  changes: Partial<User>,
): Promise<User> {
  const ref = getUserRef(services, userId);
  const user = requireActiveUser(await readDocument(ref));
  const fieldNames = Object.keys(changes) as (keyof User)[];
  const isChanged = fieldNames.some((name) => user[name] !== changes[name]);
  // `update` fails on a missing document, so it cannot bring back a deleted account.
  if (isChanged && !(await tryConditionalWrite(ref.update(changes)))) {
    throw new Refusal('account_deleted');
  }
  return { ...user, ...changes };
}
