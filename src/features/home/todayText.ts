import type { EpochMs } from '@stakewalk/domain';
import { t } from 'i18next';

import { sumDaySteps } from '@/features/steps/dayProgress';
import { describeStart, getChallengeTitle } from '@/text/challengeText';
import { formatDateTime, formatWeekdayDate, getChallengeDate } from '@/text/dateText';

import type { TodayFocus } from './todayFocus';

const WALKING_STEPS_PER_MINUTE = 100;

export interface TodayText {
  overline: string;
  title: string;
  message: string;
}

export function describeTodayFocus(focus: TodayFocus, nowMs: EpochMs): TodayText {
  const { kind, days, today } = focus;
  const { entry, challenge, participantCount, raceRank } = focus.participation;
  const { goalSteps } = challenge;
  const cents = entry.stakeCents;
  const cutoff = formatDateTime(challenge.cutoffMs);
  const overline = t(`today.${kind}.overline`);

  switch (kind) {
    case 'goal': {
      if (typeof today?.steps !== 'number') {
        return { overline, title: getChallengeTitle(challenge), message: t('today.goal.unknown') };
      }
      const steps = goalSteps - today.steps;
      const count = Math.ceil(steps / WALKING_STEPS_PER_MINUTE);
      return {
        overline,
        title: t('today.goal.title', { steps }),
        message: t('today.goal.message', { count, cents }),
      };
    }
    case 'met':
      return { overline, title: t('today.met.title'), message: t('today.met.message', { cents }) };
    case 'race':
      return {
        overline,
        title: t('race.ownRank', { count: raceRank ?? 1, ordinal: true, total: participantCount }),
        message: t('today.race.message', { steps: sumDaySteps(days) }),
      };
    case 'missed': {
      const date = getChallengeDate(
        challenge,
        days.findIndex((day) => day.status === 'missed'),
      );
      return {
        overline,
        title: t('today.missed.title', { date: formatWeekdayDate(date) }),
        message: t('today.missed.message', { cents }),
      };
    }
    case 'confirm':
    case 'scoring':
      return {
        overline,
        title: getChallengeTitle(challenge),
        message: t(`today.${kind}.message`, { cutoff }),
      };
    case 'upcoming':
      return {
        overline,
        title: describeStart(challenge, nowMs),
        message: t('today.upcoming.message', { title: getChallengeTitle(challenge), cents }),
      };
  }
}
