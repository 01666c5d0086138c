import { HOUR_MS } from '@stakewalk/domain';

import { getLedgerEvents } from '../../functions/src/shared/documents';
import { editEntry, listReceivedCents, readEntry, readLedger } from '../support/server/queries';
import {
  activateAccounts,
  BUY_IN_CENTS,
  createGroup,
  createScoringPair,
  PAIR_PAYOUT_CENTS,
} from '../support/server/scenarios';
import { advanceBy, advanceTo, services } from '../support/server/testServer';

it('records a payout that was sent after the backup, without sending it again', async () => {
  const { challenge, winner } = await createScoringPair();
  await advanceTo(challenge.cutoffMs);
  const backup = await readEntry(winner, challenge);
  await activateAccounts(winner);
  await advanceBy(HOUR_MS);

  await editEntry(winner, challenge, backup);
  await getLedgerEvents(services).doc(`payout:${backup.id}`).delete({ exists: true });
  await advanceBy(HOUR_MS);
  expect(await listReceivedCents(winner)).toEqual([PAIR_PAYOUT_CENTS]);
  expect((await readLedger(winner)).payout).toBe(PAIR_PAYOUT_CENTS);
});

it('records a refund that was sent after the backup once the entry is excluded', async () => {
  const { challenge, users } = await createGroup(3);
  const guest = users[1];
  const backup = await readEntry(guest, challenge);
  const exclusion = { outcome: 'excluded', nextActionAt: 0 };
  await editEntry(guest, challenge, exclusion);
  await advanceBy(HOUR_MS);

  await editEntry(guest, challenge, { ...backup, ...exclusion });
  await getLedgerEvents(services).doc(`refund:${backup.id}`).delete({ exists: true });
  await advanceBy(HOUR_MS);
  expect(await listReceivedCents(guest)).toEqual([BUY_IN_CENTS]);
  expect((await readLedger(guest)).refund).toBe(BUY_IN_CENTS);
});
