import type { Challenge, Entry, LedgerEvent, User } from '@stakewalk/domain';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';

import {
  getChallengeRef,
  getEntryRef,
  getLedgerEvents,
  getParticipantRef,
  getUserRef,
  listDocuments,
  readDocument,
} from '../../../functions/src/shared/documents';
import { getOperatorFlags } from '../../../functions/src/shared/operatorFlags';
import { services } from './testServer';

type Identified = { id: string };

async function requireDocument<Data>(ref: DocumentReference<Data>): Promise<Data> {
  const data = await readDocument(ref);
  if (!data) throw new Error(`Document ${ref.path} does not exist`);
  return data;
}

function getKey(user: Identified, challenge: Identified) {
  return { userId: user.id, challengeId: challenge.id };
}

export function readUser({ id }: Identified): Promise<User> {
  return requireDocument(getUserRef(services, id));
}

export function readChallenge({ id }: Identified): Promise<Challenge> {
  return requireDocument(getChallengeRef(services, id));
}

export function findEntry(user: Identified, challenge: Identified) {
  return readDocument(getEntryRef(services, getKey(user, challenge)));
}

export function readEntry(user: Identified, challenge: Identified): Promise<Entry> {
  return requireDocument(getEntryRef(services, getKey(user, challenge)));
}

/** Edits an entry as the operator would, with database tools. */
export function editEntry(user: Identified, challenge: Identified, changes: Partial<Entry>) {
  return getEntryRef(services, getKey(user, challenge)).update(changes);
}

export function findParticipant(user: Identified, challenge: Identified) {
  return readDocument(getParticipantRef(services, getKey(user, challenge)));
}

export async function listFlagKinds(): Promise<string[]> {
  return (await listDocuments(getOperatorFlags(services))).map(({ kind }) => kind).sort();
}

/** A user's ledger amounts by kind. Null selects the operator's. */
export async function readLedger(user: Identified | null) {
  const events = await listDocuments(
    getLedgerEvents(services).where('userId', '==', user?.id ?? null),
  );
  const totals: Partial<Record<LedgerEvent['kind'], number>> = {};
  for (const { kind, amountCents } of events) totals[kind] = (totals[kind] ?? 0) + amountCents;
  return totals;
}

/** The amount of each refund and payout that the provider has really made to `user`. */
export async function listReceivedCents(user: Identified): Promise<number[]> {
  return (await services.payments.listTransfers())
    .filter(({ userId, result }) => userId === user.id && result.status === 'succeeded')
    .map(({ amountCents }) => amountCents);
}

/** Every document of the product, by path. The fake providers' records are left out. */
export async function dumpDatabase(): Promise<Record<string, unknown>> {
  const { firestore } = services;
  const isProduct = ({ id }: CollectionReference) => !id.startsWith('fake');
  const queries = [
    ...(await firestore.listCollections()).filter(isProduct),
    ...['entries', 'participants', 'invitees'].map((id) => firestore.collectionGroup(id)),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map((document) => [document.ref.path, document.data()])),
  );
}
