import { MAX_PAGE_SIZE } from '@hongdee/contract/limits';
import type { Page } from '@hongdee/contract/schemas/common';
import type { Notification } from '@hongdee/contract/schemas/notification';

import type { HttpClient } from './http-client';

/** The texts are in the account's locale. */
export async function fetchNotifications(
  httpClient: HttpClient,
  cursor: string | null,
): Promise<Page<Notification>> {
  return (await httpClient.get<Page<Notification>>('/notifications', { params: { cursor } })).data;
}

export async function markNotificationsRead(httpClient: HttpClient, ids: string[]): Promise<void> {
  for (let index = 0; index < ids.length; index += MAX_PAGE_SIZE) {
    await httpClient.post('/notifications/read', { ids: ids.slice(index, index + MAX_PAGE_SIZE) });
  }
}
