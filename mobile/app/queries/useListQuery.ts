import type { Page } from '@hongdee/contract/schemas/common';
import { type InfiniteData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';

import { useUserRuntime } from '@/app/runtime/runtime-context';
import type { HttpClient } from '@/app/services/http-client';

import type { ListItem } from './list-cache';
import type { ListQueryState } from './query-state';

/** An item can be on two pages, for example after it moved between their requests. */
function mergePages<Item extends ListItem>({ pages }: InfiniteData<Page<Item>>): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function useListQuery<Item extends ListItem>(
  queryKey: QueryKey,
  fetchPage: (httpClient: HttpClient, cursor: string | null) => Promise<Page<Item>>,
): ListQueryState<Item> {
  const { httpClient } = useUserRuntime();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(httpClient, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages<Item>,
  });
}
