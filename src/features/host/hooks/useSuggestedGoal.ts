import { useStepHistory } from '@/features/steps/hooks/useStepHistory';
import { type GoalTier, suggestGoalTier } from '@/features/steps/stepHabit';
import { useProfile } from '@/hooks/useProfile';

export function useSuggestedGoal(): GoalTier {
  return suggestGoalTier(useStepHistory(), useProfile().usualSteps ?? 0);
}
