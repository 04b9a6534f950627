import { MAX_AMOUNT, MAX_METER_READING, MAX_UNIT_RATE } from '@hongdee/contract/limits';
import fc from 'fast-check';

const MAX_TEXT_LENGTHS = [20, 30, 40, 50, 100, 128, 200, 254, 500, 512, 1000, 10_000];

const wrongTypeArbitrary = fc.constantFrom(undefined, null, true, [], {}, [null], ['a', 'b'], {
  toString: 1,
});

const numberArbitrary = fc.constantFrom(-1, 0, 0.001, 0.5, 256, 2 ** 31, 2 ** 53, 1e21, 1e308, -1e308);

const decimalArbitrary = fc.constantFrom(
  MAX_AMOUNT,
  `-${MAX_AMOUNT}`,
  MAX_METER_READING,
  MAX_UNIT_RATE,
  '-0',
  '.',
  '-.5',
  '5.',
  '1e400',
  'NaN',
  '๔,๕๐๐',
  '4.500,50',
  '฿',
);

const dateArbitrary = fc.constantFrom(
  '2027-13',
  '0000-00-00',
  '2027-02-30',
  '1990-01-01',
  '2200-12-31',
  '2570-01-05',
  '1990-01-01T00:00:00+23:59',
  '2200-12-31T23:59:59.9999999-23:59',
  '2027-01-05T23:59:60Z',
);

const specialTextArbitrary = fc.constantFrom(
  '',
  ' ',
  '\0',
  'a\uD800',
  '\u200B',
  'a\r\nb',
  '%',
  '\\',
  "'",
  '?',
  '..',
  '__proto__',
  'constructor',
);

/** Texts at and just past each column's length. U+0344 and U+0130 grow when normalized or lower-cased. */
const longTextArbitrary = fc
  .tuple(fc.constantFrom('1', 'ก', '🏠', '\u0344', '\u0130'), fc.constantFrom(...MAX_TEXT_LENGTHS), fc.nat(1))
  .map(([character, maxLength, excessLength]) => character.repeat(maxLength + excessLength));

export const malformedValueArbitrary = fc.oneof(
  wrongTypeArbitrary,
  numberArbitrary,
  decimalArbitrary,
  dateArbitrary,
  specialTextArbitrary,
  longTextArbitrary,
  fc.uuid(),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 3 }),
);
