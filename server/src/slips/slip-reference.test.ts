import { randomUUID } from 'node:crypto';

import { MAX_IMAGE_SIDE_PIXELS } from '@hongdee/contract/limits';
import type { TenantClient } from '@hongdee/dev/clients/tenant-client';
import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { createSlipImage } from '@hongdee/dev/fixtures/slip-image';
import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createUnpaidBill } from '../testing/fixtures';

/** From maythiwat/promptparse. */
const PUBLIC_VECTOR = '004100060000010103014022000111222233344ABCD125102TH910417DF';
const REFERENCE = { bankCode: '004', transactionRef: '000000000000SAMPLE01' };
const SLIP_IMAGE = await createSlipImage({ ...REFERENCE, amount: '5654' });
const UNRELATED_QR_IMAGE = await QRCode.toBuffer('https://example.com/promotion', { width: 300 });

/** Compresses `image` as the app does, and submits it. */
async function submitImage(tenantClient: TenantClient, billId: string, image = SLIP_IMAGE, id?: string) {
  const compressedImage = await sharp(image)
    .resize(MAX_IMAGE_SIDE_PIXELS, MAX_IMAGE_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 80 })
    .toBuffer();
  return tenantClient.submitSlip(billId, {
    id,
    imageKey: await tenantClient.uploadMedia('slip', compressedImage),
  });
}

async function createSlipWithReference() {
  const tenant = await createUnpaidBill();
  return { ...tenant, slip: await submitImage(tenant.tenantClient, tenant.bill.id) };
}

describe('reading the slip QR code', () => {
  it('reads the public vector', async () => {
    const { tenantClient, bill } = await createUnpaidBill();

    const slip = await submitImage(tenantClient, bill.id, await QRCode.toBuffer(PUBLIC_VECTOR));

    expect(slip).toMatchObject({ bankCode: '014', transactionRef: '00111222233344ABCD12' });
  });

  it.each([
    { name: 'a saved slip', image: sharp(SLIP_IMAGE) },
    {
      name: 'a tall screenshot',
      image: sharp(SLIP_IMAGE).extend({ top: 700, bottom: 700, left: 145, right: 145, background: 'black' }),
    },
    {
      name: 'a tilted photo',
      image: sharp(SLIP_IMAGE).resize(2400).rotate(8, { background: 'gray' }).blur(2),
    },
    {
      name: 'a slip with a second, unrelated QR code',
      image: sharp(SLIP_IMAGE).composite([{ input: UNRELATED_QR_IMAGE, gravity: 'northwest' }]),
    },
  ])('reads $name', async ({ image }) => {
    const { tenantClient, bill } = await createUnpaidBill();

    expect(await submitImage(tenantClient, bill.id, await image.toBuffer())).toMatchObject(REFERENCE);
  });

  it('reads a PNG slip', async () => {
    const { tenantClient, bill } = await createUnpaidBill();
    const imageKey = await tenantClient.uploadMedia('slip', await sharp(SLIP_IMAGE).png().toBuffer());

    expect(await tenantClient.submitSlip(bill.id, { imageKey })).toMatchObject(REFERENCE);
  });

  it.each([
    { name: 'no QR code', image: sharp(SAMPLE_IMAGE) },
    { name: 'an unreadable QR code', image: sharp(SLIP_IMAGE).blur(12) },
    { name: 'an unrelated QR code', image: sharp(UNRELATED_QR_IMAGE) },
  ])('accepts a slip with $name', async ({ image }) => {
    const { tenantClient, bill } = await createUnpaidBill();

    const slip = await submitImage(tenantClient, bill.id, await image.toBuffer());

    expect(slip).toMatchObject({ state: 'submitted', bankCode: null, transactionRef: null });
  });
});

describe('a reference that the same bill holds', () => {
  const SLIP_ALREADY_USED = { status: 409, code: 'SLIP_ALREADY_USED' };

  it('is refused while its slip is submitted', async () => {
    const { tenantClient, bill } = await createSlipWithReference();

    await expect(submitImage(tenantClient, bill.id)).rejects.toMatchObject(SLIP_ALREADY_USED);
  });

  it('is refused after its slip was accepted', async () => {
    const { tenantClient, managementClient, bill, slip } = await createSlipWithReference();
    await managementClient.acceptSlip(slip.id);

    await expect(submitImage(tenantClient, bill.id)).rejects.toMatchObject(SLIP_ALREADY_USED);
  });

  it('is refused after its slip was rejected with a receivedAmount', async () => {
    const { tenantClient, managementClient, bill, slip } = await createSlipWithReference();
    await managementClient.rejectSlip(slip.id, { reason: 'amount short', receivedAmount: '5000' });

    await expect(submitImage(tenantClient, bill.id)).rejects.toMatchObject(SLIP_ALREADY_USED);
  });

  it('is accepted after its slip was rejected without a receivedAmount', async () => {
    const { tenantClient, managementClient, bill, slip } = await createSlipWithReference();
    await managementClient.rejectSlip(slip.id, { reason: 'image cropped' });

    expect(await submitImage(tenantClient, bill.id)).toMatchObject({ ...REFERENCE, isDuplicate: false });
  });

  it('is accepted in a repeated request with the same slip id', async () => {
    const { tenantClient, bill } = await createUnpaidBill();
    const slip = await submitImage(tenantClient, bill.id, SLIP_IMAGE, randomUUID());

    expect(await submitImage(tenantClient, bill.id, SLIP_IMAGE, slip.id)).toEqual(slip);
  });
});

describe('a reference that another bill holds', () => {
  it("is marked as a duplicate, with the period of the tenant's own bill", async () => {
    const { tenantClient, managementClient, tenancyId } = await createSlipWithReference();
    const nextBill = await managementClient.issueBill({ ...TEST_BILL, tenancyId, period: '2027-02' });

    expect(await submitImage(tenantClient, nextBill.id)).toMatchObject({
      isDuplicate: true,
      duplicateBillPeriod: '2027-01',
    });
  });

  it("is marked as a duplicate, without the period of another tenant's bill", async () => {
    const { landlord } = await createSlipWithReference();
    const { tenantClient, bill } = await createUnpaidBill({ landlord, roomNumber: '205' });

    expect(await submitImage(tenantClient, bill.id)).toMatchObject({
      isDuplicate: true,
      duplicateBillPeriod: null,
    });
  });

  it('is no duplicate after the first slip was cancelled', async () => {
    const { tenantClient, managementClient, tenancyId, slip } = await createSlipWithReference();
    const nextBill = await managementClient.issueBill({ ...TEST_BILL, tenancyId, period: '2027-02' });
    await tenantClient.cancelSlip(slip.id);

    expect(await submitImage(tenantClient, nextBill.id)).toMatchObject({ ...REFERENCE, isDuplicate: false });
  });

  it('is no duplicate in another property', async () => {
    await createSlipWithReference();
    const { tenantClient, bill } = await createUnpaidBill();

    expect(await submitImage(tenantClient, bill.id)).toMatchObject({ ...REFERENCE, isDuplicate: false });
  });
});
