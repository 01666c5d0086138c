import { t } from 'i18next';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showErrorToast } from '@/components/ToastHost';
import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerMutation } from '@/hooks/useServerMutation';
import { callFunction } from '@/services/firebase/firebaseClient';
import type { Participation } from '@/services/participationService';

export function CancelChallengeButton({
  participation: { entry },
}: {
  participation: Participation;
}) {
  const { firebase } = useServices();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cancellation = useServerMutation(
    () => callFunction(firebase, 'cancelChallenge', { challengeId: entry.challengeId }),
    // A toast, because a refusal such as a friend having joined also removes this button.
    { onError: showErrorToast },
  );
  return (
    <>
      <Button
        variant="destructive"
        label={t('cancel.action')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('cancel.title')}
          message={t('cancel.message', { cents: entry.stakeCents })}
          confirmLabel={t('cancel.confirm')}
          cancelLabel={t('cancel.keep')}
          isDestructive
          isBusy={cancellation.isPending}
          onConfirm={cancellation.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
