import type { Repair } from '@hongdee/contract/schemas/repair';

import { queryKeys } from '@/app/queries/query-keys';
import type { ListQueryState } from '@/app/queries/query-state';
import { useListQuery } from '@/app/queries/useListQuery';
import { fetchRepairs } from '@/app/services/repair.service';

export function useRepairs(): ListQueryState<Repair> {
  return useListQuery(queryKeys.repairs, fetchRepairs);
}
