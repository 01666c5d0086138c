import {
  createDayResult,
  createDayTotal,
  createParticipation,
  getChallengeTimeMs,
} from '../../../tests/support/participationFixture';
import { getDayProgress, hasFewerPhoneSteps, hasUncountedSteps } from './dayProgress';

const SECOND_DAY_NOON_MS = getChallengeTimeMs(1, 12);

function getDays({ dayResults = [], totals = [], entry = {} }) {
  const participation = createParticipation({ entry: { dayResults, ...entry } });
  return getDayProgress(participation, totals, SECOND_DAY_NOON_MS);
}

test('a counted day, today and a later day have the statuses met, open and future', () => {
  const days = getDays({ dayResults: [createDayResult(0, 8_000)] });
  expect(days.map((day) => day.status)).toEqual(['met', 'open', 'future']);
});

test('an ended day that has not synced since its end is waiting', () => {
  const [day] = getDays({ dayResults: [createDayResult(0, 5_000)] });
  expect(day.status).toBe('waiting');
});

test('a short day is missed once the phone has read it after its end', () => {
  const [day] = getDays({ totals: [createDayTotal(0, 5_000, { readAt: SECOND_DAY_NOON_MS })] });
  expect(day.status).toBe('missed');
});

test('an ended day that meets the goal only on the phone is waiting', () => {
  const [day] = getDays({ totals: [createDayTotal(0, 9_000, { readAt: SECOND_DAY_NOON_MS })] });
  expect(day.status).toBe('waiting');
});

test("a day shows the phone's total when that is larger", () => {
  const [, day] = getDays({
    dayResults: [createDayResult(1, 3_000)],
    totals: [createDayTotal(1, 4_000)],
  });
  expect([day.steps, hasUncountedSteps(day)]).toEqual([4_000, true]);
});

test("a day shows the server's total when that is larger", () => {
  const [, day] = getDays({
    dayResults: [createDayResult(1, 3_000)],
    totals: [createDayTotal(1, 200, { status: 'counted' })],
  });
  expect([day.steps, hasFewerPhoneSteps(day)]).toEqual([3_000, true]);
});

test('a day that was never read has no total, rather than 0', () => {
  const [, day] = getDays({});
  expect(day.steps).toBeNull();
});

test('a refused total does not meet the goal', () => {
  const [, day] = getDays({ totals: [createDayTotal(1, 120_000, { status: 'refused' })] });
  expect(day.status).toBe('open');
});

test("a day that the operator has corrected ignores the phone's total", () => {
  const [day] = getDays({
    dayResults: [{ ...createDayResult(0, 3_000), isCorrected: true }],
    totals: [createDayTotal(0, 9_000, { status: 'counted' })],
  });
  expect([day.steps, day.status]).toEqual([3_000, 'missed']);
});

test("a decided entry shows only the server's totals", () => {
  const [day] = getDays({
    entry: { outcome: 'lost' },
    dayResults: [createDayResult(0, 0, null)],
    totals: [createDayTotal(0, 9_000)],
  });
  expect([day.steps, day.status]).toEqual([0, 'missed']);
});
