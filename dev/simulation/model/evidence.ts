import type { Challenge, Entry, LedgerEvent } from '@stakewalk/domain';

import {
  getChallengeRef,
  getEntries,
  getLedgerEvents,
  listDocuments,
  readDocument,
} from '../../../functions/src/shared/documents';
import { getOperatorFlags, type OperatorFlag } from '../../../functions/src/shared/operatorFlags';
import type { PaymentRecord, TransferRecord } from '../../functions/fakePayments';
import { createReliableProviders } from '../faultyInstance';
import { CHALLENGE_ID, type Run } from '../run';

export interface Capture {
  userId: string;
  amountCents: number;
  capturedAt: number;
}

/** What was observed during a run, and what the database and the provider hold at its end. */
export interface Evidence extends Pick<Run, 'plan' | 'calls' | 'stateChanges'> {
  challenge: Challenge | undefined;
  entries: Entry[];
  ledgerEvents: LedgerEvent[];
  flags: OperatorFlag[];
  payments: PaymentRecord[];
  captures: Capture[];
  transfers: TransferRecord[];
}

export async function collectEvidence(run: Run): Promise<Evidence> {
  const { backend, plan, calls, stateChanges } = run;
  const provider = createReliableProviders(run).payments;
  const [challenge, entries, ledgerEvents, flags, payments, transfers] = await Promise.all([
    readDocument(getChallengeRef(backend, CHALLENGE_ID)),
    listDocuments(getEntries(backend, CHALLENGE_ID)),
    listDocuments(getLedgerEvents(backend)),
    listDocuments(getOperatorFlags(backend)),
    provider.listPayments(),
    provider.listTransfers(),
  ]);
  const captures = payments.flatMap(({ userId, payment }) =>
    payment.status === 'captured' ? { userId, ...payment } : [],
  );
  const stored = { challenge, entries, ledgerEvents, flags };
  return { plan, calls, stateChanges, ...stored, payments, captures, transfers };
}
