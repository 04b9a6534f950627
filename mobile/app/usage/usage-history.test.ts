import { buildBillHistory } from '@/testing/bill-builders';
import { buildBill } from '@/testing/builders';

import { listChartColumns, listEarlierBills } from './usage-history';

it('lists earlier bills oldest first', () => {
  const bills = buildBillHistory(4);

  expect(listEarlierBills(bills[1], bills, false).map(({ period }) => period)).toEqual([
    '2026-10',
    '2026-11',
  ]);
});

it('omits an unpaid bill that was loaded ahead of its page', () => {
  const bills = [...buildBillHistory(2), buildBill({ period: '2026-05' })];

  expect(listEarlierBills(bills[1], bills, true)).toEqual([]);
});

it('puts a final bill after the regular bill of its period', () => {
  const regularBill = buildBill();
  const finalBill = buildBill({ id: 'final', isFinal: true });

  expect(listEarlierBills(finalBill, [regularBill, finalBill], false)).toEqual([regularBill]);
  expect(listEarlierBills(regularBill, [regularBill, finalBill], false)).toEqual([]);
});

it('starts the chart at the first bill and keeps a column for a missing month', () => {
  const bills = [buildBill({ period: '2026-11' }), buildBill()];

  expect(listChartColumns(bills, '2027-01', 'water')).toMatchObject([
    { period: '2026-11', units: '15' },
    { period: '2026-12', bill: null },
    { period: '2027-01', units: '15' },
  ]);
});
