import { type EpochMs, formatInteger, type Participant } from '@stakewalk/domain';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { useUserId } from '@/context/SessionContext';
import { describeAge, formatDate } from '@/text/dateText';

interface ParticipantRowProps {
  participant: Participant;
  /** Given in a race that has started. The row then shows the total too. */
  rank?: number;
  nowMs: EpochMs;
}

export function ParticipantRow({ participant, rank, nowMs }: ParticipantRowProps) {
  const { userId, displayName, joinedAt, totalSteps, countedAt } = participant;
  const isSelf = userId === useUserId();
  const isRanked = rank !== undefined;
  return (
    <ListRow
      title={isSelf ? t('participants.you') : displayName}
      titleTone={isSelf ? 'accent' : undefined}
      subtitle={
        isRanked
          ? describeCountedAt(countedAt, nowMs)
          : t('participants.joined', { date: formatDate(joinedAt) })
      }
      leading={
        <Row gap={8}>
          {isRanked && (
            <AppText variant="label" tone={isSelf ? 'accent' : 'neutral'} style={styles.rank}>
              {formatInteger(rank)}
            </AppText>
          )}
          <Avatar name={displayName} />
        </Row>
      }
      trailing={isRanked && <AppText variant="rowTitle">{formatInteger(totalSteps ?? 0)}</AppText>}
    />
  );
}

export function describeCountedAt(countedAt: EpochMs | null, nowMs: EpochMs): string {
  return countedAt === null
    ? t('sync.notCounted')
    : t('sync.counted', { moment: describeAge(countedAt, nowMs) });
}

const styles = StyleSheet.create({ rank: { minWidth: 16 } });
