import { t } from 'i18next';

import { Banner } from '@/components/Banner';
import { useServices } from '@/context/ServicesContext';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useStepAccess } from '../hooks/useStepAccess';

/** Warns while steps cannot be counted. With a stake, it says what that costs. */
export function StepAccessWarning({ hasStake }: { hasStake: boolean }) {
  const navigation = useRootNavigation();
  const { provider } = useServices().healthStore;
  const access = useStepAccess();
  if (access === undefined || access === 'granted' || access === 'locked') return null;

  const store = t(`stepAccess.providers.${provider}`);
  const consequence = access === 'granted_no_steps' ? 'warnNoSteps' : 'warnBeforeJoining';
  return (
    <Banner
      tone={hasStake ? 'error' : 'warning'}
      title={t(`stepAccess.${access}.title`, { store })}
      message={t(`stepAccess.${hasStake ? 'warnWithStake' : consequence}`)}
      action={{ label: t('stepAccess.fix'), onPress: () => navigation.navigate('StepAccess') }}
    />
  );
}
