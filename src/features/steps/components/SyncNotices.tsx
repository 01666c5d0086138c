import { canUploadSteps, countStartedDays, type EpochMs } from '@stakewalk/domain';
import { t } from 'i18next';

import { Banner } from '@/components/Banner';
import type { Participation } from '@/services/participationService';
import { formatDateTime } from '@/text/dateText';

import { getDayProgress, hasFewerPhoneSteps } from '../dayProgress';
import { useDayTotals } from '../hooks/useStepSync';

interface SyncNoticesProps {
  /** Entries whose stake is held. */
  participations: Participation[];
  nowMs: EpochMs;
}

/** The reminder to sync before the earliest cutoff, and why the phone can show fewer steps. */
export function SyncNotices({ participations, nowMs }: SyncNoticesProps) {
  const totals = useDayTotals();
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
