import type { Entry } from '@stakewalk/domain';
import { t } from 'i18next';

import type { BadgeProps } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { formatDate } from '@/text/dateText';
import type { Tone } from '@/theme/colors';

import type { ResultKind } from './resultKind';

const FINISHED = { icon: 'checkmark', tone: 'accent' } as const;
const MISSED = { icon: 'footsteps', tone: 'neutral' } as const;
const RETURNED = { icon: 'arrow-undo', tone: 'pending' } as const;

export const RESULT_ICONS: Record<ResultKind, { icon: IconName; tone: Tone }> = {
  won: FINISHED,
  everyoneFinished: { icon: 'people', tone: 'accent' },
  lost: MISSED,
  nobodyFinished: { icon: 'people', tone: 'neutral' },
  raceWon: { icon: 'flag', tone: 'accent' },
  raceSplit: { icon: 'people', tone: 'accent' },
  raceLost: { icon: 'flag', tone: 'neutral' },
  soloMet: FINISHED,
  soloMissed: MISSED,
  hostCanceled: RETURNED,
  tooFewJoined: RETURNED,
  excluded: RETURNED,
};

/** Where the money of an entry with an outcome is now. */
export function getMoneyLocation({ transfer, stakeCents }: Entry): BadgeProps {
  if (!transfer) return { tone: 'neutral', label: t('money.forfeited', { cents: stakeCents }) };
  const { kind, status, completedAt } = transfer;
  if (completedAt !== null) {
    const label = t(`money.${kind}.completed`, { date: formatDate(completedAt) });
    return { tone: 'success', icon: kind === 'payout' ? 'business' : 'arrow-undo', label };
  }
  if (status === 'awaiting_account') {
    return { tone: 'warning', icon: 'business', label: t('money.awaitingAccount') };
  }
  return status === 'failed' && kind === 'payout'
    ? { tone: 'error', icon: 'alert-circle', label: t('money.failed') }
    : { tone: 'pending', icon: 'time', label: t(`money.${kind}.pending`) };
}
