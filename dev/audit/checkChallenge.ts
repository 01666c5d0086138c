import type { Challenge, Entry, LedgerEvent } from '@stakewalk/domain';

// This file imports only types, so that a defect in the product's arithmetic cannot hide itself.

const DAY_MS = 86_400_000;

export interface ChallengeRecords {
  challenge: Challenge;
  entries: Entry[];
  events: LedgerEvent[];
}

/** Cents. `stake` must equal the sum of the others. */
export type Balance = Record<LedgerEvent['kind'] | 'held' | 'owed', number>;

export function createEmptyBalance(): Balance {
  return { stake: 0, refund: 0, payout: 0, fee: 0, held: 0, owed: 0 };
}

export function checkChallenge({ challenge, entries, events }: ChallengeRecords) {
  const balance = createEmptyBalance();
  const balanceByEntryId = new Map<string | null, Balance>();
  const mismatches: string[] = [];
  for (const { id, kind, entryId, amountCents } of events) {
    if (!Number.isInteger(amountCents) || amountCents <= 0) {
      mismatches.push(`event ${id} has the amount ${amountCents}`);
    }
    const entryBalance = balanceByEntryId.get(entryId) ?? createEmptyBalance();
    balanceByEntryId.set(entryId, entryBalance);
    entryBalance[kind] += amountCents;
    balance[kind] += amountCents;
  }

  // The entries of deleted accounts are missing. They hold nothing, and their events remain.
  for (const entry of entries) {
    const recorded = balanceByEntryId.get(entry.id) ?? createEmptyBalance();
    const paidCents = recorded.refund + recorded.payout;
    const isWithdrawn = entry.outcome === 'canceled' || entry.outcome === 'excluded';
    if (isWithdrawn) balance.owed += recorded.stake - paidCents;
    else if (challenge.state === 'settled') balance.owed += (entry.payoutCents ?? 0) - paidCents;
    else balance.held += recorded.stake - paidCents;

    for (const problem of checkEntry(challenge, entry, recorded, isWithdrawn)) {
      mismatches.push(`entry of ${entry.userId} ${problem}`);
    }
  }

  const expectedFeeCents = challenge.settlement?.feeCents ?? 0;
  if (balance.fee !== expectedFeeCents) {
    mismatches.push(`the ledger's fee is ${balance.fee}, expected ${expectedFeeCents}`);
  }
  const { stake, refund, payout, fee, held, owed } = balance;
  if (stake !== refund + payout + fee + held + owed) {
    mismatches.push(`does not balance: ${formatBalance(balance)}`);
  }
  return { balance, mismatches };
}

function* checkEntry(challenge: Challenge, entry: Entry, recorded: Balance, isWithdrawn: boolean) {
  const { state, transfer, payoutCents } = entry;
  const isPaid = state !== 'pending_payment';
  // A capture of another amount is recorded as it was made, and its entry is withdrawn.
  const isStakeRecorded = isWithdrawn ? recorded.stake > 0 : recorded.stake === entry.stakeCents;
  if (isPaid ? !isStakeRecorded : recorded.stake > 0) {
    yield `is ${state} for ${entry.stakeCents}, but the ledger's stake is ${recorded.stake}`;
  }

  for (const [kind, finalState] of [
    ['refund', 'refunded'],
    ['payout', 'paid_out'],
  ] as const) {
    // A payout that the bank has returned keeps its event while it is sent again.
    const isReturned = kind === 'payout' && recorded.payout > 0 && (transfer?.attempt ?? 0) > 0;
    const expectedCents = state === finalState || isReturned ? payoutCents : 0;
    if (recorded[kind] !== expectedCents) {
      yield `is ${state}, but the ledger's ${kind} is ${recorded[kind]}, expected ${expectedCents}`;
    }
  }
  if (transfer?.kind === 'refund' && payoutCents !== recorded.stake) {
    yield `has a refund of ${payoutCents} for a stake of ${recorded.stake}`;
  }
  if (challenge.state === 'settled' && isPaid && entry.outcome === null) {
    yield 'has no outcome in a settled challenge';
  }
}

/** Describes the money that has waited for more than a day, or that no job will ever process. */
export function* findStuckMoney({ challenge, entries }: ChallengeRecords, nowMs: number) {
  const isOverdue = (dueMs: number | null) => dueMs === null || nowMs - dueMs > DAY_MS;
  const hasEnded = challenge.state === 'settled' || challenge.state === 'canceled';
  if (!hasEnded && (isOverdue(challenge.nextActionAt) || isOverdue(challenge.cutoffMs))) {
    yield `is overdue in the state ${challenge.state}`;
  }

  for (const entry of entries) {
    const { userId, state, outcome, transfer, nextActionAt } = entry;
    if (transfer && transfer.status !== 'completed') {
      if (!isOverdue(entry.owedSince ?? null) && nextActionAt !== null) continue;
      const status = entry.isTransferHeld ? 'held' : transfer.status;
      yield `owes ${userId} a ${transfer.kind} of ${entry.payoutCents} (${status})`;
    } else if (state === 'pending_payment' && outcome !== null) {
      yield `does not know whether ${userId} paid ${entry.stakeCents}`;
    } else if (state === 'staked' && (outcome !== null || hasEnded) && isOverdue(nextActionAt)) {
      yield `has no refund recorded for the stake of ${userId}`;
    }
  }
}

export function formatBalance({ stake, refund, payout, fee, held, owed }: Balance): string {
  return `stakes ${stake}, refunds ${refund}, payouts ${payout}, fees ${fee}, held ${held}, owed ${owed}`;
}
