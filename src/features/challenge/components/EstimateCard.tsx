import { formatMoney, isEntryShort } from '@stakewalk/domain';
import { t } from 'i18next';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { estimateFinishCents } from '@/features/outcomes/estimates';
import { useGroup } from '@/features/participants/useGroup';
import type { DayProgress } from '@/features/steps/dayProgress';
import type { Participation } from '@/services/participationService';

interface EstimateCardProps {
  participation: Participation;
  days: DayProgress[];
}

/** What finishing would pay so far, or that a short day has ruled finishing out. */
export function EstimateCard({ participation, days }: EstimateCardProps) {
  const { entry, challenge, participantCount } = participation;
  const shortCount = useGroup(participation).data?.shortCount ?? null;

  if (challenge.type === 'race') return null;
  if (days.some((day) => day.status === 'missed')) {
    return (
      <Banner tone="neutral" message={t('today.missed.message', { cents: entry.stakeCents })} />
    );
  }
  if (shortCount === null) return null;

  // The user's own entry counts as short until the steps on their phone have been uploaded.
  const otherShortCount = Math.max(shortCount - (isEntryShort(entry, challenge) ? 1 : 0), 0);
  return (
    <RowGroup>
      <ListRow
        title={t('estimate.title')}
        subtitle={t('estimate.basis', { count: otherShortCount, total: participantCount })}
        trailing={
          <AppText variant="heading" tone="success">
            {formatMoney(estimateFinishCents(challenge, participantCount, otherShortCount))}
          </AppText>
        }
      />
    </RowGroup>
  );
}
