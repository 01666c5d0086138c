import AsyncStorage from '@react-native-async-storage/async-storage';
import type { HealthStore } from '@stakewalk/domain';
import { onAuthStateChanged } from 'firebase/auth';
import { z } from 'zod';

import type { AppServices } from '@/services/appServices';
import { readStoredJson } from '@/services/userStorage';

import { createFakeServices } from '../fakes/createFakeServices';
import { createDevControls, type DevControls } from '../fakes/devControls';
import { installOfflineFetch } from '../fakes/fakeConnectivity';
import type { FakeContext } from '../fakes/fakeContext';
import { createFakeStore, type FakeStore } from '../fakes/fakeState';
import { createSheetStore } from '../fakes/sheetStore';
import { createLoginStepHistory } from '../seed/testLogins';
import { createEmulatorClient } from '../shared/emulatorClient';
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
  loadStepHistoryOnSignIn(context);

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

/** Each account gets its own history, dated from its creation, which is the time of seeding. */
function loadStepHistoryOnSignIn({ firebase, store }: FakeContext): void {
  onAuthStateChanged(firebase.auth, (user) => {
    if (!user?.metadata.creationTime) return;
    const stepHistoryKey = `${user.uid} ${user.metadata.creationTime}`;
    if (store.getState().stepHistoryKey === stepHistoryKey) return;
    const stepSamples = createLoginStepHistory(user.email, Date.parse(user.metadata.creationTime));
    store.setState({ stepHistoryKey, stepSamples });
  });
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
