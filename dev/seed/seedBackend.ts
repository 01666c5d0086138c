import { type Challenge, countStartedDays, getDayRange, getEndMs } from '@stakewalk/domain';
import dayjs from 'dayjs';

import { type StepSample, sumSteps } from '../fakes/stepSamples';
import {
  advanceClockTo,
  callAs,
  createUser,
  fakeClock,
  getDateFromToday,
  hostChallenge,
  joinAndPay,
  type ScenarioUser,
  setClock,
  setPayoutStatus,
  setSubscriptionStatus,
  uploadSteps,
} from '../scenario';
import { SEED_CHALLENGES, type SeedChallenge } from './seedChallenges';
import { createLoginStepHistory, TEST_LOGINS, type TestLoginName } from './testLogins';

/** After the last steps of a day. */
const SYNC_HOUR = 23;

type SeededUser = ScenarioUser & { stepSamples: StepSample[] };
type SeededChallenge = { challenge: Challenge; participants: SeededUser[] };

export interface SeedResult {
  users: Record<TestLoginName, SeededUser>;
  /** In order of creation, as they were before their start. */
  challenges: Challenge[];
}

/** Plays the last two weeks through the real handlers, and leaves the clock at the real time. */
export async function seedBackend(): Promise<SeedResult> {
  const seededAtMs = Date.now();
  const getSyncMs = (offsetDays: number) =>
    dayjs(seededAtMs).add(offsetDays, 'day').hour(SYNC_HOUR).minute(0).valueOf();
  const firstOffsetDays = Math.min(...SEED_CHALLENGES.map(getHostOffsetDays));

  await setClock(getSyncMs(firstOffsetDays - 1));
  const users = await createTestLogins(seededAtMs);
  const seeded: SeededChallenge[] = [];
  for (let offsetDays = firstOffsetDays; offsetDays < 0; offsetDays++) {
    await advanceClockTo(getSyncMs(offsetDays));
    await Promise.all(seeded.map(uploadCurrentDay));
    const duePlans = SEED_CHALLENGES.filter((plan) => getHostOffsetDays(plan) === offsetDays);
    seeded.push(...(await Promise.all(duePlans.map((plan) => fillChallenge(plan, users)))));
  }
  await advanceClockTo(Date.now());
  await Promise.all(seeded.map(uploadCurrentDay));
  await markOldResultsSeen(seeded);
  await setClock(Date.now());
  return { users, challenges: seeded.map(({ challenge }) => challenge) };
}

/** A challenge is hosted on the eve of its start, and yesterday at the latest. */
function getHostOffsetDays({ startOffsetDays }: SeedChallenge): number {
  return Math.min(startOffsetDays, 0) - 1;
}

async function createTestLogins(seededAtMs: number): Promise<SeedResult['users']> {
  const entries = await Promise.all(
    TEST_LOGINS.map(async ({ name, email, usualSteps }) => {
      const user = await createUser(name, { email, usualSteps });
      if (name === 'Maya') await setSubscriptionStatus(user, 'active');
      else if (name !== 'Theo') await setPayoutStatus(user, 'active');
      return [name, { ...user, stepSamples: createLoginStepHistory(email, seededAtMs) }];
    }),
  );
  return Object.fromEntries(entries) as SeedResult['users'];
}

async function fillChallenge(
  plan: SeedChallenge,
  users: SeedResult['users'],
): Promise<SeededChallenge> {
  const participants = plan.participantNames.map((name) => users[name]);
  const [host, ...guests] = participants;
  if (!host) throw new Error('participantNames is empty');
  const startDate = getDateFromToday(plan.startOffsetDays - getHostOffsetDays(plan));
  const challenge = await hostChallenge(host, { ...plan, startDate });
  await Promise.all(guests.map((guest) => joinAndPay(guest, challenge)));
  return { challenge, participants };
}

async function uploadCurrentDay({ challenge, participants }: SeededChallenge): Promise<void> {
  const nowMs = fakeClock.now();
  const dayIndex = countStartedDays(challenge, nowMs) - 1;
  const isCanceled = participants.length === 1 && challenge.type !== 'solo';
  if (dayIndex < 0 || nowMs >= getEndMs(challenge) || isCanceled) return;
  await Promise.all(
    participants.map((user) => {
      const steps = sumSteps(user.stepSamples, getDayRange(challenge, dayIndex), nowMs);
      return uploadSteps(user, challenge, [steps], dayIndex);
    }),
  );
}

/** Home then shows only the latest result. */
async function markOldResultsSeen(seeded: SeededChallenge[]): Promise<void> {
  const oldChallenges = seeded
    .filter(({ challenge }) => challenge.cutoffMs < fakeClock.now())
    .sort((a, b) => a.challenge.cutoffMs - b.challenge.cutoffMs)
    .slice(0, -1);
  await Promise.all(
    oldChallenges.flatMap(({ challenge, participants }) =>
      participants.map((user) => callAs(user, 'markResultSeen', { challengeId: challenge.id })),
    ),
  );
}
