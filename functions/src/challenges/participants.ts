import {
  type Challenge,
  type Entry,
  getLastUploadMs,
  isEntryShort,
  isStakeHeld,
  sumEntrySteps,
} from '@stakewalk/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Services } from '../services';
import { getParticipantRef, getProgressRef, getStatsRef, readDocument } from '../shared/documents';

// These documents are for display. The counters are incremented without being read in the
// transaction, so that simultaneous joins and uploads do not conflict.

export async function readParticipantCount(
  services: Services,
  challengeId: string,
): Promise<number> {
  return (await readDocument(getStatsRef(services, challengeId)))?.participantCount ?? 0;
}

export function addParticipant(
  services: Services,
  transaction: Transaction,
  challenge: Challenge,
  entry: Entry,
  displayName: string,
): void {
  const isRace = challenge.type === 'race';
  transaction.set(getParticipantRef(services, entry), {
    userId: entry.userId,
    displayName,
    joinedAt: entry.joinedAt,
    totalSteps: isRace ? sumEntrySteps(entry) : null,
    countedAt: isRace ? getLastUploadMs(entry) : null,
  });
  addToParticipantCount(services, transaction, challenge, 1);
  addToShortCount(services, transaction, challenge, Number(isEntryShort(entry, challenge)));
}

export function removeParticipant(
  services: Services,
  transaction: Transaction,
  challenge: Challenge,
  entry: Entry,
): void {
  transaction.delete(getParticipantRef(services, entry));
  addToParticipantCount(services, transaction, challenge, -1);
  addToShortCount(services, transaction, challenge, -Number(isEntryShort(entry, challenge)));
}

/** Publishes the change from `previous` to `entry` to the other participants. */
export function updateParticipant(
  services: Services,
  transaction: Transaction,
  challenge: Challenge,
  { previous, entry }: { previous: Entry; entry: Entry },
): void {
  if (!isStakeHeld(entry)) return;
  const totalSteps = sumEntrySteps(entry);
  if (challenge.type === 'race' && totalSteps !== sumEntrySteps(previous)) {
    transaction.update(getParticipantRef(services, entry), {
      totalSteps,
      countedAt: getLastUploadMs(entry),
    });
  }
  const delta = Number(isEntryShort(entry, challenge)) - Number(isEntryShort(previous, challenge));
  addToShortCount(services, transaction, challenge, delta);
}

function addToParticipantCount(
  services: Services,
  transaction: Transaction,
  challenge: Challenge,
  delta: number,
): void {
  const participantCount = FieldValue.increment(delta);
  transaction.set(getStatsRef(services, challenge.id), { participantCount }, { merge: true });
}

function addToShortCount(
  services: Services,
  transaction: Transaction,
  challenge: Challenge,
  delta: number,
): void {
  if (challenge.type !== 'accountability' || delta === 0) return;
  const shortCount = FieldValue.increment(delta);
  transaction.set(getProgressRef(services, challenge.id), { shortCount }, { merge: true });
}
