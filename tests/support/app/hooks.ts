import { format } from 'node:util';

import { configure } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { resetBackend, setClock } from '../../../dev/scenario';
import { disposeDevices } from './device';

const START_HOUR = 10;

configure({ asyncUtilTimeout: 15_000 });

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
  await Promise.all([resetBackend(), setStringAsync('')]);
  // The date must not change in the middle of a test.
  await setClock(new Date().setHours(START_HOUR, 0, 0, 0));
});

afterEach(async () => {
  const reportedErrors = await disposeDevices();
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect({ reportedErrors, consoleMessages }).toEqual({ reportedErrors: [], consoleMessages: [] });
});
