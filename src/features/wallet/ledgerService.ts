import type { LedgerEvent } from '@stakewalk/domain';
import { collection, documentId, orderBy, query, where } from 'firebase/firestore/lite';

import { listDocuments } from '@/services/firebase/documents';
import type { FirebaseClient } from '@/services/firebase/firebaseClient';
import { createPagedQueryOptions } from '@/services/paging';
import { QUERY_KEYS } from '@/services/queryKeys';

/** The user's stakes, refunds and payouts, newest first. */
export function createLedgerQueryOptions({ firestore }: FirebaseClient, userId: string) {
  return createPagedQueryOptions<LedgerEvent>({
    queryKey: QUERY_KEYS.ledger,
    getCursor: ({ at, id }) => [at, id],
    fetchPage: (pageConstraints) =>
      listDocuments(
        query(
          collection(firestore, 'ledgerEvents'),
          where('userId', '==', userId),
          orderBy('at', 'desc'),
          orderBy(documentId(), 'desc'),
          ...pageConstraints,
        ),
      ),
  });
}
