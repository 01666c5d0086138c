import {
  type EpochMs,
  getChallengePhase,
  isMoneyOwed,
  isStakeHeld,
  needsPayoutAccount,
} from '@stakewalk/domain';
import { t } from 'i18next';

import type { Participation } from '@/services/participationService';
import { formatDateTime } from '@/text/dateText';

/** Says what the money in one entry is waiting for, or returns null if it does not block deletion. */
export function describeDeletionBlocker(
  { entry, challenge }: Participation,
  nowMs: EpochMs,
): string | null {
  if (isMoneyOwed(entry)) {
    return t(
      needsPayoutAccount(entry) ? 'deletion.blockers.needsAccount' : 'deletion.blockers.inTransit',
      {
        cents: entry.payoutCents ?? 0,
      },
    );
  }
  if (entry.state === 'pending_payment') {
    const isUpcoming = getChallengePhase(challenge, nowMs) === 'upcoming';
    return t(isUpcoming ? 'deletion.blockers.unpaid' : 'deletion.blockers.checkingPayment');
  }
  if (!isStakeHeld(entry)) return null;
  return t('deletion.blockers.staked', {
    cents: entry.stakeCents,
    cutoff: formatDateTime(challenge.cutoffMs),
  });
}
