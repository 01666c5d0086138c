import type { FirebaseClient } from '@/services/firebase/firebaseClient';

import type { DevCallableName, DevRequest, DevResponse } from '../shared/devApi';
import { callDevFunction } from '../shared/devClient';
import { assertOnline } from './fakeConnectivity';
import type { FakeStore } from './fakeState';
import type { SheetStore } from './sheetStore';

/** What the fakes of one device share. */
export interface FakeContext {
  /** The address of the emulators. */
  host: string;
  firebase: FirebaseClient;
  store: FakeStore;
  sheetStore: SheetStore;
}

/** Calls the fake provider as the signed-in user. Rejects while the device is offline. */
export async function callProvider<Name extends DevCallableName>(
  { host, firebase, store }: FakeContext,
  name: Name,
  request: DevRequest<Name>,
): Promise<DevResponse<Name>> {
  assertOnline(store);
  await firebase.auth.authStateReady();
  const idToken = await firebase.auth.currentUser?.getIdToken();
  return callDevFunction(name, request, { host, idToken });
}
