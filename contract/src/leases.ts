// Lease rules that the server applies on read and the app applies to cached documents.
// `currentDate` is a Bangkok date, YYYY-MM-DD.
import { getBangkokDate } from './dates';
import type { LeaseDocument, LeaseStatus } from './schemas/lease';

/** Returns `expired` for a pending document after `respondBy`, and for an active contract after `endDate`. */
export function getLeaseStatus(
  { status, respondBy, endDate }: Pick<LeaseDocument, 'status' | 'respondBy' | 'endDate'>,
  currentDate: string,
): LeaseStatus {
  if (status === 'pending' && respondBy !== null && currentDate > respondBy) return 'expired';
  if (status === 'active' && endDate !== null && currentDate > endDate) return 'expired';
  return status;
}

function getAgreementTime(document: LeaseDocument): Date {
  return new Date(document.respondedAt ?? document.createdAt);
}

function getStartDate(document: LeaseDocument): string {
  return document.startDate ?? getBangkokDate(getAgreementTime(document));
}

function compareByStartDate(first: LeaseDocument, second: LeaseDocument): number {
  return Date.parse(getStartDate(first)) - Date.parse(getStartDate(second));
}

function compareByAgreementTime(first: LeaseDocument, second: LeaseDocument): number {
  return getAgreementTime(first).getTime() - getAgreementTime(second).getTime();
}

/**
 * Returns the contract or accepted renewal that started last, even past its `endDate`; if none has started,
 * the next contract to start. A document with no `startDate` starts on the day of its creation or
 * acceptance. Of two with the same start, the one created or accepted later replaces the other.
 */
export function findCurrentContract(
  documents: readonly LeaseDocument[],
  currentDate: string,
): LeaseDocument | undefined {
  const [startedContract] = documents
    .filter(({ kind, status }) => kind === 'contract' || (kind === 'renewal' && status === 'accepted'))
    .filter((document) => getStartDate(document) <= currentDate)
    .sort((first, second) => compareByStartDate(second, first) || compareByAgreementTime(second, first));
  if (startedContract) return startedContract;

  const [nextContract] = documents
    .filter(({ kind }) => kind === 'contract')
    .sort((first, second) => compareByStartDate(first, second) || compareByAgreementTime(second, first));
  return nextContract;
}
