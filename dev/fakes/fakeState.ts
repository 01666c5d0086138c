import type { StepAccess } from '@stakewalk/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PaymentOutcome } from '../shared/devApi';
import type { StepSample } from './stepSamples';

/** The state of one fake device. The clock and the providers' records are on the server. */
export interface FakeState {
  isOnline: boolean;
  stepAccess: StepAccess;
  /** What the system dialog changes `not_requested` to. */
  stepAccessAfterRequest: StepAccess;
  isStepReadFailing: boolean;
  stepSamples: StepSample[];
  /** The account for which the dev entry generated `stepSamples`. */
  stepHistoryUserId: string | null;
  /** On a phone, selects the fake in place of the real health store. */
  isFakeHealthStoreSelected: boolean;
  /** False imitates a release that has no payment or billing vendor. */
  areProvidersAvailable: boolean;
  paymentOutcome: PaymentOutcome['kind'];
  declineMessage: string;
  purchaseOutcome: 'succeed' | 'decline' | 'timeout';
  /** Set by the app. */
  isBackgroundSyncEnabled: boolean;
  /** False imitates a system that never runs the background task. */
  isBackgroundSyncAllowed: boolean;
  isPanelHandleHidden: boolean;
}

export type FakeStore = StoreApi<FakeState>;

export function createFakeStore(initialState: Partial<FakeState> = {}): FakeStore {
  return createStore<FakeState>(() => ({
    isOnline: true,
    stepAccess: 'not_requested',
    stepAccessAfterRequest: 'granted',
    isStepReadFailing: false,
    stepSamples: [],
    stepHistoryUserId: null,
    isFakeHealthStoreSelected: false,
    areProvidersAvailable: true,
    paymentOutcome: 'succeed',
    declineMessage: 'Your card was declined.',
    purchaseOutcome: 'succeed',
    isBackgroundSyncEnabled: false,
    isBackgroundSyncAllowed: true,
    isPanelHandleHidden: false,
    ...initialState,
  }));
}
