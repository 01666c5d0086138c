import { HOUR_MS } from '@stakewalk/domain';
import fc from 'fast-check';

import { addDays, computeSchedule, getLocalDate } from './schedule';

function getStart(startDate: string, timeZone: string): string {
  const [startMs] = computeSchedule({ startDate, lengthDays: 1, timeZone }).dayBoundariesMs;
  return new Date(startMs ?? NaN).toISOString();
}

afterEach(() => jest.useRealTimers());

it.each([
  ['the clocks go forward', 'America/New_York', '2027-03-13', [24, 23, 24]],
  ['the clocks go back', 'America/New_York', '2027-11-06', [24, 25, 24]],
  ['the clocks move by half an hour', 'Australia/Lord_Howe', '2027-10-02', [24, 23.5, 24]],
  ['midnight is skipped', 'America/Santiago', '2024-09-07', [24, 23, 24]],
  ['midnight is repeated', 'America/Havana', '2024-11-02', [24, 25, 24]],
  ['the hour before midnight is repeated', 'America/Santiago', '2024-04-05', [24, 25, 24]],
])('gives each day its length when %s', (_, timeZone, startDate, expectedHours) => {
  const { dayBoundariesMs } = computeSchedule({ startDate, lengthDays: 3, timeZone });
  const hours = dayBoundariesMs
    .slice(1)
    .map((endMs, index) => (endMs - (dayBoundariesMs[index] ?? NaN)) / HOUR_MS);
  expect(hours).toEqual(expectedHours);
});

it('starts a day whose midnight is skipped at 01:00', () => {
  expect(getStart('2024-09-08', 'America/Santiago')).toBe('2024-09-08T04:00:00.000Z');
});

it.each(['2024-01-15', '2024-07-15'])(
  'starts a day whose midnight is repeated at the first one, when computed on %s',
  (today) => {
    jest.useFakeTimers({ now: new Date(today) });
    expect(getStart('2024-11-03', 'America/Havana')).toBe('2024-11-03T04:00:00.000Z');
  },
);

it('puts the cutoff at 12:00 local time on the day after the end, across a clock change', () => {
  const input = { startDate: '2027-03-13', lengthDays: 1, timeZone: 'America/New_York' };
  expect(computeSchedule(input).cutoffMs).toBe(Date.parse('2027-03-14T12:00:00-04:00'));
});

it('starts every day at the first instant of its date, in every zone', () => {
  const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(timeZoneArbitrary, fc.nat(1_500), (timeZone, dayOffset) => {
      const startDate = addDays('2026-01-01', dayOffset);
      const { dayBoundariesMs } = computeSchedule({ startDate, lengthDays: 14, timeZone });
      expect(dayBoundariesMs).toHaveLength(15);
      for (const [index, boundaryMs] of dayBoundariesMs.entries()) {
        expect(getLocalDate(boundaryMs, timeZone)).toBe(addDays(startDate, index));
        expect(getLocalDate(boundaryMs - 1, timeZone)).toBe(addDays(startDate, index - 1));
      }
    }),
    { seed: 20270301, numRuns: 300 },
  );
});
