import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

import { showToast } from '@/components/ToastHost';
import { createParticipationsQueryOptions } from '@/hooks/useParticipations';
import type { AppServices } from '@/services/appServices';
import { QUERY_KEYS } from '@/services/queryKeys';
import { type StepSyncResult, syncSteps, takeUnreadRefusals } from '@/services/stepSync/syncSteps';
import { describeRefusal } from '@/text/errorText';

/**
 * Refreshes the user's challenges, syncs their steps and updates the screens' data. Resolves to
 * null if the health store did not report its access state.
 */
export async function runForegroundSync(
  services: AppServices,
  queryClient: QueryClient,
  userId: string,
): Promise<StepSyncResult | null> {
  const options = createParticipationsQueryOptions(services.firebase, userId);
  // After a failed fetch the cached challenges remain, and their totals are queued.
  if (onlineManager.isOnline()) await queryClient.prefetchQuery({ ...options, staleTime: 0 });
  const participations = queryClient.getQueryData(options.queryKey) ?? [];

  const request = { userId, participations, isOnline: onlineManager.isOnline() };
  const result = await syncSteps(services, request).catch(() => null);
  queryClient.setQueryData(QUERY_KEYS.hasStepReadFailed, !result || result.failedReadCount > 0);
  if (!result) return null;

  queryClient.setQueryData(QUERY_KEYS.dayTotals, result.totals);
  queryClient.setQueryData(QUERY_KEYS.stepAccess, result.access);
  if (focusManager.isFocused()) await showUnreadRefusals(services, userId);
  if (result.uploadCount > 0) await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.account });
  return result;
}

async function showUnreadRefusals({ storage }: AppServices, userId: string): Promise<void> {
  const totals = await takeUnreadRefusals(storage, userId);
  if (totals.length === 0) return;
  const refusalCodes = new Set(totals.flatMap((total) => total.refusalCode ?? []));
  const reason = [...refusalCodes].map((code) => describeRefusal({ code })).join(' ');
  showToast('error', t('sync.refused', { count: totals.length, reason }));
}
