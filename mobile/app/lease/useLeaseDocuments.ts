import type { LeaseDocument } from '@hongdee/contract/schemas/lease';

import { queryKeys } from '@/app/queries/query-keys';
import type { ListQueryState } from '@/app/queries/query-state';
import { useListQuery } from '@/app/queries/useListQuery';
import { fetchLeaseDocuments } from '@/app/services/lease.service';

export function useLeaseDocuments(): ListQueryState<LeaseDocument> {
  return useListQuery(queryKeys.lease, fetchLeaseDocuments);
}
