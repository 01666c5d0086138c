import type { CallableRequest } from '@stakewalk/domain';

import type { Caller, Services } from '../services';
import { requireEntry, updateEntry } from './entries';

export async function markResultSeen(
  services: Services,
  { userId }: Caller,
  { challengeId }: CallableRequest<'markResultSeen'>,
): Promise<null> {
  const { entry } = await requireEntry(services, { challengeId, userId });
  await updateEntry(services, entry, ({ outcome, resultSeenAt }) =>
    outcome !== null && resultSeenAt === null ? { resultSeenAt: services.clock.now() } : null,
  );
  return null;
}
