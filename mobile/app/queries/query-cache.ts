import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, type Query, QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';

import type { DeviceServices } from '@/app/device/device-services';
import { getErrorStatus } from '@/app/services/app-error';
import { getUserPath } from '@/app/session/user-data';

import { queryKeys } from './query-keys';

/** A cache of another version is discarded. Raise it when screens cannot read the previous shapes. */
const CACHE_FORMAT_VERSION = '1';
const STALE_TIME_MS = 30_000;

interface RestoredQueryCache {
  queryClient: QueryClient;
  stopPersisting: () => void;
  deleteQueryCache: () => Promise<void>;
}

function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        // A request fails at once and the screen offers a retry; nothing waits in a paused state.
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
    },
    queryCache: new QueryCache({
      onError: (error) => {
        const hasTenancyEnded = getErrorStatus(error) === 403;
        if (hasTenancyEnded) void queryClient.invalidateQueries({ queryKey: queryKeys.user });
      },
    }),
  });
  return queryClient;
}

/** The default would skip a query whose last refetch failed, and so lose its data at the next launch. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && String(query.queryKey[0]) in queryKeys;
}

/** Keeps launch time flat, and the cache below Android's 2 MB limit for one stored value. */
function keepFirstPage(data: object): object {
  if (!('pages' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Loads the user's cache, whatever its age, and saves each later change. */
export async function restoreQueryCache(
  { storage, crashReporter }: DeviceServices,
  userId: string,
): Promise<RestoredQueryCache> {
  const queryClient = createQueryClient();
  const persister = createAsyncStoragePersister({
    storage,
    key: getUserPath(userId, 'query-cache'),
    throttleTime: 100,
  });
  const options = { queryClient, persister, buster: CACHE_FORMAT_VERSION };

  // An unreadable cache is discarded, and the app starts without it.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch((error: unknown) =>
    crashReporter.recordError(error),
  );
  await queryClient.invalidateQueries();

  return {
    queryClient,
    stopPersisting: persistQueryClientSubscribe({
      ...options,
      dehydrateOptions: { shouldDehydrateQuery, serializeData: keepFirstPage },
    }),
    deleteQueryCache: async () => persister.removeClient(),
  };
}
