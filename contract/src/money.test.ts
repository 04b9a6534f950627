import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { AMOUNT_FORMAT, parseDecimal } from './input';
import {
  calculateMeteredAmount,
  formatBaht,
  formatQuantity,
  formatUnitRate,
  subtractAmount,
  sumAmounts,
} from './money';

const PROPERTY_OPTIONS = { seed: 20270105, numRuns: 1000 };
const satangArbitrary = fc.bigInt({ min: -9_999_999_999n, max: 9_999_999_999n });

/** Writes a scaled integer as a decimal without big.js: 6418n with 2 places is `"64.18"`. */
function formatScaledInteger(value, decimalPlaces = 2) {
  const digits = String(value < 0n ? -value : value).padStart(decimalPlaces + 1, '0');
  return `${value < 0n ? '-' : ''}${digits.slice(0, -decimalPlaces)}.${digits.slice(-decimalPlaces)}`;
}

describe('calculateMeteredAmount', () => {
  it.each([
    ['15', '18', '270.00'],
    ['15.1', '4.25', '64.18'],
    ['1.005', '1', '1.01'],
  ])('prices %s units at %s as %s', (units, unitRate, expected) => {
    expect(calculateMeteredAmount(units, unitRate)).toBe(expected);
  });

  it('equals integer arithmetic rounded half up', () => {
    const factorArbitrary = fc.bigInt({ min: 0n, max: 99_999_999n });

    fc.assert(
      fc.property(factorArbitrary, factorArbitrary, (units, unitRate) => {
        const expected = formatScaledInteger((units * unitRate + 50_000n) / 100_000n);
        expect(calculateMeteredAmount(formatScaledInteger(units, 3), formatScaledInteger(unitRate, 4))).toBe(
          expected,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('sumAmounts', () => {
  it('equals the sum in satang', () => {
    fc.assert(
      fc.property(fc.array(satangArbitrary, { maxLength: 50 }), (values) => {
        const expected = formatScaledInteger(values.reduce((sum, value) => sum + value, 0n));
        expect(sumAmounts(values.map((value) => formatScaledInteger(value)))).toBe(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('subtractAmount', () => {
  it('equals the difference in satang', () => {
    fc.assert(
      fc.property(satangArbitrary, satangArbitrary, (minuend, subtrahend) => {
        const difference = subtractAmount(formatScaledInteger(minuend), formatScaledInteger(subtrahend));
        expect(difference).toBe(formatScaledInteger(minuend - subtrahend));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatBaht', () => {
  it.each([
    ['0', '฿0.00'],
    ['999.5', '฿999.50'],
    ['1234567.89', '฿1,234,567.89'],
    ['-1050', '-฿1,050.00'],
  ])('formats %s as %s', (amount, expected) => {
    expect(formatBaht(amount)).toBe(expected);
  });

  it('gives text that parseDecimal reads back', () => {
    fc.assert(
      fc.property(satangArbitrary, (satang) => {
        const amount = formatScaledInteger(satang);
        expect(parseDecimal(formatBaht(amount), AMOUNT_FORMAT)).toEqual({ value: amount });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatQuantity', () => {
  it.each([
    ['120.000', '120'],
    ['2310.500', '2,310.5'],
  ])('formats %s as %s', (quantity, expected) => {
    expect(formatQuantity(quantity)).toBe(expected);
  });
});

describe('formatUnitRate', () => {
  it.each([
    ['18.0000', '18.00'],
    ['4.4217', '4.4217'],
  ])('formats %s as %s', (unitRate, expected) => {
    expect(formatUnitRate(unitRate)).toBe(expected);
  });
});
