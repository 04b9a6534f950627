import type { Announcement } from '@hongdee/contract/schemas/announcement';
import type { Page } from '@hongdee/contract/schemas/common';

import type { HttpClient } from './http-client';

export async function fetchAnnouncements(
  httpClient: HttpClient,
  cursor: string | null,
): Promise<Page<Announcement>> {
  return (await httpClient.get<Page<Announcement>>('/announcements', { params: { cursor } })).data;
}

export async function markAnnouncementRead(httpClient: HttpClient, announcementId: string): Promise<void> {
  await httpClient.post(`/announcements/${announcementId}/read`);
}
