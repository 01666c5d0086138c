import { randomUUID } from 'node:crypto';

import { type CallableName } from '@stakewalk/domain';
import fc from 'fast-check';

import { CALLABLE_NAMES, invokeCallable } from '../../functions/src/callables';
import { expectRefusal, getRefusalCode } from '../support/server/assertions';
import { crashAfterTransactions } from '../support/server/crashes';
import { dumpDatabase } from '../support/server/queries';
import {
  buildChallengeRequest,
  createGroup,
  createScoringPair,
  createSubscriber,
  createUnpaidChallenge,
  createUser,
  uploadSteps,
} from '../support/server/scenarios';
import {
  advanceTo,
  callAs,
  callSignedOut,
  logLines,
  services,
  setTime,
} from '../support/server/testServer';

const ACCOUNT_CALLABLE_NAMES = CALLABLE_NAMES.filter(
  (name) => name !== 'requestCode' && name !== 'verifyCode',
);

function buildRequest(name: CallableName, challengeId: string = randomUUID()): object {
  const requests: Record<CallableName, object> = {
    requestCode: { email: 'maya@example.com' },
    verifyCode: { email: 'maya@example.com', code: '123456' },
    updateProfile: { displayName: 'Maya', usualSteps: 6_000 },
    createChallenge: buildChallengeRequest(),
    resolveInvite: { inviteCode: 'AAAA2222' },
    joinChallenge: { challengeId },
    confirmStake: { challengeId },
    discardEntry: { challengeId },
    cancelChallenge: { challengeId },
    submitDayResult: { challengeId, dayIndex: 0, steps: 9_000 },
    confirmResults: { challengeId },
    markResultSeen: { challengeId },
    refreshPayoutAccount: {},
    refreshSubscription: {},
    deleteAccount: {},
  };
  return requests[name];
}

describe.each(ACCOUNT_CALLABLE_NAMES)('%s', (name) => {
  it('refuses a signed-out user', async () => {
    await expectRefusal(callSignedOut(name, buildRequest(name)), 'not_signed_in');
  });

  it('refuses a token from another sign-in provider', async () => {
    const token = { userId: (await createUser()).id, signInProvider: 'password' };
    const call = invokeCallable(services, name, { ipAddress: '', token }, buildRequest(name));
    await expectRefusal(call, 'not_signed_in');
  });

  it('refuses the token of a deleted account', async () => {
    const user = await createUser();
    await callAs(user, 'deleteAccount');
    await expectRefusal(callAs(user, name, buildRequest(name)), 'account_deleted');
  });
});

it.each([
  ['joinChallenge', 'challenge_not_found'],
  ['confirmStake', 'entry_not_found'],
  ['discardEntry', 'accepted'],
  ['cancelChallenge', 'not_host'],
  ['submitDayResult', 'entry_not_found'],
  ['confirmResults', 'entry_not_found'],
  ['markResultSeen', 'entry_not_found'],
] as const)('%s by a stranger answers %s and changes no entry', async (name, expected) => {
  const challenge = await createUnpaidChallenge(await createUser(), { visibility: 'invite' });
  const stranger = await createUser();
  const before = await dumpDatabase();
  const call = callAs(stranger, name, buildRequest(name, challenge.id));
  expect(await getRefusalCode(call)).toBe(expected);
  expect(await dumpDatabase()).toEqual(before);
});

it.each(['confirmStake', 'discardEntry', 'submitDayResult', 'confirmResults'] as const)(
  '%s cannot name the entry of another participant',
  async (name) => {
    const { challenge, winner, loser } = await createScoringPair();
    const request = { ...buildRequest(name, challenge.id), userId: winner.id };
    await expectRefusal(callAs(loser, name, request), 'invalid_input');
  },
);

describe('malformed input', () => {
  /** No field of any request accepts these values. */
  const invalidValue = fc.oneof(
    fc.constantFrom(null, undefined, true, NaN, Infinity, 2 ** 53, '', '../users/\u0000'),
    fc.integer({ max: -1 }),
    fc.integer().map((value) => value + 0.5),
    fc.array(fc.anything({ maxDepth: 1 })),
    fc.object({ maxDepth: 1 }),
    fc.string({ minLength: 1 }).map((text) => `#${text.replace(/\w/g, '!')}`.repeat(20_000)),
  );
  const privilegedFieldNames = ['userId', 'hostId', 'feeBps', 'subscriptionStatus', 'payoutStatus'];

  it.each(CALLABLE_NAMES)('%s refuses it and changes nothing', async (name) => {
    const { challenge, host } = await createGroup(1);
    setTime(challenge.startMs - 1);
    const request = buildRequest(name, challenge.id);
    const fieldName = fc.constantFrom(...Object.keys(request), ...privilegedFieldNames);
    const malformedRequest = fc.oneof(
      fc.oneof(fc.constant(null), fc.string(), fc.double(), fc.array(fc.anything())),
      fc.tuple(fieldName, invalidValue).map(([key, value]) => ({ ...request, [key]: value })),
    );
    const before = await dumpDatabase();
    await fc.assert(
      fc.asyncProperty(malformedRequest, async (data) => {
        const code = await getRefusalCode(callAs(host, name, data));
        expect(['invalid_input', 'time_zone_unknown']).toContain(code);
      }),
      { seed: 20270301, numRuns: 200 },
    );
    expect(await dumpDatabase()).toEqual(before);
  });

  it.each<[CallableName, string, number, number]>([
    ['updateProfile', 'usualSteps', 0, 100_000],
    ['createChallenge', 'buyInCents', 500, 50_000],
    ['createChallenge', 'goalSteps', 5_000, 12_000],
    ['createChallenge', 'lengthDays', 1, 14],
  ])('%s refuses a %s outside %i to %i', async (name, fieldName, min, max) => {
    const user = await createUser();
    const before = await dumpDatabase();
    const value = fc.oneof(fc.integer({ max: min - 1 }), fc.integer({ min: max + 1 }));
    await fc.assert(
      fc.asyncProperty(value, (number) =>
        expectRefusal(
          callAs(user, name, { ...buildRequest(name), [fieldName]: number }),
          'invalid_input',
        ),
      ),
      { seed: 20270301, examples: [[min - 1], [max + 1]] },
    );
    expect(await dumpDatabase()).toEqual(before);
  });

  it.each([
    { buyInCents: 2_050 },
    { lengthDays: 2 },
    { visibility: 'private' },
    { type: 'solo', buyInCents: 99 },
    { type: 'solo', buyInCents: 100_001 },
    { type: 'solo', goalSteps: 999 },
    { type: 'solo', goalSteps: 50_001 },
    { type: 'solo', visibility: 'public' },
  ])('createChallenge refuses the terms %j', async (terms) => {
    const call = callAs(await createSubscriber(), 'createChallenge', buildChallengeRequest(terms));
    await expectRefusal(call, 'invalid_input');
  });

  it('answers any start date and zone with a typed result', async () => {
    const host = await createUser();
    const startDate = fc.date({ noInvalidDate: true }).map((d) => d.toISOString().slice(0, 10));
    const timeZone = fc.oneof(fc.string(), fc.constantFrom('UTC', 'local', 'system', '+05:30'));
    await fc.assert(
      fc.asyncProperty(fc.record({ startDate, timeZone }), async (terms) => {
        const call = callAs(host, 'createChallenge', buildChallengeRequest(terms));
        expect(await getRefusalCode(call)).toMatch(/invalid_input|out_of_range|zone_unknown/);
      }),
      { seed: 20270301 },
    );
  });
});

describe('logs', () => {
  it('omit the address and the code when the mail server rejects a message', async () => {
    jest
      .spyOn(services.mailer, 'send')
      .mockImplementation(({ to, subject }) => Promise.reject(new Error(`550 ${to} ${subject}`)));
    await getRefusalCode(callSignedOut('requestCode', { email: 'maya@example.com' }));
    expect(logLines).toEqual(['{"message":"Sign-in email failed"}']);
  });

  it('omit the error message of a provider', async () => {
    const user = await createUser();
    jest.spyOn(services.payments, 'findPayoutAccount').mockRejectedValue(new Error(user.email));
    await expectRefusal(callAs(user, 'refreshPayoutAccount'), 'provider_timeout');
    expect(logLines).toEqual([
      '{"message":"Provider call failed","operation":"findPayoutAccount"}',
    ]);
  });

  it('omit step counts when a total is refused and a settlement fails', async () => {
    const { challenge, winner } = await createScoringPair();
    await uploadSteps(winner, challenge, 43_210);
    await getRefusalCode(uploadSteps(winner, challenge, 654_321));
    crashAfterTransactions(1);
    await advanceTo(challenge.cutoffMs);
    expect(logLines).not.toEqual([]);
    expect(logLines.join()).not.toMatch(/\b(43210|654321)\b|@example/);
  });
});
