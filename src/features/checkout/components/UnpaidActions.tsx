import { type Challenge, type EpochMs, getChallengePhase } from '@stakewalk/domain';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showErrorToast, showToast } from '@/components/ToastHost';
import { useServices } from '@/context/ServicesContext';
import { useUserId } from '@/context/SessionContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerMutation } from '@/hooks/useServerMutation';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { callFunction } from '@/services/firebase/firebaseClient';

import { PayButton } from './PayButton';

/** Finish paying and Discard, for an entry whose payment is not confirmed. */
export function UnpaidActions({ challenge, nowMs }: { challenge: Challenge; nowMs: EpochMs }) {
  const navigation = useRootNavigation();
  const { firebase } = useServices();
  const isOnline = useIsOnline();
  const isHost = challenge.hostId === useUserId();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const challengeId = challenge.id;
  const discard = useServerMutation(() => callFunction(firebase, 'discardEntry', { challengeId }), {
    onSuccess: () => showToast('success', t('unpaid.discarded')),
    onError: showErrorToast,
  });

  if (getChallengePhase(challenge, nowMs) !== 'upcoming') {
    return (
      <Banner
        tone="pending"
        message={t(challenge.state === 'open' ? 'unpaid.resolving' : 'unpaid.resolvingRefund')}
      />
    );
  }
  return (
    <View style={styles.actions}>
      <PayButton
        label={t('unpaid.finish')}
        onPress={() => navigation.navigate('Checkout', { challengeId })}
      />
      <Button
        variant="text"
        label={t('unpaid.discard')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('unpaid.discardTitle')}
          message={t(isHost ? 'unpaid.discardHostMessage' : 'unpaid.discardMessage')}
          confirmLabel={t('unpaid.discardConfirm')}
          cancelLabel={t('cancel.keep')}
          isDestructive
          isBusy={discard.isPending}
          onConfirm={discard.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: 8, marginBottom: -8 } });
