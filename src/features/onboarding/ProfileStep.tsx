import { signOut } from 'firebase/auth';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useServices } from '@/context/ServicesContext';
import { ProfileInputs } from '@/features/profile/ProfileInputs';
import { useProfileForm } from '@/features/profile/useProfileForm';

export function ProfileStep({ header, onSaved }: { header: ReactNode; onSaved: () => void }) {
  const { auth } = useServices().firebase;
  const form = useProfileForm(onSaved);
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <ErrorBanner error={form.error} />
          <Button label={t('common.continue')} isBusy={form.isSaving} onPress={form.submit} />
        </>
      }
    >
      <AppText variant="title" role="heading">
        {t('onboarding.profileTitle')}
      </AppText>
      <AppText tone="neutral" style={styles.explanation}>
        {t('onboarding.profileMessage')}
      </AppText>
      <ProfileInputs form={form} />
      <Button
        variant="text"
        label={t('onboarding.otherEmail')}
        onPress={() => void signOut(auth)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ explanation: { marginTop: -4, marginBottom: 10 } });
