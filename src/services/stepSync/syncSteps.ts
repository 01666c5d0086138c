import { canReadSteps, type Clock, type HealthStore, type StepAccess } from '@stakewalk/domain';
import pLimit from 'p-limit';

import type { KeyValueStorage } from '../appServices';
import type { FirebaseClient } from '../firebase/firebaseClient';
import type { Participation } from '../participationService';
import { type DayTotal, readDayTotals, writeDayTotals } from './dayTotals';
import { readChallengeDays } from './readChallengeDays';
import { getStepAccess } from './stepConsent';
import { uploadDayTotal } from './uploadDayTotal';

export interface StepSyncServices {
  firebase: FirebaseClient;
  healthStore: HealthStore;
  storage: KeyValueStorage;
  clock: Clock;
}

export interface StepSyncRequest {
  userId: string;
  /** The result of `fetchCurrentParticipations`. Offline, the cached result. */
  participations: Participation[];
  isOnline: boolean;
}

export interface StepSyncResult {
  access: StepAccess;
  totals: DayTotal[];
  /** Number of totals that the server accepted. */
  uploadCount: number;
  failedReadCount: number;
}

/** Serializes access to the stored totals, so that overlapping syncs neither lose nor repeat work. */
const runExclusively = pLimit(1);

/** Reads the started challenge days from the health store, queues them and uploads the queue. */
export function syncSteps(
  services: StepSyncServices,
  request: StepSyncRequest,
): Promise<StepSyncResult> {
  return runExclusively(async () => {
    const { storage, healthStore, clock } = services;
    const { userId, participations } = request;
    const nowMs = clock.now();
    const previousTotals = (await readDayTotals(storage, userId)).filter((total) =>
      isTotalNeeded(total, participations),
    );
    const access = await getStepAccess(services, userId).catch(async (error: unknown) => {
      // Totals that are already queued do not need the health store.
      if (request.isOnline) await uploadQueue(services, userId, previousTotals);
      throw error;
    });
    const { totals, failedReadCount } = await readChallengeDays({
      healthStore,
      participations: canReadSteps(access) ? participations.filter(isSyncable) : [],
      previousTotals,
      nowMs,
    });
    sortByUrgency(totals, participations);
    await storeTotals(storage, userId, totals);
    const uploadCount = request.isOnline ? await uploadQueue(services, userId, totals) : 0;
    return { access, totals, uploadCount, failedReadCount };
  });
}

/** Returns the totals whose refusal the user has not been told about, and marks them as read. */
export function takeUnreadRefusals(storage: KeyValueStorage, userId: string): Promise<DayTotal[]> {
  return runExclusively(async () => {
    const totals = await readDayTotals(storage, userId);
    const unreadTotals = totals.filter((total) => total.hasUnreadRefusal);
    if (unreadTotals.length > 0) {
      const readTotals = totals.map((total) => ({ ...total, hasUnreadRefusal: false }));
      await storeTotals(storage, userId, readTotals);
    }
    return unreadTotals;
  });
}

/** Resolves when every sync that has been started is complete. */
export function waitForSyncs(): Promise<void> {
  return runExclusively(() => undefined);
}

/**
 * True while the entry can still need an upload. That includes an unconfirmed payment, which counts
 * if the provider captured it before the start. The cutoff is left to the server's clock.
 */
export function isSyncable({ entry, challenge }: Participation): boolean {
  return (
    entry.outcome === null &&
    entry.paymentRef !== null &&
    challenge.state !== 'canceled' &&
    !challenge.isUploadClosed
  );
}

/** A queued total outlives its challenge until the server has refused it and the user knows. */
function isTotalNeeded(total: DayTotal, participations: Participation[]): boolean {
  const entry = participations.find(({ challenge }) => challenge.id === total.challengeId)?.entry;
  return entry?.outcome === null || total.status === 'queued' || total.hasUnreadRefusal;
}

/** Earliest cutoff first, then earliest day, because a background sync can be stopped at any time. */
function sortByUrgency(totals: DayTotal[], participations: Participation[]): void {
  const cutoffMsById = new Map(
    participations.map(({ challenge }) => [challenge.id, challenge.cutoffMs]),
  );
  const getCutoffMs = (total: DayTotal) =>
    cutoffMsById.get(total.challengeId) ?? Number.MAX_SAFE_INTEGER;
  totals.sort((a, b) => getCutoffMs(a) - getCutoffMs(b) || a.dayIndex - b.dayIndex);
}

/** A failed write must not stop the uploads. The next sync reads the totals again. */
function storeTotals(storage: KeyValueStorage, userId: string, totals: DayTotal[]): Promise<void> {
  return writeDayTotals(storage, userId, totals).catch(() => undefined);
}

/** Updates `totals` in place and stores it after each answer. A failed upload stays queued. */
async function uploadQueue(
  services: StepSyncServices,
  userId: string,
  totals: DayTotal[],
): Promise<number> {
  let uploadCount = 0;
  for (const [index, total] of totals.entries()) {
    // The callable takes its user from the session, which can change while a sync runs.
    await services.firebase.auth.authStateReady();
    if (services.firebase.auth.currentUser?.uid !== userId) break;
    if (total.status !== 'queued') continue;
    const result = await uploadDayTotal(services, total).catch(() => total);
    if (result.status === 'counted') uploadCount++;
    totals[index] = result;
    await storeTotals(services.storage, userId, totals);
  }
  return uploadCount;
}
