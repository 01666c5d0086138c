import { createDaySamples, getLocalDayRange, replaceTodaySteps, sumSteps } from './stepSamples';

const NOW_MS = new Date(2027, 0, 11, 15, 20).getTime();
const today = getLocalDayRange(NOW_MS);
const yesterday = getLocalDayRange(NOW_MS, -1);

test('prorates a sample that crosses the edge of the range', () => {
  const samples = [{ startMs: 0, endMs: 1_000, steps: 400 }];
  expect(sumSteps(samples, { startMs: 750, endMs: 2_000 }, 5_000)).toBe(100);
});

test('counts no steps after the current time', () => {
  const samples = [{ startMs: 0, endMs: 1_000, steps: 400 }];
  expect(sumSteps(samples, { startMs: 0, endMs: 1_000 }, 500)).toBe(200);
});

test('the hourly samples of a day sum to its total', () => {
  expect(sumSteps(createDaySamples(yesterday, 8_123), yesterday, NOW_MS)).toBe(8_123);
});

test('replacing the steps of today leaves other days unchanged', () => {
  const history = [...createDaySamples(yesterday, 9_000), ...createDaySamples(today, 9_000)];
  const samples = replaceTodaySteps(history, 1_234, NOW_MS);
  expect([yesterday, today].map((day) => sumSteps(samples, day, NOW_MS))).toEqual([9_000, 1_234]);
});
