import {
  type Challenge,
  computeSettlement,
  type Entry,
  type EpochMs,
  type SettlementResult,
} from '@stakewalk/domain';

import { updateChallenge } from '../challenges/challengeState';
import { appendLedgerEvent } from '../payments/ledger';
import { getTransferChanges } from '../payments/transferIntents';
import type { Services } from '../services';
import { runConcurrently } from '../shared/concurrency';
import { getEntryRef } from '../shared/documents';
import { readScoredEntries, type ScoredEntry } from './settlementInput';

export const CHUNK_SIZE = 200;
const CHUNK_CONCURRENCY = 4;
/** The fee stays in the operator's balance, so the provider has no transfer for it. */
const FEE_PROVIDER_REF = 'retained';

interface Decision {
  entry: ScoredEntry;
  result: SettlementResult;
}

/**
 * Gives every participant an outcome, then marks the challenge settled. `isUploadClosed` must be
 * stored: it freezes the input, so that a repeated or overlapping run computes the same result.
 */
export async function settleChallenge(services: Services, challenge: Challenge): Promise<void> {
  const entries = await readScoredEntries(services, challenge);
  const { type, goalSteps, feeBps } = challenge;
  const { results, ...totals } = computeSettlement({ type, goalSteps, feeBps, entries });

  const decisions = entries.flatMap((entry, index) => {
    const result = results[index];
    return result && needsOutcome(entry, result) ? { entry, result } : [];
  });
  const chunks = Array.from({ length: Math.ceil(decisions.length / CHUNK_SIZE) }, (_, index) =>
    decisions.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
  await runConcurrently(chunks, CHUNK_CONCURRENCY, (chunk) =>
    applyChunk(services, challenge.id, chunk),
  );

  await updateChallenge(services, challenge, (_, transaction) => {
    const settledAt = services.clock.now();
    if (totals.feeCents > 0) {
      appendLedgerEvent(services, transaction, challenge, null, {
        kind: 'fee',
        amountCents: totals.feeCents,
        providerRef: FEE_PROVIDER_REF,
        at: settledAt,
      });
    }
    return { state: 'settled', settlement: { ...totals, settledAt }, nextActionAt: null };
  });
}

/** Throws if the entry has another outcome, which means that an edit has changed the input. */
function needsOutcome(
  entry: Pick<Entry, 'id' | 'outcome' | 'payoutCents'>,
  result: SettlementResult,
): boolean {
  if (entry.outcome === null) return true;
  if (entry.outcome === result.state && entry.payoutCents === result.payoutCents) return false;
  throw new Error(`The stored outcome of entry ${entry.id} differs from the computed outcome`);
}

function applyChunk(services: Services, challengeId: string, chunk: Decision[]): Promise<void> {
  const getRef = ({ entry }: Decision) =>
    getEntryRef(services, { challengeId, userId: entry.userId });
  return services.firestore.runTransaction(async (transaction) => {
    const fieldMask = ['id', 'outcome', 'payoutCents'];
    const snapshots = await transaction.getAll(...chunk.map(getRef), { fieldMask });
    const nowMs = services.clock.now();
    for (const [index, decision] of chunk.entries()) {
      // An entry is missing if another run has finished and its owner has deleted the account.
      const stored = snapshots[index]?.data();
      if (!stored || !needsOutcome(stored, decision.result)) continue;
      transaction.update(getRef(decision), getOutcomeChanges(decision, nowMs));
    }
  });
}

function getOutcomeChanges({ entry, result }: Decision, nowMs: EpochMs): Partial<Entry> {
  const { state: outcome, payoutCents } = result;
  const changes = {
    outcome,
    ...(entry.completedDayResults && { dayResults: entry.completedDayResults }),
  };
  switch (outcome) {
    case 'lost':
      return { ...changes, state: 'lost', payoutCents };
    case 'won':
      return { ...changes, state: 'won', ...getTransferChanges('payout', payoutCents, nowMs) };
    case 'refunded':
      return { ...changes, ...getTransferChanges('refund', payoutCents, nowMs) };
  }
}
