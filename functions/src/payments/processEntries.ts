import { type Entry, isMoneyOwed, isWithdrawn } from '@stakewalk/domain';

import { updateEntry } from '../challenges/entries';
import type { Services } from '../services';
import { getChallengeRef, queryAllEntries, readDocument } from '../shared/documents';
import { getRetryTimeMs, processDueWork } from '../shared/dueWork';
import { raiseFlag } from '../shared/operatorFlags';
import { ignoreProviderTimeout } from '../shared/providers';
import { resolvePayment } from './stakePayments';
import { processTransfer } from './transfers';
import { isWithdrawnByOperator, recordOperatorRefund } from './withdrawals';

const ENTRY_CONCURRENCY = 50;

/** Resolves the payments and sends the refunds and payouts that are due. Returns their number. */
export function processEntries(services: Services): Promise<number> {
  return processDueWork(services, {
    query: queryAllEntries(services),
    concurrency: ENTRY_CONCURRENCY,
    processItem: (entry) => processEntry(services, entry),
    getFlagSubject: (entry) => entry,
  });
}

export async function processEntry(services: Services, due: Entry): Promise<void> {
  let entry: Entry | null = due;
  if (entry.state === 'pending_payment') entry = await pollPayment(services, entry);
  if (entry && isWithdrawnByOperator(entry)) entry = await recordOperatorRefund(services, entry);
  if (!entry || entry.state === 'pending_payment') return;

  if (isMoneyOwed(entry)) {
    await processTransfer(services, entry);
  } else if (entry.nextActionAt !== null) {
    await updateEntry(services, entry, (current) =>
      isMoneyOwed(current) || isWithdrawnByOperator(current) ? null : { nextActionAt: null },
    );
  }
}

async function pollPayment(services: Services, entry: Entry): Promise<Entry | null> {
  const challenge = await readDocument(getChallengeRef(services, entry.challengeId));
  if (!challenge) throw new Error(`Challenge ${entry.challengeId} is missing`);
  await ignoreProviderTimeout(resolvePayment(services, entry, challenge));

  return updateEntry(services, entry, (current, transaction) => {
    if (current.state !== 'pending_payment') return null;
    // A withdrawn entry stays unpaid only if the provider did not say whether it was captured.
    if (isWithdrawn(entry)) raiseFlag(services, transaction, 'payment_unresolved', current);
    return { nextActionAt: getRetryTimeMs(current.joinedAt, services.clock.now()) };
  });
}
