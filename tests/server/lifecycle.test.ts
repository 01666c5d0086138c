import { type Challenge, DAY_MS, getEndMs, HOUR_MS } from '@stakewalk/domain';

import { processChallenges } from '../../functions/src/challenges/processChallenges';
import { scheduledJobs } from '../../functions/src/scheduledJobs';
import { SCORING_POLL_MS } from '../../functions/src/settlement/scoreChallenge';
import { getChallengeRef } from '../../functions/src/shared/documents';
import { expectRefusal } from '../support/server/assertions';
import {
  findEntry,
  findParticipant,
  listFlagKinds,
  readChallenge,
  readLedger,
} from '../support/server/queries';
import {
  activateAccounts,
  BUY_IN_CENTS,
  createGroup,
  createPair,
  createScoringPair,
  createUser,
  GOAL_STEPS,
  joinChallenge,
  joinAndPay,
  uploadSteps,
} from '../support/server/scenarios';
import {
  advanceBy,
  advanceTo,
  callAs,
  services,
  setFaults,
  setTime,
} from '../support/server/testServer';

async function readStateAt(challenge: Challenge, timeMs: number) {
  await advanceTo(timeMs);
  return (await readChallenge(challenge)).state;
}

describe('state changes', () => {
  it('becomes active at 00:00 on the start date', async () => {
    const { challenge } = await createPair();
    expect(await readStateAt(challenge, challenge.startMs - 1)).toBe('open');
    expect(await readStateAt(challenge, challenge.startMs)).toBe('active');
  });

  it('stays active until the last day ends, even if every goal was met earlier', async () => {
    const { challenge, host, guest } = await createPair();
    await advanceTo(challenge.startMs);
    await Promise.all([host, guest].map((user) => uploadSteps(user, challenge, GOAL_STEPS)));
    expect(await readStateAt(challenge, getEndMs(challenge) - 1)).toBe('active');
    expect(await readStateAt(challenge, getEndMs(challenge))).toBe('settled');
  });

  it('gives an unconfirmed short entry until the cutoff', async () => {
    const { challenge, loser } = await createScoringPair();
    await uploadSteps(loser, challenge, 100);
    expect(await readStateAt(challenge, challenge.cutoffMs - 1)).toBe('scoring');
    expect(await readStateAt(challenge, challenge.cutoffMs)).toBe('settled');
  });

  it('settles and closes uploads before the cutoff once every entry is final', async () => {
    const { challenge, loser } = await createScoringPair();
    await callAs(loser, 'confirmResults', { challengeId: challenge.id });
    expect(await readStateAt(challenge, getEndMs(challenge) + SCORING_POLL_MS)).toBe('settled');
    await expectRefusal(uploadSteps(loser, challenge, GOAL_STEPS), 'uploads_closed');
  });

  it('catches up in one run after an outage of the scheduler', async () => {
    const { challenge } = await createPair();
    setTime(challenge.cutoffMs + DAY_MS);
    await processChallenges(services);
    expect((await readChallenge(challenge)).state).toBe('settled');
  });

  it('cancels and refunds a group with one staked entry, whatever the unpaid ones', async () => {
    const { challenge, host } = await createGroup(1);
    await joinChallenge(await createUser(), challenge);
    expect(await readStateAt(challenge, challenge.startMs)).toBe('canceled');
    expect((await readChallenge(challenge)).cancelReason).toBe('too_few_participants');
    expect(await readLedger(host)).toEqual({ stake: BUY_IN_CENTS, refund: BUY_IN_CENTS });
  });

  it('removes an unpaid entry at the start', async () => {
    const { challenge } = await createPair();
    const user = await createUser();
    await joinChallenge(user, challenge);
    expect(await readStateAt(challenge, challenge.startMs)).toBe('active');
    expect(await findEntry(user, challenge)).toBeUndefined();
  });
});

describe('a provider outage at the start', () => {
  async function createUnresolvedEntry(terms: Partial<Challenge> = {}) {
    const { challenge } = await createPair(terms);
    const user = await createUser();
    await joinAndPay(user, challenge);
    setFaults({ getPayment: 'timeout_before', cancelPayment: 'timeout_before' });
    await advanceTo(challenge.startMs);
    return { challenge, user };
  }

  it('keeps the challenge open but closed to joining', async () => {
    const { challenge } = await createUnresolvedEntry();
    expect(await readChallenge(challenge)).toMatchObject({ state: 'open', isJoiningClosed: true });
  });

  it('counts the uploads that the unresolved entry made meanwhile', async () => {
    const { challenge, user } = await createUnresolvedEntry({ type: 'race' });
    await uploadSteps(user, challenge, 9_000);
    setFaults();
    expect(await readStateAt(challenge, challenge.startMs + HOUR_MS)).toBe('active');
    expect((await findParticipant(user, challenge))?.totalSteps).toBe(9_000);
  });

  it('settles without an entry that is unresolved at the cutoff, and flags it', async () => {
    const { challenge } = await createUnresolvedEntry();
    await advanceTo(challenge.cutoffMs);
    expect((await readChallenge(challenge)).settlement?.participantCount).toBe(2);
    expect(await listFlagKinds()).toEqual(['payment_unresolved']);
  });

  it('refunds that entry once the provider answers', async () => {
    const { challenge, user } = await createUnresolvedEntry();
    await advanceTo(challenge.cutoffMs);
    setFaults();
    await advanceBy(HOUR_MS);
    expect(await readLedger(user)).toEqual({ stake: BUY_IN_CENTS, refund: BUY_IN_CENTS });
  });
});

describe('the scheduler', () => {
  it('flags a failing challenge and processes the others', async () => {
    const [broken, { challenge }] = [await createPair(), await createPair()];
    await getChallengeRef(services, broken.challenge.id).update({ dayBoundariesMs: [] });
    expect(await readStateAt(challenge, challenge.startMs)).toBe('active');
    expect(await listFlagKinds()).toEqual(['processing_failed']);
  });

  it('lets one of two overlapping runs claim a challenge', async () => {
    const { challenge } = await createPair();
    setTime(challenge.startMs);
    const counts = await Promise.all([processChallenges(services), processChallenges(services)]);
    expect(counts.sort()).toEqual([0, 1]);
  });

  it('processes more than one page of 500 items in a run', async () => {
    const batch = services.firestore.batch();
    for (let index = 0; index < 501; index++) {
      const id = `challenge-${index}`;
      batch.create(services.firestore.doc(`challenges/${id}`), {
        id,
        state: 'settled',
        nextActionAt: 0,
      });
    }
    await batch.commit();
    expect(await processChallenges(services)).toBe(501);
  });

  it('has nothing due once the money has moved', async () => {
    const { challenge, winner } = await createScoringPair();
    await activateAccounts(winner);
    await advanceTo(challenge.cutoffMs);
    setTime(challenge.cutoffMs + 365 * DAY_MS);
    for (const runJob of Object.values(scheduledJobs)) expect(await runJob(services)).toBe(0);
  });
});
