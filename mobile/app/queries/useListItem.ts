import { useEffect, useState } from 'react';

import type { ListItem } from './list-cache';
import type { ListQueryState, QueryState } from './query-state';

/**
 * Reads one item from its list, so a detail screen opens from the cache. For an item that is not there,
 * it refreshes the list and then loads further pages. `data` is null once the item is known not to exist.
 */
export function useListItem<Item extends ListItem>(
  listQuery: ListQueryState<Item>,
  itemId: string,
): QueryState<Item | null> {
  const { data: items, error, isFetching, dataUpdatedAt, hasNextPage, refetch, fetchNextPage } = listQuery;
  const [initialUpdateTime] = useState(dataUpdatedAt);
  const item = items?.find(({ id }) => id === itemId);
  const isRefreshed = dataUpdatedAt !== initialUpdateTime;
  const isMissing = !item && !isFetching && !error;

  useEffect(() => {
    if (isMissing && !isRefreshed) void refetch();
    else if (isMissing && hasNextPage) void fetchNextPage();
  }, [isMissing, isRefreshed, hasNextPage, items, refetch, fetchNextPage]);

  const data = isMissing && isRefreshed && !hasNextPage ? null : item;
  return { data, error, isFetching, dataUpdatedAt, refetch };
}
