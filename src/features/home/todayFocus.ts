import { canConfirmSteps, type EpochMs, getChallengePhase, isStakeHeld } from '@stakewalk/domain';

import { type DayProgress, getDayProgress } from '@/features/steps/dayProgress';
import type { Participation } from '@/services/participationService';
import type { DayTotal } from '@/services/stepSync/dayTotals';

/** From most to least urgent. */
const FOCUS_KINDS = ['goal', 'confirm', 'race', 'met', 'missed', 'scoring', 'upcoming'] as const;

export interface TodayFocus {
  kind: (typeof FOCUS_KINDS)[number];
  participation: Participation;
  days: DayProgress[];
  /** Undefined before the first day and after the last. */
  today: DayProgress | undefined;
}

/** Selects the stake that Home's hero shows, or null if the user holds none. */
export function selectTodayFocus(
  participations: Participation[],
  totals: DayTotal[],
  nowMs: EpochMs,
): TodayFocus | null {
  const candidates = participations
    .filter(({ entry, challenge }) => isStakeHeld(entry) && challenge.state !== 'canceled')
    .map((participation) => {
      const days = getDayProgress(participation, totals, nowMs);
      const today = days.find((day) => day.isToday);
      return { kind: getFocusKind(participation, days, nowMs), participation, days, today };
    });
  return candidates.sort(compareUrgency)[0] ?? null;
}

function getFocusKind(
  { entry, challenge }: Participation,
  days: DayProgress[],
  nowMs: EpochMs,
): TodayFocus['kind'] {
  const phase = getChallengePhase(challenge, nowMs);
  if (phase === 'upcoming') return 'upcoming';
  if (phase !== 'running') return canConfirmSteps(entry, challenge, nowMs) ? 'confirm' : 'scoring';
  if (challenge.type === 'race') return 'race';
  if (days.some((day) => day.status === 'missed')) return 'missed';
  return days.some((day) => day.status === 'open') ? 'goal' : 'met';
}

/** Within one kind, the earlier deadline comes first, and then the higher goal. */
function compareUrgency(a: TodayFocus, b: TodayFocus): number {
  return (
    FOCUS_KINDS.indexOf(a.kind) - FOCUS_KINDS.indexOf(b.kind) ||
    getDeadlineMs(a) - getDeadlineMs(b) ||
    b.participation.challenge.goalSteps - a.participation.challenge.goalSteps
  );
}

function getDeadlineMs({ kind, today, participation: { challenge } }: TodayFocus): EpochMs {
  return today?.endMs ?? (kind === 'upcoming' ? challenge.startMs : challenge.cutoffMs);
}
