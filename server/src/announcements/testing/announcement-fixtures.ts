import type { CreateAnnouncementBody } from '@hongdee/contract/schemas/announcement';

import { createApprovedTenant } from '../../testing/fixtures';

export const TEST_ANNOUNCEMENT: CreateAnnouncementBody = {
  title: 'งดจ่ายน้ำชั่วคราว',
  body: 'กรุณาสำรองน้ำไว้ใช้',
  startsAt: '2027-01-09T09:00:00+07:00',
  endsAt: '2027-01-09T12:00:00+07:00',
};

export async function createUnreadAnnouncement() {
  const tenant = await createApprovedTenant();
  return { ...tenant, announcement: await tenant.managementClient.createAnnouncement(TEST_ANNOUNCEMENT) };
}
