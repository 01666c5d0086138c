import { DAY_MS, HOUR_MS } from '@stakewalk/domain';

import { readParticipantCount } from '../../functions/src/challenges/participants';
import { getOperatorFlags } from '../../functions/src/shared/operatorFlags';
import {
  getChallengeRef,
  listDocuments,
  getParticipantRef,
  getUserRef,
} from '../../functions/src/shared/documents';
import { expectRefusal } from '../support/server/assertions';
import {
  editEntry,
  findParticipant,
  listReceivedCents,
  readChallenge,
  readEntry,
  readLedger,
} from '../support/server/queries';
import {
  activateAccounts,
  BUY_IN_CENTS,
  confirmStake,
  createGroup,
  createPair,
  createScoringPair,
  createUser,
  GOAL_STEPS,
  joinChallenge,
  joinAndPay,
  PAIR_PAYOUT_CENTS,
  payStake,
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

it('holds a payout until the operator releases it', async () => {
  const { challenge, winner } = await createScoringPair();
  await activateAccounts(winner);
  await editEntry(winner, challenge, { isTransferHeld: true });
  await advanceTo(challenge.cutoffMs);
  await callAs(winner, 'refreshPayoutAccount');
  expect(await listReceivedCents(winner)).toEqual([]);
  await editEntry(winner, challenge, { isTransferHeld: false });
  await advanceBy(HOUR_MS);
  expect(await listReceivedCents(winner)).toEqual([PAIR_PAYOUT_CENTS]);
});

it('honors a hold that is set while the payout is being prepared', async () => {
  const { challenge, winner } = await createScoringPair();
  await activateAccounts(winner);
  setFaults({
    findPayoutAccount: async () => {
      await editEntry(winner, challenge, { isTransferHeld: true });
      return 'succeed' as const;
    },
  });
  await advanceTo(challenge.cutoffMs);
  expect(await listReceivedCents(winner)).toEqual([]);
});

it('accepts uploads until an extended cutoff', async () => {
  const { challenge, loser } = await createScoringPair();
  await getChallengeRef(services, challenge.id).update({ cutoffMs: challenge.cutoffMs + DAY_MS });
  await advanceTo(challenge.cutoffMs + HOUR_MS);
  expect((await uploadSteps(loser, challenge, GOAL_STEPS)).met).toBe(true);
});

it('settles with a corrected total, which the phone cannot overwrite', async () => {
  const { challenge, winner } = await createScoringPair();
  const { dayResults } = await readEntry(winner, challenge);
  await editEntry(winner, challenge, {
    dayResults: dayResults.map((result) => ({ ...result, steps: 100, isCorrected: true })),
  });
  await uploadSteps(winner, challenge, GOAL_STEPS);
  await advanceTo(challenge.cutoffMs);
  expect(await readEntry(winner, challenge)).toMatchObject({
    state: 'lost',
    dayResults: [{ steps: 100, met: false }],
  });
});

it('refunds an excluded entry and settles without it', async () => {
  const { challenge, loser } = await createScoringPair();
  await editEntry(loser, challenge, { outcome: 'excluded', nextActionAt: 0 });
  await advanceTo(challenge.cutoffMs);
  expect(await listReceivedCents(loser)).toEqual([BUY_IN_CENTS]);
  expect((await readChallenge(challenge)).settlement?.poolCents).toBe(BUY_IN_CENTS);
  expect(await readParticipantCount(services, challenge.id)).toBe(1);
});

it('refuses uploads to a refunded entry', async () => {
  const { challenge, loser } = await createScoringPair();
  await editEntry(loser, challenge, { outcome: 'excluded', nextActionAt: 0 });
  await expectRefusal(uploadSteps(loser, challenge, GOAL_STEPS), 'uploads_closed');
});

it('does not also pay out a stake that is refunded while settlement runs', async () => {
  const { challenge, winner, loser } = await createScoringPair();
  await activateAccounts(winner);
  const { firestore } = services;
  const runTransaction = firestore.runTransaction.bind(firestore);
  // The first transaction closes uploads. The second writes outcomes that are already computed.
  jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockImplementationOnce(async (update) => {
      await editEntry(loser, challenge, { outcome: 'excluded', nextActionAt: 0 });
      return runTransaction(update);
    });
  await advanceTo(challenge.cutoffMs);
  await advanceBy(HOUR_MS);
  expect(await listReceivedCents(loser)).toEqual([BUY_IN_CENTS]);
  expect(await listReceivedCents(winner)).toEqual([BUY_IN_CENTS]);
});

it('sends a returned payout again and keeps one ledger event for it', async () => {
  const { challenge, winner } = await createScoringPair();
  await activateAccounts(winner);
  await advanceTo(challenge.cutoffMs);
  const { id } = await readEntry(winner, challenge);
  await services.payments.completeTransfer(`payout:${id}:0`, 'fail');
  await editEntry(winner, challenge, {
    state: 'payout_failed',
    transfer: { kind: 'payout', status: 'failed', attempt: 1, completedAt: null },
    nextActionAt: 0,
  });
  await advanceBy(0);
  expect(await listReceivedCents(winner)).toEqual([PAIR_PAYOUT_CENTS]);
  expect((await readLedger(winner)).payout).toBe(PAIR_PAYOUT_CENTS);
});

it('keeps a challenge unlisted when someone joins it', async () => {
  const { challenge } = await createGroup(1);
  await getChallengeRef(services, challenge.id).update({ isListed: false });
  await payStake(await createUser(), challenge);
  expect((await readChallenge(challenge)).isListed).toBe(false);
});

it('reopens a resolved flag whose cause persists', async () => {
  const { challenge, winner } = await createScoringPair();
  await activateAccounts(winner);
  await editEntry(winner, challenge, { isTransferHeld: true });
  await advanceTo(challenge.cutoffMs);
  await advanceBy(DAY_MS);
  const flags = getOperatorFlags(services);
  const { id } = await readEntry(winner, challenge);
  await flags.doc(`transfer_stuck:${id}`).update({ resolvedAt: services.clock.now() });
  await advanceBy(HOUR_MS);
  expect(await listDocuments(flags)).toMatchObject([{ resolvedAt: null }]);
});

describe('resetting a name', () => {
  async function createResetRacer() {
    const { challenge, guest: user } = await createPair({ type: 'race' });
    await getUserRef(services, user.id).update({ displayName: null });
    const participantRef = getParticipantRef(services, {
      challengeId: challenge.id,
      userId: user.id,
    });
    await participantRef.update({ displayName: 'Walker' });
    return { challenge, user };
  }

  it('keeps counting the steps, under the replacement name', async () => {
    const { challenge, user } = await createResetRacer();
    setTime(challenge.startMs);
    await uploadSteps(user, challenge, 4_000);
    expect(await findParticipant(user, challenge)).toMatchObject({
      displayName: 'Walker',
      totalSteps: 4_000,
    });
  });

  it('requires a new name before the next challenge', async () => {
    const { user } = await createResetRacer();
    await expectRefusal(
      joinChallenge(user, (await createGroup(1)).challenge),
      'profile_incomplete',
    );
  });

  it('shows the new name once the user has chosen one', async () => {
    const { challenge, user } = await createResetRacer();
    await callAs(user, 'updateProfile', { displayName: 'Theo', usualSteps: 6_000 });
    expect((await findParticipant(user, challenge))?.displayName).toBe('Theo');
  });

  it('stakes a payment that was already made, under the replacement name', async () => {
    const { challenge } = await createGroup(1);
    const user = await createUser();
    await joinAndPay(user, challenge);
    await getUserRef(services, user.id).update({ displayName: null });
    await confirmStake(user, challenge);
    expect((await findParticipant(user, challenge))?.displayName).toBe('Walker');
  });
});
