import {
  onlineManager,
  type QueryClient,
  queryOptions,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';

import { showToast } from '@/components/ToastHost';
import { useServices } from '@/context/ServicesContext';
import { useUserId } from '@/context/SessionContext';
import { createParticipationsQueryOptions, useParticipations } from '@/hooks/useParticipations';
import type { AppServices } from '@/services/appServices';
import { QUERY_KEYS } from '@/services/queryKeys';
import { type DayTotal, readDayTotals } from '@/services/stepSync/dayTotals';
import {
  isSyncable,
  type StepSyncResult,
  syncSteps,
  takeUnreadRefusals,
} from '@/services/stepSync/syncSteps';
import { describeRefusal } from '@/text/errorText';

const FOREGROUND_SYNC_INTERVAL_MS = 5 * 60_000;
const NO_TOTALS: DayTotal[] = [];

/** Syncs at launch, on each return to the foreground, on reconnecting, and while the app is open. */
export function useAutomaticStepSync(): void {
  const { backgroundSync, clock, crashReporter } = useServices();
  useQuery({
    ...useStepSyncQueryOptions(),
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: FOREGROUND_SYNC_INTERVAL_MS,
    notifyOnChangeProps: [],
  });

  const hasStake = useParticipations().data?.some((item) => isSyncable(item, clock.now()));
  useEffect(() => {
    if (hasStake === undefined) return;
    backgroundSync.setEnabled(hasStake).catch((error) => crashReporter.reportError(error));
  }, [backgroundSync, crashReporter, hasStake]);
}

/** Returns a function that refreshes the user's challenges and then syncs their steps. */
export function useSyncSteps(): () => Promise<StepSyncResult> {
  const services = useServices();
  const userId = useUserId();
  const queryClient = useQueryClient();
  return () => runStepSync(services, queryClient, userId);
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
  });
  return data ?? NO_TOTALS;
}

function useStepSyncQueryOptions() {
  return queryOptions({
    queryKey: QUERY_KEYS.stepSync,
    queryFn: useSyncSteps(),
    networkMode: 'always',
    retry: false,
  });
}

async function runStepSync(
  services: AppServices,
  queryClient: QueryClient,
  userId: string,
): Promise<StepSyncResult> {
  const options = createParticipationsQueryOptions(services.firebase, userId);
  // After a failed fetch the cached challenges remain, and their totals are queued.
  if (onlineManager.isOnline()) await queryClient.prefetchQuery({ ...options, staleTime: 0 });
  const participations = queryClient.getQueryData(options.queryKey) ?? [];

  const isOnline = onlineManager.isOnline();
  const result = await syncSteps(services, { userId, participations, isOnline });
  queryClient.setQueryData(QUERY_KEYS.dayTotals, result.totals);
  queryClient.setQueryData(QUERY_KEYS.stepAccess, result.access);

  const refusedTotals = await takeUnreadRefusals(services.storage, userId);
  const refusalCodes = new Set(refusedTotals.flatMap((total) => total.refusalCode ?? []));
  if (refusalCodes.size > 0) {
    const reason = [...refusalCodes].map((code) => describeRefusal({ code })).join(' ');
    showToast('error', t('sync.refused', { count: refusedTotals.length, reason }));
  }
  if (result.uploadCount > 0) await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.account });
  return result;
}
