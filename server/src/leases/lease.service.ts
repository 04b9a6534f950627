import type {
  CreateLeaseDocumentInput,
  LeaseDecision,
  LeaseDocumentResult,
} from '@hongdee/contract/schemas/lease';

import type { ServerContext } from '../context';
import { createOnce, type CreationResult } from '../database/create-once';
import type { PropertyOwner } from '../database/owner';
import { runTransaction } from '../database/transaction';
import { recordEvent } from '../events/event.repository';
import { ApiError, createValidationError, requireFound } from '../http/api-error';
import { attachMedia, detachMedia } from '../media/media-reference.repository';
import { createNotifications, deleteNotifications } from '../notifications/notify';
import type { TenancyKeys } from '../tenancies/tenancy.repository';
import { lockApprovedTenancy } from '../tenancies/tenancy.service';

import { buildLeaseDocumentNotification } from './lease.notifications';
import {
  findLeaseDocument,
  getLeaseDocument,
  insertLeaseDocument,
  lockLeaseDocument,
  updateLeaseDocument,
} from './lease.repository';

const OUTCOME_BY_DECISION = {
  accept: { status: 'accepted', eventType: 'lease_accepted' },
  decline: { status: 'declined', eventType: 'lease_declined' },
} as const;

function assertValidDates({ startDate, endDate }: CreateLeaseDocumentInput): void {
  if (startDate && endDate && endDate < startDate) {
    throw createValidationError({ endDate: `Must not be before startDate ${startDate}.` });
  }
}

function assertDecisionAllowed(
  { id, kind, status, respondBy }: LeaseDocumentResult,
  decision: LeaseDecision,
): void {
  if (kind === 'contract') {
    throw new ApiError('LEASE_NOT_PENDING', `Lease document ${id} is a contract, which takes no response.`);
  }
  if (status === 'expired') {
    throw new ApiError('LEASE_EXPIRED', `Lease document ${id} expired after respondBy ${respondBy}.`);
  }
  if (status !== 'pending') {
    throw new ApiError('LEASE_NOT_PENDING', `Lease document ${id} is ${status}; it must be pending.`);
  }
  if (kind === 'move_out' && decision === 'decline') {
    throw new ApiError(
      'LEASE_NOT_DECLINABLE',
      `Lease document ${id} is a move-out notice; it can only be accepted.`,
    );
  }
}

/** Does not notify of a renewal or move-out notice that the tenant can no longer answer. */
async function createLeaseDocument(
  { database, clock }: ServerContext,
  owner: PropertyOwner,
  input: CreateLeaseDocumentInput,
  id: string,
): Promise<void> {
  assertValidDates(input);
  const now = clock.now();
  const status = input.kind === 'contract' ? 'active' : 'pending';

  await runTransaction(database, async (transaction) => {
    const { userId, propertyId } = await lockApprovedTenancy(transaction, owner, input.tenancyId);
    await insertLeaseDocument(transaction, { ...input, id, propertyId, status, createdAt: now });
    if (input.fileKey) {
      await attachMedia(transaction, {
        mediaKeys: [input.fileKey],
        purpose: 'lease',
        resource: { id, userId, propertyId },
      });
    }

    const document = await getLeaseDocument(transaction, owner, id, now);
    const isPastRespondBy = document.kind !== 'contract' && document.status === 'expired';
    if (isPastRespondBy) return;
    await createNotifications(transaction, [buildLeaseDocumentNotification({ ...document, userId })], now);
  });
}

export function issueLeaseDocument(
  context: ServerContext,
  owner: PropertyOwner,
  input: CreateLeaseDocumentInput,
): Promise<CreationResult<LeaseDocumentResult>> {
  return createOnce({
    clientId: input.id,
    find: async (id) => {
      const document = await findLeaseDocument(context.database, owner, id, context.clock.now());
      return document?.tenancyId === input.tenancyId && document.kind === input.kind ? document : undefined;
    },
    create: (id) => createLeaseDocument(context, owner, input, id),
  });
}

export function respondToLeaseDocument(
  { database, clock }: ServerContext,
  tenancy: TenancyKeys,
  documentId: string,
  decision: LeaseDecision,
): Promise<LeaseDocumentResult> {
  const now = clock.now();
  const { status, eventType } = OUTCOME_BY_DECISION[decision];

  return runTransaction(database, async (transaction) => {
    await lockLeaseDocument(transaction, tenancy, documentId);
    const document = await getLeaseDocument(transaction, tenancy, documentId, now);
    if (document.status === status) return document;
    assertDecisionAllowed(document, decision);

    const changes = { status, respondedAt: now };
    await updateLeaseDocument(transaction, documentId, changes);
    await recordEvent(transaction, {
      propertyId: tenancy.propertyId,
      type: eventType,
      resourceId: documentId,
      createdAt: now,
    });
    return { ...document, ...changes };
  });
}

export function deleteLeaseDocument(
  { database, clock }: ServerContext,
  owner: PropertyOwner,
  documentId: string,
): Promise<void> {
  const now = clock.now();
  return runTransaction(database, async (transaction) => {
    await lockLeaseDocument(transaction, owner, documentId);
    const { status, fileKey, respondedAt, deletedAt } = requireFound(
      await findLeaseDocument(transaction, owner, documentId, now),
      `Lease document ${documentId}`,
    );
    if (deletedAt) return;
    if (respondedAt) {
      throw new ApiError(
        'LEASE_NOT_PENDING',
        `Lease document ${documentId} is ${status}, so it cannot be deleted.`,
      );
    }

    await updateLeaseDocument(transaction, documentId, { deletedAt: now });
    if (fileKey) await detachMedia(transaction, { mediaKeys: [fileKey], resourceId: documentId }, now);
    await deleteNotifications(transaction, documentId, ['lease_document_issued']);
  });
}
