import { getBangkokDate } from '@hongdee/contract/dates';
import { getLeaseStatus } from '@hongdee/contract/leases';
import { idSchema, type Page, timestampSchema } from '@hongdee/contract/schemas/common';
import type { LeaseDocumentResult, LeaseListQuery } from '@hongdee/contract/schemas/lease';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { z } from 'zod';

import type { Database } from '../database/connection';
import { filterByOwner, type Owner } from '../database/owner';
import { selectPage, type SortOrder } from '../database/pagination';
import type { LeaseDocumentTable } from '../database/tables/leases';
import { requireFound } from '../http/api-error';

const LEASE_DOCUMENT_ORDER: SortOrder = {
  table: 'lease_documents',
  direction: 'desc',
  cursorSchema: z.object({ createdAt: timestampSchema, id: idSchema }),
};

function selectLeaseDocuments(database: Database, owner: Owner) {
  return database.selectFrom('lease_documents').selectAll().where(filterByOwner('lease_documents', owner));
}

function buildLeaseDocument(row: Selectable<LeaseDocumentTable>, currentDate: string): LeaseDocumentResult {
  return { ...row, status: getLeaseStatus(row, currentDate) };
}

/** Also finds a deleted document, for the reply to a repeated create. */
export async function findLeaseDocument(
  database: Database,
  owner: Owner,
  documentId: string,
  now: Date,
): Promise<LeaseDocumentResult | undefined> {
  const row = await selectLeaseDocuments(database, owner).where('id', '=', documentId).executeTakeFirst();
  return row && buildLeaseDocument(row, getBangkokDate(now));
}

/** Throws `NOT_FOUND` for an unknown, foreign or deleted document. */
export async function getLeaseDocument(
  database: Database,
  owner: Owner,
  documentId: string,
  now: Date,
): Promise<LeaseDocumentResult> {
  const document = await findLeaseDocument(database, owner, documentId, now);
  return requireFound(document?.deletedAt ? undefined : document, `Lease document ${documentId}`);
}

export async function lockLeaseDocument(
  transaction: Database,
  owner: Owner,
  documentId: string,
): Promise<void> {
  await selectLeaseDocuments(transaction, owner).where('id', '=', documentId).forUpdate().execute();
}

export async function listLeaseDocuments(
  database: Database,
  owner: Owner,
  listQuery: LeaseListQuery,
  now: Date,
): Promise<Page<LeaseDocumentResult>> {
  const currentDate = getBangkokDate(now);
  let query = selectLeaseDocuments(database, owner).where('deletedAt', 'is', null);
  if (listQuery.status === 'expired') {
    query = query.where('lastValidDate', '<', currentDate);
  } else if (listQuery.status) {
    query = query
      .where('status', '=', listQuery.status)
      .where((builder) => builder('lastValidDate', 'is', null).or('lastValidDate', '>=', currentDate));
  }

  const page = await selectPage(query, LEASE_DOCUMENT_ORDER, listQuery);
  return { ...page, items: page.items.map((row) => buildLeaseDocument(row, currentDate)) };
}

export async function insertLeaseDocument(
  transaction: Database,
  document: Insertable<LeaseDocumentTable>,
): Promise<void> {
  await transaction.insertInto('lease_documents').values(document).execute();
}

export async function updateLeaseDocument(
  transaction: Database,
  documentId: string,
  changes: Updateable<LeaseDocumentTable>,
): Promise<void> {
  await transaction.updateTable('lease_documents').set(changes).where('id', '=', documentId).execute();
}
