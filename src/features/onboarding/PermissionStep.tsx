import { canReadSteps, type StepAccess } from '@stakewalk/domain';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { type ReactNode, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { StepAccessView } from '@/features/steps/components/StepAccessView';
import { useSaveStepConsent } from '@/features/steps/hooks/useStepAccess';

/** Storing the user's answer ends onboarding, so a refusal is explained before it is stored. */
export function PermissionStep({ header }: { header: ReactNode }) {
  const { healthStore } = useServices();
  const saveConsent = useSaveStepConsent();
  const [access, setAccess] = useState<StepAccess>('not_requested');
  const request = useMutation({
    mutationFn: () => healthStore.requestAccess(),
    onSuccess: (result) => (canReadSteps(result) ? saveConsent('given') : setAccess(result)),
  });

  return (
    <StepAccessView
      header={header}
      request={request}
      access={access}
      dismissLabel={t('onboarding.notNow')}
      onDismiss={() => void saveConsent(request.isIdle ? 'postponed' : 'given')}
    />
  );
}
