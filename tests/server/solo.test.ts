import { type Challenge, DAY_MS, type User } from '@stakewalk/domain';

import { unavailableSubscriptions } from '../../functions/src/unavailableServices';
import { refreshSubscription } from '../../functions/src/users/refreshSubscription';
import { expectRefusal } from '../support/server/assertions';
import { readChallenge, readLedger, readUser } from '../support/server/queries';
import {
  createSubscriber,
  createUnpaidChallenge,
  createUser,
  finishWalking,
  hostChallenge,
  joinChallenge,
} from '../support/server/scenarios';
import {
  advanceTo,
  callAs,
  INITIAL_TIME_MS,
  services,
  setFaults,
  setTime,
} from '../support/server/testServer';

const solo = { type: 'solo', buyInCents: 3_750, goalSteps: 6_500 } as const;

async function finishSolo(user: User, challenge: Challenge, steps: number) {
  await finishWalking(challenge, [user], [[steps]]);
  await advanceTo(challenge.cutoffMs);
}

describe('creating a solo challenge', () => {
  it('is private, starts tomorrow, and takes cents and a custom goal', async () => {
    expect(await hostChallenge(await createSubscriber(), solo)).toMatchObject({
      ...solo,
      visibility: 'private',
      startDate: '2027-03-02',
      isListed: false,
    });
  });

  it.each(['none', 'past_due', 'canceled'] as const)(
    'refuses when the provider reports %s, whatever the user document says',
    async (status) => {
      const user = await createSubscriber();
      await callAs(user, 'refreshSubscription');
      await services.subscriptions.setSubscription(user.id, { status, endsAt: null });
      await expectRefusal(createUnpaidChallenge(user, solo), 'subscription_required');
    },
  );

  it('refuses when the provider does not answer', async () => {
    setFaults({ getSubscription: 'timeout_before' });
    await expectRefusal(createUnpaidChallenge(await createSubscriber(), solo), 'provider_timeout');
  });

  it('admits nobody else', async () => {
    const challenge = await hostChallenge(await createSubscriber(), solo);
    await expectRefusal(joinChallenge(await createUser(), challenge), 'challenge_not_found');
  });
});

describe('finishing a solo challenge', () => {
  it('refunds the stake when the goal is met, even after the subscription has lapsed', async () => {
    const user = await createSubscriber();
    const challenge = await hostChallenge(user, solo);
    await services.subscriptions.setSubscription(user.id, { status: 'canceled', endsAt: null });
    await callAs(user, 'refreshSubscription');
    await finishSolo(user, challenge, 6_500);
    expect(await readLedger(user)).toEqual({ stake: 3_750, refund: 3_750 });
  });

  it('forfeits the stake to the operator when a day is missed', async () => {
    const user = await createSubscriber();
    await finishSolo(user, await hostChallenge(user, solo), 6_499);
    expect(await readLedger(user)).toEqual({ stake: 3_750 });
    expect(await readLedger(null)).toEqual({ fee: 3_750 });
  });

  it('cancels a challenge whose stake was never paid', async () => {
    const challenge = await createUnpaidChallenge(await createSubscriber(), solo);
    await advanceTo(challenge.startMs);
    expect((await readChallenge(challenge)).state).toBe('canceled');
  });
});

describe('refreshSubscription', () => {
  it('keeps a subscription without renewal active until its end', async () => {
    const user = await createUser();
    const endsAt = INITIAL_TIME_MS + DAY_MS;
    await services.subscriptions.setSubscription(user.id, { status: 'active', endsAt });
    await callAs(user, 'refreshSubscription');
    expect(await readUser(user)).toMatchObject({
      subscriptionStatus: 'active',
      subscriptionEndsAt: endsAt,
    });
    setTime(endsAt);
    expect((await callAs(user, 'refreshSubscription')).subscriptionStatus).toBe('canceled');
  });

  it('refuses when no billing provider is connected', async () => {
    const caller = { userId: (await createUser()).id };
    const call = refreshSubscription(
      { ...services, subscriptions: unavailableSubscriptions },
      caller,
    );
    await expectRefusal(call, 'subscriptions_unavailable');
  });
});
