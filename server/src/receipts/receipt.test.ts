import { TEST_BILL, TEST_PROPERTY } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it } from 'vitest';

import { createPaidBill, createUnpaidBill } from '../testing/fixtures';
import { database } from '../testing/test-server';

describe('GET /receipts/:id', () => {
  it("returns the names and the bill's lines", async () => {
    const { tenantClient, bill } = await createPaidBill();

    expect(await tenantClient.getReceipt(bill.receipt.id)).toMatchObject({
      billId: bill.id,
      period: '2027-01',
      amount: '5654.00',
      propertyName: TEST_PROPERTY.name,
      roomNumber: '204',
      tenantName: 'ผู้เช่าทดสอบ',
      lines: bill.lines,
    });
  });

  it('is unchanged after the property, room and tenant are renamed', async () => {
    const { tenantClient, managementClient, userId, room, bill } = await createPaidBill();

    await managementClient.updateProperty({ name: 'หอพักใหม่' });
    await managementClient.patch(`/rooms/${room.id}`, { number: 'A204' });
    await database.updateTable('users').set({ displayName: 'ชื่อใหม่' }).where('id', '=', userId).execute();

    expect(await tenantClient.getReceipt(bill.receipt.id)).toEqual(bill.receipt);
  });

  it('keeps the lines of a voided receipt when its bill is corrected', async () => {
    const { tenantClient, managementClient, bill } = await createPaidBill();
    await managementClient.reversePayment(bill.id);

    await managementClient.correctBill(bill.id, { dueDate: bill.dueDate, lines: [TEST_BILL.lines[0]] });

    expect(await tenantClient.getReceipt(bill.receipt.id)).toMatchObject({
      amount: '5654.00',
      lines: bill.lines,
    });
  });
});

describe('issuing a receipt', () => {
  it("starts each property's numbers at 1", async () => {
    await createPaidBill();

    const { bill } = await createPaidBill();

    expect(bill.receipt.number).toBe('HD-000001');
  });

  it('leaves out the name of a deleted user', async () => {
    const { managementClient, userId, bill } = await createUnpaidBill();
    await database.deleteFrom('users').where('id', '=', userId).execute();

    expect((await managementClient.recordPayment(bill.id)).receipt).toMatchObject({ tenantName: null });
  });
});

describe('GET /management/receipts', () => {
  it('pages newest first, voided receipts included', async () => {
    const { managementClient, bill } = await createPaidBill();
    await managementClient.reversePayment(bill.id);
    await managementClient.recordPayment(bill.id);

    const firstPage = await managementClient.get('/receipts', { limit: 1 });
    const lastPage = await managementClient.get('/receipts', { limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ number: 'HD-000002' }]);
    expect(lastPage).toMatchObject({ items: [{ number: 'HD-000001' }], nextCursor: null });
  });
});
