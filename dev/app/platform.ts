import AsyncStorage from '@react-native-async-storage/async-storage';
import type { HealthStore } from '@stakewalk/domain';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { createHealthStore } from '@/services/healthStore/createHealthStore';

import { DEV_HOST } from '../shared/devApi';

/** The emulators run on the computer that serves the bundle. */
export const backendHost: string = Constants.expoConfig?.hostUri?.split(':')[0] ?? DEV_HOST;
export const authPersistence = getReactNativePersistence(AsyncStorage);
export const deviceHealthStore: HealthStore | null = createHealthStore();
