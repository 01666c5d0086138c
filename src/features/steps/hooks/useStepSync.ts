import { MINUTE_MS } from '@stakewalk/domain';
import {
  focusManager,
  onlineManager,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useUserId } from '@/context/SessionContext';
import { useParticipations } from '@/hooks/useParticipations';
import { QUERY_KEYS } from '@/services/queryKeys';
import { type DayTotal, readDayTotals } from '@/services/stepSync/dayTotals';
import { isSyncable, type StepSyncResult } from '@/services/stepSync/syncSteps';

import { runForegroundSync } from '../foregroundSync';

const FOREGROUND_SYNC_INTERVAL_MS = 5 * MINUTE_MS;
const NO_TOTALS: DayTotal[] = [];

/** Syncs at launch, on each return to the foreground, on reconnecting, and while the app is open. */
export function useAutomaticStepSync(): void {
  const { backgroundSync, crashReporter } = useServices();
  const syncSteps = useSyncSteps();
  const startSync = useEffectEvent(() => {
    if (focusManager.isFocused()) void syncSteps();
  });

  // Each event starts a sync of its own: one that is already running has read the steps too early.
  useEffect(() => {
    startSync();
    const timer = setInterval(() => startSync(), FOREGROUND_SYNC_INTERVAL_MS);
    const unsubscribeFromFocus = focusManager.subscribe(() => startSync());
    const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => isOnline && startSync());
    return () => {
      clearInterval(timer);
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
    };
  }, []);

  const hasStake = useParticipations().data?.some(isSyncable);
  useEffect(() => {
    if (hasStake === undefined) return;
    backgroundSync.setEnabled(hasStake).catch((error) => crashReporter.reportError(error));
  }, [backgroundSync, crashReporter, hasStake]);
}

/** Returns a function that runs `runForegroundSync` for the signed-in user. */
export function useSyncSteps(): () => Promise<StepSyncResult | null> {
  const services = useServices();
  const userId = useUserId();
  const queryClient = useQueryClient();
  return () => runForegroundSync(services, queryClient, userId);
}

/** The phone's own readings of the days of the user's challenges. */
export function useDayTotals(): DayTotal[] {
  const { storage } = useServices();
  const userId = useUserId();
  const { data } = useQuery({
    queryKey: QUERY_KEYS.dayTotals,
    queryFn: () => readDayTotals(storage, userId),
    networkMode: 'always',
    staleTime: Infinity,
    refetchOnWindowFocus: false,
  });
  return data ?? NO_TOTALS;
}

/** True if the health store failed during the last sync. */
export function useHasStepReadFailed(): boolean {
  return useQuery({ queryKey: QUERY_KEYS.hasStepReadFailed, queryFn: skipToken }).data === true;
}
