import { Linking } from 'react-native';

import { healthDevice } from '../../../tests/native/doubles/healthDevice';
import {
  addSteps,
  FIRST_DAY,
  lockPhone,
  services,
  setUpTestPhone,
} from '../../../tests/native/testPhone';

setUpTestPhone();
const { healthStore } = services;

test('fault 12: a third request shows no dialog, reports denied, and settings open', async () => {
  Object.assign(healthDevice, { permission: 'not_requested', dialogAnswer: 'denied' });
  await healthStore.requestAccess();
  await healthStore.requestAccess();

  expect(await healthStore.requestAccess()).toBe('denied');
  await healthStore.openSettings();

  expect(healthDevice).toMatchObject({ dialogCount: 2, settingsOpenCount: 1 });
});

test('access is denied after the permission is revoked', async () => {
  addSteps(4_000, 8, 9);
  expect(await healthStore.getAccess()).toBe('granted');

  healthDevice.permission = 'denied';

  expect(await healthStore.getAccess()).toBe('denied');
});

test('access is granted_no_steps when no source writes sensor steps', async () => {
  addSteps(4_000, 8, 9, 'manual');

  expect(await healthStore.getAccess()).toBe('granted_no_steps');
});

test('access stays granted when the query for recent steps fails', async () => {
  healthDevice.queryError = new Error('API call quota exceeded');

  expect(await healthStore.getAccess()).toBe('granted');
});

test('a missing or outdated Health Connect leads to its store page', async () => {
  healthDevice.availability = 'update_required';

  expect(await healthStore.requestAccess()).toBe('update_required');
  await healthStore.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('apps.healthdata'));
});

test('after the request, steps can be read in the background', async () => {
  healthDevice.permission = 'not_requested';
  addSteps(4_000, 8, 9);
  await healthStore.requestAccess();
  lockPhone();

  expect(await healthStore.getAccess()).toBe('granted');
  expect(await healthStore.readSteps(FIRST_DAY)).toBe(4_000);
});

test('refusing the background permission leaves access granted', async () => {
  Object.assign(healthDevice, { permission: 'not_requested', backgroundDialogAnswer: 'denied' });
  addSteps(4_000, 8, 9);

  expect(await healthStore.requestAccess()).toBe('granted');
});

test('a manual record on the second page is excluded', async () => {
  addSteps(10, 1, 2);
  for (let index = 0; index < 5_000; index++) addSteps(1, -3, -2);
  addSteps(9_000, 20, 21, 'manual');

  expect(await healthStore.readSteps(FIRST_DAY)).toBe(10);
});
