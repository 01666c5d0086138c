import { randomUUID } from 'node:crypto';

import {
  type Challenge,
  type Entry,
  MAX_UNSETTLED_ENTRY_COUNT,
  Refusal,
  type User,
} from '@stakewalk/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Services } from '../services';
import {
  countDocuments,
  type EntryKey,
  getChallengeRef,
  getEntryRef,
  getUserRef,
  queryUserEntries,
  readDocuments,
} from '../shared/documents';
import { getRetryTimeMs } from '../shared/dueWork';

/** Adds an unpaid entry. `user` must have been read in `transaction`. */
export async function createEntry(
  services: Services,
  transaction: Transaction,
  user: User,
  challenge: Challenge,
): Promise<Entry> {
  if (user.displayName === null) throw new Refusal('profile_incomplete');
  // The count needs no lock of its own: writing the user document serializes this user's joins.
  const unsettledCount = await countDocuments(
    queryUserEntries(services, user.id).where('outcome', '==', null),
  );
  if (unsettledCount >= MAX_UNSETTLED_ENTRY_COUNT) throw new Refusal('too_many_entries');

  const nowMs = services.clock.now();
  const entry: Entry = {
    id: randomUUID(),
    challengeId: challenge.id,
    challengeType: challenge.type,
    userId: user.id,
    stakeCents: challenge.buyInCents,
    paymentRef: null,
    state: 'pending_payment',
    payoutCents: null,
    joinedAt: nowMs,
    dayResults: [],
    isFinal: false,
    outcome: null,
    transfer: null,
    resultSeenAt: null,
    nextActionAt: getRetryTimeMs(nowMs, nowMs),
  };
  transaction.create(getEntryRef(services, entry), entry);
  transaction.update(getUserRef(services, user.id), { lastJoinedAt: nowMs });
  return entry;
}

/** Reads an entry with its challenge, or refuses with `entry_not_found`. */
export async function requireEntry(
  services: Services,
  key: EntryKey,
  transaction?: Transaction,
): Promise<{ entry: Entry; challenge: Challenge }> {
  const [entry, challenge] = await readDocuments(
    transaction ?? services.firestore,
    getEntryRef(services, key),
    getChallengeRef(services, key.challengeId),
  );
  if (!entry || !challenge) throw new Refusal('entry_not_found');
  return { entry, challenge };
}

type EntryChanges = Partial<Entry> | null;

/**
 * Rereads `entry` in a transaction and writes what `getChanges` returns. Returns the stored entry,
 * or null if it has been removed or replaced by the same user's next entry.
 */
export function updateEntry(
  services: Services,
  entry: Entry,
  getChanges: (current: Entry, transaction: Transaction) => EntryChanges | Promise<EntryChanges>,
): Promise<Entry | null> {
  return services.firestore.runTransaction(async (transaction) => {
    const ref = getEntryRef(services, entry);
    const current = (await transaction.get(ref)).data();
    if (current?.id !== entry.id) return null;
    const changes = await getChanges(current, transaction);
    if (changes) transaction.update(ref, changes);
    return { ...current, ...changes };
  });
}
