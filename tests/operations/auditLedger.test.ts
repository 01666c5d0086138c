import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { DAY_MS } from '@stakewalk/domain';

import { auditLedger } from '../../dev/audit/auditLedger';
import { getChallengeRef, getLedgerEvents } from '../../functions/src/shared/documents';
import { getOperatorFlags } from '../../functions/src/shared/operatorFlags';
import { getFixtureMember, loadFormatFixture } from '../support/server/formatFixture';
import { dumpDatabase, editEntry } from '../support/server/queries';
import { callAs, projectId, services } from '../support/server/testServer';

const paid = getFixtureMember('Paid out');
const awaiting = getFixtureMember('Awaiting account');
const active = getFixtureMember('Active host');

function audit({ laterByMs = 0, pageSize = 500 } = {}) {
  return auditLedger({ ...services, nowMs: services.clock.now() + laterByMs, pageSize });
}

function getEventRef(kind: string, { id }: { id: string }) {
  return getLedgerEvents(services).doc(`${kind}:${id}`);
}

async function copyPayoutEvent(changes: object = {}) {
  const event = await getEventRef('payout', paid.entry).get();
  await services.firestore.doc('ledgerEvents/copy').create({ ...event.data(), ...changes });
}

beforeEach(loadFormatFixture);

describe('a correct ledger', () => {
  it('balances with money in every state', async () => {
    expect(await audit()).toMatchObject({
      challengeCount: 7,
      balance: { stake: 23_850, refund: 3_750, payout: 2_450, fee: 200, held: 8_000, owed: 9_450 },
      mismatches: [],
    });
  });

  it('gives the same report with pages of two documents', async () => {
    expect(await audit({ pageSize: 2 })).toEqual(await audit());
  });

  it('balances after a winner has deleted their account', async () => {
    await callAs(paid.user, 'deleteAccount');
    expect((await audit()).mismatches).toEqual([]);
  });

  it('balances while a returned payout waits to be sent again', async () => {
    await editEntry(paid.user, paid.challenge, {
      state: 'payout_failed',
      transfer: { kind: 'payout', status: 'failed', attempt: 1, completedAt: null },
    });
    expect((await audit()).mismatches).toEqual([]);
  });

  it('is not written to', async () => {
    const before = await dumpDatabase();
    await audit();
    expect(await dumpDatabase()).toEqual(before);
  });
});

it.each<[string, () => Promise<unknown>, string]>([
  ['a missing stake event', () => getEventRef('stake', active.entry).delete(), 'stake is 0'],
  ['a missing payout event', () => getEventRef('payout', paid.entry).delete(), 'payout is 0'],
  ['a second payout event', () => copyPayoutEvent(), 'payout is 4900'],
  ['a refund beside a payout', () => copyPayoutEvent({ kind: 'refund' }), 'refund is 2450'],
  ['a payout to no entry', () => copyPayoutEvent({ entryId: 'other' }), 'does not balance'],
  [
    'a fee that is one cent off',
    () => getEventRef('fee', paid.challenge).update({ amountCents: 201 }),
    'fee is 201',
  ],
  [
    'winnings that are one cent too high',
    () => editEntry(awaiting.user, awaiting.challenge, { payoutCents: 2_451 }),
    'does not balance',
  ],
  [
    'a removed entry that held a stake',
    () =>
      services.firestore
        .doc(`challenges/${active.challenge.id}/entries/${active.user.id}`)
        .delete(),
    'does not balance',
  ],
  [
    'a removed challenge',
    () => getChallengeRef(services, active.challenge.id).delete(),
    'no document',
  ],
])('reports %s as a mismatch', async (_, corruptData, expected) => {
  await corruptData();
  expect((await audit()).mismatches).toContainEqual(expect.stringContaining(expected));
});

describe('stuck money', () => {
  it('includes winnings once they have been owed for more than a day', async () => {
    const line = expect.stringContaining(`${awaiting.user.id} a payout of 2450 (awaiting_account)`);
    expect((await audit()).stuckMoney).not.toContainEqual(line);
    expect((await audit({ laterByMs: DAY_MS })).stuckMoney).toContainEqual(line);
  });

  it('includes a payment that the provider has not reported', async () => {
    const { user } = getFixtureMember('Unresolved');
    expect((await audit()).stuckMoney).toContainEqual(expect.stringContaining(`${user.id} paid`));
  });

  it('includes a challenge that no job will process', async () => {
    await getChallengeRef(services, active.challenge.id).update({ nextActionAt: null });
    expect((await audit()).stuckMoney).toContain(
      `challenges/${active.challenge.id}: is overdue in the state active`,
    );
  });
});

it('lists a flag until the operator resolves it', async () => {
  const flagId = `transfer_failed:${getFixtureMember('Payout failed').entry.id}`;
  expect((await audit()).openFlagIds).toContain(flagId);
  await getOperatorFlags(services).doc(flagId).update({ resolvedAt: services.clock.now() });
  expect((await audit()).openFlagIds).not.toContain(flagId);
});

describe('the command', () => {
  function runCommand(...args: string[]) {
    return spawnSync(process.execPath, ['--import', 'tsx', 'dev/scripts/auditLedger.ts', ...args], {
      cwd: path.join(__dirname, '../..'),
      env: process.env,
      encoding: 'utf8',
    });
  }

  it('exits with 0 when the ledger balances, even with open flags', () => {
    expect(runCommand('--project', projectId)).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/Mismatches: 0[^]*Open flags: [1-9]/),
    });
  });

  it('exits with 1 and names the challenge on a mismatch', async () => {
    await copyPayoutEvent();
    expect(runCommand('--project', projectId)).toMatchObject({
      status: 1,
      stdout: expect.stringContaining(`challenges/${paid.challenge.id}: entry of ${paid.user.id}`),
    });
  });

  it('requires a project', () => {
    expect(runCommand()).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage') });
  });
});
