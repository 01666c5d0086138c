import { canReadSteps } from '@stakewalk/domain';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';

import { StackHeader } from '@/components/StackHeader';
import { useServices } from '@/context/ServicesContext';
import type { ScreenProps } from '@/navigation/routes';

import { StepAccessView } from './components/StepAccessView';
import { useSaveStepConsent, useStepAccess } from './hooks/useStepAccess';
import { useSyncSteps } from './hooks/useStepSync';

export function StepAccessScreen({ navigation }: ScreenProps<'StepAccess'>) {
  const { healthStore } = useServices();
  const saveConsent = useSaveStepConsent();
  const syncSteps = useSyncSteps();
  const access = useStepAccess() ?? 'not_requested';
  const request = useMutation({
    mutationFn: async () => {
      await healthStore.requestAccess();
      await saveConsent('given');
      void syncSteps();
    },
  });
  return (
    <StepAccessView
      header={<StackHeader isModal title={t('stepAccess.title')} />}
      request={request}
      access={access}
      dismissLabel={t(canReadSteps(access) ? 'common.done' : 'onboarding.notNow')}
      onDismiss={() => navigation.goBack()}
    />
  );
}
