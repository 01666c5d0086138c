import { t } from 'i18next';

import { useServices } from '@/context/ServicesContext';

import { useIsOnline } from './useIsOnline';

/** Returns why joining, hosting and paying are disabled, or null if they are possible. */
export function usePaymentBlocker(): string | null {
  const { payments } = useServices();
  const isOnline = useIsOnline();
  if (!payments.isAvailable) return t('refusals.payments_unavailable');
  return isOnline ? null : t('common.offlinePayments');
}
