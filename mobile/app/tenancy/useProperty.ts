import type { PropertyLookup } from '@hongdee/contract/schemas/property';
import { type FetchQueryOptions, useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/app/queries/query-state';
import { useUserRuntime } from '@/app/runtime/runtime-context';
import type { HttpClient } from '@/app/services/http-client';
import { fetchProperty } from '@/app/services/tenancy.service';

function getQueryOptions(httpClient: HttpClient, propertyCode: string): FetchQueryOptions<PropertyLookup> {
  return { queryKey: ['property', propertyCode], queryFn: () => fetchProperty(httpClient, propertyCode) };
}

/** The returned function loads the data of `useProperty`, and rejects for an unknown `propertyCode`. */
export function useLookUpProperty(): (propertyCode: string) => Promise<PropertyLookup> {
  const { httpClient, queryClient } = useUserRuntime();
  return (propertyCode) =>
    queryClient.fetchQuery({ ...getQueryOptions(httpClient, propertyCode), staleTime: 0 });
}

export function useProperty(propertyCode: string): QueryState<PropertyLookup> {
  return useQuery(getQueryOptions(useUserRuntime().httpClient, propertyCode));
}
