import { Refusal } from '@stakewalk/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, MutationCache, type Query, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { signOut } from 'firebase/auth';

import type { AppServices } from './appServices';
import { playErrorHaptic } from './haptics';
import { PAGE_SIZE } from './paging';
import { QUERY_KEYS } from './queryKeys';
import { storedCacheSchema } from './storedCache';
import { getUserStorageKey, readStoredJson } from './userStorage';

const STALE_TIME_MS = 30_000;
/** Android's storage cannot read an item over 2 MB, so a long Browse list is not stored. */
const MAX_PERSISTED_LIST_LENGTH = 3 * PAGE_SIZE;

export function createQueryClient({ firebase }: AppServices): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: 1, refetchOnWindowFocus: 'always' },
      // The default would hold an offline request and send it later. Money never moves unattended.
      mutations: { networkMode: 'always', gcTime: 0 },
      // A restored query must not be collected before the screen that shows it is opened.
      hydrate: { queries: { gcTime: Infinity } },
    },
    mutationCache: new MutationCache({
      onError: (error) => {
        playErrorHaptic();
        if (error instanceof Refusal && error.details.code === 'account_deleted') {
          void signOut(firebase.auth);
        }
      },
    }),
  });
}

/** Stores what Home and Browse need after a cold start with no network. */
export function createPersistOptions(
  { storage, firebase }: AppServices,
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  const cacheKey = getUserStorageKey(userId, 'queryCache');
  const persister = createAsyncStoragePersister({
    key: cacheKey,
    throttleTime: 100,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Writes are throttled, so one can arrive after sign-out has cleared the user's storage.
      setItem: async (key, value) => {
        if (firebase.auth.currentUser?.uid === userId) await storage.setItem(key, value);
      },
    },
  });
  const restoreClient = async () =>
    (await readStoredJson(storage, cacheKey, storedCacheSchema)) ?? undefined;
  return {
    persister: { ...persister, restoreClient },
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isPersisted },
  };
}

function isPersisted(query: Query): boolean {
  const hasKey = (queryKey: readonly string[]) => matchQuery({ queryKey }, query);
  if (query.state.data === undefined || query.state.status === 'pending') return false;
  if (hasKey(QUERY_KEYS.browse)) {
    const { pages } = query.state.data as { pages: unknown[][] };
    return pages.flat().length <= MAX_PERSISTED_LIST_LENGTH;
  }
  return hasKey(QUERY_KEYS.profile) || hasKey(QUERY_KEYS.participations);
}
