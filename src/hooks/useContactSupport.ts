import { openURL } from 'expo-linking';
import { t } from 'i18next';

import { showToast } from '@/components/ToastHost';
import { useServices } from '@/context/ServicesContext';

/** Returns a function that opens an email to support, with `challengeId` in its subject. */
export function useContactSupport(challengeId?: string): () => void {
  const { supportEmail } = useServices().settings;
  const subject = challengeId
    ? t('support.challengeSubject', { challengeId })
    : t('support.subject');
  return () => {
    openURL(`mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`).catch(() =>
      showToast('pending', t('support.noMailApp', { supportEmail })),
    );
  };
}
