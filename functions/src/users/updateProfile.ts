import { type CallableRequest, isStakeHeld, type User } from '@stakewalk/domain';

import type { Caller, Services } from '../services';
import {
  getParticipantRef,
  listDocuments,
  queryUserEntries,
  tryConditionalWrite,
} from '../shared/documents';
import { updateUser } from './accounts';

export async function updateProfile(
  services: Services,
  { userId }: Caller,
  { displayName, usualSteps }: CallableRequest<'updateProfile'>,
): Promise<User> {
  const user = await updateUser(services, userId, { displayName, usualSteps });
  const entries = await listDocuments(
    queryUserEntries(services, userId).where('outcome', '==', null),
  );
  await Promise.all(
    entries
      .filter(isStakeHeld)
      .map((entry) =>
        tryConditionalWrite(getParticipantRef(services, entry).update({ displayName })),
      ),
  );
  return user;
}
