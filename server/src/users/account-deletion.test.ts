import type { ManagementClient } from '@hongdee/dev/clients/management-client';
import type { TenantClient } from '@hongdee/dev/clients/tenant-client';
import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { sql } from 'kysely';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';

import { UUID } from '../database/migrations/create-table';
import { purgeUnreferencedMedia } from '../media/media-purge.job';
import { updateTenancy } from '../tenancies/tenancy.repository';
import {
  createAccount,
  requestResetCode,
  runDuringWrite,
  submitRegistration,
} from '../testing/account-fixtures';
import {
  createApprovedTenant,
  createLandlord,
  createPendingTenant,
  createSignedInUser,
  createSubmittedSlip,
} from '../testing/fixtures';
import { clock, context, database } from '../testing/test-server';

import { deleteDueAccounts } from './account-deletion.job';
import { findUser, updateUser } from './user.repository';

async function makeDeletionDue(tenantClient: TenantClient) {
  await tenantClient.post('/me/deletion');
  clock.advanceTime({ days: 30 });
}

async function listEventTypes(managementClient: ManagementClient) {
  return (await managementClient.listEvents()).items.map((event) => event.type);
}

/** Adds a foreign key that makes the deletion of `userId` fail, until the test ends. */
async function blockUserDeletion(userId: string) {
  await sql`CREATE TABLE user_references (userId ${sql.raw(UUID)}, FOREIGN KEY (userId) REFERENCES users (id))`.execute(
    database,
  );
  await sql`INSERT INTO user_references VALUES (${userId})`.execute(database);
  onTestFinished(() => database.schema.dropTable('user_references').execute());
}

describe('deleteDueAccounts', () => {
  it('keeps an account until 30 days have passed', async () => {
    const { userId, tenantClient } = await createSignedInUser();
    await tenantClient.post('/me/deletion');
    clock.advanceTime({ days: 29, hours: 23, minutes: 59 });

    await deleteDueAccounts(context);

    expect(await tenantClient.getUser()).toMatchObject({ id: userId });
  });

  it('keeps an account whose deletion is cancelled during the run', async () => {
    const { userId, tenantClient } = await createSignedInUser();
    await makeDeletionDue(tenantClient);

    await runDuringWrite(
      (transaction) => updateUser(transaction, userId, { deletionRequestedAt: null }),
      () => deleteDueAccounts(context),
    );

    expect(await tenantClient.getUser()).toMatchObject({ id: userId });
  });

  it('ends the sessions', async () => {
    const { tenantClient } = await createSignedInUser();
    await makeDeletionDue(tenantClient);

    await deleteDueAccounts(context);

    await expect(tenantClient.getUser()).rejects.toMatchObject({ status: 401 });
  });

  it('ends an approved tenancy and removes its tenant profile', async () => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();
    await makeDeletionDue(tenantClient);

    await deleteDueAccounts(context);

    expect(await managementClient.getTenancy(tenancyId)).toMatchObject({
      status: 'ended',
      tenant: null,
      room: { occupancy: 'vacant' },
    });
  });

  it('cancels a pending request', async () => {
    const { tenantClient, managementClient, tenancyId } = await createPendingTenant();
    await makeDeletionDue(tenantClient);

    await deleteDueAccounts(context);

    expect(await managementClient.getTenancy(tenancyId)).toMatchObject({ status: 'cancelled' });
    expect(await listEventTypes(managementClient)).toContain('tenancy_cancelled');
  });

  it('ends a tenancy that is approved during the run', async () => {
    const { tenantClient, managementClient, tenancyId } = await createPendingTenant();
    await makeDeletionDue(tenantClient);

    await runDuringWrite(
      (transaction) => updateTenancy(transaction, tenancyId, { status: 'approved' }),
      () => deleteDueAccounts(context),
    );

    expect(await managementClient.getTenancy(tenancyId)).toMatchObject({ status: 'ended' });
  });

  it('records each event once when two workers run', async () => {
    const { tenantClient, managementClient } = await createApprovedTenant();
    await makeDeletionDue(tenantClient);

    await Promise.all([deleteDueAccounts(context), deleteDueAccounts(context)]);

    expect(await listEventTypes(managementClient)).toEqual([
      'tenancy_requested',
      'deletion_requested',
      'tenancy_ended',
      'account_deleted',
    ]);
  });

  it('records account_deleted for an earlier landlord', async () => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();
    await managementClient.endTenancy(tenancyId);
    const nextLandlord = await createLandlord();
    const room = await nextLandlord.managementClient.createRoom({ number: '101' });
    await tenantClient.requestTenancy({ propertyCode: nextLandlord.propertyCode, roomId: room.id });
    await makeDeletionDue(tenantClient);

    await deleteDueAccounts(context);

    expect(await listEventTypes(managementClient)).toEqual(['tenancy_requested', 'account_deleted']);
  });

  it('erases device tokens, notifications and announcement reads', async () => {
    const { userId, sessionId, tenantClient, managementClient } = await createApprovedTenant();
    await tenantClient.registerDevice({ token: userId, platform: 'android' });
    const announcement = await managementClient.createAnnouncement({ title: 'งดจ่ายน้ำ', body: 'ล้างถังพักน้ำ' });
    await tenantClient.markAnnouncementRead(announcement.id);
    await makeDeletionDue(tenantClient);

    await deleteDueAccounts(context);

    expect(
      await database.selectFrom('devices').selectAll().where('sessionId', '=', sessionId).execute(),
    ).toEqual([]);
    expect(
      await database.selectFrom('notifications').selectAll().where('userId', '=', userId).execute(),
    ).toEqual([]);
    expect(
      await database.selectFrom('announcement_reads').selectAll().where('userId', '=', userId).execute(),
    ).toEqual([]);
  });

  it.each(['registrations', 'password_resets'] as const)('erases the address from %s', async (table) => {
    const { email, tenantClient } = await createSignedInUser();
    await requestResetCode(email);
    await submitRegistration({ email });
    await makeDeletionDue(tenantClient);

    await deleteDueAccounts(context);

    expect(await database.selectFrom(table).selectAll().where('email', '=', email).execute()).toEqual([]);
  });

  it('erases the photos of a repair', async () => {
    const { tenantClient, managementClient } = await createApprovedTenant();
    const photoKey = await tenantClient.uploadMedia('repair', SAMPLE_IMAGE);
    await tenantClient.submitRepair({
      category: 'plumbing',
      description: 'น้ำรั่วใต้อ่างล้างหน้า',
      photoKeys: [photoKey],
    });
    await makeDeletionDue(tenantClient);

    await deleteDueAccounts(context);
    await purgeUnreferencedMedia(context);

    expect((await managementClient.listRepairs()).items).toMatchObject([{ photoKeys: [] }]);
    await expect(managementClient.downloadMedia(photoKey)).rejects.toMatchObject({ status: 404 });
  });

  it("keeps the landlord's bill with its slip, slip image and receipt", async () => {
    const { tenantClient, managementClient, bill, slip } = await createSubmittedSlip();
    await managementClient.acceptSlip(slip.id);
    const paidBill = await managementClient.getBill(bill.id);
    await makeDeletionDue(tenantClient);

    await deleteDueAccounts(context);
    await purgeUnreferencedMedia(context);

    expect(await managementClient.getBill(bill.id)).toEqual({ ...paidBill, isReadOnly: true });
    await expect(managementClient.downloadMedia(slip.imageKey)).resolves.toHaveProperty('content');
  });

  it("keeps the landlord's lease documents", async () => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();
    const { id } = await managementClient.createLeaseDocument({
      tenancyId,
      kind: 'contract',
      startDate: '2027-01-01',
      endDate: '2027-12-31',
      monthlyRent: '4,500',
    });
    await makeDeletionDue(tenantClient);

    await deleteDueAccounts(context);

    expect((await managementClient.listLeaseDocuments()).items).toMatchObject([{ id }]);
  });

  it('lets the address register again, without its bill history', async () => {
    const { email, tenantClient } = await createSubmittedSlip();
    await makeDeletionDue(tenantClient);

    await deleteDueAccounts(context);

    const newAccount = await createAccount({ email });
    expect(await newAccount.tenantClient.getUser()).toMatchObject({
      email,
      tenancy: null,
      hasBillHistory: false,
    });
  });

  it('continues with the next account after a failed deletion', async () => {
    const [blockedUser, nextUser] = [await createSignedInUser(), await createSignedInUser()];
    await blockUserDeletion(blockedUser.userId);
    await makeDeletionDue(blockedUser.tenantClient);
    await makeDeletionDue(nextUser.tenantClient);

    await deleteDueAccounts({ ...context, logger: pino({ level: 'silent' }) });

    expect(await findUser(database, nextUser.userId)).toBeUndefined();
  });
});
