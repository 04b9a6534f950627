import { subtractAmount, sumAmounts } from '@hongdee/contract/money';
import fc from 'fast-check';

import { buildFlatWaterLine, buildMeteredLine, ELECTRICITY } from '@/testing/bill-builders';
import { buildBill, buildLine } from '@/testing/builders';

import { compareBills, listReadingDiscrepancies } from './bill-comparison';

function buildBillPair(previousLines, lines) {
  return [buildBill({ period: '2026-12', lines: previousLines }), buildBill({ lines })] as const;
}

function listParts(previousLines, lines) {
  return compareBills(...buildBillPair(previousLines, lines)).changes.flatMap((change) => change.parts);
}

function buildOtherLine(label: string, amount: string) {
  return buildLine({ kind: 'other', label, amount });
}

describe('compareBills', () => {
  it('omits a charge that did not change', () => {
    expect(
      listParts([buildLine(), buildMeteredLine(105, 120, 18)], [buildLine(), buildMeteredLine(120, 135, 18)]),
    ).toEqual([]);
  });

  it('attributes more units at the same rate to usage', () => {
    expect(listParts([buildMeteredLine(110, 120, 18)], [buildMeteredLine(120, 135, 18)])).toEqual([
      { cause: 'usage', amount: '90.00', unitDifference: '5' },
    ]);
  });

  it('attributes the same units at a new rate to the rate', () => {
    expect(listParts([buildMeteredLine(105, 120, 18)], [buildMeteredLine(120, 135, 20)])).toMatchObject([
      { cause: 'rate', amount: '30.00' },
    ]);
  });

  it('lists a higher rate that lower usage hides', () => {
    expect(listParts([buildMeteredLine(100, 120, 15)], [buildMeteredLine(120, 135, 20)])).toMatchObject([
      { cause: 'usage', amount: '-75.00' },
      { cause: 'rate', amount: '75.00' },
    ]);
  });

  it('does not split a minimum charge', () => {
    const minimumCharge = buildMeteredLine(118, 120, 18, { amount: '100.00' });

    expect(listParts([minimumCharge], [buildMeteredLine(120, 135, 18)])).toMatchObject([
      { cause: 'amount', amount: '170.00' },
    ]);
  });

  it('does not split a change from a flat rate to a meter', () => {
    expect(listParts([buildFlatWaterLine()], [buildMeteredLine(120, 135, 18)])).toMatchObject([
      { cause: 'amount', amount: '120.00' },
    ]);
  });

  it('uses the stated units of a rollover', () => {
    const rollover = buildMeteredLine(9995, 7, 18, { units: '12.000' });

    expect(listParts([buildMeteredLine(9985, 9995, 18)], [rollover])).toEqual([
      { cause: 'usage', amount: '36.00', unitDifference: '2' },
    ]);
  });

  it('pairs two water lines of one label by their readings', () => {
    const previousLines = [buildMeteredLine(105, 120, 18), buildMeteredLine(40, 42, 25)];
    const lines = [buildMeteredLine(42, 45, 25), buildMeteredLine(120, 135, 18)];

    expect(listParts(previousLines, lines)).toEqual([
      { cause: 'usage', amount: '25.00', unitDifference: '1' },
    ]);
  });

  it('pairs the rent although its label names the month', () => {
    expect(
      listParts([buildLine({ label: 'Rent, December' })], [buildLine({ label: 'Rent, January' })]),
    ).toEqual([]);
  });

  it('does not pair two unrelated charges', () => {
    expect(listParts([buildOtherLine('Key', '200.00')], [buildOtherLine('Parking', '300.00')])).toEqual([
      { cause: 'added', amount: '300.00' },
      { cause: 'removed', amount: '-200.00' },
    ]);
  });

  it('identifies which of two charges of one label was removed', () => {
    const previousLines = [buildOtherLine('Parking', '100.00'), buildOtherLine('Parking', '300.00')];

    expect(listParts(previousLines, [buildOtherLine('Parking', '300.00')])).toEqual([
      { cause: 'removed', amount: '-100.00' },
    ]);
  });

  it('counts the end of a discount as an increase', () => {
    expect(listParts([buildLine(), buildOtherLine('Discount', '-500.00')], [buildLine()])).toEqual([
      { cause: 'removed', amount: '500.00' },
    ]);
  });

  it('gives parts that sum exactly to the difference in totals', () => {
    const identityArbitrary = fc.record({
      kind: fc.constantFrom('water', 'electricity', 'other'),
      label: fc.constantFrom('A', 'B'),
    });
    const amountArbitrary = fc
      .integer({ min: -100_000, max: 1_000_000 })
      .map((satang) => (satang / 100).toFixed(2));
    const meteredLineArbitrary = fc
      .tuple(fc.nat(999_999), fc.nat(999_999), identityArbitrary)
      .map(([units, unitRate, identity]) => buildMeteredLine(0, units / 1000, unitRate / 10_000, identity));
    const statedLineArbitrary = fc
      .tuple(meteredLineArbitrary, amountArbitrary)
      .map(([line, amount]) => ({ ...line, amount }));
    const flatLineArbitrary = fc
      .tuple(identityArbitrary, amountArbitrary)
      .map(([identity, amount]) => buildLine({ ...identity, amount }));
    const linesArbitrary = fc.array(fc.oneof(meteredLineArbitrary, statedLineArbitrary, flatLineArbitrary));

    fc.assert(
      fc.property(linesArbitrary, linesArbitrary, (previousLines, lines) => {
        const [previousBill, bill] = buildBillPair(previousLines, lines);
        const partAmounts = listParts(previousLines, lines).map((part) => part.amount);

        expect(sumAmounts(partAmounts)).toBe(subtractAmount(bill.total, previousBill.total));
      }),
      { seed: 2027, numRuns: 1000 },
    );
  });
});

describe('listReadingDiscrepancies', () => {
  it('reports a starting reading that differs from the previous final reading', () => {
    const bills = buildBillPair([buildMeteredLine(105, 120, 18)], [buildMeteredLine(118, 135, 18)]);

    expect(listReadingDiscrepancies(...bills)).toMatchObject([
      { startReading: '118.000', previousEndReading: '120.000' },
    ]);
  });

  it('checks a final bill against the regular bill of its period', () => {
    const finalBill = buildBill({ isFinal: true, lines: [buildMeteredLine(130, 140, 18)] });

    expect(listReadingDiscrepancies(buildBill(), finalBill)).toMatchObject([
      { previousEndReading: '135.000' },
    ]);
  });

  it('reports nothing across a missing month', () => {
    const previousBill = buildBill({ period: '2026-11', lines: [buildMeteredLine(90, 105, 18)] });

    expect(listReadingDiscrepancies(previousBill, buildBill())).toEqual([]);
  });

  it.each([
    ['a rollover', [buildMeteredLine(9985, 9995, 18)], [buildMeteredLine(9995, 7, 18, { units: '12.000' })]],
    ['a flat rate on the previous bill', [buildFlatWaterLine()], [buildMeteredLine(120, 135, 18)]],
    ['a meter of another kind', [buildMeteredLine(1, 90, 7, ELECTRICITY)], [buildMeteredLine(120, 135, 18)]],
    [
      'an added second meter',
      [buildMeteredLine(105, 120, 18)],
      [buildMeteredLine(0, 3, 18), buildMeteredLine(120, 135, 18)],
    ],
  ])('reports nothing for %s', (_, previousLines, lines) => {
    expect(listReadingDiscrepancies(...buildBillPair(previousLines, lines))).toEqual([]);
  });
});
