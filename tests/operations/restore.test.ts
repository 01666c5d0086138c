import { getLedgerEvents } from '../../functions/src/shared/documents';
import { HOUR_MS } from '../../functions/src/shared/durations';
import { editEntry, listReceivedCents, readEntry, readLedger } from '../support/server/queries';
import {
  activateAccounts,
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
