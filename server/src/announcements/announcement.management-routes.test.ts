import { describe, expect, it } from 'vitest';

import { createLandlord } from '../testing/fixtures';
import { clock } from '../testing/test-server';

import { createUnreadAnnouncement, TEST_ANNOUNCEMENT } from './testing/announcement-fixtures';

const END_BEFORE_START_ERROR = { status: 400, fields: { endsAt: expect.stringContaining('startsAt') } };

describe('POST /management/announcements', () => {
  it('publishes an unpinned announcement from a title and body alone', async () => {
    const { managementClient, propertyId } = await createLandlord();
    const data = { title: 'ที่จอดรถ 🛵', body: 'ชั้น 1: <b>รถยนต์</b>\nชั้น 2: จักรยานยนต์' };

    const response = await managementClient.sendRequest({ method: 'POST', url: '/announcements', data });

    expect(response.status).toBe(201);
    expect(response.data).toEqual({
      ...data,
      id: expect.any(String),
      propertyId,
      pinned: false,
      startsAt: null,
      endsAt: null,
      publishedAt: clock.now().toISOString(),
      deletedAt: null,
    });
  });

  it('refuses an endsAt before startsAt', async () => {
    const { managementClient } = await createLandlord();
    const body = { ...TEST_ANNOUNCEMENT, endsAt: '2027-01-09T08:59:00+07:00' };

    await expect(managementClient.createAnnouncement(body)).rejects.toMatchObject(END_BEFORE_START_ERROR);
  });

  it('accepts an endsAt that equals startsAt in another offset', async () => {
    const { managementClient } = await createLandlord();
    const endsAt = '2027-01-09T02:00:00.000Z';

    expect(await managementClient.createAnnouncement({ ...TEST_ANNOUNCEMENT, endsAt })).toMatchObject({
      startsAt: endsAt,
      endsAt,
    });
  });

  it('returns 200 with deletedAt for the id of a deleted announcement', async () => {
    const { managementClient, announcement } = await createUnreadAnnouncement();
    await managementClient.deleteAnnouncement(announcement.id);
    const data = { ...TEST_ANNOUNCEMENT, id: announcement.id };

    const response = await managementClient.sendRequest({ method: 'POST', url: '/announcements', data });

    expect(response).toMatchObject({ status: 200, data: { deletedAt: clock.now().toISOString() } });
  });

  it("refuses the id of another property's announcement", async () => {
    const { announcement } = await createUnreadAnnouncement();
    const { managementClient } = await createLandlord();
    const body = { ...TEST_ANNOUNCEMENT, id: announcement.id };

    await expect(managementClient.createAnnouncement(body)).rejects.toMatchObject({ code: 'ID_CONFLICT' });
  });
});

describe('GET /management/announcements and /management/announcements/:id', () => {
  it('returns an announcement by id', async () => {
    const { managementClient, announcement } = await createUnreadAnnouncement();

    expect(await managementClient.get(`/announcements/${announcement.id}`)).toEqual(announcement);
  });

  it('hides an announcement from another property', async () => {
    const { announcement } = await createUnreadAnnouncement();
    const { managementClient } = await createLandlord();

    expect((await managementClient.listAnnouncements()).items).toEqual([]);
    await expect(managementClient.get(`/announcements/${announcement.id}`)).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('PATCH /management/announcements/:id', () => {
  it.each([{}, { pinned: true }, { title: 'ล้างถังพักน้ำ' }, { startsAt: null, endsAt: null }])(
    'changes only the fields of %j',
    async (changes) => {
      const { managementClient, announcement } = await createUnreadAnnouncement();

      const updatedAnnouncement = await managementClient.updateAnnouncement(announcement.id, changes);

      expect(updatedAnnouncement).toEqual({ ...announcement, ...changes });
      expect((await managementClient.listAnnouncements()).items).toEqual([updatedAnnouncement]);
    },
  );

  it.each([{ startsAt: '2027-01-09T12:01:00+07:00' }, { endsAt: '2027-01-09T08:59:00+07:00' }])(
    'refuses %j, which puts endsAt before startsAt',
    async (changes) => {
      const { managementClient, announcement } = await createUnreadAnnouncement();

      await expect(managementClient.updateAnnouncement(announcement.id, changes)).rejects.toMatchObject(
        END_BEFORE_START_ERROR,
      );
    },
  );

  it.each([
    { startsAt: '2027-01-09T08:00:00+07:00' },
    { endsAt: '2027-01-09T18:00:00+07:00' },
    { endsAt: null },
  ])('makes the announcement unread for %j', async (changes) => {
    const { tenantClient, managementClient, announcement } = await createUnreadAnnouncement();
    await tenantClient.markAnnouncementRead(announcement.id);

    await managementClient.updateAnnouncement(announcement.id, changes);

    expect((await tenantClient.listAnnouncements()).items).toMatchObject([{ readAt: null }]);
  });

  it('keeps readAt when a new title comes with the same times', async () => {
    const { tenantClient, managementClient, announcement } = await createUnreadAnnouncement();
    const { readAt } = await tenantClient.markAnnouncementRead(announcement.id);

    await managementClient.updateAnnouncement(announcement.id, { ...TEST_ANNOUNCEMENT, title: 'ล้างถังพักน้ำ' });

    expect((await tenantClient.listAnnouncements()).items).toMatchObject([{ readAt }]);
  });

  it('refuses a deleted announcement', async () => {
    const { managementClient, announcement } = await createUnreadAnnouncement();
    await managementClient.deleteAnnouncement(announcement.id);

    await expect(
      managementClient.updateAnnouncement(announcement.id, { endsAt: null }),
    ).rejects.toMatchObject({ status: 404 });
  });

  it('refuses another property', async () => {
    const { announcement } = await createUnreadAnnouncement();
    const { managementClient } = await createLandlord();

    await expect(
      managementClient.updateAnnouncement(announcement.id, { pinned: true }),
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe('DELETE /management/announcements/:id', () => {
  it('hides the announcement from tenants', async () => {
    const { tenantClient, managementClient, announcement } = await createUnreadAnnouncement();

    await managementClient.deleteAnnouncement(announcement.id);

    expect((await tenantClient.listAnnouncements()).items).toEqual([]);
    await expect(tenantClient.markAnnouncementRead(announcement.id)).rejects.toMatchObject({ status: 404 });
  });

  it('returns 204 when repeated', async () => {
    const { managementClient, announcement } = await createUnreadAnnouncement();
    const url = `/announcements/${announcement.id}`;
    await managementClient.delete(url);

    expect((await managementClient.sendRequest({ method: 'DELETE', url })).status).toBe(204);
  });

  it('refuses another property', async () => {
    const { announcement } = await createUnreadAnnouncement();
    const { managementClient } = await createLandlord();

    await expect(managementClient.deleteAnnouncement(announcement.id)).rejects.toMatchObject({ status: 404 });
  });
});
