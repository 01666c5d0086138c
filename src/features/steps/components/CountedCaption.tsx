import type { EpochMs } from '@stakewalk/domain';
import { t } from 'i18next';

import { IconCaption } from '@/components/IconCaption';
import { describeMoment } from '@/text/dateText';

import { type DayProgress, hasUncountedSteps } from '../dayProgress';

/** Says what the server has counted of `days` and when, which can be less than the phone shows. */
export function CountedCaption({ days, nowMs }: { days: DayProgress[]; nowMs: EpochMs }) {
  const day = days.find(hasUncountedSteps) ?? days.findLast(({ status }) => status !== 'future');
  if (!day || day.countedAt === null) {
    return (
      <IconCaption icon="time-outline" iconTone="warning">
        {t('sync.notCounted')}
      </IconCaption>
    );
  }
  const moment = describeMoment(day.countedAt, nowMs);
  return hasUncountedSteps(day) ? (
    <IconCaption icon="time-outline" iconTone="warning">
      {t('sync.partlyCounted', { steps: day.countedSteps ?? 0, moment })}
    </IconCaption>
  ) : (
    <IconCaption icon="checkmark-circle" iconTone="success">
      {t('sync.counted', { moment })}
    </IconCaption>
  );
}
