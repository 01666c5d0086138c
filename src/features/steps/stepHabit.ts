import { GOAL_TIERS } from '@stakewalk/domain';

export const HISTORY_DAY_COUNT = 14;

const MIN_RECORDED_DAY_COUNT = 7;
/** A suggested tier was reached on at least this fraction of the recorded days. */
const SUGGESTED_REACH_FRACTION = 0.75;
/** A goal that was reached on less than this fraction of the recorded days gets a warning. */
const WARNING_REACH_FRACTION = 0.5;

export type GoalTier = (typeof GOAL_TIERS)[number];

export function hasEnoughHistory(history: number[] | undefined): history is number[] {
  return history !== undefined && countRecordedDays(history) >= MIN_RECORDED_DAY_COUNT;
}

export function countDaysReached(history: number[], goalSteps: number): number {
  return history.filter((steps) => steps >= goalSteps).length;
}

/** The highest tier that the user usually reaches, or the lowest tier if there is none. */
export function suggestGoalTier(history: number[] | undefined, usualSteps: number): GoalTier {
  const isReachable = (tier: number) =>
    hasEnoughHistory(history)
      ? getReachFraction(history, tier) >= SUGGESTED_REACH_FRACTION
      : usualSteps >= tier;
  return GOAL_TIERS.findLast(isReachable) ?? GOAL_TIERS[0];
}

export function isGoalAboveHabit(history: number[], goalSteps: number): boolean {
  return getReachFraction(history, goalSteps) < WARNING_REACH_FRACTION;
}

function getReachFraction(history: number[], goalSteps: number): number {
  return countDaysReached(history, goalSteps) / countRecordedDays(history);
}

/** A day with no steps usually means a phone that was not yet in use. */
function countRecordedDays(history: number[]): number {
  return history.filter((steps) => steps > 0).length;
}
