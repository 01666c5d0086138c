import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { FirebaseError } from 'firebase/app';
import pLimit from 'p-limit';
import { TimeoutError } from 'p-timeout';

import type { BackgroundSync, CrashReporter } from '../appServices';
import { fetchCurrentParticipations } from '../participationService';
import { isSyncable, type StepSyncServices, syncSteps } from '../stepSync/syncSteps';

/** The system stores this name, so a change orphans the registration on every installed phone. */
const TASK_NAME = 'stakewalk-step-sync';
const MINIMUM_INTERVAL_MINUTES = 30;

export interface BackgroundSyncServices extends StepSyncServices {
  crashReporter: CrashReporter;
}

/**
 * Defines the background task. Call it at an entry file's module scope: a headless launch renders
 * nothing, and the task manager unregisters a task that it finds undefined.
 */
export function createBackgroundSync(services: BackgroundSyncServices): BackgroundSync {
  // Both library calls check the registration and then change it, so they must not interleave.
  const runExclusively = pLimit(1);
  const backgroundSync: BackgroundSync = {
    setEnabled: (isEnabled) =>
      runExclusively(() =>
        isEnabled
          ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
          : unregisterTaskAsync(TASK_NAME),
      ),
  };

  defineTask(TASK_NAME, async () => {
    try {
      return await runTask(services, backgroundSync);
    } catch (error) {
      // A lost connection is normal in the background, and the next run repeats the work.
      const isConnectionError = error instanceof FirebaseError || error instanceof TimeoutError;
      if (!isConnectionError) services.crashReporter.reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  return backgroundSync;
}

async function runTask(
  services: StepSyncServices,
  backgroundSync: BackgroundSync,
): Promise<BackgroundTaskResult> {
  const { firebase } = services;
  await firebase.auth.authStateReady();
  const userId = firebase.auth.currentUser?.uid;
  // The task stays registered: the stored session is unreadable until the first unlock after boot.
  if (!userId) return BackgroundTaskResult.Success;

  const participations = await fetchCurrentParticipations(firebase, userId);
  // Both platforms start the task only when there is a network connection.
  const result = await syncSteps(services, { userId, participations, isOnline: true });
  if (!participations.some(isSyncable)) {
    await backgroundSync.setEnabled(false);
  }
  const isComplete =
    result.failedReadCount === 0 && result.totals.every((total) => total.status !== 'queued');
  return isComplete ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
}
