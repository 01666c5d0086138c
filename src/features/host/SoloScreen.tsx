import { t } from 'i18next';

import { UnavailableView } from '@/components/UnavailableView';
import { useServices } from '@/context/ServicesContext';
import { useSubscriptionStatus } from '@/features/subscription/hooks/useSubscription';
import { PaywallView } from '@/features/subscription/PaywallView';

import { SoloForm } from './SoloForm';

export function SoloScreen() {
  const { payments } = useServices();
  const status = useSubscriptionStatus();
  if (!payments.isAvailable) {
    return <UnavailableView title={t('start.solo')} message={t('refusals.payments_unavailable')} />;
  }
  return status === 'active' ? <SoloForm /> : <PaywallView />;
}
