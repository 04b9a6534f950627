import { randomUUID } from 'node:crypto';

import type { Notification } from '@hongdee/contract/schemas/notification';
import { TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';

import { buildBill, buildPage } from './builders';
import { FakeApi } from './fake-api';

/** An unread entry about the default bill. */
export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    type: 'bill_issued',
    resourceId: 'bill-2027-01',
    title: 'New bill',
    body: 'Your bill for January is ready.',
    createdAt: TEST_START_TIME,
    readAt: null,
    ...overrides,
  };
}

/** Lists the default bill and `notifications`, and remembers which were marked as read. */
export function createInboxApi(notifications: Notification[]) {
  const api = new FakeApi({ 'GET /bills': buildPage([buildBill()]), 'POST /notifications/read': '' });
  api.setHandler('GET /notifications', () => {
    const readIds = api.listRequests('POST /notifications/read').flatMap(({ body }) => body.ids);
    return buildPage(
      notifications.map((entry) =>
        readIds.includes(entry.id) ? { ...entry, readAt: TEST_START_TIME } : entry,
      ),
    );
  });
  return api;
}
