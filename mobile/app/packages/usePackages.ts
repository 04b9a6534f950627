import type { Package } from '@hongdee/contract/schemas/package';

import { queryKeys } from '@/app/queries/query-keys';
import type { ListQueryState } from '@/app/queries/query-state';
import { useListQuery } from '@/app/queries/useListQuery';
import { fetchPackages } from '@/app/services/package.service';

/** Waiting packages come first. */
export function usePackages(): ListQueryState<Package> {
  return useListQuery(queryKeys.packages, fetchPackages);
}
