import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import type { AppServices } from '@/services/appServices';
import { waitForSyncs } from '@/services/stepSync/syncSteps';
import { clearUserStorage, readStoredJson, SIGNED_IN_USER_ID_KEY } from '@/services/userStorage';

/**
 * Returns the user's id, null when signed out, or undefined until storage has been read. The stored
 * id comes first, because restoring the Auth session waits for the network.
 */
export function useSignedInUserId(services: AppServices): string | null | undefined {
  const [storedUserId, setStoredUserId] = useState<string | null>();
  const [authUserId, setAuthUserId] = useState<string | null>();

  useEffect(() => {
    const firstRead = readSignedInUserId(services).then(setStoredUserId);
    return onAuthStateChanged(services.firebase.auth, (user) => {
      const userId = user?.uid ?? null;
      setAuthUserId(userId);
      firstRead
        .then(() => recordSignedInUser(services, userId))
        .catch((error) => services.crashReporter.reportError(error));
    });
  }, [services]);

  // With no stored id, Auth answers without the network unless it has a session to restore.
  return authUserId === undefined ? (storedUserId ?? undefined) : authUserId;
}

function readSignedInUserId({ storage }: AppServices): Promise<string | null> {
  return readStoredJson(storage, SIGNED_IN_USER_ID_KEY, z.string().nullable());
}

/** However a session ends, its user's cache, queue and consent leave the phone with it. */
async function recordSignedInUser(services: AppServices, userId: string | null): Promise<void> {
  const { storage, backgroundSync } = services;
  const previousUserId = await readSignedInUserId(services);
  if (previousUserId === userId) return;
  await storage.setItem(SIGNED_IN_USER_ID_KEY, JSON.stringify(userId));
  if (previousUserId === null) return;
  await waitForSyncs();
  await clearUserStorage(storage, previousUserId);
  await backgroundSync.setEnabled(false);
}
