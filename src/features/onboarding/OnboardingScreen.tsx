import { t } from 'i18next';
import { useState } from 'react';

import { Badge } from '@/components/Badge';
import { StackHeader } from '@/components/StackHeader';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useProfile } from '@/hooks/useProfile';

import { PermissionStep } from './PermissionStep';
import { ProfileStep } from './ProfileStep';

/** A new user gives a profile first. An existing user on a new phone sees only the permission step. */
export function OnboardingScreen() {
  const { displayName } = useProfile();
  const [isNewUser] = useState(displayName === null);
  const [stepNumber, setStepNumber] = useState(isNewUser ? 1 : 2);
  const goBack = isNewUser && stepNumber === 2 ? () => setStepNumber(1) : undefined;
  useAndroidBack(goBack);

  const header = (
    <StackHeader
      onBack={goBack}
      trailing={isNewUser && <Badge tone="accent" label={t('onboarding.step', { stepNumber })} />}
    />
  );
  return stepNumber === 1 ? (
    <ProfileStep header={header} onSaved={() => setStepNumber(2)} />
  ) : (
    <PermissionStep header={header} />
  );
}
