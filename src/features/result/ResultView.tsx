import { isCompeting, needsPayoutAccount } from '@stakewalk/domain';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { AmountHeadline } from '@/components/AmountHeadline';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Emblem } from '@/components/Emblem';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { SupportButton } from '@/components/SupportButton';
import { ValueRow } from '@/components/ValueRow';
import { ChallengeHero } from '@/features/challenge/components/ChallengeHero';
import { DayGridCard } from '@/features/challenge/components/DayGridCard';
import { GroupSection } from '@/features/participants/components/GroupSection';
import { getDayProgress } from '@/features/steps/dayProgress';
import { PayoutSetupButton } from '@/features/wallet/components/PayoutSetupButton';
import { useNow } from '@/hooks/useNow';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { Participation } from '@/services/participationService';
import { getChallengeTitle, joinPhrases } from '@/text/challengeText';
import { formatDateSpan } from '@/text/dateText';
import { GUTTER } from '@/theme/metrics';

import { getReceiptLines } from './receipt';
import type { ResultKind } from './resultKind';
import { getMoneyLocation, RESULT_ICONS } from './resultText';
import { useMarkResultSeen } from './useMarkResultSeen';

interface ResultViewProps {
  participation: Participation;
  kind: ResultKind;
  onRefresh: () => Promise<unknown>;
}

export function ResultView({ participation, kind, onRefresh }: ResultViewProps) {
  const navigation = useRootNavigation();
  const nowMs = useNow();
  const { entry, challenge } = participation;
  const { type, lengthDays, goalSteps, buyInCents, visibility } = challenge;
  const needsAccount = needsPayoutAccount(entry);
  useMarkResultSeen(entry);

  // A loss gets no prompt to win the money back: there the rematch is offered quietly, at the end.
  const isRematchMainAction = entry.outcome !== 'lost' && !needsAccount;
  const isGroupResult = type !== 'solo' && isCompeting(entry);
  const rematchButton = isGroupResult && (
    <Button
      variant={isRematchMainAction ? 'primary' : 'secondary'}
      icon="repeat"
      label={t('result.rematch')}
      onPress={() =>
        navigation.navigate('Host', {
          rematch: { type, lengthDays, goalSteps, buyInCents, visibility },
        })
      }
    />
  );

  return (
    <ScrollScreen
      header={<StackHeader title={t('result.title')} />}
      footer={
        isRematchMainAction
          ? rematchButton
          : needsAccount && <PayoutSetupButton label={t('result.setUpAccount')} />
      }
      onRefresh={onRefresh}
    >
      <Emblem {...RESULT_ICONS[kind]} size={146} />
      <AmountHeadline
        overline={t(`result.${kind}.overline`, { count: lengthDays })}
        amountCents={entry.payoutCents ?? 0}
      />
      <View style={styles.location}>
        <Badge {...getMoneyLocation(entry)} />
      </View>
      <AppText tone="neutral" isCentered style={styles.message}>
        {t(
          `result.${kind === 'raceLost' && participation.raceRank === 1 ? 'raceTieLost' : kind}.message`,
        )}
      </AppText>
      <RowGroup title={joinPhrases(getChallengeTitle(challenge), formatDateSpan(challenge))}>
        {getReceiptLines(participation, kind).map((line) => (
          <ValueRow key={line.label} {...line} />
        ))}
      </RowGroup>
      {isCompeting(entry) && (
        <DayGridCard
          participation={participation}
          days={getDayProgress(participation, [], nowMs)}
          nowMs={nowMs}
        />
      )}
      <GroupSection participation={participation} nowMs={nowMs} />
      <ChallengeHero view={participation} nowMs={nowMs} />
      {!isRematchMainAction && rematchButton}
      <SupportButton challengeId={challenge.id} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  location: { flexDirection: 'row', justifyContent: 'center', marginTop: -8 },
  message: { paddingHorizontal: GUTTER },
});
