import { billSchema } from '@hongdee/contract/schemas/bill';
import { createPageSchema } from '@hongdee/contract/schemas/common';
import { eventSchema } from '@hongdee/contract/schemas/event';
import { propertyLookupSchema, propertySchema, roomSchema } from '@hongdee/contract/schemas/property';
import { receiptSchema } from '@hongdee/contract/schemas/receipt';
import { slipSchema } from '@hongdee/contract/schemas/slip';
import { managedTenancySchema, tenancySchema } from '@hongdee/contract/schemas/tenancy';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import {
  createLandlord,
  createPaidBill,
  createPendingTenant,
  createSubmittedSlip,
} from '../testing/fixtures';

/** Parsing drops undeclared fields, so only a body without them survives the round trip. */
function expectExactShape(schema, body) {
  expect(body).toEqual(z.encode(schema, schema.parse(body)));
}

describe('a response has the fields of its schema and no internal column', () => {
  it.each([
    ['/rooms', roomSchema],
    ['/tenancies', managedTenancySchema],
    ['/bills', billSchema],
    ['/slips', slipSchema],
    ['/receipts', receiptSchema],
    ['/events', eventSchema],
  ])('GET /management%s', async (path, itemSchema) => {
    const { managementClient } = await createPaidBill();

    const page = await managementClient.get(path);

    expect(page.items).not.toHaveLength(0);
    expectExactShape(createPageSchema(itemSchema), page);
  });

  it('GET /management/property', async () => {
    const { managementClient } = await createLandlord();

    expectExactShape(propertySchema, await managementClient.getProperty());
  });

  it('GET /property/:code', async () => {
    const { tenantClient, landlord } = await createPendingTenant();

    expectExactShape(propertyLookupSchema, await tenantClient.lookUpProperty(landlord.propertyCode));
  });

  it('POST /tenancy-requests/:id/cancel', async () => {
    const { tenantClient, tenancyId } = await createPendingTenant();

    expectExactShape(tenancySchema, await tenantClient.cancelTenancy(tenancyId));
  });

  it('GET /bills/:id', async () => {
    const { tenantClient, bill } = await createSubmittedSlip();

    expectExactShape(billSchema, await tenantClient.getBill(bill.id));
  });

  it('POST /bills/:id/slips', async () => {
    const { slip } = await createSubmittedSlip();

    expectExactShape(slipSchema, slip);
  });

  it('GET /receipts/:id', async () => {
    const { tenantClient, bill } = await createPaidBill();

    expectExactShape(receiptSchema, await tenantClient.getReceipt(bill.receipt.id));
  });
});
