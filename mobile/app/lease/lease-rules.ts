import { findCurrentContract, getLeaseStatus } from '@hongdee/contract/leases';
import type { LeaseDocument, LeaseStatus } from '@hongdee/contract/schemas/lease';

export const TERM_NAMES = ['monthlyRent', 'deposit', 'startDate', 'endDate'] as const;

export type TermName = (typeof TERM_NAMES)[number];
export type LeaseTerms = Pick<LeaseDocument, TermName>;

/** `expired` is for an unanswered document. A contract is `ended` after its `endDate`. */
export type DisplayedLeaseStatus = LeaseStatus | 'upcoming' | 'ended' | 'replaced';

export function listPendingDocuments(documents: LeaseDocument[], currentDate: string): LeaseDocument[] {
  return documents.filter((document) => getLeaseStatus(document, currentDate) === 'pending');
}

/** An accepted renewal has a contract's status while it `isCurrent`. */
export function getDisplayedStatus(
  document: LeaseDocument,
  isCurrent: boolean,
  currentDate: string,
): DisplayedLeaseStatus {
  if (document.kind !== 'contract' && !isCurrent) return getLeaseStatus(document, currentDate);
  if (document.startDate !== null && currentDate < document.startDate) return 'upcoming';
  if (getLeaseStatus({ ...document, status: 'active' }, currentDate) === 'expired') return 'ended';
  return isCurrent ? 'active' : 'replaced';
}

/** A renewal that omits the rent or deposit continues that of the contract it renews. Dates never carry over. */
export function findCurrentTerms(documents: LeaseDocument[], currentDate: string): LeaseTerms | undefined {
  const contract = findCurrentContract(documents, currentDate);
  if (contract?.kind !== 'renewal') return contract;

  const earlierDocuments = documents.filter(
    ({ id, startDate }) => id !== contract.id && (startDate === null || startDate <= currentDate),
  );
  const previousTerms = findCurrentTerms(earlierDocuments, currentDate);
  return {
    ...contract,
    monthlyRent: contract.monthlyRent ?? previousTerms?.monthlyRent ?? null,
    deposit: contract.deposit ?? previousTerms?.deposit ?? null,
  };
}
