import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { PLACEHOLDER_ENVIRONMENT } from './placeholderEnvironment';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

function introspectConfig(variables = {}) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      ...PLACEHOLDER_ENVIRONMENT,
      EXPO_NO_DOTENV: '1',
      EXPO_OFFLINE: '1',
      ...variables,
    },
  });
  return JSON.parse(output);
}

const getName = (element) => element.$['android:name'];

let config, infoPlist, entitlements, manifest, application;
beforeAll(() => {
  config = introspectConfig();
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
  [application] = manifest.application;
});

test('a missing setting stops the build and is named', () => {
  expect(() => introspectConfig({ EXPO_PUBLIC_SUPPORT_EMAIL: '' })).toThrow(
    'EXPO_PUBLIC_SUPPORT_EMAIL is missing',
  );
});

test('over-the-air updates are off', () => {
  expect(config.updates).toEqual({ enabled: false });
});

test('the images total less than 300 KB', () => {
  const assetDirectory = path.join(PROJECT_DIRECTORY, 'assets');
  const sizes = readdirSync(assetDirectory).map(
    (fileName) => statSync(path.join(assetDirectory, fileName)).size,
  );

  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(300_000);
});

describe('iOS', () => {
  test('is a portrait app named Stakewalk that follows the system appearance', () => {
    expect(infoPlist).toMatchObject({
      CFBundleDisplayName: 'Stakewalk',
      CFBundleURLTypes: [{ CFBundleURLSchemes: ['stakewalk', 'com.stakewalk.app'] }],
      UIUserInterfaceStyle: 'Automatic',
    });
    expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  });

  test('is entitled only to HealthKit and the invite host', () => {
    expect(entitlements).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.associated-domains': ['applinks:go.example.com'],
    });
  });

  test('has usage descriptions only for Health and the development launcher', () => {
    const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(entries)).toEqual({
      NSHealthShareUsageDescription: expect.stringContaining('reads your steps'),
      NSHealthUpdateUsageDescription: expect.stringContaining('never'),
      // A build phase of expo-dev-launcher removes this from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('permits the background task', () => {
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: ['fetch', 'processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  test('excludes the storage from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });
});

describe('Android', () => {
  const listPermissions = (operation) =>
    manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] === operation)
      .map((permission) => getName(permission).replace('android.permission.', ''));

  test('is a portrait app with its own package name', () => {
    expect(config.android.package).toBe('com.stakewalk.app');
    expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test('requests only the network, haptics and reading steps', () => {
    expect(listPermissions(undefined).sort()).toEqual([
      'INTERNET',
      'VIBRATE',
      'health.READ_HEALTH_DATA_IN_BACKGROUND',
      'health.READ_STEPS',
    ]);
  });

  test('removes the storage and overlay permissions that libraries add', () => {
    expect(listPermissions('remove')).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
      ]),
    );
  });

  test('requires API level 26, as Health Connect does', () => {
    expect(config._internal.modResults.android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'android.minSdkVersion', value: '26' }),
    );
  });

  test('opens its scheme, and verified links for invites only', () => {
    const filters = application.activity[0]['intent-filter'].filter((filter) => filter.data);

    expect(filters.flatMap((filter) => filter.data.map((data) => data.$))).toEqual([
      { 'android:scheme': 'stakewalk' },
      {
        'android:scheme': 'https',
        'android:host': 'go.example.com',
        'android:pathPrefix': '/invite/',
      },
    ]);
    expect(filters[1].$['android:autoVerify']).toBe('true');
  });

  test("receives both of Health Connect's privacy-policy intents", () => {
    const actions = [...application.activity, ...application['activity-alias']]
      .flatMap((activity) => activity['intent-filter'])
      .flatMap((filter) => filter.action.map(getName));

    expect(actions).toContain('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE');
    expect(actions).toContain('android.intent.action.VIEW_PERMISSION_USAGE');
  });

  test('has backups off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });
});
