import type { CreatePackageInput, PackageResult } from '@hongdee/contract/schemas/package';

import type { ServerContext } from '../context';
import { createOnce, type CreationResult } from '../database/create-once';
import type { PropertyOwner } from '../database/owner';
import { runTransaction } from '../database/transaction';
import { recordEvent } from '../events/event.repository';
import { ApiError, requireFound } from '../http/api-error';
import { attachMedia, detachMedia } from '../media/media-reference.repository';
import { createNotifications, deleteNotifications } from '../notifications/notify';
import type { TenancyKeys } from '../tenancies/tenancy.repository';
import { lockApprovedTenancy } from '../tenancies/tenancy.service';

import { buildPackageArrivedNotification } from './package.notifications';
import { findPackage, getPackage, insertPackage, lockPackage, updatePackage } from './package.repository';

export function createPackage(
  { database, clock }: ServerContext,
  owner: PropertyOwner,
  input: CreatePackageInput,
): Promise<CreationResult<PackageResult>> {
  const now = clock.now();
  const { tenancyId, carrier, photoKey } = input;

  return createOnce({
    clientId: input.id,
    find: async (id) => {
      const packageRow = await findPackage(database, owner, id);
      return packageRow?.tenancyId === tenancyId ? packageRow : undefined;
    },
    create: (id) =>
      runTransaction(database, async (transaction) => {
        const { userId, propertyId } = await lockApprovedTenancy(transaction, owner, tenancyId);
        await insertPackage(transaction, {
          ...input,
          id,
          propertyId,
          arrivedAt: input.arrivedAt ?? now,
          status: 'waiting',
        });
        if (photoKey) {
          await attachMedia(transaction, {
            mediaKeys: [photoKey],
            purpose: 'package',
            resource: { id, userId, propertyId },
          });
        }
        await createNotifications(
          transaction,
          [buildPackageArrivedNotification({ id, userId, carrier })],
          now,
        );
      }),
  });
}

export function collectPackage(
  { database, clock }: ServerContext,
  tenancy: TenancyKeys,
  packageId: string,
): Promise<PackageResult> {
  const now = clock.now();
  return runTransaction(database, async (transaction) => {
    await lockPackage(transaction, tenancy, packageId);
    const packageRow = await getPackage(transaction, tenancy, packageId);
    if (packageRow.status === 'collected') return packageRow;

    const changes = { status: 'collected', collectedAt: now } as const;
    await updatePackage(transaction, packageId, changes);
    await recordEvent(transaction, {
      propertyId: tenancy.propertyId,
      type: 'package_collected',
      resourceId: packageId,
      createdAt: now,
    });
    return { ...packageRow, ...changes };
  });
}

export function deletePackage(
  { database, clock }: ServerContext,
  owner: PropertyOwner,
  packageId: string,
): Promise<void> {
  const now = clock.now();
  return runTransaction(database, async (transaction) => {
    await lockPackage(transaction, owner, packageId);
    const { status, photoKey, deletedAt } = requireFound(
      await findPackage(transaction, owner, packageId),
      `Package ${packageId}`,
    );
    if (deletedAt) return;
    if (status === 'collected') {
      throw new ApiError(
        'PACKAGE_ALREADY_COLLECTED',
        `Package ${packageId} is collected, so it cannot be deleted.`,
      );
    }

    await updatePackage(transaction, packageId, { deletedAt: now });
    if (photoKey) await detachMedia(transaction, { mediaKeys: [photoKey], resourceId: packageId }, now);
    await deleteNotifications(transaction, packageId, ['package_arrived']);
  });
}
