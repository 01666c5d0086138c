import {
  type Challenge,
  type EpochMs,
  formatInteger,
  formatShortMoney,
  getEndMs,
  type JoinRefusalCode,
} from '@stakewalk/domain';
import { DateTime, Interval } from 'luxon';

import type { Tone } from './icons';

export type ChallengeInviteState = 'open' | JoinRefusalCode;
export type InviteState = ChallengeInviteState | 'invite_unknown' | 'invite_rate_limited';

export const MESSAGES_BY_STATE: Record<InviteState, { heading: string; body: string }> = {
  open: {
    heading: 'You’re invited',
    body: 'A friend wants to walk with you. These are the terms.',
  },
  challenge_not_open: {
    heading: 'Not open yet',
    body: 'This challenge opens once its host has paid their buy-in. Check back soon.',
  },
  challenge_full: {
    heading: 'This challenge is full',
    body: 'Every spot is taken. You can find another in the app, or host your own.',
  },
  challenge_started: {
    heading: 'Joining has closed',
    body: 'This challenge has already started. You can find another in the app, or host your own.',
  },
  challenge_canceled: {
    heading: 'This challenge was canceled',
    body: 'Everyone who paid gets their full buy-in back. You can find another in the app.',
  },
  invite_unknown: {
    heading: 'We can’t find this invite',
    body: 'Check that the link is complete, or ask your friend to send it again.',
  },
  invite_rate_limited: {
    heading: 'Too many tries',
    body: 'Too many unknown invites were opened from this network. Try again in an hour.',
  },
};

export function formatChallengeTitle({ type, lengthDays, goalSteps }: Challenge): string {
  return type === 'race'
    ? `${lengthDays}-day Step Race`
    : `${formatInteger(goalSteps)} steps a day`;
}

export function formatLength({ lengthDays }: Challenge): string {
  return lengthDays === 1 ? '1 day' : `${lengthDays} days`;
}

export function formatFeePercent({ feeBps }: Challenge): string {
  return `${feeBps / 100}%`;
}

export function formatDates(challenge: Challenge): string {
  return Interval.fromDateTimes(
    getLocalTime(challenge, challenge.startMs),
    getLocalTime(challenge, getEndMs(challenge) - 1),
  ).toLocaleString({ month: 'short', day: 'numeric' });
}

/** The text of a link preview. */
export function formatSummary(challenge: Challenge): string {
  const buyIn = formatShortMoney(challenge.buyInCents);
  const rule =
    challenge.type === 'race'
      ? 'The most steps wins the pool.'
      : 'Meet the goal every day and your stake comes back.';
  return `${formatDates(challenge)} · ${buyIn} buy-in. ${rule}`;
}

interface Rule {
  tone: Tone;
  title: string;
  detail: string;
}

export function listRules(challenge: Challenge): Rule[] {
  const buyIn = formatShortMoney(challenge.buyInCents);
  const fee = formatFeePercent(challenge);
  const start = getLocalTime(challenge, challenge.startMs);
  const deadline: Rule = {
    tone: 'pending',
    title: `Join before ${start.toFormat('cccc, LLL d')}`,
    detail: `Days run midnight to midnight, ${start.offsetNameLong}.`,
  };
  if (challenge.type === 'race') {
    return [
      {
        tone: 'success',
        title: 'The most steps wins',
        detail: `First place takes the pool, less a ${fee} fee.`,
      },
      {
        tone: 'error',
        title: 'Only first place is paid',
        detail: `Everyone else loses their ${buyIn}.`,
      },
      deadline,
    ];
  }
  return [
    {
      tone: 'success',
      title: `Meet every day: ${buyIn} comes back`,
      detail: `You also share the stakes of those who miss, less a ${fee} fee on those stakes.`,
    },
    {
      tone: 'error',
      title: `Miss any day: you lose the ${buyIn}`,
      detail: 'If nobody finishes, all stakes are lost.',
    },
    deadline,
  ];
}

function getLocalTime({ timeZone }: Challenge, timeMs: EpochMs): DateTime {
  return DateTime.fromMillis(timeMs, { zone: timeZone, locale: 'en-US' });
}
