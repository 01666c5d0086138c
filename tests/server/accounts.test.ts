import { type Challenge, getEndMs, type User } from '@stakewalk/domain';

import { signInUser } from '../../functions/src/auth/signInUser';
import { getUserRef, readDocument } from '../../functions/src/shared/documents';
import { expectRefusal, getRefusalCode } from '../support/server/assertions';
import { crashAfterTransactions } from '../support/server/crashes';
import { dumpDatabase, findEntry, findParticipant, readEntry } from '../support/server/queries';
import {
  capturePayment,
  createGroup,
  createPair,
  createScoringPair,
  createUnpaidChallenge,
  createUser,
  finishWalking,
  joinChallenge,
  joinAndPay,
} from '../support/server/scenarios';
import {
  advanceBy,
  advanceTo,
  callAs,
  callSignedOut,
  INITIAL_TIME_MS,
  services,
  setFaults,
} from '../support/server/testServer';

function expectBlocked(user: User, challenge: Challenge) {
  const context = { challengeId: challenge.id };
  return expectRefusal(callAs(user, 'deleteAccount'), 'deletion_blocked', context);
}

/** The paths of the documents that mention the user's id, email or name. */
async function findTraces({ id, email, displayName }: User): Promise<string[]> {
  const pattern = new RegExp([id, email, displayName].join('|'));
  return Object.entries(await dumpDatabase())
    .filter((document) => pattern.test(JSON.stringify(document)))
    .map(([path]) => path);
}

describe('updateProfile', () => {
  const profile = { displayName: 'Renamed', usualSteps: 7_000 };

  it('renames the user in unsettled challenges', async () => {
    const { challenge, guest } = await createPair();
    expect(await callAs(guest, 'updateProfile', profile)).toMatchObject(profile);
    expect((await findParticipant(guest, challenge))?.displayName).toBe('Renamed');
  });

  it('leaves settled challenges unchanged', async () => {
    const { challenge, loser } = await createScoringPair();
    await advanceTo(challenge.cutoffMs);
    await callAs(loser, 'updateProfile', profile);
    expect((await findParticipant(loser, challenge))?.displayName).toBe(loser.displayName);
  });
});

describe('deleteAccount is blocked', () => {
  it.each([
    ['upcoming', () => INITIAL_TIME_MS],
    ['running', (challenge: Challenge) => challenge.startMs],
    ['being scored', getEndMs],
  ])('by a stake in a challenge that is %s', async (_, getTimeMs) => {
    const { challenge, guest } = await createPair();
    await advanceTo(getTimeMs(challenge));
    await expectBlocked(guest, challenge);
  });

  it('by winnings that await an account', async () => {
    const { challenge, winner } = await createScoringPair();
    await advanceTo(challenge.cutoffMs);
    await expectBlocked(winner, challenge);
  });

  it('by a refund that is on its way', async () => {
    const { challenge, host } = await createGroup(1);
    setFaults({ refundPayment: 'processing' });
    await advanceTo(challenge.startMs);
    await expectBlocked(host, challenge);
  });

  it('by a captured payment that was never confirmed', async () => {
    const { challenge } = await createGroup(1);
    const user = await createUser();
    await joinAndPay(user, challenge);
    await expectBlocked(user, challenge);
  });

  it('by a lost entry whose challenge is still being settled', async () => {
    const { challenge, loser } = await createScoringPair();
    const crash = crashAfterTransactions(2);
    await advanceTo(challenge.cutoffMs);
    crash.restore();
    expect((await readEntry(loser, challenge)).state).toBe('lost');
    await expectBlocked(loser, challenge);
  });

  it('without discarding the unpaid entries', async () => {
    const { challenge, guest } = await createPair();
    const unpaidChallenge = await createUnpaidChallenge(guest);
    await expectBlocked(guest, challenge);
    expect(await findEntry(guest, unpaidChallenge)).toBeDefined();
  });
});

describe('deleteAccount', () => {
  it('leaves only the ledger amounts', async () => {
    const { challenge, host, guest } = await createPair({ type: 'race', visibility: 'invite' });
    await finishWalking(challenge, [host, guest], [[70_000], [60_123]]);
    await advanceTo(challenge.cutoffMs);
    const { id: entryId } = await readEntry(guest, challenge);
    await callAs(guest, 'deleteAccount');
    expect(await findTraces(guest)).toEqual([`ledgerEvents/stake:${entryId}`]);
    expect(JSON.stringify(await dumpDatabase())).not.toMatch(/:60123\b/);
  });

  it('removes the sign-in code and the rate limit of the address', async () => {
    const user = await createUser();
    await callSignedOut('requestCode', { email: user.email });
    await callAs(user, 'deleteAccount');
    // The remaining document is the limit of the IP address.
    expect(Object.keys(await dumpDatabase())).toEqual([expect.stringMatching(/^rateLimits\//)]);
  });

  it('removes the Auth user', async () => {
    const user = await createUser();
    await services.auth.createUser({ uid: user.id });
    await callAs(user, 'deleteAccount');
    await expect(services.auth.getUser(user.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('cancels the payment of an unpaid entry', async () => {
    const { challenge } = await createGroup(1);
    const user = await createUser();
    const { entryId } = await joinChallenge(user, challenge);
    await callAs(user, 'deleteAccount');
    expect(await capturePayment(entryId)).toMatchObject({ status: 'declined' });
  });

  it('never leaves an entry behind when the user joins at the same time', async () => {
    const { challenge } = await createGroup(1);
    const user = await createUser();
    const [deletionCode] = await Promise.all([
      getRefusalCode(callAs(user, 'deleteAccount')),
      getRefusalCode(joinChallenge(user, challenge)),
    ]);
    expect(Boolean(await findEntry(user, challenge))).toBe(deletionCode !== 'accepted');
  });
});

describe('an interrupted deletion', () => {
  let user: User;

  beforeEach(async () => {
    user = await createUser();
    jest.spyOn(services.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is down'));
    await expect(callAs(user, 'deleteAccount')).rejects.toThrow('Auth is down');
  });

  it('stops the user from hosting', async () => {
    await expectRefusal(createUnpaidChallenge(user), 'account_deleted');
  });

  it('is finished by a repeated call', async () => {
    await callAs(user, 'deleteAccount');
    expect(await findTraces(user)).toEqual([]);
  });

  it('is finished by the scheduler', async () => {
    await advanceBy(0);
    expect(await findTraces(user)).toEqual([]);
  });

  it('is finished by the next sign-in, which creates a new account', async () => {
    const { user: nextUser } = await signInUser(services, user.email);
    expect(nextUser).toMatchObject({ displayName: null, deletingAt: null });
    expect(await readDocument(getUserRef(services, user.id))).toBeUndefined();
  });
});
