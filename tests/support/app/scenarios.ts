import { type Challenge, createInviteLink, getEndMs } from '@stakewalk/domain';
import { waitFor } from '@testing-library/react-native';
import { doc, setDoc } from 'firebase/firestore/lite';

import { createStepHistory, replaceTodaySteps } from '../../../dev/fakes/stepSamples';
import {
  advanceClockTo,
  type ChallengeOptions,
  createUser,
  fakeClock,
  hostGroup,
  readEntry,
  type ScenarioUser,
  uploadSteps,
} from '../../../dev/scenario';
import { DEV_INVITE_BASE_URL } from '../../../dev/shared/devApi';
import { getOwnerClient } from '../../../dev/shared/emulatorClient';
import type { Device } from './device';

interface Group {
  users: ScenarioUser[];
  challenge: Challenge;
}

export function createUsers(names: string[]): Promise<ScenarioUser[]> {
  return Promise.all(names.map((name) => createUser(name)));
}

export async function createGroup(names: string[], options?: ChallengeOptions): Promise<Group> {
  const users = await createUsers(names);
  return { users, challenge: await hostGroup(users, options) };
}

/** Uploads `dailySteps[n]` for user `n`. */
export async function uploadGroupSteps(
  { users, challenge }: Group,
  dailySteps: number[][],
): Promise<void> {
  for (const [index, user] of users.entries()) {
    await uploadSteps(user, challenge, dailySteps[index] ?? []);
  }
}

/** Uploads `dailySteps` after the last day, then passes the cutoff. */
export async function settleGroup(group: Group, dailySteps: number[][]): Promise<void> {
  await advanceClockTo(getEndMs(group.challenge));
  await uploadGroupSteps(group, dailySteps);
  await advanceClockTo(group.challenge.cutoffMs);
}

/** Moves the clock to 10 hours after `dayIndex` begins. The day after the last has an index too. */
export function advanceToDay({ dayBoundariesMs }: Challenge, dayIndex: number): Promise<void> {
  const startMs = dayBoundariesMs[dayIndex];
  if (startMs === undefined) throw new Error(`dayIndex ${dayIndex} is out of range`);
  return advanceClockTo(startMs + 10 * 3_600_000);
}

/** A health store with `todaySteps` so far today, and `pastSteps` on each earlier day. */
export function createSteps(todaySteps: number, pastSteps = 0) {
  const nowMs = fakeClock.now();
  const history = createStepHistory(nowMs, (offsetDays) => (offsetDays < 0 ? pastSteps : 0));
  return { stepSamples: replaceTodaySteps(history, todaySteps, nowMs) };
}

export function getInviteLink({ inviteCode }: Pick<Challenge, 'inviteCode'>): string {
  return createInviteLink(DEV_INVITE_BASE_URL, inviteCode);
}

/** Waits until the server holds exactly `dailySteps` for `user`. */
export async function expectCountedSteps(
  challenge: Challenge,
  user: ScenarioUser,
  dailySteps: number[],
): Promise<void> {
  await waitFor(async () => {
    const { dayResults } = await readEntry(challenge, user);
    expect(dayResults.map(({ steps }) => steps)).toEqual(dailySteps);
  });
}

/** Waits until an item in the phone's storage contains `text`. */
export async function expectStored(device: Device, text: string): Promise<void> {
  await waitFor(() => expect([...device.storageItems.values()].join()).toContain(text));
}

/** For a state that would take too many real calls to reach. */
export function writeDocument(path: string, data: object): Promise<void> {
  return setDoc(doc(getOwnerClient().firestore, path), data);
}
