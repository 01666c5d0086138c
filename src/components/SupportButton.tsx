import { t } from 'i18next';

import { useContactSupport } from '@/hooks/useContactSupport';

import { Button } from './Button';

export function SupportButton({ challengeId }: { challengeId?: string }) {
  const contactSupport = useContactSupport(challengeId);
  return <Button variant="text" label={t('support.contact')} onPress={contactSupport} />;
}
