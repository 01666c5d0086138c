import { type Challenge, DAY_MS, requestSchemas, type User } from '@stakewalk/domain';

import { signInUser } from '../../functions/src/auth/signInUser';
import { createChallenge } from '../../functions/src/challenges/createChallenge';
import { unavailablePayments } from '../../functions/src/unavailableServices';
import { expectRefusal, getRefusalCode } from '../support/server/assertions';
import {
  dumpDatabase,
  findEntry,
  listReceivedCents,
  readChallenge,
  readEntry,
  readLedger,
} from '../support/server/queries';
import {
  buildChallengeRequest,
  BUY_IN_CENTS,
  capturePayment,
  createGroup,
  createPair,
  createUnpaidChallenge,
  createUser,
  hostChallenge,
  joinChallenge,
  joinAndPay,
  payStake,
} from '../support/server/scenarios';
import {
  advanceBy,
  advanceTo,
  callAs,
  INITIAL_TIME_MS,
  services,
  setTime,
} from '../support/server/testServer';

function create(host: User, terms: Partial<Challenge> = {}) {
  return callAs(host, 'createChallenge', buildChallengeRequest(terms));
}

function cancel(user: User, challenge: Challenge) {
  return callAs(user, 'cancelChallenge', { challengeId: challenge.id });
}

describe('createChallenge', () => {
  it('fixes the days and the cutoff in the zone of the host', async () => {
    expect(await createUnpaidChallenge(await createUser())).toMatchObject({
      state: 'open',
      dayBoundariesMs: [Date.parse('2027-03-02T05:00Z'), Date.parse('2027-03-03T05:00Z')],
      cutoffMs: Date.parse('2027-03-03T17:00Z'),
    });
  });

  it('creates an unpaid entry for the host', async () => {
    const host = await createUser();
    const entry = await readEntry(host, await createUnpaidChallenge(host));
    expect(entry).toMatchObject({ state: 'pending_payment', stakeCents: BUY_IN_CENTS });
  });

  it.each([
    ['2027-03-01', 'start_date_out_of_range'],
    ['2027-03-02', 'accepted'],
    ['2027-03-15', 'accepted'],
    ['2027-03-16', 'start_date_out_of_range'],
  ])('on March 1, answers the start date %s with %s', async (startDate, expected) => {
    expect(await getRefusalCode(create(await createUser(), { startDate }))).toBe(expected);
  });

  it('takes today from the zone of the host', async () => {
    const call = create(await createUser(), { timeZone: 'Pacific/Auckland' });
    await expectRefusal(call, 'start_date_out_of_range');
  });

  it('refuses an unknown zone', async () => {
    await expectRefusal(create(await createUser(), { timeZone: 'Mars/Base' }), 'time_zone_unknown');
  });

  it('refuses a group goal that is not a tier', async () => {
    await expectRefusal(create(await createUser(), { goalSteps: 9_000 }), 'invalid_input');
  });

  it('refuses a user who has not finished onboarding', async () => {
    const { user } = await signInUser(services, 'new@example.com');
    await expectRefusal(create(user), 'profile_incomplete');
  });

  it('changes nothing when it is repeated, even after midnight', async () => {
    const [host, request] = [await createUser(), buildChallengeRequest()];
    await callAs(host, 'createChallenge', request);
    const before = await dumpDatabase();
    setTime(INITIAL_TIME_MS + DAY_MS);
    await callAs(host, 'createChallenge', request);
    expect(await dumpDatabase()).toEqual(before);
  });

  it('refuses the id of a challenge with other terms or another host', async () => {
    const [host, request] = [await createUser(), buildChallengeRequest()];
    await callAs(host, 'createChallenge', request);
    const changed = { ...request, buyInCents: 5_000 };
    await expectRefusal(callAs(host, 'createChallenge', changed), 'challenge_id_conflict');
    const stranger = await createUser();
    await expectRefusal(callAs(stranger, 'createChallenge', request), 'challenge_id_conflict');
  });

  it('allows 30 unsettled entries per user, also for simultaneous calls', async () => {
    const host = await createUser();
    for (let index = 0; index < 29; index++) await create(host);
    const codes = await Promise.all([getRefusalCode(create(host)), getRefusalCode(create(host))]);
    expect(codes.sort()).toEqual(['accepted', 'too_many_entries']);
  });

  it('refuses when no payment provider is connected', async () => {
    const caller = { userId: (await createUser()).id };
    const request = requestSchemas.createChallenge.parse(buildChallengeRequest());
    const call = createChallenge({ ...services, payments: unavailablePayments }, caller, request);
    await expectRefusal(call, 'payments_unavailable');
  });
});

describe('listing', () => {
  it('lists a public challenge from the stake of its host until its start', async () => {
    const host = await createUser();
    const challenge = await createUnpaidChallenge(host);
    expect(challenge.isListed).toBe(false);
    await payStake(host, challenge);
    expect((await readChallenge(challenge)).isListed).toBe(true);
    await payStake(await createUser(), challenge);
    await advanceTo(challenge.startMs);
    expect((await readChallenge(challenge)).isListed).toBe(false);
  });

  it('never lists an invite-only challenge', async () => {
    const challenge = await hostChallenge(await createUser(), { visibility: 'invite' });
    expect(challenge).toMatchObject({ isHostStaked: true, isListed: false });
  });
});

describe('cancelChallenge', () => {
  it('refunds the host in full, once', async () => {
    const { challenge, host } = await createGroup(1);
    await cancel(host, challenge);
    await cancel(host, challenge);
    expect(await readChallenge(challenge)).toMatchObject({
      state: 'canceled',
      cancelReason: 'host_canceled',
      isListed: false,
    });
    expect(await readLedger(host)).toEqual({ stake: BUY_IN_CENTS, refund: BUY_IN_CENTS });
    expect(await listReceivedCents(host)).toEqual([BUY_IN_CENTS]);
  });

  it('refuses anyone but the host', async () => {
    const { challenge, guest } = await createPair();
    await expectRefusal(cancel(guest, challenge), 'not_host');
  });

  it('refuses once another user has staked', async () => {
    const { challenge, host } = await createPair();
    await expectRefusal(cancel(host, challenge), 'others_joined');
  });

  it('refuses once another user has paid without confirming', async () => {
    const { challenge, host } = await createGroup(1);
    await joinAndPay(await createUser(), challenge);
    await expectRefusal(cancel(host, challenge), 'others_joined');
  });

  it('ignores an unpaid entry, and removes it with its payment', async () => {
    const { challenge, host } = await createGroup(1);
    const guest = await createUser();
    const { entryId } = await joinChallenge(guest, challenge);
    await cancel(host, challenge);
    await advanceBy(0);
    expect(await findEntry(guest, challenge)).toBeUndefined();
    expect(await capturePayment(entryId)).toMatchObject({ status: 'declined' });
  });

  it('refuses from the start, before the scheduler has run', async () => {
    const { challenge, host } = await createGroup(1);
    setTime(challenge.startMs);
    await expectRefusal(cancel(host, challenge), 'challenge_started');
  });
});
