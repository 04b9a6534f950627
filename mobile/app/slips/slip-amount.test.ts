import { buildBill } from '@/testing/builders';

import { isSumOfOpenBills } from './slip-amount';

it.each([
  ['every open bill', '7000.00', true],
  ['this bill and those without a slip', '3000.00', true],
  ['only another bill', '2000.00', false],
  ['a read-only bill too', '15000.00', false],
])('for an amount that covers %s (%s) returns %p', (_, amount, expectedResult) => {
  const bill = buildBill({ amountDue: '1000.00', status: 'slip_submitted' });
  const allBills = [
    bill,
    buildBill({ period: '2026-12', amountDue: '2000.00' }),
    buildBill({ period: '2026-11', amountDue: '4000.00', status: 'slip_submitted' }),
    buildBill({ period: '2026-10', amountDue: '8000.00', isReadOnly: true }),
  ];

  expect(isSumOfOpenBills(amount, bill, allBills)).toBe(expectedResult);
});
