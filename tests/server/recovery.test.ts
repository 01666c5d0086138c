import { HOUR_MS, MINUTE_MS } from '@stakewalk/domain';

import { processChallenges } from '../../functions/src/challenges/processChallenges';
import { SCORING_POLL_MS } from '../../functions/src/settlement/scoreChallenge';
import { CHUNK_SIZE, settleChallenge } from '../../functions/src/settlement/settleChallenge';
import {
  countDocuments,
  getEntries,
  getEntryRef,
  listDocuments,
  queryUndecidedEntries,
} from '../../functions/src/shared/documents';
import { LEASE_MS } from '../../functions/src/shared/dueWork';
import { expectRefusal } from '../support/server/assertions';
import { crashAfterTransactions } from '../support/server/crashes';
import {
  dumpDatabase,
  editEntry,
  findEntry,
  listFlagKinds,
  listReceivedCents,
  readChallenge,
  readEntry,
  readLedger,
} from '../support/server/queries';
import {
  activateAccounts,
  BUY_IN_CENTS,
  capturePayment,
  confirmStake,
  createGroup,
  createPair,
  createScoringPair,
  createUnpaidChallenge,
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
  logLines,
  services,
  setFaults,
  setTime,
} from '../support/server/testServer';

describe('taking a stake', () => {
  it.each(['timeout_before', 'timeout_after'] as const)(
    'opens one payment when opening it ends in %s',
    async (fault) => {
      const { challenge } = await createGroup(1);
      const user = await createUser();
      setFaults({ openPayment: fault });
      await expectRefusal(joinChallenge(user, challenge), 'provider_timeout');
      setFaults();
      expect(await payStake(user, challenge)).toEqual({ status: 'staked' });
      const payments = await services.payments.listPayments();
      expect(payments.filter(({ userId }) => userId === user.id)).toHaveLength(1);
    },
  );

  it('finds a captured payment whose reference was never stored', async () => {
    const { challenge } = await createGroup(1);
    const user = await createUser();
    setFaults({ openPayment: 'timeout_after' });
    await expectRefusal(joinChallenge(user, challenge), 'provider_timeout');
    setFaults();
    await capturePayment((await readEntry(user, challenge)).id);
    await advanceTo(challenge.startMs);
    expect(await readEntry(user, challenge)).toMatchObject({ state: 'staked', outcome: null });
  });

  it('counts a payment within minutes if the app died before confirming it', async () => {
    const host = await createUser();
    const challenge = await createUnpaidChallenge(host);
    await joinAndPay(host, challenge);
    await advanceBy(2 * MINUTE_MS);
    expect((await readChallenge(challenge)).isListed).toBe(true);
    expect(await readLedger(host)).toEqual({ stake: BUY_IN_CENTS });
  });

  it('leaves the entry pending when the lookup times out', async () => {
    const { challenge } = await createGroup(1);
    const user = await createUser();
    await joinAndPay(user, challenge);
    setFaults({ getPayment: 'timeout_before' });
    await expectRefusal(confirmStake(user, challenge), 'provider_timeout');
    setFaults();
    expect((await joinChallenge(user, challenge)).status).toBe('staked');
  });

  it('removes an entry whose payment was canceled without an answer', async () => {
    const { challenge } = await createGroup(1);
    const user = await createUser();
    await joinChallenge(user, challenge);
    setFaults({ cancelPayment: 'timeout_after' });
    const call = callAs(user, 'discardEntry', { challengeId: challenge.id });
    await expectRefusal(call, 'provider_timeout');
    await advanceBy(HOUR_MS);
    expect(await findEntry(user, challenge)).toBeUndefined();
  });
});

describe('refunding', () => {
  it.each(['fail', 'timeout_before', 'timeout_after'] as const)(
    'keeps the refund owed after %s, and then makes it once',
    async (fault) => {
      const { challenge, host } = await createGroup(1);
      setFaults({ refundPayment: fault });
      await callAs(host, 'cancelChallenge', { challengeId: challenge.id });
      expect((await readEntry(host, challenge)).state).toBe('staked');
      expect(await readLedger(host)).toEqual({ stake: BUY_IN_CENTS });
      setFaults();
      await advanceBy(HOUR_MS);
      expect((await readEntry(host, challenge)).state).toBe('refunded');
      expect(await listReceivedCents(host)).toEqual([BUY_IN_CENTS]);
    },
  );

  it('enters the ledger only when the provider finishes processing the refund', async () => {
    const { challenge, host } = await createGroup(1);
    setFaults({ refundPayment: 'processing' });
    await callAs(host, 'cancelChallenge', { challengeId: challenge.id });
    await advanceBy(HOUR_MS);
    expect((await readLedger(host)).refund).toBeUndefined();
    const { id } = await readEntry(host, challenge);
    await services.payments.completeTransfer(`refund:${id}:0`, 'succeed');
    await advanceBy(HOUR_MS);
    expect((await readLedger(host)).refund).toBe(BUY_IN_CENTS);
  });

  // The transactions are: cancel, give the outcome, finish the challenge, check for a hold, and
  // record the refund.
  it.each([1, 2, 3, 4])(
    'finishes a cancellation that died after %i transactions',
    async (count) => {
      const { challenge, host } = await createGroup(1);
      const crash = crashAfterTransactions(count);
      const call = callAs(host, 'cancelChallenge', { challengeId: challenge.id });
      await expect(call).rejects.toThrow('Injected crash');
      crash.restore();
      await advanceBy(0);
      expect(await listReceivedCents(host)).toEqual([BUY_IN_CENTS]);
      expect(await readLedger(host)).toEqual({ stake: BUY_IN_CENTS, refund: BUY_IN_CENTS });
    },
  );
});

describe('settling', () => {
  // The transactions are: close joining, start, end, close uploads, apply the chunk, finish the
  // challenge, record the payout.
  it.each([0, 1, 2, 3, 4, 5, 6, 7])('pays once after a crash at transaction %i', async (count) => {
    const { challenge, host } = await createPair();
    await activateAccounts(host);
    setTime(challenge.startMs);
    await uploadSteps(host, challenge, GOAL_STEPS);
    const crash = crashAfterTransactions(count);
    await advanceTo(challenge.cutoffMs);
    crash.restore();
    expect(logLines.join()).toContain('Injected crash');

    await advanceBy(LEASE_MS);
    expect(await listReceivedCents(host)).toEqual([PAIR_PAYOUT_CENTS]);
    expect(await readLedger(host)).toEqual({ stake: BUY_IN_CENTS, payout: PAIR_PAYOUT_CENTS });
    expect(await readLedger(null)).toEqual({ fee: 200 });
  });

  it('computes the same shares after a crash between two chunks', async () => {
    const { challenge, winner } = await createScoringPair();
    const template = await readEntry(winner, challenge);
    const batch = services.firestore.batch();
    for (let index = 0; index < CHUNK_SIZE; index++) {
      const entry = { ...template, id: `entry-${index}`, userId: `user-${index}` };
      batch.create(getEntryRef(services, entry), index % 2 ? entry : { ...entry, dayResults: [] });
    }
    await batch.commit();
    const countUndecided = () =>
      countDocuments(queryUndecidedEntries(services, challenge.id, 'staked'));

    setTime(challenge.cutoffMs);
    const crash = crashAfterTransactions(2);
    await processChallenges(services);
    crash.restore();
    expect(await countUndecided()).toBe(2);

    setTime(challenge.cutoffMs + LEASE_MS);
    await processChallenges(services);
    const entries = await listDocuments(getEntries(services, challenge.id));
    expect(entries.filter(({ payoutCents }) => payoutCents === 3_800)).toHaveLength(101);
    expect(entries.filter(({ state }) => state === 'lost')).toHaveLength(101);
    expect(await readLedger(null)).toEqual({ fee: 20_200 });
  });

  it('changes nothing when a stale run repeats a finished settlement', async () => {
    const { challenge, winner } = await createScoringPair();
    const staleChallenge = await readChallenge(challenge);
    await activateAccounts(winner);
    await advanceTo(challenge.cutoffMs);
    const before = await dumpDatabase();
    await settleChallenge(services, staleChallenge);
    expect(await dumpDatabase()).toEqual(before);
  });

  it('refuses an upload that arrives after an early settlement has begun', async () => {
    const { challenge, loser } = await createScoringPair();
    await callAs(loser, 'confirmResults', { challengeId: challenge.id });
    const crash = crashAfterTransactions(1);
    await advanceBy(SCORING_POLL_MS);
    crash.restore();
    expect((await readEntry(loser, challenge)).outcome).toBeNull();
    await expectRefusal(uploadSteps(loser, challenge, GOAL_STEPS), 'uploads_closed');
  });

  it('stops and flags if its input was edited after a part of the result was applied', async () => {
    const { challenge, winner } = await createScoringPair();
    const crash = crashAfterTransactions(2);
    await advanceTo(challenge.cutoffMs);
    crash.restore();
    await editEntry(winner, challenge, { dayResults: [] });
    await advanceBy(LEASE_MS);
    expect((await readChallenge(challenge)).state).toBe('scoring');
    expect(await listFlagKinds()).toEqual(['processing_failed']);
  });
});
