import { useMutation } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';
import { t } from 'i18next';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ListRow';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { StatusView } from '@/components/StatusView';
import { SupportButton } from '@/components/SupportButton';
import { showToast } from '@/components/ToastHost';
import { useServices } from '@/context/ServicesContext';
import {
  useSubscriptionActions,
  useSubscriptionStatus,
} from '@/features/subscription/hooks/useSubscription';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { useParticipations } from '@/hooks/useParticipations';
import { useProfile } from '@/hooks/useProfile';
import type { ScreenProps } from '@/navigation/routes';
import { callFunction } from '@/services/firebase/firebaseClient';
import { CHALLENGE_ICONS, getChallengeTitle } from '@/text/challengeText';

import { describeDeletionBlocker } from './deletionBlockers';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const nowMs = useNow();
  const query = useParticipations();
  const blockers = query.data?.flatMap((participation) => {
    const reason = describeDeletionBlocker(participation, nowMs);
    return reason ? { reason, challenge: participation.challenge } : [];
  });

  return (
    <ScrollScreen header={<StackHeader title={t('deletion.action')} />}>
      {!blockers && <QueryFallback query={query} shapes={['rows']} />}
      {blockers?.length === 0 && <DeletionForm onRefused={() => void query.refetch()} />}
      {blockers?.[0] && (
        <StatusView
          isCompact
          icon="lock-closed"
          tone="pending"
          title={t('deletion.blockedTitle')}
          message={t('deletion.blockedMessage')}
        >
          <RowGroup>
            {blockers.map(({ reason, challenge }) => (
              <ListRow
                key={challenge.id}
                {...CHALLENGE_ICONS[challenge.type]}
                title={getChallengeTitle(challenge)}
                subtitle={reason}
                onPress={() => navigation.navigate('Challenge', { challengeId: challenge.id })}
              />
            ))}
          </RowGroup>
          <SupportButton challengeId={blockers[0].challenge.id} />
        </StatusView>
      )}
    </ScrollScreen>
  );
}

function DeletionForm({ onRefused }: { onRefused: () => void }) {
  const { firebase } = useServices();
  const isOnline = useIsOnline();
  const status = useSubscriptionStatus();
  const { subscriptionEndsAt } = useProfile();
  const { manage } = useSubscriptionActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isRenewing = (status === 'active' || status === 'past_due') && subscriptionEndsAt === null;
  const deletion = useMutation({
    mutationFn: async () => {
      await callFunction(firebase, 'deleteAccount', {});
      await signOut(firebase.auth);
    },
    onSuccess: () => showToast('success', t('deletion.done')),
    onError: () => {
      setIsSheetOpen(false);
      onRefused();
    },
  });

  return (
    <StatusView
      isCompact
      icon="trash"
      tone="error"
      title={t('deletion.title')}
      message={t('deletion.message')}
    >
      {isRenewing && (
        <Banner
          tone="warning"
          message={t('deletion.subscriptionWarning')}
          action={{ label: t('subscription.manage'), onPress: manage.mutate }}
        />
      )}
      <OfflineBanner message={t('common.offlineChanges')} />
      <ErrorBanner error={deletion.error} />
      <Button
        variant="destructive"
        label={t('deletion.start')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <SupportButton />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage')}
          confirmLabel={t('deletion.confirm')}
          cancelLabel={t('deletion.keep')}
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={deletion.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </StatusView>
  );
}
