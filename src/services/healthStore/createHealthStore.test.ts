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

describe('readSteps', () => {
  test('returns 0 for a day without steps, although the previous day has some', async () => {
    addSteps(4_000, -2, 0);

    expect(await healthStore.readSteps(FIRST_DAY)).toBe(0);
  });

  test('returns a whole number when a record is prorated', async () => {
    addSteps(1_000, 22, 25);

    expect(await healthStore.readSteps(FIRST_DAY)).toBe(667);
  });

  test('keeps the sensor steps that a manual entry hides in the aggregate', async () => {
    addSteps(5_000, 8, 9, 'manual');
    addSteps(3_000, 8, 9);

    expect(await healthStore.readSteps(FIRST_DAY)).toBe(3_000);
  });

  test('does not subtract a manual entry that the aggregate did not count', async () => {
    addSteps(4_000, 8, 9, 'phone');
    addSteps(4_000, 18, 19, 'watch');
    addSteps(5_000, 8, 9, 'manual');

    expect(await healthStore.readSteps(FIRST_DAY)).toBe(8_000);
  });

  test('keeps the steps of two sources under a manual entry for the whole day', async () => {
    addSteps(4_000, 8, 9, 'phone');
    addSteps(4_000, 18, 19, 'watch');
    addSteps(24, 0, 24, 'manual');

    expect(await healthStore.readSteps(FIRST_DAY)).toBe(7_998);
  });

  test('excludes 100 manual entries with a bounded number of queries', async () => {
    for (let index = 0; index < 100; index++)
      addSteps(60, index / 10, index / 10 + 1 / 60, 'manual');
    addSteps(2_500, 12, 13);

    expect(await healthStore.readSteps(FIRST_DAY)).toBe(2_500);
    expect(healthDevice.queryCount).toBeLessThanOrEqual(6);
  });

  test('rejects when the store fails', async () => {
    healthDevice.queryError = new Error('Store failure');

    await expect(healthStore.readSteps(FIRST_DAY)).rejects.toThrow('Store failure');
  });

  test('rejects when the phone is locked', async () => {
    addSteps(4_000, 8, 9);
    lockPhone();

    await expect(healthStore.readSteps(FIRST_DAY)).rejects.toThrow();
  });

  test('rejects before access has been requested', async () => {
    healthDevice.permission = 'not_requested';

    await expect(healthStore.readSteps(FIRST_DAY)).rejects.toThrow();
  });
});

describe('access', () => {
  test('is granted after the user allows it', async () => {
    healthDevice.permission = 'not_requested';
    addSteps(40, -100, -99);

    expect(await healthStore.requestAccess()).toBe('granted');
    expect(await healthStore.getAccess()).toBe('granted');
  });

  test('is unsupported on a device without a health store', async () => {
    healthDevice.availability = 'unsupported';

    expect(await healthStore.getAccess()).toBe('unsupported');
    expect(await healthStore.requestAccess()).toBe('unsupported');
  });
});
