import { type InfiniteData, infiniteQueryOptions, type QueryKey } from '@tanstack/react-query';
import { limit, type QueryConstraint, startAfter } from 'firebase/firestore/lite';

export const PAGE_SIZE = 20;

/** The last item's values of the query's `orderBy` fields. Plain values survive serialization. */
type PageCursor = (string | number | null)[];

interface PagedQuery<Item> {
  queryKey: QueryKey;
  /** Runs the Firestore query with `pageConstraints` after its own. */
  fetchPage: (pageConstraints: QueryConstraint[]) => Promise<Item[]>;
  getCursor: (item: Item) => PageCursor;
}

export function createPagedQueryOptions<Item>({
  queryKey,
  fetchPage,
  getCursor,
}: PagedQuery<Item>) {
  return infiniteQueryOptions({
    queryKey,
    initialPageParam: null as PageCursor | null,
    queryFn: ({ pageParam }) =>
      fetchPage([...(pageParam ? [startAfter(...pageParam)] : []), limit(PAGE_SIZE)]),
    getNextPageParam: (page) => {
      const lastItem = page[PAGE_SIZE - 1];
      return lastItem && getCursor(lastItem);
    },
    select: flattenPages<Item>,
  });
}

function flattenPages<Item>(data: InfiniteData<Item[], PageCursor | null>): Item[] {
  return data.pages.flat();
}
