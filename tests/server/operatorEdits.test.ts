import { readParticipantCount } from '../../functions/src/challenges/participants';
import { getChallengeRef } from '../../functions/src/shared/documents';
import { DAY_MS, HOUR_MS } from '../../functions/src/shared/durations';
import {
  editEntry,
  listReceivedCents,
  readChallenge,
  readEntry,
  readLedger,
} from '../support/server/queries';
import {
  activateAccounts,
  BUY_IN_CENTS,
  createGroup,
  createScoringPair,
  createUser,
  GOAL_STEPS,
  PAIR_PAYOUT_CENTS,
  stake,
  upload,
} from '../support/server/scenarios';
import { advanceBy, advanceTo, callAs, services } from '../support/server/testServer';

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

it('accepts uploads until an extended cutoff', async () => {
  const { challenge, loser } = await createScoringPair();
  await getChallengeRef(services, challenge.id).update({ cutoffMs: challenge.cutoffMs + DAY_MS });
  await advanceTo(challenge.cutoffMs + HOUR_MS);
  expect((await upload(loser, challenge, GOAL_STEPS)).met).toBe(true);
});

it('settles with a corrected total, which the phone cannot overwrite', async () => {
  const { challenge, winner } = await createScoringPair();
  const { dayResults } = await readEntry(winner, challenge);
  await editEntry(winner, challenge, {
    dayResults: dayResults.map((result) => ({ ...result, steps: 100, isCorrected: true })),
  });
  await upload(winner, challenge, GOAL_STEPS);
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
  await stake(await createUser(), challenge);
  expect((await readChallenge(challenge)).isListed).toBe(false);
});
