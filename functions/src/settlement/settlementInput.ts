import {
  type Challenge,
  type DayResult,
  type Entry,
  findDayResult,
  isCompeting,
  type SettlementEntry,
} from '@stakewalk/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { createDayResult } from '../challenges/dayResults';
import type { Services } from '../services';
import { getEntries } from '../shared/documents';

const FIELD_NAMES = ['id', 'stakeCents', 'state', 'outcome', 'payoutCents', 'dayResults'] as const;

type StoredEntry = Pick<Entry, (typeof FIELD_NAMES)[number]>;

export interface ScoredEntry extends SettlementEntry, Pick<Entry, 'outcome' | 'payoutCents'> {
  userId: string;
  /** Every day's result, or null if the stored results are already complete and consistent. */
  completedDayResults: DayResult[] | null;
}

/** Streams the entries and keeps only what settlement needs, which bounds its memory. */
export async function readScoredEntries(
  services: Services,
  challenge: Challenge,
): Promise<ScoredEntry[]> {
  const stream = getEntries(services, challenge.id)
    .select(...FIELD_NAMES)
    .stream() as AsyncIterable<unknown> as AsyncIterable<QueryDocumentSnapshot<StoredEntry>>;
  const entries: ScoredEntry[] = [];
  for await (const snapshot of stream) {
    const entry = snapshot.data();
    if (isCompeting(entry)) entries.push(scoreEntry(challenge, snapshot.id, entry));
  }
  return entries;
}

function scoreEntry(challenge: Challenge, userId: string, entry: StoredEntry): ScoredEntry {
  // `met` is recomputed, because the operator can have corrected a total.
  const dayResults = Array.from({ length: challenge.lengthDays }, (_, dayIndex) =>
    createDayResult(
      challenge,
      entry.id,
      findDayResult(entry, dayIndex) ?? { dayIndex, steps: 0, submittedAt: null },
    ),
  );
  const isComplete = dayResults.every(({ met }, index) => entry.dayResults[index]?.met === met);
  return {
    id: entry.id,
    userId,
    stakeCents: entry.stakeCents,
    outcome: entry.outcome,
    payoutCents: entry.payoutCents,
    dailySteps: dayResults.map(({ steps }) => steps),
    finalDaySubmittedAtMs: dayResults.at(-1)?.submittedAt ?? null,
    completedDayResults: isComplete ? null : dayResults,
  };
}
