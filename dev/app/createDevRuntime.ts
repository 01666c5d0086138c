import AsyncStorage from '@react-native-async-storage/async-storage';
import type { HealthStore, User } from '@stakewalk/domain';
import { onAuthStateChanged, type User as AuthUser } from 'firebase/auth';
import { z } from 'zod';

import type { AppServices } from '@/services/appServices';
import { findDocument } from '@/services/firebase/documents';
import { readStoredJson } from '@/services/userStorage';

import { createFakeServices, notifyAppFocus } from '../fakes/createFakeServices';
import { createDevControls, type DevControls } from '../fakes/devControls';
import { installOfflineFetch } from '../fakes/fakeConnectivity';
import type { FakeContext } from '../fakes/fakeContext';
import { createFakeStore, type FakeStore } from '../fakes/fakeState';
import { createSheetStore } from '../fakes/sheetStore';
import { createLoginStepHistory } from '../seed/testLogins';
import { createEmulatorClient, getOwnerClient } from '../shared/emulatorClient';
import { loadClock } from '../shared/fakeClock';
import { authPersistence, backendHost, deviceHealthStore } from './platform';

const FAKE_STATE_KEY = 'stakewalk-dev:fakeState';

export interface DevRuntime {
  context: FakeContext;
  services: AppServices;
  controls: DevControls;
}

/** Restores the fakes and the server's clock, which the app needs before its first render. */
export async function createDevRuntime(): Promise<DevRuntime> {
  const [store] = await Promise.all([
    loadFakeStore(),
    loadClock(backendHost).catch((error: unknown) =>
      console.warn(`The emulators on ${backendHost} did not answer`, error),
    ),
  ]);
  installOfflineFetch(store);
  const context: FakeContext = {
    host: backendHost,
    store,
    sheetStore: createSheetStore(),
    firebase: createEmulatorClient({
      appName: 'device',
      host: backendHost,
      persistence: authPersistence,
    }),
  };
  onAuthStateChanged(context.firebase.auth, (authUser) => {
    if (authUser) void loadStepHistory(context, authUser);
  });

  const fakeServices = createFakeServices(context, {
    storage: AsyncStorage,
    healthProvider: deviceHealthStore?.provider ?? 'apple_health',
    reportError: (error) => console.error('Crash report:', error),
  });
  const services = { ...fakeServices, healthStore: selectHealthStore(store, fakeServices) };
  const controls = createDevControls(context, services);
  globalThis.stakewalkDev = controls;
  return { context, services, controls };
}

async function loadFakeStore(): Promise<FakeStore> {
  const storedState = await readStoredJson(AsyncStorage, FAKE_STATE_KEY, z.looseObject({}));
  const store = createFakeStore(storedState ?? {});
  store.subscribe((state) => void AsyncStorage.setItem(FAKE_STATE_KEY, JSON.stringify(state)));
  return store;
}

/** Each account gets its own history, dated from its first sign-in, which is when it was seeded. */
async function loadStepHistory({ host, store }: FakeContext, authUser: AuthUser): Promise<void> {
  if (store.getState().stepHistoryUserId === authUser.uid) return;
  // The previous account's steps must not be uploaded while the profile loads.
  store.setState({ stepHistoryUserId: null, stepSamples: [] });
  const user = await findDocument<User>(getOwnerClient(host), `users/${authUser.uid}`);
  const { creationTime } = authUser.metadata;
  if (!user || !creationTime) return;
  const stepSamples = createLoginStepHistory(user.email, Date.parse(creationTime));
  store.setState({ stepHistoryUserId: user.id, stepSamples });
  notifyAppFocus();
}

/** On a phone, each call goes to the real store unless the panel has selected the fake. */
function selectHealthStore(store: FakeStore, { healthStore }: AppServices): HealthStore {
  const getSelected = () =>
    deviceHealthStore && !store.getState().isFakeHealthStoreSelected
      ? deviceHealthStore
      : healthStore;
  return {
    provider: healthStore.provider,
    getAccess: () => getSelected().getAccess(),
    requestAccess: () => getSelected().requestAccess(),
    openSettings: () => getSelected().openSettings(),
    readSteps: (range) => getSelected().readSteps(range),
  };
}
