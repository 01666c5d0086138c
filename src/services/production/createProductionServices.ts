import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from '../appServices';
import { createBackgroundSync } from '../backgroundSync/createBackgroundSync';
import { createCrashReporter } from '../crashReports/createCrashReporter';
import { createFirebaseClient } from '../firebase/createFirebaseClient';
import { createHealthStore } from '../healthStore/createHealthStore';
import { createConnectivity } from './createConnectivity';
import { deviceClock } from './deviceClock';
import type { ProductionSettings } from './settings';
import { unavailablePayments, unavailableSubscriptions } from './unavailableProviders';

/** Defines the background task, so the entry file must call it at module scope. */
export function createProductionServices(settings: ProductionSettings): AppServices {
  // First, because Bugsnag subscribes to NetInfo when it starts.
  const connectivity = createConnectivity();
  const syncServices = {
    crashReporter: createCrashReporter(settings.bugsnagApiKey),
    firebase: createFirebaseClient(settings.firebaseOptions),
    healthStore: createHealthStore(),
    storage: AsyncStorage,
    clock: deviceClock,
  };
  return {
    ...syncServices,
    connectivity,
    backgroundSync: createBackgroundSync(syncServices),
    payments: unavailablePayments,
    subscriptions: unavailableSubscriptions,
    settings: { inviteBaseUrl: settings.inviteBaseUrl, supportEmail: settings.supportEmail },
  };
}
