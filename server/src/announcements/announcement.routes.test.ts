import { describe, expect, it } from 'vitest';

import { REQUEST_COUNT, startConcurrently } from '../testing/concurrent-requests';
import { createApprovedTenant, createPendingTenant } from '../testing/fixtures';
import { clock, database } from '../testing/test-server';

import { createUnreadAnnouncement, TEST_ANNOUNCEMENT } from './testing/announcement-fixtures';

describe('GET /announcements', () => {
  it.each([1, 2, 3])('lists pinned first and then newest first, in pages of %i', async (limit) => {
    const { tenantClient, managementClient } = await createApprovedTenant();
    for (const day of [3, 1, 4, 5, 2]) {
      clock.setTime(`2027-02-0${day}T09:00:00+07:00`);
      const pinned = day === 1 || day === 4;
      await managementClient.createAnnouncement({ ...TEST_ANNOUNCEMENT, title: `Day ${day}`, pinned });
    }

    const titles = [];
    let cursor: string | null = null;
    do {
      const page = await tenantClient.listAnnouncements({ limit, cursor });
      titles.push(...page.items.map((item) => item.title));
      cursor = page.nextCursor;
    } while (cursor);

    expect(titles).toEqual(['Day 4', 'Day 1', 'Day 5', 'Day 3', 'Day 2']);
  });

  it('returns a full page of announcements with the longest title and body', async () => {
    const { tenantClient, managementClient } = await createApprovedTenant();
    const texts = { title: '📢'.repeat(200), body: '🚰'.repeat(10_000) };
    await Promise.all(Array.from({ length: 30 }, () => managementClient.createAnnouncement(texts)));

    expect((await tenantClient.listAnnouncements()).items).toMatchObject(Array(24).fill(texts));
  });

  it('shows an announcement to a later tenant, also after its event', async () => {
    const { landlord, announcement } = await createUnreadAnnouncement();
    clock.advanceTime({ days: 30 });
    const { tenantClient } = await createApprovedTenant({ landlord, roomNumber: '205' });

    expect((await tenantClient.listAnnouncements()).items).toEqual([{ ...announcement, readAt: null }]);
  });

  it("hides an announcement from another property's tenant", async () => {
    await createUnreadAnnouncement();
    const { tenantClient } = await createApprovedTenant();

    expect((await tenantClient.listAnnouncements()).items).toEqual([]);
  });

  it('refuses a user whose tenancy is pending', async () => {
    const { tenantClient } = await createPendingTenant();

    await expect(tenantClient.listAnnouncements()).rejects.toMatchObject({ status: 403 });
  });
});

describe('POST /announcements/:id/read', () => {
  it('returns the announcement with readAt', async () => {
    const { tenantClient, announcement } = await createUnreadAnnouncement();
    clock.advanceTime({ hours: 1 });

    expect(await tenantClient.markAnnouncementRead(announcement.id)).toEqual({
      ...announcement,
      readAt: clock.now().toISOString(),
    });
  });

  it('keeps the first readAt when repeated', async () => {
    const { tenantClient, announcement } = await createUnreadAnnouncement();
    const readAnnouncement = await tenantClient.markAnnouncementRead(announcement.id);
    clock.advanceTime({ hours: 1 });

    expect(await tenantClient.markAnnouncementRead(announcement.id)).toEqual(readAnnouncement);
  });

  it('accepts 20 concurrent requests', async () => {
    const { tenantClient, announcement } = await createUnreadAnnouncement();

    const results = await Promise.all(
      startConcurrently(() => tenantClient.markAnnouncementRead(announcement.id)),
    );

    expect(results).toMatchObject(Array(REQUEST_COUNT).fill({ readAt: clock.now().toISOString() }));
  });

  it('marks the announcement for that tenant only', async () => {
    const { tenantClient, landlord, announcement } = await createUnreadAnnouncement();
    const otherTenant = await createApprovedTenant({ landlord, roomNumber: '205' });

    await tenantClient.markAnnouncementRead(announcement.id);

    expect((await tenantClient.listAnnouncements()).items).toMatchObject([{ readAt: expect.any(String) }]);
    expect((await otherTenant.tenantClient.listAnnouncements()).items).toMatchObject([{ readAt: null }]);
  });

  it("refuses another property's tenant", async () => {
    const { announcement } = await createUnreadAnnouncement();
    const { tenantClient } = await createApprovedTenant();

    await expect(tenantClient.markAnnouncementRead(announcement.id)).rejects.toMatchObject({ status: 404 });
  });

  it('stores a read that is deleted with its user', async () => {
    const { tenantClient, userId, announcement } = await createUnreadAnnouncement();
    await tenantClient.markAnnouncementRead(announcement.id);

    await database.deleteFrom('users').where('id', '=', userId).execute();

    const readRows = await database
      .selectFrom('announcement_reads')
      .selectAll()
      .where('userId', '=', userId)
      .execute();
    expect(readRows).toEqual([]);
  });
});
