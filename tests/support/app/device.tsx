import { act, render } from '@testing-library/react-native';
import { getInitialURL } from 'expo-linking';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, signInWithCustomToken } from 'firebase/auth';
import { AppState, type AppStateStatus, DeviceEventEmitter, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { App } from '@/App';
import type { AppServices } from '@/services/appServices';
import { writeStepConsent } from '@/services/stepSync/stepConsent';
import { waitForSyncs } from '@/services/stepSync/syncSteps';

import { ProviderSheet } from '../../../dev/app/ProviderSheet';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createDevControls, type DevControls } from '../../../dev/fakes/devControls';
import { createFakeStore, type FakeState } from '../../../dev/fakes/fakeState';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createSheetStore } from '../../../dev/fakes/sheetStore';
import type { ScenarioUser } from '../../../dev/scenario';
import { DEV_HOST } from '../../../dev/shared/devApi';
import { directFetch } from '../../../dev/shared/directFetch';
import { createEmulatorClient } from '../../../dev/shared/emulatorClient';
import { Network } from './network';

interface LaunchOptions {
  /** The link that starts the app. */
  url?: string;
  /** Replaces some of the fakes. */
  services?: Partial<AppServices>;
}

interface RunningApp {
  services: AppServices;
  controls: DevControls;
  unmount: () => void;
}

const APP_STATE_EVENT = 'testAppStateChange';

const devices = new Set<Device>();

jest
  .mocked(AppState.addEventListener)
  .mockImplementation((type, listener) =>
    DeviceEventEmitter.addListener(type === 'change' ? APP_STATE_EVENT : type, listener),
  );

/** A phone. Its storage and the state of its fakes outlive the app. One app runs at a time. */
export class Device {
  readonly store;
  readonly network = new Network();
  /** What the app has passed to the crash reporter. A test fails unless it leaves this empty. */
  readonly reportedErrors: unknown[] = [];
  storageItems = new Map<string, string>();
  private app: RunningApp | null = null;

  constructor(initialState: Partial<FakeState> = {}) {
    this.store = createFakeStore(initialState);
    devices.add(this);
  }

  get services(): AppServices {
    return this.getRunningApp().services;
  }

  /** The dev panel's actions: steps, permission, clock, providers, `refresh`. */
  get controls(): DevControls {
    return this.getRunningApp().controls;
  }

  /** Stores a session and step consent, as if `user` had finished onboarding on this phone. */
  async storeSession(user: ScenarioUser): Promise<void> {
    this.network.install(this.store);
    const { auth } = this.createFirebaseClient();
    await signInWithCustomToken(auth, user.customToken);
    await writeStepConsent(createMemoryStorage(this.storageItems), user.id, 'given');
    await deleteApp(auth.app);
  }

  /** A cold start. Ends any running app first, so calling it again is a restart. */
  async launch({ url, services: overrides }: LaunchOptions = {}): Promise<void> {
    for (const device of devices) await device.quit();
    this.network.install(this.store);
    jest.mocked(getInitialURL).mockResolvedValue(url ?? null);

    const context = {
      host: DEV_HOST,
      store: this.store,
      sheetStore: createSheetStore(),
      firebase: this.createFirebaseClient(),
    };
    const fakes = createFakeServices(context, {
      storage: createMemoryStorage(this.storageItems),
      healthProvider: Platform.OS === 'ios' ? 'apple_health' : 'health_connect',
      reportError: (error) => this.reportedErrors.push(error),
    });
    const services = { ...fakes, ...overrides };
    const { unmount } = render(
      <GestureHandlerRootView>
        <App services={services} />
        <ProviderSheet sheetStore={context.sheetStore} />
      </GestureHandlerRootView>,
    );
    this.app = { services, unmount, controls: createDevControls(context, services) };
  }

  /** Ends the app as the system would: nothing that it writes from now on is stored. */
  async quit(): Promise<void> {
    if (!this.app) return;
    const { services, unmount } = this.app;
    this.app = null;
    this.storageItems = new Map(this.storageItems);
    unmount();
    await this.network.disconnect();
    await waitForSyncs();
    await deleteApp(services.firebase.auth.app);
  }

  /** While offline, the app's requests to the backend fail. The scenario helpers still work. */
  setOnline(isOnline: boolean): void {
    act(() => this.store.setState({ isOnline }));
  }

  setAppState(state: AppStateStatus): void {
    act(() => DeviceEventEmitter.emit(APP_STATE_EVENT, state));
  }

  /** Leaves the app and returns to it. */
  reopen(): void {
    this.setAppState('background');
    this.setAppState('active');
  }

  pressAndroidBack(): void {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  }

  /** Opens a link while the app runs. */
  openLink(url: string): void {
    act(() => DeviceEventEmitter.emit('url', { url }));
  }

  private getRunningApp(): RunningApp {
    if (!this.app) throw new Error('The app is not running. Call launch first.');
    return this.app;
  }

  private createFirebaseClient() {
    // The key of the stored session contains `appName`, so it is the same at every launch.
    const persistence = getReactNativePersistence(createMemoryStorage(this.storageItems));
    return createEmulatorClient({ appName: 'device', persistence });
  }
}

/** Quits and forgets every device, and returns the errors that their apps reported. */
export async function disposeDevices(): Promise<unknown[]> {
  const reportedErrors = [];
  for (const device of devices) {
    await device.quit();
    reportedErrors.push(...device.reportedErrors);
  }
  devices.clear();
  globalThis.fetch = directFetch;
  return reportedErrors;
}
