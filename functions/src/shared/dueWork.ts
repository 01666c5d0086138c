import { type EpochMs, HOUR_MS, MINUTE_MS } from '@stakewalk/domain';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Services } from '../services';
import { runConcurrently } from './concurrency';
import { getErrorCode, tryConditionalWrite } from './documents';
import { type FlagSubject, raiseFlag } from './operatorFlags';

export const SCHEDULE_INTERVAL_MINUTES = 2;
export const SCHEDULE_TIMEOUT_MS = 9 * MINUTE_MS;
/** An item whose run died is due again after this time. It exceeds `SCHEDULE_TIMEOUT_MS`. */
export const LEASE_MS = 10 * MINUTE_MS;

/** A run reads no further page after this time, which leaves it time to finish the last one. */
const PAGING_DURATION_MS = 5 * MINUTE_MS;
const PAGE_SIZE = 500;
const MIN_RETRY_DELAY_MS = SCHEDULE_INTERVAL_MINUTES * MINUTE_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;

interface DueWork<Item> {
  query: Query<Item>;
  concurrency: number;
  /** Must leave `nextActionAt` at the time of the item's next step, or null if there is none. */
  processItem(item: Item): Promise<void>;
  getFlagSubject(item: Item): FlagSubject;
}

/** The next time to poll something that has been waiting since `sinceMs`: a tenth of its age. */
export function getRetryTimeMs(sinceMs: EpochMs, nowMs: EpochMs): EpochMs {
  const delayMs = Math.round((nowMs - sinceMs) / 10);
  return nowMs + Math.min(Math.max(delayMs, MIN_RETRY_DELAY_MS), MAX_RETRY_DELAY_MS);
}

export function logFailure({ logger }: Services, path: string, error: unknown): void {
  const stack = error instanceof Error ? error.stack : undefined;
  logger.error('Processing failed', { path, errorCode: getErrorCode(error), stack });
}

/** Processes the documents whose `nextActionAt` has passed. Returns the number that it claimed. */
export async function processDueWork<Item>(
  services: Services,
  work: DueWork<Item>,
): Promise<number> {
  const { clock } = services;
  const deadlineMs = clock.now() + PAGING_DURATION_MS;
  let claimedCount = 0;
  // A claim removes its item from the query, so each page starts at the beginning.
  while (clock.now() < deadlineMs) {
    const page = await work.query
      .where('nextActionAt', '<=', clock.now())
      .orderBy('nextActionAt')
      .limit(PAGE_SIZE)
      .get();
    await runConcurrently(page.docs, work.concurrency, async (snapshot) => {
      if (!(await claimItem(services, snapshot))) return;
      claimedCount++;
      await processClaimedItem(services, work, snapshot);
    });
    if (page.size < PAGE_SIZE) break;
  }
  return claimedCount;
}

/** The claim only avoids repeated work. Every step is also safe when two runs overlap. */
function claimItem<Item>(
  { clock }: Services,
  { ref, updateTime }: QueryDocumentSnapshot<Item>,
): Promise<boolean> {
  return tryConditionalWrite(
    ref.update({ nextActionAt: clock.now() + LEASE_MS }, { lastUpdateTime: updateTime }),
  );
}

async function processClaimedItem<Item>(
  services: Services,
  work: DueWork<Item>,
  snapshot: QueryDocumentSnapshot<Item>,
): Promise<void> {
  const item = snapshot.data();
  try {
    await work.processItem(item);
  } catch (error) {
    logFailure(services, snapshot.ref.path, error);
    await services.firestore
      .runTransaction(async (transaction) =>
        raiseFlag(services, transaction, 'processing_failed', work.getFlagSubject(item)),
      )
      .catch((flagError: unknown) => logFailure(services, snapshot.ref.path, flagError));
  }
}
