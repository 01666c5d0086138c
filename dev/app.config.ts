// Expo compiles only this file. The hook lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { baseConfig } from '../app.config';

const APPLICATION_ID = 'com.stakewalk.app.dev';

/** A development build has its own id, so that it installs beside the released app. */
const config: ExpoConfig = {
  ...baseConfig,
  name: 'Stakewalk Dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...baseConfig.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...baseConfig.android, package: APPLICATION_ID },
  web: { bundler: 'metro', output: 'single', favicon: baseConfig.icon },
};

export default config;
