import { idParamsSchema } from '@hongdee/contract/schemas/common';
import { submitSlipSchema } from '@hongdee/contract/schemas/slip';
import type { AppInstance } from '@hongdee/server/http/app-instance';
import { renderPaymentQr } from '@hongdee/server/promptpay/payment-qr-image';

import { SAMPLE_PROMPTPAY } from '../fixtures/sample/sample-accounts';
import { buildSlip } from '../fixtures/sample/sample-bills';

import { buildPage, getCurrentTimestamp, getItem, type StubState, updateItem } from './stub-state';

const schema = { params: idParamsSchema };

export function registerBillRoutes(app: AppInstance, { bills, tenant }: StubState): void {
  const receipts = bills.flatMap((bill) => bill.receipt ?? []);

  app.get('/bills', () => buildPage(bills));
  app.get('/bills/:id', { schema }, ({ params }) => getItem(bills, params.id));
  app.get('/receipts/:id', { schema }, ({ params }) => getItem(receipts, params.id));
  app.get('/bills/:id/payment-qr', { schema }, async ({ params }, reply) => {
    const bill = getItem(bills, params.id);
    const image = await renderPaymentQr({
      ...bill,
      amount: bill.amountDue,
      promptPay: SAMPLE_PROMPTPAY,
      locale: tenant.locale,
    });
    return reply.type('image/png').send(image);
  });
  app.post('/bills/:id/slips', { schema: { ...schema, body: submitSlipSchema } }, (request, reply) => {
    const bill = getItem(bills, request.params.id);
    const transferredAt = request.body.transferredAt?.toISOString() ?? null;
    const slip = buildSlip({
      ...request.body,
      transferredAt,
      billId: bill.id,
      createdAt: getCurrentTimestamp(),
    });
    updateItem(bill, { status: 'slip_submitted', slips: [slip, ...bill.slips] });
    return reply.status(201).send(slip);
  });
  app.post('/slips/:id/cancel', { schema }, ({ params }) => {
    const slips = bills.flatMap((bill) => bill.slips);
    const slip = updateItem(getItem(slips, params.id), {
      state: 'rejected',
      cancelledAt: getCurrentTimestamp(),
    });
    const bill = getItem(bills, slip.billId);
    if (bill.slips.every(({ state }) => state === 'rejected')) bill.status = 'unpaid';
    return slip;
  });
}
