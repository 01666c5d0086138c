import { t } from 'i18next';

import { Button } from '@/components/Button';
import { showErrorToast } from '@/components/ToastHost';
import { useServices } from '@/context/ServicesContext';
import { useParticipations } from '@/hooks/useParticipations';
import { usePaymentBlocker } from '@/hooks/usePaymentBlocker';
import { useProfile } from '@/hooks/useProfile';
import { useServerMutation } from '@/hooks/useServerMutation';
import { callFunction } from '@/services/firebase/firebaseClient';

import { summarizeWallet } from '../walletSummary';

/** Opens the provider's onboarding. The server then sends any winnings that were waiting. */
export function PayoutSetupButton({ label }: { label?: string }) {
  const { firebase, payments } = useServices();
  const { payoutStatus } = useProfile();
  const isBlocked = usePaymentBlocker() !== null;
  const { failedPayoutCents } = summarizeWallet(useParticipations().data ?? []);
  const setup = useServerMutation(
    async () => {
      await payments.startPayoutOnboarding();
      return callFunction(firebase, 'refreshPayoutAccount', {});
    },
    { onError: showErrorToast },
  );
  return (
    <Button
      label={label ?? t(`wallet.setUp.${failedPayoutCents > 0 ? 'failed' : payoutStatus}`)}
      isDisabled={isBlocked}
      isBusy={setup.isPending}
      onPress={setup.mutate}
    />
  );
}
