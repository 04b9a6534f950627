import { describe, expect, it, onTestFinished } from 'vitest';

import { startMockGateway } from '../testing/mock-gateway';

import { createGatewaySender } from './gateway-sender';

const MESSAGE = {
  id: '1',
  token: 'device-token',
  platform: 'ios',
  type: 'slip_rejected',
  resourceId: '019b0000-0000-7000-8000-000000000000',
  title: 'สลิปไม่ผ่าน',
  body: 'ยอดไม่ครบ',
};

const COMMON_FIELDS = {
  notif_id: '1',
  tokens: ['device-token'],
  title: 'สลิปไม่ผ่าน',
  message: 'ยอดไม่ครบ',
  data: { body: { type: 'slip_rejected', resourceId: MESSAGE.resourceId } },
};

async function createSender(options) {
  const gateway = await startMockGateway();
  onTestFinished(gateway.stop);
  return { gateway, sender: createGatewaySender({ gatewayUrl: gateway.url, ...options }) };
}

function buildMessages(length) {
  return Array.from({ length }, (_, index) => ({ ...MESSAGE, id: String(index), token: `token-${index}` }));
}

describe('createGatewaySender', () => {
  it('sends the topic for iOS', async () => {
    const { gateway, sender } = await createSender();

    await sender.sendPushes([MESSAGE]);

    expect(gateway.deliveredNotifications).toEqual([
      { ...COMMON_FIELDS, platform: 1, topic: 'app.hongdee.tenant', sound: 'default' },
    ]);
  });

  it('sends the channel and no topic for Android', async () => {
    const { gateway, sender } = await createSender();

    await sender.sendPushes([{ ...MESSAGE, platform: 'android' }]);

    expect(gateway.deliveredNotifications).toEqual([
      { ...COMMON_FIELDS, platform: 2, android: { notification: { channel_id: 'bills' } } },
    ]);
  });

  it('accepts a gateway URL with a trailing slash', async () => {
    const { gateway } = await createSender();

    await createGatewaySender({ gatewayUrl: `${gateway.url}/` }).sendPushes([MESSAGE]);

    expect(gateway.deliveredNotifications).toHaveLength(1);
  });

  it('sends at most 100 messages a request', async () => {
    const { gateway, sender } = await createSender();

    await sender.sendPushes(buildMessages(201));

    expect(gateway.requestSizes).toEqual([100, 100, 1]);
  });

  it.each(['ก', '😀'])('truncates a long text of %s below the payload limit of 4 KB', async (character) => {
    const { gateway, sender } = await createSender();

    await sender.sendPushes([{ ...MESSAGE, title: character.repeat(200), body: character.repeat(10_000) }]);

    const [notification] = gateway.deliveredNotifications;
    expect(notification.message).toMatch(new RegExp(`^${character}+…$`, 'u'));
    expect(Buffer.byteLength(JSON.stringify(notification))).toBeLessThan(4096);
  });

  it.each([
    ['BadDeviceToken', true],
    ['ExpiredToken', true],
    ['Unregistered', true],
    ['NotRegistered', true],
    ['Requested entity was not found.', true],
    ['The registration token is not a valid FCM registration token', true],
    ['ExpiredProviderToken', false],
    ['DeviceTokenNotForTopic', false],
    ['SenderId mismatch', false],
    ['max capacity reached', false],
  ])('reports "%s" with isTokenInvalid %s', async (reason, isTokenInvalid) => {
    const { gateway, sender } = await createSender();
    gateway.errorsByToken.set('token-1', reason);

    expect(await sender.sendPushes(buildMessages(3))).toEqual([{ messageId: '1', reason, isTokenInvalid }]);
  });

  it('removes the token from the reason of a failure', async () => {
    const { gateway, sender } = await createSender();
    gateway.errorsByToken.set(MESSAGE.token, `Post "/3/device/${MESSAGE.token}": EOF`);

    expect(await sender.sendPushes([MESSAGE])).toMatchObject([{ reason: 'Post "/3/device/<token>": EOF' }]);
  });

  it('delivers the other messages when one makes the gateway refuse the request', async () => {
    const { gateway, sender } = await createSender();
    gateway.refusedTokens.add('token-3');

    const failures = await sender.sendPushes(buildMessages(10));

    expect(failures).toMatchObject([{ messageId: '3', isTokenInvalid: false }]);
    expect(gateway.deliveredNotifications).toHaveLength(9);
  });

  it('rejects when the gateway is unavailable', async () => {
    const { gateway, sender } = await createSender();
    gateway.state = 'unavailable';

    await expect(sender.sendPushes([MESSAGE])).rejects.toThrow('status 503');
  });

  it('rejects after the timeout when the gateway does not reply', async () => {
    const { gateway, sender } = await createSender({ timeoutMs: 100 });
    gateway.state = 'unresponsive';

    await expect(sender.sendPushes([MESSAGE])).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
