import type { QueryKey } from '@tanstack/react-query';

import { useUserRuntime } from '@/app/runtime/runtime-context';
import type { HttpClient } from '@/app/services/http-client';

/**
 * Binds a service function that changes data. The query `queryKey` is refreshed afterwards, also after
 * a refusal, which usually means that the screen was out of date.
 */
export function useApiAction<Arguments extends unknown[]>(
  queryKey: QueryKey,
  sendRequest: (httpClient: HttpClient, ...args: Arguments) => Promise<unknown>,
): (...args: Arguments) => Promise<void> {
  const { httpClient, queryClient } = useUserRuntime();
  return async (...args) => {
    try {
      await sendRequest(httpClient, ...args);
    } catch (error) {
      void queryClient.invalidateQueries({ queryKey });
      throw error;
    }
    await queryClient.invalidateQueries({ queryKey });
  };
}
