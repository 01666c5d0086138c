import { randomUUID } from 'node:crypto';

import { type Challenge, getEndMs, type User } from '@stakewalk/domain';

import { signInUser } from '../../../functions/src/auth/signInUser';
import { readChallenge } from './queries';
import { advanceTo, callAs, services } from './testServer';

export const GOAL_STEPS = 8_000;
export const BUY_IN_CENTS = 2_000;

export async function createUser(displayName = 'Maya'): Promise<User> {
  const { user } = await signInUser(services, `${randomUUID()}@example.com`);
  return callAs(user, 'updateProfile', { displayName, usualSteps: 6_000 });
}

export function createUsers(userCount: number): Promise<User[]> {
  return Promise.all(Array.from({ length: userCount }, (_, i) => createUser(`Walker ${i}`)));
}

export async function createSubscriber(): Promise<User> {
  const user = await createUser();
  await services.subscriptions.setSubscription(user.id, { status: 'active', endsAt: null });
  return user;
}

/** A public one-day accountability challenge that starts tomorrow, unless `terms` differ. */
export function buildChallengeRequest(terms: Partial<Challenge> = {}) {
  return {
    challengeId: randomUUID(),
    type: 'accountability',
    lengthDays: 1,
    goalSteps: GOAL_STEPS,
    buyInCents: BUY_IN_CENTS,
    timeZone: 'America/New_York',
    ...(terms.type !== 'solo' && { startDate: '2027-03-02', visibility: 'public' }),
    ...terms,
  };
}

export async function createUnpaidChallenge(host: User, terms: Partial<Challenge> = {}) {
  const { challengeId } = await callAs(host, 'createChallenge', buildChallengeRequest(terms));
  return readChallenge({ id: challengeId });
}

export async function hostChallenge(host: User, terms: Partial<Challenge> = {}) {
  const challenge = await createUnpaidChallenge(host, terms);
  await payStake(host, challenge);
  return readChallenge(challenge);
}

export function joinChallenge(user: User, challenge: Challenge) {
  return callAs(user, 'joinChallenge', { challengeId: challenge.id });
}

export function confirmStake(user: User, challenge: Challenge) {
  return callAs(user, 'confirmStake', { challengeId: challenge.id });
}

export function capturePayment(entryId: string, capturedCents?: number) {
  return services.payments.payStake(entryId, { kind: 'succeed' }, capturedCents);
}

/** Pays without confirming, as when the app dies after the payment sheet. */
export async function joinAndPay(user: User, challenge: Challenge): Promise<void> {
  await capturePayment((await joinChallenge(user, challenge)).entryId);
}

export async function payStake(user: User, challenge: Challenge) {
  await joinAndPay(user, challenge);
  return confirmStake(user, challenge);
}

/** An open challenge in which `userCount` users have staked. The first is the host. */
export async function createGroup(userCount: number, terms: Partial<Challenge> = {}) {
  const users = await createUsers(userCount);
  const [host, ...guests] = users;
  if (!host) throw new RangeError('userCount must be at least 1');
  const challenge = await hostChallenge(host, terms);
  await Promise.all(
    guests.map(async (guest) => {
      await callAs(guest, 'resolveInvite', { inviteCode: challenge.inviteCode });
      await payStake(guest, challenge);
    }),
  );
  return { challenge, host, users };
}

export async function createPair(terms: Partial<Challenge> = {}) {
  const { challenge, host, users } = await createGroup(2, terms);
  return { challenge, host, guest: users[1] as User };
}

export function uploadSteps(user: User, challenge: Challenge, steps: number, dayIndex = 0) {
  return callAs(user, 'submitDayResult', { challengeId: challenge.id, dayIndex, steps });
}

export function activateAccounts(...users: User[]) {
  return Promise.all(users.map(({ id }) => services.payments.setPayoutStatus(id, 'active')));
}

/** Moves the challenge to `scoring`, and uploads each user's daily totals. */
export async function finishWalking(challenge: Challenge, users: User[], totals: number[][]) {
  await advanceTo(getEndMs(challenge));
  await Promise.all(
    users.map(async (user, index) => {
      for (const [dayIndex, steps] of (totals[index] ?? []).entries()) {
        await uploadSteps(user, challenge, steps, dayIndex);
      }
    }),
  );
}

/** What the winner of `createScoringPair` receives: both stakes, less 10% of the forfeited one. */
export const PAIR_PAYOUT_CENTS = 3_800;

/** A challenge in `scoring`: the winner has met the goal and the loser has uploaded nothing. */
export async function createScoringPair() {
  const { challenge, host: winner, guest: loser } = await createPair();
  await finishWalking(challenge, [winner], [[GOAL_STEPS]]);
  return { challenge, winner, loser };
}
