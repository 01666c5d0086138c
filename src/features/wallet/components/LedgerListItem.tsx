import type { LedgerEvent } from '@stakewalk/domain';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GroupedListItem } from '@/components/GroupedListItem';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { getChallengeTitle, joinPhrases } from '@/text/challengeText';
import { formatDate } from '@/text/dateText';
import { GAP } from '@/theme/metrics';

const ICONS: Record<LedgerEvent['kind'], IconName> = {
  stake: 'arrow-up',
  refund: 'arrow-undo',
  payout: 'business',
  fee: 'receipt',
};

interface LedgerListItemProps {
  event: LedgerEvent;
  previousEvent: LedgerEvent | undefined;
  nextEvent: LedgerEvent | undefined;
}

/** One row of the history. The first row of each month has the month above it. */
export function LedgerListItem({ event, previousEvent, nextEvent }: LedgerListItemProps) {
  const navigation = useRootNavigation();
  const { kind, amountCents: cents, challengeId, challengeTerms, at } = event;
  const isInSameMonth = (other: LedgerEvent | undefined) =>
    other !== undefined && dayjs(at).isSame(other.at, 'month');
  const isIncoming = kind === 'refund' || kind === 'payout';

  return (
    <View>
      {!isInSameMonth(previousEvent) && (
        <View style={[styles.month, previousEvent && styles.laterMonth]}>
          <SectionLabel>{dayjs(at).format('MMMM YYYY')}</SectionLabel>
        </View>
      )}
      <GroupedListItem isFirst={!isInSameMonth(previousEvent)} isLast={!isInSameMonth(nextEvent)}>
        <ListRow
          icon={ICONS[kind]}
          tone={isIncoming ? 'success' : 'accent'}
          title={t(`wallet.kinds.${kind}`)}
          subtitle={joinPhrases(getChallengeTitle(challengeTerms), formatDate(at))}
          trailing={
            <AppText variant="rowTitle" tone={isIncoming ? 'success' : undefined}>
              {t(isIncoming ? 'common.moneyIn' : 'common.moneyOut', { cents })}
            </AppText>
          }
          onPress={() => navigation.navigate('Challenge', { challengeId })}
        />
      </GroupedListItem>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { paddingBottom: GAP },
  laterMonth: { paddingTop: GAP },
});
