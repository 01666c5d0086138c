import { type Challenge, DAY_MS, HOUR_MS, type User } from '@stakewalk/domain';

import { processEntry } from '../../functions/src/payments/processEntries';
import {
  listFlagKinds,
  listReceivedCents,
  readEntry,
  readLedger,
  readUser,
} from '../support/server/queries';
import {
  activateAccounts,
  BUY_IN_CENTS,
  createScoringPair,
  PAIR_PAYOUT_CENTS,
} from '../support/server/scenarios';
import { advanceBy, advanceTo, callAs, services, setFaults } from '../support/server/testServer';

let challenge: Challenge;
let winner: User;

beforeEach(async () => {
  ({ challenge, winner } = await createScoringPair());
});

async function expectPaidOnce(): Promise<void> {
  expect((await readEntry(winner, challenge)).state).toBe('paid_out');
  expect(await listReceivedCents(winner)).toEqual([PAIR_PAYOUT_CENTS]);
  expect(await readLedger(winner)).toEqual({ stake: BUY_IN_CENTS, payout: PAIR_PAYOUT_CENTS });
}

async function settleWithFault(
  sendPayout: 'fail' | 'processing' | 'timeout_before' | 'timeout_after',
) {
  await activateAccounts(winner);
  setFaults({ sendPayout });
  await advanceTo(challenge.cutoffMs);
  setFaults();
  return readEntry(winner, challenge);
}

describe('a winner without an active account', () => {
  it.each(['none', 'pending'] as const)('stays won while the account is %s', async (status) => {
    await services.payments.setPayoutStatus(winner.id, status);
    await advanceTo(challenge.cutoffMs);
    expect(await readEntry(winner, challenge)).toMatchObject({
      state: 'won',
      payoutCents: PAIR_PAYOUT_CENTS,
      transfer: { kind: 'payout', status: 'awaiting_account' },
    });
    expect(await listReceivedCents(winner)).toEqual([]);
  });

  it('is paid when the app reports the finished setup', async () => {
    await advanceTo(challenge.cutoffMs);
    await activateAccounts(winner);
    expect((await callAs(winner, 'refreshPayoutAccount')).payoutStatus).toBe('active');
    await expectPaidOnce();
  });

  it('is paid after the setup without opening the app', async () => {
    await advanceTo(challenge.cutoffMs);
    await activateAccounts(winner);
    await advanceBy(HOUR_MS);
    await expectPaidOnce();
  });

  it('raises a flag after 30 days', async () => {
    await advanceTo(challenge.cutoffMs);
    await advanceBy(29 * DAY_MS);
    expect(await listFlagKinds()).toEqual([]);
    await advanceBy(DAY_MS);
    expect(await listFlagKinds()).toEqual(['transfer_stuck']);
  });
});

describe('a failed payout', () => {
  it('moves the entry to payout_failed and raises a flag', async () => {
    expect(await settleWithFault('fail')).toMatchObject({
      state: 'payout_failed',
      transfer: { status: 'failed', attempt: 1 },
    });
    expect(await listFlagKinds()).toEqual(['transfer_failed']);
    expect((await readUser(winner)).payoutStatus).toBe('pending');
  });

  it('is not sent again before the account is fixed', async () => {
    await settleWithFault('fail');
    await advanceBy(2 * HOUR_MS);
    expect((await readEntry(winner, challenge)).state).toBe('payout_failed');
    expect(await services.payments.listTransfers()).toHaveLength(1);
  });

  it('is retried after the fix without opening the app', async () => {
    await settleWithFault('fail');
    await activateAccounts(winner);
    await advanceBy(HOUR_MS);
    await expectPaidOnce();
  });
});

describe('a payout with an unknown result', () => {
  it.each(['timeout_before', 'timeout_after'] as const)(
    'keeps its attempt after %s, and is paid once',
    async (fault) => {
      expect(await settleWithFault(fault)).toMatchObject({
        state: 'won',
        transfer: { status: 'pending', attempt: 0 },
      });
      expect(await readLedger(winner)).toEqual({ stake: BUY_IN_CENTS });
      await advanceBy(HOUR_MS);
      await expectPaidOnce();
    },
  );

  it('is recorded even if the account was closed after the money moved', async () => {
    await settleWithFault('timeout_after');
    await services.payments.setPayoutStatus(winner.id, 'none');
    await advanceBy(HOUR_MS);
    await expectPaidOnce();
  });

  it('enters the ledger only when the provider finishes processing it', async () => {
    const { id } = await settleWithFault('processing');
    await advanceBy(HOUR_MS);
    expect(await readLedger(winner)).toEqual({ stake: BUY_IN_CENTS });
    await services.payments.completeTransfer(`payout:${id}:0`, 'succeed');
    await advanceBy(HOUR_MS);
    await expectPaidOnce();
  });

  it('raises a flag after a day', async () => {
    await settleWithFault('processing');
    await advanceBy(DAY_MS);
    expect(await listFlagKinds()).toEqual(['transfer_stuck']);
  });
});

describe('overlapping runs', () => {
  it('pay once when the second run overtakes the first', async () => {
    await advanceTo(challenge.cutoffMs);
    await activateAccounts(winner);
    setFaults({
      sendPayout: async () => {
        setFaults();
        await callAs(winner, 'refreshPayoutAccount');
        return 'succeed' as const;
      },
    });
    await advanceBy(HOUR_MS);
    await expectPaidOnce();
  });

  it('ignore the failure of an attempt that a later attempt has replaced', async () => {
    await advanceTo(challenge.cutoffMs);
    const staleEntry = await readEntry(winner, challenge);
    await activateAccounts(winner);
    setFaults({ sendPayout: 'fail' });
    await callAs(winner, 'refreshPayoutAccount');
    await activateAccounts(winner);
    setFaults({ sendPayout: 'timeout_after' });
    await callAs(winner, 'refreshPayoutAccount');
    setFaults();
    await processEntry(services, staleEntry);
    await advanceBy(HOUR_MS);
    await expectPaidOnce();
  });
});
