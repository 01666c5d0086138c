import { type Challenge, getDayRange, getEndMs, HOUR_MS, type User } from '@stakewalk/domain';

import { getProgressRef, readDocument } from '../../functions/src/shared/documents';
import { expectRefusal } from '../support/server/assertions';
import { findParticipant, listFlagKinds, readEntry } from '../support/server/queries';
import {
  createGroup,
  createPair,
  createScoringPair,
  finishWalking,
  GOAL_STEPS,
  uploadSteps,
} from '../support/server/scenarios';
import { advanceTo, callAs, services, setTime } from '../support/server/testServer';

async function createRunningPair(terms: Partial<Challenge> = {}) {
  const pair = await createPair(terms);
  await advanceTo(pair.challenge.startMs);
  return pair;
}

function confirm(user: User, challenge: Challenge) {
  return callAs(user, 'confirmResults', { challengeId: challenge.id });
}

describe('submitDayResult', () => {
  it.each([
    [0, false],
    [GOAL_STEPS - 1, false],
    [GOAL_STEPS, true],
    [100_000, true],
  ])('stores %i steps with met: %s', async (steps, met) => {
    const { challenge, host } = await createRunningPair();
    await uploadSteps(host, challenge, steps);
    const { id: entryId, dayResults } = await readEntry(host, challenge);
    expect(dayResults).toEqual([
      { entryId, dayIndex: 0, steps, met, source: 'health_store', submittedAt: challenge.startMs },
    ]);
  });

  it.each([4_000, 5_000])('keeps a total of 5000 unchanged when %i arrives', async (steps) => {
    const { challenge, host } = await createRunningPair();
    const stored = await uploadSteps(host, challenge, 5_000);
    setTime(challenge.startMs + HOUR_MS);
    expect(await uploadSteps(host, challenge, steps)).toEqual(stored);
    expect((await readEntry(host, challenge)).dayResults).toEqual([stored]);
  });

  it('accepts earlier days until the cutoff, and keeps them in order', async () => {
    const { challenge, host } = await createPair({ lengthDays: 3 });
    await advanceTo(challenge.cutoffMs - 1);
    for (const dayIndex of [2, 0, 1]) await uploadSteps(host, challenge, 100, dayIndex);
    const { dayResults } = await readEntry(host, challenge);
    expect(dayResults.map(({ dayIndex }) => dayIndex)).toEqual([0, 1, 2]);
  });

  it('refuses a day that has not started', async () => {
    const { challenge, host } = await createRunningPair({ lengthDays: 3 });
    setTime(getDayRange(challenge, 1).startMs - 1);
    await expectRefusal(uploadSteps(host, challenge, 100, 1), 'day_not_started');
  });

  it('refuses a day outside the challenge', async () => {
    const { challenge, host } = await createRunningPair();
    await expectRefusal(uploadSteps(host, challenge, 100, 1), 'day_out_of_range');
  });

  it('accepts the first day before the scheduler has started the challenge', async () => {
    const { challenge, host } = await createPair();
    setTime(challenge.startMs);
    expect((await uploadSteps(host, challenge, 100)).steps).toBe(100);
  });

  it('refuses from the cutoff, before the scheduler has settled', async () => {
    const { challenge, host } = await createRunningPair();
    setTime(challenge.cutoffMs);
    await expectRefusal(uploadSteps(host, challenge, 100), 'uploads_closed');
  });

  it('answers a repeat of an accepted upload after the cutoff with the stored total', async () => {
    const { challenge, host } = await createRunningPair();
    const stored = await uploadSteps(host, challenge, 100);
    await advanceTo(challenge.cutoffMs);
    expect(await uploadSteps(host, challenge, 100)).toEqual(stored);
  });

  it('refuses a canceled challenge', async () => {
    const { challenge, host } = await createGroup(1);
    await advanceTo(challenge.startMs);
    await expectRefusal(uploadSteps(host, challenge, 100), 'challenge_canceled');
  });

  it('refuses and flags a total above 100,000, and keeps the earlier one', async () => {
    const { challenge, host } = await createRunningPair();
    const stored = await uploadSteps(host, challenge, 9_000);
    await expectRefusal(uploadSteps(host, challenge, 100_001), 'steps_over_limit');
    expect(await listFlagKinds()).toEqual(['steps_over_limit']);
    expect((await readEntry(host, challenge)).dayResults).toEqual([stored]);
  });

  it.each([
    ['race', 50_001, ['race_total_high']],
    ['race', 50_000, []],
    ['accountability', 50_001, []],
  ] as const)('accepts a %s day of %i steps with the flags %j', async (type, steps, flagKinds) => {
    const { challenge, host } = await createRunningPair({ type });
    expect((await uploadSteps(host, challenge, steps)).steps).toBe(steps);
    expect(await listFlagKinds()).toEqual(flagKinds);
  });
});

describe('what other participants see', () => {
  it('starts a racer at 0 steps', async () => {
    const { challenge, host } = await createPair({ type: 'race' });
    expect(await findParticipant(host, challenge)).toMatchObject({
      totalSteps: 0,
      countedAt: null,
    });
  });

  it('publishes the total of a racer with the time it was counted', async () => {
    const { challenge, host } = await createPair({ type: 'race', lengthDays: 3 });
    await finishWalking(challenge, [host], [[1_000, 2_000]]);
    expect(await findParticipant(host, challenge)).toMatchObject({
      totalSteps: 3_000,
      countedAt: getEndMs(challenge),
    });
  });

  it('publishes no total in an accountability challenge', async () => {
    const { challenge, host } = await createRunningPair();
    await uploadSteps(host, challenge, 9_000);
    expect(await findParticipant(host, challenge)).toMatchObject({ totalSteps: null });
  });

  it('counts an entry as short until a late total meets the goal', async () => {
    const { challenge, host } = await createPair();
    const readProgress = () => readDocument(getProgressRef(services, challenge.id));
    await finishWalking(challenge, [host], [[100]]);
    expect(await readProgress()).toEqual({ shortCount: 1 });
    await uploadSteps(host, challenge, GOAL_STEPS);
    expect(await readProgress()).toEqual({ shortCount: 0 });
  });
});

describe('finality', () => {
  it.each([
    ['accountability', GOAL_STEPS, true],
    ['accountability', GOAL_STEPS - 1, false],
    ['race', GOAL_STEPS, false],
  ] as const)('after the last %s day of %i steps, isFinal is %s', async (type, steps, isFinal) => {
    const { challenge, host } = await createPair({ type });
    await finishWalking(challenge, [host], [[steps]]);
    expect((await readEntry(host, challenge)).isFinal).toBe(isFinal);
  });

  it('refuses a confirmation before the last day has ended', async () => {
    const { challenge, host } = await createRunningPair();
    setTime(getEndMs(challenge) - 1);
    await expectRefusal(confirm(host, challenge), 'challenge_not_ended');
  });

  it('still counts a higher total that arrives after the confirmation', async () => {
    const { challenge, loser } = await createScoringPair();
    await confirm(loser, challenge);
    await uploadSteps(loser, challenge, GOAL_STEPS);
    await advanceTo(challenge.cutoffMs);
    expect((await readEntry(loser, challenge)).outcome).toBe('refunded');
  });
});

describe('markResultSeen', () => {
  it('has an effect only once the entry has an outcome', async () => {
    const { challenge, loser } = await createScoringPair();
    const markSeen = async () => {
      await callAs(loser, 'markResultSeen', { challengeId: challenge.id });
      return (await readEntry(loser, challenge)).resultSeenAt;
    };
    expect(await markSeen()).toBeNull();
    await advanceTo(challenge.cutoffMs);
    expect(await markSeen()).toBe(challenge.cutoffMs);
  });
});
