import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ListItem } from '@/app/queries/list-cache';
import type { ListQueryState } from '@/app/queries/query-state';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { OfflineBanner } from './OfflineBanner';
import { QueryContent } from './QueryContent';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  query: ListQueryState<Item>;
  /** Rows are recycled, so a row's state must not depend on its item. */
  renderItem: (item: Item) => ReactNode;
  /** Selects the rows, when `header` shows the other items. */
  filterItem?: (item: Item) => boolean;
  header?: ReactNode;
  /** Shown when the query has no items. */
  emptyState: ReactNode;
}

/** A list with its loading, error, empty and offline states, pull-to-refresh and paging. */
export function PagedList<Item extends ListItem>({
  query,
  renderItem,
  filterItem,
  header,
  emptyState,
}: PagedListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query);

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // `fetchNextPage` would cancel a refresh in progress, and the list reports its end only once.
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage();
  }

  return (
    <QueryContent query={query}>
      {(items) => (
        <FlashList
          data={filterItem ? items.filter(filterItem) : items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
          ListHeaderComponent={
            <View style={styles.header}>
              {/* Makes `gap` the top margin of the first element, and no margin when there is none. */}
              <View />
              <OfflineBanner query={query} />
              {header}
              {items.length === 0 && emptyState}
            </View>
          }
          ListFooterComponent={
            query.isFetchingNextPage ? <ActivityIndicator color={colors.brand} style={styles.item} /> : null
          }
          onEndReached={() => void loadNextPage()}
          refreshControl={refreshControl}
          // The default would keep a new first item above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingTop: spacing.xs, paddingBottom: insets.bottom + spacing.lg }}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg },
  item: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
