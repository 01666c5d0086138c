import { isStakeHeld } from '@stakewalk/domain';
import { useMutation } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';
import { t } from 'i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showErrorToast } from '@/components/ToastHost';
import { useServices } from '@/context/ServicesContext';
import { useSyncSteps } from '@/features/steps/hooks/useStepSync';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useParticipations } from '@/hooks/useParticipations';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { firebase } = useServices();
  const isOnline = useIsOnline();
  const syncSteps = useSyncSteps();
  const hasStake = useParticipations().data?.some(({ entry }) => isStakeHeld(entry));
  const signOutRequest = useMutation({
    mutationFn: async () => {
      await syncSteps();
      await signOut(firebase.auth);
    },
    onError: showErrorToast,
  });
  const warningKey = isOnline ? 'signOut.withStake' : 'signOut.withStakeOffline';

  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={t(hasStake ? warningKey : 'signOut.message')}
      confirmLabel={t('signOut.confirm')}
      cancelLabel={t('signOut.stay')}
      isDestructive={hasStake}
      isBusy={signOutRequest.isPending}
      onConfirm={signOutRequest.mutate}
      onClose={onClose}
    />
  );
}
