import { HOUR_MS, type User } from '@stakewalk/domain';

import { getStatsRef } from '../../functions/src/shared/documents';
import { expectRefusal } from '../support/server/assertions';
import {
  createGroup,
  createPair,
  createSubscriber,
  createUnpaidChallenge,
  createUser,
  hostChallenge,
  joinChallenge,
  payStake,
} from '../support/server/scenarios';
import { callAs, INITIAL_TIME_MS, services, setTime } from '../support/server/testServer';

function resolve(user: User, inviteCode: string) {
  return callAs(user, 'resolveInvite', { inviteCode });
}

describe('resolveInvite', () => {
  it('admits the user to an invite-only challenge', async () => {
    const { challenge } = await createGroup(1, { visibility: 'invite' });
    const guest = await createUser();
    await expectRefusal(joinChallenge(guest, challenge), 'challenge_not_found');
    expect(await resolve(guest, challenge.inviteCode)).toEqual({ challengeId: challenge.id });
    expect(await payStake(guest, challenge)).toEqual({ status: 'staked' });
  });

  it('refuses before the host has staked', async () => {
    const challenge = await createUnpaidChallenge(await createUser());
    await expectRefusal(resolve(await createUser(), challenge.inviteCode), 'challenge_not_open');
  });

  it('refuses a started challenge, except to its participants', async () => {
    const { challenge, guest } = await createPair();
    setTime(challenge.startMs);
    await expectRefusal(resolve(await createUser(), challenge.inviteCode), 'challenge_started');
    expect(await resolve(guest, challenge.inviteCode)).toEqual({ challengeId: challenge.id });
  });

  it('refuses a canceled challenge', async () => {
    const { challenge, host } = await createGroup(1);
    await callAs(host, 'cancelChallenge', { challengeId: challenge.id });
    await expectRefusal(resolve(await createUser(), challenge.inviteCode), 'challenge_canceled');
  });

  it('refuses a full challenge', async () => {
    const { challenge } = await createGroup(1);
    await getStatsRef(services, challenge.id).set({ participantCount: 10_000 });
    await expectRefusal(resolve(await createUser(), challenge.inviteCode), 'challenge_full');
  });

  it('does not know the code of a solo challenge', async () => {
    const challenge = await hostChallenge(await createSubscriber(), { type: 'solo' });
    await expectRefusal(resolve(await createUser(), challenge.inviteCode), 'invite_unknown');
  });

  it('refuses even a valid code for an hour after 20 unknown ones', async () => {
    const { challenge } = await createGroup(1);
    const user = await createUser();
    for (let index = 0; index < 20; index++) {
      await expectRefusal(resolve(user, 'AAAA2222'), 'invite_unknown');
    }
    await expectRefusal(resolve(user, challenge.inviteCode), 'invite_rate_limited', {
      retryAfterSeconds: 3_600,
    });
    setTime(INITIAL_TIME_MS + HOUR_MS);
    expect(await resolve(user, challenge.inviteCode)).toEqual({ challengeId: challenge.id });
  });
});
