import { type EpochMs, getChallengePhase } from '@stakewalk/domain';

import { getResultKind } from '@/features/result/resultKind';
import type { Participation } from '@/services/participationService';

const SECTION_NAMES = ['results', 'unpaid', 'active', 'upcoming'] as const;

type SectionName = (typeof SECTION_NAMES)[number];

/** The non-empty sections of Home, each ordered by start. A result that was seen is in none. */
export function getHomeSections(participations: Participation[], nowMs: EpochMs) {
  const byStart = [...participations].sort((a, b) => a.challenge.startMs - b.challenge.startMs);
  return SECTION_NAMES.map((name) => ({
    name,
    items: byStart.filter((participation) => getSectionName(participation, nowMs) === name),
  })).filter((section) => section.items.length > 0);
}

function getSectionName(participation: Participation, nowMs: EpochMs): SectionName | null {
  const { entry, challenge } = participation;
  if (getResultKind(participation)) return entry.resultSeenAt === null ? 'results' : null;
  if (entry.state === 'pending_payment') return 'unpaid';
  return getChallengePhase(challenge, nowMs) === 'upcoming' ? 'upcoming' : 'active';
}
