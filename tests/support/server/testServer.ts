import path from 'node:path';

import type { CallableName, CallableResponse } from '@stakewalk/domain';
import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { clearEmulatorProject, createEmulatorApp } from '../../../dev/functions/adminApp';
import { drainScheduler } from '../../../dev/functions/drainScheduler';
import { createFakePayments } from '../../../dev/functions/fakePayments';
import { createFakeSubscriptions } from '../../../dev/functions/fakeSubscriptions';
import type { FaultHook, FaultOutcome, ProviderOperation } from '../../../dev/functions/faults';
import { invokeCallable } from '../../../functions/src/callables';
import type { EmailMessage, Services } from '../../../functions/src/services';

// Importing this module gives a test file its own emulator project, which is cleared before each
// test, and a clock that moves only when the test moves it.

/** Monday, March 1, 2027, 10:00 in New York. */
export const INITIAL_TIME_MS = Date.parse('2027-03-01T15:00:00Z');

const testName = path.basename(expect.getState().testPath ?? '', '.test.ts').toLowerCase();
export const projectId = `demo-${testName}`;

if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must be set');
}

const app = createEmulatorApp(projectId, projectId);
const firestore = getFirestore(app);

let nowMs = INITIAL_TIME_MS;
let faults: Partial<Record<ProviderOperation, FaultOutcome | FaultHook>> = {};

export const sentEmails: EmailMessage[] = [];
export const logLines: string[] = [];

const clock = { now: () => nowMs };
const getOutcome: FaultHook = (operation, key) => {
  const fault = faults[operation] ?? 'succeed';
  return typeof fault === 'function' ? fault(operation, key) : fault;
};
const writeLog = (message: string, fields: object) =>
  void logLines.push(JSON.stringify({ message, ...fields }));

export const services = {
  firestore,
  auth: getAuth(app),
  clock,
  payments: createFakePayments({ firestore, clock, getOutcome }),
  subscriptions: createFakeSubscriptions({ firestore, clock, getOutcome }),
  mailer: { send: async (message: EmailMessage) => void sentEmails.push(message) },
  logger: { warn: writeLog, error: writeLog },
  hashSecret: 'test-hash-secret',
} satisfies Services;

async function resetServer(): Promise<void> {
  nowMs = INITIAL_TIME_MS;
  faults = {};
  sentEmails.length = 0;
  logLines.length = 0;
  await clearEmulatorProject(projectId);
}

beforeEach(resetServer);
afterEach(() => jest.restoreAllMocks());
afterAll(async () => {
  await firestore.terminate();
  await deleteApp(app);
});

/** Replaces the injected faults. With no argument, the providers work again. */
export function setFaults(nextFaults: typeof faults = {}): void {
  faults = nextFaults;
}

/** Moves the clock without running the scheduler. */
export function setTime(timeMs: number): void {
  nowMs = timeMs;
}

export function advanceTo(timeMs: number): Promise<void> {
  setTime(timeMs);
  return drainScheduler(services);
}

export function advanceBy(durationMs: number): Promise<void> {
  return advanceTo(nowMs + durationMs);
}

export function callSignedOut<Name extends CallableName>(
  name: Name,
  data: unknown,
  ipAddress = '192.0.2.1',
): Promise<CallableResponse<Name>> {
  return invokeCallable(services, name, { ipAddress, token: null }, data);
}

export function callAs<Name extends CallableName>(
  user: { id: string },
  name: Name,
  data: unknown = {},
): Promise<CallableResponse<Name>> {
  const token = { userId: user.id, signInProvider: 'custom' };
  return invokeCallable(services, name, { ipAddress: '192.0.2.1', token }, data);
}
