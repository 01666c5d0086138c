import {
  type Challenge,
  countStartedDays,
  type EpochMs,
  formatInteger,
  formatShortMoney,
  getChallengePhase,
} from '@stakewalk/domain';
import { t } from 'i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Divider } from '@/components/Divider';
import { HeroCard } from '@/components/HeroCard';
import { Row } from '@/components/Row';
import { StatRow } from '@/components/StatRow';
import { useUserId } from '@/context/SessionContext';
import { useGroup } from '@/features/participants/useGroup';
import type { ChallengeView } from '@/services/challengeService';
import {
  CHALLENGE_ICONS,
  describeStart,
  getChallengeTitle,
  joinPhrases,
} from '@/text/challengeText';
import { formatDateSpan } from '@/text/dateText';

export function ChallengeHero({ view, nowMs }: { view: ChallengeView; nowMs: EpochMs }) {
  const { challenge, entry, participantCount } = view;
  const { type, buyInCents, goalSteps, lengthDays } = challenge;
  const isHost = challenge.hostId === useUserId();
  const hostName = useGroup(view).data?.hostName;
  const hasPaid = entry !== null && entry.state !== 'pending_payment';
  const hostPhrase = isHost
    ? t('challenge.hostedByYou')
    : hostName && t('challenge.hostedBy', { name: hostName });

  const stakeStat = {
    value: formatShortMoney(buyInCents),
    label: t(hasPaid || type === 'solo' ? 'challenge.yourStake' : 'challenge.buyIn'),
  };
  const otherStats =
    type === 'solo'
      ? [{ value: formatInteger(lengthDays), label: t('challenge.days', { count: lengthDays }) }]
      : [
          {
            value: formatInteger(participantCount),
            label: t('challenge.walkers', { count: participantCount }),
          },
          { value: formatShortMoney(participantCount * buyInCents), label: t('challenge.pool') },
        ];

  return (
    <HeroCard>
      <Row isSpread gap={6}>
        <Badge {...CHALLENGE_ICONS[type]} label={t(`challenge.types.${type}`)} />
        <Badge {...getPhaseBadge(challenge, nowMs)} />
      </Row>
      <View>
        <AppText variant="title" role="heading">
          {getChallengeTitle(challenge)}
        </AppText>
        <AppText tone="neutral">
          {joinPhrases(
            formatDateSpan(challenge),
            type !== 'solo' && (hostPhrase ?? t('challenge.dayCount', { count: lengthDays })),
          )}
        </AppText>
        {type === 'race' && (
          <AppText variant="caption" tone="neutral">
            {t('race.pace', { goalSteps })}
          </AppText>
        )}
      </View>
      <Divider />
      <StatRow stats={[stakeStat, ...otherStats]} />
    </HeroCard>
  );
}

function getPhaseBadge(challenge: Challenge, nowMs: EpochMs): BadgeProps {
  const phase = getChallengePhase(challenge, nowMs);
  switch (phase) {
    case 'upcoming':
      return { tone: 'pending', label: describeStart(challenge, nowMs) };
    case 'running': {
      const dayNumber = countStartedDays(challenge, nowMs);
      const label = t('challenge.dayOf', { dayNumber, lengthDays: challenge.lengthDays });
      return { tone: 'success', label };
    }
    case 'scoring':
      return { tone: 'warning', label: t('challenge.phases.scoring') };
    case 'settled':
    case 'canceled':
      return { tone: 'neutral', label: t(`challenge.phases.${phase}`) };
  }
}
