import { canReadSteps } from '@stakewalk/domain';
import { Linking } from 'react-native';

import { healthDevice } from '../../../tests/native/doubles/healthDevice';
import { addSteps, FIRST_DAY, services, setUpTestPhone } from '../../../tests/native/testPhone';

setUpTestPhone();
const { healthStore } = services;

test('fault 11: a refusal blocks joining although the request resolves to true', async () => {
  Object.assign(healthDevice, { permission: 'not_requested', dialogAnswer: 'denied' });
  addSteps(4_000, 8, 9);

  const access = await healthStore.requestAccess();

  expect(access).toBe('no_steps_visible');
  expect(canReadSteps(access)).toBe(false);
});

test('access is not_requested before the dialog, and no query runs', async () => {
  healthDevice.permission = 'not_requested';

  expect(await healthStore.getAccess()).toBe('not_requested');
  expect(healthDevice.queryCount).toBe(0);
});

test('access is no_steps_visible when the last 7 days have only typed steps', async () => {
  addSteps(4_000, -200, -199);
  addSteps(4_000, 8, 8, 'manual');

  expect(await healthStore.getAccess()).toBe('no_steps_visible');
});

test('access is locked while the store reopens just after an unlock', async () => {
  healthDevice.queryError = new Error('Error Domain=com.apple.healthkit Code=6 "Inaccessible"');

  expect(await healthStore.getAccess()).toBe('locked');
});

test('an unknown failure rejects instead of claiming that no steps are visible', async () => {
  healthDevice.queryError = new Error('Store failure');

  await expect(healthStore.getAccess()).rejects.toThrow('Store failure');
});

test.each([0, 8.5, 24])(
  'a typed sample without a duration at hour %d is excluded',
  async (hour) => {
    addSteps(5_000, hour, hour, 'manual');
    addSteps(3_000, 8, 9);

    expect(await healthStore.readSteps(FIRST_DAY)).toBe(3_000);
  },
);

test('openSettings opens the Health app', async () => {
  await healthStore.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});
