import type { ChallengeTerms, DayResult } from '@stakewalk/domain';

export function createDayResult(
  { goalSteps }: ChallengeTerms,
  entryId: string,
  total: Pick<DayResult, 'dayIndex' | 'steps' | 'submittedAt'>,
): DayResult {
  return { ...total, entryId, source: 'health_store', met: total.steps >= goalSteps };
}
