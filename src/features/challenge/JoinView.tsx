import { getChallengePhase, getJoinRefusalCode } from '@stakewalk/domain';
import { t } from 'i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { SupportButton } from '@/components/SupportButton';
import { PayButton } from '@/features/checkout/components/PayButton';
import { UnpaidActions } from '@/features/checkout/components/UnpaidActions';
import { OutcomesCard } from '@/features/outcomes/OutcomesCard';
import { HabitCard } from '@/features/steps/components/HabitCard';
import { useNow } from '@/hooks/useNow';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { ChallengeView } from '@/services/challengeService';
import { describeRefusal } from '@/text/errorText';

import { ChallengeHero } from './components/ChallengeHero';
import { TermsCard } from './components/TermsCard';

interface JoinViewProps {
  view: ChallengeView;
  onRefresh: () => Promise<unknown>;
}

/** A challenge that the user has not paid into. */
export function JoinView({ view, onRefresh }: JoinViewProps) {
  const navigation = useRootNavigation();
  const nowMs = useNow();
  const { challenge, entry, participantCount } = view;
  const refusalCode = entry ? null : getJoinRefusalCode(challenge, participantCount, nowMs);

  const renderFooter = () => {
    if (entry) return <UnpaidActions challenge={challenge} nowMs={nowMs} />;
    if (refusalCode) {
      return (
        <Button
          variant="secondary"
          icon="compass-outline"
          label={t('challenge.browseOthers')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Browse' })}
        />
      );
    }
    return (
      <PayButton
        label={t('challenge.join', { cents: challenge.buyInCents })}
        onPress={() => navigation.navigate('Checkout', { challengeId: challenge.id })}
      />
    );
  };

  return (
    <ScrollScreen
      header={<StackHeader title={t('challenge.screenTitle')} />}
      footer={renderFooter()}
      onRefresh={onRefresh}
    >
      <ChallengeHero view={view} nowMs={nowMs} />
      {refusalCode && <Banner tone="warning" message={describeRefusal({ code: refusalCode })} />}
      {!refusalCode && getChallengePhase(challenge, nowMs) === 'upcoming' && (
        <>
          <HabitCard type={challenge.type} goalSteps={challenge.goalSteps} />
          <OutcomesCard terms={challenge} participantCount={participantCount + 1} />
        </>
      )}
      <TermsCard challenge={challenge} nowMs={nowMs} />
      <SupportButton challengeId={challenge.id} />
    </ScrollScreen>
  );
}
