import { t } from 'i18next';

import { AmountHeadline } from '@/components/AmountHeadline';
import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { showToast } from '@/components/ToastHost';
import { useServices } from '@/context/ServicesContext';
import { useUserId } from '@/context/SessionContext';
import { TermsCard } from '@/features/challenge/components/TermsCard';
import { OutcomesCard } from '@/features/outcomes/OutcomesCard';
import { StepAccessWarning } from '@/features/steps/components/StepAccessWarning';
import { useBackInterception } from '@/hooks/useBackInterception';
import { useChallengeView } from '@/hooks/useChallengeView';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import type { ChallengeView } from '@/services/challengeService';
import { playSuccessHaptic } from '@/services/haptics';
import { getChallengeTitle, joinPhrases } from '@/text/challengeText';
import { formatDateSpan, isMidnight } from '@/text/dateText';

import { PayButton } from './components/PayButton';
import { useStakePayment } from './hooks/useStakePayment';

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>) {
  const { challengeId } = route.params;
  const { query, view } = useChallengeView(challengeId);
  const payment = useStakePayment(challengeId, (status) => {
    if (status === 'staked') {
      playSuccessHaptic();
      showToast('success', t('checkout.staked'));
    }
    navigation.popTo('Challenge', { challengeId });
  });
  const { attempt } = payment;
  // The provider's sheet and its result belong to this screen.
  useBackInterception(payment.isPending);
  const isRetry =
    payment.error !== null || attempt?.status === 'declined' || attempt?.status === 'checking';

  const footer =
    attempt?.status === 'expired' ? (
      <Banner isAnnounced tone="warning" message={t('checkout.expired')} />
    ) : (
      view && (
        <>
          <ErrorBanner error={payment.error} />
          {attempt?.status === 'declined' && (
            <Banner tone="error" title={t('checkout.declined')} message={attempt.message} />
          )}
          {attempt?.status === 'checking' && (
            <Banner
              tone="pending"
              isAnnounced
              title={t('checkout.checkingTitle')}
              message={t('checkout.checking')}
            />
          )}
          <PayButton
            icon={isRetry ? 'refresh' : 'lock-closed'}
            label={
              isRetry ? t('common.retry') : t('checkout.pay', { cents: view.challenge.buyInCents })
            }
            isBusy={payment.isPending}
            onPress={payment.start}
          />
        </>
      )
    );

  return (
    <ScrollScreen header={<StackHeader isModal title={t('checkout.title')} />} footer={footer}>
      {view ? (
        <CheckoutTerms view={view} />
      ) : (
        <QueryFallback query={query} shapes={['card', 'rows', 'rows']} />
      )}
    </ScrollScreen>
  );
}

function CheckoutTerms({ view: { challenge, entry, participantCount } }: { view: ChallengeView }) {
  const nowMs = useNow();
  const { provider } = useServices().healthStore;
  const isHost = challenge.hostId === useUserId();
  const { type, buyInCents } = challenge;
  const leavingRule = type === 'solo' ? 'solo' : isHost ? 'host' : 'participant';
  return (
    <>
      <AmountHeadline
        overline={t('checkout.overline')}
        amountCents={buyInCents}
        caption={joinPhrases(
          getChallengeTitle(challenge),
          formatDateSpan(challenge),
          type !== 'race' && t(`challenge.types.${type}`),
        )}
      />
      <StepAccessWarning hasStake={false} />
      {provider === 'health_connect' && !isMidnight(challenge.startMs) && (
        <Banner tone="warning" message={t('checkout.dailyRecordWarning')} />
      )}
      <OutcomesCard
        terms={challenge}
        participantCount={participantCount + (entry?.state === 'staked' ? 0 : 1)}
      />
      <RowGroup>
        <ListRow
          icon="lock-closed"
          tone="pending"
          title={t('checkout.held')}
          subtitle={t(`checkout.leaving.${leavingRule}`)}
        />
        {type !== 'solo' && (
          <ListRow
            icon="business"
            tone="success"
            title={t('checkout.bank')}
            subtitle={t('checkout.bankHint')}
          />
        )}
      </RowGroup>
      <TermsCard challenge={challenge} nowMs={nowMs} />
    </>
  );
}
