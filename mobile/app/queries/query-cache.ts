import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, type Query, QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';

import type { CrashReporter } from '@/app/device/crash-reporter';
import type { DeviceServices } from '@/app/device/device-services';
import type { AppStorage } from '@/app/device/key-value-storage';
import { reportUnexpectedError } from '@/app/runtime/error-reporting';
import { getErrorStatus } from '@/app/services/app-error';
import { getUserPath } from '@/app/session/user-data';

import { queryKeys } from './query-keys';

/** A cache of another version is discarded. Raise it when screens cannot read the previous shapes. */
const CACHE_FORMAT_VERSION = '1';
const STORAGE_NAME = 'query-cache';
const STALE_TIME_MS = 30_000;

interface RestoredQueryCache {
  queryClient: QueryClient;
  stopPersisting: () => void;
  deleteQueryCache: () => Promise<void>;
}

function createQueryClient(crashReporter: CrashReporter): QueryClient {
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
        reportUnexpectedError(crashReporter, error);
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
  const queryClient = createQueryClient(crashReporter);
  const persister = createAsyncStoragePersister({
    storage,
    key: getUserPath(userId, STORAGE_NAME),
    throttleTime: 100,
  });
  const options = { queryClient, persister, buster: CACHE_FORMAT_VERSION };

  // An unreadable cache is discarded. The original error can quote the user's data.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() =>
    crashReporter.recordError(new Error('The stored query cache is unreadable.')),
  );
  // Each query is refetched when a screen needs it, and does not show a failure of the previous launch.
  for (const query of queryClient.getQueryCache().getAll()) {
    query.setState({ status: 'success', error: null, isInvalidated: true });
  }

  return {
    queryClient,
    stopPersisting: persistQueryClientSubscribe({
      ...options,
      dehydrateOptions: { shouldDehydrateQuery, serializeData: keepFirstPage },
    }),
    deleteQueryCache: async () => persister.removeClient(),
  };
}

export async function deleteStoredQueryCaches(storage: AppStorage): Promise<void> {
  const cacheKeys = (await storage.getAllKeys()).filter((key) => key.endsWith(STORAGE_NAME));
  await Promise.all(cacheKeys.map((key) => storage.removeItem(key)));
}
