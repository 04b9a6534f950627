import { MAX_PAGE_SIZE } from '@hongdee/contract/limits';
import type { Page } from '@hongdee/contract/schemas/common';
import type { LeaseDecision, LeaseDocument } from '@hongdee/contract/schemas/lease';

import type { HttpClient } from './http-client';

/** Requests the largest page, because the current contract is derived from the loaded documents. */
export async function fetchLeaseDocuments(
  httpClient: HttpClient,
  cursor: string | null,
): Promise<Page<LeaseDocument>> {
  const params = { cursor, limit: MAX_PAGE_SIZE };
  return (await httpClient.get<Page<LeaseDocument>>('/lease', { params })).data;
}

export async function respondToLeaseDocument(
  httpClient: HttpClient,
  documentId: string,
  decision: LeaseDecision,
): Promise<void> {
  await httpClient.post(`/lease/${documentId}/respond`, { decision });
}
