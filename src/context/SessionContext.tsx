import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { createPersistOptions, createQueryClient } from '@/services/queryClient';

import { useServices } from './ServicesContext';

const UserIdContext = createContext<string | null>(null);

interface SessionScopeProps {
  /** Null while signed out. Mount one scope per value, by passing it as `key` too. */
  userId: string | null;
  children: ReactNode;
}

/** Gives each user their own query cache, so that the next person on the phone sees none of it. */
export function SessionScope({ userId, children }: SessionScopeProps) {
  const services = useServices();
  const [queryClient] = useState(() => createQueryClient(services));
  const [persistOptions] = useState(() => userId && createPersistOptions(services, userId));

  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (!persistOptions) {
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  }
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <UserIdContext value={userId}>{children}</UserIdContext>
    </PersistQueryClientProvider>
  );
}

export function useUserId(): string {
  const userId = use(UserIdContext);
  if (!userId) throw new Error('useUserId was called outside a signed-in SessionScope');
  return userId;
}
