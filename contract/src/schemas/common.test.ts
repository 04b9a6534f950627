import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_METER_READING } from '../limits';

import {
  createNonNegativeDecimalSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  mediaKeySchema,
  periodSchema,
  signedAmountInputSchema,
  timestampSchema,
} from './common';

function getLastMessage(schema, input) {
  return schema.safeParse(input).error?.issues.at(-1).message;
}

describe('a decimal sent as a JSON number', () => {
  const quantitySchema = createNonNegativeDecimalSchema({ decimalPlaces: 3, maxValue: MAX_METER_READING });

  it.each([
    [4500, '4500.00'],
    [0.1 + 0.2, '0.30'],
    [135.1 - 120, '15.10'],
    [1.1 * 3, '3.30'],
    [0.3 - 0.1 - 0.2, '0.00'],
  ])('reads %d as %s', (input, expected) => {
    expect(signedAmountInputSchema.parse(input)).toBe(expected);
  });

  it('gives the exact difference of any two readings that were subtracted as floats', () => {
    const thousandthsArbitrary = fc.integer({ min: 0, max: 499_999_999_999 });

    fc.assert(
      fc.property(thousandthsArbitrary, thousandthsArbitrary, (reading, units) => {
        const difference = (reading + units) / 1000 - reading / 1000;
        expect(quantitySchema.parse(difference)).toBe(new Big(units).div(1000).toFixed(3));
      }),
      { seed: 20270105, numRuns: 1000 },
    );
  });

  it('refuses a real third decimal place, and does not round it', () => {
    expect(getLastMessage(signedAmountInputSchema, 15.1 * 4.25)).toBe('Must have at most 2 decimal places.');
  });

  it('refuses a negative reading', () => {
    expect(getLastMessage(quantitySchema, -1)).toBe('Must not be negative.');
  });
});

describe('a decimal sent as a string', () => {
  it('names the separators of 4.500,50 as the cause', () => {
    expect(getLastMessage(signedAmountInputSchema, '4.500,50')).toContain('separators are ambiguous');
  });
});

describe('dates sent to the API', () => {
  it.each([
    ['2570-01', periodSchema, 2027],
    ['2570-01-11', dateSchema, 2027],
    ['2567-02-29', dateSchema, 2024],
    ['2570-01-05T10:00:00+07:00', timestampSchema, 2027],
  ])('names the Buddhist year of %s as the cause', (input, schema, gregorianYear) => {
    expect(getLastMessage(schema, input)).toContain(
      `Buddhist year; send the Gregorian year ${gregorianYear}`,
    );
  });

  it('accepts 29 February of a leap year', () => {
    expect(dateSchema.parse('2028-02-29')).toBe('2028-02-29');
  });

  it.each(['2027-02-29', '11/01/2027', '11.01.2027', ''])(
    'names the expected form for the date %j',
    (input) => {
      expect(getLastMessage(dateSchema, input)).toContain('YYYY-MM-DD');
    },
  );

  it('refuses a placeholder year', () => {
    expect(getLastMessage(dateSchema, '0001-01-01')).toContain('outside');
  });

  it.each(['2027-01-05T10:00:00', '2027-01-05T10:00', '2027-01-05', '2027-02-30T10:00+07'])(
    'names the expected form for the timestamp %s',
    (input) => {
      expect(getLastMessage(timestampSchema, input)).toContain('offset');
    },
  );

  it.each([
    '2027-01-05T00:30:00+07:00',
    '2027-01-05T00:30:00.000000+07:00',
    '2027-01-05T00:30+07:00',
    '2027-01-05T00:30:00+07',
    '2027-01-04T23:00:00+0530',
    '2027-01-04T09:30:00-0800',
    '2027-01-04T17:30Z',
  ])('applies the offset of %s', (input) => {
    expect(timestampSchema.parse(input)).toEqual(new Date('2027-01-04T17:30:00Z'));
  });
});

describe('idSchema', () => {
  it('converts an upper-case UUID to lower case', () => {
    expect(idSchema.parse('0190A1B2-C3D4-7E5F-8A9B-0C1D2E3F4A5B')).toBe(
      '0190a1b2-c3d4-7e5f-8a9b-0c1d2e3f4a5b',
    );
  });
});

describe('a run of combining marks', () => {
  const textSchema = createTextSchema(10_000);

  it('may have 1,000 marks', () => {
    expect(textSchema.safeParse(`ก${'\u0E49'.repeat(1000)}`).success).toBe(true);
  });

  it.each([
    ['in a text', textSchema, '\u0E49'],
    ['in an amount', signedAmountInputSchema, '\u0E49'],
    ['between zero-width spaces', textSchema, '\u0E49\u200B'],
  ])('is refused past 1,000 marks %s', (_description, schema, repeatedText) => {
    expect(getLastMessage(schema, repeatedText.repeat(1001))).toContain('consecutive combining');
  });
});

describe('mediaKeySchema', () => {
  it('refuses a lone surrogate, which a JSON column cannot store', () => {
    expect(mediaKeySchema.safeParse('repairs/\uD800.jpg').success).toBe(false);
  });
});
