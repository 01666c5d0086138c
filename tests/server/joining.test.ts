import { type Challenge, getEndMs, HOUR_MS, type User } from '@stakewalk/domain';

import { readParticipantCount } from '../../functions/src/challenges/participants';
import {
  countDocuments,
  getChallengeRef,
  getLedgerEvents,
  getStatsRef,
} from '../../functions/src/shared/documents';
import { expectRefusal } from '../support/server/assertions';
import {
  findEntry,
  findParticipant,
  listFlagKinds,
  listReceivedCents,
  readChallenge,
  readEntry,
  readLedger,
} from '../support/server/queries';
import {
  BUY_IN_CENTS,
  capturePayment,
  confirmStake,
  createGroup,
  createUnpaidChallenge,
  createUser,
  createUsers,
  joinChallenge,
  joinAndPay,
  payStake,
  uploadSteps,
} from '../support/server/scenarios';
import { advanceBy, callAs, services, setFaults, setTime } from '../support/server/testServer';

let challenge: Challenge;
let host: User;
let user: User;

beforeEach(async () => {
  ({ challenge, host } = await createGroup(1));
  user = await createUser();
});

function discard(owner: User, target = challenge) {
  return callAs(owner, 'discardEntry', { challengeId: target.id });
}

describe('joinChallenge', () => {
  it('opens a payment for the buy-in, without a subscription', async () => {
    const { entryId, status } = await joinChallenge(user, challenge);
    expect(status).toBe('unpaid');
    expect(await services.payments.findPaymentRecord(entryId)).toMatchObject({
      amountCents: BUY_IN_CENTS,
      payment: { status: 'open' },
    });
  });

  it('gives a user one entry and one charge, however often they retry', async () => {
    const { entryId } = await joinChallenge(user, challenge);
    await services.payments.payStake(entryId, { kind: 'decline', message: 'Card declined' });
    await payStake(user, challenge);
    await payStake(user, challenge);
    expect(await joinChallenge(user, challenge)).toEqual({ entryId, status: 'staked' });
    expect(await readLedger(user)).toEqual({ stake: BUY_IN_CENTS });
    expect(await readParticipantCount(services, challenge.id)).toBe(2);
  });

  it('refuses before the host has staked', async () => {
    await expectRefusal(
      joinChallenge(user, await createUnpaidChallenge(host)),
      'challenge_not_open',
    );
  });

  it('refuses from the start, before the scheduler has run', async () => {
    setTime(challenge.startMs);
    await expectRefusal(joinChallenge(user, challenge), 'challenge_started');
  });

  it('cancels an unpaid payment when its owner retries after the start', async () => {
    const { entryId } = await joinChallenge(user, challenge);
    setTime(challenge.startMs);
    await expectRefusal(joinChallenge(user, challenge), 'challenge_started');
    expect(await capturePayment(entryId)).toMatchObject({ status: 'declined' });
  });

  it('refuses participant 10,001', async () => {
    await getStatsRef(services, challenge.id).set({ participantCount: 10_000 });
    await expectRefusal(joinChallenge(user, challenge), 'challenge_full');
  });

  it('refuses the 31st unsettled entry of a user', async () => {
    for (let count = 0; count < 30; count++) await createUnpaidChallenge(user);
    await expectRefusal(joinChallenge(user, challenge), 'too_many_entries');
  });

  it('replaces an entry whose payment the provider has expired', async () => {
    const { entryId } = await joinChallenge(user, challenge);
    await services.payments.cancelPayment((await readEntry(user, challenge)).paymentRef ?? '');
    expect((await joinChallenge(user, challenge)).entryId).not.toBe(entryId);
  });

  it('does not count an unpaid entry as a participant', async () => {
    await joinChallenge(user, challenge);
    expect(await readParticipantCount(services, challenge.id)).toBe(1);
    expect(await findParticipant(user, challenge)).toBeUndefined();
  });

  it('admits 200 simultaneous users with an exact count', async () => {
    const users = await createUsers(200);
    const responses = await Promise.all(users.map((guest) => payStake(guest, challenge)));
    expect(responses.filter(({ status }) => status === 'staked')).toHaveLength(200);
    expect(await readParticipantCount(services, challenge.id)).toBe(201);
    expect(await countDocuments(getLedgerEvents(services))).toBe(201);
  });

  it('never writes the challenge when a guest joins, uploads and confirms', async () => {
    const readUpdateTime = async () =>
      (await getChallengeRef(services, challenge.id).get()).updateTime;
    const updateTime = await readUpdateTime();
    await payStake(user, challenge);
    setTime(getEndMs(challenge));
    await uploadSteps(user, challenge, 100);
    await callAs(user, 'confirmResults', { challengeId: challenge.id });
    expect(await readUpdateTime()).toEqual(updateTime);
  });
});

describe('confirmStake', () => {
  it('leaves the entry unpaid until the provider reports a capture', async () => {
    await joinChallenge(user, challenge);
    expect(await confirmStake(user, challenge)).toEqual({ status: 'unpaid' });
    expect(await readLedger(user)).toEqual({});
  });

  it('records one stake when it is called twice at the same time', async () => {
    await joinAndPay(user, challenge);
    await Promise.all([confirmStake(user, challenge), confirmStake(user, challenge)]);
    expect(await readLedger(user)).toEqual({ stake: BUY_IN_CENTS });
    expect(await readParticipantCount(services, challenge.id)).toBe(2);
  });

  it('refunds and flags a captured amount that differs from the stake', async () => {
    await capturePayment((await joinChallenge(user, challenge)).entryId, 1_500);
    expect(await confirmStake(user, challenge)).toEqual({ status: 'refunding' });
    await advanceBy(0);
    expect(await readLedger(user)).toEqual({ stake: 1_500, refund: 1_500 });
    expect(await listFlagKinds()).toEqual(['amount_mismatch']);
  });

  it('counts a payment captured before the start and confirmed after it', async () => {
    await joinAndPay(user, challenge);
    setTime(challenge.startMs + HOUR_MS);
    expect(await confirmStake(user, challenge)).toEqual({ status: 'staked' });
  });

  it('refunds in full a payment captured at the start', async () => {
    const { entryId } = await joinChallenge(user, challenge);
    setTime(challenge.startMs);
    await capturePayment(entryId);
    expect(await joinChallenge(user, challenge)).toEqual({ entryId, status: 'refunding' });
    await advanceBy(0);
    expect(await readEntry(user, challenge)).toMatchObject({
      state: 'refunded',
      outcome: 'excluded',
    });
    expect(await listReceivedCents(user)).toEqual([BUY_IN_CENTS]);
  });

  it('refunds in full a payment captured after a cancellation', async () => {
    const { entryId } = await joinChallenge(user, challenge);
    await callAs(host, 'cancelChallenge', { challengeId: challenge.id });
    await capturePayment(entryId);
    expect(await confirmStake(user, challenge)).toEqual({ status: 'refunding' });
    await advanceBy(0);
    expect(await readEntry(user, challenge)).toMatchObject({
      state: 'refunded',
      outcome: 'canceled',
    });
    expect(await listReceivedCents(user)).toEqual([BUY_IN_CENTS]);
  });
});

describe('discardEntry', () => {
  it('cancels the payment and removes the entry', async () => {
    const { entryId } = await joinChallenge(user, challenge);
    await discard(user);
    expect(await findEntry(user, challenge)).toBeUndefined();
    expect(await capturePayment(entryId)).toMatchObject({ status: 'declined' });
  });

  it('lets the user join again with a new entry', async () => {
    const { entryId } = await joinChallenge(user, challenge);
    await discard(user);
    expect(await payStake(user, challenge)).toEqual({ status: 'staked' });
    expect((await readEntry(user, challenge)).id).not.toBe(entryId);
  });

  it('keeps the entry while the provider does not answer', async () => {
    await joinChallenge(user, challenge);
    setFaults({ cancelPayment: 'timeout_before' });
    await expectRefusal(discard(user), 'provider_timeout');
    expect((await readEntry(user, challenge)).state).toBe('pending_payment');
  });

  it('stakes a payment that was captured in time', async () => {
    await joinAndPay(user, challenge);
    await expectRefusal(discard(user), 'already_paid');
    expect((await readEntry(user, challenge)).state).toBe('staked');
  });

  it('does not let a participant leave', async () => {
    await expectRefusal(discard(host), 'already_paid');
  });

  it('cancels the challenge of a host who has not paid', async () => {
    const unpaidChallenge = await createUnpaidChallenge(user);
    await discard(user, unpaidChallenge);
    expect((await readChallenge(unpaidChallenge)).state).toBe('canceled');
  });
});
