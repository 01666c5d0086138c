import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { PAGE_SIZE } from '@/services/paging';
import { GAP, GUTTER } from '@/theme/metrics';

import { Banner } from './Banner';
import { Placeholder, type PlaceholderShape } from './Placeholder';
import { QueryFallback } from './QueryFallback';
import { ScreenFrame } from './ScreenFrame';

interface PagedListScreenProps<Item> {
  header: ReactNode;
  /** Scrolls with the items, above them. */
  listHeader?: ReactNode;
  query: UseInfiniteQueryResult<Item[]>;
  /** Hides the loaded items for which it returns false. */
  isItemShown?: (item: Item) => boolean;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement;
  /** `card` items have a gap between them; `rows` items touch. */
  itemShape: Exclude<PlaceholderShape, 'hero'>;
  emptyView: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list that loads its next page as the user nears the end. */
export function PagedListScreen<Item>(props: PagedListScreenProps<Item>) {
  const { header, listHeader, query, getKey, renderItem, itemShape, emptyView } = props;
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(props.onRefresh ?? query.refetch);
  const items = (props.isItemShown ? query.data?.filter(props.isItemShown) : query.data) ?? [];
  const { hasNextPage, fetchNextPage } = query;
  const loadNextPage = () => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  };

  // With hidden items, the loaded pages can be too short for the user to scroll to their end.
  const needsNextPage =
    hasNextPage && items.length < PAGE_SIZE && !query.isFetching && !query.isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [needsNextPage, fetchNextPage]);

  return (
    <ScreenFrame>
      {header}
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <View style={itemShape === 'card' && styles.spaced}>
            {renderItem(item, index, items)}
          </View>
        )}
        onEndReached={loadNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        ListHeaderComponent={listHeader ? <View style={styles.spaced}>{listHeader}</View> : null}
        ListEmptyComponent={
          <View style={!listHeader && !query.isLoading && styles.empty}>
            {query.data && !hasNextPage ? (
              emptyView
            ) : (
              <QueryFallback
                query={query}
                shapes={itemShape === 'card' ? ['card', 'card', 'card'] : ['rows']}
                isCompact={Boolean(listHeader)}
              />
            )}
          </View>
        }
        ListFooterComponent={
          <View style={itemShape === 'rows' && styles.footer}>
            {query.isFetchingNextPage && <Placeholder shapes={['card']} />}
            {query.isFetchNextPageError && !query.isFetching && (
              <Banner
                tone="error"
                message={t('common.nextPageFailed')}
                action={{ label: t('common.retry'), onPress: loadNextPage }}
              />
            )}
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: GAP, gap: GAP },
  empty: { paddingTop: 2 * GUTTER },
  footer: { paddingTop: GAP },
});
