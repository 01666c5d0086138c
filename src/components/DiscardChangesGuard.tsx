import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';

import { useBackInterception } from '@/hooks/useBackInterception';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the user goes back from a form that has typed text. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useBackInterception(hasChanges, setBlockedAction);

  return (
    blockedAction && (
      <ConfirmSheet
        title={t('discardChanges.title')}
        message={t('discardChanges.message')}
        confirmLabel={t('discardChanges.confirm')}
        cancelLabel={t('discardChanges.cancel')}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
