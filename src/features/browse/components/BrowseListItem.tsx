import { type Entry, type EpochMs, formatInteger, formatShortMoney } from '@stakewalk/domain';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { TermsRow } from '@/components/TermsRow';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { ChallengeView } from '@/services/challengeService';
import { joinPhrases } from '@/text/challengeText';
import { describeDay } from '@/text/dateText';

interface BrowseListItemProps {
  view: ChallengeView;
  /** The user's entry in this challenge, if they have one. */
  entry: Entry | undefined;
  nowMs: EpochMs;
}

export function BrowseListItem({ view, entry, nowMs }: BrowseListItemProps) {
  const navigation = useRootNavigation();
  const { challenge, participantCount } = view;
  const subtitle =
    challenge.type === 'race'
      ? t('challenge.winnerTakesAll')
      : joinPhrases(
          t(`challenge.types.${challenge.type}`),
          t('challenge.dayCount', { count: challenge.lengthDays }),
        );

  return (
    <Card onPress={() => navigation.navigate('Challenge', { challengeId: challenge.id })}>
      <TermsRow
        terms={challenge}
        subtitle={subtitle}
        amount={formatShortMoney(challenge.buyInCents)}
        amountLabel={t('challenge.buyIn')}
      />
      <Row isSpread gap={6}>
        <Row gap={6} style={styles.badges}>
          <Badge
            tone="pending"
            icon="calendar-outline"
            label={describeDay(challenge.startMs, nowMs)}
          />
          <Badge
            tone="accent"
            icon="people"
            label={formatInteger(participantCount)}
            spokenLabel={t('challenge.walkerCount', { count: participantCount })}
          />
          {entry?.state === 'staked' && <Badge tone="success" label={t('browse.joined')} />}
          {entry?.state === 'pending_payment' && (
            <Badge tone="warning" label={t('browse.unpaid')} />
          )}
        </Row>
        <AppText variant="label">
          {t('browse.pool', { cents: participantCount * challenge.buyInCents })}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { flexShrink: 1, flexWrap: 'wrap', rowGap: 6 } });
