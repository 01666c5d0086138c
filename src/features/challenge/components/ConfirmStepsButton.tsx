import { canReadSteps, formatInteger } from '@stakewalk/domain';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/ToastHost';
import { ValueRow } from '@/components/ValueRow';
import { useServices } from '@/context/ServicesContext';
import type { DayProgress } from '@/features/steps/dayProgress';
import { useSyncSteps } from '@/features/steps/hooks/useStepSync';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerMutation } from '@/hooks/useServerMutation';
import { callFunction } from '@/services/firebase/firebaseClient';
import type { Participation } from '@/services/participationService';
import { formatDateTime, formatWeekdayDate, getChallengeDate } from '@/text/dateText';

interface ConfirmStepsButtonProps {
  participation: Participation;
  days: DayProgress[];
}

/** Lets the user declare their totals final, so that the challenge can settle before its cutoff. */
export function ConfirmStepsButton({
  participation: { challenge },
  days,
}: ConfirmStepsButtonProps) {
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const confirmation = useConfirmSteps(challenge.id);
  const closeSheet = () => {
    setIsSheetOpen(false);
    confirmation.reset();
  };

  return (
    <>
      <Button
        label={t('confirmSteps.action')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('confirmSteps.title')}
          message={t('confirmSteps.message', { cutoff: formatDateTime(challenge.cutoffMs) })}
          isLocked={confirmation.isPending}
          onClose={closeSheet}
        >
          <View>
            {days.map(({ dayIndex, steps, status }) => {
              const isShort = challenge.type !== 'race' && status === 'missed';
              const date = formatWeekdayDate(getChallengeDate(challenge, dayIndex));
              return (
                <ValueRow
                  key={dayIndex}
                  label={isShort ? t('confirmSteps.shortDay', { date }) : date}
                  value={steps === null ? t('common.noValue') : formatInteger(steps)}
                  tone={isShort ? 'error' : undefined}
                />
              );
            })}
          </View>
          <ErrorBanner error={confirmation.error} />
          {confirmation.data === false && (
            <Banner tone="error" message={t('confirmSteps.syncFailed')} />
          )}
          <Button
            label={t('confirmSteps.confirm')}
            isBusy={confirmation.isPending}
            onPress={confirmation.mutate}
          />
          <Button
            variant="secondary"
            label={t('confirmSteps.later')}
            isDisabled={confirmation.isPending}
            onPress={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}

/** Confirms only after a sync in which every day was read and counted. Otherwise gives false. */
function useConfirmSteps(challengeId: string) {
  const { firebase } = useServices();
  const syncSteps = useSyncSteps();
  return useServerMutation(
    async () => {
      const result = await syncSteps();
      if (!result) return false;
      const { access, failedReadCount, totals } = result;
      const isQueued = totals.some(
        (total) => total.challengeId === challengeId && total.status === 'queued',
      );
      if (!canReadSteps(access) || failedReadCount > 0 || isQueued) return false;
      await callFunction(firebase, 'confirmResults', { challengeId });
      return true;
    },
    { onSuccess: (isConfirmed) => isConfirmed && showToast('success', t('confirmSteps.done')) },
  );
}
