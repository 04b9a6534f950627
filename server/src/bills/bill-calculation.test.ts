import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import { describe, expect, it } from 'vitest';

import { createApprovedTenant } from '../testing/fixtures';

const RENT_LINE = { kind: 'rent', label: 'ค่าเช่าห้อง', amount: '4500' };
const WATER_LINE = { kind: 'water', label: 'ค่าน้ำ' };

async function issueBillWithLines(lines) {
  const { managementClient, tenancyId } = await createApprovedTenant();
  return managementClient.issueBill({ ...TEST_BILL, tenancyId, lines });
}

describe('a metered line', () => {
  it.each([
    ['readings', { meterPrev: 120, meterCurr: 135, unitRate: 18 }, '15.000', '270.00'],
    ['half a satang', { meterPrev: 120, meterCurr: 135.1, unitRate: 4.25 }, '15.100', '64.18'],
    ['units with floating-point error', { units: 135.1 - 120, unitRate: 4.25 }, '15.100', '64.18'],
    ['Thai digits', { meterPrev: '๑,๑๒๐', meterCurr: '๑,๑๓๕', unitRate: '฿๑๘' }, '15.000', '270.00'],
    ['a new meter', { meterPrev: 0, meterCurr: 3, unitRate: 18 }, '3.000', '54.00'],
    ['no usage', { meterPrev: 120, meterCurr: 120, unitRate: 18 }, '0.000', '0.00'],
    ['a rollover', { meterPrev: 9995, meterCurr: 10, units: 15, unitRate: 18 }, '15.000', '270.00'],
    ['a minimum charge', { meterPrev: 120, meterCurr: 122, unitRate: 18, amount: 100 }, '2.000', '100.00'],
    ['a waived charge', { meterPrev: 120, meterCurr: 135, unitRate: 18, amount: 0 }, '15.000', '0.00'],
    ['a flat charge', { meterPrev: null, meterCurr: null, amount: 150 }, null, '150.00'],
  ])('is computed for %s', async (_description, values, units, amount) => {
    const bill = await issueBillWithLines([RENT_LINE, { ...WATER_LINE, ...values }]);

    expect(bill.lines[1]).toMatchObject({ units, amount });
  });

  it.each([
    ['a falling reading', { meterPrev: 135, meterCurr: 120, unitRate: 18 }, 'meterCurr', 'rollover'],
    ['no rate', { meterPrev: 120, meterCurr: 135 }, 'amount', 'Is required'],
    ['a negative amount', { amount: -50 }, 'amount', 'discount'],
    ['ambiguous separators', { amount: '4.500,50' }, 'amount', 'ambiguous'],
    ['an amount above the maximum', { units: 999_999, unitRate: 999 }, 'amount', 'maximum'],
  ])('is refused for %s', async (_description, values, field, cause) => {
    await expect(issueBillWithLines([RENT_LINE, { ...WATER_LINE, ...values }])).rejects.toMatchObject({
      status: 400,
      fields: { [`lines.1.${field}`]: expect.stringContaining(cause) },
    });
  });

  it('is refused for a misspelled field, which would change its amount', async () => {
    const line = { ...WATER_LINE, units: 2, unitRate: 18, ammount: 100 };

    await expect(issueBillWithLines([line])).rejects.toMatchObject({
      fields: { 'lines.0': expect.stringContaining('ammount') },
    });
  });
});

describe("a bill's total", () => {
  it('subtracts a discount', async () => {
    const bill = await issueBillWithLines([RENT_LINE, { kind: 'other', label: 'ส่วนลด', amount: '-200.50' }]);

    expect(bill).toMatchObject({ total: '4299.50', amountDue: '4299.50' });
  });

  it.each([
    ['is 0', [RENT_LINE, { kind: 'other', label: 'ส่วนลด', amount: '-4500' }]],
    ['is above the maximum', [RENT_LINE, { ...RENT_LINE, amount: '99999999.99' }]],
    ['has no line', []],
    ['has 51 lines', Array(51).fill(RENT_LINE)],
  ])('is refused when it %s', async (_description, lines) => {
    await expect(issueBillWithLines(lines)).rejects.toMatchObject({
      status: 400,
      fields: { lines: expect.any(String) },
    });
  });
});
