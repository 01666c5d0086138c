import NetInfo from '@react-native-community/netinfo';
import { deleteApp } from 'firebase/app';
import { defineTask } from 'expo-task-manager';

import { PLACEHOLDER_ENVIRONMENT } from '../../../tests/native/placeholderEnvironment';
import { createProductionServices } from './createProductionServices';
import { parseSettings } from './settings';

jest.mock('@kingstinct/react-native-healthkit', () => ({}));
jest.mock('react-native-health-connect', () => ({}));
jest.mock('expo-background-task', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Kathmandu' }] }));

let services;
beforeAll(async () => {
  globalThis.fetch = jest.fn();
  services = createProductionServices(parseSettings(PLACEHOLDER_ENVIRONMENT));
  await services.firebase.auth.authStateReady();
});
afterAll(() => deleteApp(services.firebase.auth.app));

test('the background task is defined before anything renders', () => {
  expect(defineTask).toHaveBeenCalledTimes(1);
});

test('NetInfo probes no host', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %p is reported as online: %p', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  services.connectivity.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

test("the clock has the device's time zone", () => {
  expect(services.clock.getTimeZone()).toBe('Asia/Kathmandu');
});

test.each(['payments', 'subscriptions'])(
  '%s are unavailable and every call rejects',
  async (name) => {
    const { isAvailable, ...methods } = services[name];

    expect(isAvailable).toBe(false);
    for (const callMethod of Object.values(methods)) {
      await expect(callMethod()).rejects.toMatchObject({
        details: { code: `${name}_unavailable` },
      });
    }
  },
);
