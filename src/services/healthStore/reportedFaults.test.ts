// Each test reproduces a fault that users of another step app reported.
// Faults 11 and 12 concern one platform and are in that adapter's test file.
import { runInThisContext } from 'node:vm';

import fc from 'fast-check';

import { aggregateRecords, healthDevice } from '../../../tests/native/doubles/healthDevice';
import {
  addParticipation,
  addSteps,
  FIRST_DAY,
  getTimeMs,
  HOUR_MS,
  listUploads,
  lockPhone,
  runSync,
  services,
  setNow,
  setUpTestPhone,
} from '../../../tests/native/testPhone';

setUpTestPhone();

const readFirstDay = () => services.healthStore.readSteps(FIRST_DAY);

/** Jest gives tests a copy of `process.env`, and only the real one changes the time zone. */
const realEnvironment = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
afterEach(() => {
  realEnvironment.TZ = originalTimeZone;
});

function addHourOfSteps(steps: number, startTime: string) {
  const startHour = (Date.parse(startTime) - getTimeMs(0)) / HOUR_MS;
  addSteps(steps, startHour, startHour + 1);
}

test('fault 1: a day that the phone and the watch both record counts once', async () => {
  addSteps(6_000, 8, 10, 'watch');
  addSteps(4_000, 8, 10, 'phone');
  addSteps(500, 11, 12, 'manual');

  expect(await readFirstDay()).toBe(6_000);
});

test('fault 2: excluding manual steps never gives more than the plain total', async () => {
  const record = fc.record({
    steps: fc.integer({ min: 1, max: 9_000 }),
    startMinute: fc.integer({ min: -180, max: 1_500 }),
    durationMinutes: fc.integer({ min: 1, max: 600 }),
    source: fc.constantFrom('phone', 'watch', 'manual'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(record, { maxLength: 20 }), async (records) => {
      healthDevice.records = [];
      for (const { steps, startMinute, durationMinutes, source } of records) {
        addSteps(steps, startMinute / 60, (startMinute + durationMinutes) / 60, source);
      }
      const plainTotal = aggregateRecords(healthDevice.records, FIRST_DAY);

      expect(await readFirstDay()).toBeLessThanOrEqual(Math.ceil(plainTotal));
    }),
  );
});

test('fault 3: a phone and a band that overlap under one source count once', async () => {
  addSteps(7_639, 8, 11, 'band app');
  addSteps(5_766, 8, 11, 'band app');

  expect(await readFirstDay()).toBe(7_639);
});

test('fault 3: they also count once inside a manual entry', async () => {
  addSteps(50_000, 0, 24, 'manual');
  addSteps(7_639, 8, 11, 'band app');
  addSteps(5_766, 8, 11, 'band app');

  expect(await readFirstDay()).toBe(7_639);
});

test('fault 4: 5,000 typed steps do not add to 50 sensor steps', async () => {
  addSteps(50, 8, 9);
  addSteps(5_000, 10, 11, 'manual');

  expect(await readFirstDay()).toBe(50);
});

test('fault 5: a full-day record is uploaded whole at 11:47', async () => {
  addParticipation();
  addSteps(9_878, 0, 24);
  setNow(getTimeMs(11 + 47 / 60));

  await runSync();

  expect(listUploads()).toEqual([[0, 9_878]]);
});

test('fault 6: a sensor record that begins before the day gives the day its share', async () => {
  addSteps(2_000, -1, 1);

  expect(await readFirstDay()).toBe(1_000);
});

test('fault 6: a manual record that begins before the day is found and excluded', async () => {
  addSteps(8_000, -2, 2, 'manual');
  addSteps(300, 8, 9);

  expect(await readFirstDay()).toBe(300);
});

test.each(['Europe/Amsterdam', 'Asia/Tokyo'])(
  'fault 7: the day on which Amsterdam leaves summer time is one 25-hour day on a phone in %s',
  async (timeZone) => {
    realEnvironment.TZ = timeZone;
    addParticipation({
      dayBoundariesMs: ['2027-10-31T00:00+02:00', '2027-11-01T00:00+01:00'].map(Date.parse),
    });
    addHourOfSteps(100, '2027-10-31T00:00+02:00');
    addHourOfSteps(200, '2027-10-31T02:00+02:00');
    addHourOfSteps(400, '2027-10-31T02:00+01:00');
    addHourOfSteps(800, '2027-10-31T23:00+01:00');
    addHourOfSteps(1_600, '2027-11-01T00:00+01:00');
    setNow(Date.parse('2027-11-01T08:00+01:00'));

    await runSync();

    expect(listUploads()).toEqual([[0, 1_500]]);
  },
);

describe('a challenge in Pacific time', () => {
  beforeEach(() => {
    realEnvironment.TZ = 'America/Los_Angeles';
    addParticipation({
      dayBoundariesMs: [15, 16, 17, 18].map((day) => Date.parse(`2027-01-${day}T00:00-08:00`)),
    });
    addHourOfSteps(3_000, '2027-01-15T23:00-08:00');
    addHourOfSteps(700, '2027-01-16T09:00-08:00');
    setNow(Date.parse('2027-01-16T12:00-08:00'));
  });

  test('fault 8: steps at 23:00 on 15 January count on the 15th', async () => {
    await runSync();

    expect(listUploads()).toEqual([
      [0, 3_000],
      [1, 700],
    ]);
  });

  test('fault 13: totals stay the same when the phone moves one time zone', async () => {
    await runSync();
    realEnvironment.TZ = 'America/Denver';
    expect(new Date('2027-01-15T23:00-08:00').getDate()).toBe(16);

    const { totals, uploadCount } = await runSync();

    expect(totals.map((total) => total.steps)).toEqual([3_000, 700]);
    expect(uploadCount).toBe(0);
  });
});

test("fault 9: yesterday is uploaded again when the watch delivers yesterday's steps", async () => {
  addParticipation();
  addSteps(2_000, 8, 9);
  setNow(getTimeMs(30));
  await runSync();
  addSteps(7_000, 18, 20, 'watch');

  await runSync();

  expect(listUploads()).toEqual([
    [0, 2_000],
    [1, 0],
    [0, 9_000],
  ]);
});

test('fault 10: a locked phone uploads nothing', async () => {
  addParticipation();
  addSteps(9_000, 8, 10);
  lockPhone();

  const result = await runSync();

  expect(result).toMatchObject({ access: 'locked', totals: [] });
  expect(listUploads()).toEqual([]);
});
