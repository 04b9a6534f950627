import type { RefetchOptions } from '@tanstack/react-query';

/** The part of a react-query result that screens use. */
export interface QueryState<Data> {
  /** Undefined until the first successful fetch. It stays set when a later fetch fails. */
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  dataUpdatedAt: number;
  refetch: (options?: RefetchOptions) => Promise<unknown>;
}

export interface ListQueryState<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}
