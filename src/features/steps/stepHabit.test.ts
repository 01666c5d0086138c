import { isGoalAboveHabit, suggestGoalTier } from './stepHabit';

function createHistory(...runs) {
  return runs.flatMap(([dayCount, steps]) => Array(dayCount).fill(steps));
}

test('the suggestion is the highest tier reached on three days in four', () => {
  expect(suggestGoalTier(createHistory([6, 12_500], [5, 9_000], [3, 4_000]), 0)).toBe(8_000);
});

test('usualSteps decides the suggestion with under 7 days of history', () => {
  expect(suggestGoalTier(createHistory([8, 0], [6, 3_000]), 10_500)).toBe(10_000);
});

test('usualSteps decides the suggestion when the history cannot be read', () => {
  expect(suggestGoalTier(undefined, 12_000)).toBe(12_000);
});

test('the suggestion is the lowest tier when none is reached', () => {
  expect(suggestGoalTier(createHistory([14, 2_000]), 12_000)).toBe(5_000);
});

test('days before the phone was in use do not lower the suggestion', () => {
  expect(suggestGoalTier(createHistory([7, 0], [7, 10_000]), 0)).toBe(10_000);
});

test.each([
  [6, true],
  [7, false],
])('a goal reached on %i of 14 days is above the habit: %s', (dayCount, isExpected) => {
  const history = createHistory([dayCount, 8_000], [14 - dayCount, 7_999]);
  expect(isGoalAboveHabit(history, 8_000)).toBe(isExpected);
});
