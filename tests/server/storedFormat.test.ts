import { DAY_MS } from '@stakewalk/domain';

import { auditLedger } from '../../dev/audit/auditLedger';
import {
  FIXTURE_CHALLENGES,
  FIXTURE_ENTRIES,
  FIXTURE_USERS,
  getFixtureMember,
  loadFormatFixture,
} from '../support/server/formatFixture';
import { listReceivedCents } from '../support/server/queries';
import { activateAccounts, GOAL_STEPS, uploadSteps } from '../support/server/scenarios';
import { advanceBy, services, setTime } from '../support/server/testServer';

async function driveToCompletion(): Promise<void> {
  await loadFormatFixture();
  await activateAccounts(...FIXTURE_USERS);
  const processingEntry = getFixtureMember('Payout processing').entry;
  await services.payments.completeTransfer(`payout:${processingEntry.id}:0`, 'succeed');
  await advanceBy(DAY_MS);

  const active = getFixtureMember('Active host');
  await uploadSteps(active.user, active.challenge, GOAL_STEPS, 1);
  await uploadSteps(active.user, active.challenge, GOAL_STEPS, 2);
  const open = getFixtureMember('Unconfirmed');
  setTime(open.challenge.startMs);
  await uploadSteps(open.user, open.challenge, GOAL_STEPS);
  await advanceBy(2 * DAY_MS);
}

describe('the format 1 fixture', () => {
  it('has a challenge in every state', () => {
    expect(new Set(FIXTURE_CHALLENGES.map(({ state }) => state))).toEqual(
      new Set(['open', 'active', 'scoring', 'settled', 'canceled']),
    );
  });

  it('has money in every state', () => {
    const states = FIXTURE_ENTRIES.map(({ state, outcome, transfer }) =>
      [state, outcome, transfer?.status].filter(Boolean).join(' '),
    );
    expect(new Set(states)).toEqual(
      new Set([
        'pending_payment',
        'pending_payment excluded',
        'staked',
        'staked refunded pending',
        'staked canceled failed',
        'refunded refunded completed',
        'won won pending',
        'won won awaiting_account',
        'payout_failed won failed',
        'paid_out won completed',
        'lost lost',
      ]),
    );
  });

  it('ends with everyone paid once', async () => {
    await driveToCompletion();
    const receivedCents = await Promise.all(
      FIXTURE_USERS.map(async (user) => [user.displayName, await listReceivedCents(user)]),
    );
    expect(Object.fromEntries(receivedCents)).toEqual({
      'Paid out': [2_450],
      'Awaiting account': [2_450],
      'Payout failed': [2_450],
      'Payout processing': [2_450],
      Lost: [],
      Unresolved: [2_000],
      'Refund failed': [2_000],
      Refunded: [3_750],
      'Refund pending': [100],
      'Race leader': [1_900],
      'Race second': [],
      'Active host': [3_800],
      'Active guest': [],
      'Open host': [],
      Unconfirmed: [3_800],
      Unpaid: [],
      'No payment reference': [],
    });
  });

  it('ends with a balanced ledger and nothing held or owed', async () => {
    await driveToCompletion();
    const report = await auditLedger({ ...services, nowMs: services.clock.now() });
    expect(report).toMatchObject({
      balance: { stake: 27_850, fee: 700, held: 0, owed: 0 },
      mismatches: [],
      stuckMoney: [],
    });
  });
});
