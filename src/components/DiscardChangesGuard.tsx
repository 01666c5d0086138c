import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the user goes back from a form that has typed text. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // The back button and the swipe send these two. A submitted form leaves with another action.
    const isGoingBack = action.type === 'GO_BACK' || action.type === 'POP';
    if (isGoingBack) setBlockedAction(action);
    else navigation.dispatch(action);
  });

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
