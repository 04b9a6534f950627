import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  allowBlank,
  AMOUNT_FORMAT,
  normalizeCode,
  normalizeText,
  parseDecimal,
  parseDigitCode,
  parseEmail,
  parseName,
  parseNewPassword,
  parsePhone,
  parsePositiveAmount,
  parseRepairDescription,
} from './input';

const PROPERTY_OPTIONS = { seed: 20270105, numRuns: 1000 };

describe('parseDecimal', () => {
  it.each([
    ['4500', '4500.00'],
    ['4,500.50', '4500.50'],
    ['฿4500', '4500.00'],
    ['THB 4,500', '4500.00'],
    ['๔,๕๐๐.๕๐', '4500.50'],
    ['4500 บาท', '4500.00'],
    ['4,500 บาทถ้วน', '4500.00'],
    ['4500บ', '4500.00'],
    ['4500 บ.', '4500.00'],
    ['4,500.-', '4500.00'],
    ['4,500.- บาท', '4500.00'],
    ['4\u00A0500', '4500.00'],
    [' \u200B4500\r\n', '4500.00'],
    ['4500.', '4500.00'],
    ['.5', '0.50'],
    ['4500.5000', '4500.50'],
    ['-฿50', '-50.00'],
    ['฿-50', '-50.00'],
    ['\u221250', '-50.00'],
    ['-0', '0.00'],
  ])('reads %j as %s', (input, expected) => {
    expect(parseDecimal(input, AMOUNT_FORMAT)).toEqual({ value: expected });
  });

  it.each([
    [' ', 'required'],
    ['4.500,50', 'separatorAmbiguous'],
    ['4,50', 'separatorAmbiguous'],
    ['4.500', 'separatorAmbiguous'],
    ['4500บาท50', 'numberInvalid'],
    ['45฿00', 'numberInvalid'],
    ['1e3', 'numberInvalid'],
    ['฿', 'numberInvalid'],
    ['4500.505', 'tooManyDecimalPlaces'],
    ['100000000', 'tooLarge'],
    ['9'.repeat(41), 'tooLong'],
  ])('refuses %j as %s', (input, code) => {
    expect(parseDecimal(input, AMOUNT_FORMAT).error).toMatchObject({ code });
  });

  it('returns an error or a two-place amount for any mix of digits and marks', () => {
    const inputs = fc.string({ unit: fc.constantFrom(...'019๕,.- ฿', 'บาท'), maxLength: 8 });

    fc.assert(
      fc.property(inputs, (input) => {
        const { value, error } = parseDecimal(input, AMOUNT_FORMAT);
        return error !== undefined || /^-?\d+\.\d{2}$/.test(value);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parsePositiveAmount', () => {
  it.each(['0', '-1'])('refuses %s', (input) => {
    expect(parsePositiveAmount(input)).toEqual({ error: { code: 'notPositive' } });
  });
});

describe('parsePhone', () => {
  it.each([
    ['081-234-5678', '0812345678'],
    ['๐๘๑ ๒๓๔ ๕๖๗๘', '0812345678'],
    ['+66 81 234 5678', '0812345678'],
    ['+66 (0) 81-234-5678', '0812345678'],
    ['\u202A+66812345678\u202C', '0812345678'],
    ['066-123-4567', '0661234567'],
    ['02-123-4567', '021234567'],
    ['+1 (202) 555-0100', '+12025550100'],
  ])('reads %j as %s', (input, expected) => {
    expect(parsePhone(input)).toEqual({ value: expected });
  });

  it.each(['081-234-567', '08123456789', '+6681234', 'none'])('refuses %j', (input) => {
    expect(parsePhone(input)).toEqual({ error: { code: 'phoneInvalid' } });
  });
});

describe('parseEmail', () => {
  it('removes capitals and a trailing space', () => {
    expect(parseEmail('Tenant@Example.COM ')).toEqual({ value: 'tenant@example.com' });
  });

  it('refuses an address without a domain', () => {
    expect(parseEmail('tenant@')).toEqual({ error: { code: 'emailInvalid' } });
  });
});

describe('normalizeCode', () => {
  it('accepts lower case, spaces, dashes and Thai digits', () => {
    expect(normalizeCode(' ab-c ๑๒๓')).toBe('ABC123');
  });
});

describe('parseDigitCode', () => {
  it('keeps leading zeros', () => {
    expect(parseDigitCode('๐๐๑ 234', 6)).toEqual({ value: '001234' });
  });

  it.each(['12345', '12345A'])('refuses %s', (input) => {
    expect(parseDigitCode(input, 6)).toEqual({ error: { code: 'digitCountInvalid', limit: 6 } });
  });
});

describe('normalizeText', () => {
  it.each(['\r\n', '\r', '\v'])('converts the line break %j to LF', (lineBreak) => {
    expect(normalizeText(`น้ำรั่ว${lineBreak}ไฟดับ`)).toBe('น้ำรั่ว\nไฟดับ');
  });

  it('keeps the joiner inside an emoji', () => {
    expect(normalizeText('👨\u200D🔧')).toBe('👨\u200D🔧');
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseName', () => {
  it('reduces white space and invisible characters to one space', () => {
    expect(parseName(' ผู้เช่า \u200B \r\nทดสอบ ')).toEqual({ value: 'ผู้เช่า ทดสอบ' });
  });
});

describe('parseRepairDescription', () => {
  it.each([
    [9, 'tooShort'],
    [10, undefined],
    [1000, undefined],
    [1001, 'tooLong'],
  ])('counts %i emoji as code points', (length, code) => {
    expect(parseRepairDescription('🚿'.repeat(length)).error?.code).toBe(code);
  });
});

describe('parseNewPassword', () => {
  it('keeps spaces', () => {
    expect(parseNewPassword(' pass word ')).toEqual({ value: ' pass word ' });
  });

  it('refuses 7 characters', () => {
    expect(parseNewPassword('1234567')).toEqual({ error: { code: 'tooShort', limit: 8 } });
  });
});

describe('allowBlank', () => {
  it('reads white space as null', () => {
    expect(allowBlank(parsePhone)(' \u200B')).toEqual({ value: null });
  });
});
