// Expo compiles only this file. The hook lets it import other TypeScript files.
import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { parseSettings } from './src/services/production/settings';

const APPLICATION_ID = 'com.stakewalk.app';
const BACKGROUND_COLOR = '#020617';

/** Absolute, so that a project in another directory can extend `baseConfig`. */
function resolvePath(relativePath: string): string {
  return path.join(__dirname, relativePath);
}

/** Everything that does not depend on the production settings. */
export const baseConfig: ExpoConfig = {
  name: 'Stakewalk',
  slug: 'stakewalk',
  scheme: 'stakewalk',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolvePath('assets/icon.png'),
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    softwareKeyboardLayoutMode: 'resize',
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/adaptive-icon-foreground.png'),
      monochromeImage: resolvePath('assets/adaptive-icon-foreground.png'),
      backgroundImage: resolvePath('assets/adaptive-icon-background.png'),
    },
    permissions: [
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
    ],
    // Expo's template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/splash-icon.png'),
        imageWidth: 184,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Stakewalk reads your steps to check your daily goal, such as 8,000 steps a day. Only one total for each challenge day leaves your phone.',
        // App Store Connect rejects a build that links HealthKit without this text.
        NSHealthUpdateUsageDescription: 'Stakewalk never adds or changes anything in Health.',
      },
    ],
    'react-native-health-connect',
    resolvePath('plugins/withHealthPrivacyLink.js'),
    'expo-background-task',
    'expo-localization',
  ],
};

/** Throws if a production setting is missing, which stops a prebuild, a build or an export. */
export default function createProductionConfig(): ExpoConfig {
  const { host } = new URL(parseSettings(process.env).inviteBaseUrl);
  return {
    ...baseConfig,
    ios: { ...baseConfig.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...baseConfig.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host, pathPrefix: '/invite/' }],
        },
      ],
    },
    plugins: [...(baseConfig.plugins ?? []), ['expo-dev-client', { addGeneratedScheme: false }]],
  };
}
