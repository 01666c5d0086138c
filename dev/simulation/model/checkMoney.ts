import type { Evidence } from './evidence';
import type { Prediction } from './predictResult';

/** Yields a message for each violated rule about money. */
export function* checkMoney(evidence: Evidence, prediction: Prediction): Generator<string> {
  for (const userId of evidence.plan.userIds) yield* checkUser(evidence, prediction, userId);
  yield* checkLedger(evidence, prediction);

  for (const { userId, payment } of evidence.payments) {
    if (payment.status === 'open') yield `The payment of ${userId} is still open`;
  }
  for (const { userId, state } of evidence.entries) {
    const isAwaitingAccount = state === 'won' && evidence.plan.unbankedUserIds.includes(userId);
    if (!['lost', 'refunded', 'paid_out'].includes(state) && !isAwaitingAccount) {
      yield `The entry of ${userId} is stuck in the state ${state}`;
    }
  }
}

function* checkUser(evidence: Evidence, { dueByUserId }: Prediction, userId: string) {
  const chargeCount = evidence.captures.filter((capture) => capture.userId === userId).length;
  if (chargeCount > 1) yield `${userId} was charged ${chargeCount} times`;

  const due = dueByUserId.get(userId);
  const isAwaitingAccount =
    due?.kind === 'payout' && evidence.plan.unbankedUserIds.includes(userId);
  const expected = due && !isAwaitingAccount ? `${due.kind} ${due.amountCents}` : '';
  const received = evidence.transfers
    .filter((transfer) => transfer.userId === userId && transfer.result.status !== 'failed')
    .map(({ kind, amountCents }) => `${kind} ${amountCents}`)
    .join(', ');
  if (received !== expected) yield `${userId} received [${received}], expected [${expected}]`;
  if (!isAwaitingAccount) return;

  const entry = evidence.entries.find((candidate) => candidate.userId === userId);
  if (entry?.state !== 'won' || entry.payoutCents !== due.amountCents) {
    yield `No entry records that ${userId} is owed ${due.amountCents}`;
  }
  if (!evidence.flags.some((flag) => flag.userId === userId && flag.kind === 'transfer_stuck')) {
    yield `The winnings of ${userId} are stuck without a flag`;
  }
}

function* checkLedger({ captures, transfers, ledgerEvents }: Evidence, { feeCents }: Prediction) {
  const expectedRows = [
    ...captures.map(({ userId, amountCents }) => `stake ${userId} ${amountCents}`),
    ...transfers.flatMap(({ kind, userId, amountCents, result }) =>
      result.status === 'succeeded' ? `${kind} ${userId} ${amountCents} ${result.providerRef}` : [],
    ),
    ...(feeCents > 0 ? [`fee null ${feeCents}`] : []),
  ];
  const ledgerRows = ledgerEvents.map(({ kind, userId, amountCents, providerRef }) => {
    const row = `${kind} ${userId} ${amountCents}`;
    return kind === 'refund' || kind === 'payout' ? `${row} ${providerRef}` : row;
  });
  for (const row of new Set([...expectedRows, ...ledgerRows])) {
    const countRows = (rows: string[]) => rows.filter((other) => other === row).length;
    const [actualCount, expectedCount] = [countRows(ledgerRows), countRows(expectedRows)];
    if (actualCount !== expectedCount) {
      yield `The ledger has ${actualCount} of [${row}], expected ${expectedCount}`;
    }
  }
}
