import {
  type EpochMs,
  formatShortMoney,
  getChallengePhase,
  type ChallengePhase,
} from '@stakewalk/domain';
import { t } from 'i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconCaption } from '@/components/IconCaption';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { TermsRow } from '@/components/TermsRow';
import { type DayProgress, getDayProgress } from '@/features/steps/dayProgress';
import { useDayTotals } from '@/features/steps/hooks/useStepSync';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { Participation } from '@/services/participationService';
import { describeStart, joinPhrases } from '@/text/challengeText';
import { formatDateSpan, formatDateTime } from '@/text/dateText';
import { useThemeColors } from '@/theme/useThemeColors';

interface EntryListItemProps {
  participation: Participation;
  nowMs: EpochMs;
}

/** A challenge in which the user's stake is held. */
export function EntryListItem({ participation, nowMs }: EntryListItemProps) {
  const navigation = useRootNavigation();
  const { entry, challenge } = participation;
  const phase = getChallengePhase(challenge, nowMs);
  const days = getDayProgress(participation, useDayTotals(), nowMs);
  const today = days.find((day) => day.isToday);

  return (
    <Card onPress={() => navigation.navigate('Challenge', { challengeId: challenge.id })}>
      <TermsRow
        terms={challenge}
        subtitle={getSubtitle(participation, phase, days)}
        amount={formatShortMoney(entry.stakeCents)}
        amountLabel={t('challenge.stake')}
      />
      {phase === 'canceled' && (
        <IconCaption icon="close-circle-outline">{t('home.canceled')}</IconCaption>
      )}
      {phase === 'running' && today && (
        <TodayProgress today={today} participation={participation} />
      )}
      {phase === 'upcoming' && (
        <Row isSpread>
          <IconCaption icon="calendar-outline">{formatDateSpan(challenge)}</IconCaption>
          <AppText variant="badge">{describeStart(challenge, nowMs)}</AppText>
        </Row>
      )}
      {(phase === 'scoring' || phase === 'settled') && (
        <IconCaption icon="hourglass-outline" iconTone="pending">
          {t('home.beingScored', { cutoff: formatDateTime(challenge.cutoffMs) })}
        </IconCaption>
      )}
    </Card>
  );
}

function TodayProgress({
  today,
  participation,
}: {
  today: DayProgress;
  participation: Participation;
}) {
  const { success } = useThemeColors().tones;
  const { type, goalSteps, lengthDays } = participation.challenge;
  const isMet = type !== 'race' && today.status === 'met';
  return (
    <>
      <ProgressBar
        fraction={(today.steps ?? 0) / goalSteps}
        color={isMet ? success.foreground : undefined}
      />
      <Row isSpread>
        <AppText variant="caption" tone="neutral">
          {today.steps === null
            ? t('home.todayUnknown', { goalSteps })
            : t('home.todayProgress', { steps: today.steps, goalSteps })}
        </AppText>
        <AppText variant="badge">
          {t('home.daysLeft', { count: lengthDays - today.dayIndex })}
        </AppText>
      </Row>
    </>
  );
}

function getSubtitle(
  { challenge, participantCount, raceRank }: Participation,
  phase: ChallengePhase,
  days: DayProgress[],
): string {
  const walkers = t('challenge.walkerCount', { count: participantCount });
  if (challenge.type === 'race') {
    return phase === 'upcoming' || raceRank === null
      ? joinPhrases(t('challenge.winnerTakesAll'), walkers)
      : t('race.ownRank', { count: raceRank, ordinal: true, total: participantCount });
  }
  const missedCount = days.filter((day) => day.status === 'missed').length;
  return joinPhrases(
    t(`challenge.types.${challenge.type}`),
    missedCount > 0
      ? t('home.missedDays', { count: missedCount })
      : challenge.type !== 'solo' && walkers,
  );
}
