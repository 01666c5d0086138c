import { t } from 'i18next';

import { useStepHistory } from '@/features/steps/hooks/useStepHistory';
import { countDaysReached, hasEnoughHistory } from '@/features/steps/stepHabit';

/** How often the user has reached `goalSteps` lately, or undefined with too little history. */
export function useGoalHint(goalSteps: number | undefined): string | undefined {
  const history = useStepHistory();
  if (goalSteps === undefined || !hasEnoughHistory(history)) return undefined;
  return t('habit.hint', { goalSteps, dayCount: countDaysReached(history, goalSteps) });
}
