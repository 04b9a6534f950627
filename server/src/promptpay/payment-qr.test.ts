import type { PromptPay } from '@hongdee/contract/schemas/promptpay';
import type { TenantClient } from '@hongdee/dev/clients/tenant-client';
import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import { parse } from 'promptparse';
import { describe, expect, it } from 'vitest';

import { decodeQrCodes } from '../media/qr-decoder';
import { createApprovedTenant, createUnpaidBill } from '../testing/fixtures';
import { database } from '../testing/test-server';

import { renderPaymentQr } from './payment-qr-image';

/** From dtinth/promptpay-qr: phone 000-000-0000 and 4.22 baht. */
const PUBLIC_VECTOR = '00020101021229370016A000000677010111011300660000000005802TH530376454044.226304E469';
const PHONE_ID: PromptPay = { type: 'phone', id: '0000000000' };
const RECIPIENT_TAG = '29';
const AMOUNT_TAG = '54';
const CRC_TAG = '63';

async function createPromptPayBill(promptPay = PHONE_ID) {
  const tenant = await createUnpaidBill();
  await tenant.managementClient.updateProperty({ promptPay });
  return tenant;
}

function downloadQr(tenantClient: TenantClient, billId: string, amount = '5654.00') {
  return tenantClient.downloadFile(`/bills/${billId}/payment-qr`, { amount });
}

async function downloadPayload(tenantClient: TenantClient, billId: string, amount?: string) {
  const { content } = await downloadQr(tenantClient, billId, amount);
  const [payload = ''] = await decodeQrCodes(content);
  return payload;
}

/** Omits the CRC, which depends on the order of the tags. */
function parseFields(payload: string) {
  const tags = parse(payload)!
    .getTags()
    .filter((tag) => tag.id !== CRC_TAG);
  return Object.fromEntries(tags.map((tag) => [tag.id, tag.value]));
}

/** CRC-16/CCITT-FALSE, written without the library that generates the payload. */
function calculateCrc(text: string) {
  let crc = 0xffff;
  for (const byte of Buffer.from(text)) {
    crc ^= byte << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

describe('calculateCrc', () => {
  it('matches the public vector', () => {
    expect(calculateCrc(PUBLIC_VECTOR.slice(0, -4))).toBe('E469');
  });
});

describe('GET /bills/:id/payment-qr', () => {
  it('encodes the fields of the public vector', async () => {
    const { tenantClient, managementClient, tenancyId } = await createApprovedTenant();
    await managementClient.updateProperty({ promptPay: { type: 'phone', id: '000-000-0000' } });
    const bill = await managementClient.issueBill({
      ...TEST_BILL,
      tenancyId,
      lines: [{ kind: 'rent', label: 'ค่าเช่าห้อง', amount: '4.22' }],
    });

    const payload = await downloadPayload(tenantClient, bill.id, '4.22');

    expect(parseFields(payload)).toEqual(parseFields(PUBLIC_VECTOR));
  });

  it.each([
    { type: 'phone', id: '0000000001', recipient: '01130066000000001' },
    { type: 'tax_id', id: '0000000000019', recipient: '02130000000000019' },
    { type: 'e_wallet', id: '000000000000001', recipient: '0315000000000000001' },
  ] as const)('encodes the recipient, amount and CRC for a $type id', async ({ type, id, recipient }) => {
    const { tenantClient, bill } = await createPromptPayBill({ type, id });

    const payload = await downloadPayload(tenantClient, bill.id);

    expect(parseFields(payload)).toMatchObject({
      [RECIPIENT_TAG]: `0016A000000677010111${recipient}`,
      [AMOUNT_TAG]: '5654.00',
    });
    expect(payload.slice(-8)).toBe(`${CRC_TAG}04${calculateCrc(payload.slice(0, -4))}`);
  });

  it('encodes the remainder after a short payment', async () => {
    const { tenantClient, managementClient, bill } = await createPromptPayBill();
    const slip = await tenantClient.submitSlip(bill.id);
    await managementClient.rejectSlip(slip.id, { reason: 'amount short', receivedAmount: '5000.90' });

    const payload = await downloadPayload(tenantClient, bill.id, '653.10');

    expect(parseFields(payload)[AMOUNT_TAG]).toBe('653.10');
  });

  it.each(['th', 'en'] as const)(
    "prints the bill's room and period in the user's locale %s",
    async (locale) => {
      const { tenantClient, userId, bill } = await createPromptPayBill();
      await database.updateTable('users').set({ locale }).where('id', '=', userId).execute();
      const expectedImage = await renderPaymentQr({
        promptPay: PHONE_ID,
        amount: '5654.00',
        roomNumber: '204',
        period: '2027-01',
        locale,
      });

      const { content } = await downloadQr(tenantClient, bill.id);

      expect(content.equals(expectedImage)).toBe(true);
    },
  );

  it('forbids caching the PNG', async () => {
    const { tenantClient, bill } = await createPromptPayBill();

    const { headers } = await tenantClient.sendRequest({ url: `/bills/${bill.id}/payment-qr?amount=5654` });

    expect(headers).toMatchObject({ 'content-type': 'image/png', 'cache-control': 'no-store' });
  });

  it.each(['5654.01', '0'])('refuses the amount %s, which differs from amountDue', async (amount) => {
    const { tenantClient, bill } = await createPromptPayBill();

    await expect(downloadQr(tenantClient, bill.id, amount)).rejects.toMatchObject({
      status: 409,
      code: 'AMOUNT_DUE_CHANGED',
    });
  });

  it.each(['5654.00', '0.00'])('refuses a paid bill with the amount %s', async (amount) => {
    const { tenantClient, managementClient, bill } = await createPromptPayBill();
    await managementClient.recordPayment(bill.id);

    await expect(downloadQr(tenantClient, bill.id, amount)).rejects.toMatchObject({
      status: 409,
      code: 'BILL_ALREADY_PAID',
    });
  });

  it('refuses a bill of a property without a PromptPay id', async () => {
    const { tenantClient, bill } = await createUnpaidBill();

    await expect(downloadQr(tenantClient, bill.id)).rejects.toMatchObject({
      status: 409,
      code: 'PROMPTPAY_NOT_CONFIGURED',
    });
  });

  it('refuses a bill of an ended tenancy', async () => {
    const { tenantClient, managementClient, tenancyId, bill } = await createPromptPayBill();
    await managementClient.endTenancy(tenancyId, { allowUnpaidBills: true });

    await expect(downloadQr(tenantClient, bill.id)).rejects.toMatchObject({
      status: 403,
      code: 'TENANCY_ENDED',
    });
  });

  it("hides another tenant's bill", async () => {
    const { landlord, bill } = await createPromptPayBill();
    const { tenantClient } = await createApprovedTenant({ landlord, roomNumber: '205' });

    await expect(downloadQr(tenantClient, bill.id)).rejects.toMatchObject({ status: 404 });
  });
});
