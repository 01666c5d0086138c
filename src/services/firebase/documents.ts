import { doc, getDoc, getDocs, type Query } from 'firebase/firestore/lite';

import type { FirebaseClient } from './firebaseClient';

// Only the functions write documents, with the types of `@stakewalk/domain`, so reads cast them.

export async function findDocument<Data>(
  { firestore }: FirebaseClient,
  path: string,
): Promise<Data | null> {
  const snapshot = await getDoc(doc(firestore, path));
  return snapshot.exists() ? (snapshot.data() as Data) : null;
}

export async function listDocuments<Data>(query: Query): Promise<Data[]> {
  const snapshot = await getDocs(query);
  return snapshot.docs.map((document) => document.data() as Data);
}
