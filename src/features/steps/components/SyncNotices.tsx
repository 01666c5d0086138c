import { canUploadSteps, countStartedDays, type EpochMs } from '@stakewalk/domain';
import { t } from 'i18next';

import { Banner } from '@/components/Banner';
import type { Participation } from '@/services/participationService';
import { formatDateTime } from '@/text/dateText';

import { getDayProgress, hasFewerPhoneSteps } from '../dayProgress';
import { useDayTotals, useHasStepReadFailed, useSyncSteps } from '../hooks/useStepSync';

interface SyncNoticesProps {
  /** Entries whose stake is held. */
  participations: Participation[];
  nowMs: EpochMs;
}

/** A failed read, the reminder to sync before the cutoff, and why the phone can show fewer steps. */
export function SyncNotices({ participations, nowMs }: SyncNoticesProps) {
  const totals = useDayTotals();
  const hasReadFailed = useHasStepReadFailed();
  const syncSteps = useSyncSteps();
  const dueCutoffsMs = participations
    .filter(
      ({ entry, challenge }) =>
        !entry.isFinal &&
        canUploadSteps(challenge, nowMs) &&
        countStartedDays(challenge, nowMs) === challenge.lengthDays,
    )
    .map(({ challenge }) => challenge.cutoffMs);
  const isPhoneBehind = participations.some((participation) =>
    getDayProgress(participation, totals, nowMs).some(hasFewerPhoneSteps),
  );
  return (
    <>
      {hasReadFailed && participations.length > 0 && (
        <Banner
          tone="warning"
          title={t('sync.readFailedTitle')}
          message={t('sync.readFailed')}
          action={{ label: t('common.retry'), onPress: () => void syncSteps() }}
        />
      )}
      {dueCutoffsMs.length > 0 && (
        <Banner
          tone="pending"
          icon="sync"
          title={t('sync.deadline', { cutoff: formatDateTime(Math.min(...dueCutoffsMs)) })}
          message={t('sync.reminder')}
        />
      )}
      {isPhoneBehind && (
        <Banner
          tone="neutral"
          icon="phone-portrait-outline"
          title={t('sync.phoneBehindTitle')}
          message={t('sync.phoneBehind')}
        />
      )}
    </>
  );
}
