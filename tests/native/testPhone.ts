import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { AppState } from 'react-native';

import { createFirebaseClient } from '@/services/firebase/createFirebaseClient';
import { createHealthStore } from '@/services/healthStore/createHealthStore';
import type { Participation } from '@/services/participationService';
import { writeStepConsent } from '@/services/stepSync/stepConsent';
import { syncSteps } from '@/services/stepSync/syncSteps';

import { healthDevice, resetHealthDevice } from './doubles/healthDevice';
import { backend, installStubBackend } from './stubBackend';

jest.mock('@kingstinct/react-native-healthkit', () => jest.requireActual('./doubles/healthKit'));
jest.mock('react-native-health-connect', () => jest.requireActual('./doubles/healthConnect'));

export const USER_ID = 'walker';
export const HOUR_MS = 3_600_000;
const FIRST_DAY_START_MS = Date.parse('2027-01-15T00:00:00Z');

/** The instant that is `hours` after the start of the default challenge's first day. */
export function getTimeMs(hours: number) {
  return FIRST_DAY_START_MS + Math.round(hours * 60) * 60_000;
}

export const FIRST_DAY = { startMs: getTimeMs(0), endMs: getTimeMs(24) };

/** The real adapter, sync and Firebase SDK, on top of the library doubles and the stub backend. */
export const services = {
  healthStore: createHealthStore(),
  storage: { ...AsyncStorage },
  clock: { now: () => Date.now() },
  crashReporter: { reportError: jest.fn() },
  firebase: undefined,
};

/** Registers hooks that give each test a signed-in user with consent, at noon on the first day. */
export function setUpTestPhone() {
  beforeEach(async () => {
    resetHealthDevice();
    installStubBackend();
    setNow(getTimeMs(12));
    AppState.currentState = 'active';
    services.storage = { ...AsyncStorage };
    services.crashReporter.reportError.mockClear();
    await AsyncStorage.clear();
    startFirebase();
    await signIn(USER_ID);
    await writeStepConsent(AsyncStorage, USER_ID, 'given');
  });
  afterEach(() => deleteApp(services.firebase.auth.app));
}

function startFirebase() {
  services.firebase = createFirebaseClient({ apiKey: 'test', projectId: 'demo-native' });
}

/** Discards what a process keeps in memory. The session is not restored yet when this resolves. */
export async function restartProcess() {
  await deleteApp(services.firebase.auth.app);
  healthDevice.isClientInitialized = false;
  startFirebase();
}

export function signIn(userId: string) {
  return signInWithCustomToken(services.firebase.auth, userId);
}

export function setNow(nowMs: number) {
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
}

export function lockPhone() {
  healthDevice.isLocked = true;
  AppState.currentState = 'background';
}

/** A record that is added earlier has priority in the store's aggregate. */
export function addSteps(steps: number, startHour: number, endHour: number, source = 'phone') {
  const range = { startMs: getTimeMs(startHour), endMs: getTimeMs(endHour) };
  healthDevice.records.push({ ...range, steps, source, isManual: source === 'manual' });
}

/** Gives the user a stake. Only the fields that step sync reads are set. */
export function addParticipation({
  id = 'challenge',
  dayBoundariesMs = [0, 24, 48, 72].map(getTimeMs),
  entry = {},
  challenge = {},
} = {}) {
  const participation = {
    entry: {
      challengeId: id,
      userId: USER_ID,
      state: 'staked',
      outcome: null,
      paymentRef: 'payment',
      dayResults: [],
      ...entry,
    },
    challenge: {
      id,
      state: 'active',
      isUploadClosed: false,
      dayBoundariesMs,
      cutoffMs: dayBoundariesMs.at(-1) + 12 * HOUR_MS,
      ...challenge,
    },
  } as Participation;
  backend.participations.push(participation);
  return participation;
}

export function runSync({ userId = USER_ID, isOnline = true } = {}) {
  return syncSteps(services, { userId, participations: backend.participations, isOnline });
}

/** Returns each upload so far as `[dayIndex, steps]`. */
export function listUploads() {
  return backend.uploads.map(({ dayIndex, steps }) => [dayIndex, steps]);
}
