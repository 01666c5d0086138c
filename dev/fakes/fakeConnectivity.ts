import type { Connectivity } from '@/services/appServices';

import { DEV_PORTS } from '../shared/devApi';
import { directFetch } from '../shared/directFetch';
import { OWNER_TOKEN } from '../shared/emulatorClient';
import type { FakeStore } from './fakeState';

const BACKEND_URL = new RegExp(`^http://[^/]+:(${Object.values(DEV_PORTS).join('|')})/`);

export function createFakeConnectivity(store: FakeStore): Connectivity {
  return {
    subscribe(listener) {
      listener(store.getState().isOnline);
      return store.subscribe(({ isOnline }, previous) => {
        if (isOnline !== previous.isOnline) listener(isOnline);
      });
    },
  };
}

/** Throws the error of a failed `fetch` if the device is offline. */
export function assertOnline(store: FakeStore): void {
  if (!store.getState().isOnline) throw new TypeError('Network request failed');
}

/** Replaces the global `fetch`, so that the Firebase SDK's requests fail while offline. */
export function installOfflineFetch(store: FakeStore): void {
  globalThis.fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
    const isAppRequest =
      typeof input === 'string' &&
      BACKEND_URL.test(input) &&
      new Headers(init?.headers).get('Authorization') !== `Bearer ${OWNER_TOKEN}`;
    if (isAppRequest) assertOnline(store);
    return directFetch(input, init);
  };
}
