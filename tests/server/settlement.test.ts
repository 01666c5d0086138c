import { type Challenge, getEndMs } from '@stakewalk/domain';

import { countDocuments, getLedgerEvents } from '../../functions/src/shared/documents';
import { listReceivedCents, readChallenge, readEntry, readLedger } from '../support/server/queries';
import {
  activateAccounts,
  BUY_IN_CENTS,
  createGroup,
  createPair,
  finishWalking,
  GOAL_STEPS,
  uploadSteps,
} from '../support/server/scenarios';
import { advanceTo, services, setTime } from '../support/server/testServer';

const MET = GOAL_STEPS;
const SHORT = GOAL_STEPS - 1;

/** Runs a challenge to its end. Returns what the ledger shows each user to have received. */
async function settleWithTotals(totals: number[][], terms: Partial<Challenge> = {}) {
  const { challenge, users } = await createGroup(totals.length, terms);
  await activateAccounts(...users);
  await finishWalking(challenge, users, totals);
  await advanceTo(challenge.cutoffMs);
  const ledgers = await Promise.all(users.map(readLedger));
  return {
    challenge: await readChallenge(challenge),
    entries: await Promise.all(users.map((user) => readEntry(user, challenge))),
    receivedCents: ledgers.map(({ payout = 0, refund = 0 }) => payout + refund),
    feeCents: (await readLedger(null)).fee,
  };
}

describe('accountability', () => {
  it('pays two of four $20 entries $38 each, with a $4 fee', async () => {
    expect(await settleWithTotals([[MET], [MET], [SHORT], [0]])).toMatchObject({
      receivedCents: [3_800, 3_800, 0, 0],
      feeCents: 400,
      entries: [{ state: 'paid_out' }, { state: 'paid_out' }, { state: 'lost' }, { state: 'lost' }],
      challenge: {
        settlement: { participantCount: 4, winnerCount: 2, forfeitedCents: 4_000, feeCents: 400 },
      },
    });
  });

  it('requires the goal on every day', async () => {
    const totals = [
      [MET, MET, MET],
      [50_000, SHORT, 50_000],
    ];
    expect((await settleWithTotals(totals, { lengthDays: 3 })).receivedCents).toEqual([3_800, 0]);
  });

  it('records a day with no upload as 0 steps', async () => {
    const { entries } = await settleWithTotals([[MET], []]);
    expect(entries[1]).toMatchObject({
      state: 'lost',
      dayResults: [{ dayIndex: 0, steps: 0, met: false, submittedAt: null }],
    });
  });

  it('adds the rounding remainder to the fee', async () => {
    const totals = [...Array.from({ length: 7 }, () => [MET]), [0]];
    const { receivedCents, feeCents } = await settleWithTotals(totals, { buyInCents: 500 });
    expect([receivedCents[0], feeCents]).toEqual([564, 52]);
  });

  it('keeps every stake as one fee event if nobody wins', async () => {
    expect(await settleWithTotals([[0], [0]])).toMatchObject({
      receivedCents: [0, 0],
      feeCents: 4_000,
    });
    expect(await countDocuments(getLedgerEvents(services).where('kind', '==', 'fee'))).toBe(1);
  });

  it('refunds everyone without a payout account or a fee if nobody loses', async () => {
    const { challenge, users } = await createGroup(2);
    await finishWalking(challenge, users, [[MET], [MET]]);
    await advanceTo(challenge.cutoffMs);
    for (const user of users) expect(await listReceivedCents(user)).toEqual([BUY_IN_CENTS]);
    expect(await readLedger(null)).toEqual({});
  });
});

describe('race', () => {
  const race = { type: 'race', buyInCents: 1_000 } as const;

  it('pays the highest total the pool less 5%', async () => {
    expect(await settleWithTotals([[40_000], [52_000], [31_000]], race)).toMatchObject({
      receivedCents: [0, 2_850, 0],
      feeCents: 150,
    });
  });

  it('ignores the goal', async () => {
    expect((await settleWithTotals([[10], [20]], race)).receivedCents).toEqual([0, 1_900]);
  });

  it('gives a tie to whoever uploaded the final day first', async () => {
    const { challenge, host, guest } = await createPair(race);
    await finishWalking(challenge, [guest], [[9_000]]);
    setTime(getEndMs(challenge) + 1);
    await uploadSteps(host, challenge, 9_000);
    await uploadSteps(guest, challenge, 9_000);
    await advanceTo(challenge.cutoffMs);
    expect(await readEntry(guest, challenge)).toMatchObject({ state: 'won', payoutCents: 1_900 });
  });

  it('ranks a missing final day last in a tie', async () => {
    const totals = [[9_000], [9_000, 0, 0]];
    expect((await settleWithTotals(totals, { ...race, lengthDays: 3 })).receivedCents).toEqual([
      0, 1_900,
    ]);
  });

  it('splits the prize among those still tied, and keeps the remainder', async () => {
    expect(await settleWithTotals([[9], [9], [9], [1]], race)).toMatchObject({
      receivedCents: [1_266, 1_266, 1_266, 0],
      feeCents: 202,
    });
  });
});
