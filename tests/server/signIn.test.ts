import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@stakewalk/domain';
import { GrpcStatus } from 'firebase-admin/firestore';

import { getSignInCodeRef } from '../../functions/src/auth/signInCodes';
import { readDocument } from '../../functions/src/shared/documents';
import { expectRefusal, getRefusalCode } from '../support/server/assertions';
import { dumpDatabase, readUser } from '../support/server/queries';
import { createUser } from '../support/server/scenarios';
import {
  callSignedOut,
  INITIAL_TIME_MS,
  sentEmails,
  services,
  setTime,
} from '../support/server/testServer';

const email = 'maya@example.com';

async function requestSignInCode(address = email): Promise<string> {
  await callSignedOut('requestCode', { email: address });
  return sentEmails.at(-1)?.subject.slice(0, 6) ?? '';
}

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

function verify(code: string, address = email) {
  return callSignedOut('verifyCode', { email: address, code });
}

async function signIn(address = email): Promise<string> {
  setTime(services.clock.now() + MINUTE_MS);
  const { customToken } = await verify(await requestSignInCode(address), address);
  const payload = Buffer.from(customToken.split('.')[1] ?? '', 'base64url').toString();
  return (JSON.parse(payload) as { uid: string }).uid;
}

describe('requestCode', () => {
  it('puts the code in the subject, the text and the HTML', async () => {
    const code = await requestSignInCode();
    expect(code).toMatch(/^\d{6}$/);
    const withCode = expect.stringContaining(code);
    expect(sentEmails).toEqual([{ to: email, subject: withCode, text: withCode, html: withCode }]);
  });

  it('stores neither the code nor the address', async () => {
    const code = await requestSignInCode();
    expect(JSON.stringify(await dumpDatabase())).not.toMatch(new RegExp(`\\b${code}\\b|maya`));
  });

  it('answers the same for a known and an unknown address', async () => {
    const user = await createUser();
    expect(await callSignedOut('requestCode', { email: user.email })).toBeNull();
    expect(await callSignedOut('requestCode', { email })).toBeNull();
    const [knownText, unknownText] = sentEmails.map(({ text }) => text.slice(6));
    expect(knownText).toBe(unknownText);
  });

  it('allows one code per address in 30 seconds', async () => {
    await requestSignInCode();
    setTime(INITIAL_TIME_MS + 29 * SECOND_MS);
    await expectRefusal(requestSignInCode(), 'code_rate_limited', { retryAfterSeconds: 1 });
    setTime(INITIAL_TIME_MS + 30 * SECOND_MS);
    await requestSignInCode();
  });

  it.each([
    { maxCount: 5, period: 'hour', intervalMs: MINUTE_MS, retryAfterSeconds: 55 * 60 },
    { maxCount: 10, period: 'day', intervalMs: HOUR_MS, retryAfterSeconds: 14 * 3_600 },
  ])('allows $maxCount codes per address per $period', async (limit) => {
    for (let count = 1; count <= limit.maxCount; count++) {
      await requestSignInCode();
      setTime(INITIAL_TIME_MS + count * limit.intervalMs);
    }
    const { retryAfterSeconds } = limit;
    await expectRefusal(requestSignInCode(), 'code_rate_limited', { retryAfterSeconds });
  });

  it('allows 60 codes per IP address per hour', async () => {
    for (let index = 0; index < 60; index++) await requestSignInCode(`user${index}@example.com`);
    await expectRefusal(requestSignInCode(), 'code_rate_limited');
    expect(await callSignedOut('requestCode', { email }, '192.0.2.2')).toBeNull();
  });

  it('allows an immediate retry after the mail server fails', async () => {
    jest.spyOn(services.mailer, 'send').mockRejectedValueOnce(new Error('Connection closed'));
    await expectRefusal(requestSignInCode(), 'code_not_sent');
    await expect(verify(await requestSignInCode())).resolves.toHaveProperty('customToken');
  });
});

describe('verifyCode', () => {
  it('creates an account with no profile, payout account or subscription', async () => {
    expect(await readUser({ id: await signIn() })).toMatchObject({
      id: expect.stringMatching(/^[\da-f-]{36}$/),
      email,
      displayName: null,
      payoutStatus: 'none',
      subscriptionStatus: 'none',
    });
  });

  it('finds the same account whatever the letter case', async () => {
    expect(await signIn()).toBe(await signIn(' Maya@Example.COM '));
  });

  it('ignores an Auth user that registered the address with a password', async () => {
    const address = `${Date.now()}@example.com`;
    const { uid } = await services.auth.createUser({ email: address, password: 'a-password' });
    const userId = await signIn(address);
    expect(userId).not.toBe(uid);
    expect((await readUser({ id: userId })).email).toBe(address);
  });

  it('reports the attempts that remain after a wrong code', async () => {
    const code = await requestSignInCode();
    await expectRefusal(verify(getWrongCode(code)), 'code_wrong', { remainingAttemptCount: 4 });
  });

  it.each([
    [4, 'accepted'],
    [5, 'code_attempts_spent'],
  ])('after %i wrong guesses, answers the right code with %s', async (guessCount, expected) => {
    const code = await requestSignInCode();
    for (let index = 0; index < guessCount; index++) {
      await getRefusalCode(verify(getWrongCode(code)));
    }
    expect(await getRefusalCode(verify(code))).toBe(expected);
  });

  it('counts only five of twenty simultaneous guesses', async () => {
    const wrongCode = getWrongCode(await requestSignInCode());
    const codes = await Promise.all(
      Array.from({ length: 20 }, () => getRefusalCode(verify(wrongCode))),
    );
    expect(codes.filter((code) => code === 'code_wrong')).toHaveLength(4);
    expect(codes.filter((code) => code === 'code_attempts_spent')).toHaveLength(16);
    expect((await readDocument(getSignInCodeRef(services, email)))?.attemptCount).toBe(5);
  });

  it('gives a typed refusal when its transaction keeps being aborted', async () => {
    const code = await requestSignInCode();
    jest
      .spyOn(services.firestore, 'runTransaction')
      .mockRejectedValue({ code: GrpcStatus.ABORTED });
    await expectRefusal(verify(code), 'code_rate_limited');
  });

  it('accepts a code once, also when it arrives twice at the same time', async () => {
    const code = await requestSignInCode();
    const codes = await Promise.all([getRefusalCode(verify(code)), getRefusalCode(verify(code))]);
    expect(codes.sort()).toEqual(['accepted', 'code_used']);
  });

  it('refuses a code after ten minutes', async () => {
    const code = await requestSignInCode();
    setTime(INITIAL_TIME_MS + 10 * MINUTE_MS);
    await expectRefusal(verify(code), 'code_expired');
  });

  it('refuses a code that was sent to another address', async () => {
    await expectRefusal(verify(await requestSignInCode(), 'theo@example.com'), 'code_expired');
  });
});
