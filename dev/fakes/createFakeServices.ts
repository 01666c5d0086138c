import type { HealthStore } from '@stakewalk/domain';
import { focusManager } from '@tanstack/react-query';

import type { AppServices, KeyValueStorage } from '@/services/appServices';

import { getFunctionUrl } from '../shared/devClient';
import { fakeClock } from '../shared/fakeClock';
import { createFakeConnectivity } from './fakeConnectivity';
import type { FakeContext } from './fakeContext';
import { createFakeHealthStore } from './fakeHealthStore';
import { createFakePayments } from './fakePayments';
import { createFakeSubscriptions } from './fakeSubscriptions';
import { presentSheet } from './sheetStore';

interface DeviceOptions {
  storage: KeyValueStorage;
  healthProvider: HealthStore['provider'];
  reportError: (error: unknown) => void;
}

/** Imitates a return to the foreground, on which the app refetches and syncs steps. */
export function notifyAppFocus(): void {
  focusManager.onFocus();
}

export function createFakeServices(
  context: FakeContext,
  { storage, healthProvider, reportError }: DeviceOptions,
): AppServices {
  const { host, firebase, store } = context;
  return {
    firebase,
    storage,
    clock: fakeClock,
    payments: createFakePayments(context),
    subscriptions: createFakeSubscriptions(context),
    healthStore: createFakeHealthStore(store, fakeClock, {
      provider: healthProvider,
      openSettings: () => presentHealthSettings(context, healthProvider),
    }),
    connectivity: createFakeConnectivity(store),
    crashReporter: { reportError },
    backgroundSync: {
      setEnabled: async (isBackgroundSyncEnabled) => store.setState({ isBackgroundSyncEnabled }),
    },
    settings: {
      inviteBaseUrl: getFunctionUrl('invitePage', host),
      supportEmail: 'support@example.com',
    },
  };
}

async function presentHealthSettings(
  { store, sheetStore }: FakeContext,
  provider: HealthStore['provider'],
): Promise<void> {
  const stepAccess = await presentSheet(sheetStore, {
    providerName: 'Test health store',
    icon: 'heart',
    title: 'Stakewalk’s access',
    rows: [{ label: 'Data', value: 'Steps, read only' }],
    actions: [
      { label: 'Turn on steps', choice: 'granted' },
      {
        label: 'Turn off steps',
        choice: provider === 'apple_health' ? 'no_steps_visible' : 'denied',
      },
    ],
  });
  if (stepAccess) store.setState({ stepAccess });
  notifyAppFocus();
}
