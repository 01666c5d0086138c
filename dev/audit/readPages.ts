import type { Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

/** Yields the documents of `query` in id order, reading at most `pageSize` at a time. */
export async function* readPages<Data>(
  query: Query<Data>,
  pageSize: number,
  transaction?: Transaction,
): AsyncGenerator<Data[]> {
  let lastSnapshot: QueryDocumentSnapshot<Data> | undefined;
  do {
    const pageQuery = (lastSnapshot ? query.startAfter(lastSnapshot) : query).limit(pageSize);
    const { docs } = await (transaction ? transaction.get(pageQuery) : pageQuery.get());
    yield docs.map((snapshot) => snapshot.data());
    lastSnapshot = docs[pageSize - 1];
  } while (lastSnapshot);
}

export async function readAllPages<Data>(
  ...parameters: Parameters<typeof readPages<Data>>
): Promise<Data[]> {
  const documents: Data[] = [];
  for await (const page of readPages(...parameters)) documents.push(...page);
  return documents;
}
