import { format } from 'node:util';

import { configure } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { setLogLevel } from 'firebase/firestore/lite';

import { initializeBackend } from './backend';
import { disposeDevices } from './device';

configure({ asyncUtilTimeout: 15_000 });
// The SDK logs each request that fails, which tests cause on purpose.
setLogLevel('silent');

let consoleMessages: string[] = [];
let consoleSpies: jest.SpyInstance[] = [];

beforeEach(async () => {
  // Real responses arrive at any time, so React must not expect every update inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleMessages = [];
  consoleSpies = (['warn', 'error'] as const).map((method) =>
    jest.spyOn(console, method).mockImplementation((...args) => {
      consoleMessages.push(format(...args));
    }),
  );
  jest.clearAllMocks();
  await Promise.all([initializeBackend(), setStringAsync('')]);
});

afterEach(async () => {
  const reportedErrors = await disposeDevices();
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect({ reportedErrors, consoleMessages }).toEqual({ reportedErrors: [], consoleMessages: [] });
});
