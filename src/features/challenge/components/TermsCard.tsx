import { type Challenge, countStartedDays, type EpochMs, getDayRange } from '@stakewalk/domain';
import { t } from 'i18next';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { getFeePercent } from '@/text/challengeText';
import {
  describeDeadline,
  formatDateTime,
  formatTime,
  formatTimeZone,
  isMidnight,
} from '@/text/dateText';

/** The deadlines in the user's own time, and the fee rule. */
export function TermsCard({ challenge, nowMs }: { challenge: Challenge; nowMs: EpochMs }) {
  const { type, startMs, cutoffMs } = challenge;
  const dayIndex = Math.max(countStartedDays(challenge, nowMs) - 1, 0);
  const { endMs } = getDayRange(challenge, dayIndex);
  const zone = formatTimeZone(challenge.timeZone);
  const endsAtMidnight = isMidnight(endMs);

  return (
    <RowGroup>
      {type !== 'solo' && challenge.state === 'open' && nowMs < startMs && (
        <ListRow
          icon="people-outline"
          tone="pending"
          title={t('terms.joiningCloses')}
          subtitle={t('terms.yourTime', { deadline: describeDeadline(startMs) })}
        />
      )}
      <ListRow
        icon="time-outline"
        tone="pending"
        title={t(endsAtMidnight ? 'terms.daysEndMidnight' : 'terms.daysEndAt', {
          time: formatTime(endMs),
        })}
        subtitle={t(endsAtMidnight ? 'terms.sameZone' : 'terms.otherZone', { zone })}
      />
      <ListRow
        icon="sync-outline"
        tone="pending"
        title={t('sync.deadline', { cutoff: formatDateTime(cutoffMs) })}
        subtitle={t('terms.syncHint')}
      />
      <ListRow
        icon="shield-checkmark-outline"
        tone="success"
        title={t(`terms.fee.${type}`, { percent: getFeePercent(challenge) })}
        subtitle={t(`terms.feeHint.${type}`)}
      />
    </RowGroup>
  );
}
