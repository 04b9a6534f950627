import type { Page } from '@hongdee/contract/schemas/common';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

export interface ListItem {
  id: string;
}

export function listCachedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  const data = queryClient.getQueryData<InfiniteData<Page<Item>>>(queryKey);
  return data?.pages.flatMap((page) => page.items) ?? [];
}

function updatePages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueryData<InfiniteData<Page<Item>>>(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, pageIndex) => ({ ...page, items: updateItems(page.items, pageIndex) })),
      },
    // One changed item does not make the rest of the list any fresher.
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
  );
}

export function updateCachedItem<Item extends ListItem>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  itemId: string,
  updateItem: (item: Item) => Item,
): void {
  updatePages<Item>(queryClient, queryKey, (items) =>
    items.map((item) => (item.id === itemId ? updateItem(item) : item)),
  );
}

export function prependCachedItem<Item extends ListItem>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  newItem: Item,
): void {
  updatePages<Item>(queryClient, queryKey, (items, pageIndex) =>
    pageIndex === 0 ? [newItem, ...items] : items,
  );
}
