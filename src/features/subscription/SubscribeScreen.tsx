import { t } from 'i18next';

import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { StatusView } from '@/components/StatusView';
import type { ScreenProps } from '@/navigation/routes';

import { useSubscriptionStatus } from './hooks/useSubscription';
import { PaywallView } from './PaywallView';

export function SubscribeScreen({ navigation }: ScreenProps<'Subscribe'>) {
  if (useSubscriptionStatus() !== 'active') return <PaywallView />;
  return (
    <ScrollScreen header={<StackHeader isModal title={t('subscription.name')} />}>
      <StatusView
        icon="checkmark"
        title={t('subscription.subscribedTitle')}
        message={t('subscription.subscribedMessage')}
      >
        <Button label={t('start.solo')} onPress={() => navigation.replace('Solo')} />
        <Button variant="text" label={t('common.done')} onPress={() => navigation.goBack()} />
      </StatusView>
    </ScrollScreen>
  );
}
