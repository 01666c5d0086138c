import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { signOut } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';

import { healthDevice } from '../../../tests/native/doubles/healthDevice';
import { backend } from '../../../tests/native/stubBackend';
import {
  addParticipation,
  addSteps,
  getTimeMs,
  listUploads,
  restartProcess,
  runSync,
  services,
  setUpTestPhone,
  USER_ID,
} from '../../../tests/native/testPhone';
import { createBackgroundSync } from './createBackgroundSync';

/** The system's registrations: task name to options. */
const mockRegistrations = new Map();

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
// As in the library, each call checks the registration and changes it in a later native call.
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(taskName, options) {
    if (!(await mockRegistrations.has(taskName))) mockRegistrations.set(taskName, options);
  },
  async unregisterTaskAsync(taskName) {
    if (await mockRegistrations.has(taskName)) mockRegistrations.delete(taskName);
  },
}));

setUpTestPhone();
setLogLevel('silent');

let backgroundSync;
beforeEach(async () => {
  mockRegistrations.clear();
  backgroundSync = createBackgroundSync(services);
  await backgroundSync.setEnabled(true);
  addSteps(4_000, 8, 9);
});

function runTask() {
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

describe('setEnabled', () => {
  test('registers the defined task with an interval in minutes', () => {
    const [taskName] = defineTask.mock.lastCall;

    expect([...mockRegistrations]).toEqual([[taskName, { minimumInterval: 30 }]]);
  });

  test('unregisters the task', async () => {
    await backgroundSync.setEnabled(false);

    expect(mockRegistrations.size).toBe(0);
  });

  test('applies the last of two overlapping calls', async () => {
    await Promise.all([backgroundSync.setEnabled(false), backgroundSync.setEnabled(true)]);

    expect(mockRegistrations.size).toBe(1);
  });
});

describe('the task', () => {
  test('restores the stored session in a new process and uploads as that user', async () => {
    addParticipation();
    await restartProcess();
    expect(services.firebase.auth.currentUser).toBeNull();

    expect(await runTask()).toBe(BackgroundTaskResult.Success);

    expect(backend.uploads).toMatchObject([{ userId: USER_ID, steps: 4_000 }]);
  });

  test('does not repeat the upload of a simultaneous foreground sync', async () => {
    addParticipation();

    await Promise.all([runTask(), runSync()]);

    expect(listUploads()).toEqual([[0, 4_000]]);
  });

  test('reads nothing and stays registered without a session', async () => {
    addParticipation();
    await signOut(services.firebase.auth);

    await runTask();

    expect(healthDevice.queryCount).toBe(0);
    expect(mockRegistrations.size).toBe(1);
  });

  test('unregisters itself once every challenge has closed its uploads', async () => {
    addParticipation({ challenge: { isUploadClosed: true } });

    await runTask();

    expect(mockRegistrations.size).toBe(0);
  });

  test('stays registered for a challenge that has not started', async () => {
    addParticipation({ dayBoundariesMs: [24, 48].map(getTimeMs) });

    await runTask();

    expect(mockRegistrations.size).toBe(1);
  });

  test('fails, stays registered and reports no crash when the network is down', async () => {
    addParticipation();
    backend.isReachable = false;

    expect(await runTask()).toBe(BackgroundTaskResult.Failed);

    expect(mockRegistrations.size).toBe(1);
    expect(services.crashReporter.reportError).not.toHaveBeenCalled();
  });

  test('fails while a total remains queued', async () => {
    addParticipation();
    backend.onUpload = () => Promise.reject(new Error('Server failure'));

    expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  });

  test('reports an unexpected error', async () => {
    addParticipation();
    const error = new Error('Store failure');
    jest.spyOn(services.healthStore, 'getAccess').mockRejectedValueOnce(error);

    expect(await runTask()).toBe(BackgroundTaskResult.Failed);

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  });
});
