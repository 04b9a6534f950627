import { addMonthsToPeriod } from '@hongdee/contract/dates';
import { DEFAULT_PAGE_SIZE } from '@hongdee/contract/limits';
import { calculateMeteredAmount } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { BillLine } from '@hongdee/contract/schemas/bill-line';

import { buildBill, buildLine, buildPage, buildPaidBill, buildSlip, buildWaterLine } from './builders';
import { FakeApi } from './fake-api';

export const ELECTRICITY = { kind: 'electricity', label: 'Electricity' } as const;

/** A water line, unless `overrides` says otherwise, whose units and amount follow from its readings. */
export function buildMeteredLine(
  meterPrev: number,
  meterCurr: number,
  unitRate: number,
  overrides: Partial<BillLine> = {},
) {
  const units = overrides.units ?? (meterCurr - meterPrev).toFixed(3);
  return buildWaterLine({
    meterPrev: meterPrev.toFixed(3),
    meterCurr: meterCurr.toFixed(3),
    units,
    unitRate: unitRate.toFixed(4),
    amount: calculateMeteredAmount(units, unitRate.toFixed(4)),
    ...overrides,
  });
}

export function buildFlatWaterLine(amount = '150.00') {
  return buildLine({ kind: 'water', label: 'Water', amount });
}

/** A bill of 4,770.00, of which 4,000.00 was received. */
export function buildShortPaidBill(overrides: Partial<Bill> = {}) {
  const slip = buildSlip({ state: 'rejected', rejectReason: 'amount short', receivedAmount: '4000.00' });
  return buildBill({ amountDue: '770.00', slips: [slip], ...overrides });
}

/** Paid bills of 15 units each with continuous readings, from January 2027 backwards. */
export function buildBillHistory(monthCount: number) {
  return Array.from({ length: monthCount }, (_, index) =>
    buildPaidBill({
      period: addMonthsToPeriod('2027-01', -index),
      lines: [buildMeteredLine(985 - 15 * index, 1000 - 15 * index, 18)],
    }),
  );
}

/** Serves `bills`, which are newest first, with the paging and the `isPaid` filter of `GET /bills`. */
export function createBillApi(bills: Bill[], pageSize = DEFAULT_PAGE_SIZE) {
  const api = new FakeApi();
  api.setHandler('GET /bills', ({ params: { cursor, isPaid, limit = pageSize } }) => {
    const remainingBills = bills
      .slice(bills.findIndex(({ id }) => id === cursor) + 1)
      .filter(({ status }) => isPaid === undefined || isPaid === (status === 'paid'));
    const nextCursor = remainingBills.length > limit ? remainingBills[limit - 1].id : null;
    return buildPage(remainingBills.slice(0, limit), nextCursor);
  });
  return api;
}
