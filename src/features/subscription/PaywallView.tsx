import { t } from 'i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Emblem } from '@/components/Emblem';
import { ListRow } from '@/components/ListRow';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { UnavailableView } from '@/components/UnavailableView';
import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';

import { useSubscriptionActions, useSubscriptionOffer } from './hooks/useSubscription';

const BENEFITS = [
  { key: 'goal', icon: 'footsteps', tone: 'accent' },
  { key: 'stake', icon: 'cash', tone: 'pending' },
  { key: 'refund', icon: 'arrow-undo', tone: 'success' },
] as const;

export function PaywallView() {
  const { subscriptions } = useServices();
  const isOnline = useIsOnline();
  const isPastDue = useProfile().subscriptionStatus === 'past_due';
  const offerQuery = useSubscriptionOffer();
  const { purchase, manage, restore } = useSubscriptionActions();
  const title = t('subscription.name');

  if (!subscriptions.isAvailable) {
    return <UnavailableView title={title} message={t('refusals.subscriptions_unavailable')} />;
  }
  const header = <StackHeader isModal title={title} />;
  if (!offerQuery.data) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={offerQuery} shapes={['hero', 'rows']} />
      </ScrollScreen>
    );
  }

  const { localizedPrice: price, period } = offerQuery.data;
  const action = isPastDue ? manage : purchase;
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <OfflineBanner message={t('common.offlineChanges')} />
          {purchase.isError && <Banner tone="error" message={t('subscription.unconfirmed')} />}
          {purchase.data?.status === 'declined' && (
            <Banner tone="error" title={t('checkout.declined')} message={purchase.data.message} />
          )}
          <Button
            label={t(isPastDue ? 'subscription.fixBilling' : 'subscription.subscribe')}
            isDisabled={!isOnline}
            isBusy={action.isPending}
            onPress={() => action.mutate()}
          />
        </>
      }
    >
      {isPastDue && <Banner tone="warning" message={t('subscription.pastDue')} />}
      <Emblem icon="person" size={140} />
      <View>
        <AppText variant="title" role="heading" isCentered>
          {t('subscription.heading')}
        </AppText>
        <AppText variant="heading" tone="accent" isCentered>
          {t(`subscription.price.${period}`, { price })}
        </AppText>
      </View>
      <AppText variant="caption" tone="neutral" isCentered>
        {t(`subscription.renewal.${period}`, { price })}
      </AppText>
      <RowGroup>
        {BENEFITS.map(({ key, ...appearance }) => (
          <ListRow
            key={key}
            {...appearance}
            title={t(`subscription.benefits.${key}`)}
            subtitle={t(`subscription.benefits.${key}Hint`)}
          />
        ))}
      </RowGroup>
      <Button
        variant="text"
        label={t('subscription.restore')}
        isDisabled={!isOnline}
        isBusy={restore.isPending}
        onPress={restore.mutate}
      />
    </ScrollScreen>
  );
}
