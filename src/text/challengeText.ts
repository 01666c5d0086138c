import {
  type Challenge,
  type ChallengeTerms,
  type ChallengeType,
  type EpochMs,
  formatInteger,
  GOAL_TIERS,
  LENGTH_DAYS_OPTIONS,
} from '@stakewalk/domain';
import { t } from 'i18next';

import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/colors';

import { countDaysUntil, formatTime } from './dateText';

const BPS_PER_PERCENT = 100;

export const CHALLENGE_ICONS: Record<ChallengeType, { icon: IconName; tone: Tone }> = {
  accountability: { icon: 'footsteps', tone: 'accent' },
  race: { icon: 'flag', tone: 'accent' },
  solo: { icon: 'person', tone: 'pending' },
};

export function getChallengeTitle({ type, lengthDays, goalSteps }: ChallengeTerms): string {
  return type === 'race'
    ? t('challenge.raceTitle', { lengthDays })
    : t('challenge.goalTitle', { goalSteps });
}

export function describeStart({ startMs }: Pick<Challenge, 'startMs'>, nowMs: EpochMs): string {
  const dayCount = countDaysUntil(startMs, nowMs);
  if (dayCount <= 0) return t('challenge.startsAt', { time: formatTime(startMs) });
  return dayCount === 1 ? t('challenge.startsTomorrow') : t('challenge.startsIn', { dayCount });
}

export function getFeePercent({ feeBps }: Pick<Challenge, 'feeBps'>): number {
  return feeBps / BPS_PER_PERCENT;
}

export function joinPhrases(...phrases: (string | false | null | undefined)[]): string {
  return phrases.filter(Boolean).join(' · ');
}

export function getLengthOptions() {
  return LENGTH_DAYS_OPTIONS.map((value) => ({
    value,
    label: t('challenge.dayCount', { count: value }),
  }));
}

export function getGoalOptions() {
  return GOAL_TIERS.map((value) => ({ value, label: formatInteger(value) }));
}
