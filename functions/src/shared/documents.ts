import type {
  Challenge,
  ChallengeProgress,
  ChallengeStats,
  Entry,
  LedgerEvent,
  Participant,
  User,
} from '@stakewalk/domain';
import {
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  GrpcStatus,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

// Only the functions write documents, with the types named here, so references are cast to them.

interface Database {
  firestore: Firestore;
}

/** The two ids that locate an entry, a participant or an invitee. */
export type EntryKey = Pick<Entry, 'challengeId' | 'userId'>;

export function getCollection<Data>({ firestore }: Database, path: string) {
  return firestore.collection(path) as CollectionReference<Data>;
}

export function getUsers(database: Database) {
  return getCollection<User>(database, 'users');
}

export function getUserRef(database: Database, userId: string) {
  return getUsers(database).doc(userId);
}

export function getChallenges(database: Database) {
  return getCollection<Challenge>(database, 'challenges');
}

export function getChallengeRef(database: Database, challengeId: string) {
  return getChallenges(database).doc(challengeId);
}

export function getEntries(database: Database, challengeId: string) {
  return getCollection<Entry>(database, `challenges/${challengeId}/entries`);
}

export function getEntryRef(database: Database, { challengeId, userId }: EntryKey) {
  return getEntries(database, challengeId).doc(userId);
}

export function queryAllEntries({ firestore }: Database) {
  return firestore.collectionGroup('entries') as Query as Query<Entry>;
}

export function queryUserEntries(database: Database, userId: string) {
  return queryAllEntries(database).where('userId', '==', userId);
}

/** The entries of a challenge that are in `state` and have no outcome. */
export function queryUndecidedEntries(
  database: Database,
  challengeId: string,
  state: 'pending_payment' | 'staked',
) {
  return getEntries(database, challengeId).where('state', '==', state).where('outcome', '==', null);
}

export function getParticipantRef(database: Database, { challengeId, userId }: EntryKey) {
  return getCollection<Participant>(database, `challenges/${challengeId}/participants`).doc(userId);
}

export function getInviteeRef(database: Database, { challengeId, userId }: EntryKey) {
  const path = `challenges/${challengeId}/invitees`;
  return getCollection<{ userId: string }>(database, path).doc(userId);
}

export function getInviteCodeRef(database: Database, inviteCode: string) {
  return getCollection<{ challengeId: string }>(database, 'inviteCodes').doc(inviteCode);
}

export function getStatsRef(database: Database, challengeId: string) {
  return getCollection<ChallengeStats>(database, 'challengeStats').doc(challengeId);
}

export function getProgressRef(database: Database, challengeId: string) {
  return getCollection<ChallengeProgress>(database, 'challengeProgress').doc(challengeId);
}

export function getLedgerEvents(database: Database) {
  return getCollection<LedgerEvent>(database, 'ledgerEvents');
}

/** Reads documents of different types in one round trip. A missing document is `undefined`. */
export async function readDocuments<Data extends unknown[]>(
  reader: Firestore | Transaction,
  ...refs: { [Index in keyof Data]: DocumentReference<Data[Index]> }
): Promise<Partial<Data>> {
  const snapshots = await reader.getAll(...(refs as DocumentReference[]));
  return snapshots.map((snapshot) => snapshot.data()) as Partial<Data>;
}

export async function readDocument<Data>(ref: DocumentReference<Data>): Promise<Data | undefined> {
  return (await ref.get()).data();
}

export async function listDocuments<Data>(query: Query<Data>): Promise<Data[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

export async function countDocuments<Data>(query: Query<Data>): Promise<number> {
  return (await query.count().get()).data().count;
}

export function getErrorCode(error: unknown): string | number | undefined {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return typeof code === 'string' || typeof code === 'number' ? code : undefined;
}

/** Resolves to false if the write's document was changed, created or deleted by another writer. */
export async function tryConditionalWrite(write: Promise<unknown>): Promise<boolean> {
  const conflictCodes: unknown[] = [
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.NOT_FOUND,
  ];
  try {
    await write;
    return true;
  } catch (error) {
    if (conflictCodes.includes(getErrorCode(error))) return false;
    throw error;
  }
}
