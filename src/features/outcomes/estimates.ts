import {
  type Challenge,
  computeSettlement,
  MIN_PARTICIPANT_COUNT_BY_TYPE,
  type SettlementEntry,
} from '@stakewalk/domain';

export type StakeTerms = Pick<Challenge, 'type' | 'goalSteps' | 'feeBps' | 'buyInCents'>;

/** What the user receives if they meet the goal while `missCount` of the others do not. */
export function estimateFinishCents(
  terms: StakeTerms,
  participantCount: number,
  missCount: number,
): number {
  const entries = Array.from({ length: participantCount }, (_, index): SettlementEntry => {
    const isMissed = index > 0 && index <= missCount;
    return {
      id: String(index),
      stakeCents: terms.buyInCents,
      dailySteps: [isMissed ? 0 : terms.goalSteps],
      finalDaySubmittedAtMs: null,
    };
  });
  return computeSettlement({ ...terms, entries }).results[0]?.payoutCents ?? 0;
}

/** What the only leader of a race receives. A race with fewer than two entries does not run. */
export function estimatePrizeCents(terms: StakeTerms, participantCount: number): number {
  const racerCount = getRacerCount(participantCount);
  return estimateFinishCents(terms, racerCount, racerCount - 1);
}

export function getRacerCount(participantCount: number): number {
  return Math.max(participantCount, MIN_PARTICIPANT_COUNT_BY_TYPE.race);
}
