import type { TenantClient } from '@hongdee/dev/clients/tenant-client';
import { describe, expect, it } from 'vitest';

import { createApprovedTenant, createPendingTenant } from '../testing/fixtures';
import { context } from '../testing/test-server';

import { publishAnnouncement } from './announcement.service';
import { createUnreadAnnouncement, TEST_ANNOUNCEMENT } from './testing/announcement-fixtures';

async function listAnnouncementNotifications(tenantClient: TenantClient) {
  const { items } = await tenantClient.listNotifications();
  return items.filter((notification) => notification.type === 'announcement_published');
}

async function countPublishStatements(propertyId: string) {
  let statementCount = 0;
  const database = context.database.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => {
      statementCount += 1;
      return result;
    },
  });
  await publishAnnouncement({ ...context, database }, { propertyId }, { title: 'Title', body: 'Body' });
  return statementCount;
}

describe('announcement_published notification', () => {
  it('goes to every approved tenant of the property', async () => {
    const { tenantClient, managementClient, landlord } = await createApprovedTenant();
    const otherTenant = await createApprovedTenant({ landlord, roomNumber: '205' });

    const { id, title } = await managementClient.createAnnouncement(TEST_ANNOUNCEMENT);

    for (const client of [tenantClient, otherTenant.tenantClient]) {
      expect(await listAnnouncementNotifications(client)).toMatchObject([{ resourceId: id, title }]);
    }
  });

  it("skips a pending tenant, a former tenant and another property's tenant", async () => {
    const { tenantClient, managementClient, landlord, tenancyId } = await createApprovedTenant();
    await managementClient.endTenancy(tenancyId);
    const pendingTenant = await createPendingTenant({ landlord, roomNumber: '205' });
    const otherPropertyTenant = await createApprovedTenant();

    await managementClient.createAnnouncement(TEST_ANNOUNCEMENT);

    for (const client of [tenantClient, pendingTenant.tenantClient, otherPropertyTenant.tenantClient]) {
      expect(await listAnnouncementNotifications(client)).toEqual([]);
    }
  });

  it('takes as many SQL statements for four tenants as for one', async () => {
    const { landlord } = await createApprovedTenant();
    const expectedStatementCount = await countPublishStatements(landlord.propertyId);
    for (const roomNumber of ['205', '206', '207']) await createApprovedTenant({ landlord, roomNumber });

    expect(expectedStatementCount).toBeGreaterThan(0);
    expect(await countPublishStatements(landlord.propertyId)).toBe(expectedStatementCount);
  });

  it.each([
    ['th', {}, '9 ม.ค. 2570 09:00 น. – 12:00 น.'],
    ['th', { endsAt: null }, 'ตั้งแต่ 9 ม.ค. 2570 09:00 น.'],
    ['en', { startsAt: null }, 'Until 9 Jan 2027 12:00'],
    ['en', { endsAt: '2027-01-09T23:59:00+07:00' }, '9 Jan 2027 09:00 – 23:59'],
    ['en', { endsAt: '2027-01-10T00:00:00+07:00' }, '9 Jan 2027 09:00 – 10 Jan 2027 00:00'],
  ] as const)('states the Bangkok event time in %s for %j', async (locale, times, expectedTime) => {
    const { tenantClient, managementClient } = await createApprovedTenant();
    await tenantClient.updateUser({ locale });

    const { body } = await managementClient.createAnnouncement({ ...TEST_ANNOUNCEMENT, ...times });

    expect(await listAnnouncementNotifications(tenantClient)).toMatchObject([
      { body: `${expectedTime} · ${body}` },
    ]);
  });

  it('shortens the longest title and body', async () => {
    const { tenantClient, managementClient } = await createApprovedTenant();

    await managementClient.createAnnouncement({ title: '📢'.repeat(200), body: '🚰'.repeat(10_000) });

    expect(await listAnnouncementNotifications(tenantClient)).toMatchObject([
      { title: `${'📢'.repeat(60)}…`, body: `${'🚰'.repeat(60)}…` },
    ]);
  });

  it('is replaced by one with the new time when the event moves', async () => {
    const { tenantClient, managementClient, announcement } = await createUnreadAnnouncement();

    await managementClient.updateAnnouncement(announcement.id, { endsAt: '2027-01-09T18:00:00+07:00' });

    expect(await listAnnouncementNotifications(tenantClient)).toMatchObject([
      { title: `เปลี่ยนเวลา: ${announcement.title}`, body: expect.stringContaining('18:00'), readAt: null },
    ]);
  });

  it('is not sent again for an edit that keeps the event time', async () => {
    const { tenantClient, managementClient, announcement } = await createUnreadAnnouncement();
    const previousNotifications = await listAnnouncementNotifications(tenantClient);

    await managementClient.updateAnnouncement(announcement.id, { ...TEST_ANNOUNCEMENT, pinned: true });

    expect(await listAnnouncementNotifications(tenantClient)).toEqual(previousNotifications);
  });

  it('is not sent again for a repeated create', async () => {
    const { tenantClient, managementClient, announcement } = await createUnreadAnnouncement();

    await managementClient.createAnnouncement({ ...TEST_ANNOUNCEMENT, id: announcement.id });

    expect(await listAnnouncementNotifications(tenantClient)).toHaveLength(1);
  });

  it('is removed with its announcement', async () => {
    const { tenantClient, managementClient, announcement } = await createUnreadAnnouncement();

    await managementClient.deleteAnnouncement(announcement.id);

    expect(await listAnnouncementNotifications(tenantClient)).toEqual([]);
  });
});
