import type { Participant } from '@stakewalk/domain';
import { t } from 'i18next';

/** `participants` starts at the leader. Returns null if the user has no rival. */
export function describeRaceGap(
  self: Participant,
  participants: Participant[],
  isRunning: boolean,
): string | null {
  const rival = participants.find(({ userId }) => userId !== self.userId);
  if (!rival) return null;
  const leadSteps = (self.totalSteps ?? 0) - (rival.totalSteps ?? 0);
  if (leadSteps > 0) return t('race.leading', { count: leadSteps });
  if (leadSteps === 0) return t('race.tied');
  return isRunning
    ? t('race.toLead', { steps: 1 - leadSteps })
    : t('race.behind', { count: -leadSteps });
}
