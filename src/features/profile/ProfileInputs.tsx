import { t } from 'i18next';

import { FormTextInput } from '@/components/FormTextInput';

import type { ProfileForm } from './useProfileForm';

export function ProfileInputs({ form }: { form: ProfileForm }) {
  return (
    <>
      <FormTextInput
        control={form.control}
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('usualSteps')}
      />
      <FormTextInput
        control={form.control}
        name="usualSteps"
        label={t('profile.usualSteps')}
        hint={t('profile.usualStepsHint')}
        icon="footsteps-outline"
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
