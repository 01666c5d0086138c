import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { FirebaseClient } from '@/services/firebase/firebaseClient';

import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID, DEV_REGION } from './devApi';

/** The Firestore emulator applies no security rules to requests with this token. */
export const OWNER_TOKEN = 'owner';

interface EmulatorClientOptions {
  /** Each Firebase app has its own session. */
  appName: string;
  host?: string;
  persistence?: Persistence;
  firestoreToken?: string;
}

/** The real Firebase SDK, connected to the emulators. */
export function createEmulatorClient({
  appName,
  host = DEV_HOST,
  persistence = inMemoryPersistence,
  firestoreToken,
}: EmulatorClientOptions): FirebaseClient {
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: DEV_PROJECT_ID }, appName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${DEV_PORTS.auth}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, DEV_PORTS.firestore, { mockUserToken: firestoreToken });
  const functions = getFunctions(app, DEV_REGION);
  connectFunctionsEmulator(functions, host, DEV_PORTS.functions);
  return { auth, firestore, functions };
}

let ownerClient: FirebaseClient | undefined;

/** A client that can read every document, also while the fake device is offline. */
export function getOwnerClient(host?: string): FirebaseClient {
  ownerClient ??= createEmulatorClient({ appName: 'owner', host, firestoreToken: OWNER_TOKEN });
  return ownerClient;
}
