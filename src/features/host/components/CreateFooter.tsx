import { t } from 'i18next';

import { AppText } from '@/components/AppText';
import { ErrorBanner } from '@/components/ErrorBanner';
import { PayButton } from '@/features/checkout/components/PayButton';

interface CreateFooterProps {
  summary: string;
  /** Undefined while the typed amount is not valid. */
  amountCents: number | undefined;
  creation: { isPending: boolean; error: Error | null };
  onSubmit: () => void;
}

export function CreateFooter({ summary, amountCents, creation, onSubmit }: CreateFooterProps) {
  return (
    <>
      <ErrorBanner error={creation.error} />
      <AppText variant="caption" tone="neutral" isCentered>
        {summary}
      </AppText>
      <PayButton
        label={amountCents ? t('host.continue', { cents: amountCents }) : t('common.continue')}
        isBusy={creation.isPending}
        onPress={onSubmit}
      />
    </>
  );
}
