import { randomUUID } from 'node:crypto';

import {
  type Challenge,
  type ChallengeType,
  type LengthDays,
  requestSchemas,
} from '@stakewalk/domain';
import { DateTime } from 'luxon';

import { callDevFunction } from '../shared/devClient';
import { fakeClock } from '../shared/fakeClock';
import { readChallenge } from './database';
import { callAs, type ScenarioUser } from './users';

export interface ChallengeOptions {
  type?: ChallengeType;
  lengthDays?: LengthDays;
  goalSteps?: number;
  buyInCents?: number;
  timeZone?: string;
  /** Default: tomorrow. A solo challenge ignores this and `visibility`. */
  startDate?: string;
  visibility?: 'public' | 'invite';
}

/** The date that is `offsetDays` after the fake clock's today, as `YYYY-MM-DD`. */
export function getDateFromToday(offsetDays: number, timeZone = fakeClock.getTimeZone()): string {
  return DateTime.fromMillis(fakeClock.now(), { zone: timeZone })
    .plus({ days: offsetDays })
    .toFormat('yyyy-MM-dd');
}

/** Creates a challenge and pays the host's stake. Default: public, 3 days, 8,000 steps, $20. */
export async function hostChallenge(
  host: ScenarioUser,
  {
    type = 'accountability',
    lengthDays = 3,
    goalSteps = 8_000,
    buyInCents = 2_000,
    timeZone = fakeClock.getTimeZone(),
    startDate = getDateFromToday(1, timeZone),
    visibility = 'public',
  }: ChallengeOptions = {},
): Promise<Challenge> {
  const terms = { challengeId: randomUUID(), type, lengthDays, goalSteps, buyInCents, timeZone };
  const request = type === 'solo' ? terms : { ...terms, startDate, visibility };
  await callAs(host, 'createChallenge', requestSchemas.createChallenge.parse(request));
  await payStake(host, terms.challengeId);
  return readChallenge({ id: terms.challengeId });
}

export async function joinAndPay(user: ScenarioUser, challenge: Challenge): Promise<void> {
  if (challenge.visibility === 'invite') {
    await callAs(user, 'resolveInvite', { inviteCode: challenge.inviteCode });
  }
  await payStake(user, challenge.id);
}

/** The first of `users` hosts, and the others join in order. */
export async function hostGroup(
  [host, ...guests]: ScenarioUser[],
  options?: ChallengeOptions,
): Promise<Challenge> {
  if (!host) throw new Error('users is empty');
  const challenge = await hostChallenge(host, options);
  for (const guest of guests) await joinAndPay(guest, challenge);
  return challenge;
}

/** Uploads `dailySteps[n]` as day `firstDayIndex + n`. Those days must have started. */
export async function uploadSteps(
  user: ScenarioUser,
  challenge: Challenge,
  dailySteps: number[],
  firstDayIndex = 0,
): Promise<void> {
  for (const [offset, steps] of dailySteps.entries()) {
    const dayIndex = firstDayIndex + offset;
    await callAs(user, 'submitDayResult', { challengeId: challenge.id, dayIndex, steps });
  }
}

async function payStake(user: ScenarioUser, challengeId: string): Promise<void> {
  const { entryId } = await callAs(user, 'joinChallenge', { challengeId });
  await callDevFunction('devPayStake', { entryId, outcome: { kind: 'succeed' } }, user);
  const { status } = await callAs(user, 'confirmStake', { challengeId });
  if (status !== 'staked') throw new Error(`Entry ${entryId} has stake status ${status}`);
}
