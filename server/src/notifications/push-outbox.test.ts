import { NOTIFICATION_TYPES } from '@hongdee/contract/notifications';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import {
  createUserWithDevice,
  getSentPushes,
  notifyUser,
  TEST_NOTIFICATION_TEXTS,
} from '../testing/delivery-fixtures';
import { startMockGateway } from '../testing/mock-gateway';
import { clock, context, database } from '../testing/test-server';

import { createGatewaySender } from './gateway-sender';
import { deleteNotifications } from './notify';
import { deliverPushes } from './push-outbox';

const gateway = await startMockGateway();
const gatewayContext = { ...context, pushSender: createGatewaySender({ gatewayUrl: gateway.url }) };

beforeEach(async () => {
  gateway.state = 'available';
  await database.deleteFrom('push_outbox').execute();
});
afterAll(gateway.stop);

function countDeliveries(token) {
  return gateway.deliveredNotifications.filter(({ tokens }) => tokens[0] === token).length;
}

async function createUserWithTwoDevices() {
  const { userId, token: firstToken } = await createUserWithDevice();
  const { sessionId, token: secondToken } = await createUserWithDevice();
  await database.updateTable('sessions').set({ userId }).where('id', '=', sessionId).execute();
  return { userId, firstToken, secondToken };
}

describe('deliverPushes', () => {
  it.each(['th', 'en'])("sends the text in the user's locale %s", async (locale) => {
    const { userId, tenantClient, token } = await createUserWithDevice();
    await tenantClient.updateUser({ locale });
    const resourceId = await notifyUser(userId);

    await deliverPushes(context);

    expect(getSentPushes(token)).toEqual([
      {
        id: expect.any(String),
        token,
        platform: 'android',
        type: 'bill_issued',
        resourceId,
        ...TEST_NOTIFICATION_TEXTS[locale],
      },
    ]);
  });

  it.each([
    ['bills', ['bill_issued', 'bill_updated', 'payment_confirmed', 'slip_rejected']],
    ['reminders', ['bill_reminder']],
    ['packages', ['package_arrived']],
    ['repairs', ['repair_updated']],
    ['notices', ['announcement_published', 'lease_document_issued']],
  ])('with the %s toggle off, suppresses only %j', async (toggle, suppressedTypes) => {
    const { userId, tenantClient, token } = await createUserWithDevice();
    await tenantClient.updateUser({ notifyPrefs: { [toggle]: false } });
    for (const type of NOTIFICATION_TYPES) await notifyUser(userId, type);

    await deliverPushes(context);

    const expectedTypes = NOTIFICATION_TYPES.filter((type) => !suppressedTypes.includes(type));
    expect(getSentPushes(token).map((push) => push.type)).toEqual(expectedTypes);
  });

  it('sends nothing to an expired session', async () => {
    const { userId, sessionId, token } = await createUserWithDevice();
    await database
      .updateTable('sessions')
      .set({ expiresAt: clock.now() })
      .where('id', '=', sessionId)
      .execute();
    await notifyUser(userId);

    await deliverPushes(context);

    expect(getSentPushes(token)).toEqual([]);
  });

  it('sends nothing for a deleted notification', async () => {
    const { userId, token } = await createUserWithDevice();
    await deleteNotifications(database, await notifyUser(userId), ['bill_issued']);

    await deliverPushes(context);

    expect(getSentPushes(token)).toEqual([]);
  });

  it('retries only the device that failed', async () => {
    const { userId, firstToken, secondToken } = await createUserWithTwoDevices();
    await notifyUser(userId);
    gateway.errorsByToken.set(secondToken, 'ServiceUnavailable');
    await deliverPushes(gatewayContext);
    gateway.errorsByToken.clear();
    clock.advanceTime({ seconds: 2 });

    await deliverPushes(gatewayContext);

    expect([countDeliveries(firstToken), countDeliveries(secondToken)]).toEqual([1, 1]);
  });

  it('deletes only the device whose token is invalid', async () => {
    const { userId, firstToken, secondToken } = await createUserWithTwoDevices();
    await notifyUser(userId);
    gateway.errorsByToken.set(secondToken, 'Unregistered');

    await deliverPushes(gatewayContext);

    const query = database
      .selectFrom('devices')
      .select('token')
      .where('token', 'in', [firstToken, secondToken]);
    expect(await query.execute()).toEqual([{ token: firstToken }]);
  });

  it('delivers a push after an outage of the gateway', async () => {
    const { userId, token } = await createUserWithDevice();
    await notifyUser(userId);
    gateway.state = 'unavailable';
    await deliverPushes(gatewayContext);
    gateway.state = 'available';
    clock.advanceTime({ seconds: 2 });

    await deliverPushes(gatewayContext);

    expect(countDeliveries(token)).toBe(1);
  });
});
