import type {
  ClientPaymentService,
  ClientSubscriptionService,
  Clock,
  HealthStore,
} from '@stakewalk/domain';

import type { FirebaseClient } from './firebase/firebaseClient';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and then on each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface DeviceClock extends Clock {
  /** The device's IANA time zone. */
  getTimeZone(): string;
}

export interface CrashReporter {
  /** Never throws, and never sends step counts, email addresses, codes or tokens. */
  reportError(error: unknown): void;
}

export interface BackgroundSync {
  /** Registers or unregisters the periodic step sync. Safe to repeat. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface AppSettings {
  /** Base URL of the invite page function, without a trailing slash. */
  inviteBaseUrl: string;
  supportEmail: string;
}

/** Everything outside the app's own code. An entry file creates these and passes them to `App`. */
export interface AppServices {
  firebase: FirebaseClient;
  payments: ClientPaymentService;
  subscriptions: ClientSubscriptionService;
  healthStore: HealthStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  clock: DeviceClock;
  crashReporter: CrashReporter;
  backgroundSync: BackgroundSync;
  settings: AppSettings;
}
