import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createSmtpMailer } from '../../functions/src/auth/smtpMailer';
import type { Services } from '../../functions/src/services';
import { getCollection, readDocument } from '../../functions/src/shared/documents';
import {
  DEFAULT_DEV_STATE,
  DEV_HOST,
  DEV_PORTS,
  type DevState,
  type ProviderBehavior,
} from '../shared/devApi';
import { createFakePayments, type FakePayments } from './fakePayments';
import { createFakeSubscriptions, type FakeSubscriptions } from './fakeSubscriptions';
import { createBehaviorHook } from './faults';

export interface DevServices extends Services {
  payments: FakePayments;
  subscriptions: FakeSubscriptions;
  state: DevState;
}

interface StoredDevState {
  clockOffsetMs?: number;
  providerBehavior?: Partial<ProviderBehavior>;
}

const mailer = createSmtpMailer(() => ({
  from: 'Stakewalk <sign-in@stakewalk.test>',
  host: DEV_HOST,
  port: DEV_PORTS.smtp,
  credentials: null,
}));

function getStateRef(firestore: Firestore) {
  return getCollection<StoredDevState>({ firestore }, 'devState').doc('current');
}

/** Reads the dev state on each call, so that all processes agree and none keeps it in memory. */
export async function loadDevServices(app: App): Promise<DevServices> {
  const firestore = getFirestore(app);
  const stored = await readDocument(getStateRef(firestore));
  const state: DevState = {
    clockOffsetMs: stored?.clockOffsetMs ?? DEFAULT_DEV_STATE.clockOffsetMs,
    providerBehavior: { ...DEFAULT_DEV_STATE.providerBehavior, ...stored?.providerBehavior },
  };
  const clock = { now: () => Date.now() + state.clockOffsetMs };
  const options = { firestore, clock, getOutcome: createBehaviorHook(state.providerBehavior) };
  return {
    firestore,
    auth: getAuth(app),
    clock,
    payments: createFakePayments(options),
    subscriptions: createFakeSubscriptions(options),
    mailer,
    logger,
    hashSecret: 'dev-hash-secret',
    state,
  };
}

/** Merges `changes` into the dev state, and returns services that use the new state. */
export async function updateDevState(app: App, changes: StoredDevState): Promise<DevServices> {
  await getStateRef(getFirestore(app)).set(changes, { merge: true });
  return loadDevServices(app);
}
