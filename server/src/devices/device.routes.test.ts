import { describe, expect, it } from 'vitest';

import { deliverPushes } from '../notifications/push-outbox';
import {
  createUserWithDevice,
  getSentPushes,
  notifyUser,
  registerTestDevice,
} from '../testing/delivery-fixtures';
import { createSignedInUser } from '../testing/fixtures';
import { context, database } from '../testing/test-server';

function listDevices(token) {
  return database.selectFrom('devices').selectAll().where('token', '=', token).execute();
}

function putDevice(tenantClient, data) {
  return tenantClient.sendRequest({ method: 'PUT', url: '/devices', data });
}

describe('PUT /devices', () => {
  it('replies 204 to a user with no tenancy', async () => {
    const { tenantClient } = await createSignedInUser();

    expect((await putDevice(tenantClient, { token: 'new-token', platform: 'ios' })).status).toBe(204);
  });

  it.each([
    ['an empty token', { token: '', platform: 'ios' }],
    ['a token of 513 characters', { token: 'a'.repeat(513), platform: 'ios' }],
    ['an unknown platform', { token: 'token', platform: 'web' }],
  ])('refuses %s', async (description, device) => {
    const { tenantClient } = await createSignedInUser();

    expect((await putDevice(tenantClient, device)).status).toBe(400);
  });

  it('keeps one device when a token is posted twice', async () => {
    const { tenantClient, token } = await createUserWithDevice();

    await tenantClient.registerDevice({ token, platform: 'android' });

    expect(await listDevices(token)).toHaveLength(1);
  });

  it("replaces the session's previous token", async () => {
    const { userId, tenantClient, token: previousToken } = await createUserWithDevice();

    const token = await registerTestDevice(tenantClient);

    await notifyUser(userId);
    await deliverPushes(context);
    expect(getSentPushes(previousToken)).toEqual([]);
    expect(getSentPushes(token)).toHaveLength(1);
  });

  it("moves a token to the next user, who gets none of the previous user's pushes", async () => {
    const { userId: previousUserId, token } = await createUserWithDevice();
    const { userId, tenantClient } = await createSignedInUser();
    await notifyUser(previousUserId);

    await tenantClient.registerDevice({ token, platform: 'android' });

    await notifyUser(previousUserId);
    const resourceId = await notifyUser(userId);
    await deliverPushes(context);
    expect(getSentPushes(token)).toMatchObject([{ resourceId }]);
  });

  it('deletes the token with its session', async () => {
    const { sessionId, token } = await createUserWithDevice();

    await database.deleteFrom('sessions').where('id', '=', sessionId).execute();

    expect(await listDevices(token)).toEqual([]);
  });

  it('gives a token one owner when 20 sessions post it at once', async () => {
    const users = await Promise.all(Array.from({ length: 20 }, () => createUserWithDevice()));
    const device = { token: 'shared-token', platform: 'ios' };

    await Promise.all(users.map(({ tenantClient }) => tenantClient.registerDevice(device)));

    expect(await listDevices(device.token)).toHaveLength(1);
  });
});
