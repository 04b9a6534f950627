import { useLeaseDocuments } from '@/app/lease/useLeaseDocuments';
import { usePackages } from '@/app/packages/usePackages';
import { useRepairs } from '@/app/repairs/useRepairs';

/** Keeps repairs, packages and the lease in the cache, so that they open offline without an earlier visit. */
export function usePrefetchServices(): void {
  useRepairs();
  usePackages();
  useLeaseDocuments();
}
