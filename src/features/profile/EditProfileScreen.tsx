import { t } from 'i18next';

import { Button } from '@/components/Button';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { ErrorBanner } from '@/components/ErrorBanner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { showToast } from '@/components/ToastHost';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/routes';

import { ProfileInputs } from './ProfileInputs';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const isOnline = useIsOnline();
  const form = useProfileForm(() => {
    showToast('success', t('profile.saved'));
    navigation.popToTop();
  });
  return (
    <ScrollScreen
      header={<StackHeader title={t('profile.editTitle')} />}
      footer={
        <>
          <ErrorBanner error={form.error} />
          <Button
            label={t('profile.save')}
            isDisabled={!isOnline}
            isBusy={form.isSaving}
            onPress={form.submit}
          />
        </>
      }
    >
      <OfflineBanner message={t('common.offlineChanges')} />
      <ProfileInputs form={form} />
      <DiscardChangesGuard hasChanges={form.hasChanges} />
    </ScrollScreen>
  );
}
