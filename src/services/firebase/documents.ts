import { doc, getCount, getDoc, getDocs, type Query } from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';

import type { FirebaseClient } from './firebaseClient';

/** Neither Firestore Lite nor React Native's `fetch` has a timeout, and the step sync awaits reads. */
const READ_TIMEOUT_MS = 15_000;

// Only the functions write documents, with the types of `@stakewalk/domain`, so reads cast them.

export async function findDocument<Data>(
  { firestore }: FirebaseClient,
  path: string,
): Promise<Data | null> {
  const snapshot = await pTimeout(getDoc(doc(firestore, path)), READ_TIMEOUT_MS);
  return snapshot.exists() ? (snapshot.data() as Data) : null;
}

export async function listDocuments<Data>(query: Query): Promise<Data[]> {
  const snapshot = await pTimeout(getDocs(query), READ_TIMEOUT_MS);
  return snapshot.docs.map((document) => document.data() as Data);
}

export async function countDocuments(query: Query): Promise<number> {
  return (await pTimeout(getCount(query), READ_TIMEOUT_MS)).data().count;
}
