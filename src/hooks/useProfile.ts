import type { User } from '@stakewalk/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';

import { useServices } from '@/context/ServicesContext';
import { useUserId } from '@/context/SessionContext';
import { findDocument } from '@/services/firebase/documents';
import { QUERY_KEYS } from '@/services/queryKeys';

export function useProfileQuery(): UseQueryResult<User> {
  const { firebase } = useServices();
  const userId = useUserId();
  return useQuery({
    queryKey: QUERY_KEYS.profile,
    gcTime: Infinity,
    queryFn: async () => {
      const user = await findDocument<User>(firebase, `users/${userId}`);
      if (user) return user;
      // The account was deleted on another phone. Its ID token stays valid for up to an hour.
      await signOut(firebase.auth);
      throw new Error(`User ${userId} does not exist`);
    },
  });
}

/** For screens of the signed-in navigator, which mounts them only after the profile has loaded. */
export function useProfile(): User {
  const { data } = useProfileQuery();
  if (!data) throw new Error('useProfile was called before the profile loaded');
  return data;
}
