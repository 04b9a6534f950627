import { ManagementClient } from '@hongdee/dev/clients/management-client';
import { TEST_PROPERTY } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it } from 'vitest';

import {
  createApprovedTenant,
  createLandlord,
  createPendingTenant,
  createSignedInUser,
  createUnpaidBill,
} from '../testing/fixtures';
import { apiUrl, database } from '../testing/test-server';

import { rotateApiKey } from './property.service';

describe('GET /property/:code', () => {
  it('returns the name and rooms, and no bank details', async () => {
    const { managementClient, propertyId, propertyCode } = await createLandlord();
    const room = await managementClient.createRoom({ number: '204' });
    const { tenantClient } = await createSignedInUser();

    expect(await tenantClient.lookUpProperty(propertyCode)).toEqual({
      id: propertyId,
      name: TEST_PROPERTY.name,
      rooms: [room],
    });
  });

  it('accepts a lower-case, spaced code', async () => {
    const { propertyId, propertyCode } = await createLandlord();
    const { tenantClient } = await createSignedInUser();
    const typedCode = [...propertyCode.toLowerCase()].join(' ');

    expect(await tenantClient.lookUpProperty(typedCode)).toMatchObject({ id: propertyId });
  });

  it('refuses an unknown code', async () => {
    const { tenantClient } = await createSignedInUser();

    await expect(tenantClient.lookUpProperty('000000')).rejects.toMatchObject({
      status: 404,
      code: 'PROPERTY_NOT_FOUND',
    });
  });

  it('lists an occupied room that has no approved tenancy', async () => {
    const { tenantClient, managementClient, landlord, room } = await createPendingTenant();
    await managementClient.patch(`/rooms/${room.id}`, { occupancy: 'occupied' });

    expect((await tenantClient.lookUpProperty(landlord.propertyCode)).rooms).toMatchObject([{ id: room.id }]);
  });

  it('omits a vacant room that has an approved tenancy', async () => {
    const { tenantClient, managementClient, landlord, room } = await createApprovedTenant();
    await managementClient.patch(`/rooms/${room.id}`, { occupancy: 'vacant' });

    expect((await tenantClient.lookUpProperty(landlord.propertyCode)).rooms).toEqual([]);
  });

  it('sorts room numbers by value', async () => {
    const { managementClient, propertyCode } = await createLandlord();
    for (const number of ['A10', '1001', 'A2', '901']) await managementClient.createRoom({ number });
    const { tenantClient } = await createSignedInUser();

    const { rooms } = await tenantClient.lookUpProperty(propertyCode);

    expect(rooms.map((room) => room.number)).toEqual(['901', '1001', 'A2', 'A10']);
  });
});

describe('PATCH /management/property', () => {
  const promptPay = { type: 'phone', id: '0000000000' };

  it('keeps the fields that the request omits', async () => {
    const { managementClient } = await createLandlord();
    await managementClient.updateProperty({ promptPay, contactPhone: '02-000-0000' });

    const property = await managementClient.updateProperty({ reminderDaysBefore: 5 });

    expect(property).toMatchObject({
      ...TEST_PROPERTY,
      promptPay,
      contactPhone: '020000000',
      reminderDaysBefore: 5,
    });
  });

  it('removes the PromptPay id with null', async () => {
    const { managementClient } = await createLandlord();
    await managementClient.updateProperty({ promptPay });

    expect(await managementClient.updateProperty({ promptPay: null })).toMatchObject({ promptPay: null });
  });

  it('accepts an empty change', async () => {
    const { managementClient } = await createLandlord();

    expect(await managementClient.updateProperty({})).toMatchObject({
      ...TEST_PROPERTY,
      reminderDaysBefore: 3,
    });
  });

  it('refuses a masked account number', async () => {
    const { managementClient } = await createLandlord();

    await expect(managementClient.updateProperty({ bankAccountNo: 'xxx-x-x0000-x' })).rejects.toMatchObject({
      status: 400,
      fields: { bankAccountNo: expect.stringContaining('digits') },
    });
  });

  it('shows a new account number on an existing bill', async () => {
    const { tenantClient, managementClient, bill } = await createUnpaidBill();

    await managementClient.updateProperty({ bankAccountNo: '๑๑๑-๑-๑๑๑๑๑-๑' });

    expect((await tenantClient.getBill(bill.id)).bankAccount.bankAccountNo).toBe('111-1-11111-1');
  });

  it('leaves another property unchanged', async () => {
    const { managementClient } = await createLandlord();
    const otherLandlord = await createLandlord();

    await managementClient.updateProperty({ name: 'หอพักใหม่' });

    expect(await otherLandlord.managementClient.getProperty()).toMatchObject(TEST_PROPERTY);
  });
});

describe('rotateApiKey', () => {
  it('replaces the key at once', async () => {
    const { managementClient, propertyId } = await createLandlord();

    const apiKey = await rotateApiKey(database, propertyId);

    await expect(managementClient.getProperty()).rejects.toMatchObject({ status: 401 });
    expect(await new ManagementClient(apiUrl, apiKey).getProperty()).toMatchObject({ id: propertyId });
  });
});
