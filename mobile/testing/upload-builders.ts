import type { Slip } from '@hongdee/contract/schemas/slip';

import type { RepairPayload, SlipPayload } from '@/app/uploads/upload-item';

import { buildBill, buildPage, buildSlip } from './builders';
import { FakeApi, type FakeRequest } from './fake-api';

export const SLIP_ROUTE = 'POST /bills/bill-2027-01/slips';

export function buildSlipPayload(amount: string | null = null): SlipPayload {
  return { kind: 'slip', billId: 'bill-2027-01', period: '2027-01', amount, transferredAt: null };
}

export function buildRepairPayload(description = 'The tap leaks.'): RepairPayload {
  return { kind: 'repair', category: 'plumbing', description };
}

/** Lists the default bill, accepts repairs, and stores one slip per id as the server does. */
export class UploadApi extends FakeApi {
  readonly slips = new Map<string, Slip>();

  constructor() {
    super({ 'GET /bills': buildPage([buildBill()]) });
    this.setHandler(SLIP_ROUTE, this.commitSlip);
    this.setHandler('POST /repairs', ({ body }) => body);
  }

  readonly commitSlip = ({ body }: FakeRequest) => {
    if (!this.slips.has(body.id)) this.slips.set(body.id, buildSlip(body));
    const bill = buildBill({ status: 'slip_submitted', slips: [...this.slips.values()] });
    this.setResponse('GET /bills', buildPage([bill]));
    return this.slips.get(body.id);
  };

  /** Answers the next slip with `handler`, and accepts the later ones. */
  handleNextSlip(handler: (request: FakeRequest) => unknown) {
    this.setHandler(
      SLIP_ROUTE,
      jest.fn<unknown, [FakeRequest]>(this.commitSlip).mockImplementationOnce(handler),
    );
  }
}
